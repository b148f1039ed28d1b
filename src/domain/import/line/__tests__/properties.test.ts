import * as fc from 'fast-check';

import { formatLineParts } from '../format-line';
import { getLineFields, parseLineFields } from '../line-fields';
import { parseIngredientLine } from '../parse-ingredient-line';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };
const AMOUNT_TOKENS = [
  '2',
  '1½',
  '3/4',
  '2-3',
  '11/2',
  '100g',
  'cups',
  'tbsp',
  'cans',
  '(14 oz)',
  '9-inch',
];
const PUNCTUATION = [',', '(', ')', ':', ';', '-', '/'];
const WORDS = [
  'peanuts',
  'milk',
  'crème',
  'large',
  'heaped',
  'about',
  'optional',
  'drained',
  'chopped',
  'juice',
  'for',
  'fresh',
];

const lineTexts = fc
  .tuple(
    fc.array(fc.constantFrom(...AMOUNT_TOKENS), { maxLength: 3 }),
    fc.array(fc.constantFrom(...WORDS, ...PUNCTUATION, ...AMOUNT_TOKENS), { maxLength: 8 }),
  )
  .map((parts) => parts.flat().join(' ').replaceAll(' ,', ','));

const listWords = (text) =>
  text
    .split(/[^a-zè]+/)
    .filter((word) => WORDS.includes(word))
    .sort();

it.each([
  { output: 'editable fields', getTexts: getLineFields },
  { output: 'formatted line', getTexts: formatLineParts },
])('keeps every word in the $output', ({ getTexts }) => {
  fc.assert(
    fc.property(lineTexts, (text) => {
      const outputText = Object.values(getTexts(parseIngredientLine(text))).join(' ');
      expect(listWords(outputText)).toEqual(listWords(text));
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns the same values from unedited fields', () => {
  fc.assert(
    fc.property(lineTexts, (text) => {
      const line = parseIngredientLine(text);
      const fields = getLineFields(line);
      expect(getLineFields(parseLineFields(fields, line))).toEqual(fields);
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives any text a positive quantity or none', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123/.,-½ ()%xgl') });
  fc.assert(
    fc.property(texts, (text) => {
      expect(parseIngredientLine(text).qty ?? 1).toBeGreaterThan(0);
    }),
    PROPERTY_OPTIONS,
  );
});
