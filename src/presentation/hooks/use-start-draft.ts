import type { DraftContent } from '@domain/draft/draft';
import { getDisplayTitle } from '@domain/recipe/recipe';
import { useStores } from '@presentation/app/app-context';
import { useConfirmation } from '@presentation/components/sheet/confirm-sheet';

/**
 * Returns a function that makes `content` the draft, after asking when unsaved work would be lost.
 * It resolves with false when the user keeps the current draft. The caller then navigates.
 */
export function useStartDraft(): (content: DraftContent) => Promise<boolean> {
  const stores = useStores();
  const requestConfirmation = useConfirmation();

  return async (content) => {
    const { draft, startDraft } = stores.draft.getState();
    if (draft?.hasUnsavedChanges) {
      const isConfirmed = await requestConfirmation({
        title: 'Replace your draft?',
        message: `You haven't saved “${getDisplayTitle(draft.title)}” yet. Opening this recipe discards that draft.`,
        confirmLabel: 'Replace draft',
        cancelLabel: 'Keep my draft',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
    }
    void startDraft(content);
    return true;
  };
}
