import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { parseLineFields } from '@domain/import/line/line-fields';

import { scanLine } from '../detect-conflicts';
import { detectInText, getConflictTags, scanText } from './scan-text';

it.each([
  ['1 cup oat milk (or whole)', 'dairy'],
  ['Vegan butter, or regular', 'dairy'],
  ['1 flax egg (or a real one)', 'eggs'],
  ['2 cups rice flour (or all-purpose)', 'gluten'],
] as const)('warns of the choice without a noun in "%s"', (text, tag) => {
  expect(detectInText(text, [tag]).caution).toBe(`May contain ${tag} — check the label`);
});

it.each([
  ['2 cups milky tea', 'dairy'],
  ['4 herb-crusted lamb chops', 'gluten'],
  ['1 chicken breast, floured and fried', 'gluten'],
  ['6 grain-free tortillas', 'nuts'],
  ['2 tbsp peanut butter substitute', 'soy'],
  ['200 g vegetarian chicken', 'eggs'],
] as const)('warns of the tag that the qualifier in "%s" suggests', (text, tag) => {
  expect(detectInText(text, [tag]).caution).toBe(`May contain ${tag} — check the label`);
});

it('applies a participle that stands apart from its food', () => {
  expect(getConflictTags('2 corn cobs, grilled and buttered')).toEqual(['dairy']);
});

it('ignores a negated participle', () => {
  expect(getConflictTags('2 corn cobs, grilled, not buttered')).toEqual([]);
});

it('keeps a food whose participle alone is negated', () => {
  expect(getConflictTags('1 cup non-homogenized milk')).toEqual(['dairy']);
});

it('applies a qualifier in brackets that only a preparation follows', () => {
  expect(getConflictTags('50 g butter (vegan), softened')).toEqual([]);
});

it.each(['1 tbsp zorblat seasoning', '1 pint Zorblat ice cream', '8 zorblat cookies'])(
  'does not vouch for the unknown variety of a mixed product in "%s"',
  (text) => {
    expect(scanText(text).isRecognized).toBe(false);
  },
);

it.each([
  ['unit', { quantity: '2', unit: 'eggs', name: 'beaten', note: '' }],
  ['note', { quantity: '1', unit: 'cup', name: 'rice', note: 'fried with egg' }],
])('finds a food that is typed in the %s field', (_field, fields) => {
  const { matches } = scanLine(parseLineFields(fields), getBundledGuideIndex());
  expect(matches.flatMap((match) => match.tags)).toEqual(['eggs']);
});
