import type { Preferences } from '@domain/diet/preferences';
import type { DraftContent } from '@domain/draft/draft';
import type { Recipe } from '@domain/recipe/recipe';
import type { RecipeBody } from '@domain/recipe/recipe-body';

/** What the user chose to save. */
export interface RecipeSubmission {
  /** Its `body` is the source text, annotated and without blank rows. */
  draft: DraftContent;
  reviewed: RecipeBody | null;
  prefsUsed: Preferences;
  guideVersion: number;
  folderId: string | null;
}

/** Serializes only what the user typed, so that a guide update does not count as an edit. */
function serializeWording({ groups, steps }: RecipeBody): string {
  return JSON.stringify([
    groups.map(({ name, lines }) => [
      name,
      lines.map((line) => [line.raw, line.qty, line.unit, line.name]),
    ]),
    steps.map(({ sectionTitle, text }) => [sectionTitle, text]),
  ]);
}

export function buildNewRecipe(
  { draft, ...fields }: RecipeSubmission,
  id: string,
  savedAt: string,
): Recipe {
  return {
    ...fields,
    id,
    title: draft.title.trim(),
    sourceUrl: draft.sourceUrl?.trim() || null,
    sourceKind: draft.sourceKind,
    yieldText: draft.yieldText?.trim() || null,
    original: draft.body,
    editedBody: null,
    overrides: draft.overrides,
    createdAt: savedAt,
    updatedAt: savedAt,
  };
}

/** Returns the next version of `storedRecipe`, which keeps its original and its source. */
export function buildEditedRecipe(
  submission: RecipeSubmission,
  storedRecipe: Recipe,
  savedAt: string,
): Recipe {
  const { id, original, sourceUrl, sourceKind, createdAt } = storedRecipe;
  const { body } = submission.draft;
  return {
    ...buildNewRecipe(submission, id, savedAt),
    original,
    sourceUrl,
    sourceKind,
    createdAt,
    editedBody: serializeWording(body) === serializeWording(original) ? null : body,
  };
}
