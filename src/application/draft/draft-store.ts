import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreServices } from '@application/services/core-services';
import { createSingleRecord } from '@application/storage/single-record';
import type { WriteFailure } from '@application/storage/stored-record';
import { draftSchema, type Draft, type DraftContent } from '@domain/draft/draft';
import type { RecipeBody } from '@domain/recipe/recipe-body';

export interface DraftState {
  draft: Draft | null;
  /** Why the stored copy differs from `draft`, which a storage failure never changes. */
  storageFailure: WriteFailure | 'unreadable' | null;
  loadDraft: () => Promise<void>;
  /** Replaces the current draft. The caller asks the user first when it has unsaved changes. */
  startDraft: (content: DraftContent) => Promise<void>;
  updateDraft: (changes: Partial<DraftContent>) => Promise<void>;
  editBody: (applyEdit: (body: RecipeBody) => RecipeBody) => Promise<void>;
  discardDraft: () => Promise<void>;
}

/** Every action changes the state at once, and resolves when the change is stored. */
export function createDraftStore(services: CoreServices): StoreApi<DraftState> {
  const record = createSingleRecord(services, 'draft', draftSchema);

  return createStore<DraftState>((set, get) => {
    async function storeDraft(content: DraftContent | null): Promise<void> {
      const draft = content && {
        ...content,
        updatedAt: services.clock.getCurrentDate().toISOString(),
      };
      set({ draft });
      const result = await record.write(draft);
      set({ storageFailure: result.isOk ? null : result.reason });
    }

    return {
      draft: null,
      storageFailure: null,
      async loadDraft() {
        const result = await record.read();
        set(result.isOk ? { draft: result.value } : { storageFailure: result.reason });
      },
      startDraft: storeDraft,
      async updateDraft(changes) {
        const { draft } = get();
        if (draft) await storeDraft({ ...draft, ...changes, hasUnsavedChanges: true });
      },
      async editBody(applyEdit) {
        const { draft, updateDraft } = get();
        if (draft) await updateDraft({ body: applyEdit(draft.body) });
      },
      discardDraft: () => storeDraft(null),
    };
  });
}
