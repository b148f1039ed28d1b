import { getBundledGuideIndex } from '../bundled-guide';
import { findFoods } from '../find-foods';

const index = getBundledGuideIndex();

function listMatchedTexts(text: string) {
  return findFoods(text, index).map(({ start, end }) => text.slice(start, end));
}

it('finds each food of a step in order', () => {
  expect(listMatchedTexts('Whisk the Eggs into the coconut milk, then serve with naan.')).toEqual([
    'Eggs',
    'coconut milk',
    'naan',
  ]);
});

it.each([
  ['Top with the vegan grated gouda.', 'vegan grated gouda'],
  ['Add the cream substitute.', 'cream substitute'],
  ['Sear the marlin loin steaks.', 'marlin loin steaks'],
  ['Melt the salted or unsalted butter.', 'salted or unsalted butter'],
  ['Add the dry white wine vinegar.', 'dry white wine vinegar'],
])('spans the whole name in "%s"', (text, expectedText) => {
  expect(listMatchedTexts(text)).toEqual([expectedText]);
});

it.each([
  'Line a cookie sheet.',
  'Stop before it turns gummy, and chill until frosty.',
  'Check with a meat thermometer.',
  'Shape into walnut-sized balls.',
  'Mince finely and roast until crisp.',
])('finds no food in "%s"', (text) => {
  expect(listMatchedTexts(text)).toEqual([]);
});

it('completes an elided name', () => {
  const matches = findFoods('Pour in the beef or mushroom stock.', index);
  expect(matches.map((match) => match.food.id)).toEqual(['beef broth', 'mushroom broth']);
});

it('keeps a tag possible for a food beyond the qualified one', () => {
  const [, eggMatch] = findFoods('Beat the vegan gouda eggs and salt.', index);
  expect(eggMatch.possibleTags).toContain('eggs');
});
