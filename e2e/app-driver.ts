import { expect, test, type Page } from '@playwright/test';

const ANIMATION_TIMEOUT_MS = 450;
const DRAG_HOLD_MS = 500;
const MIN_NOTCHED_SCREEN_HEIGHT = 800;

/** Opens a fresh install, with a phone's safe areas and the dev entry's `scenarios`. */
export async function openApp(page: Page, ...scenarios: string[]) {
  const hasNotch = (page.viewportSize()?.height ?? 0) >= MIN_NOTCHED_SCREEN_HEIGHT;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
  });
  // Disconnects the dev server's live reload, which would restart the app during a run.
  await page.routeWebSocket(/./, () => undefined);
  const scenarioList = [...scenarios, test.info().project.metadata.scenario].filter(Boolean).join();
  await page.goto(scenarioList ? `/?scenario=${scenarioList}` : '/');
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Presses each of `labels` ("Vegan", "Nuts") in the open Preferences sheet, then Done. */
export async function choosePreferences(page: Page, ...labels: string[]) {
  for (const label of labels)
    await page.getByRole('dialog').getByLabel(label, { exact: true }).click();
  await pressButton(page, 'Done');
  await expect(page.getByText('How do you eat?')).toBeHidden();
}

/** Goes from any tab through Paste text, and submits `text`. */
export async function pasteRecipe(page: Page, text: string) {
  await openTab(page, 'Import');
  await pressButton(page, 'Paste text');
  await page.getByLabel('Recipe text').fill(text);
  await pressButton(page, 'Read recipe');
}

export function waitForAnimations(page: Page) {
  return page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

export async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, distance);
}

/** Holds the drag handle called `name` and moves it down by `distance`, without releasing it. */
export async function dragHandle(page: Page, name: string, distance: number) {
  const handle = page.getByRole('button', { name, exact: true });
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_HOLD_MS);
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 20 });
  await page.waitForTimeout(DRAG_HOLD_MS);
}

/** Writes screenshots/<variant>/<name>.png once animations have ended. */
export async function captureScreen(page: Page, name: string) {
  const variant = test.info().project.name.replace('screenshots-', '');
  await waitForAnimations(page);
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
}
