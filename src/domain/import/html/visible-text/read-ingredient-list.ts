import { isPartHeading } from '../../text/heading-patterns';
import { getAmountKind, getStyleKey, isHeadingRow, isNutritionFact } from '../markup/row-features';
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
/** Heads the same ingredients again, in other units or as products. */
const REPEATED_LIST_HEADING = /metric|imperial|\bshop|\bbuy\b/i;
/** Heads foods that often have no amounts. */
const EXTRAS_HEADING =
  /optional|toppings?\b|garnish|decorat|\bserve\b|\bserving\b|^(?:other|extra)s?:?$/i;

/**
 * Reads the whole ingredient list, with its headings, around the rows at `knownIndexes`
 * (ascending), which are known to be ingredients.
 */
export function readIngredientList(
  rows: readonly TextBlock[],
  knownIndexes: readonly number[],
): VisibleEntry[] {
  if (knownIndexes.length === 0) return [];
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

  const entryRows = segments
    .slice(firstIndex, lastIndex + 1)
    .flatMap((segment) => [findHeading(segment) ?? [], segment.lines].flat());
  return entryRows
    .filter(
      (row, index) =>
        index > 0 || knownIndexSet.has(row.rowIndex) || !isStrayHeading(row, entryRows),
    )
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

/** The row above a list may be anything, so it heads a group only if it is like a later heading. */
function isStrayHeading(firstRow: ListRow, entryRows: readonly ListRow[]): boolean {
  const isAlike = (row: ListRow): boolean =>
    row.kind === 'heading' &&
    (getStyleKey(row) === getStyleKey(firstRow) || /^for /i.test(firstRow.text));
  return firstRow.kind === 'heading' && !entryRows.slice(1).some(isAlike);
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
  if (kind === 'boundary' || (kind === 'heading' && REPEATED_LIST_HEADING.test(heading)))
    return false;
  if ([...leadingRows.slice(-1), ...lines].some(isNutritionFact)) return false;
  if (kind === 'list-title') return true;
  if (
    kind === 'heading' &&
    (isPartHeading(heading.replace(/ ?[(:].*/, '')) || EXTRAS_HEADING.test(heading))
  )
    return true;
  const amountKinds = lines.map(getAmountKind).filter(Boolean);
  return amountKinds.length >= lines.length / 2;
}
