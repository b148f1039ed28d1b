import type { CoreServices } from '@application/services/core-services';
import type { WriteFailure } from '@application/storage/stored-record';
import { sortFolders, type Folder } from '@domain/library/folder';
import { createLibraryEntry, type LibraryEntry } from '@domain/library/library-entry';
import type { Recipe } from '@domain/recipe/recipe';
import type { Result } from '@domain/result';

import type { RecordTable } from './record-table';

export type WriteResult = Result<null, WriteFailure>;

/** The stored library in memory. It changes only after the matching write has resolved. */
export interface LibraryData {
  status: 'loading' | 'ready' | 'failed';
  entriesById: ReadonlyMap<string, LibraryEntry>;
  /** Sorted by name. */
  folders: readonly Folder[];
  /** The recipe and folder records that could not be read. They are never changed or removed. */
  unreadableIds: readonly string[];
}

export type LibraryStoreServices = Pick<CoreServices, 'storage' | 'clock' | 'ids'>;

/** What the library's operations share. */
export interface LibraryContext {
  services: LibraryStoreServices;
  recipeTable: RecordTable<Recipe>;
  folderTable: RecordTable<Folder>;
  getData: () => LibraryData;
  setData: (changes: Partial<LibraryData>) => void;
  /** Runs `task` after every earlier task, so that no two storage operations interleave. */
  enqueueTask: <Value>(task: () => Promise<Value>) => Promise<Value>;
}

export function publishRecipes(context: LibraryContext, recipes: readonly Recipe[]): void {
  const entriesById = new Map(context.getData().entriesById);
  for (const recipe of recipes) entriesById.set(recipe.id, createLibraryEntry(recipe));
  context.setData({ entriesById });
}

export function publishFolders(context: LibraryContext, folders: readonly Folder[]): void {
  const allFolders = [...context.getData().folders, ...folders];
  const foldersById = new Map(allFolders.map((folder) => [folder.id, folder]));
  context.setData({ folders: sortFolders([...foldersById.values()]) });
}
