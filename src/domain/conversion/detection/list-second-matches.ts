import type { FoodMatch } from '@domain/guide/find-foods';

import { selectChoicePhrases } from './list-alternatives';
import { isSameKind, isVarietyOf } from './resolve-phrase';
import type { Phrase } from './split-phrases';

/** True when `match` only says more about `main`: "cheese (cheddar)", "tuna in olive oil". */
function isRestatement(match: FoodMatch, phrase: Phrase, main: FoodMatch): boolean {
  if (phrase.link === 'addition') return isVarietyOf(main.food, match.food);
  const isAside =
    phrase.isParenthesized || phrase.link === 'medium' || phrase.link === 'possessive';
  const hasNoOtherTag = match.tags.every((tag) => main.tags.includes(tag));
  return hasNoOtherTag && (isAside || isSameKind(match.food, main.food));
}

/** Returns the foods that `laterPhrases` add to `main`, as opposed to offering in its place. */
export function listSecondMatches(main: FoodMatch, laterPhrases: readonly Phrase[]): FoodMatch[] {
  const choiceCount = selectChoicePhrases(laterPhrases).length;
  let isOffered = false;
  return laterPhrases.flatMap((phrase, phraseIndex) => {
    // What follows an offered food belongs to it: "or milk with vinegar", "such as feta and brie".
    const isContinuation =
      phrase.punctuation === '' || (phrase.punctuation === ',' && phrase.link === null);
    isOffered =
      phrase.link === 'alternative' || phrase.link === 'example' || (isOffered && isContinuation);
    if (isOffered || phraseIndex < choiceCount) return [];
    return phrase.matches.filter((match) => !isRestatement(match, phrase, main));
  });
}
