import { scanLine } from '@domain/conversion/detection/detect-conflicts';
import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';

import { getBundledGuideIndex } from '../bundled-guide';
import { findFoods } from '../find-foods';
import { subtractTags } from '../food-span';

const index = getBundledGuideIndex();
const { foods, ingredients, detection } = index.guide;
const options = [...index.optionsById.values()];

it('has at least 3,000 terms', () => {
  expect(foods.flatMap((food) => food.terms).length).toBeGreaterThanOrEqual(3000);
});

it('has at least 310 ingredients', () => {
  expect(ingredients.length).toBeGreaterThanOrEqual(310);
});

it('has at least 726 options', () => {
  expect(options.length).toBeGreaterThanOrEqual(726);
});

it('has no option for shrimp stock', () => {
  expect(index.foodsById.get('shrimp stock')).not.toHaveProperty('ingredientId');
});

it("scans each component's name to exactly its food's tags", () => {
  const mismatchedNames = options
    .flatMap((option) => option.components)
    .filter(({ name, foodId }) => {
      const scannedTags = findFoods(name, index).flatMap((match) => match.tags);
      return subtractTags(scannedTags, []).join() !== index.foodsById.get(foodId)?.tags.join();
    })
    .map((component) => component.name);
  expect(mismatchedNames).toEqual([]);
});

it('reads a line of each term as its own food with its own tags', () => {
  const misreadTerms = foods.flatMap((food) =>
    food.terms.filter((term) => {
      const { mainMatch } = scanLine(parseIngredientLine(`100 g ${term}`), index);
      return mainMatch?.food !== food || mainMatch.tags.join() !== food.tags.join();
    }),
  );
  expect(misreadTerms).toEqual([]);
});

it('lists only terms of the food table as special terms', () => {
  const termKeys = new Set(foods.flatMap((food) => food.termKeys));
  const specialKeys = Object.values(detection.specialTerms).flat();
  expect(specialKeys.filter((key) => !termKeys.has(key))).toEqual([]);
});
