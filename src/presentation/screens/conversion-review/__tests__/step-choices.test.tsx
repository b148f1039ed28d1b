import { screen } from '@testing-library/react-native';

import {
  adaptRecipe,
  enterText,
  pressButton,
  renderApp,
  waitForSheetToClose,
} from '@test/app-driver';

const DAL_TEXT =
  'Dal\n\n1 cup red lentils\n3 cups water\n\n1. Simmer the lentils in the water.\n2. Serve with jalebi.';

async function editLastStep(text: string) {
  await pressButton('Edit step 2');
  await enterText('What to do', text);
  await pressButton('Use this wording');
  await waitForSheetToClose();
}

beforeEach(async () => {
  await renderApp();
  await adaptRecipe(DAL_TEXT, 'Gluten');
});

it('counts a step that names a restricted food as a review item', () => {
  expect(screen.getByRole('button', { name: '1 to review' })).toBeVisible();
});

it('clears the flag when the step is edited to name no restricted food', async () => {
  await editLastStep('Serve with rice.');
  expect(screen.getByText('Serve with rice.')).toBeOnTheScreen();
  expect(screen.queryByText('1 to review')).toBeNull();
});

it('flags an edited step that names another restricted food', async () => {
  await editLastStep('Serve with couscous.');
  expect(screen.getByRole('button', { name: '1 to review' })).toBeVisible();
});

it('says what the recipe contains when the flag is marked as checked', async () => {
  await pressButton('Mark step 2 as checked');
  expect(screen.queryByText('1 to review')).toBeNull();
  expect(screen.getByText('Contains gluten')).toBeVisible();
});

it('offers the restored wording after an edit is undone', async () => {
  await editLastStep('Serve with rice.');
  await pressButton('Undo your change to step 2');
  await pressButton('Edit step 2');
  expect(await screen.findByDisplayValue('Serve with jalebi.')).toBeOnTheScreen();
});

it('restores the flag on undo', async () => {
  await pressButton('Mark step 2 as checked');
  await pressButton('Undo your change to step 2');
  expect(screen.getByRole('button', { name: '1 to review' })).toBeVisible();
});
