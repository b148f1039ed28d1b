import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';
import { createRecipeFixture, TOAST_SAMPLE } from '@test/fixtures/recipes/create-recipe-fixture';

import { formatRecipeText } from '../format-recipe-text';
import { createLine, createStep, type Line, type Step } from '../recipe-body';

const FLAX = { qty: 2, qtyMax: null, unit: 'tbsp', name: 'ground flaxseed', gramsPerCup: null };
const WATER = { ...FLAX, qty: 6, name: 'water' };

function formatReviewed(lineFields: Partial<Line>, steps: Step[] = []) {
  const lines = [{ ...createLine('line-1', parseIngredientLine('2 eggs')), ...lineFields }];
  const reviewed = { groups: [{ id: 'group-1', name: '', lines }], steps };
  return formatRecipeText(createRecipeFixture(TOAST_SAMPLE, { reviewed }));
}

it('lays out the title, groups, numbered steps, source and safety line', () => {
  const recipe = createRecipeFixture({
    text: 'Toast\nServes 2\nIngredients\n2 slices bread\nFor the top:\n1 tbsp jam\nDirections\n1. Toast the bread.\n2. Spread the jam.',
    sourceUrl: 'https://example.com/toast',
  });
  expect(formatRecipeText(recipe)).toBe(`Toast
Not adapted
Serves 2

Ingredients
- 2 slices bread

For the top:
- 1 tbsp jam

Directions
1. Toast the bread.
2. Spread the jam.

Source: https://example.com/toast

Review before cooking; check labels and cross-contact.`);
});

it('lists every component of a replacement', () => {
  expect(formatReviewed({ state: 'replaced', components: [FLAX, WATER] })).toContain(
    '- 2 tbsp ground flaxseed + 6 tbsp water (instead of 2 eggs)',
  );
});

it('labels amounts that are per unit of the original', () => {
  expect(
    formatReviewed({ state: 'replaced', components: [FLAX], basisLabel: 'per 1 egg' }),
  ).toContain('- 2 tbsp ground flaxseed, per 1 egg (instead of 2 eggs)');
});

it('says which line is left out', () => {
  expect(formatReviewed({ state: 'replaced' })).toContain('- Leave out: 2 eggs');
});

it('puts a review reason under its line', () => {
  expect(formatReviewed({ state: 'review', reviewReason: 'Contains eggs.' })).toContain(
    '- 2 eggs\n   Needs review: Contains eggs.',
  );
});

it('puts a caution under its line', () => {
  expect(formatReviewed({ caution: 'Check the label' })).toContain(
    '- 2 eggs\n   Note: Check the label',
  );
});

it('puts a flag under its step', () => {
  const step = createStep({ id: 'step-1', n: 1, text: 'Poach them.', flag: 'Still uses eggs.' });
  expect(formatReviewed({}, [step])).toContain('1. Poach them.\n   Needs review: Still uses eggs.');
});

it('omits the Directions heading without steps', () => {
  expect(formatReviewed({})).not.toContain('Directions');
});
