import { scanText } from './scan-text';

function listNames(text: string) {
  return scanText(text).alternatives.map((alternative) => alternative.name);
}

it.each([
  ['2 tbsp butter or coconut oil', ['butter', 'coconut oil']],
  ['2 tbsp butter, melted (or use olive oil)', ['butter', 'olive oil']],
  ['2 tbsp ghee, lard or olive oil', ['ghee', 'lard', 'olive oil']],
  ['2 tbsp honey/agave', ['honey', 'agave']],
  ['2 eggs (or chia eggs)', ['eggs', 'chia eggs']],
])('lists the choices of "%s"', (text, expectedNames) => {
  expect(listNames(text)).toEqual(expectedNames);
});

it.each([
  ['4 cups chicken or vegetable stock', ['chicken broth', 'vegetable stock']],
  ['1 cup almond or oat milk', ['almond milk', 'oat milk']],
  ['1 cup almond, soy, or rice milk', ['almond milk', 'soy milk', 'rice milk']],
  ['1 cup milk (or oat)', ['milk', 'oat milk']],
])('completes the elided choices of "%s"', (text, expectedNames) => {
  expect(listNames(text)).toEqual(expectedNames);
});

it.each([
  ['2 tbsp oil, such as peanut or sunflower', ['peanut oil', 'sunflower oil']],
  ['6 tortillas (corn or wheat)', ['corn tortillas', 'wheat tortillas']],
])('lists only the varieties of "%s"', (text, expectedNames) => {
  expect(listNames(text)).toEqual(expectedNames);
});

it.each([
  ['has another amount', '1 cup butter or ¾ cup olive oil', ['butter']],
  ['has an amount in words', '1 cup ghee (or two sticks vegan butter)', ['ghee']],
  ['is far more concentrated', '2 tbsp soy sauce or salt', ['soy sauce']],
  ['may be a variety of the next', '2 tbsp almond or wildflower honey', ['wildflower honey']],
  ['shares the first word', '100 g queso fresco or panela', ['queso fresco']],
  ['is a mixture', '1 cup buttermilk (or rice milk with vinegar)', ['buttermilk']],
  ['cannot be counted', '1 egg or water, for brushing', ['egg']],
  ['is only a flavor', '1 cup peach yogurt (or guava)', ['peach yogurt']],
  ['is only an example of a flavor', '1 cup vodka, preferably grapefruit', []],
])('omits a choice that %s', (_, text, expectedNames) => {
  expect(listNames(text)).toEqual(expectedNames);
});

it.each(['7 tbsp milk', '2 tbsp salted or unsalted butter', '2 cups beef stock or broth'])(
  'finds no choice in "%s"',
  (text) => {
    expect(listNames(text)).toEqual([]);
  },
);
