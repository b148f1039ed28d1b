import {
  convertSketch,
  convertStep,
  createAvoidPreferences,
  VEGAN,
} from '@test/fixtures/conversion';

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
    {
      line: '1 cup hazelnut spread, such as Nutella',
      preferences: VEGAN,
      expectedName: 'vegan chocolate hazelnut spread',
    },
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
    '1 can Ro-Tel',
    '1 fresh yeast cake',
    '1 tsp cream of tarter',
    '1 box Jell-O vanilla instant pudding',
    '4 margarita glasses',
  ])('gives "%s" no tag', (text) => {
    expect(getConflictTags(text)).toEqual([]);
  });
});

describe('a homemade condensed soup', () => {
  it.each([
    { text: 'Mix soup and rice.', expectedText: 'Mix homemade soup and rice.' },
    { text: 'Spread the undiluted soup on top.', expectedText: 'Spread the homemade soup on top.' },
    { text: 'Add the soup straight from the can.', expectedText: 'Add the homemade soup.' },
  ])('takes the place of the can in "$text"', ({ text, expectedText }) => {
    expect(convertStep(['1 can cream of mushroom soup'], text).text).toBe(expectedText);
  });
});

describe('mushrooms in place of tofu', () => {
  const NO_SOY = createAvoidPreferences('soy');

  it('drops the pressing before a cut', () => {
    expect(convertStep(['14 oz firm tofu'], 'Press and cube the tofu.', NO_SOY).text).toBe(
      'Cube the king oyster mushrooms.',
    );
  });

  it('flags a step that presses the water out', () => {
    expect(convertStep(['14 oz firm tofu'], 'Put a weight on the tofu.', NO_SOY).flag).toContain(
      'need no pressing',
    );
  });
});

it.each([
  { line: '12 mini phyllo tart shells', expectedName: 'gluten-free mini tart shells' },
  { line: '2 cups beef gravy', expectedName: 'gluten-free beef gravy' },
])('keeps the form of "$line" when gluten is avoided', ({ line, expectedName }) => {
  const { lines } = convertSketch({ lines: [line] }, createAvoidPreferences('gluten'));
  expect(lines[0]?.components[0]?.name).toBe(expectedName);
});
