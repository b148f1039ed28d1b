import { StackActions, useNavigation } from '@react-navigation/native';

import { setPendingShare } from '@application/import/share-flows';
import { useConfirmation } from '@presentation/components/sheet/confirm-sheet';

import { useShareContext } from './use-share-context';

type EditSharedText = (text: string, failure: 'no-recipe' | 'text-too-long') => Promise<void>;

/** Returns a function that moves unreadable shared text to Paste text, where it can be corrected. */
export function useEditSharedText(): EditSharedText {
  const navigation = useNavigation();
  const shareContext = useShareContext();
  const requestConfirmation = useConfirmation();

  return async (text, failure) => {
    const { pastedText, setPastedText } = shareContext.stores.import.getState();
    if (pastedText.trim() !== '' && pastedText !== text) {
      const isConfirmed = await requestConfirmation({
        title: 'Replace your pasted text?',
        message: "The shared text needs editing, but Paste text holds text you haven't imported.",
        confirmLabel: 'Replace text',
        cancelLabel: 'Keep my text',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    setPastedText(text);
    navigation.dispatch(StackActions.replace('PasteText', { failure }));
    setPendingShare(null, shareContext);
  };
}
