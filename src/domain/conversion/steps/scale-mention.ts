import type { UnitSystem } from '@domain/diet/preferences';
import type { SubstitutionOption } from '@domain/guide/guide-schema';
import type { Amount } from '@domain/measurement/amount';
import { convertAmount } from '@domain/measurement/convert-amount';
import { findAmounts, type AmountMatch } from '@domain/measurement/find-amounts';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import { roundAmount } from '@domain/measurement/round-amount';
import { findUnit } from '@domain/measurement/units';
import type { LineComponent } from '@domain/recipe/recipe-body';

import { isAttributive, isMixtureName } from '../analysis/mention-syntax';
import { isWholeLineAmount } from '../analysis/narrow-mentions';
import type { Mention } from '../analysis/recipe-analysis';
import type { LineDecision, Swap } from '../lines/line-decision';
import { isMeasure, listLineAmounts } from '../lines/portion';
import { scaleComponents } from '../lines/scale-components';
import { matchCapitalization } from './edit-words';
import type { SwapResolution } from './resolution';
import type { RewriteContext } from './rewrite-context';
import { addEdit, type StepChanges } from './step-changes';

const DETERMINER_BEFORE = /\b(?:the|remaining|other|last|your|reserved|additional|another|all) $/i;
const DETERMINER_AFTER = /(?:of )?(?:the|your)(?: remaining| reserved)? $/i;
const AMOUNT_ASIDE = /^ \(((?:about )?[\d¼-¾⅐-⅞][^() ]*(?: [^() ]+){0,2})\)/;
const CONTEXT_LENGTH = 12;
/** Seasonings that add less than this share leave a mixture measured as its main component. */
const MINOR_SHARE = 0.2;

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

function scaleAmount(
  amount: Amount,
  resolution: SwapResolution,
  context: RewriteContext,
): Amount | null {
  const { mention, swap, decision } = resolution;
  if (swap.option) return scaleByOption(amount, swap.option, mention, context);
  return decision ? scaleByShare(amount, decision, context.preferences.units) : amount;
}

function isSameAmount(first: Amount, second: Amount | null): boolean {
  return first.qty === second?.qty && first.unit === second.unit;
}

/** True for "a piece of" and "2 of the cookies", which count the replacement just as well. */
function isPortionCount(
  { unit }: Amount,
  { mention, swap }: SwapResolution,
  context: RewriteContext,
): boolean {
  if (unit !== null) return context.index.guide.conversion.portionUnits.includes(unit);
  const isSolid =
    swap.option?.components[0]?.unitKind !== 'volume' && swap.option?.components.length === 1;
  return isSolid || isAttributive(mention, context.rules);
}

function flagAmount({ name }: Swap, changes: StepChanges): void {
  changes.flags.push(
    `The amount here is for the original ingredient. Use the same share of the ${name}.`,
  );
}

function scaleLeadingAmount(
  { amount, start, end: amountEnd }: AmountMatch,
  resolution: SwapResolution,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { mention, swap } = resolution;
  const { stepText, tokens } = mention.sentence;
  const isWhole = mention.lines.some((line) => isWholeLineAmount(amount, line));
  // In "1 cup of the egg mixture" the amount measures the mixture.
  if (isMixtureName(mention) || (!isWhole && isPortionCount(amount, resolution, context))) return;
  const scaled = scaleAmount(amount, resolution, context);
  if (isSameAmount(amount, scaled)) return;

  const end = tokens[mention.descriptorIndex]?.start ?? mention.start;
  const hasDeterminer = DETERMINER_BEFORE.test(
    stepText.slice(Math.max(0, start - CONTEXT_LENGTH), start),
  );
  const isMeasured = scaled && amount.unit !== null && swap.option?.components.length === 1;
  if (isWhole && (hasDeterminer || !isMeasured)) {
    const text = hasDeterminer ? '' : matchCapitalization('the ', mention.sentence, start);
    addEdit(changes, { start, end, text, isMinor: true });
  } else if (scaled) {
    addEdit(changes, { start, end: amountEnd, text: formatMeasurement(scaled) });
    const determiner = DETERMINER_AFTER.exec(stepText.slice(amountEnd, end))?.[0];
    const text = ` ${determiner ?? (scaled.unit === null ? '' : 'of ')}`;
    addEdit(changes, { start: amountEnd, end, text, isMinor: true });
  } else {
    flagAmount(swap, changes);
  }
}

/** Scales the "(50 g)" of "the butter (50 g)". */
function scaleTrailingAmount(
  resolution: SwapResolution,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { sentence, end } = resolution.mention;
  const [aside, asideText = ''] =
    AMOUNT_ASIDE.exec(sentence.stepText.slice(end, sentence.end)) ?? [];
  const [match] = aside ? findAmounts(asideText) : [];
  if (!aside || !match) return;
  const scaled = scaleAmount(match.amount, resolution, context);
  if (!scaled) {
    flagAmount(resolution.swap, changes);
  } else if (!isSameAmount(match.amount, scaled)) {
    addEdit(changes, {
      start: end + 1,
      end: end + aside.length,
      text: `(${formatMeasurement(scaled)})`,
    });
  }
}

/** Scales the amounts that stand with a mention, or flags the step. */
export function scaleMention(
  resolution: SwapResolution,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { amount } = resolution.mention;
  if (amount) scaleLeadingAmount(amount, resolution, changes, context);
  scaleTrailingAmount(resolution, changes, context);
}
