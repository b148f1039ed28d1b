import { MAX_TEXT_LENGTH, parseRecipeText } from '../parse-recipe-text';

it('refuses text that is only whitespace', () => {
  expect(parseRecipeText(' \n\u00a0\u200b')).toEqual({ isOk: false, reason: 'empty-text' });
});

it('accepts text at the limit', () => {
  expect(parseRecipeText('2 eggs'.padEnd(MAX_TEXT_LENGTH)).isOk).toBe(true);
});

it('refuses text over the limit', () => {
  expect(parseRecipeText('2 eggs'.padEnd(MAX_TEXT_LENGTH + 1))).toEqual({
    isOk: false,
    reason: 'text-too-long',
  });
});

it.each([
  ['a chat message', 'Are we still on for tonight?\n2 of us are coming\nsee you at 7'],
  ['an article', '10 towns to visit\n\nThe coast is lovely in spring.\n\nTake the early train.'],
  ['an agenda', 'Monday\n- budget\n- hiring\nBring your laptop.'],
  ['a bare link', 'https://example.com/2-egg-cake'],
  ['headings alone', 'Ingredients\n\nDirections'],
])('finds no recipe in %s', (_kind, text) => {
  expect(parseRecipeText(text)).toEqual({ isOk: false, reason: 'no-recipe' });
});
