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

it.each(['about 6 oz each', 'cut into 4 pieces', '2 inches thick', '21-25'])(
  'leaves the note "%s" unchanged',
  (note) => {
    expect(scaleNote(parseIngredientLine(`4 prawns (${note})`), 2)).toBe(note);
  },
);
