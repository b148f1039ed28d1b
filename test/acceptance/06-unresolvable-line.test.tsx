import { screen, within } from '@testing-library/react-native';

import { adaptRecipe, pressButton, renderApp } from '../app-driver';

describe('Acceptance check 6: unresolvable line', () => {
  beforeEach(async () => {
    await renderApp();
    await adaptRecipe('Gumbo\n\n4 cups shrimp stock\n1 onion', 'Shellfish');
  });

  it('marks the line for review with a reason', () => {
    const row = within(screen.getByRole('button', { name: /^4 cups shrimp stock,/ }));
    expect(row.getByText('Needs review')).toBeVisible();
    expect(row.getByText(/^Contains shellfish, and the guide has no swap for it/)).toBeVisible();
  });

  it('saves the recipe with a review badge in the Library', async () => {
    await pressButton('Save');
    await pressButton('Save recipe');
    await screen.findByRole('radio', { name: 'Original' });
    await pressButton('Back');

    const card = within(await screen.findByRole('button', { name: /^Gumbo/ }));
    expect(card.getByText('1 to review')).toBeVisible();
  });
});
