import { convertSketch, convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

const NO_GLUTEN = createAvoidPreferences('gluten');

describe('verbs', () => {
  it('accepts an ordinary verb', () => {
    expect(convertStep(['1 cup milk'], 'Pour in the milk.').flag).toBeNull();
  });

  it('accepts an ordinary verb with "re" before it', () => {
    expect(convertStep(['1 cup milk'], 'Reboil the milk.').flag).toBeNull();
  });

  it('flags a verb that no rule has', () => {
    expect(convertStep(['1 lb chicken breast'], 'Velvet the chicken.').flag).toBe(
      'The guide has no rule for “velvet” with tofu. Check that this step still works.',
    );
  });

  it.each([
    { line: '4 tbsp butter', text: 'Stir and brown the butter.', expected: 'will not brown' },
    { line: '2 eggs', text: 'Whisk well to temper the eggs.', expected: 'needs no tempering' },
    { line: '2 eggs', text: 'Separate the eggs and add sugar.', expected: 'no yolks and whites' },
  ])('lets the technique in "$text" outrank the ordinary verb', ({ line, text, expected }) => {
    expect(convertStep([line], text).flag).toContain(expected);
  });

  it("does not apply one food's technique to another", () => {
    expect(
      convertStep(['2 onions', '2 tbsp butter'], 'Brown the onions in the butter.').flag,
    ).toBeNull();
  });

  it('flags every step that uses an option with a method of its own', () => {
    const { steps } = convertSketch({
      lines: ['2 tsp gelatin'],
      steps: ['Soak the gelatin.', 'Stir in the gelatin.'],
    });
    expect(steps.map((step) => step.flag)).toEqual([
      expect.stringContaining('The method has to change for agar.'),
      'This step is written for the original ingredient. Adapt it for agar.',
    ]);
  });

  it('does not take a word of an "until" clause for the verb', () => {
    const text = 'Fry the leeks until golden brown and the butter bubbles.';
    expect(convertStep(['2 leeks', '2 tbsp butter'], text).flag).toBeNull();
  });

  it('leaves "cream" as a verb', () => {
    expect(
      convertStep(['1 cup heavy cream', '1 cup sugar'], 'Cream the sugar with the oil.').text,
    ).toBe('Cream the sugar with the oil.');
  });
});

describe('phrase rules', () => {
  it.each([
    { text: 'Butter the pan.', expected: 'Grease the pan.' },
    { text: 'Pour into a buttered dish.', expected: 'Pour into a greased dish.' },
    { text: 'Oil or butter a deep dish.', expected: 'Oil or grease a deep dish.' },
    {
      text: 'Heat the oven and butter and line a tin.',
      expected: 'Heat the oven and grease and line a tin.',
    },
    { text: 'Butter each slice.', expected: 'Spread vegan butter on each slice.' },
  ])('rewrites "$text" without a butter line', ({ text, expected }) => {
    expect(convertStep(['1 cup sugar'], text)).toMatchObject({ text: expected, flag: null });
  });

  it.each([
    {
      text: 'Roll on a lightly floured surface.',
      expected: 'Roll on a surface lightly dusted with gluten-free flour.',
    },
    {
      text: 'Use a greased and floured tin.',
      expected: 'Use a greased tin dusted with gluten-free flour.',
    },
    {
      text: 'Grease and flour a loaf pan.',
      expected: 'Grease and dust a loaf pan with gluten-free flour.',
    },
  ])('rewrites "$text"', ({ text, expected }) => {
    expect(convertStep(['1 cup sugar'], text, NO_GLUTEN).text).toBe(expected);
  });

  it('does not let a rewrite hide a second food', () => {
    const step = convertStep(
      ['1 leek'],
      'Top with buttered breadcrumbs.',
      createAvoidPreferences('dairy', 'gluten'),
    );
    expect(step.text).not.toMatch(/with (?:buttered )?breadcrumbs/);
  });

  it('rewrites how eggs are cracked and counted', () => {
    expect(
      convertStep(['2 eggs'], 'Crack in the eggs one at a time, beating after each egg.').text,
    ).toBe('Pour in the flax mixture a little at a time, beating after each addition.');
  });
});

describe('doneness and anatomy', () => {
  it.each([
    {
      text: 'Cook the chicken until no longer pink.',
      expected: 'Cook the tofu until lightly browned.',
    },
    {
      text: 'Roast the chicken at 400°F until the internal temperature reaches 165°F.',
      expected: 'Roast the tofu at 400°F until hot all the way through.',
    },
    { text: 'Lay the chicken skin side down in the pan.', expected: 'Lay the tofu in the pan.' },
  ])('rewrites "$text"', ({ text, expected }) => {
    expect(convertStep(['1 lb chicken thighs'], text)).toMatchObject({
      text: expected,
      flag: null,
    });
  });

  it.each(['Pull off the skin.', 'Save the drippings.', 'It is ready at 165°F inside.'])(
    'flags "%s", which does not name the meat',
    (text) => {
      const { steps } = convertSketch({
        lines: ['1 lb chicken thighs'],
        steps: ['Fry the chicken.', text],
      });
      expect(steps[1].flag).toContain('tofu');
    },
  );

  it('flags deveining', () => {
    expect(convertStep(['1 lb shrimp'], 'Rinse and devein the shrimp.').flag).toContain(
      'applies only to the original',
    );
  });

  it('keeps the doneness check of a meat that stays', () => {
    const { steps } = convertSketch(
      {
        lines: ['8 oz shrimp', '1 lb chicken thighs'],
        steps: ['Add the shrimp.', 'Cook the chicken until no longer pink.'],
      },
      createAvoidPreferences('shellfish'),
    );
    expect(steps[1].text).toBe('Cook the chicken until no longer pink.');
  });
});

it.each([
  {
    text: 'Flour a board or a silpat.',
    expected: 'Sprinkle gluten-free flour on a board or a silpat.',
  },
  {
    text: 'Grease and flour or line two pans.',
    expected: 'Grease and dust (with gluten-free flour) or line two pans.',
  },
])('keeps the word order of "$text", where the object has no clear end', ({ text, expected }) => {
  expect(convertStep(['2 cups flour'], text, createAvoidPreferences('gluten')).text).toBe(expected);
});
