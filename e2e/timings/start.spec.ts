import { test } from '@playwright/test';

import { openApp, pressButton } from '../app-driver';
import { matchText, measurePaint, printTimings, throttleCpu } from '../measure-paint';

test('starting', async ({ page }) => {
  await openApp(page);
  await throttleCpu(page);
  await printTimings('Start, including loading the script', async () => {
    await page.reload();
    const paintTime = await page.waitForFunction(
      () => performance.getEntriesByName('first-contentful-paint')[0]?.startTime,
    );
    return paintTime.jsonValue();
  });
});

test('using the guide', async ({ page }) => {
  await openApp(page);
  await throttleCpu(page);
  await page.getByRole('searchbox').click();
  await printTimings('Keystroke in guide search', (runIndex) =>
    measurePaint(page, () => page.keyboard.press('butter'[runIndex])),
  );
  await printTimings('Open an ingredient', async (runIndex) => {
    if (runIndex > 0) await pressButton(page, 'Back');
    return measurePaint(page, () => pressButton(page, 'Butter'), matchText('Trade-offs'));
  });
});
