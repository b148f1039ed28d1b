import { test, type Page } from '@playwright/test';

import { openApp, openTab, pressButton } from '../app-driver';
import { matchText, measurePaint, printTimings, throttleCpu } from '../measure-paint';

const QUERY_STEPS = [
  { key: 'z', expectedText: 'No recipes found' },
  { key: 'Backspace', expectedText: ' results' },
];

/** Scrolls the list by 40 points a frame for 60 frames, and returns the longest frame. */
function measureLongestScrollFrame(page: Page) {
  return page.evaluate(async () => {
    const scroller = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => getComputedStyle(element).overflowY === 'auto');
    if (!scroller) throw new Error('no scrolling element is under the centre of the page');
    let longestMs = 0;
    let previousTime = await new Promise(requestAnimationFrame);
    for (let frameIndex = 0; frameIndex < 60; frameIndex += 1) {
      scroller.scrollTop += 40;
      const time = await new Promise(requestAnimationFrame);
      longestMs = Math.max(longestMs, time - previousTime);
      previousTime = time;
    }
    return longestMs;
  });
}

for (const recipeCount of [200, 2000]) {
  const size = `${recipeCount} recipes`;

  test(`using a library of ${size}`, async ({ page }) => {
    test.slow();
    await openApp(page, `library-${recipeCount}`);
    await openTab(page, 'Library');
    await page.getByText('Recently saved').waitFor({ timeout: 120_000 });
    await throttleCpu(page);

    await printTimings(`Open a recipe, ${size}`, async (runIndex) => {
      if (runIndex > 0) await pressButton(page, 'Back');
      return measurePaint(
        page,
        () => pressButton(page, /^Carrot cake,/),
        matchText('Start cooking'),
      );
    });

    await printTimings(`Scale a recipe, ${size}`, (runIndex) => {
      const name = runIndex % 2 === 0 ? 'Double recipe' : 'Half recipe';
      return measurePaint(
        page,
        () => page.getByRole('radio', { name }).click(),
        `//*[@aria-label="${name}" and @aria-checked="true"]`,
      );
    });
    await pressButton(page, 'Back');

    await printTimings(`Longest frame of a scroll, ${size}`, () => measureLongestScrollFrame(page));

    await page.getByLabel('Search recipes').click();
    await printTimings(`Keystroke in library search, ${size}`, (runIndex) =>
      measurePaint(page, () => page.keyboard.press('flour'[runIndex])),
    );
    await printTimings(
      `Library search results, ${size}`,
      (runIndex) => {
        const { key, expectedText } = QUERY_STEPS[runIndex % QUERY_STEPS.length];
        return measurePaint(page, () => page.keyboard.press(key), matchText(expectedText));
      },
      6,
    );
  });
}
