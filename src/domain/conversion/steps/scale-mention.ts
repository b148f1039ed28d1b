import type { Amount } from '@domain/measurement/amount';
import { findAmounts, type AmountMatch } from '@domain/measurement/find-amounts';
import { formatMeasurement } from '@domain/measurement/format-measurement';

import { isAttributive, isMixtureName } from '../analysis/mention-syntax';
import { isWholeLineAmount } from '../analysis/narrow-mentions';
import type { Mention } from '../analysis/recipe-analysis';
import type { Swap } from '../lines/line-decision';
import { isMeasure } from '../lines/portion';
import { inflectNoun, isPluralName } from '../rules/inflect-noun';
import { matchCapitalization } from './edit-words';
import { isPartitive, isShareOfLine, isSolid } from './inflect-replacement';
import { getMentionText, type SwapResolution } from './resolution';
import type { RewriteContext } from './rewrite-context';
import { scaleAmount } from './scale-amount';
import { addEdit, type StepChanges } from './step-changes';

const DETERMINER_BEFORE = /\b(?:the|remaining|other|last|your|reserved|additional|another) $/i;
const DETERMINER_AFTER = /(?:of )?(?:the|your)(?: remaining| reserved)? $/i;
const AMOUNT_ASIDE = /^ \(((?:about )?[\d¼-¾⅐-⅞][^() ]*(?: [^() ]+){0,2})\)/;
const SHARED_AMOUNT = /\beach\b/i;
const MORE = /\bmore\b/i;
const CONTEXT_LENGTH = 12;

function isSameAmount(first: Amount, second: Amount | null): boolean {
  return first.qty === second?.qty && first.unit === second.unit;
}

/** True for "a piece of" and "2 of the cookies", which count the replacement just as well. */
function isPortionCount({ unit }: Amount, swap: Swap, { index }: RewriteContext): boolean {
  if (unit !== null) return index.guide.conversion.portionUnits.includes(unit);
  return isSolid(swap);
}

/** Turns "2 of the tofu" into "2 pieces of the tofu". */
function countPieces(
  { amount, end }: AmountMatch,
  { mention, swap }: SwapResolution,
  changes: StepChanges,
): void {
  const { name, option } = swap;
  const isCounted =
    isPluralName(name) ||
    option?.qualifier ||
    option?.components[0]?.unit === null ||
    getMentionText(mention).endsWith(`${name.split(' ').at(-1)}s`);
  if (!isPartitive(mention) || isCounted) return;
  const text = ` ${inflectNoun('piece', amount.qtyMax ?? amount.qty)}`;
  addEdit(changes, { start: end, end, text, isMinor: true });
}

/** True for "⅓ cheese" and "10 nuts", which hold for the replacement as they are. */
function isCountPortable({ qty, unit }: Amount, { name }: Swap): boolean {
  return unit === null && (qty < 1 || isPluralName(name));
}

function flagAmount({ name }: Swap, changes: StepChanges): void {
  changes.flags.push(
    `The amount here is for the original ingredient. Use the same share of the ${name}.`,
  );
}

/** Writes `scaled` in the place of the amount, and fits the words up to the mention to it. */
function replaceAmount(
  match: AmountMatch,
  scaled: Amount,
  phraseStart: number,
  stepText: string,
  changes: StepChanges,
): void {
  const gapText = stepText.slice(match.end, phraseStart);
  const more = MORE.test(gapText) ? 'more ' : '';
  const determiner =
    DETERMINER_AFTER.exec(gapText)?.[0] ?? (scaled.unit === null || more ? '' : 'of ');
  addEdit(changes, { start: match.start, end: match.end, text: formatMeasurement(scaled) });
  addEdit(changes, {
    start: match.end,
    end: phraseStart,
    text: ` ${more}${determiner}`,
    isMinor: true,
  });
}

/** Gives the later foods of "2 tbsp each of butter and oil" the amount that they shared. */
function repeatSharedAmount(match: AmountMatch, mention: Mention, changes: StepChanges): void {
  const { stepText, mentions, tokens } = mention.sentence;
  if (!SHARED_AMOUNT.test(stepText.slice(match.end, mention.start))) return;
  const text = `${stepText.slice(match.start, match.end)} `;
  let previous = mention;
  for (const next of mentions.slice(mentions.indexOf(mention) + 1)) {
    if (next.amount || next.descriptorIndex > previous.endIndex + 1) return;
    const start = tokens[next.descriptorIndex]?.start ?? next.start;
    addEdit(changes, { start, end: start, text, isMinor: true });
    previous = next;
  }
}

function scaleLeadingAmount(
  match: AmountMatch,
  resolution: SwapResolution,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { amount, start } = match;
  const { mention, swap } = resolution;
  const { stepText, tokens } = mention.sentence;
  const isKindCount =
    amount.unit === null && amount.qty > 1 && amount.qty === mention.lines.length && !swap.option;
  const isWhole = isKindCount || mention.lines.some((line) => isWholeLineAmount(amount, line));
  // In "1 cup of the egg mixture" and "½ cup shrimp salad" the amount measures the dish.
  const isDishAmount =
    isMixtureName(mention) || (!isWhole && isAttributive(mention, context.rules));
  if (isDishAmount || isShareOfLine(mention)) return;
  if (!isWhole && isPortionCount(amount, swap, context)) {
    countPieces(match, resolution, changes);
    return;
  }
  const scaled = isKindCount ? null : scaleAmount(amount, resolution, context);
  if (isSameAmount(amount, scaled)) return;

  const end = tokens[mention.descriptorIndex]?.start ?? mention.start;
  const hasDeterminer = DETERMINER_BEFORE.test(
    stepText.slice(Math.max(0, start - CONTEXT_LENGTH), start),
  );
  const isMeasured =
    scaled &&
    isMeasure(scaled.unit) &&
    amount.unit !== null &&
    swap.option?.components.length === 1;
  if (isWhole && (hasDeterminer || !isMeasured)) {
    const text = hasDeterminer ? '' : matchCapitalization('the ', mention.sentence, start);
    addEdit(changes, { start, end, text, isMinor: true });
  } else if (scaled) {
    replaceAmount(match, scaled, end, stepText, changes);
    repeatSharedAmount(match, mention, changes);
  } else if (!isCountPortable(amount, swap)) {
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
