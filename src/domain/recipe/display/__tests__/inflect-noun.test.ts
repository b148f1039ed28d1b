import { inflectNoun } from '../inflect-noun';

it.each([
  { noun: 'bay leaves', expectedNoun: 'bay leaf' },
  { noun: 'tomatoes', expectedNoun: 'tomato' },
  { noun: 'cookies', expectedNoun: null },
])('gives $expectedNoun as the singular of "$noun"', ({ noun, expectedNoun }) => {
  expect(inflectNoun(noun, { qty: 2, qtyMax: null }, { qty: 1, qtyMax: null })).toBe(expectedNoun);
});
