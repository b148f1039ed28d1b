import type { FoodMatch } from '@domain/guide/find-foods';
import type { Food } from '@domain/guide/guide-schema';

import { isVarietyOf } from './resolve-phrase';
import type { Phrase } from './split-phrases';

function isRelated(first: Food, second: Food): boolean {
  return (
    isVarietyOf(first, second) ||
    isVarietyOf(second, first) ||
    (first.ingredientId !== undefined && first.ingredientId === second.ingredientId)
  );
}

/** True when `match` only says more about `main`: "cheese (cheddar)", "pasta (I had penne)". */
function isRestatement(match: FoodMatch, phrase: Phrase, main: FoodMatch): boolean {
  if (phrase.link === 'addition') return match.food === main.food;
  const hasNoOtherTag = match.tags.every((tag) => main.tags.includes(tag));
  return isRelated(match.food, main.food) || (phrase.isParenthesized && hasNoOtherTag);
}

/** Returns the foods that `otherPhrases` add to `main`, as opposed to offering in its place. */
export function listSecondMatches(main: FoodMatch, otherPhrases: readonly Phrase[]): FoodMatch[] {
  let isOffered = false;
  return otherPhrases.flatMap((phrase) => {
    const isListItem = phrase.link === null && phrase.punctuation === ',';
    if (!isListItem) isOffered = phrase.link === 'alternative' || phrase.link === 'example';
    if (isOffered || phrase.link === 'purpose') return [];
    return phrase.matches.filter((match) => !isRestatement(match, phrase, main));
  });
}
