import { adaptRecipe, pressButton, renderApp } from '../app-driver';
import { PANCAKE_TEXT } from '../fixtures/pancake-text';
import { saveRecipe } from '../library-driver';

describe('Acceptance check 12: share', () => {
  it('sends the title, ingredients and numbered steps as plain text', async () => {
    const shareText = jest.fn().mockResolvedValue(undefined);
    await renderApp({ textSharer: { shareText } });
    await adaptRecipe(PANCAKE_TEXT, 'Vegan');
    await pressButton('Save');
    await saveRecipe();

    await pressButton('Share text');

    expect(shareText.mock.calls[0][0].text.split('\n')).toEqual(
      expect.arrayContaining([
        'Pancakes',
        'Adapted for vegan',
        '- 1 1/2 cups flour',
        '- 2 tbsp ground flaxseed + 6 tbsp water (instead of 2 eggs)',
        '1. Sift the flour into a bowl.',
        '4. Cook in a hot pan.',
      ]),
    );
  });
});
