import { convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

const NO_GLUTEN = createAvoidPreferences('gluten');

describe('rewriting a mention', () => {
  it('highlights each replacement', () => {
    const { text, highlights } = convertStep(['2 eggs', '1 cup milk'], 'Whisk the eggs and milk.');
    expect(highlights.map(({ start, end }) => text.slice(start, end))).toEqual([
      'flax mixture',
      'soy milk',
    ]);
  });

  it('never rewrites a replacement again', () => {
    const step = convertStep(
      ['1 cup milk'],
      'Warm the milk; oat milk burns easily.',
      createAvoidPreferences('dairy', 'soy'),
    );
    expect(step.text).toBe('Warm the oat milk; oat milk burns easily.');
  });

  it.each([
    {
      name: 'a capital',
      line: '1 cup milk',
      text: 'Milk goes in last.',
      expected: 'Soy milk goes in last.',
    },
    {
      name: 'an article',
      line: '2 eggs',
      text: 'Make an egg batter.',
      expected: 'Make a flax mixture batter.',
    },
    {
      name: 'a singular verb',
      line: '2 eggs',
      text: 'Stir until the eggs are mixed in.',
      expected: 'Stir until the flax mixture is mixed in.',
    },
    {
      name: 'a plural verb',
      line: '1 lb steak',
      text: 'Wait until the steak sizzles.',
      expected: 'Wait until the portobellos sizzle.',
    },
    {
      name: 'a pronoun',
      line: '2 eggs',
      text: 'Beat the eggs and add them.',
      expected: 'Beat the flax mixture and add it.',
    },
    {
      name: 'a modifier',
      line: '1 lb steak',
      text: 'Add the steak strips.',
      expected: 'Add the portobello strips.',
    },
    {
      name: 'a count',
      line: '4 chicken thighs',
      text: 'Season each thigh.',
      expected: 'Season each piece of tofu.',
    },
  ])('keeps $name right', ({ line, text, expected }) => {
    expect(convertStep([line], text).text).toBe(expected);
  });

  it('drops words that describe only the original', () => {
    expect(
      convertStep(['1 lb chicken breast'], 'Slice the boneless, skinless chicken breasts.').text,
    ).toBe('Slice the tofu.');
  });

  it('keeps a preparation that suits the replacement', () => {
    expect(convertStep(['2 tbsp butter'], 'Add the melted unsalted butter.').text).toBe(
      'Add the melted vegan butter.',
    );
  });

  it('does not repeat the last word of the replacement', () => {
    expect(convertStep(['2 eggs'], 'Pour in the egg mixture.').text).toBe(
      'Pour in the flax mixture.',
    );
  });

  it('names a shared replacement once in a list', () => {
    const step = convertStep(
      ['1 lb ground beef', '1 lb ground pork', '1 onion'],
      'Mix the onion, beef, and pork.',
    );
    expect(step.text).toBe('Mix the onion and plant-based mince.');
  });

  it("drops the restricted side of the author's alternative", () => {
    expect(convertStep(['2 tbsp butter or olive oil'], 'Heat the butter or olive oil.').text).toBe(
      'Heat the olive oil.',
    );
  });

  it('leaves a compound that names no food', () => {
    expect(convertStep(['8 oz pasta'], 'Save some pasta water.', NO_GLUTEN).text).toBe(
      'Save some pasta water.',
    );
  });

  it('flags a word that may not mean the food', () => {
    expect(convertStep(['1 lb cod'], 'Lift it with a fish lifter.')).toMatchObject({
      text: 'Lift it with a fish lifter.',
      flag: 'This step says “fish”. If it means the food, use tofu.',
    });
  });
});

describe('an amount beside a mention', () => {
  it('stays in a 1:1 swap', () => {
    expect(convertStep(['6 tbsp butter'], 'Melt 2 tbsp of the butter.').text).toBe(
      'Melt 2 tbsp of the vegan butter.',
    );
  });

  it('is scaled by the ratio of the option', () => {
    const step = convertStep(
      ['1 cup parmesan'],
      'Add ½ cup of the parmesan.',
      createAvoidPreferences('dairy', 'soy'),
    );
    expect(step.text).toBe('Add ¼ cup of the nutritional yeast.');
  });

  it('is scaled when it follows in parentheses', () => {
    const step = convertStep(
      ['1 cup parmesan'],
      'Add some parmesan (2 tbsp).',
      createAvoidPreferences('dairy', 'soy'),
    );
    expect(step.text).toBe('Add some nutritional yeast (1 tbsp).');
  });

  it('becomes a volume for a part of a mixture', () => {
    expect(convertStep(['3 eggs'], 'Stir in 1 egg.').text).toBe('Stir in ¼ cup of flax mixture.');
  });

  it('becomes "the" for all of a mixture', () => {
    expect(convertStep(['3 eggs'], 'Stir in 3 eggs.').text).toBe('Stir in the flax mixture.');
  });

  it('is flagged when it cannot be scaled', () => {
    expect(convertStep(['3 eggs'], 'Stir in 1 jar of egg.').flag).toContain(
      'The amount here is for the original',
    );
  });
});

it.each([
  { text: 'Heat the butter or oil.', expected: 'Heat the olive oil.' },
  { text: 'Heat the oil or butter.', expected: 'Heat the oil.' },
  { text: 'Heat 1 tbsp butter or olive oil.', expected: 'Heat 1 tbsp olive oil.' },
])('keeps only the permitted choice of "$text"', ({ text, expected }) => {
  expect(convertStep(['2 tbsp butter or olive oil'], text).text).toBe(expected);
});

it('does not whip a replacement that cannot be whipped', () => {
  expect(convertStep(['1 cup sour cream'], 'Serve with whipped cream.').text).toBe(
    'Serve with whipped coconut cream.',
  );
});

it('replaces an optional plural ending with its noun', () => {
  expect(convertStep(['1 cup mozzarella'], 'Add the cheese(s).').text).toBe(
    'Add the vegan mozzarella.',
  );
});

it('splits a hyphenated pair of foods', () => {
  expect(convertStep(['1 cup flour', '2 tbsp butter'], 'Add the flour-butter mixture.').text).toBe(
    'Add the flour and vegan butter mixture.',
  );
});

it('keeps a hyphenated descriptor whole', () => {
  expect(convertStep(['1 cup cheddar'], 'Add the star-shaped cheddar.').text).toBe(
    'Add the star-shaped vegan cheddar.',
  );
});

it('keeps the shape of a food that has an imitation', () => {
  expect(convertStep(['4 bacon slices'], 'Lay out the bacon slices and roll them up.').text).toBe(
    'Lay out the vegan bacon slices and roll them up.',
  );
});

it('names a mixture of two foods once', () => {
  expect(convertStep(['2 eggs', '1 cup milk'], 'Add the egg/milk mixture.').text).toBe(
    'Add the flax and soy milk mixture.',
  );
});

it('keeps the pieces of a solid', () => {
  expect(convertStep(['1 lb boneless chicken pieces'], 'Add the chicken pieces.').text).toBe(
    'Add the tofu pieces.',
  );
});

it('keeps a word that says which part of the line is meant', () => {
  expect(convertStep(['Additional feta'], 'Pass additional feta.').text).toBe(
    'Pass additional vegan feta.',
  );
});

it('puts a label before the flavor of a compound', () => {
  expect(
    convertStep(['1 cup heavy cream', '1 tsp cinnamon'], 'Top with some cinnamon cream.').text,
  ).toBe('Top with some vegan cinnamon cream.');
});

it('drops the trademark sign of the original', () => {
  expect(convertStep(['8 oz Cool Whip'], 'Add the Cool Whip(R).').text).toBe(
    'Add the vegan whipped topping.',
  );
});

it('keeps the possessive of a plural', () => {
  expect(convertStep(['4 chicken thighs'], "Salt the chicken thighs' edges.").text).toBe(
    "Salt the tofu's edges.",
  );
});

it('keeps the label beside its food in a list that lacks a comma', () => {
  expect(convertStep(['1 cup butter', '1 tsp salt'], 'Add salt butter and water.').text).toBe(
    'Add salt vegan butter and water.',
  );
});
