import { formatMeasurement } from '../format-measurement';

it.each([
  [1 / 3, null, 'cup', '⅓ cup'],
  [1.5, null, 'cup', '1½ cups'],
  [1 / 16, null, 'tsp', '1/16 tsp'],
  [113, null, 'g', '113 g'],
  [1.5, null, 'kg', '1.5 kg'],
  [7.6, null, 'oz', '7.6 oz'],
  [1, 2, 'pinch', '1–2 pinches'],
  [2, null, null, '2'],
  [null, null, 'pinch', 'pinch'],
  [null, null, null, ''],
])('formats %s to %s %s as "%s"', (qty, qtyMax, unit, expectedText) => {
  expect(formatMeasurement({ qty, qtyMax, unit })).toBe(expectedText);
});
