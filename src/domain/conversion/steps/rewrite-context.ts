import { findFoods } from '@domain/guide/find-foods';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { Food } from '@domain/guide/guide-schema';
import type { FoodSelector } from '@domain/guide/rule-field-schemas';

import type { AnalyzedLine, RecipeAnalysis } from '../analysis/recipe-analysis';
import type { ConversionContext } from '../conversion-context';
import type { LineDecision } from '../lines/line-decision';

export interface RewriteContext extends ConversionContext {
  analysis: RecipeAnalysis;
  decisionsByLine: ReadonlyMap<AnalyzedLine, LineDecision>;
}

export function createRewriteContext(
  analysis: RecipeAnalysis,
  decisions: readonly LineDecision[],
  context: ConversionContext,
): RewriteContext {
  const decisionsByLine = new Map(decisions.map((decision) => [decision.source, decision]));
  return { ...context, analysis, decisionsByLine };
}

export function isFoodSelected(food: Food, selector: FoodSelector, index: GuideIndex): boolean {
  const ingredient = index.ingredientsById.get(food.ingredientId ?? '');
  return Boolean(
    selector.categories?.includes(ingredient?.category ?? '') ||
    selector.roleSets?.includes(ingredient?.roleSet ?? '') ||
    selector.genericTerms?.some((term) => food.genericTerms?.includes(term)),
  );
}

/**
 * Returns the lines that put a selected food into the converted dish, listed or as a replacement.
 */
export function listLinesWithFood(
  selector: FoodSelector,
  { decisionsByLine, index }: RewriteContext,
): LineDecision[] {
  return [...decisionsByLine.values()].filter(({ source, line }) => {
    const matches =
      line.state === 'replaced'
        ? findFoods(line.components[0]?.name ?? '', index)
        : source.scan.matches;
    return matches.some(({ food, tags }) => {
      const isImitation = !food.tags.some((tag) => tags.includes(tag));
      return !isImitation && isFoodSelected(food, selector, index);
    });
  });
}
