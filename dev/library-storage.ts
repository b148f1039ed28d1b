import type { KeyValueStorage } from '@application/services/core-services';
import { createFakeStorage } from '@test/fakes/storage';
import { createSampleLibrary, serializeLibrary } from '@test/fixtures/recipes/sample-library';

import { hasScenario } from './scenarios';

const RECIPE_COUNTS = {
  'filled-library': 24,
  'unreadable-record': 24,
  'library-200': 200,
  'library-2000': 2000,
};

/** A sample library is kept in memory: it would not fit in localStorage, and a reload resets it. */
function createSampleStorage(): KeyValueStorage | null {
  const recipeCount = Object.entries(RECIPE_COUNTS).find(([name]) => hasScenario(name))?.[1];
  if (recipeCount === undefined) return null;
  return createFakeStorage({
    ...serializeLibrary(createSampleLibrary(recipeCount)),
    ...(hasScenario('unreadable-record') && { 'recipe:truncated': '{"formatVersion":1,"da' }),
  });
}

export function createDevStorage(browserStorage: KeyValueStorage): KeyValueStorage {
  const storage = { ...(createSampleStorage() ?? browserStorage) };
  if (hasScenario('storage-full')) {
    storage.setItem = () =>
      Promise.reject(new Error('database or disk is full (code 13 SQLITE_FULL)'));
  }
  if (hasScenario('library-loading')) storage.getAllKeys = () => new Promise(() => undefined);
  if (hasScenario('library-failed'))
    storage.getAllKeys = () => Promise.reject(new Error('Database Error'));
  return storage;
}
