import { classifyText, isNumberedStep } from '../classify-text';
import { deskewLines } from './deskew-lines';
import { joinRowCells } from './join-row-cells';
import { getRight, sortTopToBottom } from './line-geometry';
import type { OcrLine } from './ocr-page';
import { splitMergedLines } from './split-merged-lines';

/** Lines that span a gutter, then the lines on each side of it down to the next that spans it. */
interface Band {
  spanningLines: OcrLine[];
  leftLines: OcrLine[];
  rightLines: OcrLine[];
}

const MAX_SPLIT_DEPTH = 2;
const GUTTER_CANDIDATE_COUNT = 80;
const MIN_COLUMN_LINE_COUNT = 2;

/** Returns the columns of one page in reading order, each with its lines from top to bottom. */
export function sortOcrLines(lines: readonly OcrLine[]): OcrLine[][] {
  return splitColumns(sortTopToBottom(joinRowCells(deskewLines(lines))), 0).filter(
    (column) => column.length > 0,
  );
}

function splitColumns(lines: OcrLine[], depth: number): OcrLine[][] {
  const gutterX = depth < MAX_SPLIT_DEPTH ? findGutter(lines) : null;
  if (gutterX === null) return [lines];

  let fullWidthLines: OcrLine[] = [];
  const columns = [fullWidthLines];
  for (const band of splitBands(splitMergedLines(lines, gutterX), gutterX).flatMap(
    splitAboveSteps,
  )) {
    fullWidthLines.push(...band.spanningLines);
    if (countSideBySideLines(band) === 0) {
      fullWidthLines.push(...sortTopToBottom([...band.leftLines, ...band.rightLines]));
      continue;
    }
    // The short last line of a full-width paragraph is on the left, but above both columns.
    const topY = band.rightLines[0]?.y ?? 0;
    fullWidthLines.push(...band.leftLines.filter((line) => line.y + line.height < topY));
    const leftLines = band.leftLines.filter((line) => line.y + line.height >= topY);
    fullWidthLines = [];
    columns.push(
      ...splitColumns(leftLines, depth + 1),
      ...splitColumns(band.rightLines, depth + 1),
      fullWidthLines,
    );
  }
  return columns;
}

/** Returns the rightmost x that has the most lines side by side, or null for a single column. */
function findGutter(lines: readonly OcrLine[]): number | null {
  if (lines.length < 2 * MIN_COLUMN_LINE_COUNT) return null;
  const startXs = [...new Set(lines.map((line) => Math.floor(line.x)))].sort(
    (left, right) => right - left,
  );
  const stride = Math.ceil(startXs.length / GUTTER_CANDIDATE_COUNT);
  let best: { x: number | null; lineCount: number } = { x: null, lineCount: 0 };
  for (const x of startXs.filter((_, index) => index % stride === 0)) {
    const lineCount = splitBands(lines, x).reduce(
      (sum, band) => sum + countSideBySideLines(band),
      0,
    );
    if (lineCount > best.lineCount) best = { x, lineCount };
  }
  return best.x;
}

function splitBands(lines: readonly OcrLine[], gutterX: number): Band[] {
  let band: Band = { spanningLines: [], leftLines: [], rightLines: [] };
  const bands = [band];
  for (const line of lines) {
    if (line.x >= gutterX - line.height / 2) band.rightLines.push(line);
    else if (getRight(line) <= gutterX) band.leftLines.push(line);
    else {
      band = { spanningLines: [line], leftLines: [], rightLines: [] };
      bands.push(band);
    }
  }
  return bands;
}

function countSideBySideLines({ leftLines, rightLines }: Band): number {
  const lineCount = Math.min(leftLines.length, rightLines.length);
  const startsAboveEnd = (lines: OcrLine[], otherLines: OcrLine[]): boolean =>
    (lines[0]?.y ?? 0) < (otherLines.at(-1)?.y ?? 0);
  const isSideBySide =
    startsAboveEnd(leftLines, rightLines) && startsAboveEnd(rightLines, leftLines);
  return isSideBySide && lineCount >= MIN_COLUMN_LINE_COUNT ? lineCount : 0;
}

/** When the ingredients fill both columns, the steps below them come after both. */
function splitAboveSteps(band: Band): Band[] {
  const firstStep = band.leftLines.find(isStepsStart);
  if (!firstStep) return [band];
  const isAbove = (line: OcrLine): boolean => line.y + line.height / 2 < firstStep.y;
  const isBelow = (line: OcrLine): boolean => !isAbove(line);
  const { spanningLines, leftLines, rightLines } = band;
  const isListAbove = [leftLines, rightLines].every((lines) =>
    lines.filter(isAbove).some(isMeasured),
  );
  if (!isListAbove) return [band];
  return [
    { spanningLines, leftLines: leftLines.filter(isAbove), rightLines: rightLines.filter(isAbove) },
    {
      spanningLines: [],
      leftLines: leftLines.filter(isBelow),
      rightLines: rightLines.filter(isBelow),
    },
  ];
}

function isStepsStart({ text }: OcrLine): boolean {
  const { kind } = classifyText(text);
  return kind === 'steps-heading' || kind === 'instruction' || isNumberedStep(text);
}

function isMeasured({ text }: OcrLine): boolean {
  return classifyText(text).kind === 'measured';
}
