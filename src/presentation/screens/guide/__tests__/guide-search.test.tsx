import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '@test/app-driver';
import { searchGuide, setDiet } from '@test/guide-driver';

describe('Guide search', () => {
  beforeEach(() => renderApp());

  it('starts with the first letter section', () => {
    expect(screen.getByRole('heading', { name: 'A' })).toBeVisible();
  });

  it.each([
    { query: 'creme', expectedName: 'Crème fraîche' },
    { query: 'cornflour', expectedName: 'Cornstarch' },
    { query: '  EGGS ', expectedName: 'Eggs' },
    { query: 'flour', expectedName: 'All-purpose flour' },
  ])('finds $expectedName for "$query"', async ({ query, expectedName }) => {
    await searchGuide(query);
    expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
  });

  it('shows the no-match state', async () => {
    await searchGuide('zzyzx (.*');
    expect(screen.getByText('No match — try a simpler name')).toBeVisible();
  });

  it('returns from the no-match state to the whole guide', async () => {
    await searchGuide('zzyzx');
    await pressButton('Browse the guide');
    expect(await screen.findByRole('heading', { name: 'A' })).toBeVisible();
  });

  it('limits the results to the chosen category', async () => {
    await searchGuide('butter');
    await pressControl('radio', 'Nuts & beans');
    expect(screen.getByRole('button', { name: 'Peanut butter' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Butter' })).not.toBeOnTheScreen();
  });

  it('offers the matches that only the category hides', async () => {
    await pressControl('radio', 'Seafood');
    await searchGuide('buttermilk');
    expect(screen.getByText('Nothing in Seafood')).toBeVisible();
    await pressButton('Search all categories');
    expect(await screen.findByRole('button', { name: 'Buttermilk' })).toBeVisible();
  });

  it('previews only the options that the diet allows', async () => {
    await setDiet('Vegan', 'Soy');
    await searchGuide('buttermilk');
    expect(screen.getByRole('button', { name: 'Buttermilk' })).toHaveTextContent(
      /ButtermilkRice milk and lemon/,
    );
  });
});
