import { parseIngredientLine } from '../parse-ingredient-line';

it.each([
  ['4 tbsp ghee, divided', 'ghee', 'divided'],
  ['2 tbsp ghee plus more for greasing', 'ghee', 'plus more for greasing'],
  ['Sumac to taste', 'Sumac', 'to taste'],
  ['1 leek (white part), rinsed', 'leek', 'white part, rinsed'],
  ['2 heaped tsp miso', 'miso', 'heaped'],
  ['1 cup peeled and diced quince', 'quince', 'peeled and diced'],
  ['1 tbsp fresh dill or 1 tsp dried', 'fresh dill', 'or 1 tsp dried'],
  ['3 large or 4 small eggs', 'large eggs', 'or 4 small'],
  ['3 cm piece of galangal', 'galangal', '3 cm'],
])('separates the name from the note in "%s"', (text, name, note) => {
  expect(parseIngredientLine(text)).toMatchObject({ name, note });
});

it.each([
  'boneless, skinless turkey thighs',
  'chicken, ham or vegetable stock',
  'almond (or oat) milk',
  'minced lamb',
  'half and half',
  '2% milk',
  '00 flour',
])('keeps the name "%s" whole', (name) => {
  expect(parseIngredientLine(`200 g ${name}`)).toMatchObject({ name, note: null });
});

it.each([
  'cloves',
  'whole cloves',
  'fish sticks',
  'pork ribs',
  'T-bone steaks',
  'rib eye steaks',
  'pot stickers',
])('takes no unit from the name "%s"', (name) => {
  expect(parseIngredientLine(`4 ${name}`)).toMatchObject({ qty: 4, unit: null, name });
});

it.each([
  '2% milk',
  '00 flour',
  'Five-spice powder',
  'Half-and-half',
  'Cake flour',
  'A little oil',
])('takes no amount from the name "%s"', (name) => {
  expect(parseIngredientLine(name)).toMatchObject({
    qty: null,
    unit: null,
    name,
    parseWarning: null,
  });
});
