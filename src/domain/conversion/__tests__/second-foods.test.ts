import { convertSketch, formatComponents } from '@test/fixtures/conversion';

function convertLine(text: string) {
  return convertSketch({ lines: [text] }).lines[0];
}

describe('a second food of a line', () => {
  it('is swapped when it has its own amount', () => {
    expect(formatComponents(convertLine('2 tbsp honey mixed with 1 tsp. milk'))).toEqual([
      '2 tbsp maple syrup',
      '1 tsp soy milk',
    ]);
  });

  it('is swapped where it stands when the main food stays', () => {
    expect(formatComponents(convertLine('1 cup dates, soaked in milk'))).toEqual([
      '1 cup dates, soaked in soy milk',
    ]);
  });

  it('is covered by the swap when one quantity measures both', () => {
    expect(formatComponents(convertLine('2 cups cheddar and gouda'))).toEqual([
      '2 cups vegan cheddar',
    ]);
  });

  it.each(['6 anchovy fillets, oil reserved', '1 lb scallops, patted dry with paper towels'])(
    'is not listed when "%s" only handles it',
    (text) => {
      expect(convertLine(text).components).toHaveLength(1);
    },
  );

  it('sends the line to review when both foods name one product', () => {
    expect(convertLine('1 cup pancetta and onion relish').state).toBe('review');
  });
});

describe('a list of foods without a quantity', () => {
  it.each([
    { text: 'Lime, sour cream and/or salsa', expected: 'Lime, vegan sour cream and/or salsa' },
    {
      text: 'Toppings: radishes, cheddar, honey',
      expected: 'Toppings: radishes, vegan cheddar, maple syrup',
    },
    {
      text: 'Butter for the tin, plus 2 tbsp melted butter',
      expected: 'vegan butter for the tin, plus 2 tbsp melted vegan butter',
    },
  ])('has each restricted food of "$text" replaced', ({ text, expected }) => {
    expect(formatComponents(convertLine(text))).toEqual([expected]);
  });

  it.each(['Radishes, sour cream, boiled eggs', 'Radishes, salsa, anchovy mayonnaise'])(
    'goes to review when an item of "%s" has no ready swap',
    (text) => {
      expect(convertLine(text).state).toBe('review');
    },
  );
});
