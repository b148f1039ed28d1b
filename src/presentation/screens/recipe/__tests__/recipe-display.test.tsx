import { screen } from '@testing-library/react-native';

import * as bundledGuide from '@domain/guide/bundled-guide';
import { createGuideIndex } from '@domain/guide/guide-index';
import { pressButton, pressControl, waitForSheetToClose } from '@test/app-driver';
import { CARROT_CAKE_SAMPLE } from '@test/fixtures/recipes/baking-samples';
import { createRecipeFixture } from '@test/fixtures/recipes/create-recipe-fixture';
import { listStoredRecipes, listVisibleTexts, renderRecipe } from '@test/library-driver';

const RECIPE = createRecipeFixture(CARROT_CAKE_SAMPLE);

async function chooseMetricUnits() {
  await pressButton(/^Units/);
  await pressControl('radio', 'Metric');
  await waitForSheetToClose();
}

it('shows review items and the safety line', async () => {
  await renderRecipe(RECIPE);
  expect(screen.getByText('Partly adapted for vegan, no nuts')).toBeVisible();
  expect(screen.getByText(/^Needs review. Contains nuts/)).toBeVisible();
  expect(screen.getByText('Review before cooking; check labels and cross-contact.')).toBeVisible();
});

it('does not call the original version adapted', async () => {
  await renderRecipe(RECIPE);
  await pressControl('radio', 'Original');
  expect(screen.getByText('2 eggs')).toBeVisible();
  expect(screen.getByText('Not adapted')).toBeVisible();
});

it('scales the ingredients and the yield without storing anything', async () => {
  const { storage } = await renderRecipe(RECIPE);
  await pressControl('radio', 'Double recipe');
  expect(screen.getByText('4 cups all-purpose flour')).toBeVisible();
  expect(screen.getByText('Ingredients · Serves 24')).toBeVisible();
  expect(listStoredRecipes(storage)).toEqual([RECIPE]);
});

it('marks only the step that states an amount as unscaled', async () => {
  await renderRecipe(RECIPE);
  await pressControl('radio', 'Half recipe');
  expect(screen.getAllByText(/^Amounts in this step are for the unscaled recipe/)).toHaveLength(1);
});

it('shows grams and Celsius in metric units', async () => {
  await renderRecipe(RECIPE);
  await chooseMetricUnits();
  expect(screen.getByText('250 g all-purpose flour')).toBeVisible();
  expect(screen.getByText(/^Heat the oven to 350°F \(175°C\)/)).toBeVisible();
});

it('ticks off an ingredient', async () => {
  await renderRecipe(RECIPE);
  await pressControl('checkbox', '½ cup raisins');
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/½ cup raisins/);
});

it('renders the same with an empty guide', async () => {
  await renderRecipe(RECIPE);
  await chooseMetricUnits();
  const expectedTexts = listVisibleTexts();
  screen.unmount();

  const emptyIndex = createGuideIndex({
    ...bundledGuide.getBundledGuideIndex().guide,
    foods: [],
    ingredients: [],
  });
  const getIndex = jest.spyOn(bundledGuide, 'getBundledGuideIndex').mockReturnValue(emptyIndex);
  await renderRecipe(RECIPE);
  await chooseMetricUnits();
  getIndex.mockRestore();

  expect(listVisibleTexts()).toEqual(expectedTexts);
});
