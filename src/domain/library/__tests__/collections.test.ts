import { createRecipeFixture, TOAST_SAMPLE } from '@test/fixtures/recipes/create-recipe-fixture';
import { createFolderFixture } from '@test/fixtures/recipes/sample-library';

import { isCollectionListed, listCollections } from '../collections';
import { createLibraryEntry } from '../library-entry';

function listCounts(folderIds: (string | null)[]) {
  const entries = folderIds.map((folderId) =>
    createLibraryEntry(createRecipeFixture(TOAST_SAMPLE, { folderId })),
  );
  return listCollections(entries, [createFolderFixture('Baking')])
    .filter(isCollectionListed)
    .map((collection) => `${collection.name}: ${collection.entries.length}`);
}

it('lists an empty folder', () => {
  expect(listCounts([])).toEqual(['Baking: 0']);
});

it('omits Unfiled while it is empty', () => {
  expect(listCounts(['baking', 'baking'])).toEqual(['All recipes: 2', 'Baking: 2']);
});

it('counts a recipe whose folder is missing as unfiled', () => {
  expect(listCounts([null, 'missing'])).toEqual(['All recipes: 2', 'Baking: 0', 'Unfiled: 2']);
});
