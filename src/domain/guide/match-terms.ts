import { addTags, createFoodSpan, subtractTags, weakenTags, type FoodSpan } from './food-span';
import { findPhrases, matchPhrase } from './phrase-trie';
import { getRangeKey, isJoined, type ScanContext } from './scan-context';

/** True for a food word inside a longer keyword ("butter knife") or before "free" or "sized". */
function isMasked(span: FoodSpan, context: ScanContext): boolean {
  const nextKeyword = context.keywords[span.endIndex];
  if (nextKeyword?.value.kind === 'negationAfter' && isJoined(context, span.endIndex)) return true;
  const keyword = context.keywords[span.startIndex];
  if (!keyword || keyword.endIndex < span.endIndex) return false;
  return keyword.endIndex - keyword.startIndex > span.endIndex - span.startIndex;
}

/** Returns each term that is not part of a longer one. Two of them may share words. */
export function matchTerms(context: ScanContext): FoodSpan[] {
  const spans: FoodSpan[] = [];
  let coveredEndIndex = 0;
  for (let tokenIndex = 0; tokenIndex < context.tokens.length; tokenIndex += 1) {
    const match = matchPhrase(context.tokens, tokenIndex, context.lexicon.foodTrie);
    if (!match || match.endIndex <= coveredEndIndex) continue;
    coveredEndIndex = match.endIndex;
    const span = createFoodSpan(match.value, tokenIndex, match.endIndex);
    if (!isMasked(span, context)) spans.push(span);
  }
  return spans;
}

/**
 * Joins two terms that share words into the second one's food. Where one term shows that the
 * shared words lack their usual tag, the other's is in doubt: "smoked oyster mushrooms" has no
 * shellfish, and "coconut milk chocolate" only possibly has dairy.
 */
function mergeOverlap(modifier: FoodSpan, head: FoodSpan, context: ScanContext): FoodSpan {
  const sharedTokens = context.tokens.slice(head.startIndex, modifier.endIndex);
  const usualTags = findPhrases(sharedTokens, context.lexicon.foodTrie).flatMap(
    (match) => match.value.tags,
  );
  const modifierTags = subtractTags(modifier.tags, subtractTags(usualTags, head.tags));
  const doubtedHead = weakenTags(head, subtractTags(usualTags, modifier.tags));
  const startIndex = Math.min(modifier.startIndex, head.startIndex);
  return addTags({ ...doubtedHead, startIndex }, modifierTags, modifier.possibleTags);
}

/** True when `part` is an ambiguous term that names a cut of `owner`: the "steak" of marlin. */
export function isPartOf(part: FoodSpan, owner: FoodSpan, context: ScanContext): boolean {
  const ownerTags = context.lexicon.ownerTagsByAmbiguousKey.get(getRangeKey(context, part)) ?? [];
  return ownerTags.some((tag) => owner.food.tags.includes(tag));
}

function mergePair(first: FoodSpan, second: FoodSpan, context: ScanContext): FoodSpan | null {
  if (second.startIndex < first.endIndex) return mergeOverlap(first, second, context);
  const isAdjacent = second.startIndex === first.endIndex && isJoined(context, second.startIndex);
  return isAdjacent && isPartOf(second, first, context)
    ? { ...first, endIndex: second.endIndex }
    : null;
}

/** Merges the spans that name one food together. The result has no overlaps. */
export function mergeSpans(spans: readonly FoodSpan[], context: ScanContext): FoodSpan[] {
  const mergedSpans: FoodSpan[] = [];
  spans.forEach((span) => {
    const previousSpan = mergedSpans.at(-1);
    const mergedSpan = previousSpan && mergePair(previousSpan, span, context);
    if (mergedSpan) mergedSpans.pop();
    mergedSpans.push(mergedSpan ?? span);
  });
  return mergedSpans;
}
