import { expect, test } from '@playwright/test';

import { openApp, openTab, pressButton } from '../app-driver';

test('finds a recipe, scales it and cooks from it', async ({ page }) => {
  await openApp(page, 'filled-library');
  await openTab(page, 'Library');
  await page.getByLabel('Search recipes').fill('jalapeno');
  await pressButton(page, 'Jalapeño guacamole');
  await page.getByRole('radio', { name: 'Double recipe' }).click();
  await page.getByRole('checkbox', { name: '6 avocados' }).check();

  await pressButton(page, 'Start cooking');
  await expect(page.getByRole('heading', { name: 'Step 1 of 1' })).toBeVisible();
  await pressButton(page, 'Finish');

  await expect(page.getByRole('checkbox', { name: '6 avocados' })).toBeChecked();
});

test('shares a recipe as text', async ({ page }) => {
  await openApp(page, 'filled-library');
  await openTab(page, 'Library');
  await pressButton(page, /^Carrot cake/);
  await pressButton(page, 'Share text');

  await expect(page.getByRole('dialog', { name: 'Shared text' })).toContainText(
    'Partly adapted for vegan, no nuts',
  );
});

test('moves a library to a fresh install through a backup', async ({ page }) => {
  await openApp(page, 'filled-library');
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Back up');
  const backupPath = await (await download).path();

  await openApp(page);
  await openTab(page, 'Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore');
  await (await fileChooser).setFiles(backupPath);
  await pressButton(page, 'Add to Library');
  await expect(page.getByText('Added 24 recipes and 2 folders')).toBeVisible();
  await page.reload();
  await openTab(page, 'Library');

  await expect(page.getByRole('button', { name: 'All recipes, 24 recipes' })).toBeVisible();
});

test('does not render a whole large library behind an open recipe', async ({ page }) => {
  await openApp(page, 'library-200');
  await openTab(page, 'Library');
  await pressButton(page, /^Carrot cake,/);
  await pressButton(page, 'Start cooking');
  await expect(page.getByRole('heading', { name: /^Step 1 of/ })).toBeVisible();

  expect(await page.getByText(/ · \d+ swaps?$/).count()).toBeLessThan(30);
});
