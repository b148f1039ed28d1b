import { findYieldText } from '../../text/metadata';
import { splitTextLines } from '../../text/split-text-lines';
import type { TextBlock } from '../markup/text-blocks';
import { buildGroups, buildSteps, type PageRecipe } from '../page-recipe';
import { MAX_HEADING_LENGTH } from '../section-headings';
import { findIngredientRows } from './find-ingredient-rows';
import { readIngredientList } from './read-ingredient-list';
import { readStepList } from './read-step-list';
import { removeRepetitions } from './remove-repetitions';

const YIELD_SEARCH_ROW_COUNT = 20;
const MAX_TITLE_LENGTH = 300;
const SITE_NAME_SEPARATOR = / [|–—·•-] /;

/** Reads a recipe from the text that a page shows. */
export function readVisibleRecipe(rows: readonly TextBlock[]): PageRecipe {
  const entries = readIngredientList(rows, findIngredientRows(rows));
  const startIndex = entries[0]?.rowIndex ?? rows.length;
  const endIndex = (entries.at(-1)?.rowIndex ?? -1) + 1;
  return {
    title: findTitle(rows.slice(0, startIndex)),
    yieldText: findYield(
      rows.slice(Math.max(0, startIndex - YIELD_SEARCH_ROW_COUNT), endIndex + 1),
    ),
    groups: buildGroups(removeRepetitions(entries)),
    steps: buildSteps(readStepList(rows, endIndex)),
  };
}

/** The first `h1` is often the site's name, so a heading that starts the document's title wins. */
function findTitle(rows: readonly TextBlock[]): string {
  const documentTitle =
    rows.find(({ element }) => element.name === 'title')?.text.slice(0, MAX_TITLE_LENGTH) ?? '';
  const headings = rows.filter(({ element }) => element.headingLevel > 0).reverse();
  const heading =
    headings.find(
      ({ text, element }) =>
        !element.isControl && documentTitle.toLowerCase().startsWith(text.toLowerCase()),
    ) ?? headings.find(({ element }) => element.headingLevel === 1);
  return heading?.text ?? documentTitle.split(SITE_NAME_SEPARATOR, 1).join('');
}

function findYield(rows: readonly TextBlock[]): string | null {
  const shortTexts = rows
    .map((row) => row.text)
    .filter((text) => text.length <= MAX_HEADING_LENGTH);
  return findYieldText(splitTextLines(shortTexts.join('\n')));
}
