import { addTags, createFoodSpan, type FoodSpan } from './food-span';
import type { Food } from './guide-schema';
import type { TokenRange } from './phrase-trie';
import { getRangeKey, indexByToken, isJoined, type ScanContext } from './scan-context';

type SpansByToken = readonly (FoodSpan | undefined)[];

const MAX_MODIFIER_LENGTH = 3;
const MAX_PHRASE_LENGTH = 6;

/** Returns the food that `modifier` names with the longest possible ending of `phrase`. */
export function findCompletedFood(
  modifier: TokenRange,
  phrase: TokenRange,
  context: ScanContext,
): Food | null {
  const { foodTrie, unelidedTermKeys } = context.lexicon;
  const modifierKey = getRangeKey(context, modifier);
  const isPlainVariety =
    modifier.endIndex - modifier.startIndex === 1 &&
    context.keywords[modifier.startIndex]?.value.kind === 'plainVariety';
  for (let startIndex = phrase.startIndex + 1; startIndex < phrase.endIndex; startIndex += 1) {
    const endingKey = getRangeKey(context, { startIndex, endIndex: phrase.endIndex });
    const key = isPlainVariety ? endingKey : `${modifierKey} ${endingKey}`;
    const food = foodTrie.get(key);
    if (food && !unelidedTermKeys.has(key)) return food;
  }
  return null;
}

/** Returns the descriptors and foods from `startIndex` to the end of their last food. */
function readFoodPhrase(
  startIndex: number,
  spansByToken: SpansByToken,
  context: ScanContext,
): TokenRange {
  let endIndex = startIndex;
  for (let tokenIndex = startIndex; tokenIndex < startIndex + MAX_PHRASE_LENGTH; tokenIndex += 1) {
    if (tokenIndex > startIndex && !isJoined(context, tokenIndex)) break;
    if (spansByToken[tokenIndex]) endIndex = tokenIndex + 1;
    else if (context.keywords[tokenIndex]?.value.kind !== 'descriptor') break;
  }
  return { startIndex, endIndex };
}

/**
 * Completes the modifier that ends at `endIndex`. Its literal reading stays possible, because
 * "sherry or wine vinegar" may mean sherry.
 */
function completeModifier(
  endIndex: number,
  phrase: TokenRange,
  spansByToken: SpansByToken,
  context: ScanContext,
): FoodSpan | null {
  const literalSpan = spansByToken[endIndex - 1];
  const minIndex = Math.max(0, endIndex - MAX_MODIFIER_LENGTH);
  let span: FoodSpan | null = null;
  for (let startIndex = endIndex - 1; startIndex >= minIndex; startIndex -= 1) {
    const coveringSpan = spansByToken[startIndex];
    const isAtBoundary = (coveringSpan?.startIndex ?? startIndex) === startIndex;
    const food = isAtBoundary && findCompletedFood({ startIndex, endIndex }, phrase, context);
    if (food) span = createFoodSpan(food, startIndex, endIndex);
    if (!isJoined(context, startIndex)) break;
  }
  return span && literalSpan ? addTags(span, [], literalSpan.tags) : span;
}

/** Returns the tokens of the "or" at `tokenIndex`, or an empty range for a slash before it. */
function findConjunction(tokenIndex: number, context: ScanContext): TokenRange | null {
  const keyword = context.keywords[tokenIndex];
  if (keyword?.value.kind === 'alternative' && keyword.startIndex === tokenIndex) return keyword;
  const hasSlash = context.tokens[tokenIndex]?.punctuation === '/';
  return hasSlash ? { startIndex: tokenIndex, endIndex: tokenIndex } : null;
}

/** Completes each item of the list before `conjunction`: "almond, oat or soy milk". */
function completeList(
  conjunction: TokenRange,
  spansByToken: SpansByToken,
  context: ScanContext,
): FoodSpan[] {
  const phrase = readFoodPhrase(conjunction.endIndex, spansByToken, context);
  const spans: FoodSpan[] = [];
  let span = completeModifier(conjunction.startIndex, phrase, spansByToken, context);
  while (span) {
    spans.push(span);
    if (context.tokens[span.startIndex]?.punctuation !== ',') break;
    span = completeModifier(span.startIndex, phrase, spansByToken, context);
  }
  // "Salted or unsalted butter" names one food once.
  const lastSpan = spansByToken[phrase.endIndex - 1];
  return spans.filter(
    ({ food, tags, endIndex }) =>
      spansByToken[endIndex - 1] || food !== lastSpan?.food || tags.length > lastSpan.tags.length,
  );
}

/** Reads the "chicken" of "chicken or vegetable stock" as chicken stock. */
export function completeElisions(spans: FoodSpan[], context: ScanContext): FoodSpan[] {
  const conjunctions: TokenRange[] = [];
  for (let tokenIndex = 1; tokenIndex < context.tokens.length; tokenIndex += 1) {
    const conjunction = findConjunction(tokenIndex, context);
    if (conjunction) conjunctions.push(conjunction);
  }
  if (conjunctions.length === 0) return spans;
  const spansByToken = indexByToken(spans);
  const completedSpans = conjunctions
    .flatMap((conjunction) => completeList(conjunction, spansByToken, context))
    .sort((first, second) => first.startIndex - second.startIndex);
  const completedSpansByToken = indexByToken(completedSpans);
  return spans
    .filter((span) => !completedSpansByToken[span.startIndex])
    .concat(completedSpans)
    .sort((first, second) => first.startIndex - second.startIndex);
}
