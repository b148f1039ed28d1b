import { createFailure, createSuccess, type Result } from '@domain/result';

import { buildRecipeBody } from '../build-recipe-body';
import type { ImportedRecipe } from '../imported-recipe';
import { recoverGroups } from './groups/recover-groups';
import { readJsonLdRecipe } from './json-ld/read-json-ld-recipe';
import type { PageRecipe } from './page-recipe';
import { readRows } from './page-rows';
import { readMicrodataRecipe } from './read-microdata-recipe';
import { splitPage } from './split-page';
import type { TextBlock } from './text-blocks';
import { readVisibleRecipe } from './visible-text/read-visible-recipe';

export const MAX_PAGE_BYTES = 10 * 1024 * 1024;

/** Reads the recipe of a web page: each part from JSON-LD, else microdata, else visible text. */
export function extractRecipeFromHtml(
  html: string,
): Result<ImportedRecipe, 'no-recipe' | 'page-too-large'> {
  // A character is at least one byte; the fetcher enforces the exact limit.
  if (html.length > MAX_PAGE_BYTES) return createFailure('page-too-large');
  const { title, yieldText, groups, steps } = readPageRecipe(html);
  if (groups.length === 0) return createFailure('no-recipe');
  return createSuccess({
    title,
    yieldText: formatYield(yieldText),
    sourceUrl: null,
    body: buildRecipeBody(groups, steps),
  });
}

function readPageRecipe(html: string): PageRecipe {
  const { jsonLdTexts, markup } = splitPage(html);
  let pageRows: TextBlock[] | undefined;
  const getPageRows = (): TextBlock[] => (pageRows ??= readRows(markup));

  let recipe = readJsonLdRecipe(jsonLdTexts) ?? {
    title: '',
    yieldText: null,
    groups: [],
    steps: [],
  };
  if (!isComplete(recipe)) recipe = fillMissingParts(recipe, readMicrodataRecipe(getPageRows()));
  recipe = { ...recipe, groups: recoverGroups(recipe.groups, markup, getPageRows) };
  return isComplete(recipe) ? recipe : fillMissingParts(recipe, readVisibleRecipe(getPageRows()));
}

function isComplete({ title, groups, steps }: PageRecipe): boolean {
  return title !== '' && groups.length > 0 && steps.length > 0;
}

function fillMissingParts(recipe: PageRecipe, fallback: PageRecipe): PageRecipe {
  return {
    title: recipe.title || fallback.title,
    yieldText: recipe.yieldText ?? fallback.yieldText,
    groups: recipe.groups.length > 0 ? recipe.groups : fallback.groups,
    steps: recipe.steps.length > 0 ? recipe.steps : fallback.steps,
  };
}

/** schema.org defines a bare number as the number of servings. */
function formatYield(yieldText: string | null): string | null {
  if (yieldText === null || yieldText === '0') return null;
  return /^\d+(?: ?[-–] ?\d+)?$/.test(yieldText) ? `Serves ${yieldText}` : yieldText;
}
