import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';

import { formatCount } from '@domain/text/format-text';
import { useConfirmation } from '@presentation/components/sheet/confirm-sheet';

/** Asks before going back deletes photos. A finished import replaces the screen without asking. */
export function usePhotoGuard(photoCount: number): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(photoCount > 0, async ({ data: { action } }) => {
    const canLeave =
      action.type === 'REPLACE' ||
      (await requestConfirmation({
        title: `Discard ${formatCount(photoCount, 'photo')}?`,
        message: "Photos taken here aren't kept in your photo library.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep going',
        isDestructive: true,
      }));
    // A share can open screens above this one, and saving its recipe then closes them all.
    navigation.dispatch(canLeave ? action : StackActions.popTo('CameraImport'));
  });
}
