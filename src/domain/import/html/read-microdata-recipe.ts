import type { RecipePart } from './markup/page-element';
import { buildGroups, buildSteps, type PageRecipe } from './page-recipe';
import { isHeadingRow } from './markup/row-features';
import type { TextBlock } from './markup/text-blocks';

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
