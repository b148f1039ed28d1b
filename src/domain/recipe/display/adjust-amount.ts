import type { UnitSystem } from '@domain/diet/preferences';
import type { Amount } from '@domain/measurement/amount';
import { convertAmount, multiplyAmount } from '@domain/measurement/convert-amount';
import { convertToSystem, roundAmount } from '@domain/measurement/round-amount';
import { findUnit, getUnitKind, isMetricUnit } from '@domain/measurement/units';

export type DisplayUnits = 'as-written' | UnitSystem;

/** How a saved recipe is shown. It never changes what is stored. */
export interface DisplayOptions {
  factor: number;
  units: DisplayUnits;
}

const MAX_ROUNDING_ERROR = 0.1;
/** A stick is a US unit of weight for these foods, and a plain count for cinnamon or celery. */
const WEIGHED_STICK_FOOD = /\b(?:butter|margarine)\b/i;
const OUNCES_PER_STICK = 4;

/** Every unit that is not metric counts as a US unit here. */
export function isInOtherSystem({ unit }: Amount, system: UnitSystem): boolean {
  return isMetricUnit(unit) !== (system === 'metric');
}

export function isCounted({ unit }: Amount): boolean {
  return getUnitKind(unit) === 'count';
}

function isCloseTo(rounded: Amount, exact: Amount, gramsPerCup: number | null): boolean {
  const roundedQty = convertAmount(rounded, exact.unit, { gramsPerCup })?.qty ?? 0;
  return Math.abs(roundedQty - exact.qty) <= exact.qty * MAX_ROUNDING_ERROR;
}

/** Keeps the author's unit where a cook can measure the result: 1½ cups, but 6 tbsp for ⅜ cup. */
function scaleAmount(amount: Amount, factor: number): Amount {
  const exact = multiplyAmount(amount, factor);
  const isInHalves = [exact.qty, exact.qtyMax ?? 0].every((qty) => Number.isInteger(qty * 2));
  if (factor === 1 || isInHalves || isCounted(exact) || isMetricUnit(exact.unit)) return exact;
  const rounded = roundAmount(exact, 'us');
  return isCloseTo(rounded, exact, null) ? rounded : exact;
}

/** Scales `amount`, and converts it unless it is a count, a few spoons or already in `units`. */
export function adjustAmount(
  amount: Amount,
  gramsPerCup: number | null,
  { factor, units }: DisplayOptions,
): Amount {
  if (units === 'as-written' || !isInOtherSystem(amount, units)) return scaleAmount(amount, factor);
  const exact = multiplyAmount(amount, factor);
  const converted = convertToSystem(exact, units, gramsPerCup);
  const hasChangedSystem = findUnit(converted.unit)?.system !== findUnit(amount.unit)?.system;
  return hasChangedSystem && isCloseTo(converted, exact, gramsPerCup)
    ? converted
    : scaleAmount(amount, factor);
}

/** Like `adjustAmount`, but also gives a metric cook the weight of a stick of butter. */
export function adjustFoodAmount(
  amount: Amount,
  { name, gramsPerCup }: { name: string; gramsPerCup: number | null },
  options: DisplayOptions,
): Amount {
  const isWeighedStick = amount.unit === 'stick' && WEIGHED_STICK_FOOD.test(name);
  return isWeighedStick && options.units === 'metric'
    ? adjustAmount({ ...multiplyAmount(amount, OUNCES_PER_STICK), unit: 'oz' }, null, options)
    : adjustAmount(amount, gramsPerCup, options);
}
