import { expect, test, type Page } from '@playwright/test';

import { captureScreen, openApp, openTab, pressButton } from '../app-driver';

async function openSource(page: Page, name: string, ...scenarios: string[]) {
  await openApp(page, ...scenarios);
  await openTab(page, 'Import');
  await pressButton(page, name);
}

async function submitLink(page: Page, link: string) {
  await page.getByLabel('Recipe link').fill(link);
  await pressButton(page, 'Read recipe');
}

async function captureState(page: Page, name: string, visibleText: string) {
  await expect(page.getByText(visibleText)).toBeVisible();
  await captureScreen(page, `import-${name}`);
}

async function sendShare(page: Page, name: string) {
  await page.evaluate((eventName) => dispatchEvent(new Event(eventName)), name);
}

test('link', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Import');
  await captureScreen(page, 'import-tab');
  await pressButton(page, 'Link');
  await captureScreen(page, 'import-link-empty');
  await submitLink(page, 'carrot cake');
  await captureState(page, 'link-invalid', 'Enter a web link');
  await submitLink(page, 'slow.example/stew');
  await captureState(page, 'link-loading', 'Opening the page');
  await pressButton(page, 'Cancel');
  await submitLink(page, `news.example/${'a-very-long-address-'.repeat(6)}`);
  await captureState(page, 'link-unreadable', "This site couldn't be read");
});

test('camera', async ({ page }) => {
  await openSource(page, 'Camera', 'slow-recognition');
  await captureScreen(page, 'import-camera');
  await pressButton(page, 'Take photo');
  await captureScreen(page, 'import-camera-photo');
  await pressButton(page, 'Add page');
  await pressButton(page, 'Turn the sample card over');
  await page.getByRole('switch', { name: 'Flashlight' }).click();
  await captureScreen(page, 'import-camera-torch');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Continue with 2 pages');
  await captureScreen(page, 'import-pages');
  await pressButton(page, 'Back');
  await captureScreen(page, 'import-camera-discard');
  await pressButton(page, 'Keep going');
  await pressButton(page, 'Page 2');
  await captureScreen(page, 'import-page-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Read recipe');
  await captureState(page, 'pages-loading', 'Reading page');
});

test('image without text', async ({ page }) => {
  await openSource(page, 'Screenshot', 'no-text');
  await pressButton(page, 'Read recipe');
  await captureState(page, 'no-text', 'No text found');
  await pressButton(page, 'Remove page 2');
  await pressButton(page, 'Remove page 1');
  await captureScreen(page, 'import-screenshot-empty');
});

test('camera and photos unavailable', async ({ page }) => {
  await openSource(page, 'Screenshot', 'permission-denied', 'camera-unavailable');
  await captureState(page, 'photos-denied', 'Photo access is off');
  await pressButton(page, 'Back');
  await pressButton(page, 'Camera');
  await captureState(page, 'camera-denied', 'Camera access is off');
  await pressButton(page, 'Open Settings');
  await captureState(page, 'camera-unavailable', "The camera didn't start");
});

test('offline', async ({ page }) => {
  await openSource(page, 'Screenshot', 'offline', 'cloud-photo');
  await captureState(page, 'cloud-photo', 'Needs internet connection');
  await pressButton(page, 'Back');
  await pressButton(page, 'Link');
  await submitLink(page, 'recipe.example/lemon-loaf');
  await captureState(page, 'link-offline', 'Needs internet connection');
});

test('shares', async ({ page }) => {
  await openSource(page, 'Shared-in');
  await captureScreen(page, 'import-share-empty');
  await sendShare(page, 'share-text');
  await expect(page.getByLabel('Title')).toHaveValue('Honey mustard dressing');
  await pressButton(page, 'Back');
  await sendShare(page, 'share-refused-link');
  await captureState(page, 'share-unreadable', "This site couldn't be read");
  await sendShare(page, 'share-link');
  await captureState(page, 'share-replace-draft', 'Replace your draft?');
  await pressButton(page, 'Keep my draft');
  await captureState(page, 'share-waiting', 'Read recipe');
  await pressButton(page, 'Back');
  await page.getByText('Continue your draft').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-tab-draft');
  await pressButton(page, 'Discard your draft');
  await captureState(page, 'discard-draft', 'Discard your draft?');
});
