import { z } from 'zod';

import { preferencesSchema } from '@domain/diet/preferences';
import type { ImportedRecipe } from '@domain/import/imported-recipe';
import { EMPTY_OVERRIDES, overridesSchema } from '@domain/recipe/overrides';
import { sourceKindSchema, type Recipe, type SourceKind } from '@domain/recipe/recipe';
import { recipeBodySchema, type RecipeBody } from '@domain/recipe/recipe-body';

import { removeStep } from './edit-body';

export const draftSchema = z.object({
  title: z.string(),
  sourceUrl: z.string().nullable(),
  sourceKind: sourceKindSchema,
  yieldText: z.string().nullable(),
  /** May hold blank rows while the user edits; see `removeBlankRows`. */
  body: recipeBodySchema,
  /** Null while the draft follows the default preferences. */
  preferences: preferencesSchema.nullable(),
  overrides: overridesSchema,
  /** The saved recipe that this draft is a copy of, or null for a new import. */
  editingRecipeId: z.string().nullable(),
  /** False for a copy of a saved recipe until the user changes it. */
  hasUnsavedChanges: z.boolean(),
  updatedAt: z.iso.datetime(),
});

/** The one recipe that is being imported or edited. */
export type Draft = z.infer<typeof draftSchema>;

/** A draft before the store adds its timestamp. */
export type DraftContent = Omit<Draft, 'updatedAt'>;

export function createImportDraft(recipe: ImportedRecipe, sourceKind: SourceKind): DraftContent {
  return {
    ...recipe,
    sourceKind,
    preferences: null,
    overrides: EMPTY_OVERRIDES,
    editingRecipeId: null,
    hasUnsavedChanges: true,
  };
}

/** Copies `recipe` for Edit. An original-only recipe has no preferences of its own yet. */
export function createEditDraft(recipe: Recipe): DraftContent {
  return {
    title: recipe.title,
    sourceUrl: recipe.sourceUrl,
    sourceKind: recipe.sourceKind,
    yieldText: recipe.yieldText,
    body: recipe.editedBody ?? recipe.original,
    preferences: recipe.reviewed ? recipe.prefsUsed : null,
    overrides: recipe.overrides,
    editingRecipeId: recipe.id,
    hasUnsavedChanges: false,
  };
}

/** Returns `body` without blank lines, blank steps and empty groups, ready to convert or save. */
export function removeBlankRows(body: RecipeBody): RecipeBody {
  const groups = body.groups
    .map((group) => ({ ...group, lines: group.lines.filter((line) => line.raw.trim() !== '') }))
    .filter((group) => group.lines.length > 0);
  return body.steps
    .filter((step) => step.text.trim() === '')
    .reduce((editedBody, step) => removeStep(step.id)(editedBody), { ...body, groups });
}
