import * as fc from 'fast-check';

import { convertAmount } from '@domain/measurement/convert-amount';

import { adjustAmount } from '../adjust-amount';

const amountArbitrary = fc.oneof(
  fc.record({
    qty: fc.integer({ min: 1, max: 96 }).map((eighths) => eighths / 8),
    unit: fc.constantFrom('tsp', 'tbsp', 'cup', 'oz', 'lb', 'kg', 'l'),
  }),
  fc.record({ qty: fc.integer({ min: 1, max: 1000 }), unit: fc.constantFrom('g', 'ml') }),
);
const optionsArbitrary = fc.record({
  factor: fc.constantFrom(0.5, 1, 2, 3),
  units: fc.constantFrom('as-written' as const, 'us' as const, 'metric' as const),
});
const densityArbitrary = fc.option(fc.integer({ min: 20, max: 340 }));

it('stays within 10% of the exact amount for every scale and unit system', () => {
  fc.assert(
    fc.property(
      amountArbitrary,
      densityArbitrary,
      optionsArbitrary,
      ({ qty, unit }, gramsPerCup, options) => {
        const adjusted = adjustAmount({ qty, qtyMax: null, unit }, gramsPerCup, options);
        const shownQty = convertAmount(adjusted, unit, { gramsPerCup })?.qty ?? 0;
        expect(Math.abs(shownQty / (qty * options.factor) - 1)).toBeLessThanOrEqual(0.1001);
      },
    ),
    { seed: 6, numRuns: 2000 },
  );
});
