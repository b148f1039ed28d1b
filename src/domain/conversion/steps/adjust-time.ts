import type { StepRule } from '@domain/guide/guide-schema';
import { NUMBER_PATTERN } from '@domain/measurement/parse-number';
import { parseQuantity } from '@domain/measurement/parse-quantity';
import { formatCount } from '@domain/text/format-text';

import type { Sentence } from '../analysis/recipe-analysis';
import type { LineDecision } from '../lines/line-decision';
import { listLinesWithFood, type RewriteContext } from './rewrite-context';
import { addEdit, isEdited, type StepChanges } from './step-changes';

const QUANTITY = `(?:${NUMBER_PATTERN})(?: ?(?:-|–|—|to|or) ?(?:${NUMBER_PATTERN}))?`;
const DURATION = new RegExp(
  `(?<![\\w/.])(${QUANTITY}) ?(?:more )?(min(?:ute)?|h(?:ou)?r)s?\\b`,
  'gi',
);
const MINUTES_PER_HOUR = 60;
/** Longer times are stated in hours. */
const MAX_PLAIN_MINUTES = 90;

function formatMinutes(minutes: number): string {
  if (minutes <= MAX_PLAIN_MINUTES) return formatCount(minutes, 'minute');
  const hourText = formatCount(Math.floor(minutes / MINUTES_PER_HOUR), 'hour');
  const remainder = minutes % MINUTES_PER_HOUR;
  return remainder === 0 ? hourText : `${hourText} ${formatCount(remainder, 'minute')}`;
}

/** Returns null when the time cannot be read, or would not stay positive. */
function shiftDuration(
  [, quantityText = '', unit = '']: RegExpMatchArray,
  deltaMinutes: number,
): string | null {
  const quantity = parseQuantity(quantityText);
  if (!quantity) return null;
  const factor = /^h/i.test(unit) ? MINUTES_PER_HOUR : 1;
  const min = Math.round(quantity.qty * factor + deltaMinutes);
  if (min <= 0) return null;
  if (quantity.qtyMax === null) return formatMinutes(min);
  const max = Math.round(quantity.qtyMax * factor + deltaMinutes);
  return max <= MAX_PLAIN_MINUTES
    ? `${min}–${max} minutes`
    : `${formatMinutes(min)} to ${formatMinutes(max)}`;
}

function findDurations({ stepText, start, end }: Sentence): RegExpExecArray[] {
  return [...stepText.slice(start, end).matchAll(DURATION)];
}

/** Finds the first sentence from the line's first use on with the rule's verb, preferably timed. */
function findTimedSentence(
  { source }: LineDecision,
  rule: StepRule,
  { analysis, rules }: RewriteContext,
): Sentence | undefined {
  const { stepIndex = 0, start = 0 } = source.mentions[0]?.sentence ?? {};
  const hasVerb = (sentence: Sentence): boolean =>
    (sentence.stepIndex > stepIndex || sentence.start >= start) &&
    sentence.tokens.some(({ key }) => {
      const form = rules.verbs.get(key);
      return form?.form === 'base' && rule.matchVerb.includes(form.verb);
    });
  let firstSentence: Sentence | undefined;
  for (const step of analysis.steps.slice(stepIndex)) {
    const sentences = step.sentences.filter(hasVerb);
    const timedSentence = sentences.find((sentence) => findDurations(sentence).length > 0);
    if (timedSentence) return timedSentence;
    firstSentence ??= sentences[0];
  }
  return firstSentence;
}

function isRawFoodCooked(sentence: Sentence, context: RewriteContext): boolean {
  return listLinesWithFood(context.index.guide.conversion.rawFoods, context).some(
    ({ source }) => (source.mentions[0]?.sentence.stepIndex ?? 0) <= sentence.stepIndex,
  );
}

/** Applies the `timeDeltaMin` of a line's option. A time that two swaps change is changed once. */
export function adjustTime(
  decision: LineDecision,
  changesByStep: readonly StepChanges[],
  context: RewriteContext,
): void {
  const rule = decision.swap?.option?.stepRules.find(({ timeDeltaMin }) => timeDeltaMin);
  const sentence = rule && findTimedSentence(decision, rule, context);
  const changes = sentence && changesByStep[sentence.stepIndex];
  if (!rule?.timeDeltaMin || !sentence || !changes || changes.originalTimeText) return;
  if (rule.timeDeltaMin < 0 && isRawFoodCooked(sentence, context)) return;

  const [duration, ...otherDurations] = findDurations(sentence);
  const text =
    duration && otherDurations.length === 0 && shiftDuration(duration, rule.timeDeltaMin);
  if (!text) {
    const direction = rule.timeDeltaMin > 0 ? 'more' : 'less';
    const deltaText = `${formatMinutes(Math.abs(rule.timeDeltaMin))} ${direction}`;
    changes.flags.push(`With ${rule.rewrite}, allow about ${deltaText} here.`);
    return;
  }
  const start = sentence.start + duration.index;
  const range = { start, end: start + duration[0].length };
  if (isEdited(changes, range)) return;
  addEdit(changes, { ...range, text });
  changes.originalTimeText = duration[0];
}
