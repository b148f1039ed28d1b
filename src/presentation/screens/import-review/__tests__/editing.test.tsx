import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pasteRecipe, pressButton, renderApp } from '@test/app-driver';
import { PANCAKE_TEXT } from '@test/fixtures/pancake-text';

function getFieldValues(label: RegExp) {
  return screen.getAllByLabelText(label).map((field) => field.props.value);
}

beforeEach(async () => {
  await renderApp();
  await pasteRecipe(PANCAKE_TEXT);
});

it('adds an ingredient', async () => {
  await pressButton('Add ingredient to Ingredients');
  await enterText('Name of new ingredient', 'salt');
  expect(getFieldValues(/^Name of/)).toEqual(['flour', 'eggs', 'milk', 'salt']);
});

it('removes an ingredient', async () => {
  await pressButton('Move or remove eggs');
  await pressButton('Remove ingredient');
  await waitFor(() => expect(getFieldValues(/^Name of/)).toEqual(['flour', 'milk']));
});

it('moves an ingredient with a screen reader action', async () => {
  const handle = screen.getByRole('button', { name: 'Move or remove milk' });
  await act(async () =>
    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
  );
  expect(getFieldValues(/^Name of/)).toEqual(['flour', 'milk', 'eggs']);
});

it('renumbers a step that is moved from its menu', async () => {
  await pressButton('Move or remove step 3');
  await pressButton('Move up');
  await waitFor(() =>
    expect(screen.getByLabelText('Text of step 2')).toHaveDisplayValue('Cook in a hot pan.'),
  );
});

it('adds a group', async () => {
  await pressButton('Add group');
  expect(screen.getAllByLabelText('Group name')).toHaveLength(2);
});

it('refuses to adapt a recipe without ingredients', async () => {
  await pressButton('Options for Ingredients');
  await pressButton('Remove group');
  await pressButton('Remove');
  await waitFor(() => expect(screen.queryAllByLabelText('Group name').length).toBe(0));
  await pressButton('Adapt');
  expect(await screen.findByText('Add at least one ingredient first.')).toBeOnTheScreen();
});

it('highlights a quantity that may have been misread', async () => {
  await enterText('Quantity of flour', '11/2');
  expect(screen.getByText('Did the recipe say 1½?')).toBeVisible();
  expect(screen.getByText('1 line may have been misread. Tap to check.')).toBeVisible();
});

it('shows an error beside a source link that is not a web address', async () => {
  await enterText('Source link', 'grandma');
  await pressButton('Adapt');
  expect(screen.getByText(/isn't a web link/)).toBeVisible();
});
