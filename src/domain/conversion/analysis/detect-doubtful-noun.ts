import { getRangeKey } from '@domain/guide/scan-context';
import { findUnit } from '@domain/measurement/units';

import type { CompiledRules } from '../rules/compile-rules';
import { AUXILIARIES, isFunctionWord, SINGULAR_DETERMINERS } from '../rules/function-words';
import { isCapitalizedAt, isImperativeAt, isPluralAt, listKeysBefore } from './classify-match';
import { hasObjectAt, isCoatingVerb } from './detect-coating-verb';
import { isAttributive, isPhraseEnd } from './mention-syntax';
import type { Mention, Sentence } from './recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

/** The empty key is the start of a sentence or any punctuation. */
const CLAUSE_OPENERS = new Set(['', 'and', 'or', 'then']);
const OBJECT_OPENERS = new Set(['the', 'a', 'an', 'your', 'it', 'them']);
/** "And flour a little at a time" has no object. */
const PORTION_WORDS = new Set(['little', 'bit', 'few', 'third', 'quarter']);

/** True for the food word of a sentence that starts "Grease and flour" or "Split, butter and". */
function isSecondVerb(mention: Mention, rules: CompiledRules): boolean {
  const { sentence, startIndex } = mention;
  const isInSeries =
    startIndex === 1 &&
    sentence.tokens[1]?.punctuation === ',' &&
    rules.vocabulary.coatingVerbs.has(getRangeKey(sentence, mention));
  return (
    (isInSeries || (startIndex === 2 && getKeyBefore(sentence, startIndex) === 'and')) &&
    sentence.mentions[0] === mention &&
    rules.verbs.get(sentence.tokens[0]?.key ?? '')?.form === 'base'
  );
}

/** True for a food word that opens a clause outside any list of foods: "split, butter, and fold". */
function isLoneVerb(mention: Mention, rules: CompiledRules): boolean {
  const { sentence, startIndex, endIndex } = mention;
  const { coatingVerbs, foodVerbs } = rules.vocabulary;
  const key = getRangeKey(sentence, mention);
  const [firstMention, nextMention] = sentence.mentions;
  if (firstMention !== mention || !(coatingVerbs.has(key) || foodVerbs.has(key))) return false;
  const previousKey = getKeyBefore(sentence, startIndex);
  // "And butter the hook" needs its object, because "the liquid and cream" is a list.
  const isClauseStart =
    isImperativeAt(sentence, startIndex) ||
    sentence.tokens[startIndex]?.punctuation === ',' ||
    (previousKey === 'and' && hasObjectAt(sentence, endIndex));
  return (
    isClauseStart &&
    !isPluralAt(sentence, startIndex) &&
    (nextMention?.descriptorIndex ?? Infinity) > endIndex + 2 &&
    !AUXILIARIES.has(getAdjoiningKey(sentence, endIndex)) &&
    !isAttributive(mention, rules)
  );
}

/** True for the first word of "Butter, sprinkle with salt and fold". */
function isFirstVerb(mention: Mention, rules: CompiledRules): boolean {
  const { sentence, endIndex } = mention;
  const nextToken = sentence.tokens[1];
  return (
    endIndex === 1 &&
    nextToken?.punctuation === ',' &&
    rules.vocabulary.coatingVerbs.has(getRangeKey(sentence, mention)) &&
    rules.verbs.get(nextToken.key)?.form === 'base' &&
    (sentence.mentions[1]?.descriptorIndex ?? Infinity) > 1
  );
}

function isNameWordAt(sentence: Sentence, tokenIndex: number, rules: CompiledRules): boolean {
  const key = sentence.tokens[tokenIndex]?.key ?? '';
  return (
    tokenIndex > 0 &&
    isCapitalizedAt(sentence, tokenIndex) &&
    !isFunctionWord(key) &&
    !rules.verbs.has(key) &&
    findUnit(key) === null
  );
}

/** True for a word of a title or a business name: "Hilltop Meats", "my Cheese Chalupas". */
function isInProperName(mention: Mention, rules: CompiledRules): boolean {
  const { sentence, descriptorIndex, endIndex } = mention;
  if (endIndex === 1 || !isCapitalizedAt(sentence, endIndex - 1)) return false;
  return (
    (getKeyBefore(sentence, descriptorIndex) !== '' &&
      isNameWordAt(sentence, descriptorIndex - 1, rules)) ||
    (getAdjoiningKey(sentence, endIndex) !== '' && isNameWordAt(sentence, endIndex, rules))
  );
}

/** True for "halve the squash and scoop out the meat". */
function isProduceFlesh(mention: Mention, rules: CompiledRules): boolean {
  const { sentence, startIndex } = mention;
  const { fleshTerms, fleshyProduce, hollowingVerbs } = rules.vocabulary;
  if (!fleshTerms.has(getRangeKey(sentence, mention)) || isAttributive(mention, rules))
    return false;
  if (fleshyProduce.has(getKeyBefore(sentence, startIndex))) return true;
  const previousKeys = listKeysBefore(sentence, startIndex);
  return (
    previousKeys.some((key) => hollowingVerbs.has(key)) &&
    (previousKeys.includes('out') || sentence.tokens.some(({ key }) => fleshyProduce.has(key)))
  );
}

/** True where the word may not name the food: "a fish turner", "then flour the board", "penut butter". */
export function isDoubtfulNoun(mention: Mention, rules: CompiledRules): boolean {
  const { sentence, descriptorIndex, endIndex } = mention;
  const isInMisspelledName = sentence.unknownFoods.some(
    (food) =>
      food.possibleTags.length > 0 && food.startIndex < endIndex && endIndex <= food.endIndex,
  );
  if (isInMisspelledName || isInProperName(mention, rules) || isProduceFlesh(mention, rules))
    return true;
  const previousKey = getKeyBefore(sentence, descriptorIndex);
  if (SINGULAR_DETERMINERS.has(previousKey)) return !isPhraseEnd(mention, rules);
  if (
    isFirstVerb(mention, rules) ||
    isSecondVerb(mention, rules) ||
    isLoneVerb(mention, rules) ||
    isCoatingVerb(mention, sentence, rules)
  )
    return true;
  const nextKey = getAdjoiningKey(sentence, endIndex);
  const secondKey = getAdjoiningKey(sentence, endIndex + 1);
  const isPortion = PORTION_WORDS.has(secondKey) || findUnit(secondKey) !== null;
  return CLAUSE_OPENERS.has(previousKey) && OBJECT_OPENERS.has(nextKey) && !isPortion;
}
