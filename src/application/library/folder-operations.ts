import type { WriteFailure } from '@application/storage/stored-record';
import { validateFolderName, type Folder, type FolderNameFailure } from '@domain/library/folder';
import { createSuccess, type Result } from '@domain/result';

import { publishFolders, type LibraryContext, type WriteResult } from './library-context';
import { processInBatches } from './process-in-batches';
import { deleteRecipes, writeRecipes } from './recipe-operations';

export type FolderResult = Result<Folder, FolderNameFailure | WriteFailure>;

/** What happens to the recipes of a deleted folder. */
export type FolderDeletionMode = 'move-to-unfiled' | 'delete-recipes';

function listOtherFolders(context: LibraryContext, folderId: string): Folder[] {
  return context.getData().folders.filter(({ id }) => id !== folderId);
}

export async function writeFolder(context: LibraryContext, folder: Folder): Promise<WriteResult> {
  const result = await context.folderTable.writeItem(folder);
  if (result.isOk) publishFolders(context, [folder]);
  return result;
}

/** Stores a new or renamed `folder`, whose `name` is as the user typed it. */
export async function saveFolder(context: LibraryContext, folder: Folder): Promise<FolderResult> {
  const name = validateFolderName(folder.name, listOtherFolders(context, folder.id));
  if (!name.isOk) return name;
  const namedFolder = { ...folder, name: name.value };
  const result = await writeFolder(context, namedFolder);
  return result.isOk ? createSuccess(namedFolder) : result;
}

export function createFolder(context: LibraryContext, name: string): Promise<FolderResult> {
  const { ids, clock } = context.services;
  const createdAt = clock.getCurrentDate().toISOString();
  return saveFolder(context, { id: ids.createId(), name, createdAt });
}

/** The folder's own record is removed last, so an interrupted deletion can be repeated. */
export async function deleteFolder(
  context: LibraryContext,
  folderId: string,
  mode: FolderDeletionMode,
): Promise<WriteResult> {
  const recipes = Array.from(context.getData().entriesById.values(), ({ recipe }) => recipe).filter(
    (recipe) => recipe.folderId === folderId,
  );
  const recipesResult = await processInBatches(recipes, (batch) =>
    mode === 'delete-recipes'
      ? deleteRecipes(
          context,
          batch.map(({ id }) => id),
        )
      : writeRecipes(
          context,
          batch.map((recipe) => ({ ...recipe, folderId: null })),
        ),
  );
  if (!recipesResult.isOk) return recipesResult;
  const result = await context.folderTable.removeItem(folderId);
  if (result.isOk) context.setData({ folders: listOtherFolders(context, folderId) });
  return result;
}
