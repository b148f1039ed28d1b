import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, waitForSheetToClose } from '@test/app-driver';
import { createFolderFixture } from '@test/fixtures/recipes/sample-library';
import { chooseRecipeAction, listStoredRecipes, renderRecipe } from '@test/library-driver';
import { createNamedRecipe } from '@test/library-store-driver';

const RECIPE = createNamedRecipe('Toast', { sourceUrl: 'https://example.com/toast' });

it('opens the source link in the in-app browser', async () => {
  const openPage = jest.fn().mockResolvedValue(undefined);
  await renderRecipe(RECIPE, { browser: { openPage } });
  await pressControl('link', 'example.com');
  expect(openPage).toHaveBeenCalledWith('https://example.com/toast');
});

it('says so when the share sheet cannot open', async () => {
  await renderRecipe(RECIPE, {
    textSharer: { shareText: () => Promise.reject(new Error('no activity')) },
  });
  await pressButton('Share text');
  expect(await screen.findByText("Sharing couldn't be opened. Try again.")).toBeOnTheScreen();
});

it('changes only the folder on Move', async () => {
  const { storage } = await renderRecipe(RECIPE, { folders: [createFolderFixture('Baking')] });
  await chooseRecipeAction('Move');
  await pressControl('radio', 'Baking');
  await pressButton('Move recipe');
  await waitForSheetToClose();
  expect(listStoredRecipes(storage)).toEqual([{ ...RECIPE, folderId: 'baking' }]);
});

it('deletes the recipe after a confirmation', async () => {
  const { storage } = await renderRecipe(RECIPE);
  await chooseRecipeAction('Delete');
  await pressButton('Delete recipe');
  await screen.findByText('No recipes yet — import one.');
  expect(listStoredRecipes(storage)).toEqual([]);
});

it('keeps the recipe when the deletion is cancelled', async () => {
  const { storage } = await renderRecipe(RECIPE);
  await chooseRecipeAction('Delete');
  await pressButton('Cancel');
  await waitForSheetToClose();
  await chooseRecipeAction('Move');
  await screen.findByText('Move to a folder');
  expect(listStoredRecipes(storage)).toEqual([RECIPE]);
});
