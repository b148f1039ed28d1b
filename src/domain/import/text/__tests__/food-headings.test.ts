import { parseOutline } from './parse-outline';

it.each([
  ['Tahini', 'Tahini\n2 lemons\n1 clove garlic'],
  ['Feta', 'Feta\n2 tbsp butter\n3 eggs'],
  ['Shrimp', 'Shrimp\n\n2 carrots\n\n1 lime'],
  ['Fish sauce', 'Fish sauce\n- 2 limes\n- 1 chili'],
  ['Butter', '**Butter**\n2 eggs'],
  ['2 cheese slices', '2 cheese slices\n1 bun'],
])('keeps "%s" on the first line as an ingredient', (expectedLine, text) => {
  expect(parseOutline(text).ingredients[0]).toBe(expectedLine);
});

it.each([
  ['Pesto', 'Pesto\n2 cups basil\n¼ cup pine nuts\n½ cup parmesan'],
  ['Pancakes', 'Pancakes\n2 bananas\n2 eggs'],
  ['Teriyaki sauce', 'Teriyaki sauce\n\n1 cup coconut aminos\n1 tbsp honey'],
  ['Guacamole', 'Guacamole\navocado\nlime'],
])('keeps the dish "%s" as the title', (expectedTitle, text) => {
  expect(parseOutline(text).title).toBe(expectedTitle);
});

it.each([
  ['in capitals', 'PARMESAN', 'Supper\n\n200 g rice\n\nPARMESAN\n2 tbsp oil'],
  ['in bold', 'Butter', 'Supper\n\n200 g rice\n**Butter**\n1 cup cream'],
  ['above bullets', 'Anchovies', 'Supper\n\nAnchovies\n- 200 g rice'],
  ['named like a part', 'Frosting', 'Treats\n\n12 cupcakes\nFrosting\nSprinkles'],
  ['before an empty amount', 'Parmesan:', 'Rice: 200 g\nParmesan:\nEggs: 2'],
])('keeps a food that is %s as an ingredient', (_layout, expectedLine, text) => {
  expect(parseOutline(text).ingredients).toContain(expectedLine);
});

it('asks about a food that is laid out as a heading', () => {
  expect(parseOutline('Supper\n\n**Parmesan**\n2 tbsp oil').warnings).toEqual([
    'Is this an ingredient or a heading?',
    null,
  ]);
});

it.each([
  ['Whipped cream', '1 cup heavy cream'],
  ['Candied pecans', '1 cup pecans'],
  ['Cheese', '1 cup cheddar'],
])('keeps the heading "%s" above "%s"', (heading, line) => {
  expect(parseOutline(`Pie\n\n**${heading}**\n${line}`).groups).toEqual([[heading, line]]);
});

it('keeps a heading among the steps as a step when it names an unlisted food', () => {
  expect(parseOutline('2 carrots\nMethod\n1. Grate.\nAdd the peanuts:\n2. Toss.').steps).toEqual([
    'Grate.',
    'Add the peanuts:',
    'Toss.',
  ]);
});
