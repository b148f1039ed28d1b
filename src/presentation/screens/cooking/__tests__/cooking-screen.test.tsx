import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@test/app-driver';
import { createRecipeFixture } from '@test/fixtures/recipes/create-recipe-fixture';
import { renderRecipe } from '@test/library-driver';

const RECIPE = createRecipeFixture({
  text: 'Soup\nIngredients\n2 onions\n4 cups shrimp stock\nDirections\n1. Fry the onions.\n2. Add the shrimp stock.',
  diet: { avoid: ['shellfish'] },
});

it("shows one step with only that step's ingredients, scaled", async () => {
  await renderRecipe(RECIPE);
  await pressControl('radio', 'Double recipe');
  await pressButton('Start cooking');
  expect(screen.getByText('Fry the onions.')).toBeVisible();
  expect(screen.getByText('4 onions')).toBeVisible();
  expect(screen.queryByText(/shrimp stock/)).toBeNull();
});

it('shows the flag of the next step', async () => {
  await renderRecipe(RECIPE);
  await pressButton('Start cooking');
  await pressButton('Next');
  expect(screen.getByText('Step 2 of 2')).toBeVisible();
  expect(screen.getByText(/^Still uses shrimp stock/)).toBeVisible();
});

it('warns on every step of the original version', async () => {
  await renderRecipe(RECIPE);
  await pressControl('radio', 'Original');
  await pressButton('Start cooking');
  await pressButton('Next');
  expect(screen.getByText("You're cooking the original, without your swaps.")).toBeVisible();
});

it('keeps the screen awake from the first step until Finish', async () => {
  const releaseLock = jest.fn();
  const acquireLock = jest.fn(() => releaseLock);
  await renderRecipe(RECIPE, { wakeLock: { acquireLock } });
  await pressButton('Start cooking');
  await pressButton('Next');
  expect(acquireLock).toHaveBeenCalledTimes(1);
  expect(releaseLock).not.toHaveBeenCalled();
  await pressButton('Finish');
  expect(releaseLock).toHaveBeenCalledTimes(1);
});
