import type { Recipe } from '@domain/recipe/recipe';

import type { Backup } from './backup-file';
import { getFolderNameKey, type Folder } from './folder';

/** Marks a copy that was restored beside an unreadable record with the same id. */
const COPY_SUFFIX = '~restored';

interface LibraryContents {
  recipeIds: Iterable<string>;
  folders: readonly Folder[];
  /** The ids of the recipe and folder records that could not be read. */
  unreadableIds: readonly string[];
}

/** What a restore adds. It changes nothing that is already stored. */
export interface RestorePlan {
  folders: Folder[];
  recipes: Recipe[];
  /** The number of recipes in the backup that the library already has. */
  existingRecipeCount: number;
}

/** Returns the id of the record that `id` is a restored copy of, or else `id` itself. */
export function getBaseId(id: string): string {
  return id.replaceAll(COPY_SUFFIX, '');
}

function findUnusedId(id: string, unreadableIds: ReadonlySet<string>): string {
  return unreadableIds.has(id) ? findUnusedId(id + COPY_SUFFIX, unreadableIds) : id;
}

/** Matches each folder of the backup to a stored one by id, then by name, or else adds it. */
function planFolders(
  backupFolders: readonly Folder[],
  storedFolders: readonly Folder[],
  unreadableIds: ReadonlySet<string>,
): { folders: Folder[]; targetIds: ReadonlyMap<string | null, string> } {
  const targetIds = new Map(storedFolders.map(({ id }) => [id, id]));
  const idsByNameKey = new Map(storedFolders.map(({ id, name }) => [getFolderNameKey(name), id]));
  const folders: Folder[] = [];
  for (const folder of backupFolders) {
    const id = findUnusedId(folder.id, unreadableIds);
    const nameKey = getFolderNameKey(folder.name);
    const existingId = targetIds.get(id) ?? idsByNameKey.get(nameKey);
    targetIds.set(folder.id, existingId ?? id);
    if (existingId !== undefined) continue;
    targetIds.set(id, id);
    idsByNameKey.set(nameKey, id);
    folders.push({ ...folder, id });
  }
  return { folders, targetIds };
}

export function planRestore(backup: Backup, library: LibraryContents): RestorePlan {
  const unreadableIds = new Set(library.unreadableIds);
  const { folders, targetIds } = planFolders(backup.folders, library.folders, unreadableIds);
  const knownIds = new Set(Array.from(library.recipeIds, getBaseId));
  const recipes: Recipe[] = [];
  for (const recipe of backup.recipes) {
    if (knownIds.has(getBaseId(recipe.id))) continue;
    knownIds.add(getBaseId(recipe.id));
    const folderId = targetIds.get(recipe.folderId) ?? null;
    recipes.push({ ...recipe, id: findUnusedId(recipe.id, unreadableIds), folderId });
  }
  return { folders, recipes, existingRecipeCount: backup.recipes.length - recipes.length };
}
