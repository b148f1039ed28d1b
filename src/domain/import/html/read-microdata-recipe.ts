import type { RecipePart } from './page-element';
import { buildGroups, buildSteps, type PageRecipe } from './page-recipe';
import { isHeadingRow } from './page-rows';
import type { TextBlock } from './text-blocks';

/** Reads the rows that schema.org `itemprop` attributes mark as parts of a recipe. */
export function readMicrodataRecipe(rows: readonly TextBlock[]): PageRecipe {
  const scope = rows.find((row) => row.element.declaredPart === 'ingredients')?.element.recipeScope;
  const getRows = (part: RecipePart): TextBlock[] =>
    rows.filter(
      ({ element }) =>
        element.declaredPart === part && (!scope || (element.recipeScope ?? scope) === scope),
    );
  return {
    title: getRows('title')[0]?.text ?? '',
    yieldText: getRows('yield')[0]?.text ?? null,
    groups: buildGroups(
      getRows('ingredients').map(({ text }) => ({ text, isHeading: /^\D+:$/.test(text) })),
    ),
    steps: buildSteps(
      getRows('steps').map((row) => ({ text: row.text, isHeading: isHeadingRow(row) })),
    ),
  };
}
