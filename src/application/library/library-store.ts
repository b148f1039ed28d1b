import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Backup } from '@domain/library/backup-file';
import type { RecipeSubmission } from '@domain/library/build-recipe';
import { folderSchema, type Folder } from '@domain/library/folder';
import { recipeSchema } from '@domain/recipe/recipe';

import {
  createFolder,
  deleteFolder,
  saveFolder,
  type FolderDeletionMode,
  type FolderResult,
} from './folder-operations';
import type {
  LibraryContext,
  LibraryData,
  LibraryStoreServices,
  WriteResult,
} from './library-context';
import { loadLibrary } from './load-library';
import {
  deleteRecipes,
  moveRecipe,
  saveRecipe,
  type SaveOptions,
  type SaveResult,
} from './recipe-operations';
import { createRecordTable } from './record-table';
import { restoreBackup, type RestoreResult } from './restore-backup';

export interface LibraryState extends LibraryData {
  /** Resolves when the library has loaded. It reads storage again only after a failure. */
  loadLibrary: () => Promise<void>;
  saveRecipe: (submission: RecipeSubmission, options: SaveOptions) => Promise<SaveResult>;
  moveRecipe: (recipeId: string, folderId: string | null) => Promise<WriteResult>;
  deleteRecipe: (recipeId: string) => Promise<WriteResult>;
  createFolder: (name: string) => Promise<FolderResult>;
  renameFolder: (folder: Folder, name: string) => Promise<FolderResult>;
  deleteFolder: (folderId: string, mode: FolderDeletionMode) => Promise<WriteResult>;
  restoreBackup: (backup: Backup, signal?: AbortSignal) => Promise<RestoreResult>;
}

function createTaskQueue(): LibraryContext['enqueueTask'] {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const nextTask = lastTask.then(task, task);
    lastTask = nextTask;
    return nextTask;
  };
}

export function createLibraryStore(services: LibraryStoreServices): StoreApi<LibraryState> {
  return createStore<LibraryState>((set, get) => {
    const enqueueTask = createTaskQueue();
    const context: LibraryContext = {
      services,
      recipeTable: createRecordTable(services.storage, 'recipe:', recipeSchema),
      folderTable: createRecordTable(services.storage, 'folder:', folderSchema),
      getData: get,
      setData: set,
      enqueueTask,
    };
    let currentLoad: Promise<void> | null = null;

    return {
      status: 'loading',
      entriesById: new Map(),
      folders: [],
      unreadableIds: [],
      loadLibrary() {
        if (currentLoad === null || get().status === 'failed') currentLoad = loadLibrary(context);
        return currentLoad;
      },
      saveRecipe: (submission, options) =>
        enqueueTask(() => saveRecipe(context, submission, options)),
      moveRecipe: (recipeId, folderId) =>
        enqueueTask(() => moveRecipe(context, recipeId, folderId)),
      deleteRecipe: (recipeId) => enqueueTask(() => deleteRecipes(context, [recipeId])),
      createFolder: (name) => enqueueTask(() => createFolder(context, name)),
      renameFolder: (folder, name) => enqueueTask(() => saveFolder(context, { ...folder, name })),
      deleteFolder: (folderId, mode) => enqueueTask(() => deleteFolder(context, folderId, mode)),
      restoreBackup: (backup, signal) => enqueueTask(() => restoreBackup(context, backup, signal)),
    };
  });
}
