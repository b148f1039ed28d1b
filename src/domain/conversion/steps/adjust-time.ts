import type { StepRule } from '@domain/guide/guide-schema';

import { findDeterminerIndex } from '../analysis/mention-syntax';
import type { AnalyzedLine, Sentence } from '../analysis/recipe-analysis';
import type { LineDecision } from '../lines/line-decision';
import type { CompiledRules } from '../rules/compile-rules';
import { findCookingTimes, formatDuration } from './durations';
import { isRawFoodCooked } from './remaining-foods';
import type { RewriteContext } from './rewrite-context';
import { addEdit, isEdited, type StepChanges } from './step-changes';

/** A time of the whole dish changes by at most this share, because other foods cook in it too. */
const MAX_DISH_TIME_SHARE = 0.25;
/** Recipes state a time from `MIN_ROUNDED_MINUTES` on in steps of `ROUNDING_MINUTES`. */
const MIN_ROUNDED_MINUTES = 15;
const ROUNDING_MINUTES = 5;

/** True where `delta` would only make a round time odd: "62 minutes". */
function isWithinRounding(delta: number, minutes: number): boolean {
  return Math.abs(delta) < ROUNDING_MINUTES && minutes >= MIN_ROUNDED_MINUTES;
}

/** True when the sentence has the rule's verb with no other line as its object: "cook the pasta". */
function hasRuleVerb(
  sentence: Sentence,
  rule: StepRule,
  line: AnalyzedLine,
  rules: CompiledRules,
): boolean {
  return sentence.tokens.some(({ key }, tokenIndex) => {
    const form = rules.verbs.get(key);
    if (form?.form !== 'base' || !rule.matchVerb.includes(form.verb)) return false;
    const object = sentence.mentions.find((item) => findDeterminerIndex(item) === tokenIndex + 1);
    return !object?.lines.length || isLineMentioned(sentence, line);
  });
}

function isLineMentioned({ mentions }: Sentence, line: AnalyzedLine): boolean {
  return mentions.some(({ lines }) => lines.includes(line));
}

/** Finds the first sentence from the line's first use on that cooks it, preferably a timed one. */
function findTimedSentence(
  { source }: LineDecision,
  rule: StepRule,
  { analysis, rules }: RewriteContext,
): Sentence | undefined {
  const firstUse = source.mentions[0]?.sentence;
  const minDishMinutes = Math.abs(rule.timeDeltaMin ?? 0) / MAX_DISH_TIME_SHARE;
  let untimedSentence: Sentence | undefined;
  let isLatestFood = false;
  for (const { sentences } of analysis.steps.slice(firstUse?.stepIndex)) {
    const startIndex = firstUse ? Math.max(0, sentences.indexOf(firstUse)) : 0;
    for (const sentence of sentences.slice(startIndex)) {
      if (sentence.mentions.length > 0) isLatestFood = isLineMentioned(sentence, source);
      if (!hasRuleVerb(sentence, rule, source, rules)) continue;
      const [duration] = findCookingTimes(sentence, rules);
      if (!duration) untimedSentence ??= sentence;
      else if (isLatestFood || duration.minMinutes >= minDishMinutes) return sentence;
    }
  }
  return untimedSentence;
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
  const { timeDeltaMin: delta, timeThresholdMin: threshold = 0 } = rule;
  const durations = findCookingTimes(sentence, context.rules).filter(
    ({ minMinutes }) => minMinutes >= threshold,
  );
  if (threshold > 0 && durations.length === 0) return;
  if (durations.some(({ maxMinutes }) => isWithinRounding(delta, maxMinutes))) return;
  if (delta < 0 && isRawFoodCooked(sentence, context)) return;

  const [duration] = durations;
  if (!duration || durations.length > 1 || duration.minMinutes + delta <= 0) {
    const deltaText = `${formatDuration(Math.abs(delta))} ${delta > 0 ? 'more' : 'less'}`;
    changes.flags.push(`With ${rule.rewrite}, allow about ${deltaText} here.`);
  } else if (!isEdited(changes, duration)) {
    const { start, end, minMinutes, maxMinutes } = duration;
    addEdit(changes, { start, end, text: formatDuration(minMinutes + delta, maxMinutes + delta) });
    changes.originalTimeText = sentence.stepText.slice(start, end);
  }
}
