import type { UnitSystem } from '@domain/diet/preferences';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { Food, SubstitutionOption } from '@domain/guide/guide-schema';
import { tokenizeText } from '@domain/guide/tokenize';
import type { Amount } from '@domain/measurement/amount';
import { roundAmount } from '@domain/measurement/round-amount';
import { findUnit, type Unit } from '@domain/measurement/units';

import { isPluralName } from '../rules/inflect-noun';
import { convertToBasis, sortAmounts, type Portion } from './portion';

interface ComponentSwap {
  component: SubstitutionOption['components'][number];
  option: SubstitutionOption;
  portion: Portion;
  system: UnitSystem;
}

/** Foods whose densities are this close swap 1:1 by weight as well as by volume. */
const DENSITY_TOLERANCE = 0.2;
const WRITTEN_DENOMINATORS = [8, 3, 100];
const SMALLEST_WRITTEN_QTY = 1 / 8;

function hasSimilarDensity(first: Food, second: Food | undefined): boolean {
  if (!first.gramsPerCup || !second?.gramsPerCup) return true;
  return Math.abs(second.gramsPerCup / first.gramsPerCup - 1) <= DENSITY_TOLERANCE;
}

function getHeadKey(name: string): string | undefined {
  return tokenizeText(name).at(-1)?.key;
}

/** "A pinch" measures anything. "2 slices" and "12" count only another kind of the same thing. */
function isCountKept(
  { unit }: Amount,
  { component, option, portion, system }: ComponentSwap,
  index: GuideIndex,
): boolean {
  const { portableUnits, portionUnits } = index.guide.conversion;
  if (unit === component.unit) return true;
  if (option.components.length > 1) return false;
  if (portableUnits.includes(unit ?? '')) return true;

  const { name, food } = portion;
  const componentFood = index.foodsById.get(component.foodId);
  const headKeys = [name, food.id, ...(food.genericTerms ?? [])].map(getHeadKey);
  const componentKeys = [component.term, ...(componentFood?.genericTerms ?? [])].map(getHeadKey);
  if (unit === null) {
    const isCountable =
      isPluralName(component.term) || (isPluralName(name) && headKeys[0] === componentKeys[0]);
    return isCountable && headKeys.includes(componentKeys[0]);
  }
  const isSameKind = componentKeys.some((key) => headKeys.includes(key));
  return isSameKind && (portionUnits.includes(unit) || !convertToBasis(portion, option, system));
}

function keepMeasure(
  amount: Amount,
  unit: Unit,
  { component, option, portion, system }: ComponentSwap,
  index: GuideIndex,
): Amount | null {
  const componentFood = index.foodsById.get(component.foodId);
  if (unit.kind !== component.unitKind && !hasSimilarDensity(portion.food, componentFood))
    return null;
  // A sum such as "⅓ cup plus 1 tbsp" is parsed into a quantity that no measure has.
  const isMeasurable =
    amount.qty < SMALLEST_WRITTEN_QTY ||
    WRITTEN_DENOMINATORS.some((denominator) =>
      Number.isInteger(Number((amount.qty * denominator).toFixed(6))),
    );
  // Millilitres of a solid would be no help to a metric cook.
  const isUnweighedSolid =
    unit.id === 'cup' && !componentFood?.isLiquid && !componentFood?.gramsPerCup;
  if (isMeasurable && ((unit.system ?? system) === system || isUnweighedSolid)) return amount;
  return convertToBasis(portion, option, system) ? null : roundAmount(amount, system);
}

/** Returns the author's own amount where the component replaces the food 1:1. */
export function findAuthorAmount(swap: ComponentSwap, index: GuideIndex): Amount | null {
  const { component, option, portion, system } = swap;
  const [amount] = sortAmounts(portion.amounts, system);
  if (!amount || component.ratio !== 1 || component.unit !== option.basis.unit) return null;
  const unit = findUnit(amount.unit);
  // A spoon does not measure something that is counted, such as a stock cube.
  if (unit?.kind === 'volume' && component.unit === null) return null;
  if (unit && unit.kind !== 'count') return keepMeasure(amount, unit, swap, index);
  return isCountKept(amount, swap, index) ? amount : null;
}
