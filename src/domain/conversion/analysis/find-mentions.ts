import { findPhrases } from '@domain/guide/phrase-trie';
import { getRangeKey } from '@domain/guide/scan-context';

import type { CompiledRules } from '../rules/compile-rules';
import { filterUsedFoods } from './filter-used-foods';
import { findShortReferences } from './find-short-references';
import { findStepFoods } from './find-step-foods';
import type { LineLookup } from './line-lookup';
import { findDescriptorIndex, findMentionAmount } from './read-noun-phrase';
import type { Mention, MentionScope, Sentence } from './recipe-analysis';
import type { Reference } from './resolve-by-name';
import { resolveMatch } from './resolve-match';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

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
      rules.vocabulary.cuts.has(getAdjoiningKey(sentence, reference.endIndex)) &&
      getAdjoiningKey(sentence, reference.endIndex + 1) !== 'side';
    const endIndex = reference.endIndex + Number(hasCut);
    if (previous && commonLines.length > 0) {
      merged[merged.length - 1] = { ...previous, lines: commonLines, endIndex };
    } else {
      merged.push(hasCut ? { ...reference, endIndex } : reference);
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
  const matches = findStepFoods(sentence, scope);
  const nonFoodRanges = findPhrases(sentence.tokens, scope.rules.nonFoodPhrases);
  const usedMatches = filterUsedFoods(matches, nonFoodRanges, sentence, scope);
  const references = [
    ...usedMatches.flatMap((match) => resolveMatch(match, sentence, scope)),
    ...findShortReferences(sentence, [...matches, ...nonFoodRanges], scope),
  ].sort((first, second) => first.startIndex - second.startIndex);
  return mergeReferences(references, sentence, scope.rules).map((reference, index, merged) =>
    extendOverElision(reference, merged[index - 1]?.endIndex ?? 0, sentence, scope.lookup),
  );
}

/** Finds the foods that `sentence` names, each with every line that it may mean. */
export function findMentions(sentence: Sentence, scope: MentionScope): Mention[] {
  return findReferences(sentence, scope).map((reference, referenceIndex, references) => {
    const { startIndex, endIndex, match, lines, extent } = reference;
    const minIndex = references[referenceIndex - 1]?.endIndex ?? 0;
    const range = { minIndex, startIndex };
    const descriptorIndex = findDescriptorIndex(sentence, range, lines, scope.rules);
    return {
      startIndex,
      endIndex,
      match,
      lines,
      extent,
      start: sentence.tokens[startIndex]?.start ?? 0,
      end: sentence.tokens[endIndex - 1]?.end ?? 0,
      descriptorIndex,
      sentence,
      amount: findMentionAmount(sentence, minIndex, descriptorIndex),
    };
  });
}
