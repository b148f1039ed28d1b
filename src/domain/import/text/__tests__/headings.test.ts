import { parseOutline } from './parse-outline';

it.each([
  ['For the sauce:', 'For the sauce'],
  ['Crust', 'Crust'],
  ['Cake:', 'Cake'],
  ['Bars:', 'Bars'],
  ['### Satay', 'Satay'],
  ['**Satay**', 'Satay'],
  ['SATAY', 'SATAY'],
  ['Peanut sauce', 'Peanut sauce'],
])('starts a group at "%s"', (heading, expectedName) => {
  expect(
    parseOutline(`Noodles\n\n200 g noodles\n\n${heading}\n2 tbsp peanut butter`).groups,
  ).toEqual([
    ['', '200 g noodles'],
    [expectedName, '2 tbsp peanut butter'],
  ]);
});

it('reads phrases that stand alone above their lists as headings', () => {
  expect(
    parseOutline('Pie\n\nBottom\n\n1 cup flour\n1 egg\n\nMiddle\n\n3 pears\n1 lime').groups,
  ).toEqual([
    ['Bottom', '1 cup flour', '1 egg'],
    ['Middle', '3 pears', '1 lime'],
  ]);
});

it('keeps a possible heading as an ingredient and asks', () => {
  expect(parseOutline('Slaw\n\n2 carrots\n\nFish sauce\n1 lime')).toMatchObject({
    ingredients: ['2 carrots', 'Fish sauce', '1 lime'],
    warnings: [null, 'Is this an ingredient or a heading?', null],
  });
});

it('gives a section title to the first step under it', () => {
  const text = '2 eggs\nDirections\nFor the sponge:\n1. Whisk.\n2. Bake.\nMake the syrup\n1. Boil.';
  expect(parseOutline(text).sectionTitles).toEqual(['For the sponge', null, 'Make the syrup']);
});

it('keeps a food as an ingredient although a line below repeats its word', () => {
  expect(parseOutline('Dip\n\nYogurt\n1 cup coconut yogurt').ingredients).toEqual([
    'Yogurt',
    '1 cup coconut yogurt',
  ]);
});

it('names a second ingredients section after the heading above it', () => {
  const text = 'Ingredients\n1 egg\nMethod\nBoil.\nSauce\nIngredients\n1 cup cream';
  expect(parseOutline(text).groups).toEqual([
    ['', '1 egg'],
    ['Sauce', '1 cup cream'],
  ]);
});

it('starts a group at a long heading that begins with "For"', () => {
  const name = 'For the syrup that you pour over the cake while it is warm';
  expect(parseOutline(`2 eggs\n${name}:\n1 cup sugar`).groups[1]).toEqual([name, '1 cup sugar']);
});
