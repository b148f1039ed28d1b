import { test } from '@playwright/test';

import { openApp, pressButton } from '../app-driver';
import { matchText, measurePaint, printTimings, throttleCpu } from '../measure-paint';

for (const recipeCount of [200, 2000]) {
  test(`starting with ${recipeCount} recipes`, async ({ page }) => {
    await openApp(page, `library-${recipeCount}`);
    await throttleCpu(page);
    await printTimings(`Start, ${recipeCount} recipes`, async () => {
      await page.reload();
      const paintTime = await page.waitForFunction(
        () => performance.getEntriesByName('first-contentful-paint')[0]?.startTime,
      );
      return paintTime.jsonValue();
    });
  });
}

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
