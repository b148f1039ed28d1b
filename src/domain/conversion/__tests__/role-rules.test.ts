import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import type { Evidence } from '@domain/guide/conversion-rules-schema';
import { createGuideIndex } from '@domain/guide/guide-index';
import { convertSketch, VEGAN } from '@test/fixtures/conversion';

const ROLE = { id: 'test', label: 'tests', description: '', flag: 'Watch the {replacement}.' };

/** Converts `lines` with a guide whose eggs have only `ROLE`, and returns the first flag. */
function findRoleFlag(evidence: Evidence, lines: string[], steps = ['Add the eggs.']) {
  const { guide } = getBundledGuideIndex();
  const egg = { roles: [ROLE], cues: [{ ...evidence, role: ROLE.id }] };
  const conversion = { ...guide.conversion, roleSets: { ...guide.conversion.roleSets, egg } };
  const index = createGuideIndex({ ...guide, conversion });
  return (
    convertSketch({ lines, steps }, VEGAN, index).steps.find((step) => step.flag)?.flag ?? null
  );
}

describe('a role with a flag', () => {
  it('names the replacement at its first use', () => {
    expect(findRoleFlag({ line: 'egg' }, ['2 eggs'])).toBe('Watch the flax mixture.');
  });
});

describe('weights in a role cue', () => {
  const weightRatio = { to: 'flour, oats', min: 1 };

  it.each([
    { evidence: { grams: { min: 150 } }, lines: ['3 eggs'] },
    { evidence: { grams: { max: 60 } }, lines: ['1 egg'] },
    { evidence: { weightRatio }, lines: ['3 eggs', '100 g flour', '200 g sugar'] },
    { evidence: { weightRatio }, lines: ['3 eggs', '200 g sugar'] },
  ])('matches $evidence to $lines', ({ evidence, lines }) => {
    expect(findRoleFlag(evidence, lines)).toBe('Watch the flax mixture.');
  });

  it.each([
    { evidence: { grams: { min: 150 } }, lines: ['2 eggs'] },
    { evidence: { grams: { max: 60 } }, lines: ['eggs'] },
    { evidence: { weightRatio }, lines: ['3 eggs', '100 g flour', '1 cup oats'] },
    { evidence: { weightRatio }, lines: ['3 eggs', 'flour'] },
  ])('does not match $evidence to $lines', ({ evidence, lines }) => {
    expect(findRoleFlag(evidence, lines)).toBeNull();
  });
});

describe('several phrase lists for one source', () => {
  it.each([
    { lines: ['2 eggs', 'sugar', 'flour'], expectedFlag: 'Watch the flax mixture.' },
    { lines: ['2 eggs', 'sugar'], expectedFlag: null },
  ])('gives $expectedFlag for $lines', ({ lines, expectedFlag }) => {
    expect(findRoleFlag({ siblings: ['sugar', 'flour'] }, lines)).toBe(expectedFlag);
  });
});

describe('the sentences from the first mention on', () => {
  it.each([
    { steps: ['Add the eggs. Chill.'], expectedFlag: 'Watch the flax mixture.' },
    { steps: ['Add the eggs.', 'Chill.'], expectedFlag: 'Watch the flax mixture.' },
    { steps: ['Chill. Add the eggs.'], expectedFlag: null },
  ])('give $expectedFlag for $steps', ({ steps, expectedFlag }) => {
    expect(findRoleFlag({ later: 'chill' }, ['2 eggs'], steps)).toBe(expectedFlag);
  });
});
