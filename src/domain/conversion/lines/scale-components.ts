import type { UnitSystem } from '@domain/diet/preferences';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { Food, SubstitutionOption } from '@domain/guide/guide-schema';
import type { Amount } from '@domain/measurement/amount';
import { convertAmount, multiplyAmount } from '@domain/measurement/convert-amount';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import { convertToSystem, roundAmount } from '@domain/measurement/round-amount';
import { findUnit } from '@domain/measurement/units';
import type { LineComponent, ParsedLine } from '@domain/recipe/recipe-body';

import { inflectNoun } from '../rules/inflect-noun';

type Component = SubstitutionOption['components'][number];

/** How much of which food is being replaced. */
export interface Portion {
  /** The same quantity in each way that the author states it. Empty without a quantity. */
  amounts: Amount[];
  food: Food;
  /** The food as the cook knows it, for the basis label. */
  name: string;
}

export interface ScaledComponents {
  components: LineComponent[];
  basisLabel: string | null;
}

/** Foods whose densities are this close swap 1:1 by weight as well as by volume. */
const DENSITY_TOLERANCE = 0.2;
/** Units that count whole items, which `pieceGrams` weighs. */
const ITEM_UNITS = new Set(['piece', 'portion', 'fillet', 'link']);

export function getWeighedDensity(food: Food | undefined): number | null {
  return food?.isLiquid ? null : (food?.gramsPerCup ?? null);
}

export function listLineAmounts(line: ParsedLine): Amount[] {
  const { qtyMax, unit, packageSize, alternateAmount } = line;
  const qty = line.qty ?? (unit === null && packageSize === null ? null : 1);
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

/** Returns `portion` in the unit of the option's basis, or null when no weight allows that. */
export function convertToBasis(
  { amounts, food }: Portion,
  option: SubstitutionOption,
  system: UnitSystem,
): Amount | null {
  const itemCounts = amounts.flatMap((amount) =>
    ITEM_UNITS.has(amount.unit ?? '') ? { ...amount, unit: null } : [],
  );
  const basisAmounts = [...sortAmounts(amounts, system), ...itemCounts].map((amount) =>
    convertAmount(amount, option.basis.unit, food),
  );
  return basisAmounts.find((amount) => amount !== null) ?? null;
}

function hasSimilarDensity(first: Food, second: Food | undefined): boolean {
  if (!first.gramsPerCup || !second?.gramsPerCup) return true;
  return Math.abs(second.gramsPerCup / first.gramsPerCup - 1) <= DENSITY_TOLERANCE;
}

/** Returns the author's own amount where `component` replaces the food 1:1. */
function findAuthorAmount(
  component: Component,
  option: SubstitutionOption,
  portion: Portion,
  { system, index }: { system: UnitSystem; index: GuideIndex },
): Amount | null {
  const [amount] = sortAmounts(portion.amounts, system);
  if (!amount || component.ratio !== 1 || component.unit !== option.basis.unit) return null;
  const unit = findUnit(amount.unit ?? '');
  if (!unit || unit.kind === 'count') {
    const isPortable = index.guide.conversion.portableUnits.includes(amount.unit ?? '');
    return amount.unit === component.unit || isPortable ? amount : null;
  }
  const componentFood = index.foodsById.get(component.foodId);
  if (unit.kind !== component.unitKind && !hasSimilarDensity(portion.food, componentFood)) {
    return null;
  }
  // Millilitres of a solid would be no help to a metric cook.
  const isUnweighedSolid =
    unit.id === 'cup' && !componentFood?.isLiquid && !componentFood?.gramsPerCup;
  // "1 lb 5 oz" is parsed as one quantity, which reads badly in pounds.
  const isCompound =
    unit.id === 'lb' && Number.isInteger(amount.qty * 16) && !Number.isInteger(amount.qty * 4);
  if (isCompound) return roundAmount(amount, system);
  if ((unit.system ?? system) === system || isUnweighedSolid) return amount;
  return convertToBasis(portion, option, system) ? null : roundAmount(amount, system);
}

/** A solid that is too little to weigh is measured in spoons, never in millilitres. */
function roundComponentAmount(
  amount: Amount,
  system: UnitSystem,
  gramsPerCup: number | null,
): Amount {
  const rounded = convertToSystem(amount, system, gramsPerCup);
  const spoons = gramsPerCup !== null && rounded.unit === 'ml' && convertAmount(amount, 'tbsp');
  return spoons ? roundAmount(spoons, system) : rounded;
}

/** Puts a counted name in the plural: "2 pizza crusts". */
function inflectName(name: string, { qty, qtyMax, unit }: Amount): string {
  return unit === null ? name.replace(/^[^,]+/, (term) => inflectNoun(term, qtyMax ?? qty)) : name;
}

function formatBasisLabel({ basis }: SubstitutionOption, { name }: Portion): string {
  const amountText = formatMeasurement({ ...basis, qtyMax: null });
  return `per ${amountText} ${basis.unit === null ? inflectNoun(name, basis.qty) : `of ${name}`}`;
}

/** Scales `option` to `portion`, or gives the guide's amounts with a label where it cannot. */
export function scaleComponents(
  option: SubstitutionOption,
  portion: Portion,
  system: UnitSystem,
  index: GuideIndex,
): ScaledComponents {
  const basisAmount = convertToBasis(portion, option, system);
  const { qty, qtyMax } = basisAmount ?? { qty: option.basis.qty, qtyMax: null };
  const isScalable = basisAmount !== null || option.components.length === 1;
  const authorAmounts = option.components.map((component) =>
    isScalable ? findAuthorAmount(component, option, portion, { system, index }) : null,
  );
  const components = option.components.map(({ name, foodId, unit, ratio }, componentIndex) => {
    const gramsPerCup = getWeighedDensity(index.foodsById.get(foodId));
    const amount =
      authorAmounts[componentIndex] ??
      roundComponentAmount(multiplyAmount({ qty, qtyMax, unit }, ratio), system, gramsPerCup);
    return { ...amount, name: inflectName(name, amount), gramsPerCup };
  });
  const isScaled = basisAmount !== null || authorAmounts[0];
  return { components, basisLabel: isScaled ? null : formatBasisLabel(option, portion) };
}
