import { formatLineParts } from '../format-line';
import { parseIngredientLine } from '../parse-ingredient-line';

it.each([
  ['2 14-ounce cans lentils, drained', '2 (14 oz) cans', 'lentils, drained'],
  ['1 1/2 cups (360ml) kefir', '1½ cups (360 ml)', 'kefir'],
  ['about 2 heaped teaspoons miso', 'about 2 heaped tsp', 'miso'],
  ['Juice of 2 limes', 'Juice of 2', 'limes'],
  ['1 cup rinsed quinoa', '1 cup', 'rinsed quinoa'],
  ['1 can olives, large', '1 can', 'olives, large'],
  ['3 leeks (about 1 lb)', '3', 'leeks, about 1 lb'],
  ['2 cups beans (or 1 (15 oz) can)', '2 cups', 'beans, or 1 (15 oz) can'],
  ['Pinch of mace', '', 'Pinch of mace'],
])('formats "%s"', (text, amountText, descriptionText) => {
  expect(formatLineParts(parseIngredientLine(text))).toEqual({ amountText, descriptionText });
});

it('shows the quantity of a scaled copy', () => {
  expect(formatLineParts({ ...parseIngredientLine('1 cup kefir'), qty: 3 }).amountText).toBe(
    '3 cups',
  );
});
