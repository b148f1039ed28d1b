import type { Amount } from '@domain/measurement/amount';
import { convertAmount } from '@domain/measurement/convert-amount';
import { isMetricUnit } from '@domain/measurement/units';

import type { LineScanner } from './line-scanner';

const HYPHEN = /[-–‑]/y;
const PLUS = /(?:, )?(?:plus\b|\+)|and\b|&/iy;
const MINUS = /(?:minus|less)\b/iy;
const RANGE_SEPARATOR = /to\b|[-–—]/iy;
/** Sticks that are added to spoons or ounces are sticks of butter. */
const BUTTER = { gramsPerCup: 226.8, unitGrams: { stick: 113.4 } };

/** Takes a quantity with a volume, a weight or sticks, which restate amounts of butter. */
function takeSimpleMeasure(scanner: LineScanner): Amount | null {
  return scanner.tryRead(() => {
    const quantity = scanner.takeQuantity();
    if (!quantity) return null;
    scanner.takeText(HYPHEN);
    const unit = scanner.takeUnit();
    return unit && (unit.kind !== 'count' || unit.id === 'stick')
      ? { ...quantity, unit: unit.id }
      : null;
  });
}

/** Takes the next measure in `first`'s unit. A measure in the other system is a restatement. */
function takeSameSystemMeasure(scanner: LineScanner, first: Amount): Amount | null {
  const next = takeSimpleMeasure(scanner);
  return next && isMetricUnit(next.unit) === isMetricUnit(first.unit)
    ? convertAmount(next, first.unit)
    : null;
}

function addAmounts(first: Amount, second: Amount, sign: number): Amount | null {
  const qty = first.qty + sign * second.qty;
  const qtyMax = (first.qtyMax ?? first.qty) + sign * (second.qtyMax ?? second.qty);
  return qty > 0 ? { qty, qtyMax: qtyMax > qty ? qtyMax : null, unit: first.unit } : null;
}

/** Takes the "plus 2 tbsp" or "minus 1 tbsp" after `first`, and returns the total. */
export function takeSum(scanner: LineScanner, first: Amount): Amount | null {
  return scanner.tryRead(() => {
    const isSubtracted = scanner.takeText(MINUS) !== null;
    if (!isSubtracted && scanner.takeText(PLUS) === null) return null;
    const next = takeSimpleMeasure(scanner);
    const addend = next && convertAmount(next, first.unit, first.unit === 'stick' ? BUTTER : {});
    return addend && addAmounts(first, addend, isSubtracted ? -1 : 1);
  });
}

/** Takes the "2 oz" of "1 lb 2 oz". */
function takeSubunit(scanner: LineScanner, first: Amount): Amount | null {
  return scanner.tryRead(() => {
    const addend = takeSameSystemMeasure(scanner, first);
    const isSubunit = addend !== null && addend.qty < 1 && Number.isInteger(first.qty);
    return isSubunit ? addAmounts(first, addend, 1) : null;
  });
}

/** Takes the upper end of a range that repeats its unit: "200 g to 250 g". */
function takeUpperEnd(scanner: LineScanner, first: Amount): Amount | null {
  return scanner.tryRead(() => {
    if (scanner.takeText(RANGE_SEPARATOR) === null) return null;
    const upperEnd = takeSameSystemMeasure(scanner, first);
    return upperEnd && upperEnd.qty > first.qty ? { ...first, qtyMax: upperEnd.qty } : null;
  });
}

/** Takes whatever continues the measure `first`, and returns the whole in `first`'s unit. */
export function extendMeasure(scanner: LineScanner, first: Amount): Amount {
  let total = takeSubunit(scanner, first) ?? first;
  for (let sum = takeSum(scanner, total); sum; sum = takeSum(scanner, total)) total = sum;
  return takeUpperEnd(scanner, total) ?? total;
}

export function takeMeasure(scanner: LineScanner): Amount | null {
  const first = takeSimpleMeasure(scanner);
  return first && extendMeasure(scanner, first);
}

/** Takes a measure and returns it as written. */
export function takeMeasureText(scanner: LineScanner): string | null {
  const start = scanner.index;
  return takeMeasure(scanner) && scanner.getTextSince(start);
}
