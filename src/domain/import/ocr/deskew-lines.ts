import { getCenterY, getQuantile, sortTopToBottom } from './line-geometry';
import type { OcrLine } from './ocr-page';

/** About 8 degrees. A steeper pair of line starts is an indent or another column. */
const MAX_SLOPE = 0.14;
const NEIGHBOUR_COUNT = 12;
const MIN_PAIR_COUNT = 6;

/** Straightens the boxes of a slightly rotated photo, using the drift of the left margin. */
export function deskewLines(lines: readonly OcrLine[]): OcrLine[] {
  const slope = estimateSlope(sortTopToBottom(lines));
  return lines.map((line) => {
    // The upright box of a rotated line is taller than its text.
    const height = Math.max(line.height / 4, line.height - line.width * Math.abs(slope));
    const centerY = getCenterY(line) + (line.x + line.width / 2) * slope;
    return { ...line, x: line.x - getCenterY(line) * slope, y: centerY - height / 2, height };
  });
}

/** Returns how far the left margin moves to the right for each pixel down. */
function estimateSlope(lines: readonly OcrLine[]): number {
  const slopes = lines
    .flatMap((line, index) =>
      lines
        .slice(index + 1, index + NEIGHBOUR_COUNT)
        .map((lower) => (lower.x - line.x) / (lower.y - line.y)),
    )
    .filter((slope) => Math.abs(slope) < MAX_SLOPE);
  const slope = getQuantile(slopes, 0.5);
  const isPossible = lines.every((line) => line.width * Math.abs(slope) < line.height);
  return slopes.length >= MIN_PAIR_COUNT && isPossible ? slope : 0;
}
