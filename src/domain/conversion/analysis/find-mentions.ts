import { findFoodsInTokens, type FoodMatch } from '@domain/guide/find-foods';
import { findPhrases, type TokenRange } from '@domain/guide/phrase-trie';
import { getRangeKey } from '@domain/guide/scan-context';

import type { CompiledRules } from '../rules/compile-rules';
import { DEFINITE_DETERMINERS } from '../rules/function-words';
import { isComparison } from './classify-match';
import { isUsedAsVerb } from './detect-verb-use';
import type { LineLookup } from './line-lookup';
import { findDescriptorIndex, findMentionAmount } from './read-noun-phrase';
import type { Mention, MentionScope, Sentence } from './recipe-analysis';
import { isPluralAt, resolveMatch, type Reference } from './resolve-match';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

/** Finds the short terms that the food table lacks: "the whites", "the thighs". */
function findShortReferences(
  sentence: Sentence,
  usedRanges: readonly TokenRange[],
  lookup: LineLookup,
): Reference[] {
  const references: Reference[] = [];
  sentence.tokens.forEach((token, startIndex) => {
    const shortenedLines = lookup.byShortTerm.get(token.key);
    const lines = shortenedLines ?? lookup.byPartTerm.get(token.key);
    // A term right after another food is a part of that food: "scallion whites".
    const isUsed = (range: TokenRange): boolean =>
      range.startIndex <= startIndex &&
      startIndex < range.endIndex + Number(token.punctuation === '');
    if (!lines || usedRanges.some(isUsed)) return;
    const isPlural = isPluralAt(sentence, startIndex);
    const nextKey = getAdjoiningKey(sentence, startIndex + 1);
    const previousKey = getKeyBefore(sentence, startIndex);
    const isDefinite = DEFINITE_DETERMINERS.has(previousKey) || previousKey === 'one';
    // "The white parts" and "the tender stems" use the term as an adjective.
    const isNoun =
      isPlural ||
      (isDefinite && shortenedLines && !isPluralAt(sentence, startIndex + 1) && nextKey !== 'part');
    if (!isNoun || nextKey === 'of') return;
    const extent = isPlural && lines.length > 1 ? 'all' : 'one';
    references.push({
      startIndex,
      endIndex: startIndex + 1,
      match: null,
      lines,
      extent: shortenedLines ? extent : 'part',
    });
  });
  return references;
}

/** Joins the words that name one line together: "parmesan" and "cheese", "salmon" and "fillets". */
function mergeReferences(
  references: readonly Reference[],
  sentence: Sentence,
  rules: CompiledRules,
): Reference[] {
  const merged: Reference[] = [];
  for (const reference of references) {
    const previous = merged.at(-1);
    if (previous && previous.endIndex >= reference.endIndex) continue;
    const isAdjoining =
      previous?.endIndex === reference.startIndex &&
      getAdjoiningKey(sentence, reference.startIndex) !== '';
    const commonLines = isAdjoining
      ? previous.lines.filter((line) => reference.lines.includes(line))
      : [];
    // The last word of "salt and pepper meat" is no cut of pepper.
    const hasCut =
      reference.match?.food.tags.length !== 0 &&
      rules.vocabulary.cuts.has(getAdjoiningKey(sentence, reference.endIndex));
    const endIndex = reference.endIndex + Number(hasCut);
    if (previous && commonLines.length > 0) {
      merged[merged.length - 1] = { ...previous, lines: commonLines, endIndex };
    } else {
      merged.push({ ...reference, endIndex });
    }
  }
  return merged;
}

/** Takes in the "light and" of "light and dark soy sauce", which names a second line. */
function extendOverElision(
  reference: Reference,
  minIndex: number,
  sentence: Sentence,
  lookup: LineLookup,
): Reference {
  const { startIndex, endIndex, lines } = reference;
  const firstIndex = startIndex - 2;
  if (firstIndex < minIndex || lines.length === 0 || getKeyBefore(sentence, startIndex) !== 'and')
    return reference;
  const sharedKey = getRangeKey(sentence, { startIndex: startIndex + 1, endIndex });
  const otherLines = lookup.bySuffix.get(`${sentence.tokens[firstIndex]?.key} ${sharedKey}`);
  return otherLines
    ? { ...reference, startIndex: firstIndex, lines: [...otherLines, ...lines], extent: 'all' }
    : reference;
}

function findReferences(sentence: Sentence, scope: MentionScope): Reference[] {
  const { tokens } = sentence;
  const matches = findFoodsInTokens(tokens, scope.index);
  const nonFoodRanges = findPhrases(tokens, scope.rules.nonFoodPhrases);
  const isFood = (match: FoodMatch, matchIndex: number): boolean => {
    const isVerb = isUsedAsVerb(match, { sentence, nextMatch: matches[matchIndex + 1] }, scope);
    const isTool = scope.rules.vocabulary.tools.has(getAdjoiningKey(sentence, match.endIndex));
    const isInside = (range: TokenRange): boolean =>
      range.startIndex <= match.startIndex && match.endIndex <= range.endIndex;
    return (
      !isVerb &&
      !isTool &&
      !nonFoodRanges.some(isInside) &&
      !isComparison(match, sentence, scope.rules)
    );
  };
  const references = [
    ...matches.filter(isFood).flatMap((match) => resolveMatch(match, sentence, scope)),
    ...findShortReferences(sentence, [...matches, ...nonFoodRanges], scope.lookup),
  ].sort((first, second) => first.startIndex - second.startIndex);
  return mergeReferences(references, sentence, scope.rules).map((reference, index, merged) =>
    extendOverElision(reference, merged[index - 1]?.endIndex ?? 0, sentence, scope.lookup),
  );
}

/** Finds the foods that `sentence` names, each with every line that it may mean. */
export function findMentions(sentence: Sentence, scope: MentionScope): Mention[] {
  return findReferences(sentence, scope).map((reference, referenceIndex, references) => {
    const { startIndex, endIndex, lines } = reference;
    const minIndex = references[referenceIndex - 1]?.endIndex ?? 0;
    const range = { minIndex, startIndex };
    const descriptorIndex = findDescriptorIndex(sentence, range, lines, scope.rules);
    return {
      ...reference,
      start: sentence.tokens[startIndex]?.start ?? 0,
      end: sentence.tokens[endIndex - 1]?.end ?? 0,
      descriptorIndex,
      sentence,
      amount: findMentionAmount(sentence, minIndex, descriptorIndex),
    };
  });
}
