import type { Tag } from '@domain/diet/tags';
import type { FoodMatch } from '@domain/guide/find-foods';
import type { LineOverride } from '@domain/recipe/overrides';
import { formatList } from '@domain/text/format-text';

import type { AnalyzedLine, RecipeAnalysis } from '../analysis/recipe-analysis';
import { annotateLine } from '../annotate-body';
import { isRestricted, type ConversionContext } from '../conversion-context';
import { detectConflicts } from '../detection/detect-conflicts';
import { listSecondFoods } from './classify-second-food';
import type { LineDecision } from './line-decision';
import {
  createReview,
  replaceWithAlternative,
  replaceWithOption,
  replaceWithOwnText,
  type Outcome,
} from './line-outcomes';
import { getLineRequirements } from './line-requirements';
import { isReadyToUse, selectReadyOption } from './ready-swap';
import { replaceListItems } from './replace-list-items';
import { findOwnAmount, isWorkedIn } from './second-foods';
import { assessOptions, selectOption, type Requirements } from './select-option';
import { getHeadingCaution, isMadeByLaterLines } from './sub-recipe';

interface LineFacts {
  source: AnalyzedLine;
  requirements: Requirements | null;
  conflictTags: Tag[];
  analysis: RecipeAnalysis;
}

/** Returns null when the override no longer applies. */
function applyOverride(
  override: LineOverride,
  { source, requirements, conflictTags }: LineFacts,
  context: ConversionContext,
): Outcome | null {
  switch (override.kind) {
    case 'omit':
      return { fields: { state: 'replaced' } };
    case 'custom':
      return override.text.trim() ? replaceWithOwnText(override.text, source, context) : null;
    case 'keep': {
      const isAccepted = conflictTags.every((tag) => override.acceptedTags.includes(tag));
      if (conflictTags.length === 0 || !isAccepted) return null;
      const caution = `Contains ${formatList(conflictTags)} — you chose to keep it`;
      return { fields: { caution, remainingTags: conflictTags } };
    }
    case 'option': {
      if (!requirements) return null;
      const chosen = assessOptions(requirements, context).find(
        (item) => item.option.id === override.optionId && item.conflictTags.length === 0,
      );
      return chosen ? replaceWithOption(chosen, requirements, source, context) : null;
    }
  }
}

/** A second restricted food is swapped only where it clearly is an ingredient of its own. */
function hasUncoveredFood(source: AnalyzedLine, context: ConversionContext): boolean {
  const { mainMatch } = source.scan;
  const canSwap = (match: FoodMatch): boolean =>
    mainMatch !== null &&
    isRestricted(mainMatch, context) &&
    (findOwnAmount(match, source) !== null || isWorkedIn(match, source)) &&
    selectReadyOption(match, context) !== null;
  const isUncovered = (match: FoodMatch): boolean =>
    isRestricted(match, context) && !canSwap(match);
  return (
    listSecondFoods('compound', source, context).length > 0 ||
    listSecondFoods('added', source, context).some(isUncovered)
  );
}

function resolveConflict(
  { source, requirements, conflictTags, analysis }: LineFacts,
  context: ConversionContext,
): Outcome {
  const conflictText = `Contains ${formatList(conflictTags)}`;
  const list = replaceListItems(source, context);
  if (list) return list;
  if (hasUncoveredFood(source, context)) {
    const reason = `${conflictText}, and it names more than one food. Type your own swap, or put each food on its own line.`;
    return createReview(reason, conflictTags);
  }
  const alternative = replaceWithAlternative(source, conflictTags, context);
  if (alternative) return alternative;
  const { tags = [], possibleTags = [] } = source.scan.mainMatch ?? {};
  // In "margarine or butter" the other choice shows that a brand with the tag is meant too.
  const mainTags = source.scan.alternatives.length > 0 ? [...tags, ...possibleTags] : tags;
  if (!requirements || !mainTags.some((tag) => conflictTags.includes(tag))) {
    return createReview(`${conflictText}, and the guide has no swap for it.`, conflictTags);
  }
  if (requirements.role?.noSubstituteReason) {
    return createReview(`${conflictText}. ${requirements.role.noSubstituteReason}`, conflictTags);
  }
  const selected = selectOption(requirements, context);
  // The guide's recipe would compete with the author's, whose own lines are converted.
  if (
    selected &&
    !isReadyToUse(selected.option) &&
    isMadeByLaterLines(source, conflictTags, analysis)
  ) {
    const reason = `${conflictText} as written. Make it from its own recipe below with the swaps shown there, or choose a swap for this line.`;
    return createReview(reason, conflictTags);
  }
  if (selected) return replaceWithOption(selected, requirements, source, context);
  const reason = `${conflictText}, and every swap in the guide has something else that you avoid.`;
  return createReview(reason, conflictTags);
}

/** Runs one line through detectConflicts, inferRole, selectOption and scaleComponents. */
export function decideLine(
  source: AnalyzedLine,
  storedOverride: LineOverride | undefined,
  analysis: RecipeAnalysis,
  context: ConversionContext,
): LineDecision {
  const { conflictTags, caution: foodCaution } = detectConflicts(
    source.scan,
    context.restrictedTags,
  );
  const caution = foodCaution ?? getHeadingCaution(source, context.restrictedTags);
  const override = storedOverride?.sourceText === source.line.raw ? storedOverride : null;
  const hasConflict = conflictTags.length > 0;
  const requirements = hasConflict || override ? getLineRequirements(source, analysis) : null;
  const facts = { source, requirements, conflictTags, analysis };
  const { fields, swap, swapsByFood }: Outcome =
    (override && applyOverride(override, facts, context)) ??
    (hasConflict ? resolveConflict(facts, context) : { fields: { caution } });
  const isUnrecognized = !source.scan.isRecognized && context.restrictedTags.size > 0;
  const line = { ...annotateLine(source), isUnrecognized, ...fields };
  // The directions of a line in review still name the original food.
  if (line.state === 'review' && hasConflict) line.remainingTags = conflictTags;
  return { source, line, role: requirements?.role ?? null, swap: swap ?? null, swapsByFood };
}
