import * as fc from 'fast-check';

import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { findFoods } from '@domain/guide/find-foods';

import { detectInText, scanText } from './scan-text';

const RUN_OPTIONS = { seed: 4021, numRuns: 2000 };
const index = getBundledGuideIndex();
const foodArbitrary = fc.constantFrom(...index.guide.foods);
const connectorArbitrary = fc.constantFrom(' or ', ' and ', ', ', ' with ', ' for ', '/', ' (or ');
const wordArbitrary = fc.constantFrom(
  ...['vegan', 'gluten-free', 'no', 'free', 'or', 'and', 'of', '(', ')', ',', '/', '-', '2'],
  ...['milk', 'almond', 'chocolate', 'chicken', 'stock', 'steak', 'regular', 'style', 'whole'],
);

it('never passes a restricted food in silence beside another food', () => {
  const taggedFoodArbitrary = foodArbitrary.filter((food) => food.tags.length > 0);
  fc.assert(
    fc.property(
      taggedFoodArbitrary,
      connectorArbitrary,
      foodArbitrary,
      fc.boolean(),
      (food, connector, otherFood, isFirst) => {
        const names = isFirst ? [food.id, otherFood.id] : [otherFood.id, food.id];
        const silentTags = food.tags.filter((tag) => {
          const { conflictTags, caution } = detectInText(`100 g ${names.join(connector)}`, [tag]);
          return conflictTags.length === 0 && caution === null;
        });
        expect(silentTags).toEqual([]);
      },
    ),
    RUN_OPTIONS,
  );
});

it('returns matches in order and without overlaps for any words', () => {
  fc.assert(
    fc.property(fc.array(wordArbitrary, { maxLength: 12, size: 'max' }), (words) => {
      const offsets = findFoods(words.join(' '), index).flatMap(({ start, end }) => [start, end]);
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    }),
    RUN_OPTIONS,
  );
});

it('takes the main food from the matches of any line', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(wordArbitrary, fc.string({ unit: 'binary' }))), (words) => {
      const { matches, mainMatch } = scanText(words.join(' '));
      expect([...matches, null]).toContain(mainMatch);
    }),
    RUN_OPTIONS,
  );
});
