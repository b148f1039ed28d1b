import { convertSketch, createAvoidPreferences, formatComponents } from '@test/fixtures/conversion';

describe('choosing an option', () => {
  it('takes the first permitted option when nothing shows the role', () => {
    const { lines } = convertSketch({ lines: ['2 eggs', '1 cup milk'] });
    expect(lines.map(formatComponents)).toEqual([
      ['2 tbsp ground flaxseed', '6 tbsp water'],
      ['1 cup soy milk'],
    ]);
  });

  it('skips an option that has a restricted tag', () => {
    const { lines } = convertSketch(
      { lines: ['1 cup milk'] },
      createAvoidPreferences('dairy', 'soy'),
    );
    expect(formatComponents(lines[0])).toEqual(['1 cup oat milk']);
  });

  it('prefers an option without a brand-dependent conflict', () => {
    const { lines } = convertSketch(
      { lines: ['2 tbsp butter'] },
      createAvoidPreferences('dairy', 'nuts'),
    );
    expect(lines[0]).toMatchObject({ optionId: 'butter-nut-free', caution: null });
  });

  it('keeps a 1:1 flour blend for a cook who avoids both gluten and dairy', () => {
    const { lines } = convertSketch(
      { lines: ['1 cup flour'] },
      createAvoidPreferences('gluten', 'dairy'),
    );
    expect(formatComponents(lines[0])).toEqual(['1 cup dairy-free gluten-free flour blend']);
  });

  it('adds a caution to a step whose swap has no line to say "nut-free"', () => {
    const { steps } = convertSketch(
      { lines: ['2 carrots'], steps: ['Serve with butter.'] },
      createAvoidPreferences('dairy', 'nuts'),
    );
    expect(steps[0].caution).toBe('May contain nuts — check the label');
  });

  it('adds a caution when only a brand-dependent option keeps the method', () => {
    const { lines } = convertSketch(
      { lines: ['1 cup cheddar'] },
      createAvoidPreferences('dairy', 'nuts'),
    );
    expect(lines[0].caution).toBe('May contain nuts — check the label');
  });

  it('reviews a food whose words have options but which has none itself', () => {
    const { lines } = convertSketch(
      { lines: ['2 cups shrimp stock'] },
      createAvoidPreferences('shellfish'),
    );
    expect(lines[0]).toMatchObject({
      state: 'review',
      reviewReason: 'Contains shellfish, and the guide has no swap for it.',
      remainingTags: ['shellfish'],
    });
  });

  it('reviews a line with a second restricted food that has no ready swap', () => {
    expect(convertSketch({ lines: ['1 cup milk, beaten with 1 egg'] }).lines[0].state).toBe(
      'review',
    );
  });

  it('keeps a second food that is permitted', () => {
    const { lines } = convertSketch({ lines: ['2 tbsp butter, mixed with 1 tsp paprika'] });
    expect(formatComponents(lines[0])).toEqual(['2 tbsp vegan butter', '1 tsp paprika']);
  });

  it("uses the author's permitted alternative", () => {
    const { lines } = convertSketch({ lines: ['3 tbsp butter or coconut oil'] });
    expect(formatComponents(lines[0])).toEqual(['3 tbsp coconut oil']);
  });

  it("passes over an author's alternative that may have the same tag", () => {
    const { lines } = convertSketch({ lines: ['3 tbsp butter or margarine'] });
    expect(lines[0].optionId).toBe('butter-vegan');
  });

  it("passes over the line's own food when its other choice shows the same tag", () => {
    const { lines } = convertSketch({ lines: ['3 tbsp margarine or butter'] });
    expect(formatComponents(lines[0])).toEqual(['3 tbsp vegan butter']);
  });

  it('replaces the line and flags its step when no option allows the amount', () => {
    const { lines, steps } = convertSketch({
      lines: ['7 eggs', '3 cups flour', '1 tsp baking powder'],
      steps: ['Beat in the eggs.'],
    });
    expect(lines[0].state).toBe('replaced');
    expect(steps.at(-1).flag).toBe(
      'Flax egg only works for up to 3 eggs. Expect a different result, or use your own swap.',
    );
  });

  it('marks an unknown food as not recognized', () => {
    expect(convertSketch({ lines: ['2 tbsp zorblat'] }).lines[0]).toMatchObject({
      state: 'unchanged',
      isUnrecognized: true,
      caution: 'Not recognized — check the label',
    });
  });

  it('does not replace a heading that was read as a line', () => {
    expect(convertSketch({ lines: ['For the cake:'] }).lines[0].state).toBe('unchanged');
  });
});

describe('a line whose recipe follows', () => {
  it('goes to review when later lines make it', () => {
    const { lines } = convertSketch({ lines: ['Meringue, recipe follows', '3 egg whites'] });
    expect(lines[0]).toMatchObject({
      state: 'review',
      reviewReason:
        'Contains eggs as written. Make it from its own recipe below with the swaps shown there, or choose a swap for this line.',
    });
  });

  it('is replaced when that recipe is missing', () => {
    expect(convertSketch({ lines: ['Meringue, recipe follows', '1 lemon'] }).lines[0].state).toBe(
      'replaced',
    );
  });
});
