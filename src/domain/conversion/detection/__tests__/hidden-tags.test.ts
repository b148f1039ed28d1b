import { detectInText, getConflictTags } from './scan-text';

it.each([
  ['6 Tagalongs', 'peanuts'],
  ['1 tbsp suya spice', 'peanuts'],
  ['8 cantucci', 'nuts'],
  ['1 farinheira', 'gluten'],
  ['12 coconut shrimp', 'gluten'],
] as const)('knows that "%s" has %s', (text, tag) => {
  expect(getConflictTags(text)).toContain(tag);
});

it.each([
  ['2 slices white bread', 'sesame'],
  ['1 cup fresh breadcrumbs', 'dairy'],
  ['4 cups beef broth', 'soy'],
  ['1 cup candied nuts', 'peanuts'],
  ['Thai dipping sauce', 'peanuts'],
  ['2 tbsp curry paste', 'nuts'],
  ['1 cup non-dairy cheese', 'dairy'],
  ['300 g veggie mince', 'eggs'],
  ['250 g fresh linguine', 'eggs'],
] as const)('knows that "%s" may have %s', (text, tag) => {
  expect(detectInText(text, [tag]).caution).toBe(`May contain ${tag} — check the label`);
});

it.each([
  ['100 g cashew mozzarella', ['nuts']],
  ['100 g tofu feta', ['soy']],
  ['4 slices Violife gouda', []],
  ['200 g chickpea penne', []],
])('gives the plant product "%s" only its own tags', (text, expectedTags) => {
  expect(getConflictTags(text)).toEqual(expectedTags);
});
