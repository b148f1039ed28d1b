import { convertSketch, convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

function convertCustardStep(text: string) {
  return convertSketch({
    title: 'Pouring custard',
    lines: ['4 egg yolks', '1/2 cup sugar', '2 cups oat milk'],
    steps: ['Put the yolks and sugar in a saucepan.', text],
  }).steps.at(-1);
}

describe('wording that is tied to eggs', () => {
  it.each([
    { text: 'Stir until thick (do not boil).', expected: 'Stir until thick.' },
    { text: 'Stir until thick; do not boil. Cool.', expected: 'Stir until thick. Cool.' },
    { text: 'Stir until thick, but do not let it boil.', expected: 'Stir until thick.' },
    { text: 'Stir until thick. Never let the custard boil.', expected: 'Stir until thick.' },
    { text: 'Stir until it reaches 175°F.', expected: 'Stir until it reaches 190°F (88°C).' },
    {
      text: 'Add a ladleful to temper the yolks.',
      expected: 'Add a ladleful to loosen the coconut slurry.',
    },
    { text: 'Cook to between 170 and 175°F.', expected: 'Cook to 190°F (88°C).' },
    {
      text: 'Beat the yolks until they leave a ribbon.',
      expected: 'Beat the coconut slurry until smooth.',
    },
    { text: 'Sieve out any cooked egg.', expected: 'Sieve out any lumps.' },
    { text: 'Stir well. The sauce should never boil.', expected: 'Stir well.' },
    { text: 'Whisk hard so that the yolks do not scramble.', expected: 'Whisk hard.' },
    {
      text: 'Beat the yolks until thick and lemon-colored.',
      expected: 'Beat the coconut slurry until smooth.',
    },
  ])('rewrites "$text" for a starch custard', ({ text, expected }) => {
    expect(convertCustardStep(text)).toMatchObject({ text: expected, flag: null });
  });

  it.each([
    { text: 'Mix in 1 egg at a time.', expected: 'Mix in the flax mixture a little at a time.' },
    { text: 'Add the eggs one at time.', expected: 'Add the flax mixture a little at a time.' },
    { text: 'Crack the 3 eggs into a jug.', expected: 'Pour the flax mixture into a jug.' },
    { text: 'Beat the eggs until light colored.', expected: 'Beat the flax mixture until smooth.' },
  ])('rewrites "$text" for a batter', ({ text, expected }) => {
    expect(convertStep(['3 eggs', '2 cups flour'], text).text).toBe(expected);
  });

  it('names the replacement differently from a cornstarch mixture of the recipe', () => {
    const { steps } = convertSketch({
      title: 'Pouring custard',
      lines: ['2 egg yolks', '1 tbsp cornstarch', '1/2 cup sugar'],
      steps: ['Whisk the yolks into the cornstarch mixture in a saucepan.'],
    });
    expect(steps.at(-1).text).toBe(
      'Whisk the coconut slurry into the cornstarch mixture in a saucepan.',
    );
  });

  it('keeps "pale and fluffy" where butter is beaten', () => {
    const lines = ['1 egg', '1/2 cup vegan butter', '1 cup flour'];
    expect(convertStep(lines, 'Beat the butter and egg until pale and fluffy.').text).toBe(
      'Beat the butter and flax mixture until pale and fluffy.',
    );
  });

  it('says what replaces the eggs that a cake mix takes', () => {
    expect(
      convertStep(['1 box cake mix'], 'Make up the cake mix as directed on the box.').text,
    ).toContain('For each egg that the package calls for');
  });

  it('keeps "one at a time" for what is dipped in the eggs', () => {
    expect(
      convertStep(['2 eggs', '1 cup panko'], 'Dip the rings one at a time in the egg.').text,
    ).toBe('Dip the rings one at a time in the egg replacer.');
  });

  it.each([
    'Whip the egg whites. Raw eggs can carry salmonella.',
    'Whip the egg whites. Keep the yolks for another day.',
    'Whip the egg whites (save the yolks for the sauce).',
    'Whip the egg whites, making sure there is no speck of yolk.',
    'Separate the eggs. Whip the egg whites.',
  ])('removes the remark about real eggs from "%s"', (text) => {
    expect(
      convertSketch({ title: 'Mousse', lines: ['2 egg whites'], steps: [text] }).steps,
    ).toMatchObject([{ text: 'Whip the aquafaba.', flag: null }]);
  });

  it('keeps a warning that also covers the meat that remains', () => {
    const text = 'Chicken can carry salmonella, so cook it to 165°F.';
    expect(convertStep(['2 eggs', '1 lb chicken'], text, createAvoidPreferences('eggs')).text).toBe(
      text,
    );
  });

  it('does not wait for scrambled tofu to set', () => {
    expect(convertStep(['4 eggs'], 'Scramble the eggs until just set.').text).toBe(
      'Scramble the crumbled tofu until hot.',
    );
  });

  it.each([
    { text: 'Bake until puffed and golden.', expected: 'Bake until golden.' },
    { text: 'Bake until golden, puffed and set.', expected: 'Bake until golden and set.' },
    { text: 'Bake until light and puffy.', expected: 'Bake until set.' },
    { text: 'Bake until set and puffed.', expected: 'Bake until set.' },
    {
      text: 'Bake until rim is puffed and top is set.',
      expected: 'Bake until rim is puffed and top is set.',
    },
  ])('gives a quiche "$expected" for "$text"', ({ text, expected }) => {
    const { steps } = convertSketch({
      title: 'Quiche',
      lines: ['3 eggs'],
      steps: ['Add the eggs.', text],
    });
    expect(steps.at(-1).text).toBe(expected);
  });

  it.each([
    {
      text: 'Beat the eggs until pale and tripled in size.',
      expected: 'Beat the flax mixture until pale and tripled in size.',
    },
    {
      text: 'Stir in the eggs until thickened.',
      expected: 'Stir in the flax mixture until thickened.',
    },
    {
      text: 'Add the eggs, then the pear slices one by one.',
      expected: 'Add the flax mixture, then the pear slices one by one.',
    },
  ])('keeps the wording of "$text", which a rewrite would distort', ({ text, expected }) => {
    expect(convertStep(['3 eggs', '2 cups flour', '1 tsp baking soda'], text).text).toBe(expected);
  });

  it('flags the canning of a starch custard', () => {
    expect(convertCustardStep('Process the jars for 15 minutes.').flag).toContain('Do not can it');
  });

  it('keeps "whisk" where it is the utensil', () => {
    expect(convertStep(['4 eggs'], 'Scramble the eggs with a whisk.').text).toBe(
      'Scramble the crumbled tofu with a whisk.',
    );
  });

  it('flags an egg that is cracked into each portion', () => {
    expect(
      convertStep(['4 eggs', '1 cup flour'], 'Mix the flour. Crack an egg into each nest.').flag,
    ).toContain('will not cook like a whole egg');
  });
});

describe('flavored gelatin', () => {
  it('is flagged where it must half set', () => {
    expect(convertStep(['3 oz lime jello'], 'Chill the jello until partly set.').flag).toContain(
      'sets all at once',
    );
  });

  it('is not flagged where it is used dry', () => {
    expect(convertStep(['3 oz lime jello'], 'Sprinkle the jello over the plums.')).toMatchObject({
      text: 'Sprinkle the vegan gelatin over the plums.',
      flag: null,
    });
  });
});
