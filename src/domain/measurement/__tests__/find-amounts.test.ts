import { findAmounts } from '../find-amounts';

const findAmountTexts = (text) => findAmounts(text).map(({ start, end }) => text.slice(start, end));

it('returns the position and value of an amount', () => {
  expect(findAmounts('Melt 2–3 tbsp of the butter')).toEqual([
    { start: 5, end: 13, amount: { qty: 2, qtyMax: 3, unit: 'tbsp' } },
  ]);
});

it.each([
  ['Add 100g sugar and 2 of the eggs', ['100g', '2']],
  ['Pour in half a cup of milk, then a tablespoon of oil', ['half a cup', 'a tablespoon']],
  ['Reserve 1 cup. Drain the rest', ['1 cup']],
])('finds the amounts in "%s"', (text, expectedTexts) => {
  expect(findAmountTexts(text)).toEqual(expectedTexts);
});

it.each([
  'Bake for 20 to 25 minutes',
  'Cook 2 more minutes',
  'Heat to 180 C or 350°F',
  'Use gas mark 4',
  'Line a 9x13 pan',
  'Cut into 2-inch cubes',
  'See step 3',
  'Add half the milk',
  'Fold in 1/3 of the whites',
])('finds no amount of food in "%s"', (text) => {
  expect(findAmounts(text)).toEqual([]);
});
