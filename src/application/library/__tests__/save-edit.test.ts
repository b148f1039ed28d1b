import type { RecipeSubmission } from '@domain/library/build-recipe';
import { limitWrites } from '@test/fakes/failing-storage';
import {
  createRecipeFixture,
  createSubmissionFixture,
  type RecipeSample,
} from '@test/fixtures/recipes/create-recipe-fixture';
import { createLibraryStorage, listRecipes, loadStore } from '@test/library-store-driver';

const SAMPLE: RecipeSample = {
  text: '1 cup milk',
  diet: { eatingStyle: 'vegan' },
  sourceUrl: 'https://example.com/cocoa',
};
const RECIPE = createRecipeFixture(SAMPLE);
const OPTIONS = { canDiscardAdaptation: false };

function createEdit(changes: Partial<RecipeSample> = {}): RecipeSubmission {
  const submission = createSubmissionFixture({ ...SAMPLE, ...changes });
  return { ...submission, draft: { ...submission.draft, editingRecipeId: RECIPE.id } };
}

/** Saves `edit`, and returns the result with the recipes that a restart finds. */
async function saveEdit(edit: RecipeSubmission, options = OPTIONS) {
  const storage = createLibraryStorage({ recipes: [RECIPE] });
  const result = await (await loadStore(storage)).getState().saveRecipe(edit, options);
  return { result, recipes: listRecipes(await loadStore(storage)) };
}

it('replaces the stored version', async () => {
  const edit = createEdit({ text: '2 cups milk' });
  expect((await saveEdit(edit)).recipes).toMatchObject([
    {
      id: 'recipe-1',
      editedBody: edit.draft.body,
      reviewed: edit.reviewed,
      updatedAt: '2027-01-09T12:00:00.000Z',
    },
  ]);
});

it('keeps the original, the source link and the creation date', async () => {
  const { recipes } = await saveEdit(
    createEdit({ text: '2 cups milk', sourceUrl: 'https://example.org' }),
  );
  expect(recipes).toMatchObject([
    {
      original: RECIPE.original,
      sourceUrl: 'https://example.com/cocoa',
      createdAt: '2027-01-01T12:00:00.000Z',
    },
  ]);
});

it('stores no edited body when only the diet changed', async () => {
  const { recipes } = await saveEdit(createEdit({ diet: { avoid: ['dairy', 'soy'] } }));
  expect(recipes[0]?.editedBody).toBeNull();
});

it('refuses to discard the adapted version without consent', async () => {
  expect(await saveEdit({ ...createEdit(), reviewed: null })).toEqual({
    result: { isOk: false, reason: 'discards-adaptation' },
    recipes: [RECIPE],
  });
});

it('discards the adapted version with consent', async () => {
  const { recipes } = await saveEdit(
    { ...createEdit(), reviewed: null },
    { canDiscardAdaptation: true },
  );
  expect(recipes[0]?.reviewed).toBeNull();
});

it('keeps showing the stored version when the write fails', async () => {
  const store = await loadStore(limitWrites(createLibraryStorage({ recipes: [RECIPE] }), 0));
  await store.getState().saveRecipe(createEdit({ text: '2 cups milk' }), OPTIONS);
  expect(listRecipes(store)).toEqual([RECIPE]);
});

it('saves an edit of a deleted recipe as a new one', async () => {
  const store = await loadStore(createLibraryStorage());
  await store.getState().saveRecipe(createEdit(), OPTIONS);
  expect(listRecipes(store)).toHaveLength(1);
});

it('saves an edit of an unreadable recipe beside its record', async () => {
  const storage = createLibraryStorage();
  storage.entries.set('recipe:recipe-1', '{');
  await (await loadStore(storage)).getState().saveRecipe(createEdit(), OPTIONS);
  expect(storage.entries.size).toBe(2);
  expect(storage.entries.get('recipe:recipe-1')).toBe('{');
});
