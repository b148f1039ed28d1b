import { createFailure, type Result } from '@domain/result';

import type { ImportedRecipe } from '../imported-recipe';
import { MAX_TEXT_LENGTH, parseRecipeText } from '../text/parse-recipe-text';
import { cleanPages } from './clean-pages';
import { extractTitle } from './extract-title';
import { joinParagraphs } from './join-paragraphs';
import { getCenterY, getQuantile } from './line-geometry';
import type { OcrLine, OcrPage } from './ocr-page';
import { sortOcrLines } from './sort-ocr-lines';
import { stitchPages } from './stitch-pages';

/** Overlapping images repeat text, so they may hold more than the recipe may. */
const MAX_RECOGNIZED_LENGTH = 2 * MAX_TEXT_LENGTH;
const MAX_LINE_COUNT = 2000;
const BLOCK_GAP_RATIO = 1.35;

/** Reads one recipe from the recognized lines of `pages`, which are in the order the user gave. */
export function parseOcrPages(
  pages: readonly OcrPage[],
): Result<ImportedRecipe, 'no-text' | 'no-recipe' | 'text-too-long'> {
  const texts = pages.flatMap((page) => page.lines.map((line) => line.text));
  if (texts.length > MAX_LINE_COUNT || texts.join('').length > MAX_RECOGNIZED_LENGTH) {
    return createFailure('text-too-long');
  }

  const [firstPage = [], ...otherPages] = stitchPages(cleanPages(pages)).filter(
    (lines) => lines.length > 0,
  );
  const { title, bodyLines } = extractTitle(firstPage);
  const columnTexts = [bodyLines, ...otherPages].flatMap(sortOcrLines).map(formatColumn);
  const result = parseRecipeText([title && `# ${title}\n`, ...columnTexts].join('\n'));
  if (result.isOk) return result;
  return createFailure(result.reason === 'empty-text' ? 'no-text' : result.reason);
}

/** Writes one paragraph a line, with a blank line where the column has a wider gap than usual. */
function formatColumn(lines: readonly OcrLine[]): string {
  const paragraphs = joinParagraphs(lines);
  const gaps = paragraphs.map(
    ({ firstLine }, index) =>
      getCenterY(firstLine) - getCenterY(paragraphs[index - 1]?.lastLine ?? firstLine),
  );
  const blockGap = getQuantile(gaps, 0.5) * BLOCK_GAP_RATIO;
  return paragraphs
    .map(({ text }, index) => ((gaps[index] ?? 0) > blockGap ? `\n${text}` : text))
    .join('\n');
}
