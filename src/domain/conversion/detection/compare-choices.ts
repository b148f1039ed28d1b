import type { FoodMatch } from '@domain/guide/find-foods';
import { subtractTags } from '@domain/guide/food-span';
import {
  getKeywordKind,
  getNounKey,
  getRangeKey,
  isOneWord,
  type ScanContext,
} from '@domain/guide/scan-context';

import { isSameKind, isVarietyOf } from './resolve-phrase';

/** True when `match` has the kind or the noun of `main`: two cheeses, two milks. */
export function hasSameKindOrNoun(
  match: FoodMatch,
  main: FoodMatch,
  context: ScanContext,
): boolean {
  const ending = ` ${getNounKey(context, main)}`;
  return (
    isSameKind(match.food, main.food) || match.food.termKeys.some((key) => key.endsWith(ending))
  );
}

/** True when `match` may be a variety of the food after it: "chestnut or wildflower honey". */
export function canModifyNext(
  match: FoodMatch,
  nextMatch: FoodMatch,
  context: ScanContext,
): boolean {
  if (getKeywordKind(context, match.endIndex - 1) === 'qualifier') return true;
  const isNextOneWord = nextMatch.endIndex - match.endIndex <= 2;
  const isNextRestricted = subtractTags(nextMatch.tags, match.tags).length > 0;
  const isLiteral = match.food.termKeys.includes(getRangeKey(context, match));
  return isOneWord(match) && isLiteral && !isNextOneWord && isNextRestricted;
}

/**
 * True for a word that repeats or replaces only a part of `main`: the "stock" of "beef broth or
 * stock", the "panela" of "queso fresco or panela" and the "guava" of "peach yogurt (or guava)".
 */
export function isFragment(match: FoodMatch, main: FoodMatch, context: ScanContext): boolean {
  if (getKeywordKind(context, match.endIndex - 1) === 'qualifier') return true;
  if (!isOneWord(match)) return false;
  if (match.food !== main.food && isVarietyOf(main.food, match.food)) return true;
  const { foodTrie } = context.lexicon;
  const modifierKey = context.tokens[main.startIndex]?.key ?? '';
  const compoundTags = foodTrie.get(`${modifierKey} ${getRangeKey(context, match)}`)?.tags ?? [];
  if (!isOneWord(main) && subtractTags(compoundTags, match.tags).length > 0) return true;
  const modifierFood = foodTrie.get(modifierKey);
  if (!modifierFood || isSameKind(match.food, main.food)) return false;
  return isSameKind(match.food, modifierFood);
}

/** True when the amount of `main` would be far too much of `match`: "soy sauce or salt". */
export function isMoreConcentrated(
  match: FoodMatch,
  main: FoodMatch,
  context: ScanContext,
): boolean {
  const nounKey = getNounKey(context, match);
  return (
    context.lexicon.concentratedNouns.includes(nounKey) &&
    !main.food.termKeys.some((key) => key.endsWith(nounKey))
  );
}
