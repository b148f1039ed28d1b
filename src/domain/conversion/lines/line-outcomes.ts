import type { Tag } from '@domain/diet/tags';
import type { Role } from '@domain/guide/conversion-rules-schema';
import type { FoodMatch } from '@domain/guide/find-foods';
import type { Food, SubstitutionOption } from '@domain/guide/guide-schema';
import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';
import { roundAmount } from '@domain/measurement/round-amount';
import type { Line, LineComponent } from '@domain/recipe/recipe-body';
import { formatList } from '@domain/text/format-text';

import type { AnalyzedLine } from '../analysis/recipe-analysis';
import { findCaution, type ConversionContext } from '../conversion-context';
import { detectConflicts, scanLine } from '../detection/detect-conflicts';
import { carryNotes } from './carry-notes';
import { listSecondFoods } from './classify-second-food';
import { createOptionSwap, type Swap } from './line-decision';
import {
  getLineDensity,
  getWeighedDensity,
  isMeasurable,
  isMeasure,
  listLineAmounts,
  sortAmounts,
} from './portion';
import { describeQualifiedProduct } from './qualify-product';
import { selectReadyOption } from './ready-swap';
import { scaleComponents, type ScaledComponents } from './scale-components';
import { findOwnAmount } from './second-foods';
import type { OptionAssessment, Requirements } from './select-option';

export interface Outcome {
  fields: Partial<Line>;
  swap?: Swap;
  swapsByFood?: ReadonlyMap<Food, Swap>;
}

interface AddedFood {
  match: FoodMatch;
  /** Null for a permitted food. */
  option: SubstitutionOption | null;
  component: LineComponent;
}

export const NO_MEASUREMENT = { qty: null, qtyMax: null, unit: null };

export function createReview(reviewReason: string, remainingTags: Tag[]): Outcome {
  return { fields: { state: 'review', reviewReason, remainingTags } };
}

export function isRestricted(match: FoodMatch, context: ConversionContext): boolean {
  return match.tags.some((tag) => context.restrictedTags.has(tag));
}

/** Lists the "jam" of "butter and jam", or `option` in its place. */
function createSecondComponent(
  match: FoodMatch,
  option: SubstitutionOption | null,
  source: AnalyzedLine,
  { preferences, index }: ConversionContext,
): LineComponent {
  const amount = findOwnAmount(match, source);
  const name = option?.components[0]?.name ?? source.line.raw.slice(match.start, match.end);
  const component = {
    ...(amount ?? NO_MEASUREMENT),
    name,
    gramsPerCup: getWeighedDensity(match.food),
  };
  if (!option || !amount) return component;
  const portion = { amounts: [amount], food: match.food, name };
  const { components, basisLabel } = scaleComponents(option, portion, preferences.units, index);
  return (basisLabel === null && components[0]) || component;
}

/** Lists the line's other foods. A restricted one is replaced, or left out when nothing fits. */
function convertAddedFoods(source: AnalyzedLine, context: ConversionContext): AddedFood[] {
  return listSecondFoods('added', source, context).flatMap((match) => {
    const option = isRestricted(match, context) ? selectReadyOption(match, context) : null;
    if (isRestricted(match, context) && !option) return [];
    return { match, option, component: createSecondComponent(match, option, source, context) };
  });
}

function describeComponents(
  { components, basisLabel }: ScaledComponents,
  { qualifier }: SubstitutionOption,
  usage: { source: AnalyzedLine; role: Role | null },
  context: ConversionContext,
): LineComponent[] {
  // The author's words need not agree with the guide's count: "1 baguette slices".
  const isGuideCount = basisLabel !== null && components[0]?.unit === null;
  const name =
    qualifier && !isGuideCount && describeQualifiedProduct(usage.source, qualifier, context);
  return name
    ? components.map((component) => ({ ...component, name }))
    : carryNotes(components, usage, context);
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
    // With a second food, a note may be about either.
    ...(addedFoods.length > 0
      ? scaled.components
      : describeComponents(scaled, option, { source, role }, context)),
    ...addedFoods.map(({ component }) => component),
  ];
  const foods = [option, ...addedFoods.map((added) => added.option ?? added.match)];
  const caution = findCaution(
    foods.flatMap(({ possibleTags }) => possibleTags),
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
  const components = carryNotes([component], { source, role: null }, context);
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
