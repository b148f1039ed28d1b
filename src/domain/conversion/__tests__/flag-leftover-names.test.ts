import { convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

it.each([
  {
    line: '1 lb arctic char',
    text: 'Lay char in the dish.',
    expectedText: 'Lay tofu in the dish.',
  },
  {
    line: '4 chicken cutlets',
    text: 'Dip a cutlet in the oil.',
    expectedText: 'Dip a piece of tofu in the oil.',
  },
])('replaces the short name in "$text"', ({ line, text, expectedText }) => {
  expect(convertStep([line], text).text).toBe(expectedText);
});

it.each([
  {
    line: '1 lb ground buffalo',
    text: 'Mix in buffalo.',
    expectedFlag: 'This step says “buffalo”. If it means the food, use plant-based mince.',
  },
  {
    line: '4 oz panela cheese',
    text: 'Fill with beans and panela.',
    expectedFlag: 'This step says “panela”. If it means the food, use tofu.',
  },
])('flags a word of the replaced line "$line"', ({ line, text, expectedFlag }) => {
  expect(convertStep([line], text).flag).toBe(expectedFlag);
});

it('flags a word of a line in review', () => {
  const step = convertStep(
    ['6 hazelnut tuiles'],
    'Crush the tuiles.',
    createAvoidPreferences('nuts'),
  );
  expect(step.flag).toBe('Still uses tuiles, which contain nuts.');
});

it.each([
  { lines: ['2 cups beef stock'], text: 'Set a stock pot on the stove.' },
  { lines: ['1 cup cheddar cheese'], text: 'Rinse the cheese grater.' },
  { lines: ['2 tbsp honey'], text: 'Boil to the consistency of honey.' },
  { lines: ['1 cup clam juice', '1 tbsp lime juice'], text: 'Strain the juice of a lime.' },
])('does not flag "$text"', ({ lines, text }) => {
  expect(convertStep(lines, text).flag).toBeNull();
});

it('flags a cut of a whole bird that is in review', () => {
  expect(convertStep(['1 whole turkey'], 'Rub the thighs with salt.').flag).toContain('meat');
});

it('does not take a hyphenated pair of foods for a color', () => {
  const step = convertStep(
    ['1 cup butter', '1 cup brown sugar'],
    'Stir the butter-brown sugar mixture.',
  );
  expect(step.text).toContain('vegan butter');
});

it.each([
  'Raisins, cherries, and chocolate kisses',
  'Whipped cream, raisins, cherries, and chocolate kisses',
])('flags the short name of the last item of "%s" with its own replacement', (line) => {
  const step = convertStep(
    [line],
    'Decorate with raisins and kisses.',
    createAvoidPreferences('dairy', 'eggs', 'nuts', 'peanuts'),
  );
  expect(step.flag).toBe(
    'This step says “kisses”. If it means the food, use allergy-friendly chocolate.',
  );
});
