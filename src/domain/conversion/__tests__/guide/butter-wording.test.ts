import { convertStep } from '@test/fixtures/conversion';

const LINES = ['½ cup butter', '1 leek'];

describe('"butter" as a verb', () => {
  it.each([
    { text: 'Butter 10x6x2-inch metal pan.', expected: 'Grease 10x6x2-inch metal pan.' },
    {
      text: 'Thickly butter eight tiny ramekins.',
      expected: 'Thickly grease eight tiny ramekins.',
    },
    { text: 'Butter or grease a wide dish.', expected: 'Grease a wide dish.' },
    { text: 'Butter, flour and line a deep tin.', expected: 'Grease, flour and line a deep tin.' },
  ])('greases the bakeware in "$text"', ({ text, expected }) => {
    expect(convertStep(LINES, text)).toMatchObject({ text: expected, flag: null });
  });

  it.each([
    { text: 'Butter hot corn cobs.', expected: 'Spread vegan butter on hot corn cobs.' },
    { text: 'Cool and butter each half.', expected: 'Cool and spread vegan butter on each half.' },
    {
      text: 'Butter the tops with the butter.',
      expected: 'Spread the tops with the vegan butter.',
    },
    { text: 'Stack them, buttering each.', expected: 'Stack them, brushing vegan butter on each.' },
  ])('puts the replacement on the food in "$text"', ({ text, expected }) => {
    expect(convertStep(LINES, text).text).toBe(expected);
  });

  it.each([
    { text: 'Butter must stay cold.', expected: 'Vegan butter must stay cold.' },
    {
      text: 'Add salt and butter 1 cube at a time to the bowl.',
      expected: 'Add salt and vegan butter 1 cube at a time to the bowl.',
    },
  ])('reads the word as a noun in "$text"', ({ text, expected }) => {
    expect(convertStep(LINES, text).text).toBe(expected);
  });

  it('names the replacement for a buttered side', () => {
    expect(convertStep(LINES, 'Lay each one buttered side up.').text).toBe(
      'Lay each one vegan butter side up.',
    );
  });
});

describe('browning', () => {
  it.each([
    'Melt the butter in a small pan until it starts to brown.',
    'Swirl until the butter turns a deep amber.',
    'Heat the butter, swirling often, until golden brown.',
    'Pour in the brown butter.',
    'Cook the butter for 4 minutes, or until the solids turn golden.',
    'Melt the butter and skim off the foam.',
  ])('flags "%s"', (text) => {
    expect(convertStep(LINES, text).flag).toContain('will not brown or clarify');
  });

  it.each(['Brown the leek with the butter.', 'Fry the leek in the butter until golden.'])(
    'does not flag another food that browns in "%s"',
    (text) => {
      expect(convertStep(LINES, text).flag).toBeNull();
    },
  );
});

it.each([
  { text: 'Melt the butter or margarine.', expected: 'Melt the vegan butter.' },
  { text: 'Spoon on the sage butter.', expected: 'Spoon on the vegan sage butter.' },
])('rewrites the whole name in "$text"', ({ text, expected }) => {
  expect(convertStep(LINES, text).text).toBe(expected);
});

it('does not wait for oil to foam', () => {
  expect(
    convertStep(['2 tbsp butter or olive oil'], 'Heat the butter until the foam dies down.').text,
  ).toBe('Heat the olive oil until hot.');
});

it('keeps the oil that butter is melted with', () => {
  expect(convertStep([...LINES, '1 tbsp olive oil'], 'Melt butter with olive oil.').text).toBe(
    'Melt vegan butter with olive oil.',
  );
});

it.each([
  'Melt the butter; cook until lightly browned.',
  'Melt the butter. Swirl until it foams and brown bits show.',
])('flags browning in a clause that does not name the butter: "%s"', (text) => {
  expect(convertStep(['1/2 cup butter', '1 tsp vanilla'], text).flag).toContain('will not brown');
});

it.each([
  {
    text: 'Press it flat with hands well buttered.',
    expected: 'Press it flat with hands well greased.',
  },
  { text: 'Fold the buttered edges inward.', expected: 'Fold the coated edges inward.' },
])('rewrites the participle in "$text"', ({ text, expected }) => {
  expect(convertStep(LINES, text).text).toBe(expected);
});
