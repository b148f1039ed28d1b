import { expect, test, type Page } from '@playwright/test';

import {
  captureScreen,
  choosePreferences,
  openApp,
  openTab,
  pasteRecipe,
  pressButton,
  scrollDown,
} from '../app-driver';
import { openLibrary, openRecipe } from '../library-driver';

const BACKUP_PATH = 'test/fixtures/backups/version-1.json';

async function captureSheet(page: Page, title: string | RegExp, name: string) {
  await expect(
    page.getByRole('dialog').getByRole('heading', { name: title }).first(),
  ).toBeVisible();
  await captureScreen(page, name);
}

async function chooseBackup(page: Page, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore');
  await (await fileChooser).setFiles(path);
}

for (const scenario of ['library-loading', 'library-failed', 'unreadable-record']) {
  test(`library in the ${scenario} scenario`, async ({ page }) => {
    await openLibrary(page, scenario);
    await captureScreen(page, `library-${scenario.replace('library-', '')}`);
  });
}

test('empty library and a first folder', async ({ page }) => {
  await openLibrary(page);
  await captureScreen(page, 'library-empty');
  await pressButton(page, 'New folder');
  await pressButton(page, 'Create folder');
  await captureScreen(page, 'library-folder-name-error');
  await page.getByLabel('Folder name').fill('Birthday parties and school bake sales');
  await pressButton(page, 'Create folder');
  await captureScreen(page, 'library-empty-with-folder');
  await pressButton(page, /^Birthday/);
  await captureScreen(page, 'library-folder-empty');
});

test('filled library, search and folders', async ({ page }) => {
  await openLibrary(page, 'filled-library');
  await captureScreen(page, 'library-filled');
  await scrollDown(page, 850);
  await captureScreen(page, 'library-scrolled');
  await page.getByLabel('Search recipes').fill('berry');
  await captureScreen(page, 'library-search');
  await page.getByLabel('Search recipes').fill('saffron');
  await captureScreen(page, 'library-no-results');
  await pressButton(page, 'Clear search');
  await pressButton(page, /^Weeknight/);
  await captureScreen(page, 'library-folder');
  await pressButton(page, 'Folder options');
  await captureScreen(page, 'library-folder-menu');
  await pressButton(page, 'Delete');
  await captureSheet(page, 'Delete this folder?', 'library-folder-delete');
});

test('recipe view', async ({ page }) => {
  await openLibrary(page, 'filled-library');
  await openRecipe(page, 'Carrot cake');
  await captureScreen(page, 'library-recipe');
  await page.getByRole('radio', { name: 'Original' }).click();
  await captureScreen(page, 'library-recipe-original');
  await page.getByRole('radio', { name: 'Adapted' }).click();
  await page.getByRole('radio', { name: 'Double recipe' }).click();
  await pressButton(page, /^Units/);
  await captureScreen(page, 'library-recipe-units');
  await page.getByRole('radio', { name: 'Metric' }).click();
  await page.getByRole('checkbox').first().click();
  await scrollDown(page, 230);
  await captureScreen(page, 'library-recipe-scaled');
  await page
    .getByText(/^Directions/)
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await scrollDown(page, 200);
  await captureScreen(page, 'library-recipe-directions');
  await pressButton(page, 'Recipe options');
  await captureScreen(page, 'library-recipe-menu');
  await pressButton(page, 'Move');
  await captureSheet(page, 'Move to a folder', 'library-recipe-move');
  await pressButton(page, 'Close');
  await pressButton(page, 'Recipe options');
  await pressButton(page, 'Delete');
  await captureSheet(page, 'Delete this recipe?', 'library-recipe-delete');
});

test('recipes with warnings', async ({ page }) => {
  await openApp(page, 'filled-library');
  await pressButton(page, /diet|preferences/i);
  await choosePreferences(page, 'Sesame');
  await openTab(page, 'Library');
  const titlesByState = {
    conflict: 'Lemony hummus',
    kept: 'Cold satay',
    unchecked: 'Crème',
    'long-title': 'Grandma',
    'original-only': 'Sunday pancakes',
    'no-steps': 'Mango smoothie',
  };
  for (const [state, title] of Object.entries(titlesByState)) {
    await openRecipe(page, title);
    await captureScreen(page, `library-recipe-${state}`);
    await pressButton(page, 'Back');
  }
});

test('cooking mode', async ({ page }) => {
  await openLibrary(page, 'filled-library');
  await openRecipe(page, 'Carrot cake');
  await pressButton(page, 'Start cooking');
  await captureScreen(page, 'library-cooking-first');
  for (let pressCount = 0; pressCount < 4; pressCount += 1) await pressButton(page, 'Next');
  await captureScreen(page, 'library-cooking');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await captureScreen(page, 'library-cooking-flag');
  await pressButton(page, 'All ingredients');
  await captureScreen(page, 'library-cooking-ingredients');
});

test('saving', async ({ page }) => {
  await openApp(page, 'filled-library', 'storage-full');
  await pasteRecipe(page, '2 eggs');
  await pressButton(page, 'Save original only');
  await captureScreen(page, 'library-save');
  await pressButton(page, 'New folder');
  await page.getByLabel('Folder name').fill(' baking');
  await pressButton(page, 'Save recipe');
  await captureScreen(page, 'library-save-duplicate-folder');
  await page.getByRole('radio', { name: 'Baking' }).click();
  await pressButton(page, 'Save recipe');
  await captureScreen(page, 'library-save-storage-full');
});

test('saving over an adapted recipe', async ({ page }) => {
  await openLibrary(page, 'filled-library');
  await openRecipe(page, 'Basil pesto');
  await pressButton(page, 'Recipe options');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Save original only');
  await pressButton(page, 'Save recipe');
  await captureScreen(page, 'library-save-discard');
});

test('backup and restore', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Back up');
  await captureSheet(page, 'No backup was made', 'library-backup-empty');
  await pressButton(page, 'OK');
  await chooseBackup(page, 'package.json');
  await captureSheet(page, 'Nothing was restored', 'library-restore-refused');
  await pressButton(page, 'OK');
  await chooseBackup(page, BACKUP_PATH);
  await captureSheet(page, /^Add/, 'library-restore-preview');
  await pressButton(page, 'Add to Library');
  await captureScreen(page, 'library-restore-done');
  await chooseBackup(page, BACKUP_PATH);
  await captureSheet(page, 'Nothing new to add', 'library-restore-nothing-new');
});
