import { findAmounts, type AmountMatch } from '@domain/measurement/find-amounts';
import { formatMeasurement } from '@domain/measurement/format-measurement';

import { isAttributive } from '../analysis/mention-syntax';
import type { Mention } from '../analysis/recipe-analysis';
import type { Swap } from '../lines/line-decision';
import { isMeasure } from '../lines/portion';
import { isInList } from './find-antecedents';
import { isSolid } from './inflect-replacement';
import type { SwapResolution } from './resolution';
import type { RewriteContext } from './rewrite-context';
import { isSameAmount, scaleAmount } from './scale-amount';
import { addEdit, type StepChanges } from './step-changes';

const AMOUNT_ASIDE = /^ \(((?:about )?[\d¼-¾⅐-⅞][^() ]*(?: [^() ]+){0,2})\)/;
const PLUS = /^ (?:plus|\+) $/i;
/** The text between a mention and an amount of the same food: ", reserving ½ cup". */
const PORTION_OPENING =
  /^,? (?:(?:reserving|saving|keeping|setting aside|holding back) )?(?:about )?$/i;
const REMAINDER_OPENING = /\b(?:the )?(?:remaining|other) $/i;
const DETACHED_AMOUNT_HINT = /^,? (?:[a-z]+ing [a-z ]*|about )?[\d¼-¾⅐-⅞]|\b(?:remaining|other) /i;
/** The text after an amount that has no noun of its own. */
const NO_NOUN_AFTER = /^(?:[.,;)]|$| (?:at a time|for|over|on|to|into)\b)/i;

export function flagAmount({ name }: Swap, changes: StepChanges): void {
  changes.flags.push(
    `The amount here is for the original ingredient. Use the same share of the ${name}.`,
  );
}

function scaleInPlace(
  { amount, start, end }: AmountMatch,
  resolution: SwapResolution,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const scaled = isMeasure(amount.unit) && scaleAmount(amount, resolution, context);
  if (scaled && !isSameAmount(amount, scaled))
    addEdit(changes, { start, end, text: formatMeasurement(scaled) });
}

function findAmountsBetween(text: string, start: number, end: number): AmountMatch[] {
  return findAmounts(text.slice(start, end)).map((match) => ({
    ...match,
    start: start + match.start,
    end: start + match.end,
  }));
}

/** Scales the "½ cup" of "½ cup plus 1 tbsp butter", where `lastAddend` is the "1 tbsp". */
export function scaleFirstAddend(
  lastAddend: AmountMatch,
  resolution: SwapResolution,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { stepText, start } = resolution.mention.sentence;
  const match = findAmountsBetween(stepText, start, lastAddend.start).at(-1);
  if (match && PLUS.test(stepText.slice(match.end, lastAddend.start)))
    scaleInPlace(match, resolution, changes, context);
}

/** Scales the "(50 g)" of "the butter (50 g)". */
function scaleAside(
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
    const text = `(${formatMeasurement(scaled)})`;
    addEdit(changes, { start: end + 1, end: end + aside.length, text });
  }
}

/** Returns the offset of the step's next mention, or else of its end. */
function findNextMentionStart({ sentence, end }: Mention, { analysis }: RewriteContext): number {
  for (const { mentions } of analysis.steps[sentence.stepIndex]?.sentences ?? []) {
    const nextMention = mentions.find(({ start }) => start >= end);
    if (nextMention) return nextMention.start;
  }
  return sentence.stepText.length;
}

/** Scales the amounts after a mention that omit its noun: "reserving ½ cup", "the other two". */
export function scaleLaterAmounts(
  resolution: SwapResolution,
  changes: StepChanges,
  context: RewriteContext,
): void {
  scaleAside(resolution, changes, context);
  const { mention, swap } = resolution;
  const { stepText } = mention.sentence;
  const end = findNextMentionStart(mention, context);
  if (!DETACHED_AMOUNT_HINT.test(stepText.slice(mention.end, end))) return;
  if (isAttributive(mention, context.rules) || isInList(mention)) return;
  for (const match of findAmountsBetween(stepText, mention.end, end)) {
    const isPieceCount = match.amount.unit === null && isSolid(swap);
    if (isPieceCount || !NO_NOUN_AFTER.test(stepText.slice(match.end))) continue;
    const textBefore = stepText.slice(mention.end, match.start);
    const remainder = mention.amount && REMAINDER_OPENING.exec(textBefore);
    if (PORTION_OPENING.test(textBefore)) {
      scaleInPlace(match, resolution, changes, context);
    } else if (
      remainder &&
      !isSameAmount(match.amount, scaleAmount(match.amount, resolution, context))
    ) {
      addEdit(changes, { start: mention.end + remainder.index, end: match.end, text: 'the rest' });
    }
  }
}
