import { parseIngredientLine } from '../parse-ingredient-line';
import { scaleNote } from '../scale-note';

it.each([
  ['3 leeks (about 1 lb), sliced', 'about 2 lb, sliced'],
  ['1 cup (2 sticks; 226 g) butter', '4 sticks'],
  ['1 tbsp dill or 1 tsp dried', 'or 2 tsp dried'],
  ['2 cups sliced pears (about 3 pears)', 'about 6 pears'],
])('doubles the amount in the note of "%s"', (text, expectedNote) => {
  expect(scaleNote(parseIngredientLine(text), 2)).toBe(expectedNote);
});

it.each([
  ['1 cup kefir (or 1 cup milk + 1 tbsp vinegar)', 'or 2 cups milk + 2 tbsp vinegar'],
  ['1 chia egg (1 tbsp chia mixed with 3 tbsp water)', '2 tbsp chia mixed with 6 tbsp water'],
  ['1 cup cake flour (or 1 cup flour minus 2 tbsp)', 'or 2 cups flour minus 4 tbsp'],
  ['150 g sugar (100 g + 50 g)', '200 g + 100 g'],
])('doubles every amount in the note of "%s"', (text, expectedNote) => {
  expect(scaleNote(parseIngredientLine(text), 2)).toBe(expectedNote);
});

it('doubles a count but not the size of its items', () => {
  expect(scaleNote(parseIngredientLine('3 cups beans (or 2 15-oz cans)'), 2)).toBe(
    'or 4 15-oz cans',
  );
});

it('leaves a note unchanged when only some of its amounts can be scaled', () => {
  expect(scaleNote(parseIngredientLine('2 cups stock (or 1 cube in 2 cups water)'), 2)).toBe(
    'or 1 cube in 2 cups water',
  );
});

it.each(['about 6 oz each', 'cut into 4 pieces', '2 inches thick', '21-25'])(
  'leaves the note "%s" unchanged',
  (note) => {
    expect(scaleNote(parseIngredientLine(`4 prawns (${note})`), 2)).toBe(note);
  },
);
