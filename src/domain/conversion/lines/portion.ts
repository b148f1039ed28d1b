import type { UnitSystem } from '@domain/diet/preferences';
import type { Food, SubstitutionOption } from '@domain/guide/guide-schema';
import type { Amount } from '@domain/measurement/amount';
import { convertAmount } from '@domain/measurement/convert-amount';
import { findUnit } from '@domain/measurement/units';
import type { ParsedLine } from '@domain/recipe/recipe-body';

import { inflectNoun } from '../rules/inflect-noun';

/** How much of which food is being replaced. */
export interface Portion {
  /** The same quantity in each way that the author states it. Empty without a quantity. */
  amounts: Amount[];
  food: Food;
  /** The food as the cook knows it, for the basis label. */
  name: string;
  /** True when the food is crushed or cooked, so that its `gramsPerCup` does not hold. */
  isDensityChanged?: boolean;
}

export const NO_MEASUREMENT = { qty: null, qtyMax: null, unit: null };

/** Units that count whole items, which `pieceGrams` weighs. */
const ITEM_UNITS = new Set(['piece', 'portion', 'fillet', 'link']);

const SOLD_BY_WEIGHT_TAGS = new Set(['meat', 'fish', 'shellfish']);

const SMALLEST_WRITTEN_QTY = 1 / 8;

function listWrittenDenominators({ qty, unit }: Amount): number[] {
  if (unit === 'tbsp') return [4];
  return unit === 'cup' && qty < 1 ? [4, 3] : [8, 3, 100];
}

/** False for a sum such as "⅓ cup plus 1 tbsp", which is parsed into a quantity that no measure has. */
export function isMeasurable(amount: Amount): boolean {
  return (
    amount.qty <= SMALLEST_WRITTEN_QTY ||
    listWrittenDenominators(amount).some((denominator) =>
      Number.isInteger(Number((amount.qty * denominator).toFixed(6))),
    )
  );
}

/** True for a unit of volume or weight. */
export function isMeasure(unitId: string | null): boolean {
  const kind = findUnit(unitId)?.kind;
  return kind === 'volume' || kind === 'weight';
}

export function getWeighedDensity(food: Food | undefined): number | null {
  return food?.isLiquid ? null : (food?.gramsPerCup ?? null);
}

/** Returns the food whose density a labeled version of the same product has, if any does. */
export function getProductFood({ food, isDensityChanged }: Portion): Food | undefined {
  return isDensityChanged ? undefined : food;
}

/** Like `getWeighedDensity`, but a weight of meat or seafood stays a weight for US cooks too. */
export function getLineDensity({ unit }: ParsedLine, food: Food | undefined): number | null {
  const isSoldByWeight = food?.tags.some((tag) => SOLD_BY_WEIGHT_TAGS.has(tag));
  return isSoldByWeight && findUnit(unit)?.kind === 'weight' ? null : getWeighedDensity(food);
}

/** True for "Pinch of salt", and false for "Several slices of ham" or a quantity that was unreadable. */
function isSingleUnit({ raw, unit, packageSize, parseWarning }: ParsedLine): boolean {
  if (packageSize) return true;
  return (
    unit !== null && parseWarning === null && !raw.toLowerCase().includes(inflectNoun(unit, 2))
  );
}

export function listLineAmounts(line: ParsedLine): Amount[] {
  const { qtyMax, unit, packageSize, alternateAmount } = line;
  const qty = line.qty ?? (isSingleUnit(line) ? 1 : null);
  if (!qty) return alternateAmount?.qty ? [alternateAmount] : [];
  const hasRange = qtyMax !== null || packageSize?.qtyMax !== null;
  const packageTotal = packageSize && {
    qty: qty * packageSize.qty,
    qtyMax: hasRange ? (qtyMax ?? qty) * (packageSize.qtyMax ?? packageSize.qty) : null,
    unit: packageSize.unit,
  };
  const amounts = [packageTotal ?? { qty, qtyMax, unit }, alternateAmount];
  return amounts.flatMap((amount) => (amount && amount.qty > 0 ? amount : []));
}

/** The user's system comes first and a count last. */
export function sortAmounts(amounts: readonly Amount[], system: UnitSystem): Amount[] {
  const getRank = (amount: Amount): number => {
    const unit = findUnit(amount.unit ?? '');
    if (!unit || unit.kind === 'count') return 2;
    return (unit.system ?? 'us') === system ? 0 : 1;
  };
  return [...amounts].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the first of `amounts` that the weights of `food` can convert to `unitId`. */
export function convertAmounts(
  amounts: readonly Amount[],
  unitId: string | null,
  food: Food | undefined,
  system: UnitSystem,
): Amount | null {
  const itemCounts = amounts.flatMap((amount) =>
    ITEM_UNITS.has(amount.unit ?? '') ? { ...amount, unit: null } : [],
  );
  const convertedAmounts = [...sortAmounts(amounts, system), ...itemCounts].map((amount) =>
    convertAmount(amount, unitId, food),
  );
  return convertedAmounts.find((amount) => amount !== null) ?? null;
}

/** Returns `portion` in the unit of the option's basis, or null when no weight allows that. */
export function convertToBasis(
  { amounts, food }: Portion,
  option: SubstitutionOption,
  system: UnitSystem,
): Amount | null {
  return convertAmounts(amounts, option.basis.unit, food, system);
}
