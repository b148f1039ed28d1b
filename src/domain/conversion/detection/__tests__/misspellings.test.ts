import { detectInText, getConflictTags, scanText } from './scan-text';

it.each([
  ['a missing letter', '1 cup almnd milk'],
  ['an added letter', 'Raisins (or wallnuts)'],
  ['a wrong letter', '1 cup cashaw cream'],
  ['two swapped letters', '2 tbsp hazlenut butter'],
  ['a lost space', '1 cup rice (roastedalmonds on top)'],
  ['a hyphen from a line break', '1 cup al-mond milk'],
])('warns of a nut whose name has %s', (_fault, text) => {
  expect(detectInText(text, ['nuts']).caution).toBe('May contain nuts — check the label');
});

it('warns of a misspelled plural', () => {
  expect(detectInText('Salt (and peantus)', ['peanuts']).caution).toBe(
    'May contain peanuts — check the label',
  );
});

it('offers no swap for the noun after a misspelled food', () => {
  expect(scanText('½ cup penut butter').mainMatch).toBeNull();
});

it.each([
  '1 onion (the bigger the better)',
  '1 kg potatoes (floury ones)',
  'Pepper, from the mill',
])('takes no English word in "%s" for a misspelling', (text) => {
  expect(detectInText(text, ['dairy', 'gluten']).caution).toBeNull();
});

it('reads the bold letters of a social media caption', () => {
  expect(getConflictTags('2 tbsp 𝐩𝐞𝐚𝐧𝐮𝐭 oil')).toEqual(['peanuts']);
});

it.each(['2 tbsp 🥜 oil', 'Cilantro and 🥜'])('does not vouch for the emoji in "%s"', (text) => {
  expect(scanText(text).isRecognized).toBe(false);
});

it.each(['🥕 2 carrots', '2 carrots, grated 🥕'])(
  'ignores the decorative emoji in "%s"',
  (text) => {
    expect(scanText(text).isRecognized).toBe(true);
  },
);
