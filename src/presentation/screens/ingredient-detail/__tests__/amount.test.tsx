import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  waitForSheetToClose,
} from '@test/app-driver';
import { getOptionCard, openIngredient } from '@test/guide-driver';

const ERROR_MESSAGE = 'Enter an amount like 2, 3/4 or 1.5.';

describe('Ingredient detail amount', () => {
  beforeEach(() => renderApp());

  it.each([
    { quantityText: '2', expectedLabel: '2 tbsp lemon juice' },
    { quantityText: '1/3', expectedLabel: '1 tsp lemon juice' },
    { quantityText: '1 1/2', expectedLabel: '1½ tbsp lemon juice' },
    { quantityText: '1,5', expectedLabel: '1½ tbsp lemon juice' },
    { quantityText: '2-3', expectedLabel: '2–3 tbsp lemon juice' },
  ])('rescales the options to "$quantityText" cups', async ({ quantityText, expectedLabel }) => {
    await openIngredient('Buttermilk');
    await enterText('I need', quantityText);
    expect(getOptionCard('Soy milk and lemon').getByLabelText(expectedLabel)).toBeVisible();
  });

  it('rescales the options to the chosen unit', async () => {
    await openIngredient('Butter');
    await pressButton('Unit: cup');
    await pressControl('radio', 'sticks');
    await waitForSheetToClose();
    expect(screen.getByLabelText('6 tbsp olive oil')).toBeVisible();
  });

  it('notes an amount above the limit of an option', async () => {
    await openIngredient('Eggs');
    await enterText('I need', '4');
    expect(screen.getByText('Flax egg only works for up to 3 eggs.')).toBeVisible();
  });

  it('labels the amounts with their basis while the quantity is empty', async () => {
    await openIngredient('Buttermilk');
    await enterText('I need', '');
    expect(getOptionCard('Milk and lemon').getByText('Per 1 cup of buttermilk')).toBeVisible();
  });

  it.each(['lots', '0', '-2', '1/0'])('explains that "%s" is not an amount', async (text) => {
    await openIngredient('Buttermilk');
    await enterText('I need', text);
    expect(screen.getByText(ERROR_MESSAGE)).toBeVisible();
  });

  it('asks about an ambiguous quantity', async () => {
    await openIngredient('Buttermilk');
    await enterText('I need', '11/2');
    expect(screen.getByText('Did the recipe say 1½?')).toBeVisible();
  });

  it('shows no error for a fraction that is still being typed', async () => {
    await openIngredient('Buttermilk');
    fireEvent(screen.getByLabelText('I need'), 'focus');
    await enterText('I need', '1/');
    expect(screen.queryByText(ERROR_MESSAGE)).not.toBeOnTheScreen();
  });

  it('keeps a typed amount when the unit system changes', async () => {
    await openIngredient('Buttermilk');
    await enterText('I need', '2');
    await pressControl('radio', 'Metric');
    expect(screen.getByLabelText('I need')).toHaveDisplayValue('2');
    expect(screen.getByLabelText('480 ml soy milk')).toBeVisible();
  });

  it('leaves the default units unchanged', async () => {
    await openIngredient('Buttermilk');
    await pressControl('radio', 'Metric');
    await pressButton('Back');
    await openTab('Settings');
    expect(screen.getByRole('radio', { name: 'US' })).toBeChecked();
  });
});
