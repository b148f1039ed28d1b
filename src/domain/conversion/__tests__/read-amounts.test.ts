import { convertSketch, createAvoidPreferences, formatComponents } from '@test/fixtures/conversion';

function convertLine(text: string) {
  return convertSketch({ lines: [text] }).lines[0];
}

describe('the amount to replace', () => {
  it('is a powder for instant stock by the spoon', () => {
    expect(formatComponents(convertLine('2 tsp instant chicken stock'))).toEqual([
      '2 tsp vegan bouillon',
    ]);
  });

  it('is a liquid for instant stock by the cup', () => {
    expect(formatComponents(convertLine('2 cups instant chicken stock'))).toEqual([
      '2 cups vegetable broth',
    ]);
  });

  it('is the stated weight when one piece could not weigh that much', () => {
    expect(convertLine('3 (1 1/2 lb) chicken breasts').components[0]).toMatchObject({
      qty: 1.5,
      unit: 'lb',
    });
  });

  it('multiplies a stated weight that suits one piece', () => {
    expect(convertLine('2 (6 oz) chicken breasts').components[0]).toMatchObject({
      qty: 12,
      unit: 'oz',
    });
  });

  it.each([
    '2 chicken breasts (1 lb each)',
    '2 1-pound chicken breasts',
    '4 chicken breasts (1/2 lb)',
  ])('multiplies the weight of one piece in "%s"', (text) => {
    expect(convertLine(text).components[0]).toMatchObject({ qty: 2, unit: 'lb' });
  });

  it.each([
    { text: '1/2 cup plus 2 tbsp milk', expected: '10 tbsp soy milk' },
    { text: '1 tbsp plus 1 tsp milk', expected: '4 tsp soy milk' },
    { text: '1/4 cup plus 4 tsp butter or olive oil', expected: '⅓ cup olive oil' },
    { text: '1/3 cup plus 1 tbsp butter or olive oil', expected: '6 tbsp olive oil' },
  ])('can be measured for the sum in "$text"', ({ text, expected }) => {
    expect(formatComponents(convertLine(text))).toEqual([expected]);
  });

  it.each([
    { text: '5 slices bacon (about 9 oz)', expected: { qty: 5, unit: 'slice' } },
    { text: '9 thin pancetta slices', expected: { qty: 9, unit: 'slice' } },
    { text: '3 tbsp chopped bacon', expected: { qty: 3, unit: 'tbsp' } },
  ])('is the one that "$text" states for a counted replacement', ({ text, expected }) => {
    expect(convertLine(text).components[0]).toMatchObject(expected);
  });

  it('leaves out the weight of bones', () => {
    expect(convertLine('4 lb bone-in chicken thighs').components[0]).toMatchObject({
      qty: 3,
      unit: 'lb',
    });
  });

  it.each([
    { text: '2 (2 1/2-pound) rotisserie chickens', expectedQty: 3 },
    { text: '5 lb rotisserie chicken', expectedQty: 5 },
    { text: '4 lb chicken thighs with skin and bones', expectedQty: 3 },
    { text: '5 (2-pound) live lobsters', expectedQty: 3 },
    { text: '2 (1.5 pound) salmon fillets', expectedQty: 3 },
    { text: '2 lb lobster meat', expectedQty: 2 },
  ])('is the edible weight of "$text"', ({ text, expectedQty }) => {
    expect(convertLine(text).components[0]).toMatchObject({ qty: expectedQty, unit: 'lb' });
  });

  it.each([
    { text: '2 packages (16 oz) cream cheese', expectedQty: 16 },
    { text: '2 bricks (16 oz) cream cheese', expectedQty: 16 },
    { text: '2 packages (8 oz) cream cheese', expectedQty: 16 },
    { text: '2 (16 oz) packages cream cheese', expectedQty: 32 },
  ])('is $expectedQty oz for "$text"', ({ text, expectedQty }) => {
    expect(convertLine(text).components[0]).toMatchObject({ qty: expectedQty, unit: 'oz' });
  });

  it('is a count of pieces for candies without a weight', () => {
    expect(convertLine('40 chocolate kisses').components[0]).toMatchObject({
      qty: 40,
      unit: 'piece',
    });
  });

  it('includes a whole egg that follows yolks', () => {
    expect(formatComponents(convertLine('1 egg yolk and 1 whole egg'))).toEqual(['¼ cup aquafaba']);
  });

  it.each([
    '1 cup butter (1/2 cup butter and 1/2 cup butter)',
    '1 cup butter, divided into 1/2 cup butter and 1/2 cup butter',
  ])('does not add the parts of "%s"', (text) => {
    expect(convertLine(text).components[0]).toMatchObject({ qty: 1, unit: 'cup' });
  });

  it('is no count for whole birds', () => {
    expect(convertLine('2 rotisserie chickens, shredded').components[0].unit).not.toBeNull();
  });

  it('is unknown for a quantity that could not be read', () => {
    expect(convertLine('1-11/2 pounds ground beef').basisLabel).toBe('per 1 lb of ground beef');
  });

  it('is unknown for several slices', () => {
    expect(convertLine('Several slices of bacon').basisLabel).toBe('per 4 slices of bacon');
  });
});

it('keeps the unit of noodle nests', () => {
  const [line] = convertSketch(
    { lines: ['2 ramen noodle nests'] },
    createAvoidPreferences('gluten'),
  ).lines;
  expect(formatComponents(line)).toEqual(['2 nests rice ramen noodles']);
});

it('stores no density for a weight of meat, which is never shown in cups', () => {
  expect(convertSketch({ lines: ['200 g pancetta'] }).lines[0].gramsPerCup).toBeNull();
});

it('scales by the unit that ends a counted name', () => {
  const { lines } = convertSketch({ lines: ['5 phyllo sheets'] }, createAvoidPreferences('gluten'));
  expect(lines[0].basisLabel).toBeNull();
});

it.each([
  { avoid: ['gluten', 'eggs'], expected: '5 slices allergy-friendly bread, or more' },
  { avoid: ['gluten'], expected: '5 slices gluten-free challah, 1-inch-thick, or more' },
])('counts slices and not loaves when avoiding $avoid', ({ avoid, expected }) => {
  const { lines } = convertSketch(
    { lines: ['5 (or more) 1-inch-thick slices challah'] },
    createAvoidPreferences(...avoid),
  );
  expect(formatComponents(lines[0])).toEqual([expected]);
});
