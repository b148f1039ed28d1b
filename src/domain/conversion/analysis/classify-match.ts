import type { TokenRange } from '@domain/guide/phrase-trie';
import { getRangeKey } from '@domain/guide/scan-context';
import { findUnit } from '@domain/measurement/units';

import type { CompiledRules } from '../rules/compile-rules';
import {
  CONJUNCTIONS,
  DEFINITE_DETERMINERS,
  INDEFINITE_MARKERS,
  isAdverb,
  PREPOSITIONS,
} from '../rules/function-words';
import { hasCommonPhrase, type PhraseSet } from '../rules/phrase-list';
import type { Sentence } from './recipe-analysis';
import { getAdjoiningKey, getKeyBefore, isHyphenatedAt } from './split-sentences';

const DETERMINER_DISTANCE = 3;
const CAPITALIZED_WORD = /^[A-Z][a-z]/;
const RESULT_OPENERS = ['into', 'make', 'making', 'create', 'get'];
const FILLING_OPENERS = new Set(['in', 'into', 'on', 'onto', 'over', 'fill']);
const AMOUNT_ADVERBS = new Set(['more', 'less', 'half', 'only', 'but']);

/** True when `phrases` has the term `key` or its last word. */
export function hasNoun(phrases: PhraseSet, key: string): boolean {
  return phrases.has(key) || phrases.has(key.slice(key.lastIndexOf(' ') + 1));
}

/** Returns the keys of the few words before `startIndex`, nearest first. */
export function listKeysBefore({ tokens }: Sentence, startIndex: number): string[] {
  const firstIndex = Math.max(0, startIndex - DETERMINER_DISTANCE);
  return tokens
    .slice(firstIndex, startIndex)
    .map((token) => token.key)
    .reverse();
}

export function isPluralAt({ tokens, stepText }: Sentence, tokenIndex: number): boolean {
  const token = tokens[tokenIndex];
  return !!token && stepText.charAt(token.end - 1) === 's' && !token.key.endsWith('s');
}

export function isCapitalizedAt({ tokens }: Sentence, tokenIndex: number): boolean {
  return CAPITALIZED_WORD.test(tokens[tokenIndex]?.word ?? '');
}

/** True where an instruction starts: first in its sentence, or after "then" or "lightly". */
export function isImperativeAt(sentence: Sentence, tokenIndex: number): boolean {
  const previousKey = getKeyBefore(sentence, tokenIndex);
  return tokenIndex === 0 || (isAdverb(previousKey) && !AMOUNT_ADVERBS.has(previousKey));
}

export function isDefinite(sentence: Sentence, startIndex: number): boolean {
  const nearestKey = listKeysBefore(sentence, startIndex).find(
    (key) => DEFINITE_DETERMINERS.has(key) || PREPOSITIONS.has(key) || CONJUNCTIONS.has(key),
  );
  return DEFINITE_DETERMINERS.has(nearestKey ?? '') && nearestKey !== 'your';
}

/** True for "with butter" and "a little milk", which may bring in a food that no line has. */
export function isIndefinite(sentence: Sentence, startIndex: number): boolean {
  return (
    listKeysBefore(sentence, startIndex).some((key) => INDEFINITE_MARKERS.has(key)) &&
    !isDefinite(sentence, startIndex)
  );
}

/** True for "pour into the baked crust". */
export function isFilled({ startIndex }: TokenRange, sentence: Sentence): boolean {
  return listKeysBefore(sentence, startIndex).some((key) => FILLING_OPENERS.has(key));
}

/** True for "serve with garlic bread". */
export function isServed(
  { startIndex }: TokenRange,
  sentence: Sentence,
  { vocabulary: { servingCues } }: CompiledRules,
): boolean {
  return (
    hasCommonPhrase(sentence.phrases, servingCues) &&
    !servingCues.has(getKeyBefore(sentence, startIndex)) &&
    !isDefinite(sentence, startIndex)
  );
}

/** True for a served food and for "a dash of fish sauce", which the recipe does not make. */
export function isBought(range: TokenRange, sentence: Sentence, rules: CompiledRules): boolean {
  const keys = listKeysBefore(sentence, range.startIndex).slice(0, 2);
  // The unit of "tomato slices and cheese" measures nothing.
  const isMeasured =
    !CONJUNCTIONS.has(keys[0] ?? '') && keys.some((key) => findUnit(key)?.system === null);
  return (
    isServed(range, sentence, rules) || (isMeasured && !isDefinite(sentence, range.startIndex))
  );
}

/** True for the "steaks" of "cut it into 4 thick steaks", which any replacement can be cut into. */
export function isCutShape(range: TokenRange, sentence: Sentence, rules: CompiledRules): boolean {
  const { mainCuts, cuttingVerbs } = rules.vocabulary;
  if (!mainCuts.has(getRangeKey(sentence, range)) || !isPluralAt(sentence, range.startIndex)) {
    return false;
  }
  const keys = sentence.tokens.slice(0, range.startIndex).map(({ key }) => key);
  const openerIndex = Math.max(...RESULT_OPENERS.map((opener) => keys.lastIndexOf(opener)));
  return (
    openerIndex !== -1 &&
    keys.slice(0, openerIndex).some((key) => cuttingVerbs.has(key)) &&
    keys.slice(openerIndex).every((key) => !DEFINITE_DETERMINERS.has(key) && key !== 'and')
  );
}

/** True for "resembles coarse breadcrumbs" and "wafer-thin", which use no such food. */
export function isComparison(
  { startIndex, endIndex }: TokenRange,
  sentence: Sentence,
  rules: CompiledRules,
): boolean {
  const { comparisonCues, likenessSuffixes } = rules.vocabulary;
  if (
    likenessSuffixes.has(getAdjoiningKey(sentence, endIndex)) &&
    isHyphenatedAt(sentence, endIndex)
  )
    return true;
  for (let index = startIndex; index > startIndex - DETERMINER_DISTANCE; index -= 1) {
    const key = getKeyBefore(sentence, index);
    if (
      comparisonCues.has(key) ||
      comparisonCues.has(`${getKeyBefore(sentence, index - 1)} ${key}`)
    )
      return true;
    if (
      key === '' ||
      CONJUNCTIONS.has(key) ||
      PREPOSITIONS.has(key) ||
      DEFINITE_DETERMINERS.has(key)
    )
      return false;
  }
  return false;
}
