import { screen } from '@testing-library/react-native';

import { enterText, pressButton, waitForSheetToClose } from '@test/app-driver';
import { ANDROID_DISK_FULL_ERROR } from '@test/fakes/failing-storage';
import { createFolderFixture } from '@test/fixtures/recipes/sample-library';
import { listStoredRecipes, renderLibrary } from '@test/library-driver';
import { createNamedRecipe } from '@test/library-store-driver';

async function chooseFolderAction(label: string) {
  const { storage } = await renderLibrary({
    folders: [createFolderFixture('Baking')],
    recipes: [createNamedRecipe('Cake', { folderId: 'baking' }), createNamedRecipe('Soup')],
  });
  await pressButton('Baking, 1 recipe');
  await pressButton('Folder options');
  await pressButton(label);
  return storage;
}

it('renames the folder', async () => {
  await chooseFolderAction('Rename');
  await enterText('Folder name', 'Sweets');
  await pressButton('Save name');
  await waitForSheetToClose();
  expect(screen.getByRole('heading', { name: 'Sweets' })).toBeVisible();
});

it("deletes only the folder's recipes, after a confirmation", async () => {
  const storage = await chooseFolderAction('Delete');
  await pressButton('Delete recipes too');
  await pressButton('Delete folder and recipes');
  await screen.findByRole('button', { name: 'All recipes, 1 recipe' });
  expect(listStoredRecipes(storage)).toMatchObject([{ title: 'Soup' }]);
});

it('stays on the folder and says why when the deletion fails', async () => {
  const storage = await chooseFolderAction('Delete');
  jest.spyOn(storage, 'setItem').mockRejectedValue(ANDROID_DISK_FULL_ERROR);
  await pressButton('Move recipes to Unfiled');
  expect(await screen.findByText(/^This phone is out of space/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Baking' })).toBeVisible();
});
