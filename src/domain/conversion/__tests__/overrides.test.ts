import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { EMPTY_OVERRIDES } from '@domain/recipe/overrides';
import { getLines } from '@domain/recipe/recipe-body';
import { getKeptTags } from '@domain/recipe/review-status';
import {
  createAvoidPreferences,
  createConversionInput,
  formatComponents,
  VEGAN,
} from '@test/fixtures/conversion';

import { convertRecipe } from '../convert-recipe';
import { setLineOverride, setStepOverride } from '../update-overrides';

const index = getBundledGuideIndex();

/** Holds the state that the review screen holds. */
function createReview(lines, steps = [], preferences = VEGAN) {
  const review = {
    source: createConversionInput({ lines, steps }),
    preferences,
    overrides: EMPTY_OVERRIDES,
    getBody: () => convertRecipe(review.source, review.preferences, index, review.overrides),
    getLine: () => getLines(review.getBody())[0],
    getStep: () => review.getBody().steps[0],
    chooseForLine(choice) {
      review.overrides = setLineOverride(
        review.overrides,
        review.getLine(),
        choice,
        review.preferences,
        index,
      );
    },
    chooseForStep(choice) {
      const bodies = { source: review.source, reviewed: review.getBody() };
      review.overrides = setStepOverride(review.overrides, review.getStep(), choice, bodies);
    },
  };
  return review;
}

describe('choosing an option', () => {
  it('changes the line and the directions', () => {
    const review = createReview(['4 tbsp butter'], ['Melt the butter.']);
    review.chooseForLine({ kind: 'option', optionId: 'butter-olive-oil' });
    expect([formatComponents(review.getLine()), review.getStep().text]).toEqual([
      ['3 tbsp olive oil'],
      'Heat the olive oil.',
    ]);
  });

  it('works on a line without a conflict', () => {
    const review = createReview(['4 tbsp butter'], [], createAvoidPreferences());
    review.chooseForLine({ kind: 'option', optionId: 'butter-olive-oil' });
    expect(review.getLine().state).toBe('replaced');
  });

  it('is cleared by null', () => {
    const review = createReview(['4 tbsp butter']);
    review.chooseForLine({ kind: 'option', optionId: 'butter-olive-oil' });
    review.chooseForLine(null);
    expect(review.overrides).toEqual(EMPTY_OVERRIDES);
  });

  it('lapses when the line changes', () => {
    const review = createReview(['4 tbsp butter']);
    review.chooseForLine({ kind: 'option', optionId: 'butter-olive-oil' });
    review.source = createConversionInput({ lines: ['6 tbsp butter'] });
    expect(review.getLine().optionId).toBe('butter-vegan');
  });

  it('lapses when the option is gone', () => {
    const review = createReview(['4 tbsp butter']);
    review.chooseForLine({ kind: 'option', optionId: 'removed-option' });
    expect(review.getLine().optionId).toBe('butter-vegan');
  });

  it('lapses when the option gains a conflict', () => {
    const review = createReview(['1 egg'], [], createAvoidPreferences('eggs'));
    review.chooseForLine({ kind: 'option', optionId: 'egg-yogurt' });
    review.preferences = VEGAN;
    expect(review.getLine().optionId).toBe('egg-flax');
  });
});

