import { expect, test } from '@playwright/test';

import { openApp, openTab, pressButton } from '../app-driver';

test('a link typed without a scheme opens in Import review', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Import');
  await pressButton(page, 'Link');
  await page.getByLabel('Recipe link').fill('recipe.example/lemon-loaf');
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Title')).toHaveValue('Lemon yogurt loaf');
});

test('a misread amount in a photo is marked for checking', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Import');
  await pressButton(page, 'Camera');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Read recipe');

  await expect(page.getByText('Did the recipe say 1½?')).toBeVisible();
});

test('images that launch the app open as one recipe', async ({ page }) => {
  await openApp(page, 'share-images');

  await expect(page.getByLabel('Title')).toHaveValue('Sunday pancakes');
  await expect(page.getByLabel('Text of step 5')).toHaveValue('Fry for 2 minutes a side.');
});
