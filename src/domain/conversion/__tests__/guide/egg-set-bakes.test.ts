import { convertSketch, formatComponents } from '@test/fixtures/conversion';

type Sketch = Parameters<typeof convertSketch>[0];

function joinFlags(sketch: Sketch): string {
  return convertSketch(sketch)
    .steps.map((step) => step.flag ?? '')
    .join('');
}

function createBake(title: string, eggLines: string[], flourLine = '3 cups flour'): Sketch {
  return {
    title,
    lines: [...eggLines, flourLine, '1 cup sugar', '2 tsp baking powder'],
    steps: ['Mix the eggs with the rest.', 'Bake the batter.'],
  };
}

describe('a leavened sweet bake', () => {
  it.each([[['3 eggs']], [['4 egg whites']], [['4 egg yolks']], [['2 eggs', '2 egg yolks']]])(
    'is flagged as a cake with %j',
    (eggLines) => {
      expect(joinFlags(createBake('Plum cake', eggLines))).toContain('rise and set');
    },
  );

  it('is flagged with three eggs when its title names no kind of bake', () => {
    expect(joinFlags(createBake('Sunday treat', ['3 eggs']))).toContain('rise and set');
  });

  it('is flagged when two eggs weigh as much as the flour', () => {
    expect(joinFlags(createBake('Plum cake', ['2 eggs'], '100 g flour'))).toContain('rise and set');
  });

  it.each([
    ['Plum cake', '2 eggs'],
    ['Plum cake', '1 egg plus 1 egg yolk'],
    ['Plum muffins', '3 eggs'],
    ['Plum bread', '3 eggs'],
    ['Plum cookies', '3 eggs'],
  ])('is not flagged as "%s" with %s', (title, eggLine) => {
    expect(joinFlags(createBake(title, [eggLine]))).toBe('');
  });
});

describe('a sweet dish that egg sets', () => {
  it.each([
    {
      title: 'Ginger mug cake',
      lines: ['1 egg', '3 tbsp flour', '2 tbsp sugar'],
      steps: ['Mix the egg with the rest, then microwave it.'],
      expectedFlag: '15-second bursts',
    },
    {
      title: 'Anise pound cake',
      lines: ['4 eggs', '2 cups flour', '1 cup sugar'],
      steps: ['Mix the eggs with the rest, then bake.'],
      expectedFlag: 'this heavy batter',
    },
    {
      title: 'Quince cheesecake',
      lines: ['2 eggs', '1 lb cream cheese', '1/2 cup sugar'],
      steps: ['Beat the eggs into the cream cheese, then bake.'],
      expectedFlag: 'may not cut cleanly',
    },
    {
      title: 'Sticky two-tier cake',
      lines: ['2 eggs', '1 box cake mix', '1 cup corn syrup'],
      steps: ['Mix the eggs and corn syrup for the second layer.', 'Bake until brown.'],
      expectedFlag: 'may not cut cleanly',
    },
    {
      title: 'Holiday yams',
      lines: ['3 eggs', '2 lb yams', '1/2 cup sugar'],
      steps: ['Mash the yams with the eggs, then bake.'],
      expectedFlag: 'may not cut cleanly',
    },
    {
      title: 'Anise ricotta pie',
      lines: ['3 eggs, separated', '2 cups ricotta', '1 cup sugar', '2 cups flour'],
      steps: ['Mix the yolks and ricotta.', 'Whip the egg whites until firm, fold in and bake.'],
      expectedFlag: 'lower and softer',
    },
    {
      title: 'Slow pear cake',
      lines: ['2 eggs', '1 box cake mix'],
      steps: ['Mix the eggs with the rest and leave it in a slow cooker.'],
      expectedFlag: 'rise and set',
    },
    {
      title: 'Mint brownies',
      lines: ['2 eggs', '1 box brownie mix'],
      steps: ['Mix the eggs with the rest, then bake.'],
      expectedFlag: 'gummy or greasy',
    },
    {
      title: 'Mint silk pie',
      lines: ['3 eggs', '1/2 cup butter', '1 cup sugar'],
      steps: ['Beat the eggs with the rest, then chill.'],
      expectedFlag: 'too soft to cut',
    },
    {
      title: 'Lacy crepes',
      lines: ['3 eggs', '1/2 cup flour', '1 cup milk'],
      steps: ['Mix the eggs, flour and milk, then fry.'],
      expectedFlag: 'tear easily',
    },
    {
      title: 'Lime macaroons',
      lines: ['3 egg whites', '3 cups shredded coconut', '1/2 cup sugar'],
      steps: ['Whip the egg whites to peaks, add the rest and bake.'],
      expectedFlag: 'lower and softer',
    },
    {
      title: 'Chewy seed squares',
      lines: ['2 eggs', '2 cups flour', '1 cup sugar'],
      steps: ['Mix the eggs and sugar.', 'Smooth it over the crust and bake.'],
      expectedFlag: 'may not cut cleanly',
    },
    {
      title: 'Little lime cakes',
      lines: ['2 eggs', '120 g self-raising flour', '120 g butter', '120 g sugar'],
      steps: ['Mix the eggs with the rest, then bake.'],
      expectedFlag: 'rise and set',
    },
    {
      title: 'Plum pastries',
      lines: ['1 egg', '1/2 cup ground almonds', '1/4 cup sugar'],
      steps: ['Mix the egg with the rest for a frangipane, then bake.'],
      expectedFlag: 'gummy or greasy',
    },
  ])('is flagged: $title', ({ expectedFlag, ...sketch }) => {
    expect(joinFlags(sketch)).toContain(expectedFlag);
  });
});

describe('a stovetop curd', () => {
  function createCurd(title: string): Sketch {
    return {
      title,
      lines: ['3 eggs', '1/2 cup lime juice', '1 cup sugar'],
      steps: ['Stir the eggs, juice and sugar in a saucepan until thick.'],
    };
  }

  it.each([
    ['Lime curd', '2 tbsp cornstarch'],
    ['Lime bars', '¼ cup cornstarch'],
  ])('for "%s" gets %s', (title, expectedAmount) => {
    expect(formatComponents(convertSketch(createCurd(title)).lines[0])).toContain(expectedAmount);
  });

  it('is flagged when it has to be cut', () => {
    expect(joinFlags(createCurd('Lime bars'))).toContain('firm enough to cut');
  });
});

describe('egg whites', () => {
  it('become chickpea batter in a pasta bake that is cut into wedges', () => {
    const { lines } = convertSketch({
      lines: ['4 egg whites', '1 lb pasta', '1/2 cup ricotta'],
      steps: ['Mix the egg whites with the rest.', 'Bake, then cut into wedges.'],
    });
    expect(lines[0].optionId).toBe('egg-white-chickpea');
  });

  it('are flagged where they are warmed for a Swiss meringue', () => {
    const flags = joinFlags({
      lines: ['4 egg whites', '1 cup sugar'],
      steps: ['Warm the egg whites and sugar over simmering water, then whip to peaks.'],
    });
    expect(flags).toContain('whips poorly while hot');
  });

  it('are not flagged as the coating of sugared nuts', () => {
    const flags = joinFlags({
      title: 'Sugared pecans',
      lines: ['1 egg white', '2 cups pecans', '1/2 cup sugar'],
      steps: ['Toss the pecans with the egg white and sugar, and dry them in the oven.'],
    });
    expect(flags).toBe('');
  });
});
