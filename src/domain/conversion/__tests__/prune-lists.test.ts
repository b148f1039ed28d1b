import { convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

const NO_NUTS = createAvoidPreferences('nuts');
const LINES = ['1 cup walnuts', '½ cup pecans', '1 cup jam'];

it.each(['Add 1 cup walnuts and ½ cup pecans.', 'Add 1 cup walnuts and the pecans.'])(
  'keeps both amounts of one replacement in "%s"',
  (text) => {
    expect(convertStep(LINES, text, NO_NUTS).text).toBe(
      'Add 1 cup pumpkin seeds and another ½ cup pumpkin seeds.',
    );
  },
);

it('keeps a food that the author repeats', () => {
  expect(convertStep(LINES, 'Layer walnuts, jam, walnuts and jam.', NO_NUTS).text).toBe(
    'Layer pumpkin seeds, jam, pumpkin seeds and jam.',
  );
});

it.each(['Chop the walnuts and pecans together.', 'Chop together the walnuts and pecans.'])(
  'drops "together" with the second food of "%s"',
  (text) => {
    expect(convertStep(LINES, text, NO_NUTS).text).toBe('Chop the pumpkin seeds.');
  },
);

it('measures a listed food that repeats the replacement before it', () => {
  expect(
    convertStep(
      ['1 cup walnuts', '2 tbsp pumpkin seeds'],
      'Add ½ cup walnuts and pumpkin seeds.',
      NO_NUTS,
    ).text,
  ).toBe('Add ½ cup pumpkin seeds and another 2 tbsp pumpkin seeds.');
});

it('puts the verb of a list that shrinks to one food in the singular', () => {
  expect(
    convertStep(['1 lb ground beef', '1 lb ground pork'], 'Stir until the beef and pork are hot.')
      .text,
  ).toBe('Stir until the plant-based mince is hot.');
});

it('does not add up the two sides of a choice', () => {
  expect(convertStep(LINES, 'Add ½ cup walnuts or pecans.', NO_NUTS).text).toBe(
    'Add ½ cup pumpkin seeds.',
  );
});
