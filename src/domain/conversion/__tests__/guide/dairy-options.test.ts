import {
  convertSketch,
  createAvoidPreferences,
  formatComponents,
  VEGAN,
} from '@test/fixtures/conversion';

function convertLine(line: string, preferences = VEGAN, steps: string[] = []) {
  return formatComponents(convertSketch({ lines: [line], steps }, preferences).lines[0]);
}

it.each([
  { line: '2 cups eggnog', expected: '2 cups vegan eggnog' },
  { line: '2 oz halloumi, grated', expected: '2 oz vegan halloumi, grated' },
  { line: '6 oz brie', expected: '6 oz vegan brie' },
  { line: '1 cup cottage cheese', expected: '1 cup vegan ricotta' },
  { line: '1 cup pepper jack', expected: '1 cup vegan pepper Jack' },
  { line: '3 tbsp caramel sauce', expected: '3 tbsp vegan caramel sauce' },
  { line: '1 cup butterscotch chips', expected: '1 cup vegan butterscotch chips' },
  { line: '1 cup chocolate milk', expected: '1 cup chocolate soy milk' },
  { line: '1 cup toffee bits', expected: '1 cup vegan toffee' },
])('replaces "$line" with the same kind of product', ({ line, expected }) => {
  expect(convertLine(line)).toEqual([expected]);
});

it.each([
  { line: '1 cup heavy cream', expected: '1 cup nut-free vegan heavy cream' },
  { line: '1 cup half-and-half', expected: '1 cup nut-free plant-based half-and-half' },
  { line: '8 oz whipped topping', expected: '8 oz nut-free vegan whipped topping' },
  { line: '1 cup white chocolate chips', expected: '1 cup nut-free vegan white chocolate chips' },
])('keeps a 1:1 product for "$line" without dairy and nuts', ({ line, expected }) => {
  expect(convertLine(line, createAvoidPreferences('dairy', 'nuts'))).toEqual([expected]);
});

it.each([
  { line: '1 pint coffee ice cream', expected: '1 pint vegan coffee ice cream' },
  { line: '1 pint pistachio ice cream', expected: '1 pint vegan pistachio ice cream' },
  { line: '1 pint rum raisin ice cream', expected: '1 pint vegan rum raisin ice cream' },
  { line: '8 oz strawberry cream cheese', expected: '8 oz vegan strawberry cream cheese' },
  { line: '1 cup peach yogurt', expected: '1 cup vegan peach yogurt' },
  { line: '2 cups lime sherbet', expected: '2 cups sorbet, in the same flavor' },
])('keeps the flavor of "$line"', ({ line, expected }) => {
  expect(convertLine(line)).toEqual([expected]);
});

it('keeps a 1:1 butter without dairy, nuts and soy', () => {
  expect(convertLine('2 tbsp butter', createAvoidPreferences('dairy', 'nuts', 'soy'))).toEqual([
    '2 tbsp soy-free nut-free vegan butter',
  ]);
});

it.each([
  { step: 'Scatter the goat cheese on top.', expected: '4 oz vegan feta' },
  { step: 'Spread the goat cheese on the base.', expected: '4 oz vegan cream cheese' },
  { step: 'Spread each toast with goat cheese.', expected: '4 oz vegan cream cheese' },
  { step: 'Roll the goat cheese into a log.', expected: '4 oz vegan cream cheese' },
])('matches the texture of goat cheese to "$step"', ({ step, expected }) => {
  expect(convertLine('4 oz goat cheese', VEGAN, [step])).toEqual([expected]);
});

it('replaces caramels that are melted with candies', () => {
  expect(convertLine('20 caramels', VEGAN, ['Melt the caramels.'])).toEqual([
    '20 vegan soft caramels',
  ]);
});

it.each([
  { line: '100 g cheddar', expected: '3½ oz vegan cheddar' },
  { line: '8 bocconcini', expected: '8 oz vegan mozzarella' },
  { line: '1 camembert', expected: '9 oz vegan brie' },
])('gives a weight for "$line"', ({ line, expected }) => {
  expect(convertLine(line)).toEqual([expected]);
});

it.each([
  { step: 'Stir in the parmesan.', expected: '¼ cup nutritional yeast' },
  { step: 'Broil until the parmesan is golden.', expected: '½ cup vegan parmesan' },
])('uses nutritional yeast only as a seasoning: "$step"', ({ step, expected }) => {
  expect(convertLine('½ cup parmesan', createAvoidPreferences('dairy', 'soy'), [step])).toEqual([
    expected,
  ]);
});

it('keeps a cheese for ricotta without dairy, nuts and soy', () => {
  const preferences = createAvoidPreferences('dairy', 'nuts', 'soy');
  expect(convertLine('1 cup ricotta', preferences, ['Mix the ricotta and garlic.'])).toEqual([
    '1 cup vegan ricotta',
  ]);
});

it.each(['1 chocolate candy bar', '1 cup toffee candy', '2 toffee candy bars'])(
  'cautions that "%s" may have peanuts',
  (line) => {
    const { lines } = convertSketch({ lines: [line] }, createAvoidPreferences('peanuts'));
    expect(lines[0].caution).toBe('May contain peanuts — check the label');
  },
);
