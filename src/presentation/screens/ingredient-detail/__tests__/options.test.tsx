import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/app-driver';
import { getOptionCard, openIngredient, setDiet } from '@test/guide-driver';

describe('Ingredient detail options', () => {
  beforeEach(() => renderApp());

  it('shows components, preparation, trade-offs, limits and tags', async () => {
    await openIngredient('Buttermilk');
    const card = getOptionCard('Soy milk and lemon');
    expect(card.getByLabelText('1 tbsp lemon juice')).toBeVisible();
    expect(card.getByText('Stir the lemon juice into the soy milk.')).toBeVisible();
    expect(card.getByText(/^Trade-offs: Curdles and lifts/)).toBeVisible();
    expect(card.getByText('Limits: A little thin for creamy dressings.')).toBeVisible();
    expect(card.getByText('Vegan')).toBeVisible();
    expect(card.getByText('Contains soy')).toBeVisible();
  });

  it('claims no fit while no diet is set', async () => {
    await openIngredient('Buttermilk');
    expect(screen.queryAllByText(/fits? your diet/i).length).toBe(0);
  });

  it('marks and counts the options that fit the diet', async () => {
    await openIngredient('Buttermilk');
    await setDiet('Vegan');
    expect(getOptionCard('Soy milk and lemon').getByText('Fits your diet')).toBeVisible();
    expect(screen.getByText('Contains dairy · 4 swaps, 2 fit your diet')).toBeVisible();
  });

  it('explains a conflict', async () => {
    await setDiet('Vegan');
    await openIngredient('Buttermilk');
    expect(getOptionCard('Yogurt and milk').getByText('Not vegan: dairy')).toBeVisible();
  });

  it('lists a conflicting option last', async () => {
    await setDiet('Soy');
    await openIngredient('Buttermilk');
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings.slice(-2)).toEqual(['Not for your diet', 'Soy milk and lemon']);
  });

  it('shows a caution instead of a fit when some brands conflict', async () => {
    await setDiet('Nuts');
    await openIngredient('Butter');
    const card = getOptionCard('Vegan butter');
    expect(card.getByText('May contain nuts or soy — check the label')).toBeVisible();
    expect(card.queryByText('Fits your diet')).not.toBeOnTheScreen();
  });

  it('names the role that an option suits', async () => {
    await openIngredient('Eggs');
    expect(getOptionCard('Flax egg').getByText('Best for baking')).toBeVisible();
  });

  it('filters the options by role', async () => {
    await openIngredient('Eggs');
    await pressControl('radio', 'Scrambling');
    expect(screen.getByRole('heading', { name: 'Tofu scramble' })).toBeVisible();
    expect(screen.queryByRole('heading', { name: 'Flax egg' })).not.toBeOnTheScreen();
  });

  it('says so when every listed option conflicts', async () => {
    await setDiet('Soy');
    await openIngredient('Coconut aminos');
    expect(screen.getByText('None of these swaps fits your diet.')).toBeVisible();
  });
});
