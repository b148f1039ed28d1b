import type { UnitSystem } from '@domain/diet/preferences';
import type { SubstitutionOption } from '@domain/guide/guide-schema';
import type { Amount } from '@domain/measurement/amount';
import { convertAmount } from '@domain/measurement/convert-amount';
import { roundAmount } from '@domain/measurement/round-amount';
import { findUnit } from '@domain/measurement/units';
import type { LineComponent } from '@domain/recipe/recipe-body';

import { isWholeLineAmount } from '../analysis/narrow-mentions';
import type { Mention } from '../analysis/recipe-analysis';
import type { LineDecision } from '../lines/line-decision';
import { isMeasure, listLineAmounts } from '../lines/portion';
import { scaleComponents } from '../lines/scale-components';
import type { SwapResolution } from './resolution';
import type { RewriteContext } from './rewrite-context';

/** Seasonings that add less than this share leave a mixture measured as its main component. */
const MINOR_SHARE = 0.2;
/** A listed amount that is this close to the author's differs only by its unit's rounding. */
const ROUNDING_TOLERANCE = 0.05;

/** Returns the amount of all of `components` together, or null when their units do not add up. */
function sumComponents(components: readonly LineComponent[], system: UnitSystem): Amount | null {
  const [first, ...others] = components.map((item) => ({ ...item, qty: item.qty ?? 0 }));
  if (!first) return null;
  const otherQty = others.reduce(
    (sum, other) => sum + (convertAmount(other, first.unit, other)?.qty ?? 0),
    0,
  );
  if (otherQty <= first.qty * MINOR_SHARE) return first;
  return roundAmount({ qty: first.qty + otherQty, qtyMax: null, unit: first.unit }, system);
}

function scaleByOption(
  amount: Amount,
  option: SubstitutionOption,
  mention: Mention,
  { preferences, index }: RewriteContext,
): Amount | null {
  const food = mention.lines[0]?.scan.mainMatch?.food ?? mention.match?.food;
  if (!food) return null;
  // A mixture that replaces a measured food is made to the same measure.
  const isMeasuredMixture = option.components.length > 1 && isMeasure(option.basis.unit);
  if (isMeasuredMixture && isMeasure(amount.unit)) return amount;
  const system = findUnit(amount.unit ?? '')?.system ?? preferences.units;
  const scaled = scaleComponents(option, { amounts: [amount], food, name: food.id }, system, index);
  return scaled.basisLabel ? null : sumComponents(scaled.components, system);
}

/** Scales by the share of the line, for a replacement that the guide has no ratio for. */
function scaleByShare(amount: Amount, { line }: LineDecision, system: UnitSystem): Amount | null {
  const [lineAmount] = listLineAmounts(line);
  const [component] = line.components;
  if (!lineAmount || !component?.qty) return null;
  if (component.qty === lineAmount.qty && component.unit === lineAmount.unit) return amount;
  const part = convertAmount(amount, lineAmount.unit, line);
  if (!part) return null;
  const qty = (component.qty * part.qty) / lineAmount.qty;
  return roundAmount({ qty, qtyMax: null, unit: component.unit }, system);
}

/** Returns the listed amount where `amount` is all of a line with one replacement. */
function findListedAmount(amount: Amount, decision: LineDecision | null): Amount | null {
  if (!decision?.swap?.option || !isWholeLineAmount(amount, decision.source)) return null;
  const [component, secondComponent] = decision.line.components;
  if (!component?.qty || secondComponent || decision.line.basisLabel) return null;
  const listedAmount = { ...component, qty: component.qty };
  const qty = convertAmount(listedAmount, amount.unit, component)?.qty;
  if (qty === undefined || findUnit(component.unit)?.kind !== findUnit(amount.unit)?.kind)
    return null;
  return Math.abs(qty / amount.qty - 1) <= ROUNDING_TOLERANCE ? amount : listedAmount;
}

/** Returns the share of the listed amount for "one container" of a line of two containers. */
function scalePackageCount(
  amount: Amount,
  decision: LineDecision | null,
  system: UnitSystem,
): Amount | null {
  const line = decision?.line;
  if (
    !line?.packageSize ||
    !line.qty ||
    line.basisLabel ||
    amount.unit === null ||
    amount.unit !== line.unit
  )
    return null;
  const [component, secondComponent] = line.components;
  if (!component?.qty || secondComponent) return null;
  const qty = (component.qty * amount.qty) / line.qty;
  return roundAmount({ qty, qtyMax: null, unit: component.unit }, system);
}

/** True for "1 cup of the chicken", which portions a food that the line weighs or counts. */
function isServingVolume(amount: Amount, { swap, decision }: SwapResolution): boolean {
  const isVolume = (unit: string | null = null): boolean => findUnit(unit)?.kind === 'volume';
  return (
    isVolume(amount.unit) && !isVolume(swap.option?.basis.unit) && !isVolume(decision?.line.unit)
  );
}

/** Returns how much of the swap takes the place of `amount`, or null when that is unknown. */
export function scaleAmount(
  amount: Amount,
  resolution: SwapResolution,
  context: RewriteContext,
): Amount | null {
  const { mention, swap, decision } = resolution;
  if (!swap.option)
    return decision ? scaleByShare(amount, decision, context.preferences.units) : amount;
  if (swap.option.qualifier || isServingVolume(amount, resolution)) return amount;
  return (
    scalePackageCount(amount, decision, context.preferences.units) ??
    findListedAmount(amount, decision) ??
    scaleByOption(amount, swap.option, mention, context)
  );
}

export function isSameAmount(first: Amount, second: Amount | null): boolean {
  return first.qty === second?.qty && first.unit === second.unit;
}
