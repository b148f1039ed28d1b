import type { FoodMatch } from '@domain/guide/find-foods';
import { getRangeKey } from '@domain/guide/scan-context';

import type { CompiledRules } from '../rules/compile-rules';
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
const CLOSED_LIST_DISTANCE = 4;
const GERUND_OPENERS = new Set(['before', 'after']);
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

function canStartClause(sentence: Sentence, tokenIndex: number, rules: CompiledRules): boolean {
  const previousKey = getKeyBefore(sentence, tokenIndex);
  return (
    previousKey === '' ||
    isImperativeAt(sentence, tokenIndex) ||
    [CONJUNCTIONS, VERB_MARKERS, rules.vocabulary.utensils].some((words) => words.has(previousKey))
  );
}

/** True for "roll in sugar", "wrap separately" and "wrap with foil". */
function hasVerbComplement(match: FoodMatch, sentence: Sentence, rules: CompiledRules): boolean {
  const isBaseForm =
    rules.verbs.get(getRangeKey(sentence, match))?.form === 'base' &&
    !isPluralAt(sentence, match.startIndex);
  const nextKey = getAdjoiningKey(sentence, match.endIndex);
  const hasTool =
    nextKey === 'with' &&
    rules.vocabulary.nonFoodNouns.has(getAdjoiningKey(sentence, match.endIndex + 1));
  return isBaseForm && (WRAPPING_PREPOSITIONS.has(nextKey) || nextKey.endsWith('ly') || hasTool);
}

/** False for the last word of "butter and sugar and cream", and of "add sugar and cream" without cream. */
function isListItem(
  match: FoodMatch,
  sentence: Sentence,
  { lookup, rules }: MentionScope,
): boolean {
  const earlierKeys = sentence.tokens.slice(0, match.startIndex).map(({ key }) => key);
  const andCount = earlierKeys.slice(-CLOSED_LIST_DISTANCE).filter((key) => key === 'and').length;
  if (andCount > 1) return false;
  const term = getRangeKey(sentence, match);
  if (lookup.bySuffix.has(term) || lookup.byShortTerm.has(term)) return true;
  return (
    earlierKeys.at(-1) === 'and' &&
    !earlierKeys.some((key) => rules.vocabulary.placingVerbs.has(key))
  );
}

/**
 * Tells "cream the butter" and "and roll into balls" from "add the cream" and "milk, cream and
 * sugar".
 */
export function isUsedAsVerb(
  match: FoodMatch,
  { sentence, nextMatch }: { sentence: Sentence; nextMatch: FoodMatch | undefined },
  scope: MentionScope,
): boolean {
  const { lookup, rules } = scope;
  const { vocabulary, verbs } = rules;
  const key = getRangeKey(sentence, match);
  const previousKey = getKeyBefore(sentence, match.startIndex);
  const nextKey = getAdjoiningKey(sentence, match.endIndex);
  if (!vocabulary.foodVerbs.has(key) || AUXILIARIES.has(nextKey)) return false;

  if (key.endsWith('ing') && GERUND_OPENERS.has(previousKey)) return true;

  const isMadeFood = vocabulary.accompaniments.has(key) || vocabulary.intermediates.has(key);
  if (!canStartClause(sentence, match.startIndex, rules)) {
    // The comma is missing in "on waxed paper roll out the dough".
    const hasObject = isMadeFood
      ? PARTICLES.has(nextKey)
      : nextKey !== '' && (nextKey === 'the' || nextMatch?.startIndex === match.endIndex);
    return (
      hasObject &&
      !isFunctionWord(previousKey) &&
      isAfterOpeningPreposition(sentence, match.startIndex) &&
      !verbs.has(previousKey)
    );
  }
  const isAfterConjunction = CONJUNCTIONS.has(previousKey);
  if (isMadeFood && hasVerbComplement(match, sentence, rules)) return true;
  if (MANNER_WORDS.has(nextKey) && !isListItem(match, sentence, scope)) return true;
  // "Roll", "wrap" and "toast" are verbs unless the recipe lists or serves such a food.
  const isOffered = isIndefinite(sentence, match.startIndex) && nextKey !== 'with';
  const isRarelyFood = isMadeFood && !lookup.bySuffix.has(key) && !isOffered;
  if (isRarelyFood && (nextKey !== '' || !isAfterConjunction)) return true;
  if (nextKey === '' || CONJUNCTIONS.has(nextKey)) return false;
  if (isImperativeAt(sentence, match.startIndex) || (nextKey === 'together' && !isAfterConjunction))
    return true;
  return isObjectAt(match.endIndex + Number(nextKey === 'together'), sentence, nextMatch);
}
