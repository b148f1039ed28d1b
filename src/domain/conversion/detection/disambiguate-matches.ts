import type { FoodMatch } from '@domain/guide/find-foods';
import { subtractTags, weakenTags } from '@domain/guide/food-span';
import { canHaveCuts } from '@domain/guide/match-terms';
import {
  getKeywordBefore,
  getKeywordKind,
  getNounKey,
  getRangeKey,
  isOneWord,
  isSpecialTerm,
  type ScanContext,
} from '@domain/guide/scan-context';
import { isNumberToken } from '@domain/guide/tokenize';
import { findUnit } from '@domain/measurement/units';

import { hasFood, hasUnknownWordAfter, type Phrase } from './split-phrases';

interface LineReading {
  /** The phrases, with only the foods that the line calls for. */
  phrases: Phrase[];
  /** The foods that the line only mentions: "oil for frying the fish". No tag is certain. */
  doubtfulMatches: FoodMatch[];
}

function isHeadOnly(match: FoodMatch, context: ScanContext): boolean {
  return isSpecialTerm(context, 'headOnly', getRangeKey(context, match));
}

/** True for a term that can serve as a unit or variety: "2 cloves of garlic", "goat gouda". */
function canModifyFood(match: FoodMatch, context: ScanContext): boolean {
  return (
    isHeadOnly(match, context) ||
    findUnit(getRangeKey(context, match)) !== null ||
    (isOneWord(match) && getKeywordKind(context, match.startIndex) === 'descriptor')
  );
}

/** Omits a label ("For the cake:"), a negated food, and the unit or variety of another food. */
function selectNouns(
  phrase: Phrase,
  nextPhrase: Phrase | undefined,
  context: ScanContext,
): FoodMatch[] {
  const isLabel = phrase.link === 'remark' && nextPhrase?.punctuation === ':';
  if (isLabel && hasFood(nextPhrase)) return [];
  const isBeforeOwner = nextPhrase?.link === 'possessive' && hasFood(nextPhrase);
  return phrase.matches.filter((match) => {
    if (getKeywordBefore(context, match)?.kind === 'negationBefore') return false;
    const isBeforeFood = isBeforeOwner || match !== phrase.matches.at(-1);
    return !(isBeforeFood && canModifyFood(match, context));
  });
}

/** True for a part of the line's first food: "bread, crusts removed", "cod fillets or steaks". */
function isPartOf(
  match: FoodMatch,
  phrase: Phrase,
  firstMatch: FoodMatch,
  context: ScanContext,
): boolean {
  if (getKeywordKind(context, phrase.endIndex - 1) === 'removal') {
    return isHeadOnly(match, context) || subtractTags(match.tags, firstMatch.tags).length === 0;
  }
  if (!isOneWord(match) || !canHaveCuts(firstMatch, context)) return false;
  const kind = getKeywordKind(context, match.startIndex);
  const isOtherCut =
    kind === 'cut' &&
    phrase.link === 'alternative' &&
    getKeywordKind(context, firstMatch.endIndex - 1) === 'cut';
  return isOtherCut || kind === 'form';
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

/** Puts the shellfish of "mushrooms, such as oyster" in doubt, because oyster mushrooms have none. */
function readAsVariety(match: FoodMatch, firstMatch: FoodMatch, context: ScanContext): FoodMatch {
  const nounKey = getNounKey(context, firstMatch);
  const variety = context.lexicon.foodTrie.get(`${getRangeKey(context, match)} ${nounKey}`);
  return variety ? weakenTags(match, subtractTags(match.tags, variety.tags)) : match;
}

/** A remark starts at "for" or "to", except in "2 to 3", and runs on through "of" and "on". */
function isInRemark(phrase: Phrase, isPreviousInRemark: boolean, context: ScanContext): boolean {
  if (phrase.link !== 'remark') {
    const isContinuation = phrase.link === 'possessive' || phrase.link === 'medium';
    return isPreviousInRemark && isContinuation && phrase.punctuation === '';
  }
  const tokenBeforeLink = context.tokens[phrase.startIndex - 2];
  return !(phrase.hasNumber && tokenBeforeLink && isNumberToken(tokenBeforeLink));
}

/** True for the last word of "salt, for seasoning", which is a verb and no spice blend. */
function isPurpose(match: FoodMatch, context: ScanContext): boolean {
  return (
    match.tags.length === 0 &&
    isOneWord(match) &&
    context.tokens[match.startIndex - 1]?.key === 'for' &&
    getRangeKey(context, match).endsWith('ing')
  );
}

export function disambiguateMatches(phrases: readonly Phrase[], context: ScanContext): LineReading {
  const reading: LineReading = { phrases: [], doubtfulMatches: [] };
  let firstMatch: FoodMatch | undefined;
  let isRemark = false;
  let isExample = false;
  phrases.forEach((phrase, phraseIndex) => {
    isRemark = firstMatch !== undefined && isInRemark(phrase, isRemark, context);
    isExample ||=
      phrase.link === 'example' ||
      (firstMatch !== undefined && phrase.isParenthesized && phrase.link === null);
    const matches: FoodMatch[] = [];
    for (const match of selectNouns(phrase, phrases[phraseIndex + 1], context)) {
      if (firstMatch && isPartOf(match, phrase, firstMatch, context)) continue;
      if (isRemark && isPurpose(match, context)) continue;
      const isHead = !firstMatch && !hasUnknownWordAfter(match, phrase);
      const isDoubtful = isRemark || (!isHead && isHeadOnly(match, context));
      if (isDoubtful) reading.doubtfulMatches.push(weakenTags(match, match.tags));
      else if (firstMatch && isExample) matches.push(readAsVariety(match, firstMatch, context));
      else matches.push(match);
    }
    firstMatch ??= matches.at(-1);
    reading.phrases.push({ ...phrase, matches: weakenDerivedTerms(matches, context) });
  });
  return reading;
}
