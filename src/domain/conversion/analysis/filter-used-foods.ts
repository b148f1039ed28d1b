import type { FoodMatch } from '@domain/guide/find-foods';
import type { TokenRange } from '@domain/guide/phrase-trie';
import { getNounKey, getRangeKey } from '@domain/guide/scan-context';

import {
  isCapitalizedAt,
  isComparison,
  isCutShape,
  isPluralAt,
  listKeysBefore,
} from './classify-match';
import { usesBoughtProduct } from './detect-bought-product';
import { isCoatingVerb } from './detect-coating-verb';
import { isUsedAsVerb } from './detect-verb-use';
import type { MentionScope, Sentence } from './recipe-analysis';
import { getAdjoiningKey, getKeyBefore, isHyphenatedAt } from './split-sentences';

const COUNT_PREFIX = /^(?:\d|one|two|single|double|no)$/;
const TOOL_OPENERS = new Set(['with', 'the']);
const MAX_CUE_DISTANCE = 20;
const WEB_ADDRESS = /^\S*(?:www\.|:\/\/|\.com\/)/;

function isInWebAddress({ start }: FoodMatch, { stepText }: Sentence): boolean {
  if (stepText.charAt(start - 1) === ' ') return false;
  return WEB_ADDRESS.test(stepText.slice(stepText.lastIndexOf(' ', start) + 1, start));
}

/** Tells "using an ice cream scoop" from "top with one ice cream scoop" by the nearest verb. */
function isUsedAsTool(
  { startIndex }: FoodMatch,
  { tokens }: Sentence,
  { rules }: MentionScope,
): boolean {
  const { toolVerbs, toppingVerbs, placingVerbs } = rules.vocabulary;
  const nearestVerb = tokens
    .slice(Math.max(0, startIndex - MAX_CUE_DISTANCE), startIndex)
    .reverse()
    .find(({ key }) => toolVerbs.has(key) || toppingVerbs.has(key) || placingVerbs.has(key));
  return nearestVerb ? toolVerbs.has(nearestVerb.key) : TOOL_OPENERS.has(tokens[0]?.key ?? '');
}

/** True for "meat fork", "buttered foil", and the "gratin dish" of a recipe without a gratin. */
function isEquipment(match: FoodMatch, sentence: Sentence, scope: MentionScope): boolean {
  const { tools, portionTools, servingWare, wareCues, containers, utensils } =
    scope.rules.vocabulary;
  const { byWord, byShortTerm } = scope.lookup;
  const nextKey = getAdjoiningKey(sentence, match.endIndex);
  if (isCoatingVerb(match, sentence, scope.rules)) return false;
  if (tools.has(nextKey)) return true;
  if (match.tags.length + match.possibleTags.length === 0) return false;
  const nounKey = getNounKey(sentence, match);
  if (portionTools.has(`${nounKey} ${nextKey}`))
    return !isPluralAt(sentence, match.endIndex) && isUsedAsTool(match, sentence, scope);
  if (servingWare.has(`${nounKey} ${nextKey}`))
    return listKeysBefore(sentence, match.startIndex).some((key) => wareCues.has(key));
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

/** True for the "crust" of "a 2-crust pie", which says what kind of pie it is. */
function isCountedInName(match: FoodMatch, sentence: Sentence, { rules }: MentionScope): boolean {
  return (
    isHyphenatedAt(sentence, match.startIndex) &&
    COUNT_PREFIX.test(getKeyBefore(sentence, match.startIndex)) &&
    rules.vocabulary.intermediates.has(getRangeKey(sentence, match))
  );
}

/** True for the author's name in "by Brandy Miller". */
function isPersonName({ startIndex, endIndex }: FoodMatch, sentence: Sentence): boolean {
  if (getKeyBefore(sentence, startIndex) !== 'by' || getAdjoiningKey(sentence, endIndex) === '')
    return false;
  return (
    getKeyBefore(sentence, startIndex - 1) !== 'followed' &&
    sentence.tokens
      .slice(startIndex, endIndex + 1)
      .every((_, offset) => isCapitalizedAt(sentence, startIndex + offset))
  );
}

/** True for the title in "adapted from The Cheese Almanac". */
function isInCredit(
  { startIndex, endIndex }: FoodMatch,
  sentence: Sentence,
  { rules }: MentionScope,
): boolean {
  if (!isCapitalizedAt(sentence, endIndex - 1)) return false;
  const { creditCues } = rules.vocabulary;
  const precedingToken = sentence.tokens
    .slice(Math.max(0, startIndex - MAX_CUE_DISTANCE), startIndex)
    .reverse()
    .find(({ key }) => creditCues.has(key) || rules.verbs.has(key));
  return creditCues.has(precedingToken?.key ?? '');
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
    const nextMatch = matches[matchIndex + 1];
    if (isUsedAsVerb(match, { sentence, nextMatch }, scope))
      return usesBoughtProduct(getRangeKey(sentence, match), scope);
    // "Butter-brown sugar" names two foods and no color.
    const isInPair =
      nextMatch?.startIndex === match.endIndex && isHyphenatedAt(sentence, match.endIndex);
    return (
      !isEquipment(match, sentence, scope) &&
      !nonFoodRanges.some(isInside) &&
      (isInPair || !isComparison(match, sentence, scope.rules)) &&
      !isCutShape(match, sentence, scope.rules) &&
      !isPartOfOtherFood(match, sentence, scope) &&
      !isCountedInName(match, sentence, scope) &&
      !isPersonName(match, sentence) &&
      !isInCredit(match, sentence, scope) &&
      !isInWebAddress(match, sentence)
    );
  });
}
