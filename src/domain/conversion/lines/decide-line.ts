import type { Tag } from '@domain/diet/tags';
import type { FoodMatch } from '@domain/guide/find-foods';
import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';
import { findAmounts } from '@domain/measurement/find-amounts';
import { findUnit } from '@domain/measurement/units';
import type { LineOverride } from '@domain/recipe/overrides';
import type { Line, LineComponent } from '@domain/recipe/recipe-body';
import { formatList } from '@domain/text/format-text';

import type { AnalyzedLine, RecipeAnalysis } from '../analysis/recipe-analysis';
import { annotateLine } from '../annotate-body';
import { filterRestrictedTags, type ConversionContext } from '../conversion-context';
import { detectConflicts, formatCaution, scanLine } from '../detection/detect-conflicts';
import { carryNotes } from './carry-notes';
import { createOptionSwap, type LineDecision, type Swap } from './line-decision';
import { getLineRequirements } from './line-requirements';
import { getWeighedDensity, listLineAmounts, scaleComponents } from './scale-components';
import {
  assessOptions,
  selectOption,
  type OptionAssessment,
  type Requirements,
} from './select-option';

interface Outcome {
  fields: Partial<Line>;
  swap?: Swap;
}

const NO_MEASUREMENT = { qty: null, qtyMax: null, unit: null };

function createReview(reviewReason: string, remainingTags: Tag[]): Outcome {
  return { fields: { state: 'review', reviewReason, remainingTags } };
}

function isRestricted(match: FoodMatch, context: ConversionContext): boolean {
  return match.tags.some((tag) => context.restrictedTags.has(tag));
}

function findCaution(possibleTags: readonly Tag[], context: ConversionContext): string | null {
  const cautionTags = filterRestrictedTags(possibleTags, context);
  return cautionTags.length > 0 ? formatCaution(cautionTags) : null;
}

/** Keeps the "jam" of "butter and jam" when the butter is replaced. */
function createSecondComponent({ food, start, end }: FoodMatch, { raw }: Line): LineComponent {
  const amount = findAmounts(raw.slice(0, start)).find((match) =>
    /^ (?:of )?$/.test(raw.slice(match.end, start)),
  )?.amount;
  const name = raw.slice(start, end);
  return { ...(amount ?? NO_MEASUREMENT), name, gramsPerCup: getWeighedDensity(food) };
}

function replaceWithOption(
  { option, unsuitableReason }: OptionAssessment,
  { portion }: Requirements,
  source: AnalyzedLine,
  context: ConversionContext,
): Outcome {
  const scaled = scaleComponents(option, portion, context.preferences.units, context.index);
  const keptMatches = source.scan.secondMatches.filter(
    (match) => !isRestricted(match, context) && match.food.ingredientId !== option.ingredientId,
  );
  const components = [
    ...carryNotes(scaled.components, source, context),
    ...keptMatches.map((match) => createSecondComponent(match, source.line)),
  ];
  const possibleTags = [option, ...keptMatches].flatMap((item) => item.possibleTags);
  const caution = findCaution(possibleTags, context);
  return {
    fields: { ...scaled, state: 'replaced', optionId: option.id, components, caution },
    swap: createOptionSwap(option, unsuitableReason),
  };
}

function replaceWithAlternative(source: AnalyzedLine, context: ConversionContext): Outcome | null {
  const alternative = source.scan.alternatives.find(({ match }) => !isRestricted(match, context));
  if (!alternative) return null;
  const { name, match } = alternative;
  const [amount = NO_MEASUREMENT] = listLineAmounts(source.line);
  const component = { ...amount, name, gramsPerCup: getWeighedDensity(match.food) };
  const components = carryNotes([component], source, context);
  return {
    fields: { state: 'replaced', components, caution: findCaution(match.possibleTags, context) },
    swap: { name, option: null, unsuitableReason: null },
  };
}

/** A replacement typed without a quantity takes the line's volume or weight. */
function replaceWithOwnText(
  text: string,
  { line }: AnalyzedLine,
  context: ConversionContext,
): Outcome {
  const ownLine = parseIngredientLine(text);
  const scan = scanLine(ownLine, context.index);
  const { conflictTags, caution } = detectConflicts(scan, context.restrictedTags);
  if (conflictTags.length > 0) {
    const reason = `Your replacement, ${ownLine.raw}, contains ${formatList(conflictTags)}. Choose another.`;
    return createReview(reason, conflictTags);
  }
  const measuredAmounts = listLineAmounts(line).filter(
    ({ unit }) => unit !== null && findUnit(unit)?.kind !== 'count',
  );
  const [amount = NO_MEASUREMENT] = [...listLineAmounts(ownLine), ...measuredAmounts];
  const name = ownLine.name || ownLine.raw;
  const component = {
    ...amount,
    name: ownLine.note ? `${name}, ${ownLine.note}` : name,
    gramsPerCup: getWeighedDensity(scan.mainMatch?.food),
  };
  return {
    fields: { state: 'replaced', components: [component], caution },
    swap: { name, option: null, unsuitableReason: null },
  };
}

interface LineFacts {
  source: AnalyzedLine;
  requirements: Requirements | null;
  conflictTags: Tag[];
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

function resolveConflict(
  { source, requirements, conflictTags }: LineFacts,
  context: ConversionContext,
): Outcome {
  const conflictText = `Contains ${formatList(conflictTags)}`;
  const hasUncoveredFood = source.scan.secondMatches.some(
    (match) => isRestricted(match, context) && match.food !== source.scan.mainMatch?.food,
  );
  if (hasUncoveredFood) {
    const reason = `${conflictText}, and it names more than one food. Type your own swap, or put each food on its own line.`;
    return createReview(reason, conflictTags);
  }
  const alternative = replaceWithAlternative(source, context);
  if (alternative) return alternative;
  const { mainMatch } = source.scan;
  if (!requirements || !mainMatch || !isRestricted(mainMatch, context)) {
    return createReview(`${conflictText}, and the guide has no swap for it.`, conflictTags);
  }
  if (requirements.role?.noSubstituteReason) {
    return createReview(`${conflictText}. ${requirements.role.noSubstituteReason}`, conflictTags);
  }
  const selected = selectOption(requirements, context);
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
  const { conflictTags, caution } = detectConflicts(source.scan, context.restrictedTags);
  const override = storedOverride?.sourceText === source.line.raw ? storedOverride : null;
  const hasConflict = conflictTags.length > 0;
  const requirements = hasConflict || override ? getLineRequirements(source, analysis) : null;
  const facts = { source, requirements, conflictTags };
  const { fields, swap }: Outcome =
    (override && applyOverride(override, facts, context)) ??
    (hasConflict ? resolveConflict(facts, context) : { fields: { caution } });
  const isUnrecognized = !source.scan.isRecognized && context.restrictedTags.size > 0;
  const line = { ...annotateLine(source), isUnrecognized, ...fields };
  // The directions of a line in review still name the original food.
  if (line.state === 'review' && hasConflict) line.remainingTags = conflictTags;
  return { source, line, role: requirements?.role ?? null, swap: swap ?? null };
}
