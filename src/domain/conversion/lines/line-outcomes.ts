import type { Tag } from '@domain/diet/tags';
import type { Food } from '@domain/guide/guide-schema';
import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';
import { roundAmount } from '@domain/measurement/round-amount';
import type { Line } from '@domain/recipe/recipe-body';
import { formatList } from '@domain/text/format-text';

import type { AnalyzedLine } from '../analysis/recipe-analysis';
import { findCaution, isRestricted, type ConversionContext } from '../conversion-context';
import { detectConflicts, scanLine } from '../detection/detect-conflicts';
import { carryNotes } from './carry-notes';
import { convertAddedFoods } from './convert-added-foods';
import { describeComponents } from './describe-components';
import { createOptionSwap, type Swap } from './line-decision';
import {
  getLineDensity,
  getWeighedDensity,
  isMeasurable,
  isMeasure,
  listLineAmounts,
  NO_MEASUREMENT,
  sortAmounts,
} from './portion';
import { listProductCautionTags } from './product-tags';
import { scaleComponents } from './scale-components';
import type { OptionAssessment, Requirements } from './select-option';

export interface Outcome {
  fields: Partial<Line>;
  swap?: Swap;
  swapsByFood?: ReadonlyMap<Food, Swap>;
}

export function createReview(reviewReason: string, remainingTags: Tag[]): Outcome {
  return { fields: { state: 'review', reviewReason, remainingTags } };
}

export function replaceWithOption(
  { option, unsuitableReason }: OptionAssessment,
  { portion, role }: Requirements,
  source: AnalyzedLine,
  context: ConversionContext,
): Outcome {
  const scaled = scaleComponents(option, portion, context.preferences.units, context.index);
  const addedFoods = convertAddedFoods(source, context);
  const components = [
    ...describeComponents(scaled, option, { source, role }, context),
    ...addedFoods.map(({ component }) => component),
  ];
  const foods = [option, ...addedFoods.map((added) => added.option ?? added.match)];
  const productTags = option.qualifier
    ? listProductCautionTags(components[0]?.name ?? '', option.qualifier, source, context)
    : [];
  const caution = findCaution(
    [...foods.flatMap(({ possibleTags }) => possibleTags), ...productTags],
    context,
  );
  const addedSwaps = addedFoods.flatMap((added) =>
    added.option ? [[added.match.food, createOptionSwap(added.option, null)] as const] : [],
  );
  return {
    fields: { ...scaled, state: 'replaced', optionId: option.id, components, caution },
    swap: createOptionSwap(option, unsuitableReason),
    swapsByFood: new Map(addedSwaps),
  };
}

export function replaceWithAlternative(
  source: AnalyzedLine,
  conflictTags: readonly Tag[],
  context: ConversionContext,
): Outcome | null {
  // "Butter or margarine" offers no way out of dairy, so a guide option is better.
  const lineTags = source.ingredient ? conflictTags : [];
  const alternative = source.scan.alternatives.find(
    ({ match }) =>
      !isRestricted(match, context) && !match.possibleTags.some((tag) => lineTags.includes(tag)),
  );
  if (!alternative) return null;
  const { name, match } = alternative;
  const { units } = context.preferences;
  const [lineAmount] = sortAmounts(listLineAmounts(source.line), units);
  const amount =
    lineAmount && !isMeasurable(lineAmount) ? roundAmount(lineAmount, units) : lineAmount;
  const component = {
    ...(amount ?? NO_MEASUREMENT),
    name,
    gramsPerCup: getWeighedDensity(match.food),
  };
  const components = [carryNotes(component, { source, role: null }, context)];
  return {
    fields: { state: 'replaced', components, caution: findCaution(match.possibleTags, context) },
    swap: { name, option: null, unsuitableReason: null },
  };
}

/** A replacement typed without a quantity takes the line's volume or weight. */
export function replaceWithOwnText(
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
  const measuredAmounts = listLineAmounts(line).filter(({ unit }) => isMeasure(unit));
  const [amount = NO_MEASUREMENT] = [...listLineAmounts(ownLine), ...measuredAmounts];
  const name = ownLine.name || ownLine.raw;
  const component = {
    ...amount,
    name: ownLine.note ? `${name}, ${ownLine.note}` : name,
    gramsPerCup: getLineDensity(ownLine, scan.mainMatch?.food),
  };
  return {
    fields: { state: 'replaced', components: [component], caution },
    swap: { name, option: null, unsuitableReason: null },
  };
}
