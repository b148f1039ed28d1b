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

  it('get a batch each, which names the step that uses it', () => {
    expect(listPrepTexts(['Add the buttermilk.', 'Wait.', 'Pour on the buttermilk.'])).toEqual([
      expect.stringMatching(/^Stir .* Use this batch in step 2\.$/),
      expect.stringMatching(/^Make a separate batch\. Stir .* Use this batch in step 5\.$/),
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
    /into 1 cup soy milk\..* It is for the other part of the ingredient list\.$/,
  );
});
