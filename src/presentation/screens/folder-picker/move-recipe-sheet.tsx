import { useState, type ReactElement } from 'react';

import type { WriteFailure } from '@application/storage/stored-record';
import type { Recipe } from '@domain/recipe/recipe';
import { useLibraryStore, useServices } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { Notice } from '@presentation/components/notice';
import { Sheet } from '@presentation/components/sheet/sheet';
import { showToast } from '@presentation/components/toast';
import { useExclusiveTask } from '@presentation/hooks/use-exclusive-task';
import { WRITE_FAILURE_MESSAGES } from '@presentation/screens/library/failure-messages';

import { FolderPicker } from './folder-picker';
import { useFolderChoice } from './use-folder-choice';

interface MoveRecipeSheetProps {
  recipe: Recipe;
  isVisible: boolean;
  onClose: () => void;
}

export function MoveRecipeSheet({
  recipe,
  isVisible,
  onClose,
}: MoveRecipeSheetProps): ReactElement {
  const { haptics } = useServices();
  const moveRecipe = useLibraryStore((state) => state.moveRecipe);
  const choice = useFolderChoice(recipe.folderId);
  const { isRunning, runTask } = useExclusiveTask();
  const [failure, setFailure] = useState<WriteFailure | null>(null);

  async function moveToChosenFolder(): Promise<void> {
    const folderId = await choice.resolveFolderId();
    if (!folderId.isOk) return;
    const result = await moveRecipe(recipe.id, folderId.value);
    setFailure(result.isOk ? null : result.reason);
    if (!result.isOk) return;
    haptics.playSuccess();
    onClose();
    showToast('success', 'Recipe moved');
  }

  function resetSheet(): void {
    choice.setSelection(null);
    setFailure(null);
  }

  const submitMove = (): void => runTask(moveToChosenFolder);
  return (
    <Sheet
      isVisible={isVisible}
      title="Move to a folder"
      onClose={onClose}
      onDismissed={resetSheet}
      footer={
        <>
          {failure && <Notice tone="danger" message={WRITE_FAILURE_MESSAGES[failure]} />}
          <Button label="Move recipe" isBusy={isRunning} onPress={submitMove} />
        </>
      }
    >
      <FolderPicker choice={choice} onSubmit={submitMove} />
    </Sheet>
  );
}