describe('an own replacement', () => {
  it("takes the line's amount when it has none", () => {
    const review = createReview(['1 cup milk']);
    review.chooseForLine({ kind: 'custom', text: 'hemp milk' });
    expect(formatComponents(review.getLine())).toEqual(['1 cup hemp milk']);
  });

  it('scales an amount in the directions by its share', () => {
    const review = createReview(['4 tbsp butter'], ['Add 2 tbsp of the butter.']);
    review.chooseForLine({ kind: 'custom', text: '2 tbsp avocado oil' });
    expect(review.getStep().text).toBe('Add 1 tbsp of the avocado oil.');
  });

  it('agrees with a scaled count', () => {
    const review = createReview(['4 eggs'], ['Add 2 eggs.']);
    review.chooseForLine({ kind: 'custom', text: '2 bananas' });
    expect(review.getStep().text).toBe('Add 1 banana.');
  });

  it('goes to review when it is restricted', () => {
    const review = createReview(['1 cup milk']);
    review.chooseForLine({ kind: 'custom', text: 'goat milk' });
    expect(review.getLine()).toMatchObject({
      state: 'review',
      reviewReason: 'Your replacement, goat milk, contains dairy. Choose another.',
    });
  });

  it('keeps the doneness check when it is itself meat', () => {
    const review = createReview(
      ['1 lb shrimp'],
      ['Cook the shrimp until opaque.'],
      createAvoidPreferences('shellfish'),
    );
    review.chooseForLine({ kind: 'custom', text: 'chicken breast' });
    expect(review.getStep().flag).toContain('keep the checks for any meat or fish');
  });

  it('keeps the doneness check when it is not recognized', () => {
    const review = createReview(['1 lb beef'], ['Fry the beef.', 'Simmer until no longer pink.']);
    review.chooseForLine({ kind: 'custom', text: 'quokka' });
    expect(review.getBody().steps[1].text).toBe('Simmer until no longer pink.');
  });

  it('warns that the times are not for it when it is another raw food', () => {
    const review = createReview(
      ['2 steaks'],
      ['Sear the steaks for 1 minute a side.'],
      createAvoidPreferences(),
    );
    review.chooseForLine({ kind: 'custom', text: 'chicken' });
    expect(review.getStep().flag).toBe(
      'The times and temperatures in this recipe are for the original ingredient. Make sure that the chicken is fully cooked.',
    );
  });

  it("keeps the original's wording when it is of the same kind", () => {
    const review = createReview(
      ['2 eggs'],
      ['Crack the eggs into a jug.'],
      createAvoidPreferences(),
    );
    review.chooseForLine({ kind: 'custom', text: '2 duck eggs' });
    expect(review.getStep().text).toBe('Crack the duck eggs into a jug.');
  });
});

describe('leaving a line out', () => {
  const LINES = ['1 cup walnuts', '1 cup raisins', '1 cup oats'];

  it('replaces it with nothing', () => {
    const review = createReview(LINES);
    review.chooseForLine({ kind: 'omit' });
    expect(review.getLine()).toMatchObject({ state: 'replaced', components: [] });
  });

  it.each([
    { text: 'Add the walnuts, raisins and oats.', expected: 'Add the raisins and oats.' },
    { text: 'Add the raisins, chopped walnuts, and oats.', expected: 'Add the raisins and oats.' },
    {
      text: 'Add the raisins, oats and 1 cup walnuts to the bowl.',
      expected: 'Add the raisins and oats to the bowl.',
    },
    { text: 'Add the raisins and the walnuts.', expected: 'Add the raisins.' },
  ])('drops it from the list in "$text"', ({ text, expected }) => {
    const review = createReview(LINES, [text]);
    review.chooseForLine({ kind: 'omit' });
    expect(review.getStep()).toMatchObject({ text: expected, flag: null });
  });

  it('flags a step that is about it', () => {
    const review = createReview(LINES, ['Toast the walnuts.']);
    review.chooseForLine({ kind: 'omit' });
    expect(review.getStep().flag).toBe('You left out the walnuts. Edit this step to match.');
  });
});

describe('keeping a line', () => {
  it('leaves it unchanged with its warning as a caution', () => {
    const review = createReview(['2 tbsp honey']);
    review.chooseForLine({ kind: 'keep' });
    expect(review.getLine()).toMatchObject({
      state: 'unchanged',
      caution: 'Contains honey — you chose to keep it',
      remainingTags: ['honey'],
    });
  });

  it('leaves its directions as written', () => {
    const review = createReview(['2 tbsp butter'], ['Butter each slice.']);
    review.chooseForLine({ kind: 'keep' });
    expect(review.getStep()).toMatchObject({ text: 'Butter each slice.', flag: null });
  });

  it.each([
    'Bake until a thermometer reads 160°F.',
    'A thermometer should read 160°F.',
    'Fry the egg until opaque.',
  ])('keeps "%s" for an egg beside a replaced meat', (text) => {
    const review = createReview(['1 egg', '1 lb ground beef'], ['Mix the beef and egg.', text]);
    review.chooseForLine({ kind: 'keep' });
    expect(review.getBody().steps[1]).toMatchObject({ text, flag: null });
  });

  it('lapses when the line gains another conflict', () => {
    const review = createReview(['2 tbsp soy sauce'], [], createAvoidPreferences('gluten'));
    review.chooseForLine({ kind: 'keep' });
    review.preferences = createAvoidPreferences('gluten', 'soy');
    expect(review.getLine().state).toBe('replaced');
  });
});

