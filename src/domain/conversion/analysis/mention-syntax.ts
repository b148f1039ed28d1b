import { isNumberToken } from '@domain/guide/tokenize';
import { findUnit } from '@domain/measurement/units';

import type { CompiledRules } from '../rules/compile-rules';
import {
  DETERMINERS,
  isFunctionWord,
  PARTICLES,
  QUANTIFIERS,
  SINGULAR_DETERMINERS,
  SUBORDINATORS,
} from '../rules/function-words';
import type { Mention } from './recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

/** The empty key is the start of a sentence or any punctuation. */
const CLAUSE_OPENERS = new Set(['', 'and', 'or', 'then']);
const OBJECT_OPENERS = new Set(['the', 'a', 'an', 'your', 'it', 'them']);
/** "And flour a little at a time" has no object. */
const PORTION_WORDS = new Set(['little', 'bit', 'few', 'third', 'quarter']);

/** Returns the index of the mention's determiner, or else of its first descriptor. */
export function findDeterminerIndex({ sentence, descriptorIndex }: Mention): number {
  return descriptorIndex - Number(DETERMINERS.has(getKeyBefore(sentence, descriptorIndex)));
}

export function isSubject(mention: Mention): boolean {
  const index = findDeterminerIndex(mention);
  const isQuantified =
    getKeyBefore(mention.sentence, index) === 'of' &&
    QUANTIFIERS.has(getKeyBefore(mention.sentence, index - 1));
  const phraseIndex = isQuantified ? index - 2 : index;
  return phraseIndex === 0 || SUBORDINATORS.has(getKeyBefore(mention.sentence, phraseIndex));
}

/** True for a mention that modifies a noun: "the bacon pieces". */
export function isAttributive({ sentence, end, endIndex }: Mention, rules: CompiledRules): boolean {
  const isHyphenated = /^-[a-z]/i.test(sentence.stepText.slice(end, end + 2));
  const nextKey = getAdjoiningKey(sentence, endIndex);
  const { headNouns, intermediates } = rules.vocabulary;
  const isBeforeFood =
    nextKey !== '' && sentence.mentions.some((other) => other.startIndex === endIndex);
  return isHyphenated || isBeforeFood || headNouns.has(nextKey) || intermediates.has(nextKey);
}

/** False when an unknown word follows, of which the mention may be only a modifier. */
export function isPhraseEnd(mention: Mention, rules: CompiledRules): boolean {
  const nextToken = mention.sentence.tokens[mention.endIndex];
  if (nextToken?.punctuation !== '' || isNumberToken(nextToken)) return true;
  const { key } = nextToken;
  return (
    isFunctionWord(key) ||
    PARTICLES.has(key) ||
    rules.verbs.has(key) ||
    isAttributive(mention, rules)
  );
}

/** True where the word may not be a noun for the food: "a fish turner", "then flour the board". */
export function isDoubtfulNoun(mention: Mention, rules: CompiledRules): boolean {
  const { sentence, descriptorIndex, endIndex } = mention;
  const previousKey = getKeyBefore(sentence, descriptorIndex);
  if (SINGULAR_DETERMINERS.has(previousKey)) return !isPhraseEnd(mention, rules);
  const nextKey = getAdjoiningKey(sentence, endIndex);
  const secondKey = getAdjoiningKey(sentence, endIndex + 1);
  const isPortion = PORTION_WORDS.has(secondKey) || findUnit(secondKey) !== null;
  return CLAUSE_OPENERS.has(previousKey) && OBJECT_OPENERS.has(nextKey) && !isPortion;
}
