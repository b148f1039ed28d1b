import type { AppStores } from '@application/app-stores';
import { annotateBody } from '@domain/conversion/annotate-body';
import { removeBlankRows } from '@domain/draft/draft';
import type { RecipeBody } from '@domain/recipe/recipe-body';
import { createFailure, type Result } from '@domain/result';

import type { SaveOptions, SaveResult } from './recipe-operations';

interface SaveDraftRequest extends SaveOptions {
  /** The converted body that the user reviewed, or null to save the source text alone. */
  reviewed: RecipeBody | null;
  folderId: string | null;
}

/** Saves the draft as a recipe. The draft is removed only after the recipe is stored. */
export async function saveDraft(
  stores: Pick<AppStores, 'draft' | 'guide' | 'library' | 'preferences'>,
  { reviewed, folderId, ...options }: SaveDraftRequest,
): Promise<SaveResult | Result<never, 'no-draft'>> {
  const { draft } = stores.draft.getState();
  if (!draft) return createFailure('no-draft');
  const { index } = stores.guide.getState();
  const submission = {
    draft: { ...draft, body: annotateBody(removeBlankRows(draft.body), index) },
    reviewed,
    folderId,
    prefsUsed: draft.preferences ?? stores.preferences.getState().preferences,
    guideVersion: index.guide.meta.version,
  };
  const result = await stores.library.getState().saveRecipe(submission, options);
  // An incoming share may have replaced the draft during the write.
  const isSameDraft = stores.draft.getState().draft === draft;
  if (result.isOk && isSameDraft) await stores.draft.getState().discardDraft();
  return result;
}
