import { convertSketch, convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

describe('a doubtful swap', () => {
  it('is flagged when the two measures of its line contradict each other', () => {
    expect(convertStep(['5 tsp honey (about 200 g)'], 'Stir in the honey.').flag).toContain(
      'against “5 tsp honey (about 200 g)”',
    );
  });

  it('is flagged when another group makes the food', () => {
    const groups = [
      { name: 'Green pesto', lines: ['2 cups basil', '½ cup olive oil'] },
      { name: 'Rice', lines: ['1 cup rice', '¼ cup pesto'] },
    ];
    expect(
      convertSketch({ groups, steps: ['Stir the pesto into the rice.'] }).steps.at(-1).flag,
    ).toContain('seems to make its own pesto');
  });

  it('is flagged for a custard that is turned out', () => {
    const { steps } = convertSketch({
      title: 'Orange flan',
      lines: ['5 eggs', '1 cup sugar'],
      steps: ['Whisk the eggs and sugar.'],
    });
    expect(steps.at(-1).flag).toContain('not a good swap for dishes that are mostly egg');
  });

  it('is flagged when nothing shows what the eggs do', () => {
    expect(convertStep(['1 cup rice', '1 egg'], 'Stir the egg through the hot rice.').flag).toBe(
      'It is not clear what the eggs do here. Check that flax mixture suits this dish, or choose another option.',
    );
  });

  it('is flagged only in the step that gives the line a second role', () => {
    const { steps } = convertSketch({
      lines: ['3 cups flour', '2 tsp yeast', '3 eggs, divided'],
      steps: ['Mix 2 eggs into the flour.', 'Brush the loaf with the remaining egg.'],
    });
    expect(steps.map((step) => step.flag)).toEqual([
      null,
      null,
      'The flax mixture was chosen for another use, and is not a good swap for glazing. Use your own swap in this step.',
    ]);
  });

  it("is flagged when a mixture leaves out the line's extra amount", () => {
    expect(
      convertStep(['1 cup buttermilk, plus 2 tbsp for brushing'], 'Add the buttermilk.').flag,
    ).toBe(
      'The amounts for the soured soy milk leave out the “plus 2 tbsp for brushing”. Allow for that too.',
    );
  });

  it("is flagged when a number is left in the line's name", () => {
    expect(convertStep(['another 300 ml milk'], 'Add the milk.').flag).toBe(
      'Check the swap to soy milk and its amount against “another 300 ml milk”.',
    );
  });

  it('is flagged when the quantity has no known unit', () => {
    expect(convertStep(['2 blobs butter'], 'Add the butter.').flag).toBe(
      'Check the swap to vegan butter and its amount against “2 blobs butter”.',
    );
  });

  it('is flagged beside another swap', () => {
    expect(convertStep(['2 tbsp honey', '4 tbsp butter'], 'Chill the honey butter.').flag).toBe(
      'The original says “honey butter”. Check the new wording.',
    );
  });
});

describe('a method that the swap cannot follow', () => {
  it.each([
    {
      line: '2 lb chicken thighs',
      text: 'Simmer the chicken and skim off the scum.',
      expectedFlag: 'makes a broth from meat',
    },
    {
      line: '2 cups half-and-half',
      text: 'Whisk the pudding mix with the half-and-half.',
      expectedFlag: 'stays runny',
    },
    {
      line: '4 tbsp butter',
      text: 'Melt the butter. Cook until it smells nutty.',
      expectedFlag: 'will not brown',
    },
    {
      line: '8 cups milk',
      text: 'Stir the milk until the curds separate.',
      expectedFlag: 'makes cheese from dairy',
    },
    {
      line: '1 lb cod',
      text: 'Bake until the cod flakes easily everywhere.',
      expectedFlag: 'describes the original',
    },
  ])('is flagged in "$text"', ({ line, text, expectedFlag }) => {
    expect(convertStep([line], text).flag).toContain(expectedFlag);
  });

  it('is flagged where a gluten-free dough has to stretch', () => {
    const text = 'Mix the flour and water, then knead until elastic.';
    expect(convertStep(['2 cups flour'], text, createAvoidPreferences('gluten')).flag).toContain(
      'will not turn stretchy',
    );
  });
});

it('flags the swap of a food whose recipe follows', () => {
  expect(convertStep(['1 cup pesto, recipe follows'], 'Add the pesto.').flag).toContain(
    'make its own pesto',
  );
});

it('flags a count that could not be scaled', () => {
  expect(convertStep(['2 slabs beef ribs'], 'Add the ribs.').flag).toContain('its amount against');
});

it('does not flag a vague extra that the mixture carries as a note', () => {
  expect(
    convertStep(['1 cup buttermilk, plus more for brushing'], 'Add the buttermilk.').flag,
  ).toBeNull();
});

it('does not take the shape of a food for a second unit', () => {
  const step = convertStep(
    ['3 cups cubes white bread'],
    'Add the bread.',
    createAvoidPreferences('gluten'),
  );
  expect(step.flag).toBeNull();
});
