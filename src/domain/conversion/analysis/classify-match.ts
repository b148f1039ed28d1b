import type { TokenRange } from '@domain/guide/phrase-trie';
import { findUnit } from '@domain/measurement/units';

import type { CompiledRules } from '../rules/compile-rules';
import {
  CONJUNCTIONS,
  DEFINITE_DETERMINERS,
  INDEFINITE_MARKERS,
  PREPOSITIONS,
} from '../rules/function-words';
import { hasCommonPhrase } from '../rules/phrase-list';
import type { Sentence } from './recipe-analysis';
import { getKeyBefore } from './split-sentences';

const DETERMINER_DISTANCE = 3;

/** Returns the keys of the few words before `startIndex`, nearest first. */
function listKeysBefore({ tokens }: Sentence, startIndex: number): string[] {
  const firstIndex = Math.max(0, startIndex - DETERMINER_DISTANCE);
  return tokens
    .slice(firstIndex, startIndex)
    .map((token) => token.key)
    .reverse();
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

/**
 * True for "serve with garlic bread" and "a dash of fish sauce", which the recipe does not make.
 */
export function isBought(
  { startIndex }: TokenRange,
  sentence: Sentence,
  rules: CompiledRules,
): boolean {
  const { servingCues } = rules.vocabulary;
  const isServed =
    hasCommonPhrase(sentence.phrases, servingCues) &&
    !servingCues.has(getKeyBefore(sentence, startIndex));
  const isMeasured = listKeysBefore(sentence, startIndex)
    .slice(0, 2)
    .some((key) => findUnit(key)?.system === null);
  return (isServed || isMeasured) && !isDefinite(sentence, startIndex);
}

/** True for "resembles coarse breadcrumbs", which uses no breadcrumbs. */
export function isComparison(
  { startIndex }: TokenRange,
  sentence: Sentence,
  rules: CompiledRules,
): boolean {
  const { comparisonCues } = rules.vocabulary;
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
