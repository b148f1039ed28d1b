import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';
import { createLine } from '@domain/recipe/recipe-body';

import { applyLineReading } from '../apply-line-reading';

const FLOUR_FIELDS = { quantity: '200', unit: 'g', name: 'rye flour', note: 'sifted' };

function createUnsureLine(text: string) {
  return createLine('line-1', { ...parseIngredientLine(text), parseWarning: 'Check this line.' });
}

it('takes a reading that only splits the line', () => {
  const line = applyLineReading(createUnsureLine('sifted 200g rye flour'), FLOUR_FIELDS);

  expect(line).toMatchObject({ qty: 200, unit: 'g', name: 'rye flour', note: 'sifted' });
});

it('keeps the text as written and its warning', () => {
  const line = applyLineReading(createUnsureLine('sifted 200g rye flour'), FLOUR_FIELDS);

  expect(line).toMatchObject({ raw: 'sifted 200g rye flour', parseWarning: 'Check this line.' });
});

it.each([
  { fault: 'adds a word', change: { name: 'dark rye flour' } },
  { fault: 'drops a word', change: { name: 'flour' } },
  { fault: 'changes the number', change: { quantity: '20' } },
  { fault: 'changes the unit', change: { unit: 'kg' } },
  { fault: 'has no name', change: { name: '', note: 'sifted rye flour' } },
])('discards a reading that $fault', ({ change }) => {
  const line = createUnsureLine('sifted 200g rye flour');

  expect(applyLineReading(line, { ...FLOUR_FIELDS, ...change })).toBe(line);
});

it.each([
  { text: '11/2 cups milk', quantity: '1 1/2', note: '' },
  { text: '1A cups milk', quantity: '1', note: 'A' },
])('discards a guess at the quantity of "$text"', ({ text, quantity, note }) => {
  const line = createUnsureLine(text);

  expect(applyLineReading(line, { quantity, unit: 'cups', name: 'milk', note })).toBe(line);
});

it('discards a reading that turns "T" into "t"', () => {
  const line = createUnsureLine('1 T SALT');

  expect(applyLineReading(line, { quantity: '1', unit: 't', name: 'salt', note: '' })).toBe(line);
});
