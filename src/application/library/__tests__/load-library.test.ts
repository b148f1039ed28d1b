import { serializeRecord } from '@application/storage/stored-record';
import {
  createSubmissionFixture,
  TOAST_SAMPLE,
} from '@test/fixtures/recipes/create-recipe-fixture';
import { repeatRecipes } from '@test/fixtures/recipes/sample-library';
import {
  createLibraryStorage,
  createNamedRecipe,
  createStore,
  listRecipePaths,
  loadStore,
} from '@test/library-store-driver';

const SOUP = createNamedRecipe('soup');

describe.each([
  { fault: 'truncated JSON', text: '{"formatVersion":1,"data":{"id"' },
  { fault: 'an empty value', text: '' },
  { fault: 'a missing field', text: serializeRecord({ id: 'bad' }) },
  {
    fault: 'a newer format',
    text: JSON.stringify({ formatVersion: 2, data: createNamedRecipe('bad') }),
  },
  { fault: "another record's id", text: serializeRecord({ ...SOUP, title: 'other' }) },
])('with a record that has $fault', ({ text }) => {
  function createDamagedStorage() {
    const storage = createLibraryStorage({ recipes: [SOUP] });
    storage.entries.set('recipe:bad', text);
    return storage;
  }

  it('loads the other recipes', async () => {
    expect(listRecipePaths(await loadStore(createDamagedStorage()))).toEqual(['Unfiled/soup']);
  });

  it('reports the record and leaves it in place', async () => {
    const storage = createDamagedStorage();
    expect((await loadStore(storage)).getState().unreadableIds).toEqual(['bad']);
    expect(storage.entries.get('recipe:bad')).toBe(text);
  });
});

it('loads the rest of a batch in which one row rejects the read', async () => {
  const storage = createLibraryStorage({ recipes: [createNamedRecipe('bad'), SOUP] });
  const store = await loadStore({
    ...storage,
    multiGet: (keys) =>
      keys.includes('recipe:bad')
        ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
        : storage.multiGet(keys),
  });
  expect(listRecipePaths(store)).toEqual(['Unfiled/soup']);
  expect(store.getState().unreadableIds).toEqual(['bad']);
});

it('shows the recipes of an unreadable folder as unfiled', async () => {
  const storage = createLibraryStorage({ recipes: [{ ...SOUP, folderId: 'bad' }] });
  storage.entries.set('folder:bad', '{');
  expect(listRecipePaths(await loadStore(storage))).toEqual(['Unfiled/soup']);
});

it('loads on a second attempt after the keys could not be listed', async () => {
  const storage = createLibraryStorage({ recipes: [SOUP] });
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database Error'));
  const store = await loadStore(storage);
  expect(store.getState().status).toBe('failed');
  await store.getState().loadLibrary();
  expect(listRecipePaths(store)).toEqual(['Unfiled/soup']);
});

describe('with a save during the load', () => {
  async function saveDuringLoad() {
    const store = createStore(createLibraryStorage({ recipes: repeatRecipes([SOUP], 50) }));
    const load = store.getState().loadLibrary();
    await store
      .getState()
      .saveRecipe(createSubmissionFixture(TOAST_SAMPLE), { canDiscardAdaptation: false });
    const statusAfterSave = store.getState().status;
    await load;
    return { store, statusAfterSave };
  }

  it('does not make the save wait', async () => {
    expect((await saveDuringLoad()).statusAfterSave).toBe('loading');
  });

  it('ends with the saved and the loaded recipes', async () => {
    expect((await saveDuringLoad()).store.getState().entriesById.size).toBe(51);
  });
});
