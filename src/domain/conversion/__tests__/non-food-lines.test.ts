import { convertSketch, createAvoidPreferences } from '@test/fixtures/conversion';

const GLUTEN_FREE = createAvoidPreferences('gluten');

describe('a heading without a colon', () => {
  const pavlova = {
    lines: ['Meringue', '4 egg whites', '1 cup sugar', 'Berry Filling', '2 cups raspberries'],
    steps: ['Pile the raspberries on the meringue.'],
  };

  it('gets no swap', () => {
    expect(convertSketch(pavlova).lines[0].state).toBe('unchanged');
  });

  it('gets no preparation step', () => {
    const texts = convertSketch(pavlova).steps.map(({ text }) => text);
    expect(texts.join(' ')).not.toContain('2 hours');
  });

  it('names the conflict of a bought product', () => {
    expect(convertSketch(pavlova).lines[0].caution).toBe(
      'Made from the lines below — if you buy it instead, it contains eggs',
    );
  });

  it('may stand in the middle of the list', () => {
    const lines = ['4 apples', 'Pie Crust', '2 cups flour', '1 cup butter'];
    expect(convertSketch({ lines }, GLUTEN_FREE).lines[1].state).toBe('unchanged');
  });
});

describe('a food without a quantity', () => {
  it.each([
    ['no later line has its tags', ['1 egg', 'Pie Crust', '4 apples', '1 cup sugar'], 1],
    ['the flour is too little', ['1 egg', 'Pie Crust', '4 apples', '2 tbsp flour'], 1],
    ['it is bought', ['1 egg', 'Frozen pie crust', '4 apples', '1/2 cup flour'], 1],
    ['it opens a list without headings', ['Pastry dough', '4 apples', '1/2 cup flour'], 0],
  ])('is replaced when %s', (_, lines, lineIndex) => {
    expect(convertSketch({ lines }, GLUTEN_FREE).lines[lineIndex].state).toBe('replaced');
  });
});

it.each([
  'Ice cream scoop',
  'A small ice cream scoop',
  '18 cupcake paper muffin cases',
  "1 cup hot sauce, such as Frank's",
])('raises no alarm for "%s"', (line) => {
  const { lines } = convertSketch({ lines: [line] }, { ...GLUTEN_FREE, eatingStyle: 'vegan' });
  expect(lines[0]).toMatchObject({ state: 'unchanged', caution: null });
});

it.each([
  '2 ice cream scoops',
  'Ice cream scoops',
  'Vanilla ice cream scoop',
  '1 sponge cake case',
  '1 frank',
  '6 franks',
])('reads "%s" as a food', (line) => {
  expect(convertSketch({ lines: [line] }).lines[0].state).not.toBe('unchanged');
});

it.each(['1 loaf pain rustique, crust trimmed', '6 slices white bread, crusts trimmed'])(
  'replaces the bread of "%s"',
  (line) => {
    expect(convertSketch({ lines: [line] }, GLUTEN_FREE).lines[0].state).toBe('replaced');
  },
);

it.each([
  '1 boiled egg and dairy-free milk',
  '2 eggs and dairy-free milk',
  '1 egg and dairy-free milk',
])('finds the egg before the qualifier in "%s"', (line) => {
  const { lines } = convertSketch({ lines: [line] }, createAvoidPreferences('eggs'));
  expect(lines[0].state).not.toBe('unchanged');
});

it('replaces the egg before a qualifier in a step', () => {
  const { steps } = convertSketch(
    {
      lines: ['2 cups flour', '1 tsp baking powder', '1 egg', '1 cup dairy-free milk'],
      steps: ['Whisk the egg and dairy-free milk.'],
    },
    createAvoidPreferences('eggs'),
  );
  expect(steps.at(-1).text).toBe('Whisk the flax mixture and dairy-free milk.');
});

it.each(['cupcake holders', 'cupcake wrappers', 'cupcake papers', 'muffin holders'])(
  'leaves a muffin tray with %s unchanged',
  (liners) => {
    const lines = [`1 muffin tray fitted with 6 ${liners}`];
    expect(convertSketch({ lines }, GLUTEN_FREE).lines[0].state).toBe('unchanged');
  },
);
