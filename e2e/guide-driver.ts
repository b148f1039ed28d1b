import { expect, type Page } from '@playwright/test';

import { choosePreferences, pressButton } from './app-driver';

export async function searchGuide(page: Page, query: string) {
  await page.getByLabel('Search the guide').fill(query);
}

/** Goes from the Guide tab to the detail of the ingredient called `name`. */
export async function openIngredient(page: Page, name: string) {
  await searchGuide(page, name);
  await expect(page.getByRole('heading', { name: /^\d+ results?$/ })).toBeVisible();
  await pressButton(page, name);
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Sets the default preferences through the header chip. */
export async function setDiet(page: Page, ...labels: string[]) {
  await pressButton(page, /^Preferences:/);
  await choosePreferences(page, ...labels);
}
