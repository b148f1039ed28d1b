import type { UnitSystem } from '@domain/diet/preferences';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { Food, SubstitutionOption } from '@domain/guide/guide-schema';
import type { Amount } from '@domain/measurement/amount';
import { roundAmount } from '@domain/measurement/round-amount';
import { findUnit, type Unit } from '@domain/measurement/units';

import { getHeadKey, isPluralName } from '../rules/inflect-noun';
import {
  convertToBasis,
  getProductFood,
  getWeighedDensity,
  isMeasurable,
  sortAmounts,
  type Portion,
} from './portion';
import { roundComponentAmount } from './round-component-amount';

interface ComponentSwap {
  component: SubstitutionOption['components'][number];
  option: SubstitutionOption;
  portion: Portion;
  system: UnitSystem;
}

/** Foods whose densities are this close swap 1:1 by weight as well as by volume. */
const DENSITY_TOLERANCE = 0.2;
/** A heavier item, such as a whole bird, has no counterpart that is sold by the piece. */
const MAX_PORTION_GRAMS = 400;

function hasSimilarDensity(first: Food, second: Food | undefined): boolean {
  if (!first.gramsPerCup || !second?.gramsPerCup) return true;
  return Math.abs(second.gramsPerCup / first.gramsPerCup - 1) <= DENSITY_TOLERANCE;
}

/** "A pinch" measures anything. "2 slices" and "12" count only another kind of the same thing. */
function isCountKept(
  { unit }: Amount,
  { component, option, portion, system }: ComponentSwap,
  index: GuideIndex,
): boolean {
  const { portableUnits, portionUnits } = index.guide.conversion;
  if (option.qualifier || unit === component.unit) return true;
  if (option.components.length > 1) return false;
  if (portableUnits.includes(unit ?? '')) return true;

  const { name, food } = portion;
  const componentFood = index.foodsById.get(component.foodId);
  const headKeys = [name, food.id, ...(food.genericTerms ?? [])].map(getHeadKey);
  const componentKeys = [component.term, ...(componentFood?.genericTerms ?? [])].map(getHeadKey);
  if (unit === null) {
    if ((food.pieceGrams ?? 0) > MAX_PORTION_GRAMS && !componentFood?.pieceGrams) return false;
    const isCountable =
      isPluralName(component.term) || (isPluralName(name) && headKeys[0] === componentKeys[0]);
    return isCountable && headKeys.includes(componentKeys[0]);
  }
  if (portionUnits.includes(unit) && food.unitGrams?.[unit] && componentFood?.unitGrams?.[unit])
    return true;
  const isSameKind = componentKeys.some((key) => headKeys.includes(key));
  return isSameKind && (portionUnits.includes(unit) || !convertToBasis(portion, option, system));
}

/** True for "40 chocolate kisses", which have no weight, when the replacement comes in pieces. */
function isCountedInPieces(
  { unit }: Amount,
  { component, option, portion, system }: ComponentSwap,
): boolean {
  return (
    unit === null && component.name.endsWith(' pieces') && !convertToBasis(portion, option, system)
  );
}

function keepMeasure(
  amount: Amount,
  unit: Unit,
  { component, option, portion, system }: ComponentSwap,
  index: GuideIndex,
): Amount | null {
  const componentFood = option.qualifier
    ? getProductFood(portion)
    : index.foodsById.get(component.foodId);
  const isSameMeasure =
    option.qualifier !== undefined || [unit.kind, 'count'].includes(component.unitKind);
  if (!isSameMeasure && !hasSimilarDensity(portion.food, componentFood)) return null;
  // Millilitres of a solid would be no help to a metric cook.
  const isUnweighedSolid =
    unit.id === 'cup' && !componentFood?.isLiquid && !componentFood?.gramsPerCup;
  if (isMeasurable(amount) && ((unit.system ?? system) === system || isUnweighedSolid))
    return amount;
  if (option.qualifier) {
    const gramsPerCup = unit.kind === 'volume' ? getWeighedDensity(componentFood) : null;
    return roundComponentAmount(amount, system, gramsPerCup);
  }
  return convertToBasis(portion, option, system) ? null : roundAmount(amount, system);
}

/** Returns the author's own amount where the component replaces the food 1:1. */
export function findAuthorAmount(swap: ComponentSwap, index: GuideIndex): Amount | null {
  const { component, option, portion, system } = swap;
  const sameCount = portion.amounts.find(
    ({ unit }) => component.unitKind === 'count' && unit === component.unit,
  );
  const amount = sameCount ?? sortAmounts(portion.amounts, system)[0];
  const isOneToOne = component.ratio === 1 && component.unit === option.basis.unit;
  if (!amount || !(isOneToOne || option.qualifier)) return null;
  const unit = findUnit(amount.unit);
  // A spoon does not measure something that is counted, such as a stock cube.
  if (unit?.kind === 'volume' && component.unit === null && !option.qualifier) return null;
  if (unit && unit.kind !== 'count') return keepMeasure(amount, unit, swap, index);
  if (isCountKept(amount, swap, index)) return amount;
  return isCountedInPieces(amount, swap) ? { ...amount, unit: 'piece' } : null;
}
