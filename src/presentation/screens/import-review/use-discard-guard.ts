import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDraftStore, useStores } from '@presentation/app/app-context';
import { useConfirmation } from '@presentation/components/sheet/confirm-sheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Going back from the copy of a saved recipe cancels the edit, after asking when it has changes.
 * Going back from a new import keeps the draft, which the Import tab offers to continue.
 */
export function useDiscardGuard(): void {
  const navigation = useNavigation();
  const stores = useStores();
  const requestConfirmation = useConfirmation();
  const isChangedCopy = useDraftStore(({ draft }) =>
    Boolean(draft?.editingRecipeId && draft.hasUnsavedChanges),
  );

  usePreventRemove(isChangedCopy, async ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      const isConfirmed = await requestConfirmation({
        title: 'Discard your changes?',
        message: 'The saved recipe stays as it was.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      void stores.draft.getState().discardDraft();
    }
    navigation.dispatch(action);
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const { draft, discardDraft } = stores.draft.getState();
        if (draft && !draft.hasUnsavedChanges) void discardDraft();
      }),
    [navigation, stores],
  );
}
