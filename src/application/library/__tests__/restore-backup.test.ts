import type { KeyValueStorage } from '@application/services/core-services';
import type { Backup } from '@domain/library/backup-file';
import { limitWrites } from '@test/fakes/failing-storage';
import { FIXTURE_TIMESTAMP } from '@test/fixtures/recipes/create-recipe-fixture';
import { createFolderFixture, repeatRecipes } from '@test/fixtures/recipes/sample-library';
import {
  createLibraryStorage,
  createNamedRecipe,
  createStore,
  listRecipePaths,
  loadStore,
} from '@test/library-store-driver';

import { countMissingRecords } from '../count-missing-records';

const BAKING = createFolderFixture('Baking');
const CAKE = createNamedRecipe('cake', { folderId: 'baking' });
const BACKUP: Backup = {
  createdAt: FIXTURE_TIMESTAMP,
  folders: [BAKING],
  recipes: [CAKE, createNamedRecipe('soup')],
};

/** Starts on `storage`, restores `backup`, and lists what the next start finds. */
async function restoreAndRestart(storage: KeyValueStorage, backup = BACKUP) {
  await (await loadStore(storage)).getState().restoreBackup(backup);
  return listRecipePaths(await loadStore(storage));
}

it('never overwrites a recipe that changed after the backup', async () => {
  const storage = createLibraryStorage({ recipes: [{ ...CAKE, title: 'edited', folderId: null }] });
  expect(await restoreAndRestart(storage)).toEqual(['Unfiled/edited', 'Unfiled/soup']);
});

it('writes nothing the second time', async () => {
  const storage = createLibraryStorage();
  await restoreAndRestart(storage);
  const setItem = jest.spyOn(storage, 'setItem');
  await restoreAndRestart(storage);
  expect(setItem).not.toHaveBeenCalled();
});

it('adds the first of two recipes with one id', async () => {
  const backup = { ...BACKUP, recipes: [CAKE, { ...CAKE, title: 'second' }] };
  expect(await restoreAndRestart(createLibraryStorage(), backup)).toEqual(['Baking/cake']);
});

it('files recipes in an existing folder with the same name', async () => {
  const storage = createLibraryStorage({ folders: [{ ...BAKING, id: 'other', name: 'BAKING' }] });
  expect(await restoreAndRestart(storage)).toEqual(['BAKING/cake', 'Unfiled/soup']);
});

it('keeps the new name of a renamed folder', async () => {
  const storage = createLibraryStorage({ folders: [{ ...BAKING, name: 'Sweets' }] });
  expect(await restoreAndRestart(storage)).toEqual(['Sweets/cake', 'Unfiled/soup']);
});

it.each(['recipe:cake', 'folder:baking'])(
  'restores one copy beside the unreadable record %s',
  async (key) => {
    const storage = createLibraryStorage();
    storage.entries.set(key, '{');
    await restoreAndRestart(storage);
    expect(await restoreAndRestart(storage)).toEqual(['Baking/cake', 'Unfiled/soup']);
    expect(storage.entries.get(key)).toBe('{');
  },
);

it('stops reporting an unreadable recipe once its copy is restored', async () => {
  const storage = createLibraryStorage();
  storage.entries.set('recipe:cake', '{');
  await restoreAndRestart(storage);
  expect(countMissingRecords((await loadStore(storage)).getState())).toBe(0);
});

it('refuses to run before the library has loaded', async () => {
  const store = createStore(createLibraryStorage());
  expect(await store.getState().restoreBackup(BACKUP)).toEqual({
    isOk: false,
    reason: 'library-unavailable',
  });
});

it('stops after the current batch when cancelled', async () => {
  const store = await loadStore(createLibraryStorage());
  const abortController = new AbortController();
  store.subscribe(() => abortController.abort());
  const backup = { ...BACKUP, folders: [], recipes: repeatRecipes([CAKE], 30) };
  await store.getState().restoreBackup(backup, abortController.signal);
  expect(store.getState().entriesById.size).toBe(10);
});

describe.each([
  { writeCount: 0, expectedPaths: ['Unfiled/own'] },
  { writeCount: 1, expectedPaths: ['Unfiled/own'] },
  { writeCount: 2, expectedPaths: ['Baking/cake', 'Unfiled/own'] },
  { writeCount: 3, expectedPaths: ['Baking/cake', 'Unfiled/own', 'Unfiled/soup'] },
])('after a kill at write $writeCount', ({ writeCount, expectedPaths }) => {
  const library = { recipes: [createNamedRecipe('own')] };

  it('has lost no recipe', async () => {
    expect(await restoreAndRestart(limitWrites(createLibraryStorage(library), writeCount))).toEqual(
      expectedPaths,
    );
  });

  it('is completed by a second restore', async () => {
    const storage = createLibraryStorage(library);
    await restoreAndRestart(limitWrites(storage, writeCount));
    expect(await restoreAndRestart(storage)).toEqual([
      'Baking/cake',
      'Unfiled/own',
      'Unfiled/soup',
    ]);
  });
});
