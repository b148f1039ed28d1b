import { expect, test } from '@playwright/test';

import {
  choosePreferences,
  dragHandle,
  openApp,
  openTab,
  pasteRecipe,
  pressButton,
} from '../app-driver';

test('a pasted recipe is adapted, saved and reopened after a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Import');
  await pressButton(page, 'Paste text');
  await pressButton(page, 'Try an example');
  await pressButton(page, 'Read recipe');
  await page.getByLabel('Quantity of eggs').fill('3');
  await pressButton(page, 'Adapt');
  await choosePreferences(page, 'Vegan');
  await pressButton(page, 'Save');
  await pressButton(page, 'Save recipe');
  await page.getByRole('button', { name: 'Start cooking' }).waitFor();

  await page.reload();
  await openTab(page, 'Library');
  await pressButton(page, /^Carrot cake/);

  await expect(page.getByText('3 tbsp ground flaxseed', { exact: true })).toBeVisible();
  await page.getByRole('radio', { name: 'Original' }).click();
  await expect(page.getByText('3 eggs', { exact: true })).toBeVisible();
});

test('a line is reordered by dragging its handle', async ({ page }) => {
  await openApp(page);
  await pasteRecipe(page, 'Dressing\n\n3 tbsp oil\n1 tbsp vinegar\n1 tsp salt');

  await dragHandle(page, 'Move or remove oil', 125);
  await page.mouse.up();
  await pressButton(page, 'Adapt');
  await choosePreferences(page);

  await expect(page.getByRole('button', { name: /unchanged/ })).toContainText([
    'vinegar',
    'salt',
    'oil',
  ]);
});

test('a line dragged to the bottom edge scrolls the list', async ({ page }) => {
  await openApp(page);
  await pasteRecipe(page, `Spice mix\n\n1 tsp cumin\n${'1 tsp paprika\n'.repeat(12)}1 tsp salt`);
  await expect(page.getByLabel('Name of salt')).toBeAttached();
  await expect(page.getByLabel('Name of salt')).not.toBeInViewport();

  await dragHandle(page, 'Move or remove cumin', 340);

  await expect(page.getByLabel('Name of salt')).toBeInViewport();
});
