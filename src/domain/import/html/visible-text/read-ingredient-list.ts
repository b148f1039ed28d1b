import { isPartHeading } from '../../text/heading-patterns';
import { getAmountKind, isHeadingRow } from '../markup/row-features';
import type { TextBlock } from '../markup/text-blocks';
import type { ListEntry } from '../page-recipe';
import {
  classifyKnownRow,
  classifyListRow,
  getListStyle,
  type ListRowKind,
} from './classify-list-rows';

export interface VisibleEntry extends ListEntry {
  rowIndex: number;
}

interface ListRow extends TextBlock {
  rowIndex: number;
  kind: ListRowKind;
}

/** Consecutive lines of one list, with the rows between it and the list above. */
interface Segment {
  leadingRows: ListRow[];
  lines: ListRow[];
}

const MAX_EXTENSION_ROW_COUNT = 60;
const MAX_GAP_ROW_COUNT = 3;
const NUTRIENT = /\b(?:k?cal|calories|carbs|carbohydrates?|saturate[sd]|cholesterol)\b/i;
const OTHER_LIST_HEADING = /equipment|tools|utensils|hardware|metric|imperial/i;

/**
 * Reads the whole ingredient list, with its headings, around the rows at `knownIndexes`
 * (ascending), which are known to be ingredients.
 */
export function readIngredientList(
  rows: readonly TextBlock[],
  knownIndexes: readonly number[],
): VisibleEntry[] {
  const knownIndexSet = new Set(knownIndexes);
  const knownRows = knownIndexes.flatMap((rowIndex) => rows[rowIndex] ?? []);
  const style = getListStyle(knownRows);
  const startIndex = Math.max(0, (knownIndexes[0] ?? 0) - MAX_EXTENSION_ROW_COUNT);
  const endIndex = (knownIndexes.at(-1) ?? 0) + MAX_EXTENSION_ROW_COUNT;
  const listRows = rows.slice(startIndex, endIndex).map((row, offset) => {
    const rowIndex = startIndex + offset;
    const classifyRow = knownIndexSet.has(rowIndex) ? classifyKnownRow : classifyListRow;
    return { ...row, rowIndex, kind: classifyRow(row, style) };
  });

  const segments = splitSegments(listRows, getListDepth(knownRows));
  const isKnown = segments.map(({ lines }) =>
    lines.some(({ rowIndex }) => knownIndexSet.has(rowIndex)),
  );
  let firstIndex = isKnown.indexOf(true);
  let lastIndex = isKnown.lastIndexOf(true);
  while (isSubheaded(segments[firstIndex]) && isFoodList(segments[firstIndex - 1])) firstIndex -= 1;
  while (isSubheaded(segments[lastIndex + 1]) && isFoodList(segments[lastIndex + 1]))
    lastIndex += 1;

  return segments
    .slice(firstIndex, lastIndex + 1)
    .flatMap((segment) => [findHeading(segment) ?? [], segment.lines].flat())
    .map(({ text, rowIndex, kind }) => ({ text, rowIndex, isHeading: kind === 'heading' }));
}

/** Returns the usual depth of the element that contains two neighbouring ingredients. */
function getListDepth(knownRows: readonly TextBlock[]): number {
  const depths = knownRows.map((row) => row.sharedDepth).sort((left, right) => left - right);
  return depths[Math.floor(depths.length / 2)] ?? 0;
}

function splitSegments(rows: readonly ListRow[], listDepth: number): Segment[] {
  let segment: Segment = { leadingRows: [], lines: [] };
  const segments = [segment];
  for (const row of rows) {
    const isLine = row.kind === 'line';
    if (segment.lines.length > 0 && (!isLine || row.sharedDepth < listDepth)) {
      segment = { leadingRows: [], lines: [] };
      segments.push(segment);
    }
    (isLine ? segment.lines : segment.leadingRows).push(row);
  }
  return segments;
}

function isSectionHeading({ kind }: ListRow): boolean {
  return kind === 'boundary' || kind === 'list-title';
}

/** Of the headings just above a segment, one that is marked up as such wins over a plain label. */
function findHeading({ leadingRows }: Segment): ListRow | undefined {
  const sectionStart = leadingRows.map(isSectionHeading).lastIndexOf(true) + 1;
  const headings = leadingRows
    .slice(sectionStart)
    .slice(-MAX_GAP_ROW_COUNT)
    .filter(({ kind }) => kind === 'heading');
  return headings.filter(isHeadingRow).at(-1) ?? headings.at(-1);
}

/** True when only a subheading separates `segment` from the list above it. */
function isSubheaded(segment: Segment | undefined): boolean {
  if (!segment || segment.leadingRows.length > MAX_GAP_ROW_COUNT) return false;
  return !segment.leadingRows.some(isSectionHeading) && findHeading(segment) !== undefined;
}

function isFoodList(segment: Segment | undefined): boolean {
  if (!segment || segment.lines.length === 0) return false;
  const { leadingRows, lines } = segment;
  const { kind, text: heading = '' } = leadingRows.at(-1) ?? {};
  if (kind === 'boundary' || OTHER_LIST_HEADING.test(heading)) return false;
  if (lines.some(({ text }) => NUTRIENT.test(text))) return false;
  return (
    isPartHeading(heading.replace(/ ?[(:].*/, '')) ||
    lines.filter(getAmountKind).length >= lines.length / 2
  );
}
