import { findFoodsInTokens, type FoodMatch } from '@domain/guide/find-foods';
import type { TokenRange } from '@domain/guide/phrase-trie';
import { getRangeKey } from '@domain/guide/scan-context';

import { AUXILIARIES } from '../rules/function-words';
import {
  isCoatingVerb,
  isComparison,
  isCutShape,
  isImperativeAt,
  isPluralAt,
  isServed,
} from './classify-match';
import { isUsedAsVerb } from './detect-verb-use';
import type { MentionScope, Sentence } from './recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

const CAPITALIZED_WORD = /^[A-Z][a-z]/;
const WEB_ADDRESS = /^\S*(?:www\.|:\/\/|\.com\/)/;

/** True for the "roast chicken" of "roast chicken for an hour". */
function hasLeadingVerb(match: FoodMatch, sentence: Sentence, scope: MentionScope): boolean {
  const { startIndex, endIndex } = match;
  const { rules, lookup } = scope;
  const verbKey = sentence.tokens[startIndex]?.key ?? '';
  if (!rules.vocabulary.leadingVerbs.has(verbKey)) return false;
  if (lookup.bySuffix.has(getRangeKey(sentence, match))) return false;
  if (AUXILIARIES.has(getAdjoiningKey(sentence, endIndex))) return false;
  if (isImperativeAt(sentence, startIndex)) return true;
  const previousKey = getKeyBefore(sentence, startIndex);
  return (
    (previousKey === '' || previousKey === 'and') &&
    rules.verbs.has(verbKey) &&
    !isServed(match, sentence, rules)
  );
}

/** True for the "turkey roasts" of "while the turkey roasts, peel the carrots". */
function hasTrailingVerb(match: FoodMatch, sentence: Sentence, { rules }: MentionScope): boolean {
  const { startIndex, endIndex } = match;
  if (!rules.vocabulary.leadingVerbs.has(sentence.tokens[endIndex - 1]?.key ?? '')) return false;
  const subjectIndex = startIndex - Number(getKeyBefore(sentence, startIndex) === 'the');
  const openerKey = getKeyBefore(sentence, subjectIndex);
  const hasOpener = isPluralAt(sentence, endIndex - 1)
    ? openerKey === 'while' || openerKey === 'as'
    : openerKey === 'let';
  const nextKey = getAdjoiningKey(sentence, endIndex);
  return hasOpener && !rules.verbs.has(nextKey) && !rules.vocabulary.waitingVerbs.has(nextKey);
}

/** Finds the food terms of `sentence`, without joining a verb to its object or its subject. */
export function findStepFoods(sentence: Sentence, scope: MentionScope): FoodMatch[] {
  const matches = findFoodsInTokens(sentence.tokens, scope.index);
  const breakIndexes = matches.flatMap((match) => {
    if (match.tags.length === 0 || match.endIndex - match.startIndex === 1) return [];
    if (hasLeadingVerb(match, sentence, scope)) return match.startIndex + 1;
    // The last word of "ribs meat-side down" says which way up they lie.
    const hasSideName =
      getAdjoiningKey(sentence, match.endIndex) === 'side' &&
      scope.rules.vocabulary.cuts.has(sentence.tokens[match.endIndex - 1]?.key ?? '') &&
      !isPluralAt(sentence, match.endIndex - 1);
    return hasSideName || hasTrailingVerb(match, sentence, scope) ? match.endIndex - 1 : [];
  });
  if (breakIndexes.length === 0) return matches;
  // A term never spans punctuation.
  const tokens = sentence.tokens.map((token, tokenIndex) =>
    breakIndexes.includes(tokenIndex) ? { ...token, punctuation: ';' } : token,
  );
  return findFoodsInTokens(tokens, scope.index);
}

function isInWebAddress({ start }: FoodMatch, { stepText }: Sentence): boolean {
  if (stepText.charAt(start - 1) === ' ') return false;
  return WEB_ADDRESS.test(stepText.slice(stepText.lastIndexOf(' ', start) + 1, start));
}

/** True for "meat fork", "buttered foil", and the "gratin dish" of a recipe without a gratin. */
function isEquipment(match: FoodMatch, sentence: Sentence, scope: MentionScope): boolean {
  const { tools, containers, utensils } = scope.rules.vocabulary;
  const { byWord, byShortTerm } = scope.lookup;
  const nextKey = getAdjoiningKey(sentence, match.endIndex);
  if (isCoatingVerb(match, sentence, scope.rules)) return false;
  if (tools.has(nextKey)) return true;
  if (match.tags.length === 0) return false;
  const nounKey = sentence.tokens[match.endIndex - 1]?.key ?? '';
  if (match.food.tags.length === 0) return containers.has(nounKey) || utensils.has(nounKey);
  return containers.has(nextKey) && !byWord.has(nounKey) && !byShortTerm.has(nounKey);
}

/** True for the unit of "a rasher of bacon", and for "their juices", which belong to another food. */
function isPartOfOtherFood(match: FoodMatch, sentence: Sentence, { rules }: MentionScope): boolean {
  if (match.tags.length === 0) return getKeyBefore(sentence, match.startIndex) === 'their';
  return (
    getAdjoiningKey(sentence, match.endIndex) === 'of' &&
    rules.vocabulary.cuts.has(getRangeKey(sentence, match))
  );
}

/** True for the author's name in "by Brandy Miller". */
function isPersonName({ startIndex, endIndex }: FoodMatch, sentence: Sentence): boolean {
  if (getKeyBefore(sentence, startIndex) !== 'by' || getAdjoiningKey(sentence, endIndex) === '')
    return false;
  return (
    getKeyBefore(sentence, startIndex - 1) !== 'followed' &&
    sentence.tokens.slice(startIndex, endIndex + 1).every(({ word }) => CAPITALIZED_WORD.test(word))
  );
}

/** Omits the matches that are verbs, equipment, comparisons or parts of `nonFoodRanges`. */
export function filterUsedFoods(
  matches: readonly FoodMatch[],
  nonFoodRanges: readonly TokenRange[],
  sentence: Sentence,
  scope: MentionScope,
): FoodMatch[] {
  return matches.filter((match, matchIndex) => {
    const isInside = (range: TokenRange): boolean =>
      range.startIndex <= match.startIndex && match.endIndex <= range.endIndex;
    return (
      !isUsedAsVerb(match, { sentence, nextMatch: matches[matchIndex + 1] }, scope) &&
      !isEquipment(match, sentence, scope) &&
      !nonFoodRanges.some(isInside) &&
      !isComparison(match, sentence, scope.rules) &&
      !isCutShape(match, sentence, scope.rules) &&
      !isPartOfOtherFood(match, sentence, scope) &&
      !isPersonName(match, sentence) &&
      !isInWebAddress(match, sentence)
    );
  });
}
