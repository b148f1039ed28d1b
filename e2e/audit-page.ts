import type { Page } from '@playwright/test';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
] as const;
const MIN_TARGET_SIZE = 44;
const IDLE_SAMPLE_MS = 300;

function locateControls(page: Page, options: { name?: RegExp } = {}) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, options)).reduce((union, locator) =>
    union.or(locator),
  );
}

/** Lists the pressable elements without a role. An empty one is a modal's focus trap. */
function listControlsWithoutRole(page: Page) {
  return page.locator('div[tabindex="0"]:not([role], :empty)').allTextContents();
}

function listControlsWithoutName(page: Page) {
  // An icon is a private-use character, so a name needs a letter or a digit.
  return locateControls(page, { name: /^[^a-z\d]*$/i }).evaluateAll((controls) =>
    controls.map((control) => control.outerHTML),
  );
}

function listUndersizedControls(page: Page) {
  return locateControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    MIN_TARGET_SIZE,
  );
}

/** Lists the text and controls that cross a side of the page, outside a horizontal scroll view. */
function listOverflowingElements(page: Page) {
  const elements = locateControls(page).or(page.getByText(/\w/)).filter({ visible: true });
  return elements.evaluateAll((visibleElements) => {
    function isInHorizontalScrollView(element: Element | null): boolean {
      if (!element) return false;
      const isScrollable = getComputedStyle(element).overflowX === 'auto';
      return isScrollable || isInHorizontalScrollView(element.parentElement);
    }

    return visibleElements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < 0 || right > innerWidth) && !isInHorizontalScrollView(element.parentElement);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

/** Lists the accessibility violations on the page, each as "rule: element". */
export async function listViolations(page: Page) {
  const elementsByRule = {
    'no role': await listControlsWithoutRole(page),
    'no name': await listControlsWithoutName(page),
    'under 44 × 44': await listUndersizedControls(page),
    'horizontal overflow': await listOverflowingElements(page),
  };
  return Object.entries(elementsByRule).flatMap(([rule, elements]) =>
    elements.map((element) => `${rule}: ${element}`),
  );
}

/** Counts the animation frames that the page requests within `IDLE_SAMPLE_MS`. */
export function countFrameRequests(page: Page) {
  return page.evaluate(async (durationMs) => {
    const requestFrame = window.requestAnimationFrame;
    let requestCount = 0;
    window.requestAnimationFrame = (callback) => {
      requestCount += 1;
      return requestFrame(callback);
    };
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    window.requestAnimationFrame = requestFrame;
    return requestCount;
  }, IDLE_SAMPLE_MS);
}
