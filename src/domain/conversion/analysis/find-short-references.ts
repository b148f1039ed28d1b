import type { TokenRange } from '@domain/guide/phrase-trie';
import { isNumberToken } from '@domain/guide/tokenize';

import type { CompiledRules } from '../rules/compile-rules';
import {
  AUXILIARIES,
  DEFINITE_DETERMINERS,
  DETERMINERS,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
  SUBORDINATORS,
} from '../rules/function-words';
import { isCutShape, isPluralAt } from './classify-match';
import { isNounEnd } from './mention-syntax';
import type { MentionScope, Sentence } from './recipe-analysis';
import type { Reference } from './resolve-by-name';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

const COUNTING_WORDS = new Set(['one', 'another', 'other', 'first', 'second', 'entire', 'whole']);
/** Nouns that make the term before them an adjective: "the white part", "breast side up". */
const REGION_NOUNS = new Set(['part', 'side', 'end', 'bone', 'tip', 'joint']);

/** True where only a noun can stand without an article: "cover roast", "until steak is done". */
function isNounPosition(sentence: Sentence, tokenIndex: number, rules: CompiledRules): boolean {
  const previousKey = getKeyBefore(sentence, tokenIndex);
  const previousToken = sentence.tokens[tokenIndex - 1];
  const nextKey = getAdjoiningKey(sentence, tokenIndex + 1);
  const hasObject = OBJECT_PRONOUNS.has(nextKey) || nextKey === 'the';
  if (!previousToken || previousKey === '' || previousKey === 'to' || hasObject) return false;
  if (previousKey === 'let') return rules.vocabulary.waitingVerbs.has(nextKey);
  return (
    (!!rules.verbs.get(previousKey) && !AUXILIARIES.has(previousKey)) ||
    PREPOSITIONS.has(previousKey) ||
    SUBORDINATORS.has(previousKey) ||
    isNumberToken(previousToken)
  );
}

function isNounAt(sentence: Sentence, tokenIndex: number, rules: CompiledRules): boolean {
  const { mainCuts, shortTerms, adjectiveTerms, foodVerbs, leadingVerbs } = rules.vocabulary;
  const key = sentence.tokens[tokenIndex]?.key ?? '';
  const previousKey = getKeyBefore(sentence, tokenIndex);
  const nextKey = getAdjoiningKey(sentence, tokenIndex + 1);
  if (nextKey === 'of') return false;
  if (isPluralAt(sentence, tokenIndex)) {
    // "While it roasts" has a verb.
    const canBeVerb = leadingVerbs.has(key) && !DETERMINERS.has(previousKey);
    return !canBeVerb || isNounPosition(sentence, tokenIndex, rules);
  }
  // "The tender stems" uses the term as an adjective.
  const isBeforePluralNoun =
    nextKey !== '' &&
    isPluralAt(sentence, tokenIndex + 1) &&
    !(mainCuts.has(key) && (rules.verbs.has(nextKey) || rules.vocabulary.headNouns.has(nextKey)));
  if (isBeforePluralNoun || REGION_NOUNS.has(nextKey)) return false;
  if (DEFINITE_DETERMINERS.has(previousKey) || COUNTING_WORDS.has(previousKey)) return true;
  const isCut = mainCuts.has(key) || (shortTerms.has(key) && !adjectiveTerms.has(key));
  if (previousKey === 'a') return isCut && isNounEnd(sentence, tokenIndex + 1, rules);
  return (isCut || foodVerbs.has(key)) && isNounPosition(sentence, tokenIndex, rules);
}

/** True for a word in or beside another food: "scallion whites", "the roast garlic". */
function isInOtherName(
  tokenIndex: number,
  usedRanges: readonly TokenRange[],
  sentence: Sentence,
  rules: CompiledRules,
): boolean {
  const isJoined = getKeyBefore(sentence, tokenIndex) !== '';
  const nextKey = getAdjoiningKey(sentence, tokenIndex + 1);
  const canModify =
    nextKey !== '' && !isPluralAt(sentence, tokenIndex) && !rules.vocabulary.cuts.has(nextKey);
  return usedRanges.some(({ startIndex, endIndex }) =>
    startIndex <= tokenIndex
      ? tokenIndex < endIndex + Number(isJoined)
      : canModify && startIndex === tokenIndex + 1,
  );
}

/** Finds the short terms that the food table lacks: "the whites", "the thighs", "the roast". */
export function findShortReferences(
  sentence: Sentence,
  usedRanges: readonly TokenRange[],
  { lookup, rules }: MentionScope,
): Reference[] {
  const references: Reference[] = [];
  sentence.tokens.forEach(({ key }, startIndex) => {
    const shortenedLines = lookup.byShortTerm.get(key);
    const lines = shortenedLines ?? lookup.byPartTerm.get(key);
    if (!lines || isInOtherName(startIndex, usedRanges, sentence, rules)) return;
    const range = { startIndex, endIndex: startIndex + 1 };
    const isPlural = isPluralAt(sentence, startIndex);
    if (!shortenedLines && !isPlural) return;
    if (!isNounAt(sentence, startIndex, rules) || isCutShape(range, sentence, rules)) return;
    const extent = isPlural && lines.length > 1 ? 'all' : 'one';
    references.push({ ...range, match: null, lines, extent: shortenedLines ? extent : 'part' });
  });
  return references;
}
