import { convertSketch, convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

it.each([
  'Butter and grill the slices.',
  'Flatten each one, butter, and fold.',
  'Lay it flat, then butter, but do not season.',
])('flags the verb in "%s" and does not rewrite it', (text) => {
  expect(convertStep(['2 tbsp butter'], text)).toMatchObject({
    text,
    flag: expect.stringContaining('This step says “butter”'),
  });
});

it('does not take "the butter" for the peanut butter', () => {
  expect(convertStep(['1 cup peanut butter'], 'Melt the butter.').flag).toContain('dairy');
});

it('does not take a basket made of a food for equipment', () => {
  expect(convertStep(['1 lettuce'], 'Pile it into parmesan baskets.').flag).toContain('dairy');
});

it('gives a caution for a batter that no line makes', () => {
  const step = convertStep(['1 eggplant'], 'Coat in batter.', createAvoidPreferences('gluten'));
  expect(step.caution).toBe('May contain gluten — check the label');
});

it('scans a line that ends in a colon and goes on after its label', () => {
  const { lines } = convertSketch(
    { lines: ['For the topping, chopped peanuts:'] },
    createAvoidPreferences('peanuts'),
  );
  expect(lines[0].state).not.toBe('unchanged');
});

it('reads "cheese slices" after a named cheese as that cheese', () => {
  const step = convertStep(
    ['6 slices fresh mozzarella cheese'],
    'Add tomato slices and mozzarella cheese slices.',
  );
  expect(step.text).toBe('Add tomato slices and vegan mozzarella slices.');
});

it.each([
  ['Top with one ice cream scoop.', 'Top with one vegan ice cream scoop.'],
  ['Use two ice cream scoops per bowl.', 'Use two vegan ice cream scoops per bowl.'],
  ['Float an ice cream scoop in it.', 'Float a vegan ice cream scoop in it.'],
])('reads the scoop in "%s" as a portion', (text, expectedText) => {
  expect(convertStep(['2 peaches'], text).text).toBe(expectedText);
});

it('flags fish slices that no line lists', () => {
  expect(convertStep(['2 cups rice'], 'Top with fish slices.').flag).toBe('Still uses fish.');
});

it.each([
  'Using an ice cream scoop, hollow them.',
  'With a small ice cream scoop, make balls.',
  'Flip with a fish slice.',
])('leaves the tool in "%s"', (text) => {
  expect(convertStep(['2 peaches'], text)).toMatchObject({ text, flag: null });
});

it('leaves a food term in a credit', () => {
  const text = 'Adapted from The Chicken Almanac.';
  expect(convertStep(['1 lb chicken breast'], text)).toMatchObject({ text, flag: null });
});

it('flags a food term in a proper name and does not rewrite it', () => {
  const text = 'Serve with my Smoky Chicken Chalupas.';
  expect(convertStep(['1 lb chicken breast'], text)).toMatchObject({
    text,
    flag: expect.stringContaining('This step says “chicken”'),
  });
});

it.each(['Halve the pumpkin and scoop the meat into a bowl.', 'Mash the pumpkin meat.'])(
  'flags the flesh of a vegetable in "%s" and does not rewrite it',
  (text) => {
    expect(convertStep(['1 pumpkin', '1 lb chicken breast'], text)).toMatchObject({
      text,
      flag: expect.stringContaining('This step says “meat”'),
    });
  },
);

it('flags a food word that opens a series of verbs', () => {
  const step = convertStep(['2 tbsp butter', '1 tsp sugar'], 'Butter, dust with sugar and fold.');
  expect(step.flag).toContain('This step says “butter”');
});

it('keeps a verb that is also a word of the line', () => {
  const step = convertStep(
    ['8 oz tri-color rotini'],
    'Toss to evenly color rotini.',
    createAvoidPreferences('gluten'),
  );
  expect(step.text).toBe('Toss to evenly color gluten-free rotini.');
});

it.each([
  'Add a few cookie dough scoops.',
  'Add a cheese board on the side.',
  'Serve with a cheese platter.',
])('rewrites or flags the food in "%s"', (text) => {
  expect(
    convertStep(['2 peaches'], text, createAvoidPreferences('gluten', 'dairy')),
  ).not.toMatchObject({ text, flag: null });
});

it.each(['Arrange on a cheese board.', 'Line a bread basket with a napkin.'])(
  'leaves the serving dish in "%s"',
  (text) => {
    expect(
      convertStep(['2 peaches'], text, createAvoidPreferences('gluten', 'dairy')),
    ).toMatchObject({ text, flag: null });
  },
);
