import { convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

import { toSingular } from '../rules/inflect-noun';

it('keeps the plural before words that a rule deletes', () => {
  const step = convertStep(['2 steaks'], 'Lay the steaks bone side down on a plate.');
  expect(step.text).toBe('Lay the portobellos on a plate.');
});

it('makes both foods of a pair singular', () => {
  expect(toSingular('pumpkin seeds and sunflower seeds')).toBe('pumpkin seed and sunflower seed');
});

it('drops the hyphen before "mixture"', () => {
  expect(convertStep(['1 cup milk'], 'Warm the milk-mixture.').text).toBe(
    'Warm the soy milk mixture.',
  );
});

it.each([
  { line: '4 oz ham', text: 'Add the shaved ham.', expected: 'Add the shaved vegan ham.' },
  {
    line: '2 cups marshmallows',
    text: 'Add the melted marshmallows.',
    expected: 'Add the melted vegan marshmallows.',
  },
])('keeps the participle in "$text"', ({ line, text, expected }) => {
  expect(convertStep([line], text).text).toBe(expected);
});

it('keeps "uncooked" for gluten-free pasta', () => {
  const step = convertStep(
    ['8 oz penne'],
    'Add the uncooked penne.',
    createAvoidPreferences('gluten'),
  );
  expect(step.text).toBe('Add the uncooked gluten-free penne.');
});

it.each(['warmed', 'folded'])('keeps "%s", which tells the portion', (participle) => {
  expect(convertStep(['4 oz ham'], `Add the ${participle} ham.`).text).toBe(
    `Add the ${participle} vegan ham.`,
  );
});

it('keeps a name that has no singular', () => {
  expect(toSingular('coconut aminos')).toBe('coconut aminos');
});

it('leaves the pronouns after an item inside a list', () => {
  const step = convertStep(
    ['2 eggs', '1 cup flour'],
    'Dip in flour, eggs and then in the coating. Let children wash their hands.',
  );
  expect(step.text).toContain('their hands');
});

it('keeps the plural before "oiled side down"', () => {
  expect(convertStep(['2 steaks'], 'Lay the steaks oil-side down.').text).toBe(
    'Lay the portobellos oil-side down.',
  );
});

it('puts the label before a flavor that follows a preposition', () => {
  const step = convertStep(
    ['4 tbsp butter', '1 lemon'],
    'Mash the butter and lemon. Top with lemon butter, and eat.',
  );
  expect(step.text).toContain('with vegan lemon butter,');
});

it.each(['curls', 'shavings'])('keeps the shape noun "%s" after an imitation', (shapeNoun) => {
  expect(convertStep(['2 oz white chocolate'], `Add the white chocolate ${shapeNoun}.`).text).toBe(
    `Add the vegan white chocolate ${shapeNoun}.`,
  );
});
