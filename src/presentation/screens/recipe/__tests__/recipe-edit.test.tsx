import { screen } from '@testing-library/react-native';

import {
  choosePreferences,
  enterText,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '@test/app-driver';
import { createRecipeFixture } from '@test/fixtures/recipes/create-recipe-fixture';
import {
  chooseRecipeAction,
  listStoredRecipes,
  openRecipe,
  renderRecipe,
  saveRecipe,
} from '@test/library-driver';

const TEXT = 'Dressing\nIngredients\n2 tbsp tahini\n1 tbsp honey';
const RECIPE = createRecipeFixture({
  text: TEXT,
  diet: { eatingStyle: 'vegan' },
  lineChoices: { '1 tbsp honey': { kind: 'custom', text: 'date syrup' } },
});

async function adaptAndSave() {
  await pressButton('Adapt');
  await pressButton('Save');
  await saveRecipe();
}

it("edits with the recipe's own preferences and earlier choices", async () => {
  await renderRecipe(RECIPE);
  await chooseRecipeAction('Edit');
  await enterText('Quantity of tahini', '3');
  await adaptAndSave();
  expect(screen.getByText('Adapted for vegan')).toBeVisible();
  expect(screen.getByText('3 tbsp tahini')).toBeVisible();
  expect(screen.getByText('1 tbsp date syrup')).toBeVisible();
});

it('still shows the first saved text as the original after an edit', async () => {
  await renderRecipe(RECIPE);
  await chooseRecipeAction('Edit');
  await enterText('Quantity of honey', '3');
  await adaptAndSave();
  await pressControl('radio', 'Original');
  expect(screen.getByText('1 tbsp honey')).toBeVisible();
});

it('resumes an unsaved edit after a restart', async () => {
  const services = await renderRecipe(RECIPE);
  await chooseRecipeAction('Edit');
  await enterText('Title', 'Tahini drizzle');
  await restartApp(services);
  await openTab('Library');
  await openRecipe('Dressing');
  await chooseRecipeAction('Edit');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Tahini drizzle');
});

it('asks before a save discards the adapted version', async () => {
  const { storage } = await renderRecipe(RECIPE);
  await chooseRecipeAction('Edit');
  await pressButton('Save original only');
  await pressButton('Save recipe');
  expect(listStoredRecipes(storage)).toEqual([RECIPE]);
  await saveRecipe('Discard and save');
  expect(listStoredRecipes(storage)).toMatchObject([{ reviewed: null }]);
});

it('adapts an original-only recipe later', async () => {
  await renderRecipe(createRecipeFixture({ text: TEXT }), { diet: { eatingStyle: 'vegan' } });
  await pressButton('Adapt this recipe');
  await adaptAndSave();
  expect(screen.getByText('Instead of 1 tbsp honey')).toBeVisible();
});

describe('with a sesame allergy added after the save', () => {
  it('shows a notice and leaves the recipe as stored', async () => {
    const { storage } = await renderRecipe(RECIPE, { diet: { avoid: ['sesame'] } });
    expect(
      screen.getByText("Doesn't fit your current preferences. Contains sesame (tahini)."),
    ).toBeVisible();
    expect(listStoredRecipes(storage)).toEqual([RECIPE]);
  });

  it('keeps an allergy that was ticked in an unsaved edit', async () => {
    const services = await renderRecipe(RECIPE, { diet: { avoid: ['sesame'] } });
    await chooseRecipeAction('Edit');
    await pressButton('Adapt');
    await pressButton(/^Preferences:/);
    await choosePreferences('Nuts');
    await restartApp(services);
    await openTab('Library');
    await openRecipe('Dressing');
    await pressButton('Edit for my preferences');
    await pressButton('Adapt');
    expect(
      await screen.findByRole('button', { name: 'Preferences: vegan, no nuts, no sesame' }),
    ).toBeVisible();
  });

  it("adds the allergy to the recipe's own diet from the notice", async () => {
    const { storage } = await renderRecipe(RECIPE, { diet: { avoid: ['sesame'] } });
    await pressButton('Edit for my preferences');
    await adaptAndSave();
    expect(listStoredRecipes(storage)[0].prefsUsed).toMatchObject({
      eatingStyle: 'vegan',
      avoid: ['sesame'],
    });
  });
});
