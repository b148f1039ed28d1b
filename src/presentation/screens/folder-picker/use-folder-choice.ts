import { useState } from 'react';

import { findFolder } from '@domain/library/folder';
import { createSuccess, type Result } from '@domain/result';
import { useLibraryStore } from '@presentation/app/app-context';
import { FOLDER_FAILURE_MESSAGES } from '@presentation/screens/library/failure-messages';

type Selection =
  | { kind: 'existing'; folderId: string | null }
  | { kind: 'new'; name: string; error: string | null };

export interface FolderChoice {
  selection: Selection;
  /** Null returns to the initial folder. */
  setSelection: (selection: Selection | null) => void;
  /** Creates the folder if it is new. A refusal is shown at the name field. */
  resolveFolderId: () => Promise<Result<string | null, string>>;
}

export function useFolderChoice(initialFolderId: string | null): FolderChoice {
  const createFolder = useLibraryStore((state) => state.createFolder);
  const initialFolder = useLibraryStore((state) => findFolder(state.folders, initialFolderId));
  const [userSelection, setSelection] = useState<Selection | null>(null);
  const selection = userSelection ?? { kind: 'existing', folderId: initialFolder?.id ?? null };

  async function resolveFolderId(): Promise<Result<string | null, string>> {
    if (selection.kind === 'existing') return createSuccess(selection.folderId);
    const result = await createFolder(selection.name);
    if (!result.isOk) {
      setSelection({ ...selection, error: FOLDER_FAILURE_MESSAGES[result.reason] });
      return result;
    }
    setSelection({ kind: 'existing', folderId: result.value.id });
    return createSuccess(result.value.id);
  }

  return { selection, setSelection, resolveFolderId };
}
