import { expect, test, type Locator } from '@playwright/test';

import { captureScreen, openApp, openTab, pressButton } from '../app-driver';
import { openIngredient, searchGuide, setDiet } from '../guide-driver';

function scrollToElement(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('guide search', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'guide-list');
  await setDiet(page, 'Vegan', 'Nuts');
  await searchGuide(page, 'butter');
  await captureScreen(page, 'guide-results');
  await searchGuide(page, 'unicorn dust');
  await captureScreen(page, 'guide-no-match');
  await pressButton(page, 'Clear search');
  await page.getByRole('radio', { name: 'Dairy & eggs' }).click();
  await captureScreen(page, 'guide-category');
  await searchGuide(page, 'flour tortilla');
  await captureScreen(page, 'guide-no-match-in-category');
});

test('ingredient detail', async ({ page }) => {
  await openApp(page);
  await setDiet(page, 'Vegan', 'Nuts');
  await openIngredient(page, 'Buttermilk');
  await captureScreen(page, 'guide-detail');
  await page.getByLabel('I need').fill('lots');
  await page.getByLabel('I need').blur();
  await captureScreen(page, 'guide-detail-invalid-amount');
  await page.getByLabel('I need').fill('1 1/2');
  await scrollToElement(page.getByRole('heading', { name: 'Not for your diet' }));
  await captureScreen(page, 'guide-detail-conflicts');
});

test('ingredient units and cautions', async ({ page }) => {
  await openApp(page);
  await setDiet(page, 'Nuts');
  await openIngredient(page, 'Butter');
  await page.getByRole('radio', { name: 'Metric' }).click();
  await captureScreen(page, 'guide-detail-caution');
  await pressButton(page, /^Unit:/);
  await captureScreen(page, 'guide-unit-sheet');
});

test('ingredient limits and roles', async ({ page }) => {
  await openApp(page);
  await setDiet(page, 'Soy');
  await openIngredient(page, 'Eggs');
  await page.getByLabel('I need').fill('4');
  await captureScreen(page, 'guide-detail-over-limit');
  await pressButton(page, 'Back');
  await openIngredient(page, 'Coconut aminos');
  await captureScreen(page, 'guide-detail-no-fit');
});

test('long ingredient name', async ({ page }) => {
  await openApp(page);
  await openIngredient(page, 'Gouda, fontina and other mild cheeses');
  await captureScreen(page, 'guide-detail-long');
});

test('settings', async ({ page }) => {
  await openApp(page);
  await setDiet(page, 'Vegan', 'Nuts');
  await openTab(page, 'Settings');
  await captureScreen(page, 'guide-settings');
  await pressButton(page, 'Check for updates');
  await captureScreen(page, 'guide-update-running');
  await expect(page.getByText(/^Guide updated/)).toBeVisible();
  await captureScreen(page, 'guide-update-done');
});

test('settings footer', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await scrollToElement(page.getByText(/kitchen-tested/));
  await captureScreen(page, 'guide-settings-footer');
});

for (const [scenario, expectedMessage] of Object.entries({
  offline: 'Needs internet connection',
  'bad-checksum': 'The update was damaged',
  'schema-mismatch': 'for another version of Spoonswap',
  'update-timeout': 'That took too long',
  'update-unconfigured': "Guide updates aren't set up",
})) {
  test(`update failure: ${scenario}`, async ({ page }) => {
    await openApp(page, scenario);
    await openTab(page, 'Settings');
    await pressButton(page, 'Check for updates');
    await expect(page.getByText(expectedMessage)).toBeVisible();
    await captureScreen(page, `guide-settings-${scenario}`);
  });
}
