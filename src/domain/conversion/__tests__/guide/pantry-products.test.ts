import { convertSketch, createAvoidPreferences, VEGAN } from '@test/fixtures/conversion';

import { getConflictTags } from '../../detection/__tests__/scan-text';

describe('canned and bottled products', () => {
  it.each([
    {
      line: '1 can cream of chicken soup',
      preferences: createAvoidPreferences('gluten'),
      expectedName: 'gluten-free cream of chicken soup',
    },
    { line: '1 can cream of celery soup', preferences: VEGAN, expectedName: 'vegetable broth' },
    { line: '1 cup creamy salad dressing', preferences: VEGAN, expectedName: 'vegan mayonnaise' },
    { line: '2 cups pork and beans', preferences: VEGAN, expectedName: 'vegetarian baked beans' },
  ])('replaces "$line" with $expectedName', ({ line, preferences, expectedName }) => {
    expect(convertSketch({ lines: [line] }, preferences).lines[0]?.components[0]?.name).toBe(
      expectedName,
    );
  });
});

describe('a name that holds the name of a restricted food', () => {
  it.each([
    'Reynolds Wrap foil',
    '4 Campari tomatoes',
    '1 sheet dashi kombu',
    '1 tbsp margarita salt',
    '1 can chow mein vegetables',
    '1 cup cooking liquor',
  ])('gives "%s" no tag', (text) => {
    expect(getConflictTags(text)).toEqual([]);
  });
});
