import { buildGroups, buildSteps, type ListEntry, type PageRecipe } from '../page-recipe';
import { isHeadingRow } from '../page-rows';
import { END_HEADING, INGREDIENTS_HEADING, STEPS_HEADING } from '../section-wording';
import type { TextBlock } from '../text-blocks';

/** Reads a recipe from a page that has no structured data. */
export function readVisibleRecipe(rows: readonly TextBlock[]): PageRecipe {
  return {
    title: rows.find((row) => row.element.headingLevel === 1)?.text ?? '',
    yieldText: null,
    groups: buildGroups(readSection(rows, INGREDIENTS_HEADING, STEPS_HEADING)),
    steps: buildSteps(readSection(rows, STEPS_HEADING, END_HEADING)),
  };
}

function readSection(rows: readonly TextBlock[], start: RegExp, end: RegExp): ListEntry[] {
  const startIndex = rows.findIndex((row) => start.test(row.text));
  const endIndex = rows.findIndex((row, index) => index > startIndex && end.test(row.text));
  if (startIndex < 0 || endIndex < 0) return [];
  return rows
    .slice(startIndex + 1, endIndex)
    .map((row) => ({ text: row.text, isHeading: isHeadingRow(row) }));
}
