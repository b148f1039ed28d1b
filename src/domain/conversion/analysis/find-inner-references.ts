import { findFoodsInTokens, type FoodMatch } from '@domain/guide/find-foods';
import type { TokenRange } from '@domain/guide/phrase-trie';
import { getRangeKey } from '@domain/guide/scan-context';

import { CONJUNCTIONS, PARTICLES } from '../rules/function-words';
import type { MentionScope, Sentence } from './recipe-analysis';
import { createReference, resolveByName, type Reference } from './resolve-by-name';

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
export function findInnerReferences(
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
export function findFlavorReference(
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
export function hasOnlyPlainWords(
  match: FoodMatch,
  references: readonly Reference[],
  sentence: Sentence,
  { rules: { vocabulary, verbs }, lookup }: MentionScope,
): boolean {
  const { headNouns, cuts, modifiers, states, dishes, leadingVerbs } = vocabulary;
  const firstKey = sentence.tokens[match.startIndex]?.key ?? '';
  // The first word of "bread flour" is a dish, although it can be a verb.
  const hasDishName = dishes.has(firstKey) && !leadingVerbs.has(firstKey);
  if (hasDishName && references[0]?.startIndex !== match.startIndex) return false;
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
