import type { UnitSystem } from '@domain/diet/preferences';
import type { Amount } from '@domain/measurement/amount';
import { convertAmount, multiplyAmount } from '@domain/measurement/convert-amount';
import { convertToSystem, roundAmount } from '@domain/measurement/round-amount';
import { findUnit, isMetricUnit } from '@domain/measurement/units';

export type DisplayUnits = 'as-written' | UnitSystem;

/** How a saved recipe is shown. It never changes what is stored. */
export interface DisplayOptions {
  factor: number;
  units: DisplayUnits;
}

const MAX_ROUNDING_ERROR = 0.1;

/** Every unit that is not metric counts as a US unit here. */
export function isInOtherSystem({ unit }: Amount, system: UnitSystem): boolean {
  return isMetricUnit(unit) !== (system === 'metric');
}

export function isCounted({ unit }: Amount): boolean {
  return (findUnit(unit)?.kind ?? 'count') === 'count';
}

/** Keeps the author's unit where a cook can measure the result: 1½ cups, but 6 tbsp for ⅜ cup. */
function scaleAmount(amount: Amount, factor: number): Amount {
  const exact = multiplyAmount(amount, factor);
  const isInHalves = [exact.qty, exact.qtyMax ?? 0].every((qty) => Number.isInteger(qty * 2));
  if (factor === 1 || isInHalves || isCounted(exact) || isMetricUnit(exact.unit)) return exact;
  const rounded = roundAmount(exact, 'us');
  const roundedQty = convertAmount(rounded, exact.unit)?.qty ?? 0;
  return Math.abs(roundedQty - exact.qty) <= exact.qty * MAX_ROUNDING_ERROR ? rounded : exact;
}

/** Scales `amount`, and converts it unless it is a count, a few spoons or already in `units`. */
export function adjustAmount(
  amount: Amount,
  gramsPerCup: number | null,
  { factor, units }: DisplayOptions,
): Amount {
  if (units === 'as-written' || !isInOtherSystem(amount, units)) return scaleAmount(amount, factor);
  const converted = convertToSystem(multiplyAmount(amount, factor), units, gramsPerCup);
  const hasChangedSystem = findUnit(converted.unit)?.system !== findUnit(amount.unit)?.system;
  return hasChangedSystem ? converted : scaleAmount(amount, factor);
}
