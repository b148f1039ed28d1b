import { convertSketch, createAvoidPreferences } from '@test/fixtures/conversion';

describe('a preparation step', () => {
  it("goes before the first use, with the recipe's amounts", () => {
    const { steps } = convertSketch({
      lines: ['2 eggs'],
      steps: ['Find a bowl.', 'Add the eggs.'],
    });
    expect(steps.map(({ n, text, isInserted }) => [n, text, isInserted])).toEqual([
      [1, 'Find a bowl.', false],
      [2, 'Stir 2 tbsp ground flaxseed into 6 tbsp water. Leave for 10 minutes to thicken.', true],
      [3, 'Add the flax mixture.', false],
    ]);
  });

  it('goes first when no step names the line', () => {
    const { steps } = convertSketch({
      lines: ['2 eggs'],
      steps: ['Find a bowl.', 'Mix everything.'],
    });
    expect(steps.map((step) => step.isInserted)).toEqual([true, false, false]);
  });

  it('renumbers references to later steps only', () => {
    const { steps } = convertSketch({
      lines: ['2 eggs'],
      steps: ['Find a bowl.', 'Add the eggs.', 'Repeat steps 1 and 2.'],
    });
    expect(steps.at(-1).text).toBe('Repeat steps 1 and 3.');
  });

  it('keeps its id when a step is added before it', () => {
    const findId = (steps) =>
      convertSketch({ lines: ['2 eggs'], steps }).steps.find((step) => step.isInserted).id;
    expect(findId(['Find a bowl.', 'Add the eggs.'])).toBe(findId(['Add the eggs.']));
  });
});

it('puts a prep step with a long wait first', () => {
  const { steps } = convertSketch(
    {
      lines: ['1 cup heavy cream'],
      steps: ['Slice the peaches.', 'Whip the cream to soft peaks.'],
    },
    { eatingStyle: 'none', avoid: ['dairy', 'nuts', 'soy'], units: 'us' },
  );
  expect(steps[0].text).toContain('Chill 1 cup coconut cream overnight.');
});

it('chills a whipping cream whose group has only sugar beside it', () => {
  const { steps } = convertSketch(
    { lines: ['½ cup whipping cream', '2 tbsp powdered sugar'], steps: ['Make the topping.'] },
    createAvoidPreferences('dairy', 'nuts', 'soy'),
  );
  expect(steps[0].text).toContain('Chill ½ cup coconut cream');
});

describe('two lines with the same preparation', () => {
  const listPrepTexts = (steps) =>
    convertSketch({ title: 'Cake', lines: ['1 cup buttermilk', '1 cup buttermilk'], steps })
      .steps.filter((step) => step.isInserted)
      .map((step) => step.text);

  it('share one batch when one sentence uses both', () => {
    expect(listPrepTexts(['Add the buttermilk.'])).toEqual([
      expect.stringContaining('into 2 cups soy milk'),
    ]);
  });

  it('do not start a batch for a little more of the first', () => {
    const { steps } = convertSketch({
      title: 'Cake',
      lines: ['1 cup buttermilk', '2 cups buttermilk'],
      steps: ['Add the 1 cup buttermilk. Thin it with more buttermilk.', 'Pour on the buttermilk.'],
    });
    expect(steps.map((step) => step.isInserted)).toEqual([true, false, true, false]);
  });

  it('get a batch each, which names its line when the mentions are ambiguous', () => {
    expect(listPrepTexts(['Add the buttermilk.', 'Wait.', 'Pour on the buttermilk.'])).toEqual([
      expect.stringMatching(/^Stir .* This batch replaces the first “1 cup buttermilk”\.$/),
      expect.stringMatching(
        /^Make a separate batch\. Stir .* This batch replaces the second “1 cup buttermilk”\.$/,
      ),
    ]);
  });
});

it('puts a prep step before a step that takes in all ingredients', () => {
  const { steps } = convertSketch({
    lines: ['1 cup buttermilk'],
    steps: ['Find a bowl.', 'Mix all the ingredients.', 'Brush with buttermilk.'],
  });
  expect(steps.map((step) => step.isInserted)).toEqual([false, true, false, false]);
});

it('combines two preparations that one mention names', () => {
  const lines = ['1 can cream of chicken soup', '1 can cream of mushroom soup'];
  const { steps } = convertSketch({
    lines,
    steps: ['Add cream of chicken soup and cream of mushroom soup.'],
  });
  expect(steps[1].text).toMatch(/Stir it into the first batch for step 3\.$/);
});

it('does not add up the lines of two groups that one mention may mean', () => {
  const groups = ['Plain', 'Spiced'].map((name) => ({ name, lines: ['1 cup buttermilk'] }));
  const { steps } = convertSketch({ groups, steps: ['Add the buttermilk.'] });
  expect(steps[1].text).toMatch(
    /into 1 cup soy milk\..* This batch replaces the second “1 cup buttermilk”\.$/,
  );
});

describe('two lines of one food with different amounts', () => {
  const lines = ['1 cup sugar', '1 cup buttermilk', '1 cup flour', '2 cups buttermilk'];
  const listPrepSteps = (steps) =>
    convertSketch({ title: 'Cake', lines, steps }).steps.filter((step) => step.isInserted);

  it('name the step that states their amount, despite an earlier ambiguous mention', () => {
    const prepSteps = listPrepSteps([
      'Add 1 cup buttermilk and stir until the buttermilk is absorbed.',
      'Pour on 2 cups buttermilk.',
    ]);
    expect(prepSteps.map(({ text }) => text)).toEqual([
      expect.stringMatching(/Use this batch in step 2\.$/),
      expect.stringMatching(/Use this batch in step 4\.$/),
    ]);
  });

  it.each([
    'Mix the first 2 ingredients.',
    'Mix the first two ingredients.',
    'Mix the sugar and the next 2 ingredients.',
    'Mix all the base ingredients.',
  ])('are not summed after "%s"', (text) => {
    expect(listPrepSteps([text, 'Pour on the buttermilk.']).map((step) => step.text)).toEqual([
      expect.stringMatching(/into 1 cup soy milk\..* This batch replaces “1 cup buttermilk”\.$/),
      expect.stringMatching(/into 2 cups soy milk\..* This batch replaces “2 cups buttermilk”\.$/),
    ]);
  });

  it('are prepared before the step that includes one by position', () => {
    const steps = ['Find a bowl.', 'Mix the first 2 ingredients.', 'Pour on the buttermilk.'];
    expect(listPrepSteps(steps).map(({ n }) => n)).toEqual([2, 4]);
  });
});

describe('the flag for an unused mixture', () => {
  const findPrepFlag = (steps) =>
    convertSketch({ title: 'Muffins', lines: ['2 eggs'], steps }).steps.find(
      (step) => step.isInserted,
    ).flag;

  it('is absent when a step names the mixture', () => {
    expect(findPrepFlag(['Add the eggs.'])).toBeNull();
  });

  it('is absent when no step mentions the food', () => {
    expect(findPrepFlag(['Mix everything.'])).toBeNull();
  });

  it("is set when the only mention takes another line's swap", () => {
    const { steps } = convertSketch({
      title: 'Muffins',
      lines: ['2 cups flour', '1 cup sugar', '1 egg', '1 egg, for glazing'],
      steps: ['Mix the flour, sugar and egg.'],
    });
    expect(steps.filter((step) => step.isInserted).map(({ flag }) => flag)).toContainEqual(
      'No step names the maple wash, your swap for “1 egg, for glazing”. Check where it goes in.',
    );
  });
});
