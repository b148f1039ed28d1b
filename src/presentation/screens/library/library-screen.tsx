import { useState, type ReactElement } from 'react';

import { useLibraryStore } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { TabHeader } from '@presentation/components/header';
import { IconButton } from '@presentation/components/icon-button';
import { Screen } from '@presentation/components/screen';
import { StateView } from '@presentation/components/state-view';
import { FolderNameSheet } from '@presentation/screens/folder/folder-name-sheet';

import { LibraryContent } from './library-content';
import { LibrarySkeleton } from './library-skeleton';

export function LibraryScreen(): ReactElement {
  const status = useLibraryStore((state) => state.status);
  const loadLibrary = useLibraryStore((state) => state.loadLibrary);
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  return (
    <Screen>
      <TabHeader title="Library">
        {status === 'ready' && (
          <IconButton icon="add" label="New folder" onPress={() => setIsCreatingFolder(true)} />
        )}
      </TabHeader>
      {status === 'loading' && <LibrarySkeleton />}
      {status === 'ready' && <LibraryContent />}
      {status === 'failed' && (
        <StateView
          icon="alert-circle-outline"
          tone="warning"
          title="Your Library couldn't be opened"
          message="Nothing was deleted. If trying again doesn't help, restart your phone."
        >
          <Button label="Try again" onPress={loadLibrary} />
        </StateView>
      )}
      <FolderNameSheet
        folder={null}
        isVisible={isCreatingFolder}
        onClose={() => setIsCreatingFolder(false)}
      />
    </Screen>
  );
}
