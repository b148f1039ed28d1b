import { applyQualifiers } from './apply-qualifiers';
import { completeElisions } from './complete-elisions';
import type { FoodSpan } from './food-span';
import type { GuideIndex } from './guide-index';
import { matchTerms, mergeSpans } from './match-terms';
import { createScanContext, getRangeKey, isSpecialTerm, type ScanContext } from './scan-context';
import { tokenizeText, type Token } from './tokenize';

export interface FoodMatch extends FoodSpan {
  /** The offset in the text. */
  start: number;
  /** Exclusive. */
  end: number;
}

/** Includes the terms that name a food only at the head of an ingredient line: "mince". */
export function findFoodsInContext(context: ScanContext): FoodMatch[] {
  const qualifiedSpans = applyQualifiers(matchTerms(context), context);
  return completeElisions(mergeSpans(qualifiedSpans, context), context).map((span) => ({
    ...span,
    start: context.tokens[span.startIndex]?.start ?? 0,
    end: context.tokens[span.endIndex - 1]?.end ?? 0,
  }));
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
