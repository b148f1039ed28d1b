import { readFileSync } from 'node:fs';
import path from 'node:path';

import { convertRecipe } from '@domain/conversion/convert-recipe';
import type { Preferences } from '@domain/diet/preferences';
import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import {
  extractRecipeFromHtml,
  MAX_PAGE_BYTES,
} from '@domain/import/html/extract-recipe-from-html';
import type { ImportedRecipe } from '@domain/import/imported-recipe';
import { MAX_TEXT_LENGTH, parseRecipeText } from '@domain/import/text/parse-recipe-text';
import { EMPTY_OVERRIDES } from '@domain/recipe/overrides';
import type { RecipeBody } from '@domain/recipe/recipe-body';

export interface ConvertedFile extends Omit<ImportedRecipe, 'body'> {
  original: RecipeBody;
  reviewed: RecipeBody;
  importDurationMs: number;
  conversionDurationMs: number;
}

const IMPORT_ERRORS = {
  'empty-text': 'the file is empty',
  'no-recipe': 'no ingredient list found',
  'page-too-large': `the page exceeds ${MAX_PAGE_BYTES} bytes`,
  'text-too-long': `the text exceeds ${MAX_TEXT_LENGTH} characters`,
};

/** Imports and converts one file as the app would. Throws when it cannot be read or imported. */
export function convertFile(file: string, preferences: Preferences): ConvertedFile {
  const isPage = path.extname(file).toLowerCase() === '.html';
  // In text, a replaced byte could be a fraction; a page may have one anywhere, as when fetched.
  const content = new TextDecoder('utf-8', { fatal: !isPage }).decode(readFileSync(file));
  const guideIndex = getBundledGuideIndex();

  const importStart = performance.now();
  const result = isPage ? extractRecipeFromHtml(content) : parseRecipeText(content);
  if (!result.isOk) throw new Error(IMPORT_ERRORS[result.reason]);
  const { body: original, ...details } = result.value;

  const conversionStart = performance.now();
  const reviewed = convertRecipe(
    { ...original, title: details.title },
    preferences,
    guideIndex,
    EMPTY_OVERRIDES,
  );
  return {
    ...details,
    original,
    reviewed,
    importDurationMs: conversionStart - importStart,
    conversionDurationMs: performance.now() - conversionStart,
  };
}
