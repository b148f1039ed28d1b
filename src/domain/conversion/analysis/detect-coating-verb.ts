import type { TokenRange } from '@domain/guide/phrase-trie';
import { getRangeKey } from '@domain/guide/scan-context';

import type { CompiledRules } from '../rules/compile-rules';
import { AUXILIARIES, CONJUNCTIONS, PREPOSITIONS, SUBORDINATORS } from '../rules/function-words';
import { isImperativeAt } from './classify-match';
import type { Sentence } from './recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

const OBJECT_WORDS = new Set(['the', 'both', 'it', 'them']);

/** False for "butter should be cold" and "then flour and salt". */
export function hasObjectAt(sentence: Sentence, tokenIndex: number): boolean {
  const key = getAdjoiningKey(sentence, tokenIndex);
  const isPredicate = sentence.tokens
    .slice(tokenIndex, tokenIndex + 2)
    .some((token) => AUXILIARIES.has(token.key));
  const isLink = [CONJUNCTIONS, PREPOSITIONS, SUBORDINATORS].some((words) => words.has(key));
  return key !== '' && key !== 'mixture' && !isPredicate && !isLink;
}

/** True for the first word of "butter 2 pans" and the "flour" of "and flour the board". */
export function isCoatingVerb(
  range: TokenRange,
  sentence: Sentence,
  { vocabulary: { coatingVerbs, containers } }: CompiledRules,
): boolean {
  if (!coatingVerbs.has(getRangeKey(sentence, range))) return false;
  const { startIndex, endIndex } = range;
  if (isImperativeAt(sentence, startIndex)) return hasObjectAt(sentence, endIndex);
  const previousKey = getKeyBefore(sentence, startIndex);
  if (previousKey === 're') return true;
  if (previousKey !== '' && !CONJUNCTIONS.has(previousKey)) return false;
  const nextKey = getAdjoiningKey(sentence, endIndex);
  // "Line with foil and butter well" is no list of foods.
  const isAfterContainer =
    previousKey === 'and' && containers.has(getKeyBefore(sentence, startIndex - 1));
  return (
    OBJECT_WORDS.has(nextKey) ||
    containers.has(nextKey) ||
    (isAfterContainer && (nextKey === '' || hasObjectAt(sentence, endIndex)))
  );
}
