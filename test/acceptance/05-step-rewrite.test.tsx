import { screen } from '@testing-library/react-native';

import { adaptRecipe, renderApp } from '../app-driver';
import { PANCAKE_TEXT } from '../fixtures/pancake-text';

describe('Acceptance check 5: step rewrite', () => {
  it('inserts the preparation step before the first use and renumbers the rest', async () => {
    await renderApp();
    await adaptRecipe(PANCAKE_TEXT, 'Vegan');

    const expectedTexts = [
      '1',
      'Sift the flour into a bowl.',
      '2',
      'Stir 2 tbsp ground flaxseed into 6 tbsp water. Leave for 10 minutes to thicken.',
      'New step',
      '3',
      'Whisk in the flax mixture and soy milk.',
      '4',
      'Cook in a hot pan.',
    ];
    const elements = screen.getAllByText(/^(\d|New step|(Sift|Stir|Whisk|Cook) .*)$/);
    expect(elements).toHaveLength(expectedTexts.length);
    expectedTexts.forEach((text, index) => expect(elements[index]).toHaveTextContent(text));
  });
});
