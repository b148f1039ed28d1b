import { screen } from '@testing-library/react-native';

import { choosePreferences, enterText, pasteRecipe, pressButton, renderApp } from '../app-driver';

const THREE_GROUP_RECIPE = `Lemon tart

For the crust:
1 1/2 cups flour
1/2 cup butter

For the filling:
3 lemons
1 cup sugar

For the topping:
1 tbsp powdered sugar

Directions
1. Press the crust into a pan.
2. Pour in the filling.
3. Bake for 30 minutes.`;

describe('Acceptance check 3: paste import', () => {
  beforeEach(async () => {
    await renderApp();
    await pasteRecipe(THREE_GROUP_RECIPE);
    await screen.findByLabelText('Text of step 3');
  });

  it('shows the three groups', () => {
    const groupNames = screen.getAllByLabelText('Group name').map((field) => field.props.value);
    expect(groupNames).toEqual(['For the crust', 'For the filling', 'For the topping']);
  });

  it('shows the numbered steps', () => {
    expect(screen.getByLabelText('Text of step 1')).toHaveDisplayValue(
      'Press the crust into a pan.',
    );
    expect(screen.getByLabelText('Text of step 3')).toHaveDisplayValue('Bake for 30 minutes.');
  });

  it('carries edits of the title, a line and a step forward', async () => {
    await enterText('Title', 'Lime tart');
    await enterText('Quantity of lemons', '5');
    await enterText('Name of lemons', 'limes');
    await enterText('Text of step 3', 'Bake for 25 minutes.');
    await pressButton('Adapt');
    await choosePreferences();

    expect(await screen.findByRole('button', { name: '5 limes, unchanged.' })).toBeVisible();
    expect(screen.getByText('Lime tart')).toBeVisible();
    expect(await screen.findByText('Bake for 25 minutes.')).toBeVisible();
  });
});
