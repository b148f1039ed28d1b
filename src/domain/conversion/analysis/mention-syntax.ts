import { isNumberToken } from '@domain/guide/tokenize';
import { findUnit } from '@domain/measurement/units';

import type { CompiledRules } from '../rules/compile-rules';
import {
  AUXILIARIES,
  DETERMINERS,
  isFunctionWord,
  PARTICLES,
  QUANTIFIERS,
  SUBORDINATORS,
} from '../rules/function-words';
import { createPhraseSet } from '../rules/phrase-list';
import type { Mention, Sentence } from './recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

/** Adverbs and prepositions that end a noun phrase: "halve each egg lengthwise". */
const COMPLEMENT_WORDS = createPhraseSet(
  'lengthwise, lengthways, crosswise, widthwise, flat, dry, open, together, apart, aside, down, ' +
    'off, well, halfway, near, during, across, along, among, atop, inside, against, using',
);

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

/** True for the "egg" of "the egg mixture". */
export function isMixtureName({
  sentence,
  endIndex,
}: Pick<Mention, 'sentence' | 'endIndex'>): boolean {
  return getAdjoiningKey(sentence, endIndex) === 'mixture';
}

/** True for "until the shrimp curl" and "on the rolls layer the ham", which have no compound noun. */
function isBeforeVerb(mention: Mention, { verbs, vocabulary }: CompiledRules): boolean {
  const nextKey = getAdjoiningKey(mention.sentence, mention.endIndex);
  const secondKey = getAdjoiningKey(mention.sentence, mention.endIndex + 1);
  if (secondKey === 'the') return verbs.get(nextKey)?.form === 'base';
  return vocabulary.intransitiveVerbs.has(nextKey) && isSubject(mention) && !verbs.has(secondKey);
}

/** True for a mention that modifies a noun: "the bacon pieces". */
export function isAttributive(mention: Mention, rules: CompiledRules): boolean {
  if (isBeforeVerb(mention, rules)) return false;
  const { sentence, end, endIndex } = mention;
  const isHyphenated = /^-[a-z]/i.test(sentence.stepText.slice(end, end + 2));
  const nextKey = getAdjoiningKey(sentence, endIndex);
  const { headNouns, intermediates } = rules.vocabulary;
  const isBeforeFood =
    nextKey !== '' && sentence.mentions.some((other) => other.startIndex === endIndex);
  return isHyphenated || isBeforeFood || headNouns.has(nextKey) || intermediates.has(nextKey);
}

/** True for words about what earlier steps added: "until the cheese melts", "the cheese mixture". */
export function isDescriptive(mention: Mention, rules: CompiledRules): boolean {
  const nextKey = getAdjoiningKey(mention.sentence, mention.endIndex);
  return isSubject(mention) || AUXILIARIES.has(nextKey) || isAttributive(mention, rules);
}

/** False after a capitalized word inside a sentence, which may start a name: "Wyeast Kölsch". */
export function isPhraseStart({ sentence, descriptorIndex }: Mention): boolean {
  const previousKey = getKeyBefore(sentence, descriptorIndex);
  if (descriptorIndex <= 1 || previousKey === '' || isFunctionWord(previousKey)) return true;
  return (
    !/^[A-Z]/.test(sentence.tokens[descriptorIndex - 1]?.word ?? '') ||
    findUnit(previousKey) !== null
  );
}

/** True when the token at `endIndex` cannot continue a noun phrase. */
export function isNounEnd({ tokens }: Sentence, endIndex: number, rules: CompiledRules): boolean {
  const nextToken = tokens[endIndex];
  if (nextToken?.punctuation !== '' || isNumberToken(nextToken)) return true;
  const { key } = nextToken;
  return (
    isFunctionWord(key) || PARTICLES.has(key) || COMPLEMENT_WORDS.has(key) || rules.verbs.has(key)
  );
}

/** False when an unknown word follows, of which the mention may be only a modifier. */
export function isPhraseEnd(mention: Mention, rules: CompiledRules): boolean {
  return isNounEnd(mention.sentence, mention.endIndex, rules) || isAttributive(mention, rules);
}
