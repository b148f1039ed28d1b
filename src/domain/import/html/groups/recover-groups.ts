import { buildGroups, type ListEntry, type PageGroup } from '../page-recipe';
import { getStyleKey, isHeadingRow, readRows } from '../page-rows';
import { INGREDIENTS_HEADING } from '../section-wording';
import type { TextBlock } from '../text-blocks';
import { alignLines, getWords, type Alignment } from './align-lines';
import { locateIngredientRegion } from './locate-ingredient-region';

/** Alignment costs lines × rows, so a limit on lines keeps it linear in the size of the page. */
const MAX_LINE_COUNT = 120;
const MIN_REGION_QUALITY = 0.7;
const MIN_QUALITY = 0.4;
const MAX_HEADING_DISTANCE = 3;

export function recoverGroups(
  groups: PageGroup[],
  markup: string,
  getPageRows: () => TextBlock[],
): PageGroup[] {
  const lines = groups.flatMap((group) => group.lines);
  if (groups.length > 1 || lines.length < 2 || lines.length > MAX_LINE_COUNT) return groups;

  const alignRows = (rows: TextBlock[]): Alignment & { rows: TextBlock[] } => ({
    rows,
    ...alignLines(
      lines,
      rows.map((row) => row.text),
    ),
  });
  const regionAlignment = alignRows(readRows(locateIngredientRegion(markup, lines)));
  const { rows, rowIndexes, quality } =
    regionAlignment.quality >= MIN_REGION_QUALITY ? regionAlignment : alignRows(getPageRows());
  if (quality < MIN_QUALITY) return groups;

  const lineStyles = new Set(
    rowIndexes.flatMap((rowIndex) => rows[rowIndex ?? -1] ?? []).map(getStyleKey),
  );
  const entries: ListEntry[] = [];
  let previousRowIndex: number | null = null;
  let pending: ListEntry[] = [];
  let headingCount = 0;
  for (const [lineIndex, text] of lines.entries()) {
    const rowIndex = rowIndexes[lineIndex] ?? null;
    pending.push({ text, isHeading: false });
    if (rowIndex === null) continue;
    const gap = rows.slice(
      previousRowIndex === null
        ? Math.max(0, rowIndex - MAX_HEADING_DISTANCE)
        : previousRowIndex + 1,
      rowIndex,
    );
    const near = new Set(getWords(`${text} ${lines[lineIndex - 1] ?? ''}`));
    const candidates = gap.filter(
      (row) => !/^[\d¼-¾⅐-⅞]/.test(row.text) || row.element.headingLevel > 0,
    );
    const heading =
      candidates.filter(isHeadingRow).at(-1) ??
      candidates
        .filter(
          (row) =>
            !row.element.isControl &&
            !lineStyles.has(getStyleKey(row)) &&
            /^\p{L}[^.\d]{2,40}$/u.test(row.text) &&
            !getWords(row.text).every((word) => near.has(word)),
        )
        .at(-1);
    if (heading && !INGREDIENTS_HEADING.test(heading.text)) {
      const after = gap.length - 1 - gap.indexOf(heading);
      pending.splice(Math.max(0, pending.length - 1 - after), 0, {
        text: heading.text,
        isHeading: true,
      });
      if (previousRowIndex !== null) headingCount += 1;
    }
    entries.push(...pending);
    pending = [];
    previousRowIndex = rowIndex;
  }
  return headingCount > 0 ? buildGroups([...entries, ...pending]) : groups;
}
