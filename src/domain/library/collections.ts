import { ALL_RECIPES_NAME, UNFILED_NAME, type Folder } from './folder';
import type { LibraryEntry } from './library-entry';

/** A list of recipes that the Library offers: a folder, "All recipes" or "Unfiled". */
export interface Collection {
  kind: 'all' | 'folder' | 'unfiled';
  /** Null unless `kind` is `folder`. */
  folderId: string | null;
  name: string;
  entries: readonly LibraryEntry[];
}

/** Lists "All recipes", each folder, then "Unfiled", which takes a recipe whose folder is missing. */
export function listCollections(
  entries: readonly LibraryEntry[],
  folders: readonly Folder[],
): Collection[] {
  const unfiledEntries: LibraryEntry[] = [];
  const entriesByFolderId = new Map<string | null, LibraryEntry[]>(
    folders.map(({ id }) => [id, []]),
  );
  for (const entry of entries) {
    (entriesByFolderId.get(entry.recipe.folderId) ?? unfiledEntries).push(entry);
  }
  return [
    { kind: 'all', folderId: null, name: ALL_RECIPES_NAME, entries },
    ...folders.map(({ id, name }): Collection => ({
      kind: 'folder',
      folderId: id,
      name,
      entries: entriesByFolderId.get(id) ?? [],
    })),
    { kind: 'unfiled', folderId: null, name: UNFILED_NAME, entries: unfiledEntries },
  ];
}

/** A folder shows even when it is empty; the two built-in collections do not. */
export function isCollectionListed({ kind, entries }: Collection): boolean {
  return kind === 'folder' || entries.length > 0;
}