describe('editing a step', () => {
  it('uses the text as typed', () => {
    const review = createReview(['1 cup milk'], ['Add the milk.']);
    review.chooseForStep({ kind: 'edit', text: 'Add the soy milk slowly.' });
    expect(review.getStep()).toMatchObject({
      text: 'Add the soy milk slowly.',
      flag: null,
      highlights: [],
    });
  });

  it('scans the text', () => {
    const review = createReview(['1 cup milk'], ['Add the milk.']);
    review.chooseForStep({ kind: 'edit', text: 'Add the soy milk and some ghee.' });
    expect(review.getStep().flag).toBe('Still uses ghee, which contains dairy.');
  });

  it('scans the text for a word of a line in review', () => {
    const review = createReview(['1 lb top loin (strip or shell) steaks'], ['Sear.']);
    review.chooseForStep({ kind: 'edit', text: 'Spoon it over steak.' });
    expect(review.getStep().flag).toBe('Still uses steak, which contains meat.');
  });

  it('scans the text for a food that a verb implies', () => {
    const review = createReview(['1 cup milk'], ['Add the milk.']);
    review.chooseForStep({ kind: 'edit', text: 'Pour into a buttered dish.' });
    expect(review.getStep().flag).toBe('Still uses butter, which contains dairy.');
  });

  it('flags the step when a swap that it names changes', () => {
    const review = createReview(['4 tbsp butter'], ['Add the butter.']);
    review.chooseForStep({ kind: 'edit', text: 'Add the vegan butter slowly.' });
    review.chooseForLine({ kind: 'option', optionId: 'butter-olive-oil' });
    expect(review.getStep().flag).toBe(
      'A swap in this step changed after you edited it. Check that it still fits.',
    );
  });

  it('works on an inserted step', () => {
    const review = createReview(['2 eggs'], ['Add the eggs.']);
    review.chooseForStep({ kind: 'edit', text: 'Soak the flaxseed overnight.' });
    expect(review.getStep()).toMatchObject({
      text: 'Soak the flaxseed overnight.',
      isInserted: true,
    });
  });

  it('lapses when the second line of a shared inserted step changes', () => {
    const steps = ['Add the buttermilk.'];
    const review = createReview(['1 cup buttermilk', '1 cup buttermilk'], steps);
    expect(review.getStep().lineIds).toHaveLength(2);
    review.chooseForStep({ kind: 'edit', text: 'Sour 2 cups of soy milk.' });
    review.source = createConversionInput({
      lines: ['1 cup buttermilk', '2 cups buttermilk'],
      steps,
    });
    expect(review.getStep().text).toContain('Stir');
  });

  it('does not flag a sentence that the conversion wrote', () => {
    const review = createReview(['4 eggs'], ['Scramble the eggs.']);
    review.chooseForLine({ kind: 'option', optionId: 'egg-chickpea-batter' });
    expect(review.getStep().text).toContain('than egg');
    review.chooseForStep({ kind: 'edit', text: `${review.getStep().text} Cover it.` });
    expect(review.getStep()).toMatchObject({ flag: null, remainingTags: [] });
  });

  it('lapses when the source step changes', () => {
    const review = createReview(['1 cup milk'], ['Add the milk.']);
    review.chooseForStep({ kind: 'edit', text: 'Add it slowly.' });
    review.source = createConversionInput({ lines: ['1 cup milk'], steps: ['Warm the milk.'] });
    expect(review.getStep().text).toBe('Warm the soy milk.');
  });
});

describe('marking a step as checked', () => {
  it('clears the flag', () => {
    const review = createReview(['4 tbsp butter'], ['Brown the butter.']);
    review.chooseForStep({ kind: 'check' });
    expect(review.getStep().flag).toBeNull();
  });

  it('counts a food that the step still names as kept', () => {
    const review = createReview(['1 onion'], ['Top with a fried egg.']);
    review.chooseForStep({ kind: 'check' });
    expect(getKeptTags(review.getBody())).toEqual(['eggs']);
  });

  it('keeps an edit', () => {
    const review = createReview(['1 onion'], ['Serve.']);
    review.chooseForStep({ kind: 'edit', text: 'Serve with ghee.' });
    review.chooseForStep({ kind: 'check' });
    expect(review.getStep()).toMatchObject({ text: 'Serve with ghee.', flag: null });
  });

  it('lapses when the flag changes', () => {
    const review = createReview(['4 tbsp butter'], ['Brown the butter.']);
    review.chooseForStep({ kind: 'check' });
    review.chooseForLine({ kind: 'option', optionId: 'butter-olive-oil' });
    expect(review.getStep().flag).toContain('Olive oil will not brown');
  });
});
