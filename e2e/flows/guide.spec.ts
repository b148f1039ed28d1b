import { expect, test, type Page } from '@playwright/test';

import { openApp, openTab, pressButton } from '../app-driver';
import { openIngredient, searchGuide } from '../guide-driver';

function getFirstLetterHeading(page: Page) {
  return page.getByRole('heading', { name: 'A', exact: true });
}

async function scrollListDown(page: Page) {
  await getFirstLetterHeading(page).hover();
  await page.mouse.wheel(0, 3000);
  await expect(getFirstLetterHeading(page)).not.toBeInViewport();
}

test('finds and rescales a swap while offline', async ({ page }) => {
  await openApp(page, 'offline');
  await openIngredient(page, 'Butter');
  await page.getByLabel('I need').fill('1/2');
  await expect(page.getByLabel('6 tbsp olive oil')).toBeVisible();
  await page.getByRole('radio', { name: 'Metric' }).click();
  await expect(page.getByLabel('90 ml olive oil')).toBeVisible();
});

test('shows the best match first', async ({ page }) => {
  await openApp(page);
  await searchGuide(page, 'butter');
  await expect(page.locator('button:below(:text("results"))').first()).toHaveAccessibleName(
    'Butter',
  );
});

test('scrolls to the top for a new query', async ({ page }) => {
  await openApp(page);
  await scrollListDown(page);
  await searchGuide(page, 'c');
  await expect(page.getByRole('heading', { name: /results$/ })).toBeInViewport();
});

test('scrolls to the top when the Guide tab is pressed again', async ({ page }) => {
  await openApp(page);
  await scrollListDown(page);
  await openTab(page, 'Guide');
  await expect(getFirstLetterHeading(page)).toBeInViewport();
});

test('keeps a downloaded guide after a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Check for updates');
  await expect(page.getByText(/^Guide updated/)).toBeVisible();
  await page.reload();
  await openTab(page, 'Settings');
  await pressButton(page, 'Check for updates');
  await expect(page.getByText('Your guide is up to date')).toBeVisible();
});
