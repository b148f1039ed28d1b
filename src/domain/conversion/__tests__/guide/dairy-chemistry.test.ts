import { convertSketch, convertStep } from '@test/fixtures/conversion';

it.each([
  {
    title: 'Fresh cheese',
    lines: ['2 quarts milk', '3 tbsp vinegar'],
    steps: ['Heat the milk.', 'Add vinegar and let it separate.', 'Hang the curds in muslin.'],
    expectedFlag: 'soy milk will not curdle the same way',
  },
  {
    title: 'Plain yogurt',
    lines: ['1 quart milk'],
    steps: ['Warm the milk.', 'Incubate it overnight.'],
    expectedFlag: 'may stay thin when it is cultured',
  },
  {
    title: 'Chilled lime pie',
    lines: ['14 oz condensed milk', '½ cup lime juice'],
    steps: ['Stir the lime juice into the condensed milk.'],
    expectedFlag: 'Citrus juice thickens dairy condensed milk',
  },
  {
    title: 'Toffee spread',
    lines: ['14 oz condensed milk'],
    steps: ['Simmer the unopened can for three hours.'],
    expectedFlag: 'stays pale and thin',
  },
  {
    title: 'Gulab jamun',
    lines: ['1 cup milk powder'],
    steps: ['Sift the milk powder.'],
    expectedFlag: 'made of milk solids',
  },
  {
    title: 'Layered dessert',
    lines: ['1 box instant lemon pudding mix', '2 cups milk'],
    steps: ['Whisk the milk into the pudding.'],
    expectedFlag: 'Instant pudding stays runny',
  },
  {
    title: 'Flourless rolls',
    lines: ['2 cups mozzarella', '1 cup almond flour'],
    steps: ['Melt the mozzarella.', 'Knead it into a dough.'],
    expectedFlag: 'held together by stretchy dairy cheese',
  },
  {
    title: 'Lime posset',
    lines: ['2 cups heavy cream'],
    steps: ['Boil the cream.'],
    expectedFlag: 'acid curdles dairy cream',
  },
])('flags the dairy chemistry of "$title"', ({ expectedFlag, ...sketch }) => {
  expect(convertSketch(sketch).steps[0].flag).toContain(expectedFlag);
});

it('flags a filling that melted marshmallows set', () => {
  const { steps } = convertSketch({
    lines: ['20 marshmallows', '½ cup milk', '1 cup heavy cream'],
    steps: ['Melt the marshmallows in the milk.', 'Whip the cream and fold it in.'],
  });
  expect(steps[0].flag).toContain('The gelatin in marshmallows sets this filling');
});

it('does not flag pudding mix that goes into a batter', () => {
  const lines = ['1 box instant pudding mix', '1 cup milk', '2 cups flour'];
  expect(convertStep(lines, 'Beat the flour, pudding mix and milk.').flag).toBeNull();
});

it('flags the milk that the directions on a pudding package call for', () => {
  expect(
    convertStep(['1 box pudding mix'], 'Make the pudding as directed on the box.').flag,
  ).toContain('Pudding mix is made up with milk. Use soy milk');
});

it('notes the milk that instant potatoes may call for', () => {
  expect(
    convertStep(['2 cups potato flakes'], 'Make the potato flakes as directed on the box.').text,
  ).toContain('If the package calls for milk or butter, use soy milk and oil.');
});
