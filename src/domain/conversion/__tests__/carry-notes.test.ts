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

  it.each([
    { text: '3 tbsp butter, cut into bits', expectedNote: 'cut into bits' },
    { text: '3 tbsp butter, cut crosswise into 6 pats', expectedNote: 'cut crosswise into 6 pats' },
    {
      text: '3 tbsp butter, cut into 1-inch (2.5-cm) cubes',
      expectedNote: 'cut into 1-inch (2.5-cm) cubes',
    },
    {
      text: '3 tbsp butter, 2 tbsp softened and 1 tbsp melted',
      expectedNote: '2 tbsp softened and 1 tbsp melted',
    },
    {
      text: '2 tbsp cold butter, plus 1 tbsp butter, melted',
      expectedNote: 'cold, 1 tbsp of it melted',
    },
  ])('keeps the whole preparation of "$text"', ({ text, expectedNote }) => {
    expect(convertLine(text)).toEqual([`3 tbsp vegan butter, ${expectedNote}`]);
  });

  it("displaces the option's own cut", () => {
    expect(convertLine('1 lb shrimp, finely chopped')).toEqual([
      '1 lb king oyster mushrooms, finely chopped',
    ]);
  });

  it('says that the replacement of a cooked food is cooked', () => {
    expect(convertLine('1 lb ground beef, cooked')[0]).toMatch(/, cooked$/);
  });

  it('outlasts advice in brackets', () => {
    expect(convertLine('1 cup butter (see tips), melted')).toEqual(['1 cup vegan butter, melted']);
  });

  it('follows the bulk of a mixture', () => {
    expect(convertLine('1 cup buttermilk, lukewarm')).toEqual([
      '1 cup soy milk, lukewarm',
      '1 tbsp lemon juice',
    ]);
  });

  it('keeps a cut without the grain of the meat', () => {
    expect(convertLine('1 lb flank steak, cut across the grain into wide strips')[0]).toMatch(
      /, cut into wide strips$/,
    );
  });

  it('drops the purpose of a part that is set aside', () => {
    expect(convertLine('1 egg yolk, white reserved for glazing').join()).not.toContain('glazing');
  });

  it.each([
    {
      text: '1 beef stock cube, dissolved in 300 ml hot water',
      expectedNote: 'dissolved in 300 ml hot water',
    },
    { text: '4 slices bacon, cut into thirds', expectedNote: 'cut into thirds' },
    { text: '4 oz ham, cut very thin', expectedNote: 'cut very thin' },
    { text: '2 cups 1-inch cubes ham', expectedNote: '1-inch cubes' },
    { text: '8 oz ham, 1-inch cubes', expectedNote: '1-inch cubes' },
    { text: '2 oz cheddar, plus a handful extra', expectedNote: 'plus a handful extra' },
    { text: '1 cup milk, scalded and cooled', expectedNote: 'scalded and cooled' },
    {
      text: '1 cup cheddar, plus cheddar curls, for serving',
      expectedNote: 'plus more for serving',
    },
    { text: '1 tbsp butter, plus more for the cheddar toasts', expectedNote: 'plus more' },
  ])('is "$expectedNote" for "$text"', ({ text, expectedNote }) => {
    expect(convertLine(text)[0].split(', ').slice(1)).toEqual([expectedNote]);
  });

  it('ends where a second food starts', () => {
    expect(convertLine('2 tbsp butter, softened with 1 tsp cold water')).toEqual([
      '2 tbsp vegan butter, softened',
      '1 tsp cold water',
    ]);
  });

  it.each(['5 large chunks', '6-inch pieces'])('does not cut mushrooms into %s', (cut) => {
    expect(convertLine(`2 lb flank steak, cut into ${cut}`)[0]).not.toContain(cut);
  });

  it('does not read "divided into halves" as a divided amount', () => {
    expect(convertLine('8 oz ham, divided into halves')).toEqual(['8 oz vegan ham']);
  });

  it('gives a shredded replacement one cut', () => {
    expect(convertLine('8 oz crabmeat, finely chopped')).toEqual([
      '8 oz hearts of palm, drained, finely chopped',
    ]);
  });

  it('keeps a choice between two preparations', () => {
    expect(convertLine('1 cup cheddar, grated or sliced')).toEqual([
      '1 cup vegan cheddar, grated or sliced',
    ]);
  });
});
