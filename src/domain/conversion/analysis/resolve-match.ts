import { findFoodsInTokens, type FoodMatch } from '@domain/guide/find-foods';
import type { TokenRange } from '@domain/guide/phrase-trie';
import { getRangeKey } from '@domain/guide/scan-context';

import { CONJUNCTIONS, PARTICLES } from '../rules/function-words';
import { isBought, isPluralAt, isServed } from './classify-match';
import { isOwnMixture, isRecipeProduct, isTitleDish } from './detect-product';
import {
  findElidedLines,
  findRelatedLines,
  findShortenedLines,
  findWholeLines,
} from './find-candidates';
import type { AnalyzedLine, Mention, MentionScope, Sentence } from './recipe-analysis';
import { getKeyBefore } from './split-sentences';

/** A mention before its noun phrase is read. */
export type Reference = TokenRange & Pick<Mention, 'match' | 'lines' | 'extent'>;

function isMassNounLine({ line, scan }: AnalyzedLine): boolean {
  return line.unit !== null && line.raw.charAt((scan.mainMatch?.end ?? 0) - 1) !== 's';
}

function createReference(
  match: FoodMatch,
  lines: AnalyzedLine[],
  extent: Mention['extent'],
): Reference {
  return { startIndex: match.startIndex, endIndex: match.endIndex, match, lines, extent };
}

/** Resolves a match that is a line's food or a short form of its name. */
function resolveByName(
  match: FoodMatch,
  sentence: Sentence,
  scope: MentionScope,
): Reference | null {
  const isIntermediate = scope.rules.vocabulary.intermediates.has(getRangeKey(sentence, match));
  const exactLines = scope.lookup.byFoodId.get(match.food.id);
  const isPlural = isPluralAt(sentence, match.endIndex - 1);
  // "The sauce" is never the soy sauce, while "the dough" may be a bought dough.
  if (isIntermediate && match.food.tags.length === 0) return null;
  const lines = [
    ...new Set([...(exactLines ?? []), ...findShortenedLines(match, sentence, scope)]),
  ];
  if (lines.length === 0) return null;
  const isCollective = isPlural && lines.length > 1 && (exactLines?.every(isMassNounLine) ?? true);
  return createReference(match, lines, isCollective ? 'all' : 'one');
}

/** Resolves some of the words of a longer food term. */
function resolveWords(
  range: TokenRange,
  sentence: Sentence,
  scope: MentionScope,
): Reference | null {
  if (scope.rules.vocabulary.intermediates.has(getRangeKey(sentence, range))) return null;
  const tokens = sentence.tokens.slice(range.startIndex, range.endIndex);
  const match = findFoodsInTokens(tokens, scope.index).find(
    ({ startIndex, endIndex }) => endIndex - startIndex === tokens.length,
  );
  return match ? resolveByName({ ...match, ...range }, sentence, scope) : null;
}

/** Finds the recipe's own foods inside a longer term: the "cheese" of "cheese sauce". */
function findInnerReferences(
  match: FoodMatch,
  sentence: Sentence,
  scope: MentionScope,
): Reference[] {
  const references: Reference[] = [];
  let { startIndex } = match;
  while (startIndex < match.endIndex) {
    let reference: Reference | null = null;
    let endIndex = match.endIndex - Number(startIndex === match.startIndex);
    for (; endIndex > startIndex && !reference; endIndex -= 1) {
      reference = resolveWords({ startIndex, endIndex }, sentence, scope);
    }
    if (reference) references.push(reference);
    startIndex = reference?.endIndex ?? startIndex + 1;
  }
  return references;
}

/** Links the "peanut" of "the peanut sauce" to the peanut butter that the sauce is made of. */
function findFlavorReference(
  { startIndex, endIndex }: FoodMatch,
  sentence: Sentence,
  { index, lookup, rules }: MentionScope,
): Reference | null {
  const { headNouns, intermediates } = rules.vocabulary;
  const [flavorToken, nounToken, ...otherTokens] = sentence.tokens.slice(startIndex, endIndex);
  if (!flavorToken || !headNouns.has(nounToken?.key ?? '') || otherTokens.length > 0) return null;
  const [flavor] = intermediates.has(flavorToken.key)
    ? []
    : findFoodsInTokens([flavorToken], index);
  const lines = lookup.byWord
    .get(flavorToken.key)
    ?.filter(({ scan }) => flavor?.tags.some((tag) => scan.mainMatch?.tags.includes(tag)));
  return flavor && lines?.length
    ? createReference({ ...flavor, startIndex, endIndex: startIndex + 1 }, lines, 'one')
    : null;
}

