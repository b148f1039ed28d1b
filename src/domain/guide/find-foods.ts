import { applyQualifiers } from './apply-qualifiers';
import { completeElisions } from './complete-elisions';
import { createFoodSpan, weakenTags, type FoodSpan } from './food-span';
import type { GuideIndex } from './guide-index';
import type { Food } from './guide-schema';
import { matchTerms, mergeSpans } from './match-terms';
import type { TokenRange } from './phrase-trie';
import { createScanContext, getRangeKey, isSpecialTerm, type ScanContext } from './scan-context';
import { tokenizeText, type Token } from './tokenize';

export interface FoodMatch extends FoodSpan {
  /** The offset in the text. */
  start: number;
  /** Exclusive. */
  end: number;
}

function createFoodMatch(span: FoodSpan, { tokens }: ScanContext): FoodMatch {
  const { food, startIndex, endIndex, tags, possibleTags } = span;
  const start = tokens[startIndex]?.start ?? 0;
  const end = tokens[endIndex - 1]?.end ?? 0;
  return { food, startIndex, endIndex, tags, possibleTags, start, end };
}

/** Returns a match for words that may mean `food`, so that none of its tags is certain. */
export function createDoubtfulMatch(
  food: Food,
  range: TokenRange,
  context: ScanContext,
): FoodMatch {
  const span = createFoodSpan(food, range.startIndex, range.endIndex);
  return createFoodMatch(weakenTags(span, food.tags), context);
}

/** Includes the terms that name a food only at the head of an ingredient line: "mince". */
export function findFoodsInContext(context: ScanContext): FoodMatch[] {
  const qualifiedSpans = applyQualifiers(matchTerms(context), context);
  const spans = completeElisions(mergeSpans(qualifiedSpans, context), context);
  return spans.map((span) => createFoodMatch(span, context));
}

export function findFoodsInTokens(tokens: readonly Token[], index: GuideIndex): FoodMatch[] {
  const context = createScanContext(tokens, index);
  return findFoodsInContext(context).filter(
    (match) => !isSpecialTerm(context, 'headOnly', getRangeKey(context, match)),
  );
}

/**
 * Returns the foods that `text` names, in order and without overlaps. A match includes the
 * qualifiers that adjoin it, and its tags reflect them.
 */
export function findFoods(text: string, index: GuideIndex): FoodMatch[] {
  return findFoodsInTokens(tokenizeText(text), index);
}
