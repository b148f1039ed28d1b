import { convertAmount, multiplyAmount } from '../convert-amount';

const createAmount = (qty, unit) => ({ qty, qtyMax: null, unit });

it.each([
  { source: createAmount(1, 'cup'), targetUnit: 'tsp', weights: {}, expectedQty: 48 },
  { source: createAmount(2, 'lb'), targetUnit: 'oz', weights: {}, expectedQty: 32 },
  {
    source: createAmount(4, 'tbsp'),
    targetUnit: 'g',
    weights: { gramsPerCup: 200 },
    expectedQty: 50,
  },
  { source: createAmount(150, 'g'), targetUnit: null, weights: { pieceGrams: 50 }, expectedQty: 3 },
  {
    source: createAmount(1, 'stick'),
    targetUnit: 'cup',
    weights: { gramsPerCup: 226, unitGrams: { stick: 113 } },
    expectedQty: 0.5,
  },
])('converts $source.unit to $targetUnit', ({ source, targetUnit, weights, expectedQty }) => {
  expect(convertAmount(source, targetUnit, weights)?.qty).toBeCloseTo(expectedQty);
});

it.each(['cup', 'can', null])('returns null from %s to grams without a weight', (unit) => {
  expect(convertAmount(createAmount(1, unit), 'g', {})).toBeNull();
});

it('multiplies both ends of a range', () => {
  expect(multiplyAmount({ qty: 2, qtyMax: 3, unit: 'tsp' }, 2)).toEqual({
    qty: 4,
    qtyMax: 6,
    unit: 'tsp',
  });
});
