import { findUnit } from '../units';

it.each([
  ['Tablespoons', 'tbsp'],
  ['tbsp.', 'tbsp'],
  ['T', 'tbsp'],
  ['t', 'tsp'],
  ['fl. oz.', 'fl oz'],
  ['cup(s)', 'cup'],
  ['mL', 'ml'],
  ['lbs', 'lb'],
  ['leaves', 'leaf'],
  ['pkg', 'package'],
])('finds the unit spelled "%s"', (text, expectedId) => {
  expect(findUnit(text)?.id).toBe(expectedId);
});

it.each(['', 'large', 'constructor'])('finds no unit for "%s"', (text) => {
  expect(findUnit(text)).toBeNull();
});
