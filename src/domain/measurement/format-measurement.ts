import { formatQuantity } from 'format-quantity';

import type { Measurement } from './amount';
import { findUnit, isMetricUnit } from './units';

/** Sixteenths and sixths cover every cup and spoon measure. Other values read better as decimals. */
const FRACTION_DENOMINATORS = [16, 6];
const EPSILON = 1e-6;

function isKitchenFraction(qty: number): boolean {
  return FRACTION_DENOMINATORS.some((denominator) => {
    const numerator = Math.round(qty * denominator);
    return numerator % denominator !== 0 && Math.abs(qty * denominator - numerator) < EPSILON;
  });
}

function formatNumber(qty: number, isMetric: boolean): string {
  const decimal = Number(qty < 1 ? qty.toPrecision(4) : qty.toFixed(3));
  const isPlainDecimal = isMetric && Math.abs(decimal - qty) < EPSILON;
  if (isPlainDecimal || !isKitchenFraction(qty)) return String(decimal);
  return formatQuantity(qty, { vulgarFractions: true }) ?? String(decimal);
}

/** Formats the quantity alone: "1½", "2–3", or "1.5" with a metric unit. Empty without one. */
export function formatQuantityRange({ qty, qtyMax, unit }: Measurement): string {
  if (qty === null) return '';
  const isMetric = isMetricUnit(unit);
  const lowText = formatNumber(qty, isMetric);
  return qtyMax === null ? lowText : `${lowText}–${formatNumber(qtyMax, isMetric)}`;
}

/** Formats the unit alone, in the number that the quantity needs. Empty without one. */
export function formatUnit({ qty, qtyMax, unit }: Measurement): string {
  if (unit === null) return '';
  const isPlural = (qtyMax ?? qty ?? 1) > 1 + EPSILON;
  return isPlural ? (findUnit(unit)?.plural ?? unit) : unit;
}

/** Formats without rounding: "1½ cups", "2–3 tbsp", "113 g", "2", "". */
export function formatMeasurement(measurement: Measurement): string {
  return `${formatQuantityRange(measurement)} ${formatUnit(measurement)}`.trim();
}
