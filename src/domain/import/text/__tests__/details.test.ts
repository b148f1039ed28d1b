import { parseOutline } from './parse-outline';

it.each([
  '3 Bean Salad',
  'One Pot Orzo',
  '10-Minute Dal',
  'Pound Cake',
  'Make Ahead Gravy',
  'Stuffing',
  'Lemon Cake 2',
  'How to Make Dal',
])('reads "%s" as the title', (title) => {
  expect(parseOutline(`${title}\n\n2 onions\n1 cup stock`)).toMatchObject({
    title,
    ingredients: ['2 onions', '1 cup stock'],
  });
});

it.each(['2 eggs', '2 eggs\n\nBoil them.', '**2 eggs**\nBoil them.'])(
  'reads no title from %j',
  (text) => {
    expect(parseOutline(text)).toMatchObject({ title: '', ingredients: ['2 eggs'] });
  },
);

it.each([
  ['Serves 4', 'Serves 4'],
  ['Makes about 12 muffins', 'Makes about 12 muffins'],
  ['Prep time: 5 min | Servings: 4-6', 'Servings: 4-6'],
  ['6 servings', '6 servings'],
])('reads the yield from "%s"', (line, yieldText) => {
  expect(parseOutline(`Muffins\n${line}\n2 eggs`)).toMatchObject({
    yieldText,
    ingredients: ['2 eggs'],
  });
});

it.each([
  'https://example.com/my_best_dal',
  'Source: https://example.com/my_best_dal.',
  'Adapted from [a friend](https://example.com/my_best_dal)',
])('reads the source link from "%s"', (line) => {
  expect(parseOutline(`Dal\n1 cup lentils\nBoil.\n${line}`)).toMatchObject({
    sourceUrl: 'https://example.com/my_best_dal',
    steps: ['Boil.'],
  });
});

it('does not take the link of an ingredient as the source', () => {
  expect(parseOutline('Dal\n- 1 cup [lentils](https://example.com/shop)').sourceUrl).toBeNull();
});
