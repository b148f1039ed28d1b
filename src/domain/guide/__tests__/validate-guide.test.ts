import { getBundledGuideIndex } from '../bundled-guide';
import type { Guide } from '../guide-schema';
import { validateGuide } from '../validate-guide';

const INVALID_RESULT = { isOk: false, reason: 'invalid-content' };
const bundledGuide = getBundledGuideIndex().guide;

function getFirstOption(guide: Guide) {
  return guide.ingredients[0].options[0];
}

it('accepts the bundled guide whole', () => {
  expect(validateGuide(bundledGuide)).toEqual({ isOk: true, value: bundledGuide });
});

it.each([null, 'guide', [], {}])('refuses %j', (json) => {
  expect(validateGuide(json)).toEqual(INVALID_RESULT);
});

it.each<[string, (guide: Guide) => unknown]>([
  ['another schema version', (guide) => Object.assign(guide, { schemaVersion: 99 })],
  ['an unknown tag', (guide) => Object.assign(guide.foods[0], { tags: ['celery'] })],
  ['a wrong count', (guide) => (guide.meta.counts.options += 1)],
  ['a duplicate food', (guide) => guide.foods.push(guide.foods[0])],
  ['a food of an unknown ingredient', (guide) => (guide.foods[0].ingredientId = 'missing')],
  ['an unknown category', (guide) => (guide.ingredients[0].category = 'missing')],
  ['an unknown component', (guide) => (getFirstOption(guide).components[0].foodId = 'missing')],
  [
    'an option that hides a tag of its component',
    (guide) => {
      getFirstOption(guide).components[0].foodId = 'peanuts';
      getFirstOption(guide).unsafeFor = [];
    },
  ],
])('refuses a guide with %s', (_, corruptGuide) => {
  const guide = JSON.parse(JSON.stringify(bundledGuide));
  corruptGuide(guide);
  expect(validateGuide(guide)).toEqual(INVALID_RESULT);
});
