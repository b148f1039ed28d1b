import type { AvoidableTag } from '@domain/diet/tags';
import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import type { RecipeVersion } from '@domain/recipe/recipe-version';
import {
  createPreferencesFixture,
  createRecipeFixture,
  type RecipeSample,
} from '@test/fixtures/recipes/create-recipe-fixture';

import { describeCurrentConflicts } from '../describe-current-conflicts';

const LATTE_SAMPLE: RecipeSample = {
  text: '1 cup milk',
  diet: { avoid: ['dairy'] },
  lineChoices: { '1 cup milk': { kind: 'custom', text: 'almond milk' } },
};

function checkSample(
  sample: RecipeSample,
  avoid: AvoidableTag[],
  version: RecipeVersion = 'current',
) {
  const preferences = createPreferencesFixture({ avoid });
  return describeCurrentConflicts(
    createRecipeFixture(sample),
    version,
    preferences,
    getBundledGuideIndex(),
  );
}

function createStepSample(lineText: string, stepText: string): RecipeSample {
  return {
    text: `Ingredients\n${lineText}\nDirections\n1. ${stepText}`,
    diet: { avoid: ['fish'] },
  };
}

it('names a newly avoided food in an unchanged line', () => {
  expect(
    checkSample({ text: '2 tbsp tahini', diet: { eatingStyle: 'vegan' } }, ['sesame']),
  ).toEqual({
    hasConflict: true,
    message: 'Contains sesame (tahini).',
  });
});

it('names a newly avoided food in a replacement', () => {
  expect(checkSample(LATTE_SAMPLE, ['nuts'])?.message).toBe('Contains nuts (almond milk).');
});

it('ignores the food that a swap replaced', () => {
  expect(checkSample(LATTE_SAMPLE, ['dairy'])).toBeNull();
});

it('ignores a replaced food that an added step names as the basis of its amounts', () => {
  const sample: RecipeSample = {
    text: 'Pancakes\nIngredients\n1 cup flour\neggs\nDirections\n1. Whisk the eggs into the flour.',
    diet: { avoid: ['eggs'] },
  };
  expect(checkSample(sample, ['eggs'])).toBeNull();
});

it('names the replaced food in the original version', () => {
  expect(checkSample(LATTE_SAMPLE, ['dairy'], 'original')?.message).toBe('Contains dairy (milk).');
});

it('names only the new conflict of a kept line', () => {
  const sample: RecipeSample = {
    text: '2 tbsp soy sauce',
    diet: { avoid: ['gluten'] },
    lineChoices: { '2 tbsp soy sauce': { kind: 'keep' } },
  };
  expect(checkSample(sample, ['gluten', 'soy'])?.message).toBe('Contains soy (soy sauce).');
});

it('names a food that only a step has', () => {
  const sample = createStepSample('1 cup rice', 'Serve with tahini.');
  expect(checkSample(sample, ['sesame'])?.message).toBe('Contains sesame (tahini).');
});

it('names a food that a verb implies', () => {
  const sample = createStepSample('1 cup peanut butter', 'Butter the dish.');
  expect(checkSample(sample, ['dairy'])?.message).toBe('Contains dairy (butter).');
});

it('reads a short mention as the line that it means', () => {
  expect(
    checkSample(createStepSample('1 cup coconut milk', 'Warm the milk.'), ['dairy']),
  ).toBeNull();
});

it('reports a brand-dependent tag without calling it a conflict', () => {
  expect(
    checkSample({ text: '4 oz dark chocolate', diet: { avoid: ['fish'] } }, ['dairy']),
  ).toEqual({
    hasConflict: false,
    message: 'May contain dairy (dark chocolate).',
  });
});

it('does not repeat a caution that the recipe stores', () => {
  expect(
    checkSample({ text: '4 oz dark chocolate', diet: { avoid: ['dairy'] } }, ['dairy']),
  ).toBeNull();
});

it('names an unknown food in a recipe that was never checked', () => {
  expect(checkSample({ text: '2 tbsp florbix' }, ['nuts'])?.message).toBe(
    'Not recognized: florbix.',
  );
});

it('says nothing without restrictions', () => {
  expect(checkSample({ text: '2 tbsp florbix' }, [])).toBeNull();
});

it.each([
  { lineText: '3 tbsp oil (or butter)', stepText: 'If using butter, melt it first.' },
  { lineText: '1 lb pasta (I like rotini)', stepText: 'Boil the pasta. Rotini takes 9 minutes.' },
  { lineText: '4 oz cream cheese', stepText: 'Stir to spread the cream cheese flavor.' },
  { lineText: '1 cup flour', stepText: 'Pour into a greased and floured sponge roll tin.' },
])('adds nothing to a freshly adapted "$stepText"', ({ lineText, stepText }) => {
  const avoid: AvoidableTag[] = ['dairy', 'gluten'];
  expect(
    checkSample({ ...createStepSample(lineText, stepText), diet: { avoid } }, avoid),
  ).toBeNull();
});
