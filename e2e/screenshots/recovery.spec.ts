import { expect, test } from '@playwright/test';

import { captureScreen, openApp, openTab, pasteRecipe, pressButton } from '../app-driver';
import { openLibrary, openRecipe } from '../library-driver';

test('error boundary', async ({ page }) => {
  await openApp(page, 'render-error');
  await openTab(page, 'Import');
  await pressButton(page, 'Camera');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'recovery-error-boundary');
});

test('slow paste', async ({ page }) => {
  await openApp(page, 'slow-reader');
  await pasteRecipe(page, 'Porridge\n\n11/2 cups oats\n3 cups water');
  await expect(page.getByText('Reading your recipe')).toBeVisible();
  await captureScreen(page, 'recovery-slow-paste');
});

test('draft storage failure', async ({ page }) => {
  await openApp(page, 'storage-full');
  await pasteRecipe(page, 'Porridge\n\n1 cup oats\n2 cups water');
  await expect(page.getByText("Your draft couldn't be saved")).toBeVisible();
  await captureScreen(page, 'recovery-draft-storage-full');
});

test('discarding an edit', async ({ page }) => {
  await openLibrary(page, 'filled-library');
  await openRecipe(page, 'Carrot cake');
  await pressButton(page, 'Recipe options');
  await pressButton(page, 'Edit');
  await page.getByLabel('Title', { exact: true }).fill('Birthday carrot cake');
  await captureScreen(page, 'recovery-edit');
  await pressButton(page, 'Cancel');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'recovery-edit-discard');
});
