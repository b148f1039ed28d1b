import { isVarietyOf } from '@domain/conversion/detection/resolve-phrase';
import type { Tag } from '@domain/diet/tags';
import type { FoodMatch } from '@domain/guide/find-foods';
import type { Food } from '@domain/guide/guide-schema';

import { type ClassifiedLine, hasAmount } from './classify-line';
import { scanText } from './food-names';
import { isStapleOrVariety } from './staple-foods';

export function listMatches(lines: readonly ClassifiedLine[]): FoodMatch[] {
  return lines.flatMap((line) => scanText(line.text).matches);
}

function isTagListed(tag: Tag, listedMatches: readonly FoodMatch[]): boolean {
  return listedMatches.some(
    (match) => match.tags.includes(tag) || match.possibleTags.includes(tag),
  );
}

function hasOnlyUnlistedTags({ tags }: FoodMatch, listedMatches: readonly FoodMatch[]): boolean {
  return tags.length > 0 && !tags.some((tag) => isTagListed(tag, listedMatches));
}

/** The guide has options for what cooks buy, and seldom for a finished dish. */
function isGuideIngredient({ food }: FoodMatch): boolean {
  return food.ingredientId !== undefined;
}

/** True for "Cheese" above cheddar, and for "Candied pecans" above pecans. */
function isNamedAfter(food: Food, listedFood: Food): boolean {
  return (
    isVarietyOf(listedFood, food) || listedFood.terms.some((term) => food.id.endsWith(` ${term}`))
  );
}

/** True for a restricted ingredient that nothing in `listedMatches` accounts for. */
export function isUnlistedIngredient(
  match: FoodMatch,
  listedMatches: readonly FoodMatch[],
): boolean {
  return isGuideIngredient(match) && hasOnlyUnlistedTags(match, listedMatches);
}

/**
 * True when `text` may be an ingredient of its own, as opposed to the name of what `items` make.
 * "Pesto" is made from pine nuts and parmesan, but not from pasta and peas.
 */
export function canBeIngredient(text: string, items: readonly ClassifiedLine[]): boolean {
  const { mainMatch, matches } = scanText(text);
  if (!mainMatch) return false;
  const { food } = mainMatch;
  const listedMatches = listMatches(items);
  const isRepeated = listedMatches.some((match) => isNamedAfter(food, match.food));
  if (isStapleOrVariety(text, food) && !isRepeated) return true;
  if (!isGuideIngredient(mainMatch)) return hasOnlyUnlistedTags(mainMatch, listedMatches);
  const tags = matches.flatMap((match) => match.tags);
  if (tags.length === 0) return !isRepeated && !items.some(hasAmount);
  return !tags.every((tag) => isTagListed(tag, listedMatches));
}
