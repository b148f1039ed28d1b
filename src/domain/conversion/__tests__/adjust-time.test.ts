import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { createGuideIndex } from '@domain/guide/guide-index';
import { convertSketch, convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

/** Converts with a guide in which every swap of milk changes a simmering time by `timeDeltaMin`. */
function convertWithDelta(timeDeltaMin, lines, steps) {
  const { guide } = getBundledGuideIndex();
  const addDelta = (option) => ({
    ...option,
    stepRules: [{ ...option.stepRules[0], matchVerb: ['simmer'], timeDeltaMin }],
  });
  const ingredients = guide.ingredients.map((ingredient) =>
    ingredient.id === 'milk'
      ? { ...ingredient, options: ingredient.options.map(addDelta) }
      : ingredient,
  );
  return convertSketch(
    { lines, steps },
    createAvoidPreferences('dairy'),
    createGuideIndex({ ...guide, ingredients }),
  ).steps;
}

describe('a time delta', () => {
  it('shifts a range and records the original', () => {
    expect(
      convertStep(['2 eggs', '2 cups flour'], 'Mix the eggs and flour. Bake for 30–35 minutes.'),
    ).toMatchObject({
      text: 'Mix the flax mixture and flour. Bake for 35–40 minutes.',
      originalTimeText: '30–35 minutes',
    });
  });

  it("leaves a time below the rule's threshold", () => {
    expect(
      convertStep(['2 eggs', '2 cups flour'], 'Mix the eggs and flour. Bake for 10 minutes.')
        .originalTimeText,
    ).toBeNull();
  });

  it('applies once, at or after the first use', () => {
    const steps = convertWithDelta(
      5,
      ['1 cup milk'],
      [
        'Simmer for 10 minutes.',
        'Add the milk.',
        'Simmer for 20 minutes.',
        'Simmer for 30 minutes.',
      ],
    );
    expect(steps.map((step) => step.originalTimeText)).toEqual([null, null, '20 minutes', null]);
  });

  it('leaves a resting time', () => {
    const [step] = convertWithDelta(
      5,
      ['1 cup milk'],
      ['Simmer the milk for 10 minutes and cool it for 20 minutes.'],
    );
    expect(step.text).toBe('Simmer the soy milk for 15 minutes and cool it for 20 minutes.');
  });

  it('reads hours and minutes as one time', () => {
    const [step] = convertWithDelta(5, ['1 cup milk'], ['Simmer the milk for 1 hour 40 minutes.']);
    expect(step.text).toBe('Simmer the soy milk for 1 hour 45 minutes.');
  });

  it.each([
    { time: '50 minutes to 1 hour', expected: '55–65 minutes' },
    { time: '1 hour 5 minutes to 1 hour 15 minutes', expected: '70–80 minutes' },
  ])('reads "$time" as one range', ({ time, expected }) => {
    const [step] = convertWithDelta(5, ['1 cup milk'], [`Simmer the milk for ${time}.`]);
    expect(step).toMatchObject({ text: `Simmer the soy milk for ${expected}.`, flag: null });
  });

  it.each(['Simmer the leeks for 20 minutes.', 'Add the leeks. Simmer for 3 minutes.'])(
    'skips the time of another food in "%s"',
    (text) => {
      const steps = convertWithDelta(
        5,
        ['1 cup milk', '2 leeks'],
        ['Season the milk.', text, 'Add the milk. Simmer for 4 minutes.'],
      );
      expect(steps.map((step) => step.originalTimeText)).toEqual([null, null, '4 minutes']);
    },
  );

  it('leaves a time within the cooking time', () => {
    const [step] = convertWithDelta(
      5,
      ['1 cup milk'],
      ['Simmer the milk for 20 minutes, stirring after 10 minutes.'],
    );
    expect(step.text).toBe('Simmer the soy milk for 25 minutes, stirring after 10 minutes.');
  });

  it('flags a sentence with two times', () => {
    const [step] = convertWithDelta(
      5,
      ['1 cup milk'],
      ['Simmer the milk for 10 minutes, then 5 minutes covered.'],
    );
    expect(step.flag).toBe('With soy milk, allow about 5 minutes more here.');
  });

  it('shortens a time', () => {
    const [step] = convertWithDelta(-5, ['1 cup milk'], ['Simmer the milk for 20 minutes.']);
    expect(step.text).toBe('Simmer the soy milk for 15 minutes.');
  });

  it('never shortens a step that still cooks meat', () => {
    const [step] = convertWithDelta(
      -5,
      ['1 cup milk', '1 lb chicken'],
      ['Simmer the chicken in the milk for 20 minutes.'],
    );
    expect(step.text).toBe('Simmer the chicken in the soy milk for 20 minutes.');
  });
});
