import { describeConflict } from '../describe-diet';
import { getRestrictedTags, toggleAvoidedTag, type Preferences } from '../preferences';

const VEGAN_WITHOUT_NUTS: Preferences = { eatingStyle: 'vegan', avoid: ['nuts'], units: 'us' };

it.each([
  { eatingStyle: 'none', expectedTags: ['nuts'] },
  { eatingStyle: 'pescatarian', expectedTags: ['meat', 'nuts'] },
  { eatingStyle: 'vegetarian', expectedTags: ['meat', 'fish', 'shellfish', 'nuts'] },
  {
    eatingStyle: 'vegan',
    expectedTags: ['meat', 'fish', 'shellfish', 'dairy', 'eggs', 'honey', 'nuts'],
  },
])('combines the style "$eatingStyle" with the avoided tags', ({ eatingStyle, expectedTags }) => {
  expect([...getRestrictedTags({ ...VEGAN_WITHOUT_NUTS, eatingStyle })]).toEqual(expectedTags);
});

it.each([
  { tag: 'gluten', expectedAvoid: ['gluten', 'nuts'] },
  { tag: 'nuts', expectedAvoid: [] },
])('toggles the avoided tag "$tag"', ({ tag, expectedAvoid }) => {
  expect(toggleAvoidedTag(VEGAN_WITHOUT_NUTS, tag).avoid).toEqual(expectedAvoid);
});

it.each([
  { tags: ['dairy'], expectedText: 'Not vegan: dairy' },
  { tags: ['dairy', 'eggs', 'nuts'], expectedText: 'Contains dairy, eggs and nuts' },
])('describes a conflict as "$expectedText"', ({ tags, expectedText }) => {
  expect(describeConflict(tags, VEGAN_WITHOUT_NUTS)).toBe(expectedText);
});
