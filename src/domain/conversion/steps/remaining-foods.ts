import { findFoods, type FoodMatch } from '@domain/guide/find-foods';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { Food } from '@domain/guide/guide-schema';
import type { FoodSelector } from '@domain/guide/rule-field-schemas';
import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';

import { getFirstUseIndex } from '../analysis/analyze-recipe';
import type { Sentence } from '../analysis/recipe-analysis';
import { scanLine } from '../detection/detect-conflicts';
import type { LineDecision } from '../lines/line-decision';
import type { RewriteContext } from './rewrite-context';

export function isFoodSelected(food: Food, selector: FoodSelector, index: GuideIndex): boolean {
  const ingredient = index.ingredientsById.get(food.ingredientId ?? '');
  return Boolean(
    selector.categories?.includes(ingredient?.category ?? '') ||
    selector.roleSets?.includes(ingredient?.roleSet ?? '') ||
    selector.genericTerms?.some((term) => food.genericTerms?.includes(term)),
  );
}

/** False for an imitation: "vegan sausage". */
export function isRealFood(match: FoodMatch, selector: FoodSelector, index: GuideIndex): boolean {
  const { food, tags } = match;
  return food.tags.some((tag) => tags.includes(tag)) && isFoodSelected(food, selector, index);
}

/** True for a replacement outside the guide with every tag of the original: duck eggs for eggs. */
export function hasOriginalTags({ swap, source }: LineDecision, index: GuideIndex): boolean {
  const originalTags = source.scan.mainMatch?.tags ?? [];
  if (!swap || swap.option || originalTags.length === 0) return false;
  return findFoods(swap.name, index).some(({ tags }) =>
    originalTags.every((tag) => tags.includes(tag)),
  );
}

function hasUnknownReplacement({ swap }: LineDecision, index: GuideIndex): boolean {
  return !!swap && !swap.option && !scanLine(parseIngredientLine(swap.name), index).isRecognized;
}

/** A replacement that may be of the original's kind counts as the original too. */
function listFinalFoods(decision: LineDecision, index: GuideIndex): readonly FoodMatch[] {
  const { line, source } = decision;
  if (line.state !== 'replaced') return source.scan.matches;
  const matches = findFoods(line.components[0]?.name ?? '', index);
  return hasOriginalTags(decision, index) || hasUnknownReplacement(decision, index)
    ? [...matches, ...source.scan.matches]
    : matches;
}

function hasFood(decision: LineDecision, selector: FoodSelector, index: GuideIndex): boolean {
  return listFinalFoods(decision, index).some((match) => isRealFood(match, selector, index));
}

/** Returns the lines that put a selected food into the dish, as listed or as a replacement. */
export function listLinesWithFood(
  selector: FoodSelector,
  { decisionsByLine, index }: RewriteContext,
): LineDecision[] {
  return [...decisionsByLine.values()].filter((decision) => hasFood(decision, selector, index));
}

/** True when one of the guide's `rawFoods` has gone into the dish by the step of `sentence`. */
export function isRawFoodCooked(sentence: Sentence, context: RewriteContext): boolean {
  return listLinesWithFood(context.index.guide.conversion.rawFoods, context).some(
    ({ source }) => getFirstUseIndex(source) <= sentence.stepIndex,
  );
}

/** True when `sentence` mentions a line that is still one of the guide's `rawFoods`. */
export function isRawFoodMentioned(
  { mentions }: Sentence,
  { decisionsByLine, index }: RewriteContext,
): boolean {
  return mentions
    .flatMap(({ lines }) => lines.flatMap((line) => decisionsByLine.get(line) ?? []))
    .some((decision) => hasFood(decision, index.guide.conversion.rawFoods, index));
}
