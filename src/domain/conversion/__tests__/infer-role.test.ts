import { convertSketch, createAvoidPreferences, formatComponents } from '@test/fixtures/conversion';

describe('inferring a role', () => {
  it.each([
    {
      title: 'Pavlova',
      lines: ['3 eggs', '1 cup sugar'],
      steps: ['Whisk the eggs.'],
      expectedOptionId: 'egg-aquafaba-whipped',
    },
    {
      title: 'Leek quiche',
      lines: ['3 eggs', '1 leek'],
      steps: ['Beat the eggs.'],
      expectedOptionId: 'egg-tofu-quiche',
    },
    {
      title: 'Baked custard',
      lines: ['3 eggs', '1 cup sugar'],
      steps: ['Beat the eggs.'],
      expectedOptionId: 'egg-tofu-custard',
    },
    {
      title: 'Hand pies',
      lines: ['1 egg'],
      steps: ['Brush the tops with egg.'],
      expectedOptionId: 'egg-milk-wash',
    },
    {
      title: 'Zucchini fries',
      lines: ['2 eggs', '1 cup panko'],
      steps: ['Dip each stick in the egg.'],
      expectedOptionId: 'egg-cornstarch-dip',
    },
    {
      title: 'Breakfast',
      lines: ['4 eggs'],
      steps: ['Scramble the eggs.'],
      expectedOptionId: 'egg-tofu-scramble',
    },
  ])('chooses $expectedOptionId for "$title"', ({ expectedOptionId, ...sketch }) => {
    expect(convertSketch(sketch).lines[0].optionId).toBe(expectedOptionId);
  });

  it.each([
    'Poach the eggs for 3 minutes.',
    'Boil the potatoes and eggs.',
    'Cover the eggs with cold water. Bring to a boil.',
    'Crack the eggs onto the pizza.',
    'Make four hollows and crack an egg into each.',
  ])('reviews eggs that are cooked whole in "%s"', (step) => {
    expect(convertSketch({ lines: ['4 eggs'], steps: [step] }).lines[0].state).toBe('review');
  });

  it('reviews a chicken that is roasted whole', () => {
    const { lines } = convertSketch({
      lines: ['4 lb chicken'],
      steps: ['Put a lemon in the cavity of the chicken and roast.'],
    });
    expect(lines[0].reviewReason).toContain('Nothing cooks like a whole roast');
  });

  it('flags a dish that only its eggs hold together', () => {
    const { steps } = convertSketch({
      lines: ['2 eggs', '1 banana'],
      steps: ['Mash the banana with the eggs and fry in spoonfuls.'],
    });
    expect(steps.at(-1).flag).toContain('not a good swap for dishes that are mostly egg');
  });

  it('gives a yeast dough a bread flour', () => {
    const { lines } = convertSketch(
      { lines: ['3 cups flour', '2 tsp instant yeast'] },
      createAvoidPreferences('gluten'),
    );
    expect(formatComponents(lines[0])).toEqual(['3 cups gluten-free bread flour']);
  });

  it('gives two lines of one food a role each', () => {
    const { lines } = convertSketch({
      lines: ['2 eggs', '2 cups flour', '1 egg'],
      steps: ['Mix the eggs and flour into a dough.', 'Brush with egg.'],
    });
    expect(lines.map((line) => line.optionId)).toEqual(['egg-flax', null, 'egg-milk-wash']);
  });
});
