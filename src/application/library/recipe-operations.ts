import type { WriteFailure } from '@application/storage/stored-record';
import {
  buildEditedRecipe,
  buildNewRecipe,
  type RecipeSubmission,
} from '@domain/library/build-recipe';
import { recipeSchema, type Recipe } from '@domain/recipe/recipe';
import { createFailure, createSuccess, type Result } from '@domain/result';

import { publishRecipes, type LibraryContext, type WriteResult } from './library-context';

export type SaveResult = Result<Recipe, WriteFailure | 'discards-adaptation'>;

export interface SaveOptions {
  /** True once the user has agreed to replace an adapted recipe with an unadapted one. */
  canDiscardAdaptation: boolean;
}

/** Writes `recipes` in order until one fails, and publishes those that were written. */
export async function writeRecipes(
  context: LibraryContext,
  recipes: readonly Recipe[],
): Promise<WriteResult> {
  for (const [index, recipe] of recipes.entries()) {
    const result = await context.recipeTable.writeItem(recipe);
    if (result.isOk) continue;
    publishRecipes(context, recipes.slice(0, index));
    return result;
  }
  publishRecipes(context, recipes);
  return createSuccess(null);
}

/** An edit of a recipe that has been deleted or is unreadable is saved as a new recipe. */
export async function saveRecipe(
  context: LibraryContext,
  submission: RecipeSubmission,
  { canDiscardAdaptation }: SaveOptions,
): Promise<SaveResult> {
  const { editingRecipeId } = submission.draft;
  // The stored version is read from storage because the library may still be loading.
  const [storedRecipe] =
    editingRecipeId === null ? [] : (await context.recipeTable.readItems([editingRecipeId])).items;
  if (storedRecipe?.reviewed && !submission.reviewed && !canDiscardAdaptation) {
    return createFailure('discards-adaptation');
  }
  const savedAt = context.services.clock.getCurrentDate().toISOString();
  const recipe = storedRecipe
    ? buildEditedRecipe(submission, storedRecipe, savedAt)
    : buildNewRecipe(submission, context.services.ids.createId(), savedAt);
  // A record that fails validation would be unreadable at the next start.
  if (!recipeSchema.safeParse(recipe).success) return createFailure('write-failed');
  const result = await writeRecipes(context, [recipe]);
  return result.isOk ? createSuccess(recipe) : result;
}

export function moveRecipe(
  context: LibraryContext,
  recipeId: string,
  folderId: string | null,
): Promise<WriteResult> {
  const entry = context.getData().entriesById.get(recipeId);
  return writeRecipes(context, entry ? [{ ...entry.recipe, folderId }] : []);
}

/** Removes the recipes in order until one fails. */
export async function deleteRecipes(
  context: LibraryContext,
  recipeIds: readonly string[],
): Promise<WriteResult> {
  const entriesById = new Map(context.getData().entriesById);
  let result: WriteResult = createSuccess(null);
  for (const recipeId of recipeIds) {
    result = await context.recipeTable.removeItem(recipeId);
    if (!result.isOk) break;
    entriesById.delete(recipeId);
  }
  context.setData({ entriesById });
  return result;
}
