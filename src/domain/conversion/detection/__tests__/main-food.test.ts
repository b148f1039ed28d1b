import { scanText } from './scan-text';

it.each([
  ['2 cups shrimp stock', 'shrimp stock'],
  ['2 boneless, skinless chicken breasts', 'chicken breast'],
  ['7 cloves garlic, bruised', 'garlic'],
  ['2 fillets of salmon', 'salmon'],
  ['2 (5 oz) cans salmon', 'canned salmon'],
  ['1 can chili', 'chili con carne'],
  ['1 cup (240 ml) Zorblat Farms buttermilk', 'buttermilk'],
  ['100 g caciotta cheese', 'caciotta'],
  ['100 g venison chorizo', 'chorizo'],
  ['Topping: whipped cream', 'whipped cream'],
  ['4 cups chicken or vegetable stock', 'chicken broth'],
  ['1 cup almond or oat milk', 'almond milk'],
  ['1 cup rice (or oat) milk', 'rice milk'],
  ['2 tbsp Zorblat or other butter', 'butter'],
  ['1 can chicken or beef broth', 'chicken broth'],
  ['8 oz milk and/or dark chocolate', 'milk chocolate'],
  ['2 tbsp lamb or duck demi-glace', 'demi-glace'],
  ['2 slices buttermilk or rye bread', 'rye bread'],
  ['4 eggs, whites only', 'egg white'],
  ['2 eggs (yolks only)', 'egg yolk'],
  ['4 oz leek and dill feta', 'feta'],
  ['2 oz quince vodka', 'vodka'],
  ['6 ginger graham crackers', 'graham crackers'],
  ['1 cup breadcrumbs from a stale baguette', 'breadcrumbs'],
  ['1 cup guava or peach yogurt', 'fruit yogurt'],
])('reads "%s" as %s', (text, expectedFoodId) => {
  expect(scanText(text).mainMatch?.food.id).toBe(expectedFoodId);
});

it.each([
  '100 g salmon crackers',
  '2 cups octopus stock',
  '2 tbsp kefir powder',
  '2 breaded hake fillets',
  '1 can cream of leek',
  '1 cup chocolate-coated macadamias',
  '1 cup butter skordalia',
])('gives the unlisted compound "%s" no main food', (text) => {
  expect(scanText(text).mainMatch).toBeNull();
});

it('gives the range of the main food in the raw line', () => {
  expect(scanText('2 tbsp vegan gouda, grated').mainMatch).toMatchObject({ start: 7, end: 18 });
});

it.each([
  ['1 egg beaten with 1 tbsp milk', ['milk']],
  ['3 eggs plus 1 yolk', ['egg yolk']],
  ['Sour cream, salsa and walnuts', ['salsa', 'walnuts']],
  ['1 cup breadcrumbs soaked in milk', ['milk']],
])('lists the second foods of "%s"', (text, expectedFoodIds) => {
  expect(scanText(text).secondMatches.map((match) => match.food.id)).toEqual(expectedFoodIds);
});

it.each([
  '100 g butter, plus extra butter for the tin',
  '2 tbsp butter, ghee or lard',
  '1 cup cheese, such as gouda and edam',
  '1 cup cheese (cheddar melts best)',
  '1 can tuna in olive oil',
  '1 cup buttermilk (or milk with lemon juice)',
])('finds no second food in "%s"', (text) => {
  expect(scanText(text).secondMatches).toEqual([]);
});

it('reads an example as a variety of the main food', () => {
  const { matches } = scanText('8 oz mushrooms, such as cremini and oyster');
  expect(matches.flatMap((match) => match.tags)).toEqual([]);
});
