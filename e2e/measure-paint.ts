import type { Page } from '@playwright/test';

const CPU_SLOWDOWN_FACTOR = 4;
const SETTLE_DELAY_MS = 600;

export async function throttleCpu(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN_FACTOR });
}

/** Returns an XPath for an element whose own text or accessible label contains `text`. */
export function matchText(text: string) {
  return `//*[text()[contains(., "${text}")] or contains(@aria-label, "${text}")]`;
}

/**
 * Returns the milliseconds from the click or key press that `performInput` makes to the end of the
 * first frame in which `resultXPath` matches an element.
 */
export async function measurePaint(
  page: Page,
  performInput: () => Promise<void>,
  resultXPath = '/html',
) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const measurement = await page.evaluateHandle((xpath) => {
    const durationMs = new Promise<number>((resolve) => {
      const listeners = new AbortController();
      function waitForResult(event: Event) {
        listeners.abort();
        requestAnimationFrame(() => {
          const hasResult = document.evaluate(
            xpath,
            document,
            null,
            XPathResult.BOOLEAN_TYPE,
          ).booleanValue;
          if (!hasResult) return waitForResult(event);
          // This task runs after the frame's paint, ahead of work that the app deferred past it.
          void scheduler.postTask(() => resolve(performance.now() - event.timeStamp), {
            priority: 'user-blocking',
          });
        });
      }
      for (const type of ['pointerup', 'keydown']) {
        window.addEventListener(type, waitForResult, { capture: true, signal: listeners.signal });
      }
    });
    return { durationMs };
  }, resultXPath);
  await performInput();
  return measurement.evaluate(({ durationMs }) => durationMs);
}

/** Calls `measureOnce` `runCount` times, and prints the first and the median duration. */
export async function printTimings(
  label: string,
  measureOnce: (runIndex: number) => Promise<number>,
  runCount = 5,
) {
  const durations: number[] = [];
  for (let runIndex = 0; runIndex < runCount; runIndex += 1)
    durations.push(await measureOnce(runIndex));
  const medianMs = [...durations].sort((left, right) => left - right)[Math.floor(runCount / 2)];
  console.log(
    `${label.padEnd(48)} first ${durations[0].toFixed(0)} ms, median ${medianMs.toFixed(0)} ms`,
  );
}
