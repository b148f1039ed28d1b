import { convertSketch, formatComponents } from '@test/fixtures/conversion';

type Sketch = Parameters<typeof convertSketch>[0];

function joinFlags(sketch: Sketch): string {
  return convertSketch(sketch)
    .steps.map((step) => step.flag ?? '')
    .join('');
}

describe('the role of eggs', () => {
  it.each([
    {
      title: 'Quince curd',
      lines: ['3 eggs', '1 cup sugar', '1/2 cup lemon juice'],
      steps: ['Stir the eggs, sugar and juice in a saucepan until thickened.'],
      expectedOptionId: 'egg-cornstarch-stirred',
    },
    {
      title: 'Malt cream pie',
      lines: ['4 egg yolks', '2 cups milk', '1/2 cup sugar'],
      steps: ['Cook the yolks, milk and sugar over low heat, stirring constantly.'],
      expectedOptionId: 'egg-yolk-cornstarch-firm',
    },
    {
      title: 'Fig cheesecake',
      lines: ['2 egg yolks', '1 lb cream cheese', '1/2 cup sugar'],
      steps: ['Mix the yolks, cream cheese and sugar, then bake.'],
      expectedOptionId: 'egg-yolk-cornstarch-baked',
    },
    {
      title: 'Pear bread pudding',
      lines: ['3 eggs', '1 cup milk', '1 tsp baking powder', '1/4 cup flour'],
      steps: ['Mix the eggs and milk, then bake.'],
      expectedOptionId: 'egg-tofu-custard',
    },
    {
      title: 'Harvest pie',
      lines: ['2 eggs', '1 cup sugar', '1 pie shell'],
      steps: ['Mix the eggs and sugar.', 'Pour into the pie shell and bake.'],
      expectedOptionId: 'egg-tofu-custard',
    },
    {
      title: 'Mocha silk pie',
      lines: ['2 eggs', '1 cup sugar'],
      steps: ['Mix the eggs and sugar, then chill.'],
      expectedOptionId: 'egg-tofu-enrichment',
    },
    {
      title: 'Shallot tart',
      lines: ['2 eggs', '1 cup heavy cream', '4 shallots', '1 cup flour'],
      steps: ['Mix the eggs and cream, then bake.'],
      expectedOptionId: 'egg-tofu-quiche-firm',
    },
    {
      title: 'Chive omelet',
      lines: ['3 eggs'],
      steps: ['Pour the eggs into a skillet.'],
      expectedOptionId: 'egg-chickpea-batter',
    },
    {
      title: 'Rye crepes',
      lines: ['4 eggs', '2 cups flour', '2 cups milk'],
      steps: ['Blend the eggs, flour and milk.'],
      expectedOptionId: 'egg-cornstarch-dip',
    },
    {
      title: 'Pancakes',
      lines: ['2 eggs', '1 cup flour', '1 cup milk'],
      steps: ['Blend the eggs, flour and milk.'],
      expectedOptionId: 'egg-flax',
    },
    {
      title: 'Lacy pancakes',
      lines: ['2 eggs', '1 cup flour', '1 cup milk'],
      steps: ['Blend the eggs, flour and milk.', 'Swirl a ladleful around the pan.'],
      expectedOptionId: 'egg-cornstarch-dip',
    },
    {
      title: 'Small pound cake',
      lines: ['3 eggs', '2 cups flour', '1 cup sugar'],
      steps: ['Mix the eggs, sugar and flour, then bake.'],
      expectedOptionId: 'egg-yogurt-baking-powder',
    },
    {
      title: 'Festive braid',
      lines: ['5 eggs', '6 cups flour', '1 tbsp yeast'],
      steps: ['Mix the eggs, flour and yeast.'],
      expectedOptionId: 'egg-aquafaba-dough',
    },
    {
      title: 'Hand-cut ribbons',
      lines: ['2 eggs', '200 g flour'],
      steps: ['Knead the eggs and flour into a pasta dough.'],
      expectedOptionId: 'egg-aquafaba-dough',
    },
    {
      title: 'Leek parcels',
      lines: ['1 egg', '2 leeks'],
      steps: ['Brush the parcels with egg.'],
      expectedOptionId: 'egg-aquafaba-wash',
    },
    {
      title: 'Crunchy mushrooms',
      lines: ['2 eggs', '1 cup panko', '8 mushrooms'],
      steps: ['Coat the mushrooms in the egg and then the panko.'],
      expectedOptionId: 'egg-cornstarch-dip',
    },
    {
      title: 'Teatime sponge',
      lines: ['3 eggs', '175 g self-raising flour', '175 g sugar'],
      steps: ['Mix the eggs, sugar and flour, then bake.'],
      expectedOptionId: 'egg-replacer',
    },
    {
      title: 'Little milk bakes',
      lines: ['3 eggs', '2 cups milk', '1 cup sugar', '1/2 cup flour'],
      steps: ['Blend everything and bake.'],
      expectedOptionId: 'egg-tofu-custard',
    },
    {
      title: 'Tall waffles',
      lines: ['2 egg yolks', '2 egg whites', '2 cups flour', '2 tsp baking powder'],
      steps: ['Mix the yolks and flour.', 'Whip the egg whites to peaks.'],
      expectedOptionId: 'egg-yolk-cornstarch-baked',
    },
    {
      title: 'Chard quiche',
      lines: ['1 egg yolk', '1 cup flour', '1/2 cup butter'],
      steps: ['Rub the butter into the flour. Stir in the yolk and some water.'],
      expectedOptionId: 'egg-yolk-aquafaba',
    },
    {
      title: 'Twisted buns',
      lines: ['1 egg', '1 tbsp sugar'],
      steps: ['For the glaze, mix the egg and sugar. Brush it on.', 'Bake the dough.'],
      expectedOptionId: 'egg-milk-wash',
    },
    {
      title: 'Ginger fried rice',
      lines: ['2 eggs', '2 cups rice'],
      steps: ['Swirl the eggs into a thin sheet in a wok.'],
      expectedOptionId: 'egg-chickpea-batter',
    },
    {
      title: 'Pear bread',
      lines: ['2 eggs', '1/2 cup baking mix', '1/2 cup milk', '1/2 cup sugar'],
      steps: ['Mix the eggs, milk and sugar, then bake.'],
      expectedOptionId: 'egg-flax',
    },
    {
      title: 'Seeded plait',
      lines: ['1 egg, beaten', '1 egg', '1 egg yolk', '2 tsp yeast'],
      steps: ['Add the egg to the yeast, then brush the dough with the beaten egg.'],
      expectedOptionId: 'egg-milk-wash',
    },
  ])('chooses $expectedOptionId for "$title"', ({ expectedOptionId, ...sketch }) => {
    expect(convertSketch(sketch).lines[0].optionId).toBe(expectedOptionId);
  });

  it('gives a quiche enough starch to set its cream', () => {
    expect(
      formatComponents(convertSketch({ title: 'Quiche', lines: ['4 eggs'] }).lines[0]),
    ).toEqual([
      '1 cup silken tofu',
      '¼ cup chickpea flour',
      '2 tbsp cornstarch',
      '4 tsp nutritional yeast',
    ]);
  });

  it.each([
    {
      title: 'Angel food cake',
      lines: ['10 egg whites', '1 cup flour'],
      steps: ['Whip the egg whites to peaks, fold in the flour and bake.'],
      expectedFlag: 'held up by whipped egg',
    },
    {
      title: 'Sunday cake',
      lines: ['4 eggs', '1 cup flour', '1 cup sugar'],
      steps: ['Beat the eggs and sugar to a ribbon.', 'Fold in the flour and bake.'],
      expectedFlag: 'held up by whipped egg',
    },
    {
      title: 'Tea crème brûlée',
      lines: ['4 egg yolks', '2 cups heavy cream'],
      steps: ['Mix the yolks and cream, then bake.'],
      expectedFlag: 'will not set in the oven',
    },
    {
      title: 'Molten cakes',
      lines: ['2 eggs', '2 tbsp flour'],
      steps: ['Mix the eggs and flour, then bake.'],
      expectedFlag: 'dishes that are mostly egg',
    },
    {
      title: 'Party bites',
      lines: ['3 eggs', '1 cup flour', '1/2 cup butter'],
      steps: ['Boil the butter and add the flour all at once.', 'Add the eggs one at a time.'],
      expectedFlag: 'dishes that are mostly egg',
    },
    {
      title: 'Sunday lunch',
      lines: ['3 eggs', '1 cup flour', '1 cup milk', '1 onion'],
      steps: ['Make a batter of the eggs, flour and milk.', 'Bake until well risen.'],
      expectedFlag: 'dishes that are mostly egg',
    },
    {
      title: 'Battered peppers',
      lines: ['3 eggs, separated'],
      steps: ['Whip the whites to peaks and add the yolks.', 'Dip the peppers and fry them.'],
      expectedFlag: 'held up by whipped egg',
    },
    {
      title: 'Bay leaf creams',
      lines: ['4 egg yolks', '2 cups heavy cream', '1/4 cup sugar'],
      steps: ['Mix the yolks, cream and sugar.', 'Bake in ramekins in a water bath.'],
      expectedFlag: 'will not set in the oven',
    },
    {
      title: 'Anise flan',
      lines: ['4 eggs', '2 cups milk'],
      steps: ['Mix the eggs and milk, then bake.'],
      expectedFlag: 'Simmer the blended tofu',
    },
    {
      title: 'Soaked cake',
      lines: ['6 eggs, separated', '2 cups flour', '1 tsp baking powder'],
      steps: ['Whip the whites to peaks, beat in the yolks and flour, then bake.'],
      expectedFlag: 'held up by whipped egg',
    },
    {
      title: 'Chilled cheesecake',
      lines: ['3 egg yolks', '1 lb cream cheese'],
      steps: ['Whisk the yolks over simmering water to 160°F.'],
      expectedFlag: 'thickens only near a boil',
    },
    {
      title: 'Date bread',
      lines: ['3 eggs, separated', '2 cups flour'],
      steps: ['Mix the yolks and flour.', 'Whip the whites until stiff, fold them in and bake.'],
      expectedFlag: 'held up by whipped egg',
    },
    {
      title: 'Semolina pudding',
      lines: ['2 egg whites', '1/4 cup sugar'],
      steps: ['Whip the egg whites and sugar to peaks. Pile on the pudding.', 'Bake until tan.'],
      expectedFlag: 'sinks in the oven',
    },
    {
      title: 'Feast loaf',
      lines: ['3 eggs', '4 cups flour', '2 tsp yeast'],
      steps: [
        'Knead most of the eggs into the flour.',
        'Sweeten the rest of the egg. Brush the top with the glaze.',
      ],
      expectedFlag: 'does not make a glaze',
    },
  ])('flags "$title", which depends on egg', ({ expectedFlag, ...sketch }) => {
    expect(joinFlags(sketch)).toContain(expectedFlag);
  });
});

