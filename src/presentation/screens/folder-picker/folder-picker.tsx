import { Fragment, type ReactElement } from 'react';

import { UNFILED_NAME } from '@domain/library/folder';
import { useLibraryStore } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { Card, Divider } from '@presentation/components/card';
import { RadioRow } from '@presentation/components/radio-row';
import { FolderNameField } from '@presentation/screens/folder/folder-name-field';

import type { FolderChoice } from './use-folder-choice';

interface FolderPickerProps {
  choice: FolderChoice;
  /** Called for the keyboard's return key in the name field. */
  onSubmit: () => void;
}

/** The name field comes first, so that it stays above the keyboard however long the list is. */
export function FolderPicker({ choice, onSubmit }: FolderPickerProps): ReactElement {
  const folders = useLibraryStore((state) => state.folders);
  const { selection, setSelection } = choice;
  return (
    <>
      {selection.kind === 'new' ? (
        <FolderNameField
          value={selection.name}
          error={selection.error}
          onChangeText={(name) => setSelection({ kind: 'new', name, error: null })}
          onSubmitEditing={onSubmit}
        />
      ) : (
        <Button
          label="New folder"
          icon="add"
          variant="secondary"
          onPress={() => setSelection({ kind: 'new', name: '', error: null })}
        />
      )}
      <Card isPadded={false} role="radiogroup" aria-label="Folder">
        {[{ id: null, name: UNFILED_NAME }, ...folders].map(({ id, name }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <RadioRow
              label={name}
              icon={id === null ? 'file-tray' : 'folder'}
              isSelected={selection.kind === 'existing' && selection.folderId === id}
              onSelect={() => setSelection({ kind: 'existing', folderId: id })}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
