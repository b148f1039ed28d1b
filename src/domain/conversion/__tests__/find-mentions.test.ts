import {
  convertSketch,
  convertStep,
  createAvoidPreferences,
  VEGAN,
} from '@test/fixtures/conversion';

const NO_GLUTEN = createAvoidPreferences('gluten');
const VEGAN_NO_GLUTEN = { ...VEGAN, avoid: NO_GLUTEN.avoid };

describe('a food word that names no food', () => {
  it.each([
    { line: '4 flour tortillas', text: 'Form a log, and wrap in foil.' },
    { line: '1 onion', text: 'Shape into a ball and roll in the seeds.' },
    { line: '8 oz cream cheese', text: 'Add the sugar and cream together.' },
    { line: '1 cup heavy cream', text: 'Add the oil and sugar and cream together.' },
    { line: '1 cup heavy cream', text: 'In a bowl cream 1 cup of the sugar.' },
    { line: '4 flour tortillas', text: 'Shape 2 logs and wrap separately.' },
    { line: '2 squashes', text: 'Discard medium shells.' },
    { line: '1 cup dates', text: 'Press the paste into a long roll.' },
    { line: '1 can vanilla frosting', text: 'Cool fully before frosting.' },
    { line: '1 cup clam juice', text: 'Add the tomatoes with their juices.' },
    { line: '1 onion', text: 'Written by Brandy Miller.' },
    { line: '4 slices bacon', text: 'Slice the roast.' },
    { line: '2 chicken breasts', text: 'Slow roast until golden.' },
    { line: '2 chicken breasts', text: 'Split each one to make thinner fillets.' },
    { line: '1 pie crust', text: 'Bake as for a 1-crust pie.' },
    { line: '1 onion', text: 'Tip into a gratin dish.' },
    { line: '8 oz penne', text: 'Fill a pasta pot with water.' },
    { line: '1 onion', text: 'Prick with a meat fork.' },
    { line: '1 onion', text: 'Slice the onion wafer-thin.' },
    { line: '1 cup cheddar', text: 'See www.example.com/leek-cheddar-pie for a photo.' },
    { line: '2 chicken breasts', text: 'Slice each one into 3 thin cutlets.' },
    { line: '2 chicken breasts', text: 'While it roasts, peel the carrots.' },
    { line: '2 chicken breasts', text: 'Mash the roast garlic.' },
  ])('stays in "$text"', ({ line, text }) => {
    expect(convertStep([line], text, VEGAN_NO_GLUTEN)).toMatchObject({ text, flag: null });
  });
});

describe('a verb beside a food', () => {
  it.each([
    { text: 'Roast chicken until golden.', expected: 'Roast tofu until golden.' },
    {
      text: 'While the chicken roasts, rinse the rice.',
      expected: 'While the tofu roasts, rinse the rice.',
    },
  ])('is not replaced with it in "$text"', ({ text, expected }) => {
    expect(convertStep(['2 chicken breasts'], text).text).toBe(expected);
  });

  it('is not read as the start of a cake', () => {
    expect(convertStep(['1 cup sugar'], 'Butter cake pans.', NO_GLUTEN).text).toBe(
      'Butter cake pans.',
    );
  });

  it('does not mean a line that only shares its word', () => {
    const step = convertStep(
      ['1 cup peanut butter'],
      'Butter 2 pans.',
      createAvoidPreferences('peanuts'),
    );
    expect(step).toMatchObject({ text: 'Butter 2 pans.', flag: null });
  });

  it('leaves greased equipment to the phrase rules', () => {
    expect(convertStep(['1 onion'], 'Cover with buttered foil.')).toMatchObject({
      text: 'Cover with greased foil.',
      flag: null,
    });
  });
});

describe('a cut that no line names', () => {
  it.each([
    { text: 'Season the cutlets.', expected: 'Season the tofu.' },
    { text: 'Cover fillet with foil.', expected: 'Cover tofu with foil.' },
    { text: 'Slice the roast.', expected: 'Slice the tofu.' },
  ])('means the meat in "$text"', ({ text, expected }) => {
    expect(convertStep(['2 chicken breasts'], text).text).toBe(expected);
  });

  it('does not mean ground meat', () => {
    expect(convertStep(['1 lb ground beef'], 'Chill the cutlets.').text).toBe('Chill the cutlets.');
  });
});

it('does not take the verb of a clause for a descriptor', () => {
  expect(convertStep(['1 cup cheddar'], 'Stir once you have added cheddar.').text).toBe(
    'Stir once you have added vegan cheddar.',
  );
});

