import { convertSketch, convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

const NO_GLUTEN = createAvoidPreferences('gluten');

describe('a short mention', () => {
  it.each([
    { lines: ['1 cup cheddar'], text: 'Add the cheese.', expected: 'Add the vegan cheddar.' },
    {
      lines: ['1 cup cheddar', '1 cup feta'],
      text: 'Add both cheeses.',
      expected: 'Add the vegan cheddar and vegan feta.',
    },
    { lines: ['3 egg whites'], text: 'Whisk the whites.', expected: 'Whisk the aquafaba.' },
    { lines: ['1 lb ground beef'], text: 'Add the meat.', expected: 'Add the plant-based mince.' },
    {
      lines: ['1 cup cheddar'],
      text: 'Pour the cheese sauce over.',
      expected: 'Pour the vegan cheddar sauce over.',
    },
  ])('resolves in "$text"', ({ lines, text, expected }) => {
    expect(convertStep(lines, text).text).toBe(expected);
  });

  it('resolves by group when two lines fit', () => {
    const { steps } = convertSketch({
      groups: [
        { name: 'Filling', lines: ['2 leeks', '1 cup feta'] },
        { name: 'Topping', lines: ['2 tomatoes', '1 cup cheddar'] },
      ],
      steps: ['Mix the leeks and cheese.', 'Cover with the tomatoes and cheese.'],
    });
    expect(steps.map((step) => step.text)).toEqual([
      'Mix the leeks and vegan feta.',
      'Cover with the tomatoes and vegan cheddar.',
    ]);
  });

  it('is flagged when two lines fit equally', () => {
    const { steps } = convertSketch({
      lines: ['1 lb ground beef', '8 oz chorizo'],
      steps: ['Season the meat.', 'Fry the ground beef with the chorizo.'],
    });
    expect(steps[0]).toMatchObject({
      flag: '“meat” fits more than one ingredient. Use the plant-based mince or vegan chorizo, whichever belongs here.',
      remainingTags: ['meat'],
    });
  });

  it('is not mistaken for the dish when the title has the same word', () => {
    const { steps } = convertSketch({
      title: 'Ranch slaw',
      lines: ['½ cup ranch dressing'],
      steps: ['Toss with ranch.'],
    });
    expect(steps[0].text).toBe('Toss with vegan ranch dressing.');
  });

  it('covers two lines that share their last words', () => {
    const step = convertStep(
      ['1 tbsp light soy sauce', '1 tbsp dark soy sauce'],
      'Add the light and dark soy sauce.',
      createAvoidPreferences('soy'),
    );
    expect(step.text).toBe('Add the coconut aminos.');
  });

  it('is found right after another food', () => {
    expect(convertStep(['1 lb ground beef'], 'Salt and pepper meat well.').text).toBe(
      'Salt and pepper plant-based mince well.',
    );
  });

  it('takes the tags of its line', () => {
    expect(convertStep(['1 can coconut milk'], 'Warm the milk.')).toMatchObject({
      text: 'Warm the milk.',
      flag: null,
    });
  });

  it('does not hide an unlisted food behind a similar line', () => {
    expect(convertStep(['1 cup peanut butter'], 'Grease a tray with butter.').text).toBe(
      'Grease a tray with vegan butter.',
    );
  });

  it.each(['Beat the yolks.', 'Fold in the whites.'])(
    'is flagged for a part of a replaced food in "%s"',
    (text) => {
      expect(convertStep(['3 eggs'], text).flag).toContain('cannot be split');
    },
  );

  it('does not mistake a part of another food', () => {
    expect(convertStep(['3 eggs', '2 scallions'], 'Add the scallion whites.').flag).toBeNull();
  });
});

describe('a food that only the directions name', () => {
  it('is rewritten when it has a ready swap', () => {
    expect(convertStep(['1 onion'], 'Serve with naan.', NO_GLUTEN).text).toBe(
      'Serve with gluten-free naan.',
    );
  });

  it('is flagged when it has none', () => {
    expect(convertStep(['1 onion'], 'Top with a fried egg.')).toMatchObject({
      flag: 'Still uses fried egg.',
      remainingTags: ['eggs'],
    });
  });

  it('gives a caution when its tag depends on the brand', () => {
    expect(
      convertStep(['1 pear'], 'Finish with dark chocolate.', createAvoidPreferences('dairy'))
        .caution,
    ).toBe('May contain dairy — check the label');
  });

  it('is not what the recipe itself makes', () => {
    expect(
      convertStep(['2 cups flour'], 'Roll out the dough and bake the cookies.', NO_GLUTEN),
    ).toMatchObject({
      text: 'Roll out the dough and bake the cookies.',
      flag: null,
    });
  });

  it('is not excused by ending like something that a recipe makes', () => {
    expect(convertStep(['1 onion'], 'Add a dash of fish sauce.').text).toBe(
      'Add a dash of vegan fish sauce.',
    );
  });

  it('flags a crust that no line could make', () => {
    expect(convertStep(['4 apples'], 'Fill the pie crust.', NO_GLUTEN).flag).toBe(
      'Still uses pie crust, which contains gluten.',
    );
  });

  it('is not a comparison', () => {
    expect(
      convertStep(['1 cup rice'], 'Pulse until it resembles breadcrumbs.', NO_GLUTEN).highlights,
    ).toEqual([]);
  });
});

describe('a step that uses a line in review', () => {
  it('is flagged with the food and its tag', () => {
    const step = convertStep(
      ['2 cups shrimp stock'],
      'Pour in the stock.',
      createAvoidPreferences('shellfish'),
    );
    expect(step.flag).toBe('Still uses shrimp stock, which contains shellfish.');
  });
});

describe('a mention that fits several lines', () => {
  it('covers both the eggs and the yolk', () => {
    expect(convertStep(['2 cups flour', '2 eggs', '1 egg yolk'], 'Whisk in the eggs.').text).toBe(
      'Whisk in the flax mixture and aquafaba.',
    );
  });

  it('means the yolks of its own group before the egg of another', () => {
    const { steps } = convertSketch({
      groups: [
        { name: 'Dough', lines: ['2 cups flour', '2 egg yolks'] },
        { name: 'Egg wash', lines: ['1 egg'] },
      ],
      steps: ['Whisk the egg yolks.', 'Stir the flour into the eggs.'],
    });
    expect(steps.at(-1).text).toBe('Stir the flour into the aquafaba.');
  });

  it('stays generic where its replacements share a name', () => {
    expect(convertStep(['1 cup cheddar', '1 cup feta'], 'Add the cheese.')).toMatchObject({
      text: 'Add the vegan cheese.',
      flag: null,
    });
  });

  it.each([
    { text: 'Season the meat.', expected: 'Season the plant-based mince and vegan chorizo.' },
    { text: 'Stir the meat sauce.', expected: 'Stir the plant-based mince sauce.' },
  ])('means what earlier steps added in "$text"', ({ text, expected }) => {
    const { steps } = convertSketch({
      lines: ['1 lb ground beef', '8 oz chorizo'],
      steps: ['Fry the ground beef with the chorizo.', text],
    });
    expect(steps.at(-1)).toMatchObject({ text: expected, flag: null });
  });

  it('means the usual kind when the other goes by its own name', () => {
    const { steps } = convertSketch({
      lines: ['1 cup sour cream', '1 cup heavy cream'],
      steps: ['Chill the sour cream.', 'Warm the heavy cream.', 'Stir the cream.'],
    });
    expect(steps.at(-1).lineIds).toEqual(steps.at(-2).lineIds);
  });

  it('stays generic where it only describes the dish', () => {
    const text = 'Bake until the sauce bubbles, the cheese is brown and the top is crisp.';
    expect(convertStep(['1 onion', '1 cup ricotta', '1 cup mozzarella'], text).text).toBe(
      'Bake until the sauce bubbles, the vegan cheese is brown and the top is crisp.',
    );
  });
});

it('does not read "many" as the Spanish for peanuts', () => {
  const text = 'Fry as many fritters as will fit.';
  expect(convertStep(['2 carrots'], text, createAvoidPreferences('peanuts'))).toMatchObject({
    text,
    flag: null,
  });
});

it("swaps a line's second choice where the step does not contrast the two", () => {
  const { steps } = convertSketch({
    lines: ['2 tbsp ghee or butter'],
    steps: ['Melt the ghee.', 'Pour the butter over.'],
  });
  expect(steps[1]).toMatchObject({ flag: null, remainingTags: [] });
});

it('keeps the main food of a line whose second food is replaced', () => {
  const step = convertStep(
    ['Accompaniment: rice with almonds'],
    'Serve with the rice.',
    createAvoidPreferences('nuts'),
  );
  expect(step.text).toBe('Serve with the rice.');
});

it('keeps a plural that covers other lines too', () => {
  const step = convertStep(
    ['1 tsp vanilla extract', '1 tsp rose water'],
    'Stir in the flavorings.',
    createAvoidPreferences('alcohol'),
  );
  expect(step.text).toBe('Stir in the flavorings.');
});
