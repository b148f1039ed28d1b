import { createAppStores, loadStartupStores } from '@application/app-stores';
import type { KeyValueStorage } from '@application/services/core-services';
import type { DraftContent } from '@domain/draft/draft';
import { createStep } from '@domain/recipe/recipe-body';
import { ANDROID_DISK_FULL_ERROR, limitWrites } from '@test/fakes/failing-storage';
import { createFakeServices } from '@test/fakes/services';
import {
  createPreferencesFixture,
  createSubmissionFixture,
  TOAST_SAMPLE,
} from '@test/fixtures/recipes/create-recipe-fixture';
import { repeatRecipes } from '@test/fixtures/recipes/sample-library';
import {
  createLibraryStorage,
  createNamedRecipe,
  listRecipePaths,
  listRecipes,
} from '@test/library-store-driver';

import { saveDraft } from '../save-draft';

const { draft: DRAFT } = createSubmissionFixture(TOAST_SAMPLE);
const REQUEST = { reviewed: null, folderId: null, canDiscardAdaptation: false };

async function startStores(storage: KeyValueStorage) {
  const stores = createAppStores(createFakeServices({ storage }));
  await loadStartupStores(stores);
  await stores.library.getState().loadLibrary();
  return stores;
}

async function startWithDraft(
  changes: Partial<DraftContent> = {},
  storage = createLibraryStorage(),
) {
  const stores = await startStores(storage);
  await stores.draft.getState().startDraft({ ...DRAFT, ...changes });
  return { stores, storage };
}

it.each([
  { writeCount: 0, expectedPaths: [], expectedDraftTitle: 'Toast' },
  { writeCount: 1, expectedPaths: ['Unfiled/Toast'], expectedDraftTitle: 'Toast' },
  { writeCount: 2, expectedPaths: ['Unfiled/Toast'], expectedDraftTitle: undefined },
])(
  'keeps the recipe or the draft after a kill at write $writeCount',
  async ({ writeCount, expectedPaths, expectedDraftTitle }) => {
    const { storage } = await startWithDraft();
    await saveDraft(await startStores(limitWrites(storage, writeCount)), REQUEST);
    const restartedStores = await startStores(storage);
    expect(listRecipePaths(restartedStores.library)).toEqual(expectedPaths);
    expect(restartedStores.draft.getState().draft?.title).toBe(expectedDraftTitle);
  },
);

it.each([
  { error: ANDROID_DISK_FULL_ERROR, expectedReason: 'storage-full' },
  {
    error: new Error('Failed to write value. NSPOSIXErrorDomain Code=28 "No space left on device"'),
    expectedReason: 'storage-full',
  },
  { error: new Error('Database Error'), expectedReason: 'write-failed' },
])(
  'keeps the draft and adds no recipe after "$error.message"',
  async ({ error, expectedReason }) => {
    const { stores, storage } = await startWithDraft();
    jest.spyOn(storage, 'setItem').mockRejectedValue(error);
    expect(await saveDraft(stores, REQUEST)).toEqual({ isOk: false, reason: expectedReason });
    expect(stores.draft.getState().draft?.title).toBe('Toast');
    expect(listRecipes(stores.library)).toEqual([]);
  },
);

it('refuses a recipe that Android could not read back', async () => {
  const { stores } = await startWithDraft({ title: 'a'.repeat(700_000) });
  expect(await saveDraft(stores, REQUEST)).toEqual({ isOk: false, reason: 'record-too-large' });
});

it('refuses a recipe that would fail validation at the next start', async () => {
  const { stores } = await startWithDraft();
  const reviewed = { ...DRAFT.body, steps: [createStep({ id: 'step-1', n: NaN, text: 'Toast.' })] };
  expect(await saveDraft(stores, { ...REQUEST, reviewed })).toEqual({
    isOk: false,
    reason: 'write-failed',
  });
});

it('removes blank rows', async () => {
  const steps = [createStep({ id: 'step-1', n: 1, text: ' ' })];
  const { stores } = await startWithDraft({ body: { ...DRAFT.body, steps } });
  await saveDraft(stores, REQUEST);
  expect(listRecipes(stores.library)[0]?.original.steps).toEqual([]);
});

it.each([
  { source: 'the defaults', preferences: null, expectedStyle: 'vegetarian' },
  {
    source: "the draft's own",
    preferences: createPreferencesFixture({ eatingStyle: 'vegan' }),
    expectedStyle: 'vegan',
  },
])('records $source as the preferences used', async ({ preferences, expectedStyle }) => {
  const { stores } = await startWithDraft({ preferences });
  await stores.preferences
    .getState()
    .setPreferences(createPreferencesFixture({ eatingStyle: 'vegetarian' }));
  await saveDraft(stores, REQUEST);
  expect(listRecipes(stores.library)[0]?.prefsUsed.eatingStyle).toBe(expectedStyle);
});

it('keeps a draft that replaced the saved one during the write', async () => {
  const { stores } = await startWithDraft();
  const save = saveDraft(stores, REQUEST);
  await stores.draft.getState().startDraft({ ...DRAFT, title: 'Shared soup' });
  await save;
  expect(stores.draft.getState().draft?.title).toBe('Shared soup');
});

it('writes one record however large the library is', async () => {
  const recipes = repeatRecipes([createNamedRecipe('soup')], 100);
  const { stores, storage } = await startWithDraft({}, createLibraryStorage({ recipes }));
  const setItem = jest.spyOn(storage, 'setItem');
  await saveDraft(stores, REQUEST);
  expect(setItem).toHaveBeenCalledTimes(1);
});
