import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pasteRecipe, pressButton, renderApp, restartApp } from '@test/app-driver';
import { ANDROID_DISK_FULL_ERROR } from '@test/fakes/failing-storage';
import { createFakeStorage } from '@test/fakes/storage';
import { TOAST_SAMPLE } from '@test/fixtures/recipes/create-recipe-fixture';
import { listStoredRecipes, openRecipe, saveRecipe } from '@test/library-driver';

async function openSaveSheet() {
  const storage = createFakeStorage();
  const services = await renderApp({ storage });
  await pasteRecipe(TOAST_SAMPLE.text);
  await pressButton('Save original only');
  return { services, storage };
}

it('saves a recipe that reopens after a restart', async () => {
  const { services } = await openSaveSheet();
  await saveRecipe();
  await restartApp(services);
  await openTab('Library');
  await openRecipe('Toast');
  expect(screen.getByRole('checkbox', { name: '2 slices bread' })).toBeVisible();
});

it('saves once for a double tap', async () => {
  const { storage } = await openSaveSheet();
  const button = await screen.findByRole('button', { name: 'Save recipe' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByRole('button', { name: 'Recipe options' });
  expect(listStoredRecipes(storage)).toHaveLength(1);
});

it('shows a full disk in the sheet, and saves the same draft on the next try', async () => {
  const { storage } = await openSaveSheet();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(ANDROID_DISK_FULL_ERROR);
  await pressButton('Save recipe');
  expect(screen.getByText(/^This phone is out of space/)).toBeOnTheScreen();
  await saveRecipe();
  expect(listStoredRecipes(storage)).toMatchObject([{ title: 'Toast' }]);
});

it('does not save into a new folder without a name', async () => {
  const { storage } = await openSaveSheet();
  await pressButton('New folder');
  await pressButton('Save recipe');
  expect(screen.getByText('Give the folder a name.')).toBeOnTheScreen();
  expect(listStoredRecipes(storage)).toEqual([]);
});
