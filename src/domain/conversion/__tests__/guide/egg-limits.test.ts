import { convertSketch, convertStep } from '@test/fixtures/conversion';

type Sketch = Parameters<typeof convertSketch>[0];

function joinFlags(sketch: Sketch): string {
  return convertSketch(sketch)
    .steps.map((step) => step.flag ?? '')
    .join('');
}

describe('an aquafaba meringue', () => {
  function joinMeringueFlags(sugarLine: string, text: string): string {
    return joinFlags({
      title: 'Snow drops',
      lines: ['4 egg whites', sugarLine],
      steps: ['Whip the egg whites to peaks.', text],
    });
  }

  it('is not flagged when it has enough sugar and dries slowly', () => {
    expect(joinMeringueFlags('1 cup sugar', 'Bake at 200°F for 2 hours.')).toBe('');
  });

  it.each(['1/4 cup sugar', '2 tbsp sweetener'])('is flagged with only "%s"', (sugarLine) => {
    expect(joinMeringueFlags(sugarLine, 'Bake at 200°F for 2 hours.')).toContain('real sugar');
  });

  it.each(['melted chocolate', 'cocoa', 'ground hazelnuts'])(
    'is flagged where %s is folded in',
    (food) => {
      expect(joinMeringueFlags('1 cup sugar', `Fold in the ${food} and bake.`)).toContain(
        'Fat deflates',
      );
    },
  );

  it.each([
    'Bake at 275°F until dry.',
    'Bake at 500°F until dry.',
    'Bake for 1 hour.',
    'Bake for 20 minutes, then leave them in the oven.',
  ])('is flagged at "%s"', (text) => {
    expect(joinMeringueFlags('1 cup sugar', text)).toContain('1½ to 2 hours');
  });

  it('gets the drying advice once for a hot, short bake', () => {
    const flags = joinMeringueFlags('1 cup sugar', 'Bake at 350°F for 15 minutes.');
    expect(flags.match(/1½ to 2 hours/g)).toHaveLength(1);
  });
});

describe('a dish that the egg swap may not set', () => {
  it.each([
    {
      title: 'Date squares',
      lines: ['3 eggs', '1/2 cup flour', '1 cup sugar'],
      steps: ['Mix the eggs, sugar and flour, then bake.'],
      expectedFlag: 'gummy or greasy',
    },
    {
      title: 'Small-batch brownies',
      lines: ['1 egg', '1/4 cup flour', '1/2 cup sugar'],
      steps: ['Mix the egg, sugar and flour, then bake.'],
      expectedFlag: 'gummy or greasy',
    },
    {
      title: 'Grain-free muffins',
      lines: ['2 eggs', '2 cups almond flour', '1 tsp baking soda'],
      steps: ['Mix the eggs with the rest, then bake.'],
      expectedFlag: 'gummy or greasy',
    },
    {
      title: 'Shortcut ring cake',
      lines: ['4 eggs', '1 box cake mix', '1 box instant pudding mix'],
      steps: ['Beat the eggs, cake mix and pudding mix, then bake.'],
      expectedFlag: 'gummy or greasy',
    },
    {
      title: 'Slow cheesecake',
      lines: ['3 eggs', '1 lb cream cheese', '1/2 cup sugar'],
      steps: ['Beat the eggs into the cream cheese.', 'Bake at 250°F.'],
      expectedFlag: 'too cool to set the starch',
    },
    {
      title: 'Nutmeg tart',
      lines: ['8 egg yolks', '2 cups heavy cream', '1/2 cup sugar'],
      steps: ['Mix the yolks and cream.', 'Pour into the case and bake.'],
      expectedFlag: 'will not set in the oven',
    },
    {
      title: 'Milk pie',
      lines: ['2 eggs', '3 cups milk', '1/2 cup sugar', '1 pie shell'],
      steps: ['Mix the eggs, milk and sugar.', 'Pour into the pie shell and bake.'],
      expectedFlag: 'will not set in the oven',
    },
    {
      title: 'Yogurt bake',
      lines: ['4 eggs', '2 cups yogurt', '1/4 cup sugar'],
      steps: ['Mix the yolks and yogurt.', 'Whip the egg whites to peaks, fold in and bake.'],
      expectedFlag: 'held up by whipped egg',
    },
    {
      title: 'Cider mousse',
      lines: ['4 egg yolks', '1/2 cup sugar', '1/2 cup cider'],
      steps: ['Whisk the yolks, sugar and cider over simmering water to a ribbon, then chill.'],
      expectedFlag: 'dishes that are mostly egg',
    },
    {
      title: 'Hot milk cake',
      lines: ['2 eggs', '1 cup flour', '1 tsp baking powder'],
      steps: ['Beat the eggs, add the rest and bake.'],
      expectedFlag: 'held up by whipped egg',
    },
    {
      title: 'Pea frittata',
      lines: ['6 eggs'],
      steps: ['Pour the eggs into a skillet.', 'Cook until the top is just moist.'],
      expectedFlag: 'firm and dry in the middle',
    },
  ])('is flagged: $title', ({ expectedFlag, ...sketch }) => {
    expect(joinFlags(sketch)).toContain(expectedFlag);
  });
});

describe('a savory bake', () => {
  it.each([
    {
      title: 'Silky quiche',
      lines: ['3 eggs', '2 cups heavy cream'],
      steps: ['Mix the eggs and cream, then bake.'],
      expectedOptionId: 'egg-tofu-quiche-firm',
    },
    {
      title: 'Leek muffins',
      lines: ['4 eggs', '1 cup flour', '1 tsp baking powder', '2 leeks'],
      steps: ['Mix the eggs with the rest, then bake.'],
      expectedOptionId: 'egg-tofu-quiche',
    },
    {
      title: 'Garden tart',
      lines: ['3 eggs', '1 pie crust', '2 leeks', 'flour, for dusting'],
      steps: ['Pour the eggs over the leeks.', 'Bake until firm.'],
      expectedOptionId: 'egg-tofu-quiche',
    },
  ])('gets $expectedOptionId for "$title"', ({ expectedOptionId, ...sketch }) => {
    expect(convertSketch(sketch).lines[0].optionId).toBe(expectedOptionId);
  });

  it('gets one mixture for its eggs and its extra yolk', () => {
    const { steps } = convertSketch({
      title: 'Quiche',
      lines: ['3 eggs', '1 egg yolk'],
      steps: ['Season the eggs and yolk.'],
    });
    expect(steps.filter((step) => step.isInserted)).toHaveLength(1);
  });
});

describe('a cake mix', () => {
  it('gets the egg note when the step cites its manufacturer', () => {
    expect(
      convertStep(['1 box cake mix'], 'Make up the cake mix as the manufacturer says.').text,
    ).toContain('For each egg that the package calls for');
  });
});

describe('a tofu scramble', () => {
  it.each(['slightly set', 'firm and scrambled', 'they begin to set'])(
    'is not cooked "until %s"',
    (doneness) => {
      const { steps } = convertSketch({
        title: 'Herb scramble',
        lines: ['4 eggs'],
        steps: [`Cook the eggs until ${doneness}.`],
      });
      expect(steps.at(-1).text).toBe('Cook the crumbled tofu until hot.');
    },
  );
});
