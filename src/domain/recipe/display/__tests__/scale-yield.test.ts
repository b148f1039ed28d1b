import { scaleYield } from '../scale-yield';

it.each([
  { text: 'Serves 4', factor: 2, expectedText: 'Serves 8' },
  { text: 'Serves 4-6', factor: 0.5, expectedText: 'Serves 2–3' },
  { text: 'Makes about 12 large muffins', factor: 3, expectedText: 'Makes about 36 large muffins' },
  { text: '2 dozen cookies', factor: 2, expectedText: '48 cookies' },
  { text: 'Makes 1 loaf', factor: 2, expectedText: 'Makes 2 loaves' },
  { text: '1 loaf', factor: 0.5, expectedText: '½ loaf' },
])('scales "$text" by $factor', ({ text, factor, expectedText }) => {
  expect(scaleYield(text, factor)).toBe(expectedText);
});

it.each([
  'Makes one 9-inch cake',
  '9 inch pie',
  '9x13 pan',
  '1 loaf (10 slices)',
  'Serves 4 as a main or 6 as a side',
  '1 loaf of bread',
  'A crowd',
])('keeps "%s" and adds the factor', (text) => {
  expect(scaleYield(text, 2)).toBe(`${text} (2×)`);
});
