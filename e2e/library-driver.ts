import type { Page } from '@playwright/test';

import { openApp, openTab, pressButton } from './app-driver';

export async function openLibrary(page: Page, ...scenarios: string[]) {
  await openApp(page, ...scenarios);
  await openTab(page, 'Library');
}

export async function openRecipe(page: Page, title: string) {
  await page.getByLabel('Search recipes').fill(title);
  await pressButton(page, new RegExp(`^${title}`));
}
