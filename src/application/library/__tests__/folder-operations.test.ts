import { limitWrites } from '@test/fakes/failing-storage';
import { createFolderFixture } from '@test/fixtures/recipes/sample-library';
import {
  createLibraryStorage,
  createNamedRecipe,
  listRecipePaths,
  loadStore,
} from '@test/library-store-driver';

import type { FolderDeletionMode } from '../folder-operations';

const BAKING = createFolderFixture('Baking');
const LIBRARY = {
  folders: [BAKING, createFolderFixture('Dinner')],
  recipes: [
    createNamedRecipe('bun', { folderId: 'baking' }),
    createNamedRecipe('cake', { folderId: 'baking' }),
    createNamedRecipe('soup', { folderId: 'dinner' }),
  ],
};

async function restartAfterDeletion(mode: FolderDeletionMode, writeCount: number) {
  const storage = createLibraryStorage(LIBRARY);
  await (await loadStore(limitWrites(storage, writeCount))).getState().deleteFolder('baking', mode);
  const store = await loadStore(storage);
  return { paths: listRecipePaths(store), folderCount: store.getState().folders.length };
}

it.each([
  { writeCount: 0, folderCount: 2, paths: ['Baking/bun', 'Baking/cake', 'Dinner/soup'] },
  { writeCount: 1, folderCount: 2, paths: ['Baking/cake', 'Dinner/soup', 'Unfiled/bun'] },
  { writeCount: 2, folderCount: 2, paths: ['Dinner/soup', 'Unfiled/bun', 'Unfiled/cake'] },
  { writeCount: 3, folderCount: 1, paths: ['Dinner/soup', 'Unfiled/bun', 'Unfiled/cake'] },
])(
  'loses no recipe when a move to Unfiled is killed at write $writeCount',
  async ({ writeCount, ...expected }) => {
    expect(await restartAfterDeletion('move-to-unfiled', writeCount)).toEqual(expected);
  },
);

it.each([
  { writeCount: 0, folderCount: 2, paths: ['Baking/bun', 'Baking/cake', 'Dinner/soup'] },
  { writeCount: 1, folderCount: 2, paths: ['Baking/cake', 'Dinner/soup'] },
  { writeCount: 2, folderCount: 2, paths: ['Dinner/soup'] },
  { writeCount: 3, folderCount: 1, paths: ['Dinner/soup'] },
])(
  'keeps the remaining recipes filed when a full deletion is killed at write $writeCount',
  async ({ writeCount, ...expected }) => {
    expect(await restartAfterDeletion('delete-recipes', writeCount)).toEqual(expected);
  },
);

it.each(['move-to-unfiled', 'delete-recipes'] as const)(
  'shows what is stored after %s fails midway',
  async (mode) => {
    const storage = createLibraryStorage(LIBRARY);
    const store = await loadStore(limitWrites(storage, 1));
    expect(await store.getState().deleteFolder('baking', mode)).toEqual({
      isOk: false,
      reason: 'write-failed',
    });
    expect(listRecipePaths(store)).toEqual(listRecipePaths(await loadStore(storage)));
  },
);

it('creates one folder from two simultaneous requests', async () => {
  const store = await loadStore(createLibraryStorage());
  await Promise.all([
    store.getState().createFolder('Lunch'),
    store.getState().createFolder('lunch'),
  ]);
  expect(store.getState().folders).toMatchObject([{ name: 'Lunch' }]);
});

it('renames a folder to another case of its own name', async () => {
  const storage = createLibraryStorage({ folders: [BAKING] });
  await (await loadStore(storage)).getState().renameFolder(BAKING, 'BAKING');
  expect((await loadStore(storage)).getState().folders).toEqual([{ ...BAKING, name: 'BAKING' }]);
});
