import { getCharacterWidth, getQuantile, getRight } from './line-geometry';
import type { OcrLine } from './ocr-page';

const NEIGHBOUR_COUNT = 3;

/**
 * Splits each line that the recognizer read straight across the gutter at `gutterX`: one that spans
 * it although both columns run on above and below it. `lines` are sorted from top to bottom.
 */
export function splitMergedLines(lines: readonly OcrLine[], gutterX: number): OcrLine[] {
  const isLeft = (line: OcrLine): boolean => getRight(line) <= gutterX;
  const isRight = (line: OcrLine): boolean => line.x >= gutterX - line.height / 2;
  const hasBothColumns = (neighbours: OcrLine[]): boolean =>
    neighbours.some(isLeft) &&
    neighbours.some(isRight) &&
    neighbours.every((line) => isLeft(line) || isRight(line));
  const characterWidth = getQuantile(lines.filter(isRight).map(getCharacterWidth), 0.5);

  return lines.flatMap((line, index) => {
    const isMerged =
      !isLeft(line) &&
      !isRight(line) &&
      hasBothColumns(lines.slice(Math.max(0, index - NEIGHBOUR_COUNT), index)) &&
      hasBothColumns(lines.slice(index + 1, index + 1 + NEIGHBOUR_COUNT));
    return isMerged ? splitLine(line, gutterX, characterWidth) : line;
  });
}

/** Splits at the space nearest to where the right column's text must start. */
function splitLine(line: OcrLine, gutterX: number, characterWidth: number): OcrLine[] {
  const rightWidth = getRight(line) - gutterX;
  const estimatedIndex = line.text.length - rightWidth / characterWidth - 1;
  const [spaceIndex] = [...line.text.matchAll(/ /g)]
    .map((match) => match.index)
    .sort((left, right) => Math.abs(left - estimatedIndex) - Math.abs(right - estimatedIndex));
  if (spaceIndex === undefined) return [line];
  const leftWidth = Math.min(spaceIndex * characterWidth, gutterX - line.x - characterWidth);
  return [
    { ...line, text: line.text.slice(0, spaceIndex), width: leftWidth },
    { ...line, text: line.text.slice(spaceIndex + 1), x: gutterX, width: rightWidth },
  ];
}
