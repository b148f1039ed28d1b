import { findCompletedFood } from '@domain/guide/complete-elisions';
import { createDoubtfulMatch, type FoodMatch } from '@domain/guide/find-foods';
import type { TokenRange } from '@domain/guide/phrase-trie';
import { getKeywordKind, type ScanContext } from '@domain/guide/scan-context';

import { hasFood, type Phrase } from './split-phrases';

/** Returns the "real" of "a real one", or else all of `phrase`. */
function getModifierRange(phrase: Phrase, context: ScanContext): TokenRange {
  for (let { startIndex } = phrase; startIndex < phrase.endIndex; startIndex += 1) {
    if (getKeywordKind(context, startIndex) === 'plainVariety') {
      return { startIndex, endIndex: startIndex + 1 };
    }
  }
  return phrase;
}

/** Returns the foods that a choice without a noun may be: the milk of "oat milk (or whole)". */
export function findElidedChoices(phrases: readonly Phrase[], context: ScanContext): FoodMatch[] {
  return phrases.flatMap((phrase, phraseIndex) => {
    const previousMatch = phrases[phraseIndex - 1]?.matches.at(-1);
    if (!previousMatch || phrase.link !== 'alternative' || hasFood(phrase)) return [];
    const modifier = getModifierRange(phrase, context);
    const food = findCompletedFood(modifier, previousMatch, context);
    return food ? createDoubtfulMatch(food, modifier, context) : [];
  });
}
