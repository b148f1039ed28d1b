import { createFailure, createSuccess, type Result } from '@domain/result';

import { buildRecipeBody } from '../build-recipe-body';
import type { ImportedRecipe } from '../imported-recipe';
import { readJsonLdRecipe } from './json-ld/read-json-ld-recipe';
import { readRows } from './markup/page-rows';
import type { TextBlock } from './markup/text-blocks';
import type { PageRecipe } from './page-recipe';
import { readMicrodataRecipe } from './read-microdata-recipe';
import { reconcileIngredients } from './reconciliation/reconcile-ingredients';
import { splitPage } from './split-page';
import { readVisibleRecipe } from './visible-text/read-visible-recipe';

export const MAX_PAGE_BYTES = 10 * 1024 * 1024;

const MAX_RECIPE_LENGTH = 50_000;
const EMPTY_RECIPE: PageRecipe = { title: '', yieldText: null, groups: [], steps: [] };

/** Reads the recipe of a web page: each part from JSON-LD, else microdata, else visible text. */
export function extractRecipeFromHtml(
  html: string,
): Result<ImportedRecipe, 'no-recipe' | 'page-too-large'> {
  // A character is at least one byte; the fetcher enforces the exact limit.
  if (html.length > MAX_PAGE_BYTES) return createFailure('page-too-large');
  const recipe = readPageRecipe(html);
  if (recipe.groups.length === 0) return createFailure('no-recipe');
  if (JSON.stringify(recipe).length > MAX_RECIPE_LENGTH) return createFailure('page-too-large');
  return createSuccess({
    title: recipe.title,
    yieldText: formatYield(recipe.yieldText),
    sourceUrl: null,
    body: buildRecipeBody(recipe.groups, recipe.steps),
  });
}

function readPageRecipe(html: string): PageRecipe {
  const { jsonLdTexts, markup } = splitPage(html);
  // Parsing the whole page costs more than all else, and most pages never need it.
  let pageRows: TextBlock[] | undefined;
  const getPageRows = (): TextBlock[] => (pageRows ??= readRows(markup));

  let recipe = readJsonLdRecipe(jsonLdTexts) ?? EMPTY_RECIPE;
  if (!isComplete(recipe)) recipe = fillMissingParts(recipe, readMicrodataRecipe(getPageRows()));
  recipe = { ...recipe, groups: reconcileIngredients(recipe.groups, markup, getPageRows) };
  if (isComplete(recipe)) return recipe;

  const filledRecipe = fillMissingParts(recipe, readVisibleRecipe(getPageRows()));
  // Amounts without steps may be a product label or a price list, so alone they make no recipe.
  return filledRecipe.steps.length > 0 ? filledRecipe : { ...filledRecipe, groups: recipe.groups };
}

function getLineTexts({ groups }: PageRecipe): string[] {
  return groups.flatMap((group) => group.lines);
}

/** A single line is often the whole list with its line breaks lost. */
function hasIngredientList(recipe: PageRecipe): boolean {
  return getLineTexts(recipe).length > 1;
}

function isComplete(recipe: PageRecipe): boolean {
  return recipe.title !== '' && hasIngredientList(recipe) && recipe.steps.length > 0;
}

function fillMissingParts(recipe: PageRecipe, fallback: PageRecipe): PageRecipe {
  const hasBetterList =
    recipe.groups.length === 0 || (!hasIngredientList(recipe) && hasIngredientList(fallback));
  return {
    title: recipe.title || fallback.title,
    yieldText: recipe.yieldText ?? fallback.yieldText,
    groups: hasBetterList ? fallback.groups : recipe.groups,
    steps: recipe.steps.length > 0 ? recipe.steps : fallback.steps,
  };
}

/** schema.org defines a bare number as the number of servings. */
function formatYield(yieldText: string | null): string | null {
  if (yieldText === null || yieldText === '0') return null;
  return /^\d+(?: ?[-–] ?\d+)?$/.test(yieldText) ? `Serves ${yieldText}` : yieldText;
}
