import type { OcrLine } from './ocr-page';

export function getRight(line: OcrLine): number {
  return line.x + line.width;
}

export function getCenterY(line: OcrLine): number {
  return line.y + line.height / 2;
}

/** A steadier measure of type size than a box's height, which depends on its tallest letters. */
export function getCharacterWidth(line: OcrLine): number {
  return line.width / line.text.length;
}

export function isSameRow(line: OcrLine, otherLine: OcrLine): boolean {
  return (
    Math.abs(getCenterY(line) - getCenterY(otherLine)) < Math.max(line.height, otherLine.height) / 2
  );
}

export function sortTopToBottom(lines: readonly OcrLine[]): OcrLine[] {
  return [...lines].sort((left, right) => getCenterY(left) - getCenterY(right) || left.x - right.x);
}

/** Returns the value that `fraction` of `values` are below, or 0 when there are none. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length * fraction)] ?? 0;
}
