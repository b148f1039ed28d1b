import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { createGuideIndex } from '@domain/guide/guide-index';
import { convertSketch, createAvoidPreferences, formatComponents } from '@test/fixtures/conversion';

const { guide } = getBundledGuideIndex();
const ingredients = guide.ingredients.map((ingredient) => ({
  ...ingredient,
  options: ingredient.options.map((option) =>
    option.components.length === 1 && option.components[0].term.startsWith('gluten-free')
      ? { ...option, qualifier: 'gluten-free' }
      : option,
  ),
}));
const index = createGuideIndex({ ...guide, ingredients });

function convertLine(text: string, preferences = createAvoidPreferences('gluten')) {
  return formatComponents(convertSketch({ lines: [text] }, preferences, index).lines[0]);
}

describe('an option with a qualifier', () => {
  it.each([
    { text: '10 oz rigatoni', expected: '10 oz gluten-free rigatoni' },
    {
      text: '1 cup finely crushed pretzels',
      expected: '1 cup finely crushed gluten-free pretzels',
    },
    { text: '1 loaf French bread, halved', expected: '1 loaf gluten-free French bread, halved' },
    { text: '1 (8 inch) pie crust, baked', expected: '1 gluten-free pie crust, 8 inch, baked' },
  ])('keeps the amount, name and note of "$text"', ({ text, expected }) => {
    expect(convertLine(text)).toEqual([expected]);
  });

  it.each([
    '10 oz whole wheat linguine',
    '10 oz Acme® linguine',
    '10 oz linguine or spaghetti',
    '10 oz linguine (such as Acme)',
  ])('drops the words of "%s" that name another product', (text) => {
    expect(convertLine(text)).toEqual(['10 oz gluten-free linguine']);
  });

  it.each([
    {
      text: '6 soft 7- to 8-inch-wide flour tortillas',
      expected: '6 gluten-free soft tortillas, 7- to 8-inch-wide',
    },
    { text: '2 prepared 8-inch pie crusts', expected: '2 prepared gluten-free pie crusts, 8-inch' },
  ])('moves the dimension of "$text" to the note', ({ text, expected }) => {
    expect(convertLine(text)).toEqual([expected]);
  });

  it('uses the plain term when the descriptors hold another range', () => {
    expect(convertLine('8 oz soft 2 to 3 minute linguine')).toEqual(['8 oz gluten-free linguine']);
  });

  it('keeps a description that the guide does not know', () => {
    expect(convertLine('1 deep dish pie crust')[0]).toMatch(/deep dish/);
  });

  it.each(['2 slices multigrain bread', '1 seeded baguette'])(
    'keeps the caution of "%s"',
    (text) => {
      const { lines } = convertSketch(
        { lines: [text] },
        createAvoidPreferences('gluten', 'nuts'),
        index,
      );
      expect(lines[0].caution).toBe('May contain nuts — check the label');
    },
  );

  it.each([
    { text: '10 butter crackers', tag: 'dairy', word: 'butter' },
    { text: '4 seeded buns', tag: 'sesame', word: 'seeded' },
  ])('drops "$word" from "$text" for a cook who avoids $tag', ({ text, tag, word }) => {
    expect(convertLine(text, createAvoidPreferences('gluten', tag))[0]).not.toContain(word);
  });

  it('does not repeat a unit that ends the name', () => {
    expect(convertLine('2 puff pastry sheets')).toEqual(['2 sheets gluten-free puff pastry']);
  });

  it.each([
    { text: '2 cups crushed pretzels', expected: '2 cups crushed gluten-free pretzels' },
    { text: '1/4 cup panko', expected: '4 tbsp gluten-free panko' },
  ])('does not weigh "$text" for a metric cook', ({ text, expected }) => {
    expect(convertLine(text, { ...createAvoidPreferences('gluten'), units: 'metric' })).toEqual([
      expected,
    ]);
  });

  it("converts a package size to the cook's units", () => {
    const preferences = { ...createAvoidPreferences('gluten'), units: 'metric' };
    expect(convertLine('1 (16 oz) box yellow cake mix', preferences)).toEqual([
      '455 g gluten-free yellow cake mix',
    ]);
  });
});
