import { convertSketch, convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

it.each([
  'Butter and grill the slices.',
  'Flatten each one, butter, and fold.',
  'Lay it flat, then butter, but do not season.',
])('flags the verb in "%s" and does not rewrite it', (text) => {
  expect(convertStep(['2 tbsp butter'], text)).toMatchObject({
    text,
    flag: expect.stringContaining('This step says “butter”'),
  });
});

it('does not take "the butter" for the peanut butter', () => {
  expect(convertStep(['1 cup peanut butter'], 'Melt the butter.').flag).toContain('dairy');
});

it('does not take a basket made of a food for equipment', () => {
  expect(convertStep(['1 lettuce'], 'Pile it into parmesan baskets.').flag).toContain('dairy');
});

it('gives a caution for a batter that no line makes', () => {
  const step = convertStep(['1 eggplant'], 'Coat in batter.', createAvoidPreferences('gluten'));
  expect(step.caution).toBe('May contain gluten — check the label');
});

it('scans a line that ends in a colon and goes on after its label', () => {
  const { lines } = convertSketch(
    { lines: ['For the topping, chopped peanuts:'] },
    createAvoidPreferences('peanuts'),
  );
  expect(lines[0].state).not.toBe('unchanged');
});

it('reads "cheese slices" after a named cheese as that cheese', () => {
  const step = convertStep(
    ['6 slices fresh mozzarella cheese'],
    'Add tomato slices and mozzarella cheese slices.',
  );
  expect(step.text).toBe('Add tomato slices and vegan mozzarella slices.');
});
