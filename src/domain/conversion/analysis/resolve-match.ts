import { findFoodsInTokens, type FoodMatch } from '@domain/guide/find-foods';
import type { TokenRange } from '@domain/guide/phrase-trie';

import { CONJUNCTIONS, PARTICLES } from '../rules/function-words';
import { getRangeKey, isBought, isRecipeProduct } from './classify-match';
import { findRelatedLines, findShortenedLines, findWholeLines } from './find-candidates';
import type { AnalyzedLine, Mention, MentionScope, Sentence } from './recipe-analysis';

/** A mention before its noun phrase is read. */
export type Reference = TokenRange & Pick<Mention, 'match' | 'lines' | 'extent'>;

export function isPluralAt({ tokens, stepText }: Sentence, tokenIndex: number): boolean {
  const token = tokens[tokenIndex];
  return !!token && stepText.charAt(token.end - 1) === 's' && !token.key.endsWith('s');
}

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
  // A line such as "Cake:" is a heading that was read as an ingredient.
  if (isIntermediate && exactLines?.every(({ line }) => line.raw.endsWith(':'))) return null;
  const isPlural = isPluralAt(sentence, match.endIndex - 1);
  if (exactLines && !(isPlural && exactLines.every(isMassNounLine))) {
    return createReference(match, exactLines, 'one');
  }
  // "The sauce" is never the soy sauce, while "the dough" may be a bought dough.
  if (isIntermediate && match.tags.length === 0) return null;
  const lines = [
    ...new Set([...(exactLines ?? []), ...findShortenedLines(match, sentence, scope)]),
  ];
  if (lines.length === 0) return null;
  return createReference(match, lines, isPlural && lines.length > 1 ? 'all' : 'one');
}

/** Resolves some of the words of a longer food term. */
function resolveWords(
  range: TokenRange,
  sentence: Sentence,
  scope: MentionScope,
): Reference | null {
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
      lookup.byWord.get(key)?.every(({ scan }) => scan.mainMatch?.food.tags.length === 0)
    );
  });
}

/** Links a food in a step to lines. The result is empty for something that the recipe makes. */
export function resolveMatch(
  match: FoodMatch,
  sentence: Sentence,
  scope: MentionScope,
): Reference[] {
  const namedReference = resolveByName(match, sentence, scope);
  if (namedReference) return [namedReference];
  const isQualified = match.tags.length < match.food.tags.length;
  const innerReferences = isQualified ? [] : findInnerReferences(match, sentence, scope);
  if (isRecipeProduct(match, sentence, scope)) return innerReferences;
  const isMadeFromLines =
    innerReferences.length > 0 &&
    hasOnlyPlainWords(match, innerReferences, sentence, scope) &&
    !isBought(match, sentence, scope.rules);
  if (isMadeFromLines) return innerReferences;
  const relatedLines = findRelatedLines(match, sentence, scope);
  const wholeLines = relatedLines.length > 0 ? [] : findWholeLines(match, scope);
  return [
    wholeLines.length > 0
      ? createReference(match, wholeLines, 'part')
      : createReference(match, relatedLines, 'one'),
  ];
}
