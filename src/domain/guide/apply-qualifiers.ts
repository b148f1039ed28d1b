import type { Qualifier } from './detection-rules-schema';
import { addTags, subtractTags, weakenTags, type FoodSpan } from './food-span';
import {
  getKeywordBefore,
  getKeywordKind,
  indexByToken,
  isDescriptor,
  isJoined,
  isPreparationWord,
  type ScanContext,
} from './scan-context';

/** The most tokens between a qualifier and its food: "gluten-free 1:1 all-purpose baking flour". */
const MAX_QUALIFIER_DISTANCE = 6;

function applyQualifier(span: FoodSpan, qualifier: Qualifier, context: ScanContext): FoodSpan {
  const qualifiedSpan = weakenTags(
    {
      ...span,
      tags: subtractTags(span.tags, qualifier.cancelsTags),
      possibleTags: subtractTags(span.possibleTags, qualifier.cancelsTags),
    },
    qualifier.weakensTags,
  );
  const substituteTags = subtractTags(span.tags, qualifiedSpan.tags).flatMap(
    (tag) => context.lexicon.substituteTags[tag] ?? [],
  );
  return addTags(qualifiedSpan, qualifier.addsTags, [
    ...qualifier.addsPossibleTags,
    ...subtractTags(substituteTags, qualifier.cancelsTags),
  ]);
}

function isQualifier(context: ScanContext, tokenIndex: number): boolean {
  return getKeywordKind(context, tokenIndex) === 'qualifier';
}

/** A comma ends a noun phrase, except between qualifiers: "gluten-free, dairy-free bread". */
function isInSamePhrase(context: ScanContext, tokenIndex: number): boolean {
  if (isJoined(context, tokenIndex)) return true;
  const hasComma = context.tokens[tokenIndex]?.punctuation === ',';
  return hasComma && isQualifier(context, tokenIndex) && isQualifier(context, tokenIndex - 1);
}

/** True for a word that a qualifier reaches past, as in "vegan and gluten-free sliced bread". */
function isTransparent(context: ScanContext, tokenIndex: number): boolean {
  if (getKeywordKind(context, tokenIndex) !== 'addition') return isDescriptor(context, tokenIndex);
  return isQualifier(context, tokenIndex - 1) && isQualifier(context, tokenIndex + 1);
}

/**
 * Reads leftward from the food across descriptors. A qualifier beyond another food may belong to
 * that food alone ("vegan butter cookies"), so it only puts this one's tags in doubt.
 */
function applyLeadingQualifiers(
  span: FoodSpan,
  spansByToken: readonly (FoodSpan | undefined)[],
  context: ScanContext,
): FoodSpan {
  const minIndex = Math.max(0, span.startIndex - MAX_QUALIFIER_DISTANCE);
  let result = span;
  let hasCrossedFood = false;
  let tokenIndex = span.startIndex - 1;
  while (tokenIndex >= minIndex && isInSamePhrase(context, tokenIndex + 1)) {
    const keyword = context.keywords[tokenIndex];
    if (keyword?.value.kind === 'qualifier' && keyword.value.qualifier.position === 'before') {
      if (getKeywordBefore(context, keyword)?.kind === 'negationBefore') break;
      // In "wheat gluten and dairy-free milk" the qualifier's first word ends another food.
      if ((spansByToken[keyword.startIndex]?.endIndex ?? Infinity) < keyword.endIndex) break;
      const { qualifier } = keyword.value;
      result = hasCrossedFood
        ? addTags(applyQualifier(result, qualifier, context), [], result.tags)
        : { ...applyQualifier(result, qualifier, context), startIndex: keyword.startIndex };
      tokenIndex = keyword.startIndex;
    } else if (!isTransparent(context, tokenIndex)) {
      const crossedSpan = spansByToken[tokenIndex];
      if (!crossedSpan) break;
      hasCrossedFood ||= crossedSpan.endIndex <= span.startIndex;
    }
    tokenIndex -= 1;
  }
  return result;
}

/** True when the text ends at `startIndex`, or has only a note such as ", finely grated" left. */
function isEndOfName(context: ScanContext, startIndex: number): boolean {
  if (isJoined(context, startIndex)) return false;
  let endIndex = startIndex;
  while (isPreparationWord(context, endIndex)) endIndex += 1;
  return endIndex === context.tokens.length;
}

/**
 * Applies "substitute" or "-style" after a food, and a qualifier that ends the name:
 * "pasta (gluten-free)", but not "pasta (gluten-free if needed)".
 */
function applyTrailingQualifier(span: FoodSpan, context: ScanContext): FoodSpan {
  const keyword = context.keywords[span.endIndex];
  if (keyword?.value.kind !== 'qualifier') return span;
  const { qualifier } = keyword.value;
  if (qualifier.position === 'before') {
    const isChoice = context.tokens[span.endIndex]?.punctuation === '/';
    const isUnconditional = !isChoice && isEndOfName(context, keyword.endIndex);
    return isUnconditional ? applyQualifier(span, qualifier, context) : span;
  }
  if (!isJoined(context, span.endIndex)) return span;
  return { ...applyQualifier(span, qualifier, context), endIndex: keyword.endIndex };
}

/** Changes each span's tags as its qualifiers say, and extends its range over them. */
export function applyQualifiers(spans: FoodSpan[], context: ScanContext): FoodSpan[] {
  if (!context.keywords.some((keyword) => keyword?.value.kind === 'qualifier')) return spans;
  const spansByToken = indexByToken(spans);
  return spans.map((span) =>
    applyTrailingQualifier(applyLeadingQualifiers(span, spansByToken, context), context),
  );
}
