import { addTags, createFoodSpan, subtractTags, weakenTags, type FoodSpan } from './food-span';
import { findPhrases, matchPhrase, type TokenRange } from './phrase-trie';
import {
  getKeywordBefore,
  getKeywordKind,
  isJoined,
  isOneWord,
  isPreparationWord,
  isSpecialTerm,
  type ScanContext,
} from './scan-context';

const MAX_SUSPENDED_WORD_COUNT = 8;

/** True for the "sugar" of "sugar-free" and the "soy" of "soy-, egg- and nut-free". */
function isNegated({ endIndex }: FoodSpan, context: ScanContext): boolean {
  const { tokens } = context;
  const isNegation = (tokenIndex: number): boolean =>
    isJoined(context, tokenIndex) &&
    matchPhrase(tokens, tokenIndex, context.lexicon.keywordTrie)?.value.kind === 'negationAfter';
  const hasHyphenBefore = (tokenIndex: number): boolean =>
    tokens[tokenIndex]?.punctuation.startsWith('-') ?? false;
  if (!hasHyphenBefore(endIndex)) return isNegation(endIndex);
  const maxIndex = endIndex + MAX_SUSPENDED_WORD_COUNT;
  let conjunctionIndex = endIndex;
  while (conjunctionIndex < maxIndex && hasHyphenBefore(conjunctionIndex + 1)) {
    conjunctionIndex += 1;
  }
  return (
    getKeywordKind(context, conjunctionIndex) === 'addition' && isNegation(conjunctionIndex + 2)
  );
}

/** True for the "butter" of "butter knife". */
function isInsideKeyword(span: FoodSpan, context: ScanContext): boolean {
  const keyword = context.keywords[span.startIndex];
  if (!keyword || keyword.endIndex < span.endIndex) return false;
  return keyword.endIndex - keyword.startIndex > span.endIndex - span.startIndex;
}

/** True for "crisp", "rose" and "Frank's", which have the keys of "crisps", "rosé" and "franks". */
function isHomograph(span: FoodSpan, context: ScanContext): boolean {
  const token = context.tokens[span.startIndex];
  if (!token || !isOneWord(span)) return false;
  if (isSpecialTerm(context, 'nonPossessive', token.key)) return /\Ws$/i.test(token.word);
  if (!isSpecialTerm(context, 'exact', token.key)) return false;
  return !span.food.terms.includes(token.word.toLowerCase().normalize());
}

/** True when a negation covers only a term's first word: "non-vegan butter", "non-salted butter". */
function hasNegatedModifier(range: TokenRange, context: ScanContext): boolean {
  if (isOneWord(range) || getKeywordBefore(context, range)?.kind !== 'negationBefore') return false;
  return (
    getKeywordKind(context, range.startIndex) === 'qualifier' ||
    isPreparationWord(context, range.startIndex)
  );
}

/** Returns each term that is not part of a longer one. Two of them may share words. */
export function matchTerms(context: ScanContext): FoodSpan[] {
  const {
    tokens,
    lexicon: { foodTrie },
  } = context;
  const spans: FoodSpan[] = [];
  let coveredEndIndex = 0;
  for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex += 1) {
    if (!foodTrie.has(tokens[tokenIndex]?.key ?? '')) continue;
    const match = matchPhrase(tokens, tokenIndex, foodTrie);
    if (!match || match.endIndex <= coveredEndIndex || hasNegatedModifier(match, context)) continue;
    coveredEndIndex = match.endIndex;
    const span = createFoodSpan(match.value, tokenIndex, match.endIndex);
    const isMasked =
      isNegated(span, context) || isInsideKeyword(span, context) || isHomograph(span, context);
    if (!isMasked) spans.push(span);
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

export function canHaveCuts({ food }: FoodSpan, context: ScanContext): boolean {
  return food.tags.some((tag) => context.lexicon.cutOwnerTags.includes(tag));
}

/** Extends an animal over the cuts after it, so that "marlin loin steak" has no beef steak. */
function includeCuts(
  span: FoodSpan,
  nextSpan: FoodSpan | undefined,
  context: ScanContext,
): FoodSpan {
  if (!canHaveCuts(span, context)) return span;
  const maxIndex = nextSpan && !isOneWord(nextSpan) ? nextSpan.startIndex : context.tokens.length;
  let { endIndex } = span;
  while (
    endIndex < maxIndex &&
    getKeywordKind(context, endIndex) === 'cut' &&
    isJoined(context, endIndex)
  ) {
    endIndex += 1;
  }
  return { ...span, endIndex };
}

/** Merges the spans that name one food together. The result has no overlaps. */
export function mergeSpans(spans: readonly FoodSpan[], context: ScanContext): FoodSpan[] {
  const mergedSpans: FoodSpan[] = [];
  spans.forEach((span, spanIndex) => {
    if (span.endIndex <= (mergedSpans.at(-1)?.endIndex ?? 0)) return;
    let mergedSpan = span;
    let previousSpan = mergedSpans.at(-1);
    while (previousSpan && mergedSpan.startIndex < previousSpan.endIndex) {
      mergedSpan = mergeOverlap(previousSpan, mergedSpan, context);
      mergedSpans.pop();
      previousSpan = mergedSpans.at(-1);
    }
    mergedSpans.push(includeCuts(mergedSpan, spans[spanIndex + 1], context));
  });
  return mergedSpans;
}
