import { screen } from '@testing-library/react-native';

import { enterText, pasteRecipe, pressButton, renderApp } from '../app-driver';
import { PANCAKE_TEXT } from '../fixtures/pancake-text';
import { saveRecipe } from '../library-driver';

describe('Acceptance check 11: folders', () => {
  beforeEach(async () => {
    await renderApp();
    await pasteRecipe(PANCAKE_TEXT);
    await pressButton('Save original only');
    await pressButton('New folder');
    await enterText('Folder name', 'Weeknight');
    await saveRecipe();
    await pressButton('Back');
  });

  it('finds the saved recipe by its title', async () => {
    await enterText('Search recipes', 'pancakes');

    expect(await screen.findByText('1 result')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Pancakes' })).toBeVisible();
  });

  it('puts the recipe in Unfiled when its folder is deleted with "move"', async () => {
    await pressButton('Weeknight, 1 recipe');
    await pressButton('Folder options');
    await pressButton('Delete');
    await pressButton('Move recipes to Unfiled');
    await pressButton('Unfiled, 1 recipe');

    expect(await screen.findByRole('button', { name: 'Pancakes' })).toBeVisible();
  });
});
