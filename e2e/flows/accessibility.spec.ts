import { expect, test } from '@playwright/test';

import { openApp, waitForAnimations } from '../app-driver';
import { listViolations } from '../audit-page';
import { SCREEN_OPENERS } from '../main-screens';

test.use({ viewport: { width: 320, height: 568 } });

for (const [screenName, openScreen] of Object.entries(SCREEN_OPENERS)) {
  test(`${screenName} has no accessibility violation on a small phone`, async ({ page }) => {
    await openApp(page, 'filled-library');
    await openScreen(page);
    await waitForAnimations(page);

    expect(await listViolations(page)).toEqual([]);
  });
}

test('the audit reports each kind of violation', async ({ page }) => {
  await page.setContent(`
    <div tabindex="0">Plain</div>
    <button style="padding: 30px"></button>
    <button>Tiny</button>
    <p style="width: 400px">Wide</p>`);

  expect(await listViolations(page)).toEqual([
    'no role: Plain',
    'no name: <button style="padding: 30px"></button>',
    'under 44 × 44: Tiny',
    'horizontal overflow: Wide',
  ]);
});
