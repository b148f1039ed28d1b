import { convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

it.each([
  {
    line: '1 cup mayonnaise',
    text: 'Serve with curry mayonnaise.',
    expected: 'Serve with vegan curry mayonnaise.',
  },
  {
    line: '4 tbsp butter',
    text: 'Mash the butter. Top with chile lime butter.',
    expected: 'Mash the vegan butter. Top with vegan chile lime butter.',
  },
  {
    line: '1 cup crème fraîche',
    text: 'Pass the horseradish crème fraîche.',
    expected: 'Pass the vegan horseradish sour cream.',
  },
  {
    line: '1 cup mayonnaise',
    text: 'Curry mayonnaise keeps a week.',
    expected: 'Vegan curry mayonnaise keeps a week.',
  },
])('puts the label before the flavor in "$text"', ({ line, text, expected }) => {
  expect(convertStep([line], text).text).toBe(expected);
});

it('keeps the label with its food in a list that lacks a comma', () => {
  expect(convertStep(['4 tbsp butter', '1 cup sugar'], 'Mix sugar butter and salt.').text).toBe(
    'Mix sugar vegan butter and salt.',
  );
});

it.each([
  {
    line: '1 cup milk',
    text: 'Stir the hot-milk mixture.',
    expected: 'Stir the hot soy milk mixture.',
  },
  {
    line: '2 cups chicken stock',
    text: 'Boil the stock. Save the cooking stock.',
    expected: 'Boil the vegetable broth. Save the cooking liquid.',
  },
  {
    line: '1 cup milk chocolate chips',
    text: 'Wait until the chocolate hardens.',
    expected: 'Wait until the dairy-free chocolate hardens.',
  },
])('fits the name into "$text"', ({ line, text, expected }) => {
  expect(convertStep([line], text).text).toBe(expected);
});

it.each([
  { line: '2 tbsp butter', text: 'Use an buttered tin.', expected: 'Use a greased tin.' },
  {
    line: '4 bratwursts',
    text: 'Put 1 bratwurst on a plate.',
    expected: 'Put 1 vegan sausage on a plate.',
  },
  {
    line: '3 egg whites',
    text: 'Whip until it shines and whites stand in stiff peaks.',
    expected: 'Whip until it shines and aquafaba stands in stiff peaks.',
  },
])('makes the words around the replacement agree in "$text"', ({ line, text, expected }) => {
  expect(convertStep([line], text).text).toContain(expected);
});

it('flags two contrasted foods that get one name', () => {
  const step = convertStep(
    ['1 cup cake flour', '1 cup all-purpose flour'],
    'Toss the cake flour with the all-purpose flour.',
    createAvoidPreferences('gluten'),
  );
  expect(step.flag).toContain('Both are now gluten-free flour');
});

it('puts the label before a hyphenated compound of flavors', () => {
  const lines = ['4 tbsp butter', '6 olives', '1 tbsp capers', '4 potatoes'];
  expect(convertStep(lines, 'Top the potatoes with olive-caper butter.').text).toBe(
    'Top the potatoes with vegan olive-caper butter.',
  );
});

it("keeps the plural before another line's food in a list without its comma", () => {
  const lines = ['1 cup raisins', '1 cup pecans', '2 tbsp maple syrup', '1 tsp salt'];
  const step = convertStep(
    lines,
    'Toss raisins, pecans maple syrup and salt.',
    createAvoidPreferences('nuts'),
  );
  expect(step.text).toBe('Toss raisins, pumpkin seeds maple syrup and salt.');
});
