import type { GroupText } from '../../build-recipe-body';
import { readRows } from '../markup/page-rows';
import type { TextBlock } from '../markup/text-blocks';
import { buildGroups } from '../page-recipe';
import { readIngredientList } from '../visible-text/read-ingredient-list';
import { alignLines } from './align-lines';
import { locateIngredientRegions } from './locate-ingredient-regions';
import { mergeLists, type AlignedEntry } from './merge-lists';

interface VisibleList {
  entries: AlignedEntry[];
  quality: number;
  /** True when the list reaches an end of the rows, so that it may continue beyond them. */
  isAtEdge: boolean;
}

/** Alignment costs lines × rows, so limits on the lines keep it linear in the size of the page. */
const MAX_LINE_COUNT = 120;
const MAX_LIST_LENGTH = 10_000;
const MIN_REGION_QUALITY = 0.7;
const MIN_PAGE_QUALITY = 0.4;
const EDGE_ROW_COUNT = 2;

/**
 * Checks structured ingredients against the list that the page shows, which has the group
 * headings and sometimes lines or quantities that the structured data lacks.
 */
export function reconcileIngredients(
  groups: GroupText[],
  markup: string,
  getPageRows: () => TextBlock[],
): GroupText[] {
  const lines = groups.flatMap((group) => group.lines);
  const isTooLong = lines.length > MAX_LINE_COUNT || lines.join('').length > MAX_LIST_LENGTH;
  if (lines.length < 2 || isTooLong) return groups;

  for (const region of locateIngredientRegions(markup, lines)) {
    const { entries, quality, isAtEdge } = findVisibleList(lines, readRows(region));
    if (quality >= MIN_REGION_QUALITY && !isAtEdge) return buildGroups(mergeLists(groups, entries));
  }
  const { entries, quality } = findVisibleList(lines, getPageRows());
  return quality >= MIN_PAGE_QUALITY ? buildGroups(mergeLists(groups, entries)) : groups;
}

function findVisibleList(lines: readonly string[], rows: readonly TextBlock[]): VisibleList {
  const { lineIndexByRow, quality } = alignLines(
    lines,
    rows.map((row) => row.text),
  );
  const entries = readIngredientList(rows, [...lineIndexByRow.keys()]).map((entry) => ({
    ...entry,
    lineIndex: lineIndexByRow.get(entry.rowIndex) ?? null,
  }));
  const isAtEdge = entries.some(
    ({ rowIndex }) => rowIndex < EDGE_ROW_COUNT || rowIndex >= rows.length - EDGE_ROW_COUNT,
  );
  return { entries, quality, isAtEdge };
}
