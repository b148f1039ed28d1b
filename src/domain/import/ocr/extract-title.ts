import { classifyText } from '../classify-text';
import { hasAmount, isHeading } from '../text/classify-line';
import { getCharacterWidth, getQuantile, sortTopToBottom } from './line-geometry';
import type { OcrLine } from './ocr-page';

const MIN_TITLE_SIZE_RATIO = 1.45;
const SAME_SIZE_RATIO = 0.8;
const MIN_TITLE_LENGTH = 3;

/**
 * Separates the title, which is the largest type above the first ingredient, from the lines below
 * it. What is above the title (a running head, a browser's address bar) is dropped.
 */
export function extractTitle(pageLines: readonly OcrLine[]): {
  title: string;
  bodyLines: OcrLine[];
} {
  const lines = sortTopToBottom(pageLines);
  const minCharacterWidth = getQuantile(lines.map(getCharacterWidth), 0.5) * MIN_TITLE_SIZE_RATIO;
  const minHeight = getQuantile(
    lines.map((line) => line.height),
    0.25,
  );
  const isLarge = (line: OcrLine): boolean =>
    getCharacterWidth(line) >= minCharacterWidth && line.height > minHeight;

  const bodyIndex = lines.findIndex((line) => {
    const classifiedLine = classifyText(line.text);
    return (
      isHeading(classifiedLine) ||
      (!isLarge(line) && (hasAmount(classifiedLine) || classifiedLine.kind === 'instruction'))
    );
  });
  const candidates = lines
    .slice(0, Math.max(0, bodyIndex))
    .filter((line) => isLarge(line) && line.text.length >= MIN_TITLE_LENGTH);
  const maxCharacterWidth = Math.max(...candidates.map(getCharacterWidth));
  const titleLines = takeLastParagraph(
    candidates.filter((line) => getCharacterWidth(line) >= maxCharacterWidth * SAME_SIZE_RATIO),
  );
  const titleY = titleLines[0]?.y ?? -Infinity;
  return {
    title: titleLines.map((line) => line.text).join(' '),
    bodyLines: lines.filter((line) => !titleLines.includes(line) && line.y + line.height > titleY),
  };
}

/** A site's logo may be as large as the title, but it is further from the recipe. */
function takeLastParagraph(lines: readonly OcrLine[]): OcrLine[] {
  const isParagraphStart = lines.map((line, index) => {
    const upperLine = lines[index - 1];
    return !upperLine || line.y - upperLine.y > 2 * Math.max(line.height, upperLine.height);
  });
  return lines.slice(isParagraphStart.lastIndexOf(true));
}