/** True when the rest of the term adds no food: the "fried" of "fried chicken". */
function hasOnlyPlainWords(
  match: FoodMatch,
  references: readonly Reference[],
  sentence: Sentence,
  { rules: { vocabulary, verbs }, lookup }: MentionScope,
): boolean {
  const { headNouns, cuts, modifiers, states } = vocabulary;
  return sentence.tokens.slice(match.startIndex, match.endIndex).every(({ key }, offset) => {
    const index = match.startIndex + offset;
    return (
      references.some(({ startIndex, endIndex }) => startIndex <= index && index < endIndex) ||
      [headNouns, cuts, modifiers, states, verbs, PARTICLES, CONJUNCTIONS].some((words) =>
        words.has(key),
      ) ||
      (offset === 0 &&
        lookup.byWord.get(key)?.every(({ scan }) => scan.mainMatch?.food.tags.length === 0))
    );
  });
}

/** True for "a dash of fish sauce" beside a line of fish, and false for "2 tbsp garlic butter". */
function isSeparateProduct(match: FoodMatch, sentence: Sentence, { rules }: MentionScope): boolean {
  const { accompaniments, blends, byproducts } = rules.vocabulary;
  if (accompaniments.has(getRangeKey(sentence, match))) return false;
  const nounKey = sentence.tokens[match.endIndex - 1]?.key ?? '';
  return blends.has(nounKey) || byproducts.has(nounKey)
    ? isServed(match, sentence, rules)
    : isBought(match, sentence, rules);
}

/** "With cookies", or a crust that no line could make, may be bought. That earns a caution. */
function listDoubtfulProducts(
  match: FoodMatch,
  sentence: Sentence,
  { lookup, headingKeys }: MentionScope,
): Reference[] {
  const isAnnounced = headingKeys.has(sentence.tokens[match.endIndex - 1]?.key ?? '');
  const isNew = getKeyBefore(sentence, match.startIndex) === 'with';
  const canBeMade = !isNew && match.tags.some((tag) => lookup.tags.has(tag));
  if (isAnnounced || canBeMade || !match.food.ingredientId || match.tags.length === 0) return [];
  return [createReference({ ...match, tags: [], possibleTags: match.tags }, [], 'one')];
}

/** Links a food in a step to lines. The result is empty for something that the recipe makes. */
export function resolveMatch(
  match: FoodMatch,
  sentence: Sentence,
  scope: MentionScope,
): Reference[] {
  if (isTitleDish(match, sentence, scope)) return [];
  const namedReference = resolveByName(match, sentence, scope);
  if (namedReference) return [namedReference];
  const elidedLines = findElidedLines(match, sentence, scope);
  if (elidedLines.length > 0) return [createReference(match, elidedLines, 'one')];
  const isHarmless = match.tags.length < Math.max(1, match.food.tags.length);
  const innerReferences = isHarmless ? [] : findInnerReferences(match, sentence, scope);
  const isPlain =
    innerReferences.length > 0 && hasOnlyPlainWords(match, innerReferences, sentence, scope);
  if (isPlain && !isSeparateProduct(match, sentence, scope)) return innerReferences;
  if (isRecipeProduct(match, sentence, scope)) {
    // The "cream" of "ice cream" names the product, not the line.
    const references = innerReferences.filter(
      ({ startIndex, endIndex }) =>
        isPlain ||
        endIndex < match.endIndex ||
        CONJUNCTIONS.has(getKeyBefore(sentence, startIndex)),
    );
    if (references.length > 0) return references;
    const flavor = isHarmless ? null : findFlavorReference(match, sentence, scope);
    return flavor ? [flavor] : listDoubtfulProducts(match, sentence, scope);
  }
  const wholeLines = findWholeLines(match, scope);
  const isPart = [...scope.lookup.byPartTerm.values()].some((lines) =>
    wholeLines.some((line) => lines.includes(line)),
  );
  if (isPart) return [createReference(match, wholeLines, 'part')];
  const relatedLines = findRelatedLines(match, sentence, scope);
  const lines = relatedLines.length > 0 ? relatedLines : wholeLines;
  return lines.length === 0 && isOwnMixture(match, sentence, scope)
    ? []
    : [createReference(match, lines, 'one')];
}
