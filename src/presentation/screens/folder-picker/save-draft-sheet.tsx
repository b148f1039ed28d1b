import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { saveDraft } from '@application/library/save-draft';
import type { WriteFailure } from '@application/storage/stored-record';
import type { RecipeBody } from '@domain/recipe/recipe-body';
import { useLibraryStore, useServices, useStores } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { Notice } from '@presentation/components/notice';
import { Sheet } from '@presentation/components/sheet/sheet';
import { showToast } from '@presentation/components/toast';
import { useDisplayedDraft } from '@presentation/hooks/use-displayed-draft';
import { useExclusiveTask } from '@presentation/hooks/use-exclusive-task';
import { WRITE_FAILURE_MESSAGES } from '@presentation/screens/library/failure-messages';

import { FolderPicker } from './folder-picker';
import { useFolderChoice } from './use-folder-choice';

const DISCARD_WARNING =
  'Saving only the original removes your swaps, so this recipe may no longer fit your diet.';

interface SaveDraftSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** The converted body on screen, or null to save the original only. */
  reviewed: RecipeBody | null;
}

/** Saves the draft into a folder, then opens the saved recipe. Keep it mounted while it closes. */
export function SaveDraftSheet({
  isVisible,
  onClose,
  reviewed,
}: SaveDraftSheetProps): ReactElement {
  const navigation = useNavigation();
  const stores = useStores();
  const { haptics } = useServices();
  const editingRecipeId = useDisplayedDraft()?.editingRecipeId ?? '';
  const editedEntry = useLibraryStore((state) => state.entriesById.get(editingRecipeId));
  const choice = useFolderChoice(editedEntry?.recipe.folderId ?? null);
  const { isRunning, runTask } = useExclusiveTask();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [failure, setFailure] = useState<WriteFailure | null>(null);
  const [savedRecipeId, setSavedRecipeId] = useState<string | null>(null);

  async function saveRecipe(): Promise<void> {
    setFailure(null);
    const folderId = await choice.resolveFolderId();
    if (!folderId.isOk) return;
    const result = await saveDraft(stores, {
      reviewed,
      folderId: folderId.value,
      canDiscardAdaptation: isConfirmingDiscard,
    });
    if (result.isOk) {
      haptics.playSuccess();
      setSavedRecipeId(result.value.id);
      onClose();
    } else if (result.reason === 'discards-adaptation') {
      setIsConfirmingDiscard(true);
    } else if (result.reason !== 'no-draft') {
      setFailure(result.reason);
    }
  }

  function closeUnlessSaving(): void {
    if (!isRunning) onClose();
  }

  function handleDismissal(): void {
    setFailure(null);
    setIsConfirmingDiscard(false);
    if (savedRecipeId === null) return;
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', params: { screen: 'Library' } },
        { name: 'Recipe', params: { recipeId: savedRecipeId } },
      ],
    });
    showToast('success', 'Saved to your Library');
  }

  const submitRecipe = (): void => runTask(saveRecipe);
  return (
    <Sheet
      isVisible={isVisible}
      title={isConfirmingDiscard ? 'Discard the adapted version?' : 'Save to a folder'}
      subtitle={isConfirmingDiscard ? DISCARD_WARNING : null}
      onClose={closeUnlessSaving}
      onDismissed={handleDismissal}
      footer={
        <>
          {failure && (
            <Notice
              tone="danger"
              message={`${WRITE_FAILURE_MESSAGES[failure]} Your draft is still here.`}
            />
          )}
          <Button
            label={isConfirmingDiscard ? 'Discard and save' : 'Save recipe'}
            variant={isConfirmingDiscard ? 'danger' : 'primary'}
            isBusy={isRunning}
            onPress={submitRecipe}
          />
          {isConfirmingDiscard && (
            <Button
              label="Keep the adapted version"
              variant="secondary"
              onPress={closeUnlessSaving}
            />
          )}
        </>
      }
    >
      {!isConfirmingDiscard && <FolderPicker choice={choice} onSubmit={submitRecipe} />}
    </Sheet>
  );
}
