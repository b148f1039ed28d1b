import { addTags, createFoodSpan, type FoodSpan } from './food-span';
import type { Food } from './guide-schema';
import type { TokenRange } from './phrase-trie';
import {
  getKeywordKind,
  getRangeKey,
  indexByToken,
  isDescriptor,
  isJoined,
  isOneWord,
  isSpecialTerm,
  type ScanContext,
} from './scan-context';

/** The span that covers each token index. Completing an elision overwrites its entries. */
type SpansByToken = (FoodSpan | undefined)[];

const MAX_MODIFIER_LENGTH = 3;
const MAX_PHRASE_LENGTH = 6;
const MAX_ITEM_COUNT = 8;

/** True when `modifier` means the plain food: "regular or oat milk", "seeded or vegan buns". */
function isPlainVariety(modifier: TokenRange, phrase: TokenRange, context: ScanContext): boolean {
  if (!isOneWord(modifier)) return false;
  if (getKeywordKind(context, modifier.startIndex) === 'plainVariety') return true;
  return (
    getKeywordKind(context, phrase.startIndex) === 'qualifier' &&
    isJoined(context, modifier.endIndex) &&
    isDescriptor(context, modifier.startIndex)
  );
}

/** Returns the food that `modifier` names with the longest possible ending of `phrase`. */
export function findCompletedFood(
  modifier: TokenRange,
  phrase: TokenRange,
  context: ScanContext,
): Food | null {
  const modifierKey = getRangeKey(context, modifier);
  // "Egg or egg replacer" repeats the word, so it does not abbreviate anything.
  if (` ${getRangeKey(context, phrase)} `.includes(` ${modifierKey} `)) return null;
  for (let startIndex = phrase.startIndex + 1; startIndex < phrase.endIndex; startIndex += 1) {
    const endingKey = getRangeKey(context, { startIndex, endIndex: phrase.endIndex });
    const key = isPlainVariety(modifier, phrase, context)
      ? endingKey
      : `${modifierKey} ${endingKey}`;
    const food = context.lexicon.foodTrie.get(key);
    if (food && !isSpecialTerm(context, 'unelided', key)) return food;
  }
  return null;
}

/** True for a brand or an origin: "turkey or Lithuanian kielbasa". */
function isProperNoun({ tokens }: ScanContext, tokenIndex: number): boolean {
  return (
    /^[A-Z][a-z]/.test(tokens[tokenIndex]?.word ?? '') && tokens[tokenIndex - 1]?.word === 'or'
  );
}

/** Returns the descriptors and foods from `startIndex` to the end of their last food. */
function readFoodPhrase(startIndex: number, spans: SpansByToken, context: ScanContext): TokenRange {
  let endIndex = startIndex;
  for (let tokenIndex = startIndex; tokenIndex < startIndex + MAX_PHRASE_LENGTH; tokenIndex += 1) {
    if (tokenIndex > startIndex && !isJoined(context, tokenIndex)) break;
    if (spans[tokenIndex]) endIndex = tokenIndex + 1;
    else if (!isDescriptor(context, tokenIndex) && !isProperNoun(context, tokenIndex)) break;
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
  spans: SpansByToken,
  context: ScanContext,
): FoodSpan | null {
  const literalSpan = spans[endIndex - 1];
  const minIndex = Math.max(0, endIndex - MAX_MODIFIER_LENGTH);
  let span: FoodSpan | null = null;
  for (let startIndex = endIndex - 1; startIndex >= minIndex; startIndex -= 1) {
    const isAtBoundary = (spans[startIndex]?.startIndex ?? startIndex) === startIndex;
    const food = isAtBoundary && findCompletedFood({ startIndex, endIndex }, phrase, context);
    if (food) span = createFoodSpan(food, startIndex, endIndex);
    if (!isJoined(context, startIndex)) break;
  }
  return span && literalSpan ? addTags(span, [], literalSpan.tags) : span;
}

function setSpan(spans: SpansByToken, span: FoodSpan): void {
  spans.fill(span, span.startIndex, span.endIndex);
}

/**
 * Completes each item of the list before `conjunction`: "almond, oat or soy milk". An item that
 * names the same food as the next one joins its span: "salted or unsalted butter".
 */
function completeList(conjunction: TokenRange, spans: SpansByToken, context: ScanContext): void {
  const phrase = readFoodPhrase(conjunction.endIndex, spans, context);
  let nextSpan = spans.slice(phrase.startIndex, phrase.endIndex).find(Boolean);
  let span = completeModifier(conjunction.startIndex, phrase, spans, context);
  for (let itemCount = 0; span && itemCount < MAX_ITEM_COUNT; itemCount += 1) {
    nextSpan =
      span.food === nextSpan?.food
        ? addTags({ ...nextSpan, startIndex: span.startIndex }, span.tags, span.possibleTags)
        : span;
    setSpan(spans, nextSpan);
    const hasEarlierItem = context.tokens[span.startIndex]?.punctuation === ',';
    span = hasEarlierItem ? completeModifier(span.startIndex, phrase, spans, context) : null;
  }
}

/** Joins a second noun for one food to its span: "almond meal or flour" has no wheat flour. */
function includeSynonym(conjunction: TokenRange, spans: SpansByToken, context: ScanContext): void {
  const span = spans[conjunction.startIndex - 1];
  const noun = spans[conjunction.endIndex];
  if (!span || !noun || isOneWord(span) || !isOneWord(noun)) return;
  const modifier = { startIndex: span.startIndex, endIndex: span.endIndex - 1 };
  const key = `${getRangeKey(context, modifier)} ${getRangeKey(context, noun)}`;
  // In "oat milk or milk" the noun is the same, so the second milk is another food.
  if (context.lexicon.foodTrie.get(key) !== span.food || key === getRangeKey(context, span)) return;
  setSpan(spans, addTags({ ...span, endIndex: noun.endIndex }, [], noun.tags));
}

/** Returns the tokens of each "or" and "and/or", and an empty range for each slash. */
function listConjunctions({ tokens, keywords }: ScanContext): TokenRange[] {
  const conjunctions: TokenRange[] = [];
  for (let tokenIndex = 1; tokenIndex < tokens.length; tokenIndex += 1) {
    const keyword = keywords[tokenIndex];
    if (keyword?.startIndex === tokenIndex && keyword.value.kind === 'alternative') {
      const isAndOr =
        tokens[tokenIndex]?.punctuation === '/' && tokens[tokenIndex - 1]?.key === 'and';
      conjunctions.push({ startIndex: tokenIndex - Number(isAndOr), endIndex: keyword.endIndex });
    } else if (tokens[tokenIndex]?.punctuation === '/') {
      conjunctions.push({ startIndex: tokenIndex, endIndex: tokenIndex });
    }
  }
  return conjunctions;
}

/** Reads the "chicken" of "chicken or vegetable stock" as chicken stock. */
export function completeElisions(spans: FoodSpan[], context: ScanContext): FoodSpan[] {
  const conjunctions = listConjunctions(context);
  if (conjunctions.length === 0) return spans;
  const spansByToken = indexByToken(spans);
  for (const conjunction of conjunctions) {
    completeList(conjunction, spansByToken, context);
    includeSynonym(conjunction, spansByToken, context);
  }
  return [...new Set(spansByToken)].filter((span) => span !== undefined);
}
