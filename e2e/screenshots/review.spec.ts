import { test, type Page } from '@playwright/test';

import {
  captureScreen,
  choosePreferences,
  dragHandle,
  openApp,
  openTab,
  pasteRecipe,
  pressButton,
  scrollDown,
} from '../app-driver';

const CAKE_TEXT = `Carrot cake
Serves 10

Cake:
2 cups all-purpose flour
2 eggs
1 cup milk
2 tbsp gianduja
11/2 cups grated carrot
1/2 cup dark chocolate chips

Frosting:
8 oz cream cheese, softened
2 cups powdered sugar

Directions
1. Heat the oven to 350°F and line a pan.
2. Whisk the eggs and milk, then fold in the flour, chocolate chips and carrot.
3. Swirl in the gianduja.
4. Bake for 30-35 minutes, until a skewer comes out clean.
5. Beat the cream cheese and powdered sugar, and spread over the top.`;

const LONG_TEXT = `Great-aunt Wilhelmina's slow Sunday lasagne with three cheeses and far too much garlic

For the béchamel that goes between every layer and over the top:
1 1/2-1 3/4 tablespoons unsalted European-style cultured butter, cut into small cubes and left to soften, plus more for the dish
2 (14.5 oz) packages whole-milk ricotta cheese from a good Italian delicatessen, drained overnight

Directions
1. ${'Melt the butter very slowly and keep watch so that nothing catches on the bottom of the pan. '.repeat(4)}`;

async function adaptRecipe(page: Page, ...preferenceLabels: string[]) {
  await pressButton(page, 'Adapt');
  await choosePreferences(page, ...preferenceLabels);
  await page.getByRole('heading', { name: 'Review swaps' }).waitFor();
}

test.beforeEach(({ page }) => openApp(page));

test('paste text', async ({ page }) => {
  await openTab(page, 'Import');
  await pressButton(page, 'Paste text');
  await captureScreen(page, 'paste-empty');
  await pressButton(page, 'Try an example');
  await captureScreen(page, 'paste-filled');
  await page.getByLabel('Recipe text').fill('See you at the station tomorrow!');
  await pressButton(page, 'Read recipe');
  await captureScreen(page, 'paste-no-recipe');
  await page.getByLabel('Recipe text').fill('Stir and taste. '.repeat(1400));
  await pressButton(page, 'Read recipe');
  await captureScreen(page, 'paste-too-long');
  await pressButton(page, 'Clear');
  await captureScreen(page, 'paste-clear');
});

test('import review', async ({ page }) => {
  await pasteRecipe(page, CAKE_TEXT);
  await captureScreen(page, 'review-import');
  await pressButton(page, 'Move or remove eggs');
  await captureScreen(page, 'review-import-line-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Reorder groups');
  await captureScreen(page, 'review-import-group-order');
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Add step' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-import-steps');
  await pressButton(page, 'Back');
  await pasteRecipe(page, '2 eggs');
  await captureScreen(page, 'review-replace-draft');
});

test('a dragged row', async ({ page }) => {
  await pasteRecipe(
    page,
    'Shortbread\n\n300 g flour\n200 g butter, cold\n100 g sugar\n1 pinch salt',
  );
  await dragHandle(page, 'Move or remove flour', 30);
  await captureScreen(page, 'review-import-drag');
});

test('an invalid source link', async ({ page }) => {
  await pasteRecipe(page, '2 eggs');
  await page.getByLabel('Source link').fill('grandma');
  await pressButton(page, 'Adapt');
  await captureScreen(page, 'review-import-invalid-link');
});

test('conversion review', async ({ page }) => {
  await pasteRecipe(page, CAKE_TEXT.replace('11/2', '1 1/2'));
  await adaptRecipe(page, 'Vegan', 'Nuts');
  await captureScreen(page, 'review-swaps');
  await pressButton(page, /^Preferences:/);
  await captureScreen(page, 'review-preferences');
  await pressButton(page, 'Done');
  await pressButton(page, /^2 eggs,/);
  await captureScreen(page, 'review-options');
  await pressButton(page, 'Use my own');
  await captureScreen(page, 'review-own-replacement');
  await pressButton(page, 'Close');
  await pressButton(page, /to review$/);
  await pressButton(page, /to review$/);
  await captureScreen(page, 'review-flagged-step');
  await pressButton(page, 'Edit step 4');
  await captureScreen(page, 'review-edit-step');
  await pressButton(page, 'Close');
  await pressButton(page, /to review$/);
  await pressButton(page, /^2 tbsp gianduja,/);
  await captureScreen(page, 'review-resolve');
  await pressButton(page, 'Keep it');
  await captureScreen(page, 'review-kept');
  await scrollDown(page, 720);
  await captureScreen(page, 'review-directions');
});

test('very long text', async ({ page }) => {
  await pasteRecipe(page, LONG_TEXT);
  await captureScreen(page, 'review-import-long');
  await adaptRecipe(page, 'Pescatarian', 'Gluten', 'Dairy', 'Nuts', 'Soy');
  await captureScreen(page, 'review-swaps-long');
});

test('a recipe that cannot be checked', async ({ page }) => {
  await pasteRecipe(page, 'Crêpes\n\nIngredients\n250 g de farine\n4 oeufs\n500 ml de lait');
  await adaptRecipe(page, 'Dairy');
  await captureScreen(page, 'review-not-checked');
});

test('no restrictions', async ({ page }) => {
  await pasteRecipe(page, '2 eggs');
  await adaptRecipe(page);
  await captureScreen(page, 'review-no-restrictions');
});
