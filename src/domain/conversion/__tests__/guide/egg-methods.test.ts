import { convertSketch, formatComponents } from '@test/fixtures/conversion';

type Sketch = Parameters<typeof convertSketch>[0];

function joinFlags(sketch: Sketch): string {
  return convertSketch(sketch)
    .steps.map((step) => step.flag ?? '')
    .join('');
}

describe('a starch slurry that is baked without simmering', () => {
  it.each(['Bake in a water bath.', 'Bake gently until set.'])('is flagged at "%s"', (text) => {
    const flags = joinFlags({
      title: 'Maple meringue pudding',
      lines: ['3 eggs, separated', '1 cup milk', '1/2 cup sugar'],
      steps: ['Mix the yolks and milk.', text, 'Whip the egg whites and sugar to a meringue.'],
    });
    expect(flags).toContain('gentle baking will not set it');
  });
});

describe('an omelet method in a stir-fry', () => {
  const sketch = { title: 'Fried rice', lines: ['2 eggs, beaten', '2 cups cooked rice'] };

  it.each(['Add the eggs to a wok, tilting it.', 'Leave the eggs undisturbed in a hot wok.'])(
    'selects a batter for "%s"',
    (text) => {
      const { lines } = convertSketch({ ...sketch, steps: [text] });
      expect(formatComponents(lines[0])).toContain('6 tbsp chickpea flour');
    },
  );

  it('is flagged when the replacement is crumbled tofu', () => {
    const steps = ['Add the eggs to a wok. Lift the edges now and then.'];
    expect(joinFlags({ ...sketch, steps })).toContain('does not run or set');
  });
});

describe('a cake with whole and separated eggs', () => {
  const sketch = {
    title: 'Plum cake',
    lines: ['3 eggs', '3 eggs, separated', '2 cups flour', '1 cup sugar', '1 tsp baking powder'],
    steps: [
      'Mix the sugar with 3 whole eggs. Add 3 egg yolks and the flour.',
      'Whip 3 egg whites until stiff.',
      'Gently fold the white into the bowl, then bake.',
    ],
  };

  it('names a different replacement for each line', () => {
    const step = convertSketch(sketch).steps.find(({ text }) => text.startsWith('Mix the sugar'));
    expect(step.text).toBe(
      'Mix the sugar with the egg replacer. Add the coconut slurry and the flour.',
    );
  });

  it('rewrites the singular "white"', () => {
    expect(convertSketch(sketch).steps.at(-1).text).toBe(
      'Gently fold the aquafaba into the bowl, then bake.',
    );
  });
});

describe('pancakes and fritters', () => {
  const steps = ['Mix the eggs with the rest.', 'Fry spoonfuls of the batter.'];

  it.each([
    ['Cheese pancakes', ['2 eggs', '1 cup ricotta', '1 cup flour']],
    ['Corn fritters', ['2 eggs', '2 cups corn', '1/4 cup flour']],
    ['Oat pancakes', ['2 eggs', '1 banana', '1 cup oats']],
  ])('are flagged when egg sets them: %s', (title, lines) => {
    expect(joinFlags({ title, lines, steps })).toContain('most of the setting');
  });

  it('are not flagged when flour sets them', () => {
    const lines = ['2 eggs', '1 cup flour', '1 cup milk', '2 tsp baking powder'];
    expect(joinFlags({ title: 'Pancakes', lines, steps })).toBe('');
  });
});

it.each(['2 tbsp breast milk', '2 tbsp breast milk or formula'])(
  'does not replace "%s"',
  (line) => {
    const { steps } = convertSketch({ lines: [line], steps: ['Thin it with the breast milk.'] });
    expect(steps[0].text).toBe('Thin it with the breast milk.');
  },
);

it('reduces aquafaba before a hot syrup is made', () => {
  const { steps } = convertSketch({
    title: 'Meringue',
    lines: ['2 egg whites', '1 cup sugar'],
    steps: ['Boil the sugar to a syrup.', 'Whip it into the egg whites.', 'Dry in the oven.'],
  });
  expect(steps[0].text).toContain('reduced by a third');
});

describe('advice for a dish that is served warm', () => {
  it('does not prescribe a rest in the prep step', () => {
    const { steps } = convertSketch({
      title: 'Quiche',
      lines: ['4 eggs'],
      steps: ['Bake the eggs and serve hot.'],
    });
    expect(steps[0].text).toMatch(/softer than egg while hot and firms as it cools\.$/);
  });

  it('does not prescribe cooling in the flag', () => {
    const flags = joinFlags({
      title: 'Plum cake',
      lines: ['3 eggs', '3 cups flour', '1 cup sugar', '2 tsp baking powder'],
      steps: ['Mix the eggs with the rest.', 'Bake and serve warm.'],
    });
    expect(flags).toMatch(/fragile while warm, so handle it gently\.$/);
  });
});
