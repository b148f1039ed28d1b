import { useState, type ReactElement } from 'react';

import type { Folder } from '@domain/library/folder';
import { useLibraryStore, useServices } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { Sheet } from '@presentation/components/sheet/sheet';
import { useExclusiveTask } from '@presentation/hooks/use-exclusive-task';
import { FOLDER_FAILURE_MESSAGES } from '@presentation/screens/library/failure-messages';

import { FolderNameField } from './folder-name-field';

interface FolderNameSheetProps {
  /** The folder to rename, or null to create one. */
  folder: Folder | null;
  isVisible: boolean;
  onClose: () => void;
}

export function FolderNameSheet({
  folder,
  isVisible,
  onClose,
}: FolderNameSheetProps): ReactElement {
  const { haptics } = useServices();
  const createFolder = useLibraryStore((state) => state.createFolder);
  const renameFolder = useLibraryStore((state) => state.renameFolder);
  const { isRunning, runTask } = useExclusiveTask();
  const [typedName, setTypedName] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const name = typedName ?? folder?.name ?? '';

  function changeName(nextName: string | null): void {
    setTypedName(nextName);
    setError(null);
  }

  async function saveFolder(): Promise<void> {
    const result = await (folder ? renameFolder(folder, name) : createFolder(name));
    if (result.isOk) {
      haptics.playSuccess();
      onClose();
    } else {
      setError(FOLDER_FAILURE_MESSAGES[result.reason]);
    }
  }

  const submitName = (): void => runTask(saveFolder);
  return (
    <Sheet
      isVisible={isVisible}
      title={folder ? 'Rename folder' : 'New folder'}
      onClose={onClose}
      onDismissed={() => changeName(null)}
      footer={
        <Button
          label={folder ? 'Save name' : 'Create folder'}
          isBusy={isRunning}
          onPress={submitName}
        />
      }
    >
      <FolderNameField
        value={name}
        error={error}
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