describe('separated eggs', () => {
  it('give the yolks and the whites a replacement each', () => {
    const { steps } = convertSketch({
      lines: ['2 eggs, separated', '2 cups flour', '2 tsp baking powder'],
      steps: ['Separate the eggs and stir the yolks into the flour.', 'Whip the whites to peaks.'],
    });
    expect(steps.slice(1)).toMatchObject([
      { text: 'Stir the coconut slurry into the flour.', flag: null },
      { text: 'Whip the aquafaba to peaks.', flag: null },
    ]);
  });
});

describe('a boiled Easter egg', () => {
  it('is not replaced as candy', () => {
    expect(convertSketch({ lines: ['4 hard-boiled Easter eggs'] }).lines[0].state).toBe('review');
  });
});

describe('a product made from egg or gelatin', () => {
  it.each([
    { line: '1/2 cup egg substitute', expectedOptionId: 'egg-flax' },
    { line: '3 oz lime jello', expectedOptionId: 'flavored-gelatin-vegan-mix' },
    { line: '135 g jelly tablet', expectedOptionId: 'flavored-gelatin-vegan-mix' },
  ])('is replaced in "$line"', ({ line, expectedOptionId }) => {
    expect(convertSketch({ lines: [line] }).lines[0].optionId).toBe(expectedOptionId);
  });
});
