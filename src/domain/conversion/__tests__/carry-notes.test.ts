import { convertSketch, formatComponents } from '@test/fixtures/conversion';

function convertLine(text: string) {
  return formatComponents(convertSketch({ lines: [text] }).lines[0]);
}

describe("a line's note", () => {
  it.each([
    { text: '1 cup (226 g) plus 2 tbsp butter', expected: '1⅛ cups vegan butter' },
    { text: '1 cup butter, divided (3/4 cup + 1/4 cup)', expected: '1 cup vegan butter, divided' },
    {
      text: '1 cup butter, divided (3/4 cup for the dough plus 1/4 cup for the top)',
      expected: '1 cup vegan butter, divided',
    },
    {
      text: '1 cup butter (3/4 cup for the crust + 1/4 cup for the top)',
      expected: '1 cup vegan butter',
    },
    {
      text: '1 cup butter (3/4 cup for the crust, plus 1/4 cup for topping)',
      expected: '1 cup vegan butter',
    },
  ])('does not repeat a part of the quantity in "$text"', ({ text, expected }) => {
    expect(convertLine(text)).toEqual([expected]);
  });

  it.each([
    {
      text: '2 tbsp butter, plus 1 tbsp for the pan',
      expected: '2 tbsp vegan butter, plus 1 tbsp for the pan',
    },
    {
      text: '1 cup milk, plus a bit more as needed',
      expected: '1 cup soy milk, plus a bit more as needed',
    },
  ])('keeps the extra amount in "$text"', ({ text, expected }) => {
    expect(convertLine(text)).toEqual([expected]);
  });

  it('drops a preparation that the author rules out', () => {
    expect(convertLine('1 cup butter, softened but not melted')).toEqual([
      '1 cup vegan butter, softened',
    ]);
  });

  it('keeps "+ more" with its purpose', () => {
    expect(convertLine('1 tbsp butter (+ more for frying)')).toEqual([
      '1 tbsp vegan butter, + more for frying',
    ]);
  });

  it('keeps a choice between two preparations', () => {
    expect(convertLine('1 cup cheddar, grated or sliced')).toEqual([
      '1 cup vegan cheddar, grated or sliced',
    ]);
  });
});
