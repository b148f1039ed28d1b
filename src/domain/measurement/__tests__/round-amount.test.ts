import * as fc from 'fast-check';

import { convertAmount } from '../convert-amount';
import { formatMeasurement } from '../format-measurement';
import { convertToSystem, roundAmount } from '../round-amount';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
const createAmount = (qty, unit) => ({ qty, qtyMax: null, unit });
const systems = fc.constantFrom('us', 'metric');
const quantities = fc.integer({ min: -3000, max: 3500 }).map((exponent) => 10 ** (exponent / 1000));
const createAmounts = (...units) =>
  fc.tuple(quantities, fc.constantFrom(...units)).map(([qty, unit]) => createAmount(qty, unit));

it.each([
  [3 / 8, 'cup', '6 tbsp'],
  [1 / 32, 'cup', '1½ tsp'],
  [2 / 3, 'cup', '⅔ cup'],
  [12, 'tbsp', '¾ cup'],
  [8.4, 'tbsp', '½ cup'],
  [6.75, 'tsp', '2¼ tbsp'],
  [3, 'tsp', '1 tbsp'],
  [4, 'tsp', '4 tsp'],
  [0.01, 'tsp', '⅛ tsp'],
  [270, 'ml', '1⅛ cups'],
  [450, 'g', '1 lb'],
  [113, 'g', '4 oz'],
  [1.45, null, '1½'],
])('rounds %d %s to %s for a US cook', (qty, unit, expectedText) => {
  expect(formatMeasurement(roundAmount(createAmount(qty, unit), 'us'))).toBe(expectedText);
});

it.each([
  [4, 'oz', '115 g'],
  [17.6, 'g', '18 g'],
  [0.3, 'cup', '70 ml'],
  [10, 'ml', '2 tsp'],
  [3, 'tbsp', '3 tbsp'],
  [9, 'tbsp', '135 ml'],
  [1500, 'g', '1.5 kg'],
])('rounds %d %s to %s for a metric cook', (qty, unit, expectedText) => {
  expect(formatMeasurement(roundAmount(createAmount(qty, unit), 'metric'))).toBe(expectedText);
});

it('gives both ends of a range a unit that suits them', () => {
  expect(roundAmount({ qty: 1 / 4, qtyMax: 3 / 8, unit: 'cup' }, 'us')).toEqual({
    qty: 4,
    qtyMax: 6,
    unit: 'tbsp',
  });
});

it('drops the upper end of a range that rounds to one value', () => {
  expect(roundAmount({ qty: 99, qtyMax: 101, unit: 'g' }, 'metric').qtyMax).toBeNull();
});

it.each([
  [2, 'cup', 'metric', 125, '250 g'],
  [2, 'cup', 'metric', null, '480 ml'],
  [3, 'tbsp', 'metric', 200, '3 tbsp'],
  [250, 'g', 'us', 125, '2 cups'],
  [8, 'oz', 'us', 125, '8 oz'],
])(
  'converts %d %s to the %s system at %s g per cup',
  (qty, unit, system, gramsPerCup, expectedText) => {
    expect(formatMeasurement(convertToSystem(createAmount(qty, unit), system, gramsPerCup))).toBe(
      expectedText,
    );
  },
);

it('never gives 0 or NaN', () => {
  const amounts = createAmounts('tsp', 'cup', 'ml', 'g', 'oz', 'kg', 'can', null);
  const densities = fc.option(fc.integer({ min: 10, max: 400 }));
  fc.assert(
    fc.property(amounts, systems, densities, (amount, system, gramsPerCup) => {
      expect(convertToSystem(amount, system, gramsPerCup).qty).toBeGreaterThanOrEqual(0.1);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps a volume above ⅛ tsp within 10% or on the nearest ⅛ tsp', () => {
  fc.assert(
    fc.property(
      createAmounts('tsp', 'tbsp', 'cup', 'fl oz', 'ml', 'l'),
      systems,
      (amount, system) => {
        const exactTsp = convertAmount(amount, 'tsp').qty;
        fc.pre(exactTsp > 1 / 8);
        const roundedTsp = convertAmount(roundAmount(amount, system), 'tsp').qty;
        expect(Math.abs(roundedTsp - exactTsp)).toBeLessThanOrEqual(
          Math.max(exactTsp / 10, 1 / 16),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('keeps a weight above half a gram within 10%', () => {
  fc.assert(
    fc.property(createAmounts('g', 'kg', 'oz', 'lb'), systems, (amount, system) => {
      const exactGrams = convertAmount(amount, 'g').qty;
      fc.pre(exactGrams > 0.5);
      const roundedGrams = convertAmount(roundAmount(amount, system), 'g').qty;
      expect(Math.abs(roundedGrams - exactGrams)).toBeLessThanOrEqual(exactGrams / 10);
    }),
    PROPERTY_OPTIONS,
  );
});
