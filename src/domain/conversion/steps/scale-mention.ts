import type { Amount } from '@domain/measurement/amount';
import type { AmountMatch } from '@domain/measurement/find-amounts';

import { isAttributive, isMixtureName } from '../analysis/mention-syntax';
import { isWholeLineAmount } from '../analysis/narrow-mentions';
import type { Mention } from '../analysis/recipe-analysis';
import { getKeyBefore } from '../analysis/split-sentences';
import type { Swap } from '../lines/line-decision';
import { isMeasure } from '../lines/portion';
import { getHeadKey, inflectNoun, isPluralName } from '../rules/inflect-noun';
import { matchCapitalization } from './edit-words';
import { isInList } from './find-antecedents';
import { isPartitive, isShareOfLine, isSolid } from './inflect-replacement';
import { replaceAmount } from './replace-amount';
import { getMentionText, type SwapResolution } from './resolution';
import type { RewriteContext } from './rewrite-context';
import { isSameAmount, scaleAmount } from './scale-amount';
import { flagAmount, scaleFirstAddend, scaleLaterAmounts } from './scale-detached-amounts';
import { addEdit, type StepChanges } from './step-changes';

const DETERMINER_BEFORE = /\b(?:the|remaining|other|last|your|reserved|additional|another) $/i;
const CONTEXT_LENGTH = 12;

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
  const isSameNoun = getHeadKey(name) === getHeadKey(getMentionText(mention));
  const isCounted =
    isSameNoun || isPluralName(name) || option?.qualifier || option?.components[0]?.unit === null;
  // "A slice or two of" has its noun already.
  const hasNoun = mention.sentence.stepText.endsWith(' or two', end);
  if (!isPartitive(mention) || isCounted || hasNoun) return;
  const text = ` ${inflectNoun('piece', amount.qtyMax ?? amount.qty)}`;
  addEdit(changes, { start: end, end, text, isMinor: true });
}

/** True for "⅓ cheese" and "10 nuts", which hold for the replacement as they are. */
function isCountPortable({ qty, unit }: Amount, { name }: Swap): boolean {
  return unit === null && (qty < 1 || isPluralName(name));
}

/** True for "the 3 cheeses", which counts lines of different foods. */
function isCountOfKinds({ qty, unit }: Amount, { lines, extent }: Mention): boolean {
  if (extent !== 'all' || unit !== null || qty <= 1) return false;
  return qty === new Set(lines.map(({ scan }) => scan.mainMatch?.food)).size;
}

/** True within a list whose other foods have no article: "oil, 2 eggs and sugar". */
function isInBareList(mention: Mention): boolean {
  const { sentence, amount } = mention;
  const hasArticle = ({ descriptorIndex }: Mention): boolean =>
    getKeyBefore(sentence, descriptorIndex) === 'the';
  return (
    amount?.start !== sentence.start &&
    isInList(mention) &&
    !sentence.mentions.some(hasArticle) &&
    sentence.mentions.some((other) => !other.amount)
  );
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
  const isKindCount = isCountOfKinds(amount, mention);
  const isWhole = isKindCount || mention.lines.some((line) => isWholeLineAmount(amount, line));
  // In "1 cup of the egg mixture" and "½ cup shrimp salad" the amount measures the dish.
  const isDishAmount =
    isMixtureName(mention) ||
    ((!isWhole || amount.unit === null) && isAttributive(mention, context.rules));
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
    const text =
      hasDeterminer || isInBareList(mention)
        ? ''
        : matchCapitalization('the ', mention.sentence, start);
    addEdit(changes, { start, end, text, isMinor: true });
  } else if (scaled) {
    replaceAmount(match, scaled, resolution, changes);
    scaleFirstAddend(match, resolution, changes, context);
  } else if (!isCountPortable(amount, swap)) {
    flagAmount(swap, changes);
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
  scaleLaterAmounts(resolution, changes, context);
}
