import { convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

const NO_NUTS = createAvoidPreferences('nuts');

describe('a plural replacement of a singular food', () => {
  const rewriteText = (text) =>
    convertStep(['1 cup chopped walnut', '1 leek', '1 tbsp oil'], text, NO_NUTS).text;

  it.each([
    {
      text: 'Warm the walnut and let it cool.',
      expected: 'Warm the pumpkin seeds and let them cool.',
    },
    {
      text: 'Stir the walnut in the oil until it is hot.',
      expected: 'Stir the pumpkin seeds in the oil until they are hot.',
    },
    { text: 'Do not add too much walnut.', expected: 'Do not add too many pumpkin seeds.' },
    {
      text: 'Stir the walnut, ensuring it is coated.',
      expected: 'Stir the pumpkin seeds, ensuring they are coated.',
    },
    {
      text: 'Stir the walnut so that it cools.',
      expected: 'Stir the pumpkin seeds so that they cool.',
    },
    { text: 'Warm the walnut. Let it cool.', expected: 'Warm the pumpkin seeds. Let them cool.' },
    {
      text: 'Wait until the walnut is hot and smells sweet.',
      expected: 'Wait until the pumpkin seeds are hot and smell sweet.',
    },
  ])('changes the number in "$text"', ({ text, expected }) => {
    expect(rewriteText(text)).toBe(expected);
  });

  it.each([
    'and bring it to a boil.',
    'and stir; it is key to keep going.',
    'and wait; it will take a while.',
    'and stir in the leek until it wilts.',
    'and cover the pan until it is hot.',
  ])('keeps the "it" of "%s"', (ending) => {
    expect(rewriteText(`Add the walnut ${ending}`)).toBe(`Add the pumpkin seeds ${ending}`);
  });
});

describe('a mass noun in the place of a plural', () => {
  it.each([
    { text: 'Season the thighs. Lift them out.', expected: 'Season the tofu. Lift it out.' },
    {
      text: 'Lift the thighs with tongs and drain them.',
      expected: 'Lift the tofu with tongs and drain it.',
    },
    {
      text: 'Put the thighs in bowls and cover them.',
      expected: 'Put the tofu in bowls and cover them.',
    },
    {
      text: 'Wait until the thighs are hot and start to sizzle.',
      expected: 'Wait until the tofu is hot and starts to sizzle.',
    },
    {
      text: 'Wait until the thighs are hot and serve.',
      expected: 'Wait until the tofu is hot and serve.',
    },
    {
      text: 'Season the thighs and top each with dill.',
      expected: 'Season the tofu and top each piece with dill.',
    },
    { text: 'Dip the thighs, one at a time.', expected: 'Dip the tofu, one piece at a time.' },
    {
      text: 'Wait until the thighs are hot, dry, and look crisp.',
      expected: 'Wait until the tofu is hot, dry, and looks crisp.',
    },
    {
      text: 'Dry the thighs and season each one.',
      expected: 'Dry the tofu and season each piece.',
    },
    { text: 'Add a few thighs.', expected: 'Add a few pieces of tofu.' },
    { text: 'Add the second chicken thigh.', expected: 'Add the second piece of tofu.' },
  ])('keeps "$text" grammatical', ({ text, expected }) => {
    expect(convertStep(['4 chicken thighs'], text).text).toBe(expected);
  });
});

it.each([
  { text: 'Stir in another egg.', expected: 'Stir in more flax mixture.' },
  { text: 'Do not add too many eggs.', expected: 'Do not add too much flax mixture.' },
  { text: 'Stir in an egg.', expected: 'Stir in some flax mixture.' },
  { text: 'Stir in the last egg.', expected: 'Stir in the last portion of flax mixture.' },
  {
    text: 'Add the eggs, stirring until each is mixed in.',
    expected: 'Add the flax mixture, stirring until each addition is mixed in.',
  },
])('does not count a spooned replacement in "$text"', ({ text, expected }) => {
  expect(convertStep(['3 eggs'], text).text).toBe(expected);
});

it('puts a plural replacement in the singular before a dish', () => {
  expect(convertStep(['1 cup pecans'], 'Snap the pecan toffee.', NO_NUTS).text).toBe(
    'Snap the pumpkin seed toffee.',
  );
});

it.each([
  {
    lines: ['1 cup chopped walnut'],
    text: 'Now the walnut needs to cool.',
    expected: 'Now the pumpkin seeds need to cool.',
  },
  {
    lines: ['2 eggs'],
    text: 'Stir until lumps remain but most of the eggs are mixed in.',
    expected: 'Stir until lumps remain but most of the flax mixture is mixed in.',
  },
  {
    lines: ['1 cup rice', '1 cup turkey broth', '1 cup chicken broth'],
    text: 'Simmer until the rice softens and the turkey broth and chicken broth are absorbed.',
    expected: 'Simmer until the rice softens and the vegetable broth is absorbed.',
  },
])('conjugates the verb of the subject in "$text"', ({ lines, text, expected }) => {
  expect(convertStep(lines, text, { ...NO_NUTS, eatingStyle: 'vegan' }).text).toBe(expected);
});

it.each([
  {
    text: 'Add the eggs. Layer the leek and rice, making two layers of each.',
    expected: 'Add the flax mixture. Layer the leek and rice, making two layers of each.',
  },
  {
    text: 'Add the eggs, stirring after each.',
    expected: 'Add the flax mixture, stirring after each addition.',
  },
])('adds "addition" only to an "each" that counts additions: "$text"', ({ text, expected }) => {
  expect(convertStep(['2 eggs'], text).text).toBe(expected);
});
