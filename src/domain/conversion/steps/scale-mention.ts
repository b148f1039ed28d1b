import type { UnitSystem } from '@domain/diet/preferences';
import type { SubstitutionOption } from '@domain/guide/guide-schema';
import type { Amount } from '@domain/measurement/amount';
import { convertAmount } from '@domain/measurement/convert-amount';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import { roundAmount } from '@domain/measurement/round-amount';
import { findUnit } from '@domain/measurement/units';
import type { LineComponent } from '@domain/recipe/recipe-body';

import { isWholeLineAmount } from '../analysis/narrow-mentions';
import type { Mention } from '../analysis/recipe-analysis';
import type { LineDecision, Swap } from '../lines/line-decision';
import { listLineAmounts, scaleComponents } from '../lines/scale-components';
import { matchCapitalization } from './agree-grammar';
import type { RewriteContext } from './rewrite-context';
import { addEdit, type StepChanges } from './step-changes';

const DETERMINER_BEFORE = /\b(?:the|remaining|other|last|your|reserved|additional|another|all) $/i;
const DETERMINER_AFTER = /(?:of )?(?:the|your)(?: remaining| reserved)? $/i;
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
  const system = findUnit(amount.unit ?? '')?.system ?? preferences.units;
  const scaled = scaleComponents(option, { amounts: [amount], food }, system, index);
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

/** Scales the amount that stands with `mention`, or flags the step. */
export function scaleMention(
  mention: Mention,
  { swap, decision }: { swap: Swap; decision: LineDecision | null },
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { sentence } = mention;
  if (!mention.amount) return;
  const { amount, start } = mention.amount;
  const scaled = swap.option
    ? scaleByOption(amount, swap.option, mention, context)
    : decision && scaleByShare(amount, decision, context.preferences.units);
  if (scaled?.qty === amount.qty && scaled.unit === amount.unit) return;

  const end = sentence.tokens[mention.descriptorIndex]?.start ?? mention.start;
  const textBefore = sentence.stepText.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const isWhole = mention.lines.some((line) => isWholeLineAmount(mention, line));
  if (isWhole && (!scaled || amount.unit === null || swap.option?.components.length !== 1)) {
    const text = DETERMINER_BEFORE.test(textBefore)
      ? ''
      : matchCapitalization('the ', sentence, start);
    addEdit(changes, { start, end, text, isMinor: true });
  } else if (scaled) {
    addEdit(changes, { start, end: mention.amount.end, text: formatMeasurement(scaled) });
    const determiner = DETERMINER_AFTER.exec(sentence.stepText.slice(mention.amount.end, end))?.[0];
    const text = ` ${determiner ?? (scaled.unit === null ? '' : 'of ')}`;
    addEdit(changes, { start: mention.amount.end, end, text, isMinor: true });
  } else {
    changes.flags.push(
      `The amount here is for the original ingredient. Use the same share of the ${swap.name}.`,
    );
  }
}
