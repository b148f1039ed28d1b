import { screen } from '@testing-library/react-native';

import type { AppServices } from '@application/services/app-services';
import { serializeRecord } from '@application/storage/stored-record';
import type { Preferences } from '@domain/diet/preferences';
import type { Recipe } from '@domain/recipe/recipe';

import { openTab, pressButton, renderApp } from './app-driver';
import { createFakeStorage } from './fakes/storage';
import { createPreferencesFixture } from './fixtures/recipes/create-recipe-fixture';
import { serializeLibrary, type LibraryFixture } from './fixtures/recipes/sample-library';

type LibrarySetup = LibraryFixture & Partial<AppServices> & { diet?: Partial<Preferences> };

/** Starts the app on a stored library, with `diet` as the default preferences, and opens Library. */
export async function renderLibrary({
  recipes = [],
  folders = [],
  diet,
  ...overrides
}: LibrarySetup) {
  const preferences = createPreferencesFixture(diet);
  const storage = createFakeStorage({
    ...serializeLibrary({ recipes, folders }),
    preferences: serializeRecord({ preferences, hasChosenDiet: true }),
  });
  const services = await renderApp({ ...overrides, storage });
  await openTab('Library');
  return { ...services, storage };
}

export async function openRecipe(title: string) {
  await pressButton(new RegExp(`^${title}(,|$)`));
  await screen.findByRole('button', { name: 'Recipe options' });
}

export async function renderRecipe(recipe: Recipe, setup: LibrarySetup = {}) {
  const services = await renderLibrary({ ...setup, recipes: [recipe] });
  await openRecipe(recipe.title);
  return services;
}

export async function chooseRecipeAction(label: 'Edit' | 'Move' | 'Delete') {
  await pressButton('Recipe options');
  await pressButton(label);
}

/** Confirms the open Folder picker, and waits for Recipe view. */
export async function saveRecipe(confirmLabel = 'Save recipe') {
  await pressButton(confirmLabel);
  await screen.findByRole('button', { name: 'Recipe options' });
}

export function listStoredRecipes({ entries }: ReturnType<typeof createFakeStorage>): Recipe[] {
  return [...entries]
    .filter(([key]) => key.startsWith('recipe:'))
    .map(([, text]) => JSON.parse(text).data);
}

/** Lists the literal text of every text element on screen, in order. */
export function listVisibleTexts() {
  return screen
    .getAllByText(/./)
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}
