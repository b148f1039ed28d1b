import { createPreferencesFixture } from '@test/fixtures/recipes/create-recipe-fixture';

import { combinePreferences } from '../combine-preferences';

it('avoids what either side avoids', () => {
  const saved = createPreferencesFixture({ avoid: ['sesame'] });
  const current = createPreferencesFixture({ avoid: ['nuts'] });
  expect(combinePreferences(saved, current).avoid).toEqual(['nuts', 'sesame']);
});

it.each([
  { savedStyle: 'vegan', currentStyle: 'pescatarian', expectedStyle: 'vegan' },
  { savedStyle: 'none', currentStyle: 'vegetarian', expectedStyle: 'vegetarian' },
] as const)(
  'takes the stricter of $savedStyle and $currentStyle',
  ({ savedStyle, currentStyle, expectedStyle }) => {
    const saved = createPreferencesFixture({ eatingStyle: savedStyle });
    const current = createPreferencesFixture({ eatingStyle: currentStyle });
    expect(combinePreferences(saved, current).eatingStyle).toBe(expectedStyle);
  },
);
