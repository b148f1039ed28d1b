import { convertSketch, convertStep, createAvoidPreferences } from '@test/fixtures/conversion';

describe('a product whose allergens depend on the brand', () => {
  it.each([
    { line: '1 box chicken stuffing mix', tag: 'sesame' },
    { line: '4 cubes gluten-free curry roux', tag: 'peanuts' },
    { line: '4 gluten-free burger buns', tag: 'sesame' },
    { line: '2 slices gluten-free bread', tag: 'sesame' },
    { line: '1 package ramen noodles', tag: 'shellfish' },
    { line: '1 box wild rice mix', tag: 'gluten' },
    { line: '1 lb dinner roll dough', tag: 'eggs' },
    { line: '1 cup creamy salad dressing', tag: 'dairy' },
    { line: '1 cup chocolate sunflower butter', tag: 'soy' },
    { line: '1 can vegetarian baked beans', tag: 'gluten' },
  ] as const)('cautions that "$line" may contain $tag', ({ line, tag }) => {
    const { lines } = convertSketch({ lines: [line] }, createAvoidPreferences(tag));

    expect(lines[0]?.caution).toBe(`May contain ${tag} — check the label`);
  });
});

describe('nuts that only a step names', () => {
  it('are replaced before the word "like"', () => {
    const text = 'Add some nuts like you would to a salad.';

    expect(convertStep(['1 cup sugar'], text, createAvoidPreferences('nuts')).text).toBe(
      'Add some pumpkin seeds like you would to a salad.',
    );
  });
});

describe('a product that has an allergen by definition', () => {
  it.each([
    { line: '4 slices einkorn bread', tags: ['gluten'], expectedName: 'gluten-free bread' },
    { line: '4 slices granary bread', tags: ['gluten'], expectedName: 'gluten-free bread' },
    { line: '4 seeded buns', tags: ['gluten', 'sesame'], expectedName: 'allergy-friendly buns' },
    {
      line: '1 cup coconut pecan frosting',
      tags: ['dairy', 'nuts'],
      expectedName: 'nut-free vegan coconut frosting',
    },
    { line: '1 packet ranch-style dressing mix', tags: ['dairy'], expectedName: 'dried parsley' },
  ] as const)('replaces "$line" with $expectedName', ({ line, tags, expectedName }) => {
    const { lines } = convertSketch({ lines: [line] }, createAvoidPreferences(...tags));

    expect(lines[0]?.components[0]?.name).toBe(expectedName);
  });
});

describe('a packaged product', () => {
  it.each([
    ['2 tbsp malted chocolate drink powder', 'dairy'],
    ['2 tbsp malted chocolate drink powder', 'gluten'],
    ['1 packet Carnation Breakfast Essentials', 'dairy'],
    ['4 shortcake dessert shells', 'eggs'],
    ['1 cup espagnole sauce', 'gluten'],
  ] as const)('puts "%s" in review for %s', (line, tag) => {
    const { lines } = convertSketch({ lines: [line] }, createAvoidPreferences(tag));
    expect(lines[0].state).toBe('review');
  });

  it.each(['1 box jambalaya mix', '1 box non-instant vanilla pudding mix'])(
    'names the possible dairy of "%s"',
    (line) => {
      const { lines } = convertSketch({ lines: [line] }, createAvoidPreferences('dairy'));
      expect(lines[0].caution).toBe('May contain dairy — check the label');
    },
  );
});
