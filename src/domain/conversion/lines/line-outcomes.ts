import type { Tag } from '@domain/diet/tags';
import type { FoodMatch } from '@domain/guide/find-foods';
import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';
import type { Line, LineComponent } from '@domain/recipe/recipe-body';
import { formatList } from '@domain/text/format-text';

import type { AnalyzedLine } from '../analysis/recipe-analysis';
import { findCaution, type ConversionContext } from '../conversion-context';
import { detectConflicts, scanLine } from '../detection/detect-conflicts';
import { carryNotes } from './carry-notes';
import { createOptionSwap, type Swap } from './line-decision';
import {
  getLineDensity,
  getWeighedDensity,
  isMeasure,
  listLineAmounts,
  sortAmounts,
} from './portion';
import { describeQualifiedProduct } from './qualify-product';
import { scaleComponents } from './scale-components';
import { findOwnAmount, isRemark } from './second-foods';
import type { OptionAssessment, Requirements } from './select-option';

export interface Outcome {
  fields: Partial<Line>;
  swap?: Swap;
}

const NO_MEASUREMENT = { qty: null, qtyMax: null, unit: null };

export function createReview(reviewReason: string, remainingTags: Tag[]): Outcome {
  return { fields: { state: 'review', reviewReason, remainingTags } };
}

export function isRestricted(match: FoodMatch, context: ConversionContext): boolean {
  return match.tags.some((tag) => context.restrictedTags.has(tag));
}

/** Keeps the "jam" of "butter and jam" when the butter is replaced. */
function createSecondComponent(match: FoodMatch, source: AnalyzedLine): LineComponent {
  return {
    ...(findOwnAmount(match, source) ?? NO_MEASUREMENT),
    name: source.line.raw.slice(match.start, match.end),
    gramsPerCup: getWeighedDensity(match.food),
  };
}

export function replaceWithOption(
  { option, unsuitableReason }: OptionAssessment,
  { portion, role }: Requirements,
  source: AnalyzedLine,
  context: ConversionContext,
): Outcome {
  const scaled = scaleComponents(option, portion, context.preferences.units, context.index);
  const keptMatches = source.scan.secondMatches.filter(
    (match) =>
      !isRestricted(match, context) &&
      match.food.ingredientId !== option.ingredientId &&
      !isRemark(match, source),
  );
  const productName =
    option.qualifier && describeQualifiedProduct(source, option.qualifier, context);
  const components = [
    ...(productName
      ? scaled.components.map((component) => ({ ...component, name: productName }))
      : carryNotes(scaled.components, { source, role }, context)),
    ...keptMatches.map((match) => createSecondComponent(match, source)),
  ];
  const possibleTags = [option, ...keptMatches].flatMap((item) => item.possibleTags);
  const caution = findCaution(possibleTags, context);
  return {
    fields: { ...scaled, state: 'replaced', optionId: option.id, components, caution },
    swap: createOptionSwap(option, unsuitableReason),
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
  const [amount = NO_MEASUREMENT] = sortAmounts(
    listLineAmounts(source.line),
    context.preferences.units,
  );
  const component = { ...amount, name, gramsPerCup: getWeighedDensity(match.food) };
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
