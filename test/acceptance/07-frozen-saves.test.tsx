import { screen } from '@testing-library/react-native';

import { adaptRecipe, choosePreferences, openTab, pressButton, renderApp } from '../app-driver';
import { createFakeStorage } from '../fakes/storage';
import { PANCAKE_TEXT } from '../fixtures/pancake-text';
import { listStoredRecipes, listVisibleTexts, openRecipe, saveRecipe } from '../library-driver';

describe('Acceptance check 7: frozen saves', () => {
  it('reopens a saved recipe unchanged after a switch to Pescatarian', async () => {
    const storage = createFakeStorage();
    await renderApp({ storage });
    await adaptRecipe(PANCAKE_TEXT, 'Vegan');
    await pressButton('Save');
    await saveRecipe();
    await screen.findByText('Sift the flour into a bowl.');
    const expectedTexts = listVisibleTexts();
    const expectedRecipes = listStoredRecipes(storage);

    await pressButton('Back');
    await openTab('Settings');
    await pressButton('Vegan');
    await choosePreferences('Pescatarian');
    await openTab('Library');
    await openRecipe('Pancakes');

    expect(screen.getByText('Instead of 2 eggs')).toBeVisible();
    expect(listVisibleTexts()).toEqual(expectedTexts);
    expect(listStoredRecipes(storage)).toEqual(expectedRecipes);
  });
});
