import {
  convertSketch,
  convertStep,
  createAvoidPreferences,
  formatComponents,
} from '@test/fixtures/conversion';

const NO_ALCOHOL = createAvoidPreferences('alcohol');

describe('alcohol lines', () => {
  it.each([
    {
      use: 'a cocktail',
      lines: ['2 fl oz gin'],
      text: 'Stir the gin with ice.',
      expectedTexts: ['2 fl oz alcohol-free gin'],
    },
    {
      use: 'a stew',
      lines: ['1 cup beer', '1 onion'],
      text: 'Simmer the onion in the beer.',
      expectedTexts: ['1 cup vegetable broth'],
    },
    {
      use: 'a batter',
      lines: ['1 cup beer', '1 cup flour', '1 onion'],
      text: 'Whisk the beer into the flour to make a batter.',
      expectedTexts: ['1 cup sparkling water'],
    },
    {
      use: 'a braise that is mostly wine',
      lines: ['3 cups red wine', '1 onion'],
      text: 'Simmer the onion in the wine.',
      expectedTexts: ['3 cups alcohol-free red wine'],
    },
    {
      use: 'a dessert',
      lines: ['2 tbsp peach schnapps', '1 tbsp sugar'],
      text: 'Stir the sugar into the schnapps.',
      expectedTexts: ['2 tbsp peach nectar'],
    },
  ])('chooses the swap for $use', ({ lines, text, expectedTexts }) => {
    expect(
      convertSketch({ lines, steps: [text] }, NO_ALCOHOL).lines.flatMap(formatComponents),
    ).toEqual(expectedTexts);
  });

  it('keeps the acidity of the wine in a fondue', () => {
    const { lines } = convertSketch(
      { title: 'Cheese fondue', lines: ['1 cup white wine'] },
      NO_ALCOHOL,
    );
    expect(lines.flatMap(formatComponents)).toEqual([
      '1 cup vegetable broth',
      '1 tbsp apple cider vinegar',
    ]);
  });

  it('keeps stout a beer when only gluten is avoided', () => {
    const { lines } = convertSketch(
      { lines: ['1 cup stout', '1 onion'] },
      createAvoidPreferences('gluten'),
    );
    expect(lines.flatMap(formatComponents)).toEqual(['1 cup gluten-free dark beer']);
  });
});

describe('alcohol steps', () => {
  it('rewrites a wait for the alcohol to evaporate', () => {
    expect(
      convertStep(
        ['2 tbsp brandy'],
        'Boil the brandy until the alcohol has evaporated.',
        NO_ALCOHOL,
      ).text,
    ).toBe('Boil the apple juice until slightly reduced.');
  });

  it('flags a flame in a sentence that does not name the spirit', () => {
    expect(
      convertStep(['2 tbsp rum'], 'Add the rum. Hold a long match to the pan.', NO_ALCOHOL).flag,
    ).toContain('will not catch light');
  });

  it('flags an infusion that only alcohol preserves', () => {
    expect(
      convertStep(
        ['2 cups vodka'],
        'Cover the plums with the vodka and leave for 6 weeks.',
        NO_ALCOHOL,
      ).flag,
    ).toContain('The alcohol is what makes this keep');
  });
});

it('rewrites a wait for the smell of alcohol to fade', () => {
  const step = convertStep(
    ['1/2 cup vodka', '1 onion'],
    'Boil the vodka until the smell of alcohol fades.',
    NO_ALCOHOL,
  );
  expect(step.text).toBe('Boil the water until slightly reduced.');
});

it('keeps a can for a chicken that roasts on one', () => {
  const { lines } = convertSketch(
    { title: 'Beer can chicken', lines: ['1 can beer', '1 chicken'] },
    NO_ALCOHOL,
  );
  expect(lines[0]?.components[0]?.name).toBe('alcohol-free beer');
});
