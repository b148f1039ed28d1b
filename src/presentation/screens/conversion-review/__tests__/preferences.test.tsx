import { screen } from '@testing-library/react-native';

import { adaptRecipe, openTab, pressButton, renderApp } from '@test/app-driver';
import { PANCAKE_TEXT } from '@test/fixtures/pancake-text';
import { setDiet } from '@test/guide-driver';

async function returnToGuide() {
  await pressButton('Back');
  await pressButton('Back');
  await openTab('Guide');
}

async function reopenDraft() {
  await openTab('Import');
  await pressButton('Continue your draft');
  await pressButton('Adapt');
}

beforeEach(async () => {
  await renderApp();
  await adaptRecipe(PANCAKE_TEXT, 'Vegan');
});

it('converts again when a preference changes', async () => {
  await setDiet('Gluten');
  expect(screen.getByText('3 replaced')).toBeVisible();
});

it('leaves the defaults as they are', async () => {
  await setDiet('Gluten');
  await returnToGuide();
  expect(screen.getByRole('button', { name: 'Preferences: vegan' })).toBeVisible();
});

it('follows the defaults while the draft has no preferences of its own', async () => {
  await returnToGuide();
  await setDiet('Pescatarian');
  await reopenDraft();
  expect(screen.getByRole('button', { name: 'Preferences: pescatarian' })).toBeVisible();
});

it("keeps the draft's own preferences when the defaults change", async () => {
  await setDiet('Gluten');
  await returnToGuide();
  await setDiet('Pescatarian');
  await reopenDraft();
  expect(screen.getByRole('button', { name: 'Preferences: vegan, no gluten' })).toBeVisible();
});
