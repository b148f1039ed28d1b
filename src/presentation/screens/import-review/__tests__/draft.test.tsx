import { screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pasteRecipe,
  pressButton,
  renderApp,
  restartApp,
  waitForSheetToClose,
} from '@test/app-driver';
import { createFakeStorage } from '@test/fakes/storage';
import { PANCAKE_TEXT } from '@test/fixtures/pancake-text';

async function startSecondImport() {
  await renderApp();
  await pasteRecipe(PANCAKE_TEXT);
  await pressButton('Back');
  await pasteRecipe('Toast\n\n2 slices bread');
}

it('restores an edited draft after a restart', async () => {
  const services = await renderApp();
  await pasteRecipe(PANCAKE_TEXT);
  await enterText('Quantity of eggs', '3');
  await restartApp(services);
  await openTab('Import');
  await pressButton('Continue your draft');
  expect(await screen.findByLabelText('Quantity of eggs')).toHaveDisplayValue('3');
});

it('replaces the draft when the user agrees', async () => {
  await startSecondImport();
  await pressButton('Replace draft');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Toast');
});

it('keeps the draft when the user declines', async () => {
  await startSecondImport();
  await pressButton('Keep my draft');
  await waitForSheetToClose();
  await pressButton('Back');
  await pressButton('Continue your draft');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Pancakes');
});

it('reports a draft that could not be stored', async () => {
  const storage = createFakeStorage();
  storage.setItem = () => Promise.reject(new Error('database or disk is full'));
  await renderApp({ storage });
  await pasteRecipe(PANCAKE_TEXT);
  expect(
    await screen.findByText(/^Your draft couldn't be saved .* out of space/),
  ).toBeOnTheScreen();
});
