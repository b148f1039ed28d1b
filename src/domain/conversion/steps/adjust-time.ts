import type { StepRule } from '@domain/guide/guide-schema';

import type { Sentence } from '../analysis/recipe-analysis';
import type { LineDecision } from '../lines/line-decision';
import { findCookingTimes, formatDuration } from './durations';
import { listLinesWithFood, type RewriteContext } from './rewrite-context';
import { addEdit, isEdited, type StepChanges } from './step-changes';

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
    const timedSentence = sentences.find(
      (sentence) => findCookingTimes(sentence, rules).length > 0,
    );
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
  const { timeDeltaMin: delta, timeThresholdMin: threshold = 0 } = rule;
  const durations = findCookingTimes(sentence, context.rules).filter(
    ({ minMinutes }) => minMinutes >= threshold,
  );
  if (threshold > 0 && durations.length === 0) return;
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
