import type { FoodMatch } from '@domain/guide/find-foods';
import { weakenTags } from '@domain/guide/food-span';
import { isPartOf } from '@domain/guide/match-terms';
import { getKeywordBefore, getRangeKey, type ScanContext } from '@domain/guide/scan-context';

import { isDescriptor, type Phrase } from './split-phrases';

function isAmbiguous(match: FoodMatch, context: ScanContext): boolean {
  return context.lexicon.ownerTagsByAmbiguousKey.has(getRangeKey(context, match));
}

/** True for a term that serves as a unit or descriptor: "2 cloves of garlic", "sweet paprika". */
function isDescriptive(
  match: FoodMatch,
  phrase: Phrase,
  nextPhrase: Phrase | undefined,
  context: ScanContext,
): boolean {
  const isBeforeFood =
    match !== phrase.matches.at(-1) ||
    (nextPhrase?.link === 'possessive' && nextPhrase.matches.length > 0);
  const isOneWord = match.endIndex - match.startIndex === 1;
  return isBeforeFood && isOneWord && isDescriptor(match.startIndex, context);
}

/** True for the "skin" of "salmon, skin removed" and the "ribs" of "celery (about 2 ribs)". */
function isDetachedPart(match: FoodMatch, owner: FoodMatch, context: ScanContext): boolean {
  const compoundKey = `${getRangeKey(context, owner)} ${getRangeKey(context, match)}`;
  return (
    isPartOf(match, owner, context) || context.lexicon.foodTrie.get(compoundKey) === owner.food
  );
}

function readMatch(
  match: FoodMatch,
  phrase: Phrase,
  firstMatch: FoodMatch,
  context: ScanContext,
): FoodMatch[] {
  const isFirst = match === firstMatch;
  if (!isFirst && phrase.link === 'purpose') return [weakenTags(match, match.tags)];
  if (!isAmbiguous(match, context)) return [match];
  const isWholePhrase = phrase.matches.length === 1 && match.endIndex === phrase.endIndex;
  if (isFirst ? match === phrase.matches.at(-1) : isWholePhrase && phrase.link === 'alternative') {
    return [match];
  }
  if (!isFirst && isDetachedPart(match, firstMatch, context)) return [];
  return [isWholePhrase ? match : weakenTags(match, match.tags)];
}

/**
 * Removes the matches that are not foods of the line ("no nuts", "1 rib celery"), and makes the
 * tags of the doubtful ones ("oil for frying the fish") possible rather than certain.
 */
export function disambiguateMatches(phrases: readonly Phrase[], context: ScanContext): Phrase[] {
  let firstMatch: FoodMatch | undefined;
  return phrases.map((phrase, phraseIndex) => {
    if (phrase.matches.length === 0) return phrase;
    const matches = phrase.matches.flatMap((match) => {
      if (getKeywordBefore(context, match)?.kind === 'negationBefore') return [];
      if (isDescriptive(match, phrase, phrases[phraseIndex + 1], context)) return [];
      firstMatch ??= match;
      return readMatch(match, phrase, firstMatch, context);
    });
    return { ...phrase, matches };
  });
}
