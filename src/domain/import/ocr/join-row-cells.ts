import { classifyText, isLoneAmount } from '../classify-text';
import { getRight, isSameRow, sortTopToBottom } from './line-geometry';
import type { OcrLine } from './ocr-page';

interface CellPair {
  left: OcrLine;
  right: OcrLine;
}

const MIN_TABLE_ROW_COUNT = 2;
const MAX_TABLE_ROW_COUNT = 50;
/** A fraction that the recognizer misread ("%", "1A"), or a step's number ("2."). */
const NUMBER_LIKE_START = /^[\d%][^ ]{0,2}(?= |$)/;

/** Joins the boxes that make one line: an amount and its food, or words that a small gap split. */
export function joinRowCells(lines: readonly OcrLine[]): OcrLine[] {
  const rows = groupRows(lines);
  const amountSide =
    findAmountPairs(rows, 'right').length > findAmountPairs(rows, 'left').length ? 'right' : 'left';
  const tablePairs = findAmountPairs(rows, amountSide).slice(0, MAX_TABLE_ROW_COUNT);
  const isOneLine = (pair: CellPair): boolean =>
    isWordGap(pair) ||
    isAmountCell(pair[amountSide]) ||
    tablePairs.filter((tablePair) => isInTable(pair, tablePair)).length >= MIN_TABLE_ROW_COUNT;
  return rows.flatMap((cells) => joinCells(cells, isOneLine));
}

function groupRows(lines: readonly OcrLine[]): OcrLine[][] {
  const rows: OcrLine[][] = [];
  for (const line of sortTopToBottom(lines)) {
    const row = rows.at(-1);
    const previousLine = row?.at(-1);
    if (row && previousLine && isSameRow(previousLine, line)) row.push(line);
    else rows.push([line]);
  }
  return rows.map((cells) => cells.sort((left, right) => left.x - right.x));
}

function isAmountCell({ text }: OcrLine): boolean {
  return isLoneAmount(text) || isLoneAmount(text.replace(NUMBER_LIKE_START, '1'));
}

/** Returns the neighbouring cells of which one is an amount and the other the name of a food. */
function findAmountPairs(rows: readonly OcrLine[][], amountSide: keyof CellPair): CellPair[] {
  const nameSide = amountSide === 'left' ? 'right' : 'left';
  return rows
    .flatMap((cells) =>
      cells.slice(1).map((right, index) => ({ left: cells[index] ?? right, right })),
    )
    .filter(
      (pair) =>
        isAmountCell(pair[amountSide]) && classifyText(pair[nameSide].text).kind === 'phrase',
    );
}

function joinCells(cells: readonly OcrLine[], isOneLine: (pair: CellPair) => boolean): OcrLine[] {
  const lines: OcrLine[] = [];
  for (const right of cells) {
    const left = lines.at(-1);
    if (left && isSameRow(left, right) && isOneLine({ left, right }))
      lines.splice(-1, 1, mergeCells(left, right));
    else lines.push(right);
  }
  return lines;
}

/** True when the cells are in the same two columns as `tablePair`, as "a pinch" and "salt" are. */
function isInTable({ left, right }: CellPair, tablePair: CellPair): boolean {
  const isLeftInColumn = left.x < getRight(tablePair.left) && tablePair.left.x < getRight(left);
  return isLeftInColumn && Math.abs(right.x - tablePair.right.x) < right.height / 2;
}

function isWordGap({ left, right }: CellPair): boolean {
  return Math.abs(right.x - getRight(left)) < Math.min(left.height, right.height) * 0.75;
}

function mergeCells(left: OcrLine, right: OcrLine): OcrLine {
  const { y, height } = left.width > right.width ? left : right;
  return {
    text: `${left.text} ${right.text}`,
    x: left.x,
    y,
    width: getRight(right) - left.x,
    height,
  };
}
