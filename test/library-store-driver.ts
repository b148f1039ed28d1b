import { randomUUID } from 'node:crypto';

import { createLibraryStore } from '@application/library/library-store';
import type { KeyValueStorage } from '@application/services/core-services';
import { listCollections } from '@domain/library/collections';
import type { Recipe } from '@domain/recipe/recipe';

import { createFakeStorage } from './fakes/storage';
import { createRecipeFixture, TOAST_SAMPLE } from './fixtures/recipes/create-recipe-fixture';
import { serializeLibrary, type LibraryFixture } from './fixtures/recipes/sample-library';

type LibraryStore = ReturnType<typeof createLibraryStore>;

export const FAKE_CLOCK = { getCurrentDate: () => new Date('2027-01-09T12:00:00Z') };

/** A small recipe whose title is its id. */
export function createNamedRecipe(id: string, fields: Partial<Recipe> = {}) {
  return createRecipeFixture(TOAST_SAMPLE, { id, title: id, ...fields });
}

export function createLibraryStorage(library: LibraryFixture = {}) {
  return createFakeStorage(serializeLibrary(library));
}

export function createStore(storage: KeyValueStorage) {
  return createLibraryStore({ storage, clock: FAKE_CLOCK, ids: { createId: randomUUID } });
}

export async function loadStore(storage: KeyValueStorage) {
  const store = createStore(storage);
  await store.getState().loadLibrary();
  return store;
}

export function listRecipes(store: LibraryStore) {
  return Array.from(store.getState().entriesById.values(), ({ recipe }) => recipe);
}

/** Lists each recipe as "Folder/Title", sorted. */
export function listRecipePaths(store: LibraryStore) {
  const { entriesById, folders } = store.getState();
  return listCollections([...entriesById.values()], folders)
    .filter(({ kind }) => kind !== 'all')
    .flatMap(({ name, entries }) => entries.map(({ recipe }) => `${name}/${recipe.title}`))
    .sort();
}
