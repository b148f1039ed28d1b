import { isNumberToken } from '@domain/guide/tokenize';
import { findUnit } from '@domain/measurement/units';

import { findDeterminerIndex } from '../analysis/mention-syntax';
import type { Mention, Sentence } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import { getGrammarWords } from '../rules/compile-grammar';
import {
  CONJUNCTIONS,
  DETERMINERS,
  isFunctionWord,
  PREPOSITIONS,
  SUBORDINATORS,
} from '../rules/function-words';
import { isPluralWord } from '../rules/inflect-noun';
import { isInflectedAuxiliary } from './agree-verbs';
import { getWord } from './edit-words';
import type { RewriteContext } from './rewrite-context';

const LOCATION_PREPOSITIONS = new Set(['in', 'from']);

export function isInList(mention: Mention): boolean {
  const { sentence, endIndex } = mention;
  const nextMention = sentence.mentions.find((other) => other.startIndex >= endIndex);
  const isFollowed = nextMention && findDeterminerIndex(nextMention) <= endIndex + 1;
  return (
    CONJUNCTIONS.has(getKeyBefore(sentence, findDeterminerIndex(mention))) ||
    (!!isFollowed && !PREPOSITIONS.has(getAdjoiningKey(sentence, endIndex)))
  );
}

/** True for the eggs of "dip it in flour, eggs and then in crumbs". */
export function followsListItem({ sentence, descriptorIndex }: Mention): boolean {
  return (
    sentence.tokens[descriptorIndex]?.punctuation === ',' &&
    sentence.mentions.some(({ endIndex }) => endIndex === descriptorIndex)
  );
}

/** True for a word that a later "them" may refer to. */
export function isPluralAntecedent(
  sentence: Sentence,
  index: number,
  context: RewriteContext,
): boolean {
  const word = getWord(sentence, index);
  if (!isPluralWord(word) || isInflectedAuxiliary(word) || word === 'its') return false;
  const key = sentence.tokens[index]?.key ?? '';
  const { nonAntecedents, predicateVerbs } = getGrammarWords(context.index);
  const isMeasure =
    getAdjoiningKey(sentence, index + 1) === 'of' || findUnit(key)?.kind === 'volume';
  return !isMeasure && !isFunctionWord(key) && !nonAntecedents.has(key) && !predicateVerbs.has(key);
}

function isVerbBefore(sentence: Sentence, index: number, { rules }: RewriteContext): boolean {
  const form = rules.verbs.get(getKeyBefore(sentence, index))?.form;
  const previousKey = getKeyBefore(sentence, index - 1);
  // The "roasting" of "a large roasting dish" is no verb.
  if (form === 'gerund' && previousKey !== '' && !isFunctionWord(previousKey)) return false;
  return !!form && form !== 'participle' && !DETERMINERS.has(previousKey);
}

/** True for the oil of "brown the beef in the oil", and false for that of "stir in the oil". */
function isLocation(mention: Mention, context: RewriteContext): boolean {
  const phraseIndex = findDeterminerIndex(mention);
  return (
    LOCATION_PREPOSITIONS.has(getKeyBefore(mention.sentence, phraseIndex)) &&
    !isVerbBefore(mention.sentence, phraseIndex - 1, context)
  );
}

/** True where a food, an object or a subject starts that a later "it" may refer to. */
export function isSingularAntecedent(
  sentence: Sentence,
  index: number,
  context: RewriteContext,
): boolean {
  const mention = sentence.mentions.find(({ startIndex }) => startIndex === index);
  if (mention && !isInList(mention)) return !isLocation(mention, context);
  const token = sentence.tokens[index];
  if (!token || isNumberToken(token) || isInflectedAuxiliary(getWord(sentence, index - 1)))
    return false;
  if (SUBORDINATORS.has(getKeyBefore(sentence, index)))
    return DETERMINERS.has(token.key) && !SUBORDINATORS.has(token.key);
  if (!isVerbBefore(sentence, index, context)) return false;
  const isComplement =
    isFunctionWord(token.key) ||
    context.rules.verbs.has(token.key) ||
    getGrammarWords(context.index).nonAntecedents.has(token.key);
  return DETERMINERS.has(token.key) || !isComplement;
}
