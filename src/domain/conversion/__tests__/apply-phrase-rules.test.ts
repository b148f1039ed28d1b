import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { createGuideIndex } from '@domain/guide/guide-index';
import { convertSketch, createAvoidPreferences } from '@test/fixtures/conversion';

const LINES = ['1 cup milk', '1 cup walnuts', '1 onion', '1 lb chicken thighs'];

/** Converts `steps` with a guide whose only phrase rules are `rules`. */
function convertWithRules(rules, steps, selector = { categories: ['dairy-eggs', 'nuts-beans'] }) {
  const { guide } = getBundledGuideIndex();
  const conversion = {
    ...guide.conversion,
    patternParts: {
      ...guide.conversion.patternParts,
      outer: '{middle}',
      middle: '{inner}',
      inner: 'rinse',
    },
    phraseGroups: [{ ...selector, scope: 'recipe', rules }],
  };
  const index = createGuideIndex({ ...guide, conversion });
  return convertSketch(
    { lines: LINES, steps },
    createAvoidPreferences('dairy', 'nuts', 'eggs'),
    index,
  ).steps;
}

function rewriteText(rule, text) {
  return convertWithRules([{ keywords: 'rinse', ...rule }], [text])[0].text;
}

describe('a rule that removes a clause', () => {
  const rule = { pattern: 'rinse the {food}', remove: 'clause' };

  it.each([
    { text: 'Rinse the walnuts, then add the milk.', expected: 'Add the soy milk.' },
    { text: 'Peel the onion and rinse the walnuts.', expected: 'Peel the onion.' },
    { text: 'Peel the onion, rinse the walnuts and wait.', expected: 'Peel the onion and wait.' },
    { text: 'Peel the onion; rinse the walnuts. Wait.', expected: 'Peel the onion. Wait.' },
    { text: 'Rinse the walnuts; peel the onion.', expected: 'Peel the onion.' },
    { text: 'Wait. (Rinse the walnuts.) Stir.', expected: 'Wait. Stir.' },
    { text: 'Wait. Rinse the walnuts.', expected: 'Wait.' },
  ])('joins the rest of "$text"', ({ text, expected }) => {
    expect(rewriteText(rule, text)).toBe(expected);
  });

  it('leaves a clause that continues after the match to the next rule', () => {
    const rules = [
      { ...rule, keywords: 'rinse' },
      { keywords: 'rinse', pattern: 'rinse', flag: 'No rinsing.' },
    ];
    expect(convertWithRules(rules, ['Rinse the walnuts in a sieve.'])[0]).toMatchObject({
      text: 'Rinse the pumpkin seeds in a sieve.',
      flag: 'No rinsing.',
    });
  });

  it('tells the cook to skip a step of which nothing is left', () => {
    expect(rewriteText(rule, 'Rinse the walnuts.')).toBe(
      'Skip this step: the swap does not need it.',
    );
  });
});

describe('a rule that removes a sentence', () => {
  const rule = { pattern: 'rinse', remove: 'sentence' };

  it('deletes the words around its match', () => {
    expect(rewriteText(rule, 'Wait. Now rinse the walnuts well. Stir.')).toBe('Wait. Stir.');
  });

  it('keeps a sentence that names another food', () => {
    expect(rewriteText(rule, 'Rinse the walnuts and onion.')).toBe(
      'Rinse the pumpkin seeds and onion.',
    );
  });
});

it('appends a note to the first matching step only', () => {
  const rule = { keywords: 'rinse', pattern: 'rinse', note: '{replacement} dry fast.' };
  const steps = convertWithRules([rule], ['Rinse the walnuts', 'Rinse the walnuts again.']);
  expect(steps.map(({ text, flag }) => [text, flag])).toEqual([
    ['Rinse the pumpkin seeds. Pumpkin seeds dry fast.', null],
    ['Rinse the pumpkin seeds again.', null],
  ]);
});

it('skips a sentence that matches unless', () => {
  const rule = { pattern: 'rinse', unless: 'sieve', rewrite: 'wipe' };
  expect(rewriteText(rule, 'Rinse the sieve. Rinse the pan.')).toBe(
    'Rinse the sieve. Wipe the pan.',
  );
});

it.each([
  { text: 'Rinse the milk.', expected: 'Stir it until it warms.' },
  { text: 'Rinse the walnuts.', expected: 'Stir them until they warm.' },
])('makes the placeholders agree with the replacement in "$text"', ({ text, expected }) => {
  const rule = { pattern: 'rinse the {food}', rewrite: 'stir {them} until {they} warm{s}' };
  expect(rewriteText(rule, text)).toBe(expected);
});

it('applies a rule to the second swap of a sentence', () => {
  const rule = { pattern: 'rinse(?= the {food})', replacement: 'seeds', rewrite: 'wipe' };
  expect(rewriteText(rule, 'Warm the milk and rinse the walnuts.')).toBe(
    'Warm the soy milk and wipe the pumpkin seeds.',
  );
});

it('expands nested pattern parts', () => {
  expect(rewriteText({ pattern: '{outer}', rewrite: 'wipe' }, 'Rinse the pan.')).toBe(
    'Wipe the pan.',
  );
});

it('tries each line in scope on a sentence that names none', () => {
  const rule = { pattern: 'rinse', replacement: 'seeds', rewrite: 'wipe the {replacement}' };
  expect(rewriteText(rule, 'Rinse well.')).toBe('Wipe the pumpkin seeds well.');
});

it('names the line of the latest step in a sentence that names none', () => {
  const rule = { keywords: 'rinse', pattern: 'rinse', rewrite: 'wipe the {replacement}' };
  const steps = convertWithRules([rule], ['Warm the milk.', 'Weigh the walnuts.', 'Rinse well.']);
  expect(steps[2].text).toBe('Wipe the pumpkin seeds well.');
});

it('rewrites an unlisted food that is a keyword of the rule', () => {
  const rule = { keywords: 'whey', pattern: 'any whey', rewrite: 'any liquid' };
  expect(convertWithRules([rule], ['Pour off any whey.'])[0]).toMatchObject({
    text: 'Pour off any liquid.',
    flag: null,
    remainingTags: [],
  });
});

it('does not flag a verb that a rule has rewritten', () => {
  const rule = { keywords: 'mull', pattern: 'mull', rewrite: 'warm' };
  expect(convertWithRules([rule], ['Mull the milk.'])[0].flag).toBeNull();
});

it('adds a note for a restricted food that has no line and no swap', () => {
  const rule = { keywords: 'packet', pattern: 'packet', note: 'Read it first.' };
  expect(convertWithRules([rule], ['Follow the packet.'], { food: 'egg' })[0].text).toBe(
    'Follow the packet. Read it first.',
  );
});

it('conjugates the verb of a rewrite with its subject', () => {
  const rule = { pattern: 'has had a rinse', rewrite: 'looks wet' };
  expect(rewriteText(rule, 'Stir the walnut until it has had a rinse.')).toBe(
    'Stir the pumpkin seeds until they look wet.',
  );
});

it('keeps a doneness check while one of guardedFoods remains', () => {
  const rule = { keywords: 'opaque', pattern: 'opaque', rewrite: 'warm' };
  const selector = {
    categories: ['dairy-eggs'],
    isDoneness: true,
    guardedFoods: { categories: ['meat'] },
  };
  expect(convertWithRules([rule], ['Cook until opaque.'], selector)[0].text).toBe(
    'Cook until opaque.',
  );
});
