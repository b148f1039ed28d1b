import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';

import { createLine, type Line } from '../../recipe-body';
import type { DisplayOptions } from '../adjust-amount';
import { getDisplayLine } from '../display-line';

const OIL = { qty: 0.75, qtyMax: null, unit: 'cup', name: 'olive oil', gramsPerCup: null };

function displayLine(text: string, options: Partial<DisplayOptions>, fields: Partial<Line> = {}) {
  const line = { ...createLine('line-1', parseIngredientLine(text)), ...fields };
  return getDisplayLine(line, { factor: 1, units: 'as-written', ...options });
}

function formatSource(...parameters: Parameters<typeof displayLine>) {
  const { amountText, descriptionText } = displayLine(...parameters).source;
  return `${amountText} ${descriptionText}`.trim();
}

it.each([
  { text: '⅓ cup milk', factor: 1, expectedText: '⅓ cup milk' },
  { text: '⅓ cup milk', factor: 3, expectedText: '1 cup milk' },
  { text: '¾ cup milk', factor: 0.5, expectedText: '6 tbsp milk' },
  { text: '⅛ tsp salt', factor: 0.5, expectedText: '1/16 tsp salt' },
  { text: '113 g butter', factor: 2, expectedText: '226 g butter' },
  { text: '3 eggs', factor: 0.5, expectedText: '1½ eggs' },
  { text: '1 large egg, beaten', factor: 2, expectedText: '2 large eggs, beaten' },
  { text: '2 eggs', factor: 0.5, expectedText: '1 egg' },
  { text: '2 peaches', factor: 0.5, expectedText: '1 peach' },
  { text: 'Juice of 1 lime', factor: 2, expectedText: 'Juice of 2 limes' },
  { text: '2–3 tbsp water', factor: 2, expectedText: '4–6 tbsp water' },
  { text: '1 cup (240 ml) milk', factor: 2, expectedText: '2 cups (480 ml) milk' },
  { text: '1 (14 oz) can tomatoes', factor: 2, expectedText: '2 (14 oz) cans tomatoes' },
  { text: '2 onions (about 1 lb)', factor: 2, expectedText: '4 onions, about 2 lb' },
  { text: '6 shallots (about ¾ cup)', factor: 0.5, expectedText: '3 shallots, about 6 tbsp' },
  { text: 'salt, to taste', factor: 3, expectedText: 'salt, to taste' },
])('scales "$text" by $factor', ({ text, factor, expectedText }) => {
  expect(formatSource(text, { factor })).toBe(expectedText);
});

it.each([
  { text: '2 cups flour', gramsPerCup: 125, expectedText: '250 g flour' },
  { text: '1 cup milk', gramsPerCup: null, expectedText: '240 ml milk' },
  { text: '1 cup (140 g) flour', gramsPerCup: 125, expectedText: '140 g flour' },
  { text: '2 tsp sugar', gramsPerCup: 200, expectedText: '2 tsp sugar' },
  { text: '113 g butter', gramsPerCup: 227, expectedText: '113 g butter' },
  { text: '2 sticks butter', gramsPerCup: 227, expectedText: '225 g butter' },
  { text: '2 sticks celery', gramsPerCup: 100, expectedText: '2 sticks celery' },
  { text: '1 (14 oz) can tomatoes', gramsPerCup: null, expectedText: '1 (395 g) can tomatoes' },
  {
    text: '4 salmon fillets (about 6 oz each)',
    gramsPerCup: null,
    expectedText: '4 salmon fillets, about 170 g each',
  },
])('shows "$text" in metric units', ({ text, gramsPerCup, expectedText }) => {
  expect(formatSource(text, { units: 'metric' }, { gramsPerCup })).toBe(expectedText);
});

it.each([
  { text: '250 g flour', gramsPerCup: 125, expectedText: '2 cups flour' },
  { text: '450 g beef', gramsPerCup: null, expectedText: '1 lb beef' },
  { text: '30 ml oil', gramsPerCup: null, expectedText: '2 tbsp oil' },
  { text: '28 g (2 tbsp) butter', gramsPerCup: null, expectedText: '2 tbsp (28 g) butter' },
  { text: '1 cup (140 g) flour', gramsPerCup: 125, expectedText: '1 cup (140 g) flour' },
])('shows "$text" in US units', ({ text, gramsPerCup, expectedText }) => {
  expect(formatSource(text, { units: 'us' }, { gramsPerCup })).toBe(expectedText);
});

it('scales and converts a replacement', () => {
  const { replacements } = displayLine(
    '1 cup butter',
    { factor: 2, units: 'metric' },
    { components: [OIL] },
  );
  expect(replacements).toEqual([{ amountText: '360 ml', descriptionText: 'olive oil' }]);
});

it('does not scale a replacement that is given per unit of the original', () => {
  const fields = { components: [OIL], basisLabel: 'per 1 cup of butter' };
  expect(displayLine('butter', { factor: 3 }, fields).replacements[0]?.amountText).toBe('¾ cup');
});

it.each([
  { text: '1 cup sugar, reserving 2 tbsp', expectedAmounts: ['2 tbsp'] },
  { text: '1 cup stock (or 1 tsp paste in 1 cup water)', expectedAmounts: ['1 tsp', '1 cup'] },
  { text: '11/2 cups flour', expectedAmounts: ['11/2'] },
  { text: 'pinch of salt', expectedAmounts: ['pinch'] },
  { text: '1 cup 2% milk', expectedAmounts: [] },
  { text: '2 cups flour, plus 2 tbsp for dusting', expectedAmounts: [] },
  { text: 'salt, to taste', expectedAmounts: [] },
])('lists the amounts that it cannot scale in "$text"', ({ text, expectedAmounts }) => {
  expect(displayLine(text, { factor: 2 }).unscaledAmounts).toEqual(expectedAmounts);
});
