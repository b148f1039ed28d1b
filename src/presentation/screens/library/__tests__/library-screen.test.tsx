import { screen, within } from '@testing-library/react-native';

import { enterText, openTab, pressButton, renderApp } from '@test/app-driver';
import {
  createRecipeFixture,
  type RecipeSample,
} from '@test/fixtures/recipes/create-recipe-fixture';
import { createFolderFixture } from '@test/fixtures/recipes/sample-library';
import { renderLibrary } from '@test/library-driver';
import { createLibraryStorage, createNamedRecipe } from '@test/library-store-driver';

const SOUP = createNamedRecipe('Soup');

it('shows the first screen, then a loading Library, while storage has not answered', async () => {
  await renderApp({
    storage: { ...createLibraryStorage(), getAllKeys: () => new Promise(() => undefined) },
  });
  await openTab('Library');
  expect(screen.getByRole('progressbar', { name: 'Opening your recipes' })).toBeVisible();
});

it('loads after Try again when the first load failed', async () => {
  const storage = createLibraryStorage({ recipes: [SOUP] });
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database Error'));
  await renderApp({ storage });
  await openTab('Library');
  await pressButton('Try again');
  expect(await screen.findByRole('button', { name: 'Soup' })).toBeVisible();
});

it('reports an unreadable record above the other recipes', async () => {
  const storage = createLibraryStorage({ recipes: [SOUP] });
  storage.entries.set('recipe:bad', '{');
  await renderApp({ storage });
  await openTab('Library');
  expect(await screen.findByText(/^1 saved item couldn't be opened/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Soup' })).toBeVisible();
});

it('lists the most recently saved recipe first', async () => {
  await renderLibrary({
    recipes: [SOUP, createNamedRecipe('Stew', { updatedAt: '2027-01-05T00:00:00.000Z' })],
  });
  expect(screen.getAllByText(/^(Soup|Stew)$/)[0]).toHaveTextContent('Stew');
});

it('says so when a search finds nothing', async () => {
  await renderLibrary({ recipes: [SOUP] });
  await enterText('Search recipes', 'saffron');
  expect(await screen.findByText('No recipes found')).toBeVisible();
});

it('returns to all recipes from a search that found nothing', async () => {
  await renderLibrary({ recipes: [SOUP] });
  await enterText('Search recipes', 'saffron');
  await pressButton('Browse your recipes');
  expect(await screen.findByRole('button', { name: 'Soup' })).toBeVisible();
});

it('creates a folder in an empty library', async () => {
  await renderLibrary({});
  await pressButton('New folder');
  await enterText('Folder name', ' Lunchbox ');
  await pressButton('Create folder');
  expect(await screen.findByRole('button', { name: 'Lunchbox, 0 recipes' })).toBeVisible();
});

it('refuses a duplicate folder name at the field', async () => {
  await renderLibrary({ folders: [createFolderFixture('Baking')] });
  await pressButton('New folder');
  await enterText('Folder name', 'baking');
  await pressButton('Create folder');
  expect(screen.getByText('You already have a folder with this name.')).toBeOnTheScreen();
});

it.each<RecipeSample & { expectedBadge: string }>([
  {
    text: '1 cup peanuts',
    lineChoices: { '1 cup peanuts': { kind: 'keep' } },
    expectedBadge: 'Contains peanuts',
  },
  { text: '2 tbsp florbix', expectedBadge: 'Not checked' },
])('shows "$expectedBadge" in place of the Adapted badge', async ({ expectedBadge, ...sample }) => {
  await renderLibrary({
    recipes: [createRecipeFixture({ ...sample, diet: { avoid: ['peanuts'] } }, { title: 'Snack' })],
  });
  const card = within(screen.getByRole('button', { name: `Snack, ${expectedBadge}` }));
  expect(card.getByText(expectedBadge)).toBeVisible();
  expect(card.queryByText(/^Adapted/)).toBeNull();
});
