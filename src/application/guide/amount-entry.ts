import { getWeighedDensity } from '@domain/conversion/lines/portion';
import { findPrimaryFood } from '@domain/conversion/list-options';
import type { UnitSystem } from '@domain/diet/preferences';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { GuideIngredient } from '@domain/guide/guide-schema';
import { findUnclearQuantity } from '@domain/import/line/unclear-quantity';
import type { Amount } from '@domain/measurement/amount';
import { convertAmount } from '@domain/measurement/convert-amount';
import { formatQuantityRange } from '@domain/measurement/format-measurement';
import { parseQuantity } from '@domain/measurement/parse-quantity';
import { convertToSystem } from '@domain/measurement/round-amount';
import { isMetricUnit } from '@domain/measurement/units';

const COMMON_UNITS = ['tsp', 'tbsp', 'cup', 'fl oz', 'ml', 'l', 'oz', 'lb', 'g', 'kg'];

/** The contents of the "I need" fields. A null `unit` counts whole items. */
export interface AmountEntry {
  quantityText: string;
  unit: string | null;
}

/** Returns the amount for which the guide states the ingredient's best option. */
export function getBasisAmount(ingredient: GuideIngredient): Amount {
  return { qty: 1, qtyMax: null, unit: null, ...ingredient.options[0]?.basis };
}

/** Returns the basis amount as a cook measures it in `system`. */
export function createDefaultEntry(
  ingredient: GuideIngredient,
  system: UnitSystem,
  index: GuideIndex,
): AmountEntry {
  const gramsPerCup = getWeighedDensity(findPrimaryFood(ingredient, index));
  const amount = convertToSystem(getBasisAmount(ingredient), system, gramsPerCup);
  return { quantityText: formatQuantityRange(amount), unit: amount.unit };
}

/** Returns a question about a quantity that has two readings, such as "11/2" or "1.250" grams. */
export function findAmbiguityWarning({ quantityText, unit }: AmountEntry): string | null {
  if (!parseQuantity(quantityText)) return null;
  // Other units are left out, because "12 cup" is suspect only in recognized text.
  const text = isMetricUnit(unit) ? `${quantityText.trim()} ${unit}` : quantityText.trim();
  return findUnclearQuantity(text)?.warning ?? null;
}

/** Returns null when the quantity is missing, invalid or ambiguous. */
export function parseAmountEntry(entry: AmountEntry): Amount | null {
  const quantity = parseQuantity(entry.quantityText);
  return quantity && !findAmbiguityWarning(entry) ? { ...quantity, unit: entry.unit } : null;
}

/** Lists the units that convert to the basis amount. Null stands for whole items. */
export function listConvertibleUnits(
  ingredient: GuideIngredient,
  index: GuideIndex,
): (string | null)[] {
  const food = findPrimaryFood(ingredient, index);
  const basis = getBasisAmount(ingredient);
  const units = new Set([null, ...Object.keys(food?.unitGrams ?? {}), ...COMMON_UNITS, basis.unit]);
  return [...units].filter((unit) => convertAmount(basis, unit, food) !== null);
}
