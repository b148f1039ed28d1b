import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { FolderDeletionMode } from '@application/library/folder-operations';
import type { Folder } from '@domain/library/folder';
import { formatCount } from '@domain/text/format-text';
import { useLibraryStore } from '@presentation/app/app-context';
import { IconButton } from '@presentation/components/icon-button';
import { ActionSheet } from '@presentation/components/sheet/action-sheet';
import { useConfirmation } from '@presentation/components/sheet/confirm-sheet';
import { showToast } from '@presentation/components/toast';
import { WRITE_FAILURE_MESSAGES } from '@presentation/screens/library/failure-messages';

import { FolderNameSheet } from './folder-name-sheet';

export function FolderMenu({
  folder,
  recipeCount,
}: {
  folder: Folder;
  recipeCount: number;
}): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const deleteFolder = useLibraryStore((state) => state.deleteFolder);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const countText = formatCount(recipeCount, 'recipe');

  async function deleteAndGoBack(mode: FolderDeletionMode): Promise<void> {
    const result = await deleteFolder(folder.id, mode);
    if (!result.isOk) {
      showToast('error', WRITE_FAILURE_MESSAGES[result.reason]);
      return;
    }
    if (navigation.isFocused()) navigation.goBack();
    showToast('success', 'Folder deleted');
  }

  async function confirmFullDeletion(): Promise<void> {
    const isEmpty = recipeCount === 0;
    const isConfirmed = await requestConfirmation({
      title: isEmpty ? 'Delete this folder?' : `Delete ${countText}?`,
      message: isEmpty
        ? `“${folder.name}” has no recipes in it.`
        : `“${folder.name}” and everything in it will be removed from this phone. This can't be undone.`,
      confirmLabel: isEmpty ? 'Delete folder' : 'Delete folder and recipes',
      isDestructive: true,
    });
    if (isConfirmed) await deleteAndGoBack(isEmpty ? 'move-to-unfiled' : 'delete-recipes');
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Folder options"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={folder.name}
        onClose={closeSheet}
        actions={[
          { label: 'Rename', icon: 'create-outline', onSelect: () => setOpenSheet('rename') },
          {
            label: 'Delete',
            icon: 'trash-outline',
            isDestructive: true,
            onSelect: recipeCount === 0 ? confirmFullDeletion : () => setOpenSheet('delete'),
          },
        ]}
      />
      <FolderNameSheet folder={folder} isVisible={openSheet === 'rename'} onClose={closeSheet} />
      <ActionSheet
        isVisible={openSheet === 'delete'}
        title="Delete this folder?"
        subtitle={`Choose what happens to the ${countText} in “${folder.name}”.`}
        onClose={closeSheet}
        actions={[
          {
            label: 'Move recipes to Unfiled',
            description: 'Only the folder is deleted',
            icon: 'file-tray-outline',
            onSelect: () => deleteAndGoBack('move-to-unfiled'),
          },
          {
            label: 'Delete recipes too',
            description: "This can't be undone",
            icon: 'trash-outline',
            isDestructive: true,
            onSelect: confirmFullDeletion,
          },
        ]}
      />
    </>
  );
}
