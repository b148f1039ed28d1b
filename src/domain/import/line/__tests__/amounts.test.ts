import { parseIngredientLine } from '../parse-ingredient-line';

it.each([
  ['1¾ cups rye flour', 1.75, 'cup', 'rye flour'],
  ['225g ricotta', 225, 'g', 'ricotta'],
  ['0,5 l cider', 0.5, 'l', 'cider'],
  ['2 T tahini', 2, 'tbsp', 'tahini'],
  ['2 t tahini', 2, 'tsp', 'tahini'],
  ['Two cups of oats', 2, 'cup', 'oats'],
  ['Half an onion', 0.5, null, 'onion'],
  ['a pinch of mace', 1, 'pinch', 'mace'],
  ['Handful of mint', null, 'handful', 'mint'],
  ['▢ 7 garlic cloves', 7, 'clove', 'garlic'],
])('reads the amount and name of "%s"', (text, qty, unit, name) => {
  expect(parseIngredientLine(text)).toMatchObject({ qty, unit, name, parseWarning: null });
});

it.each([
  ['Flour: 200 g', 200, 'g', 'Flour'],
  ['Milk 150ml', 150, 'ml', 'Milk'],
  ['Eggs x2', 2, null, 'Eggs'],
  ['Garlic - 3 cloves', 3, 'clove', 'Garlic'],
  ['Cream (1 cup)', 1, 'cup', 'Cream'],
  ['Topping: 50 g almonds', 50, 'g', 'almonds'],
])('reads the amount after the first words of "%s"', (text, qty, unit, name) => {
  expect(parseIngredientLine(text)).toMatchObject({ qty, unit, name });
});

it.each([
  ['5 to 6 figs', 5, 6],
  ['200g-250g spelt', 200, 250],
])('reads the range in "%s"', (text, qty, qtyMax) => {
  expect(parseIngredientLine(text)).toMatchObject({ qty, qtyMax });
});

it.each([
  ['¾ cup plus 2 tbsp kefir', 0.875, 'cup'],
  ['1 cup minus 2 tbsp kefir', 0.875, 'cup'],
  ['1 cup kefir plus 2 tbsp', 1.125, 'cup'],
  ['1 lb 4 oz brisket', 1.25, 'lb'],
  ['1 stick + 2 tbsp butter', 1.25, 'stick'],
])('totals the terms of "%s"', (text, qty, unit) => {
  expect(parseIngredientLine(text)).toMatchObject({ qty, unit, note: null });
});

it.each([
  '2 (14 oz) cans lentils',
  '2 14-ounce cans lentils',
  '2 x 14oz cans of lentils',
  '2-14 oz cans lentils',
  '2 cans (14 oz each) lentils',
  '2 cans lentils (14 oz)',
])('reads the package size in "%s"', (text) => {
  expect(parseIngredientLine(text)).toMatchObject({
    qty: 2,
    unit: 'can',
    name: 'lentils',
    packageSize: { qty: 14, unit: 'oz' },
    alternateAmount: null,
  });
});

it.each([
  '1 cup (240 ml) kefir',
  '1 cup/240ml kefir',
  '1 cup kefir (240 ml)',
  '1 cup kefir, about 240 ml',
  'kefir: 1 cup | 240 ml',
])('reads the dual measure in "%s"', (text) => {
  expect(parseIngredientLine(text)).toMatchObject({
    qty: 1,
    unit: 'cup',
    name: 'kefir',
    packageSize: null,
    alternateAmount: { qty: 240, unit: 'ml' },
  });
});

it('totals the dual measures of a sum', () => {
  expect(parseIngredientLine('1 cup (200 g) plus 2 tbsp (25 g) sugar').alternateAmount?.qty).toBe(
    225,
  );
});

it('ignores a dual measure that covers only one term of a sum', () => {
  expect(parseIngredientLine('1 cup (200 g) plus 2 tbsp sugar').alternateAmount).toBeNull();
});
