import { parseIngredientLine } from '../parse-ingredient-line';

it.each([
  { text: '1/2 cupmilk', expected: { qty: 0.5, unit: 'cup', name: 'milk' } },
  { text: '1 cupsour cream', expected: { qty: 1, unit: 'cup', name: 'sour cream' } },
  { text: '2 1/2 tablespoonshoney', expected: { qty: 2.5, unit: 'tbsp', name: 'honey' } },
])('separates the unit from the food in "$text"', ({ text, expected }) => {
  expect(parseIngredientLine(text)).toMatchObject(expected);
});

it.each(['1 cupcake', '1 teaspoonful salt', '2 cupsful rice'])('leaves "%s" whole', (text) => {
  expect(parseIngredientLine(text).raw).toBe(text);
});
