import { createFailure, type Result } from '@domain/result';

import type { ImportedRecipe } from '../imported-recipe';
import { parseRecipeText } from '../text/parse-recipe-text';
import type { OcrPage } from './ocr-page';

export function parseOcrPages(
  pages: readonly OcrPage[],
): Result<ImportedRecipe, 'no-text' | 'no-recipe' | 'text-too-long'> {
  const lines = pages.flatMap((page) => [...page.lines].sort((left, right) => left.y - right.y));
  const result = parseRecipeText(lines.map((line) => line.text).join('\n'));
  if (result.isOk) return result;
  return createFailure(result.reason === 'empty-text' ? 'no-text' : result.reason);
}
