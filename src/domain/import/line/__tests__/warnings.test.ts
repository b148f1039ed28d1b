import { parseIngredientLine } from '../parse-ingredient-line';

it.each([
  ['11/2', 'cups', 'Did the recipe say 1½?'],
  ['l', 'cup', 'Did the recipe say 1?'],
  ['34', 'cup', 'Did the recipe say ¾?'],
  ['1O0', 'g', 'Did the recipe say 100?'],
  ['1,500', 'g', 'Did the recipe mean 1500 or 1.5?'],
  ['1.250', 'ml', 'Did the recipe mean 1250 or 1.25?'],
  ['1A', 'cup', 'Couldn’t read “1A” as an amount.'],
  ['%', 'tsp', 'Couldn’t read “%” as an amount.'],
  ['Y%', 'tsp', 'Couldn’t read “Y%” as an amount.'],
  ['1/0', 'cup', 'Couldn’t read “1/0” as an amount.'],
  ['3-2', 'cups', 'Couldn’t read “3-2” as an amount.'],
])('keeps "%s %s" unparsed and asks', (unparsedQuantity, unitText, parseWarning) => {
  expect(parseIngredientLine(`${unparsedQuantity} ${unitText} barley`)).toMatchObject({
    qty: null,
    unparsedQuantity,
    name: 'barley',
    parseWarning,
  });
});

it.each([
  ['3 tosp honey', 'Did the recipe say “tbsp”?'],
  ['250 mi cream', 'Did the recipe say “ml”?'],
  ['509 butter', 'Is a unit missing, such as g or ml?'],
  ['2 T SALT', 'Is that teaspoons or tablespoons?'],
  ['1 cup oats 2 eggs', 'This line has two amounts. Is it two ingredients?'],
  ['2 cups', 'Which ingredient is this?'],
])('warns about "%s"', (text, expectedWarning) => {
  expect(parseIngredientLine(text).parseWarning).toBe(expectedWarning);
});

it('does not use a dual measure that contradicts the quantity', () => {
  expect(parseIngredientLine('1 cup (500 ml) cream')).toMatchObject({
    alternateAmount: null,
    note: '500 ml',
    parseWarning: '500 ml doesn’t match 1 cup. Correct it in the note, or remove it.',
  });
});

it.each([
  '1,000 g flour',
  '1.125 cups flour',
  '11/16 cup flour',
  '10g/½oz yeast',
  '570ml/1 pint stock',
  '1 tsp 5 spice powder',
])('has no warning for "%s"', (text) => {
  expect(parseIngredientLine(text).parseWarning).toBeNull();
});
