import { z } from 'zod';

import { createFailure, createSuccess, type Result } from '@domain/result';

export const MAX_FOLDER_NAME_LENGTH = 40;

export const ALL_RECIPES_NAME = 'All recipes';
export const UNFILED_NAME = 'Unfiled';

export const folderSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  createdAt: z.iso.datetime(),
});

export type Folder = z.infer<typeof folderSchema>;

export type FolderNameFailure = 'empty-name' | 'name-too-long' | 'duplicate-name' | 'reserved-name';

function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two folder names are the same when their keys are equal. */
export function getFolderNameKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

/** Returns the name to store for `text`. For a rename, `otherFolders` omits the renamed folder. */
export function validateFolderName(
  text: string,
  otherFolders: readonly Folder[],
): Result<string, FolderNameFailure> {
  const name = normalizeName(text);
  const isSameName = (other: string): boolean => getFolderNameKey(other) === getFolderNameKey(name);
  if (name === '') return createFailure('empty-name');
  if ([...name].length > MAX_FOLDER_NAME_LENGTH) return createFailure('name-too-long');
  if ([ALL_RECIPES_NAME, UNFILED_NAME].some(isSameName)) return createFailure('reserved-name');
  if (otherFolders.some((folder) => isSameName(folder.name)))
    return createFailure('duplicate-name');
  return createSuccess(name);
}

export function sortFolders(folders: readonly Folder[]): Folder[] {
  return [...folders].sort((first, second) => first.name.localeCompare(second.name));
}

export function findFolder(folders: readonly Folder[], folderId: string | null): Folder | null {
  return folders.find((folder) => folder.id === folderId) ?? null;
}
