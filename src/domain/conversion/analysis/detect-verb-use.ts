import type { FoodMatch } from '@domain/guide/find-foods';
import { getRangeKey } from '@domain/guide/scan-context';

import {
  AUXILIARIES,
  CONJUNCTIONS,
  DETERMINERS,
  isFunctionWord,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  VERB_MARKERS,
} from '../rules/function-words';
import { isImperativeAt, isIndefinite, isPluralAt } from './classify-match';
import type { MentionScope, Sentence } from './recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

const PARTICIPLE_OR_NUMBER = /ed$|^[\d¼-¾⅐-⅞]/;
/** Words that follow "roll" or "wrap" as a verb, and hardly ever as a noun. */
const WRAPPING_PREPOSITIONS = new Set(['in', 'into', 'around']);
const MANNER_WORDS = new Set(['together', 'until', 'well', 'again', 'thoroughly']);

function isObjectAt(
  tokenIndex: number,
  sentence: Sentence,
  nextMatch: FoodMatch | undefined,
): boolean {
  const key = getAdjoiningKey(sentence, tokenIndex);
  return (
    (DETERMINERS.has(key) && key !== 'a') ||
    OBJECT_PRONOUNS.has(key) ||
    PARTICLES.has(key) ||
    PARTICIPLE_OR_NUMBER.test(key) ||
    (key !== '' && nextMatch?.startIndex === tokenIndex)
  );
}

/** True when a clause before `tokenIndex` starts with a preposition: "in a bowl". */
function isAfterOpeningPreposition({ tokens }: Sentence, tokenIndex: number): boolean {
  return tokens
    .slice(0, tokenIndex)
    .some(
      ({ key, punctuation }, index) => (index === 0 || punctuation !== '') && PREPOSITIONS.has(key),
    );
}

/**
 * Tells "cream the butter" and "and roll into balls" from "add the cream" and "milk, cream and
 * sugar".
 */
export function isUsedAsVerb(
  match: FoodMatch,
  { sentence, nextMatch }: { sentence: Sentence; nextMatch: FoodMatch | undefined },
  { lookup, rules: { vocabulary, verbs } }: MentionScope,
): boolean {
  const key = getRangeKey(sentence, match);
  const previousKey = getKeyBefore(sentence, match.startIndex);
  const nextKey = getAdjoiningKey(sentence, match.endIndex);
  if (!vocabulary.foodVerbs.has(key) || AUXILIARIES.has(nextKey)) return false;

  const isAfterConjunction = CONJUNCTIONS.has(previousKey);
  const isImperative = isImperativeAt(sentence, match.startIndex);
  const isClauseStart =
    isImperative || isAfterConjunction || previousKey === '' || VERB_MARKERS.has(previousKey);
  if (!isClauseStart) {
    // The comma is missing in "in a bowl cream butter" and "on a board roll out the dough".
    const hasObject = vocabulary.accompaniments.has(key)
      ? PARTICLES.has(nextKey)
      : nextKey !== '' &&
        (nextKey === 'the' || nextKey === 'together' || nextMatch?.startIndex === match.endIndex);
    return (
      hasObject &&
      !isFunctionWord(previousKey) &&
      (nextKey === 'out' || isAfterOpeningPreposition(sentence, match.startIndex)) &&
      !verbs.has(previousKey)
    );
  }
  // "Roll", "wrap" and "toast" are verbs unless the recipe lists or serves such a food.
  const isMadeFood = vocabulary.accompaniments.has(key) || vocabulary.intermediates.has(key);
  const isListed = lookup.bySuffix.has(key) || lookup.byShortTerm.has(key);
  const isBaseForm = verbs.get(key)?.form === 'base' && !isPluralAt(sentence, match.startIndex);
  if (isMadeFood && isBaseForm && WRAPPING_PREPOSITIONS.has(nextKey)) return true;
  if (!isListed && MANNER_WORDS.has(nextKey)) return true;
  const isRarelyFood =
    isMadeFood &&
    !lookup.bySuffix.has(key) &&
    ((nextKey === 'with' && isBaseForm) || !isIndefinite(sentence, match.startIndex));
  if (isRarelyFood && (nextKey !== '' || !isAfterConjunction)) return true;
  if (nextKey === '' || CONJUNCTIONS.has(nextKey)) return false;
  if (isImperative || (nextKey === 'together' && !isAfterConjunction)) return true;
  return isObjectAt(match.endIndex + Number(nextKey === 'together'), sentence, nextMatch);
}
