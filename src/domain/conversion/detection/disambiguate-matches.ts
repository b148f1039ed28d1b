import type { FoodMatch } from '@domain/guide/find-foods';
import { subtractTags, weakenTags } from '@domain/guide/food-span';
import { canHaveCuts } from '@domain/guide/match-terms';
import {
  getKeywordBefore,
  getKeywordKind,
  getRangeKey,
  isJoined,
  isOneWord,
  isSpecialTerm,
  type ScanContext,
} from '@domain/guide/scan-context';
import { findUnit } from '@domain/measurement/units';

import { hasFood, type Phrase } from './split-phrases';

/** True for a term that serves as a unit or descriptor: "2 cloves of garlic", "1 cake yeast". */
function isDescriptive(match: FoodMatch, context: ScanContext): boolean {
  const key = getRangeKey(context, match);
  return (
    isSpecialTerm(context, 'headOnly', key) ||
    findUnit(key) !== null ||
    (isOneWord(match) && getKeywordKind(context, match.startIndex) === 'descriptor')
  );
}

/** True when a match after the line's first food, `firstMatch`, is not a food of its own. */
function isIncidental(match: FoodMatch, firstMatch: FoodMatch, context: ScanContext): boolean {
  const isRemoved =
    getKeywordKind(context, match.endIndex) === 'removal' && isJoined(context, match.endIndex);
  // The "steaks" of "cod fillets or steaks".
  const isOtherCut =
    isOneWord(match) &&
    getKeywordKind(context, match.startIndex) === 'cut' &&
    getKeywordKind(context, firstMatch.endIndex - 1) === 'cut' &&
    canHaveCuts(firstMatch, context);
  return isRemoved || isOtherCut || isSpecialTerm(context, 'headOnly', getRangeKey(context, match));
}

/** Puts the gluten of "acorn flour" in doubt, because the flour is made of the food before it. */
function weakenDerivedTerms(matches: readonly FoodMatch[], context: ScanContext): FoodMatch[] {
  return matches.map((match, matchIndex) => {
    const source = matches[matchIndex - 1];
    const isDerived =
      source?.endIndex === match.startIndex &&
      isSpecialTerm(context, 'derived', getRangeKey(context, match));
    return isDerived ? weakenTags(match, subtractTags(match.tags, source.tags)) : match;
  });
}

/** A remark runs from "for" or "to" up to punctuation, an amount or an "or". */
function isInRemark(phrase: Phrase, isPreviousInRemark: boolean): boolean {
  if (phrase.hasNumber || phrase.link === 'alternative') return false;
  return phrase.link === 'remark' || (isPreviousInRemark && phrase.punctuation === '');
}

export interface LineReading {
  /** The phrases, with only the foods that the line calls for. */
  phrases: Phrase[];
  /** The foods that the line only mentions: "oil for frying the fish". No tag is certain. */
  remarkMatches: FoodMatch[];
}

export function disambiguateMatches(phrases: readonly Phrase[], context: ScanContext): LineReading {
  const reading: LineReading = { phrases: [], remarkMatches: [] };
  let firstMatch: FoodMatch | undefined;
  let isRemark = false;
  phrases.forEach((phrase, phraseIndex) => {
    isRemark = firstMatch !== undefined && isInRemark(phrase, isRemark);
    const nextPhrase = phrases[phraseIndex + 1];
    const isBeforeOwner = nextPhrase?.link === 'possessive' && hasFood(nextPhrase);
    const matches = phrase.matches.filter((match) => {
      if (getKeywordBefore(context, match)?.kind === 'negationBefore') return false;
      const isBeforeFood = isBeforeOwner || match !== phrase.matches.at(-1);
      if (isBeforeFood && isDescriptive(match, context)) return false;
      if (firstMatch) return !isIncidental(match, firstMatch, context);
      return true;
    });
    firstMatch ??= matches.at(-1);
    if (isRemark)
      reading.remarkMatches.push(...matches.map((match) => weakenTags(match, match.tags)));
    reading.phrases.push({
      ...phrase,
      matches: isRemark ? [] : weakenDerivedTerms(matches, context),
    });
  });
  return reading;
}
