import {
  convertSketch,
  createAvoidPreferences,
  formatComponents,
  VEGAN,
} from '@test/fixtures/conversion';

const METRIC_VEGAN = { ...VEGAN, units: 'metric' };

function convertLine(text, preferences = VEGAN) {
  return convertSketch({ lines: [text] }, preferences).lines[0];
}

describe('scaling a replacement', () => {
  it('scales both ends of a range', () => {
    expect(formatComponents(convertLine('1-2 eggs'))).toEqual([
      '1–2 tbsp ground flaxseed',
      '3–6 tbsp water',
    ]);
  });

  it('multiplies a package size', () => {
    expect(formatComponents(convertLine('2 (8 oz) packages cream cheese'))).toEqual([
      '16 oz vegan cream cheese',
    ]);
  });

  it('rounds a sum of two measures', () => {
    expect(formatComponents(convertLine('⅓ cup plus 2 tbsp milk'))).toEqual(['7 tbsp soy milk']);
  });

  it('converts sticks', () => {
    expect(formatComponents(convertLine('2 sticks butter'))).toEqual(['1 cup vegan butter']);
  });

  it('weighs counted pieces', () => {
    expect(convertLine('2 chicken breasts', METRIC_VEGAN).components[0]).toMatchObject({
      qty: 400,
      unit: 'g',
    });
  });

  it.each([
    { text: '4 slices cheddar', preferences: VEGAN, expected: '4 slices vegan cheddar' },
    {
      text: '12 cookies',
      preferences: createAvoidPreferences('gluten'),
      expected: '12 gluten-free cookies',
    },
  ])('keeps the count of "$text" for the same kind of thing', ({ text, preferences, expected }) => {
    expect(formatComponents(convertLine(text, preferences))).toEqual([expected]);
  });

  it("does not give a different food the original's container", () => {
    expect(convertLine('1 block tofu', createAvoidPreferences('soy')).components[0].unit).toBe(
      'oz',
    );
  });

  it('adds a second amount of the same food', () => {
    expect(formatComponents(convertLine('4 tbsp butter, melted + 2 tbsp butter'))).toEqual([
      '6 tbsp vegan butter, melted',
    ]);
  });

  it('adds an extra yolk to the eggs', () => {
    expect(formatComponents(convertLine('2 eggs plus 1 yolk'))).toEqual([
      '2½ tbsp ground flaxseed',
      '7 tbsp water',
    ]);
  });

  it.each([
    { preferences: VEGAN, expected: '1 cup soy milk' },
    { preferences: METRIC_VEGAN, expected: '250 ml soy milk' },
  ])('takes the $preferences.units side of a dual measure', ({ preferences, expected }) => {
    expect(formatComponents(convertLine('1 cup (250 ml) milk', preferences))).toEqual([expected]);
  });

  it.each([
    { text: '⅓ cup milk', preferences: VEGAN, expected: '⅓ cup soy milk' },
    { text: '113 g butter', preferences: METRIC_VEGAN, expected: '113 g vegan butter' },
  ])('keeps the amount of "$text" in a 1:1 swap', ({ text, preferences, expected }) => {
    expect(formatComponents(convertLine(text, preferences))).toEqual([expected]);
  });

  it("labels the guide's amount when the line has no quantity", () => {
    expect(convertLine('Butter, for serving')).toMatchObject({
      basisLabel: 'per 1 cup of butter',
      components: [{ qty: 1, unit: 'cup' }],
    });
  });

  it.each([
    { text: '1 flour tortilla', expected: '1 gluten-free tortilla' },
    { text: '6 flour tortillas', expected: '6 gluten-free tortillas' },
  ])('gives the replacement of "$text" its number', ({ text, expected }) => {
    expect(formatComponents(convertLine(text, createAvoidPreferences('gluten')))).toEqual([
      expected,
    ]);
  });
});

describe("the author's notes", () => {
  it.each([
    { text: '4 tbsp unsalted butter, softened', expected: '4 tbsp vegan butter, softened' },
    { text: '2 cups whole milk, divided', expected: '2 cups soy milk, divided' },
    { text: '6 tbsp cold butter, cubed', expected: '6 tbsp vegan butter, cold, cubed' },
  ])('keeps the note of "$text"', ({ text, expected }) => {
    expect(formatComponents(convertLine(text))).toEqual([expected]);
  });

  it('drops a note that applies only to the original', () => {
    expect(formatComponents(convertLine('1 lb shrimp, peeled and deveined'))).toEqual([
      '1 lb king oyster mushrooms, thickly sliced',
    ]);
  });
});
