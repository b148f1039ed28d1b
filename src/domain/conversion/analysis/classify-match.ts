import type { FoodMatch } from '@domain/guide/find-foods';
import { joinTokenKeys } from '@domain/guide/tokenize';

import {
  CONJUNCTIONS,
  DETERMINERS,
  isAdverb,
  OBJECT_PRONOUNS,
  PARTICLES,
} from '../rules/function-words';
import { hasCommonPhrase } from '../rules/phrase-list';
import { hasDefiniteDeterminer } from './find-candidates';
import type { MentionScope, Sentence } from './recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

/** Tells "cream the butter" and "then roll" from "add the cream" and "milk, cream and sugar". */
export function isUsedAsVerb(
  match: FoodMatch,
  nextMatch: FoodMatch | undefined,
  sentence: Sentence,
): boolean {
  const previousKey = getKeyBefore(sentence, match.startIndex);
  const nextKey = getAdjoiningKey(sentence, match.endIndex);
  if (match.startIndex === 0) return nextKey !== '';
  if (isAdverb(previousKey) && previousKey !== 'more') return true;
  const isClauseStart = previousKey === '' || previousKey === 'to' || CONJUNCTIONS.has(previousKey);
  const hasObject =
    DETERMINERS.has(nextKey) ||
    OBJECT_PRONOUNS.has(nextKey) ||
    (nextKey !== '' && nextMatch?.startIndex === match.endIndex);
  return (isClauseStart && hasObject) || (!DETERMINERS.has(previousKey) && PARTICLES.has(nextKey));
}

/** True for "the dough" or "the pancakes", unless it is a side: "serve with pancakes". */
export function isRecipeProduct(
  match: FoodMatch,
  sentence: Sentence,
  { rules: { vocabulary }, headingKeys, lookup }: MentionScope,
): boolean {
  const key = joinTokenKeys(sentence.tokens.slice(match.startIndex, match.endIndex));
  const lastKey = sentence.tokens[match.endIndex - 1]?.key ?? '';
  const isIntermediate = vocabulary.intermediates.has(key) || vocabulary.intermediates.has(lastKey);
  const isDish = vocabulary.dishes.has(key) && headingKeys.has(lastKey);
  if (!isIntermediate && !isDish) return false;
  // A bought dough or bought cookies are a line. "The sauce" is never the soy sauce.
  if (lookup.byShortTerm.has(key) || (match.tags.length > 0 && lookup.bySuffix.has(key))) {
    return false;
  }
  const isSide =
    hasCommonPhrase(sentence.phrases, vocabulary.servingCues) &&
    !hasDefiniteDeterminer(sentence, match.startIndex);
  return !isSide || headingKeys.has(lastKey);
}
