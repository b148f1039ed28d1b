/** One way to measure an amount. A list of scales runs from the most convenient to the finest. */
export interface RoundingScale {
  unit: string | null;
  /** The result is a multiple of 1 / denominator, for one of these. */
  denominators: readonly number[];
  /** The smallest exact quantity, in `unit`, that the scale is used for. */
  minQty: number;
  /** The largest relative error at which the scale is chosen. */
  tolerance: number;
}

const EXACT = 0.0005;
const CLOSE = 0.04;
/** Within this, rounding to tablespoons would give the same amount: 8 tbsp for ½ cup. */
const NEAR = 0.06;
/** Just under the 10% that any rounded amount may differ from the exact one. */
const LOOSE = 0.095;

const SPOON_SCALES: readonly RoundingScale[] = [
  { unit: 'tbsp', denominators: [1], minQty: 0, tolerance: CLOSE },
  { unit: 'tbsp', denominators: [1], minQty: 6, tolerance: LOOSE },
  { unit: 'tbsp', denominators: [2], minQty: 0.95, tolerance: LOOSE },
  { unit: 'tbsp', denominators: [4], minQty: 2, tolerance: LOOSE },
  { unit: 'tsp', denominators: [4], minQty: 1, tolerance: LOOSE },
  { unit: 'tsp', denominators: [8], minQty: 0, tolerance: Infinity },
];

/** Tenths are for amounts under 5 g, where a whole gram is more than 10% off. */
const GRAM_SCALES: readonly RoundingScale[] = [
  { unit: 'g', denominators: [1], minQty: 0, tolerance: LOOSE },
  { unit: 'g', denominators: [10], minQty: 0, tolerance: Infinity },
];

export const ROUNDING_SCALES = {
  spoons: SPOON_SCALES,
  volume: {
    us: [
      { unit: 'cup', denominators: [4, 3], minQty: 0, tolerance: CLOSE },
      { unit: 'cup', denominators: [8], minQty: 1, tolerance: LOOSE },
      { unit: 'cup', denominators: [4], minQty: 0, tolerance: NEAR },
      ...SPOON_SCALES,
    ],
    metric: [
      { unit: 'l', denominators: [20], minQty: 1, tolerance: EXACT },
      { unit: 'ml', denominators: [1 / 5], minQty: 25, tolerance: LOOSE },
      ...SPOON_SCALES,
    ],
  },
  weight: {
    us: [
      { unit: 'lb', denominators: [4], minQty: 0.95, tolerance: CLOSE },
      { unit: 'lb', denominators: [8], minQty: 2, tolerance: CLOSE },
      { unit: 'oz', denominators: [1], minQty: 8, tolerance: CLOSE },
      { unit: 'oz', denominators: [4], minQty: 0, tolerance: LOOSE },
      { unit: 'oz', denominators: [8], minQty: 0, tolerance: LOOSE },
      ...GRAM_SCALES,
    ],
    metric: [
      { unit: 'kg', denominators: [20], minQty: 1, tolerance: EXACT },
      { unit: 'g', denominators: [1 / 5], minQty: 25, tolerance: LOOSE },
      ...GRAM_SCALES,
    ],
  },
} as const;

export function listCountScales(unit: string | null): RoundingScale[] {
  return [
    { unit, denominators: [1], minQty: 0, tolerance: LOOSE },
    { unit, denominators: [2], minQty: 0, tolerance: LOOSE },
    { unit, denominators: [4, 3], minQty: 0, tolerance: LOOSE },
    { unit, denominators: [8, 3], minQty: 0, tolerance: Infinity },
  ];
}
