import { screen, within } from '@testing-library/react-native';

import { adaptRecipe, renderApp } from '../app-driver';
import { PANCAKE_TEXT } from '../fixtures/pancake-text';

describe('Acceptance check 4: vegan conversion', () => {
  beforeEach(async () => {
    await renderApp();
    await adaptRecipe(PANCAKE_TEXT, 'Vegan');
  });

  it('shows each component of the egg swap beside the eggs', () => {
    const row = within(screen.getByRole('button', { name: /^2 eggs,/ }));
    expect(row.getByText('2 eggs')).toBeVisible();
    expect(row.getByText('2 tbsp ground flaxseed')).toBeVisible();
    expect(row.getByText('6 tbsp water')).toBeVisible();
    expect(row.getByText('Replaced')).toBeVisible();
  });

  it('shows the milk swap beside the milk', () => {
    const row = within(screen.getByRole('button', { name: /^1 cup milk,/ }));
    expect(row.getByText('1 cup milk')).toBeVisible();
    expect(row.getByText('1 cup soy milk')).toBeVisible();
    expect(row.getByText('Replaced')).toBeVisible();
  });
});
