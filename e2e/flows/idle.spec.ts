import { expect, test } from '@playwright/test';

import { openApp, waitForAnimations } from '../app-driver';
import { countFrameRequests } from '../audit-page';
import { SCREEN_OPENERS } from '../main-screens';

// The screens below each of these stay mounted, so their frame requests are counted too.
const TOPMOST_SCREENS = [
  'Ingredient detail',
  'Screenshot',
  'Group order sheet',
  'Option picker',
  'Cooking',
  'Settings',
];

for (const screenName of TOPMOST_SCREENS) {
  test(`${screenName} requests no frame while idle`, async ({ page }) => {
    await openApp(page, 'filled-library');
    await SCREEN_OPENERS[screenName](page);
    await waitForAnimations(page);

    await expect.poll(() => countFrameRequests(page)).toBe(0);
  });
}