describe('what the recipe makes', () => {
  it.each([
    { title: 'Potato gnocchi', steps: ['Mix in the flour.', 'Boil gnocchi in batches.'] },
    { title: 'Ribbons', steps: ['Knead in the flour.', 'Boil pasta for 2 minutes.'] },
    { title: 'Sundaes', steps: ['Churn in an ice cream maker.', 'Scoop ice cream into cups.'] },
    { title: 'Lunch', steps: ['For the tzatziki: grate a cucumber.', 'Chill the tzatziki.'] },
    { title: 'Trifle', steps: ['Heat the milk.', 'Fold the berries into custard.'] },
    { title: 'Tacos', steps: ['Blend the avocado.', 'Spoon on the avocado crema.'] },
  ])('keeps its name after "$steps.0"', ({ title, steps }) => {
    const lines = ['2 cups flour', '1 cup milk', '1 avocado'];
    expect(convertSketch({ title, lines, steps }, VEGAN_NO_GLUTEN).steps.at(-1)).toMatchObject({
      text: steps[1],
      flag: null,
    });
  });

  it('keeps a fixed name that holds a replaced food', () => {
    const { steps } = convertSketch({
      title: 'Cabbage egg rolls',
      lines: ['1 egg'],
      steps: ['Brush with the egg.', 'Fry the egg rolls.'],
    });
    expect(steps.at(-1).text).toBe('Fry the egg rolls.');
  });

  it('is named for the swap of its flavor', () => {
    const { steps } = convertSketch(
      {
        title: 'Rice with peanut sauce',
        lines: ['½ cup peanut butter'],
        steps: ['Pour the peanut sauce over.'],
      },
      createAvoidPreferences('peanuts', 'nuts'),
    );
    expect(steps.at(-1).text).toBe('Pour the sunflower seed butter sauce over.');
  });

  it('has only its flavor replaced when both of its foods are', () => {
    const { steps } = convertSketch({
      lines: ['2 tbsp honey', '½ cup butter'],
      steps: ['Stir the honey into the butter.', 'Chill the honey butter.'],
    });
    expect(steps.at(-1)).toMatchObject({ text: 'Chill the maple syrup butter.', flag: null });
  });
});

it.each([
  'Almond icing:',
  '1 brioche mold',
  'For the walnut filling:',
  'Special equipment: a pan for the bacon',
])('finds no food in the line "%s"', (line) => {
  const { lines } = convertSketch(
    { lines: ['1 pear', line, '1 plum'] },
    { ...VEGAN, avoid: ['nuts'] },
  );
  expect(lines.filter(({ state }) => state !== 'unchanged')).toEqual([]);
});

it.each([
  {
    lines: ['1 lb beef mince'],
    text: 'Stir mince well.',
    expected: 'Stir plant-based mince well.',
  },
  {
    lines: ['4 slices bacon'],
    text: 'Add each rasher of bacon.',
    expected: 'Add each rasher of vegan bacon.',
  },
  {
    lines: ['2 tbsp margarine'],
    text: 'Melt the butter or margarine.',
    expected: 'Melt the vegan butter or margarine.',
  },
])('replaces only the food in "$text"', ({ lines, text, expected }) => {
  expect(convertStep(lines, text)).toMatchObject({ text: expected, flag: null });
});

it('reads the first of two words that share a noun as its line', () => {
  const { lines, steps } = convertSketch({
    lines: ['1 cup chicken stock', '1 cup beef stock'],
    steps: ['Boil the chicken and beef stocks.'],
  });
  expect(steps[0]).toMatchObject({ lineIds: lines.map(({ id }) => id), flag: null });
});

it('links a word to a line that has it in another name', () => {
  const { lines, steps } = convertSketch({
    lines: ['3 oz Jell-O'],
    steps: ['Stir in the gelatin.'],
  });
  expect(steps.at(-1).lineIds).toEqual([lines[0].id]);
});

it('reports a title dish that comes in a packet', () => {
  const { steps } = convertSketch(
    {
      title: 'Gnocchi with sage',
      lines: ['8 sage leaves'],
      steps: ['Boil the gnocchi as the packet says.'],
    },
    NO_GLUTEN,
  );
  expect(steps[0].remainingTags).toEqual(['gluten']);
});

it.each([
  { line: '4 sole fillets', text: 'Season sole with salt.' },
  { line: '1 cup Swiss cheese', text: 'Add the onion, Swiss and salt.' },
])('links the bare variety of "$text" to its line', ({ line, text }) => {
  const { lines, steps } = convertSketch({ lines: [line], steps: [text] });
  expect(steps.at(-1).lineIds).toEqual([lines[0].id]);
});

it.each(['Split, butter and serve.', 'Line with foil and butter again.'])(
  'does not put a swap in the place of the verb in "%s"',
  (text) => {
    expect(convertStep(['2 tbsp butter'], text).text).not.toMatch(/(?:,|and) vegan butter/);
  },
);

it('keeps a plural before a verb that is also a noun', () => {
  expect(convertStep(['4 rolls'], 'On the rolls layer the leaves.', NO_GLUTEN).text).toBe(
    'On the gluten-free rolls layer the leaves.',
  );
});

it.each([
  'Strain the broth.',
  'Adjust the seasoning.',
  'Roast potatoes until soft.',
  'Simmer sauce gently.',
])('gives no caution for "%s"', (text) => {
  expect(convertStep(['4 potatoes'], text, VEGAN_NO_GLUTEN).caution).toBeNull();
});

it('gives no caution for the purpose of a line', () => {
  const { lines } = convertSketch({ lines: ['Salt, for seasoning'] }, NO_GLUTEN);
  expect(lines[0].caution).toBeNull();
});
