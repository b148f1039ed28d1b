import { test } from '@playwright/test';

import { choosePreferences, openApp, openTab, pasteRecipe, pressButton } from '../app-driver';
import { matchText, measurePaint, printTimings, throttleCpu } from '../measure-paint';

const INGREDIENT_LINES = [
  '2 cups flour',
  '1 cup milk',
  '2 eggs',
  '4 tbsp butter, melted',
  '1 tsp salt',
  '1/2 cup sugar',
  '1 tsp baking powder',
  '1/2 cup walnuts, chopped',
  '2 tbsp honey',
  '1 cup blueberries',
];
const STEP_TEXTS = [
  'Whisk the eggs, milk and butter with the honey.',
  'Fold in the flour and walnuts, then bake for 20 minutes.',
];

function createRecipeText(groupCount: number) {
  const groups = Array.from({ length: groupCount }, (_, index) => [
    `For layer ${index + 1}:`,
    ...INGREDIENT_LINES,
  ]);
  const steps = groups.flatMap(() => STEP_TEXTS).map((text, index) => `${index + 1}. ${text}`);
  return ['Layer cake', 'Ingredients', ...groups.flat(), 'Directions', ...steps].join('\n');
}

for (const groupCount of [1, 10]) {
  const size = `${groupCount * INGREDIENT_LINES.length} lines`;

  test(`reviewing a recipe of ${size}`, async ({ page }) => {
    test.slow();
    const lastStepField = page.getByLabel(`Text of step ${groupCount * STEP_TEXTS.length}`);
    await openApp(page);
    await pressButton(page, /^Preferences:/);
    await choosePreferences(page, 'Vegan');
    await pasteRecipe(page, createRecipeText(groupCount));
    await lastStepField.waitFor();
    await page.reload();
    await openTab(page, 'Import');
    await throttleCpu(page);

    await printTimings(`Open Import review, ${size}`, async (runIndex) => {
      if (runIndex > 0) await pressButton(page, 'Back');
      return measurePaint(
        page,
        () => pressButton(page, 'Continue your draft'),
        matchText('Name of flour'),
      );
    });

    await lastStepField.waitFor({ timeout: 120_000 });
    await page.getByLabel('Name of salt').first().click();
    await printTimings(`Keystroke in Import review, ${size}`, () =>
      measurePaint(page, () => page.keyboard.press('s')),
    );

    await printTimings(`Adapt, ${size}`, async (runIndex) => {
      if (runIndex > 0) await pressButton(page, 'Back');
      return measurePaint(page, () => pressButton(page, 'Adapt'), matchText('2 eggs, replaced by'));
    });

    await pressButton(page, /^Preferences:/);
    await printTimings(`Preference toggle, ${size}`, (runIndex) =>
      measurePaint(
        page,
        () => page.getByRole('checkbox', { name: 'Gluten' }).click(),
        `//*[@aria-label="Gluten" and @aria-checked="${runIndex % 2 === 0}"]`,
      ),
    );
  });
}
