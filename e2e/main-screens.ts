import type { Page } from '@playwright/test';

import { choosePreferences, openTab, pressButton } from './app-driver';
import { openIngredient } from './guide-driver';
import { openRecipe } from './library-driver';

async function pressButtons(page: Page, names: (string | RegExp)[]) {
  for (const name of names) await pressButton(page, name);
}

async function openFromTab(page: Page, tabName: string, ...buttonNames: (string | RegExp)[]) {
  await openTab(page, tabName);
  await pressButtons(page, buttonNames);
}

function openImportReview(page: Page, ...buttonNames: string[]) {
  return openFromTab(page, 'Import', 'Paste text', 'Try an example', 'Read recipe', ...buttonNames);
}

async function openConversionReview(page: Page, ...buttonNames: (string | RegExp)[]) {
  await openImportReview(page, 'Adapt');
  await choosePreferences(page, 'Vegan', 'Nuts');
  await page.getByRole('heading', { name: 'Review swaps' }).waitFor();
  await pressButtons(page, buttonNames);
}

async function openRecipeView(page: Page, ...buttonNames: (string | RegExp)[]) {
  await openTab(page, 'Library');
  await openRecipe(page, 'Carrot cake');
  await pressButtons(page, buttonNames);
}

/** Opens each main screen and sheet from a fresh start in the `filled-library` scenario. */
export const SCREEN_OPENERS: Record<string, (page: Page) => Promise<void>> = {
  Guide: (page) => openTab(page, 'Guide'),
  'Ingredient detail': (page) => openIngredient(page, 'Butter'),
  'Preferences sheet': (page) => pressButton(page, /^Preferences:/),
  Import: (page) => openTab(page, 'Import'),
  Camera: (page) => openFromTab(page, 'Import', 'Camera'),
  'Photo review': (page) => openFromTab(page, 'Import', 'Camera', 'Take photo'),
  Screenshot: (page) => openFromTab(page, 'Import', 'Screenshot'),
  'Paste text': (page) => openFromTab(page, 'Import', 'Paste text'),
  Link: (page) => openFromTab(page, 'Import', 'Link'),
  'Shared-in': (page) => openFromTab(page, 'Import', 'Shared-in'),
  'Import review': (page) => openImportReview(page),
  'Group order sheet': (page) => openImportReview(page, 'Reorder groups'),
  'Conversion review': (page) => openConversionReview(page),
  'Option picker': (page) => openConversionReview(page, /^\d eggs,/),
  'Folder picker': (page) => openConversionReview(page, 'Save'),
  Library: (page) => openTab(page, 'Library'),
  'New folder sheet': (page) => openFromTab(page, 'Library', 'New folder'),
  Folder: (page) => openFromTab(page, 'Library', /^Weeknight/),
  'Recipe view': (page) => openRecipeView(page),
  'Recipe menu': (page) => openRecipeView(page, 'Recipe options'),
  'Units sheet': (page) => openRecipeView(page, /^Units/),
  Cooking: (page) => openRecipeView(page, 'Start cooking'),
  Settings: (page) => openTab(page, 'Settings'),
};
