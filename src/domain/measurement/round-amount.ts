import type { UnitSystem } from '@domain/diet/preferences';

import type { Amount } from './amount';
import { convertAmount } from './convert-amount';
import { listCountScales, ROUNDING_SCALES, type RoundingScale } from './rounding-scales';
import { findUnit, type Unit } from './units';

/** Past 4 tbsp, a metric cook uses a jug or the scales. */
const MAX_SPOONED_MILLILITRES = 60;
const MIN_WEIGHED_GRAMS = 25;

function roundToScale(qty: number, scale: RoundingScale): number {
  return scale.denominators
    .map((denominator) => Math.max(1, Math.round(qty * denominator)) / denominator)
    .reduce((best, next) => (Math.abs(next - qty) < Math.abs(best - qty) ? next : best));
}

function isScaleSuitable(qty: number, scale: RoundingScale): boolean {
  const isTooFar = Math.abs(roundToScale(qty, scale) - qty) > qty * scale.tolerance;
  return qty >= scale.minQty && !isTooFar;
}

function isSpooned(amount: Amount, unit: Unit): boolean {
  const isSpoon = unit.kind === 'volume' && unit.system === null;
  return isSpoon && amount.qty * unit.baseQty <= MAX_SPOONED_MILLILITRES;
}

function listScales(amount: Amount, system: UnitSystem): readonly RoundingScale[] {
  const unit = findUnit(amount.unit);
  if (unit === null || unit.kind === 'count') return listCountScales(amount.unit);
  if (system === 'metric' && isSpooned(amount, unit)) return ROUNDING_SCALES.spoons;
  return ROUNDING_SCALES[unit.kind][system];
}

/**
 * Chooses a unit of the same kind that a cook can measure in `system`, then rounds to it.
 * The result is never 0, and is within 10% of `amount` or on the nearest step of the finest scale.
 */
export function roundAmount(amount: Amount, system: UnitSystem): Amount {
  for (const scale of listScales(amount, system)) {
    const exact = convertAmount(amount, scale.unit);
    if (!exact) continue;
    const exactMax = exact.qtyMax ?? exact.qty;
    if (!isScaleSuitable(exact.qty, scale) || !isScaleSuitable(exactMax, scale)) continue;
    const qty = roundToScale(exact.qty, scale);
    const qtyMax = roundToScale(exactMax, scale);
    return { qty, qtyMax: qtyMax > qty ? qtyMax : null, unit: scale.unit };
  }
  return amount;
}

function convertKind(
  amount: Amount,
  system: UnitSystem,
  gramsPerCup: number | null,
): Amount | null {
  const unit = findUnit(amount.unit);
  if (system === 'us') {
    return unit?.kind === 'weight' && unit.system === 'metric'
      ? convertAmount(amount, 'cup', { gramsPerCup })
      : null;
  }
  if (unit?.kind !== 'volume' || isSpooned(amount, unit)) return null;
  const grams = convertAmount(amount, 'g', { gramsPerCup });
  return grams && grams.qty >= MIN_WEIGHED_GRAMS ? grams : null;
}

/**
 * Like roundAmount, but for a weighed food (`gramsPerCup` is set) a volume becomes grams for
 * metric cooks, and grams become cups for US cooks. Spoons up to 4 tbsp stay spoons.
 */
export function convertToSystem(
  amount: Amount,
  system: UnitSystem,
  gramsPerCup: number | null,
): Amount {
  return roundAmount(convertKind(amount, system, gramsPerCup) ?? amount, system);
}
