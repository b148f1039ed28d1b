import { convertSketch, createAvoidPreferences } from '@test/fixtures/conversion';

describe('a food that no line could make', () => {
  it.each([
    { title: 'Rice with peanut sauce', text: 'Serve with peanut sauce.', tag: 'peanuts' },
    { title: 'Pesto rice', text: 'Stir in pesto.', tag: 'nuts' },
    { title: 'Rice with aioli', text: 'Serve with aioli.', tag: 'eggs' },
    { title: 'Soup with croutons', text: 'Top with the croutons.', tag: 'gluten' },
    { title: 'Baked apples', text: 'Sprinkle with the praline.', tag: 'nuts' },
    { title: 'Pilaf', text: 'Stir until the nuts brown.', tag: 'nuts' },
    { title: 'Pilaf', text: 'Stir until the nuts color.', tag: 'nuts' },
    { title: 'Stew', text: 'Stir in the roux.', tag: 'gluten' },
    { title: 'Baked apples', text: 'Whisk sugar and cream until thick.', tag: 'dairy' },
    { title: 'Baked apples', text: 'Spoon over the apple cream.', tag: 'dairy' },
  ] as const)('does not pass in silence in "$text"', ({ title, text, tag }) => {
    const lines = ['1 cup rice', '4 apples', '2 tbsp sugar'];
    const { steps } = convertSketch({ title, lines, steps: [text] }, createAvoidPreferences(tag));
    expect(steps[0]).not.toMatchObject({ text, flag: null, caution: null });
  });
});

it('replaces a side that the title names, although a line has its tag', () => {
  const { steps } = convertSketch({
    title: 'Pears with ice cream',
    lines: ['2 pears', '1 tbsp butter'],
    steps: ['Scoop ice cream on top.'],
  });
  expect(steps[0].text).toBe('Scoop vegan ice cream on top.');
});

it("gives no caution for the title's own dish", () => {
  const { steps } = convertSketch(
    {
      title: 'Almond cookies with lemon',
      lines: ['2 cups almond flour'],
      steps: ['Cool the cookies.'],
    },
    createAvoidPreferences('gluten'),
  );
  expect(steps[0]).toMatchObject({ flag: null, caution: null });
});

it("takes served meat for the recipe's own", () => {
  const { steps } = convertSketch({
    lines: ['2 chicken breasts'],
    steps: ['Serve the slaw with cooked chicken.'],
  });
  expect(steps.at(-1).text).toMatch(/tofu\.$/);
});

it('does not take cake flour for a cake', () => {
  const text = 'Or sift in cake flour.';
  const { steps } = convertSketch(
    { lines: ['2 cups all-purpose flour'], steps: [text] },
    createAvoidPreferences('gluten'),
  );
  expect(steps[0]).not.toMatchObject({ text, flag: null });
});

it('scans an equipment line that adds a food', () => {
  const { lines } = convertSketch(
    { lines: ['Equipment: a blender, plus pecans to garnish'] },
    createAvoidPreferences('nuts'),
  );
  expect(lines[0].state).not.toBe('unchanged');
});

it('does not put a swap inside the name of bread flour', () => {
  const { steps } = convertSketch(
    { lines: ['2 cups all-purpose flour'], steps: ['Dust with bread flour.'] },
    createAvoidPreferences('gluten'),
  );
  expect(steps[0].text).not.toContain('bread gluten-free');
});
