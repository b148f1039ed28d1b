import type { FoodMatch } from '@domain/guide/find-foods';
import { subtractTags } from '@domain/guide/food-span';
import type { Food } from '@domain/guide/guide-schema';
import {
  getRangeKey,
  isOneWord,
  isPreparationWord,
  isSpecialTerm,
  type ScanContext,
} from '@domain/guide/scan-context';

import { findMisspelledFoods } from './find-misspelled-foods';
import { hasUnknownWordAfter, type Phrase } from './split-phrases';

/** True when `variety` is a kind of `food`: gouda is a cheese. */
export function isVarietyOf(variety: Food, food: Food): boolean {
  return variety === food || (variety.genericTerms ?? []).some((term) => food.terms.includes(term));
}

/** True for two foods of one kind: two cheeses, or a cheese and "cheese". */
export function isSameKind(first: Food, second: Food): boolean {
  return (
    isVarietyOf(first, second) ||
    isVarietyOf(second, first) ||
    (first.genericTerms ?? []).some((term) => second.genericTerms?.includes(term))
  );
}

/** True when the guide knows the head noun: "garlic" does not vouch for "garlic skordalia". */
export function isPhraseRecognized(phrase: Phrase, context: ScanContext): boolean {
  if (phrase.unknownIndexes.length === 0) return true;
  const head = phrase.matches.at(-1);
  if (!head || hasUnknownWordAfter(head, phrase)) return false;
  return !isSpecialTerm(context, 'vague', getRangeKey(context, head));
}

function hasFormAfter(head: FoodMatch, phrase: Phrase, context: ScanContext): boolean {
  const laterKeywords = context.keywords.slice(head.endIndex, phrase.endIndex);
  return laterKeywords.some((keyword) => keyword?.value.kind === 'form');
}

/**
 * True when the plain food before `head` can only be its flavor: "pear vodka", "lime-flavored
 * gelatin". A base noun may be made of that food instead: "pumpkin seed butter".
 */
function isFlavored(modifier: FoodMatch, head: FoodMatch, context: ScanContext): boolean {
  if (modifier.tags.length > 0 || head.tags.length === 0) return false;
  if (isSpecialTerm(context, 'derived', getRangeKey(context, head))) return false;
  if (context.lexicon.labeledIngredientIds.has(head.food.ingredientId ?? '')) return true;
  // Any other swap would lose the coating of "chocolate-covered almonds".
  if (modifier.possibleTags.length > 0) return false;
  return (
    isPreparationWord(context, modifier.endIndex) ||
    !isOneWord(head) ||
    (!!head.food.genericTerms?.length &&
      !isSpecialTerm(context, 'vague', getRangeKey(context, head)))
  );
}

/** Returns the one food that two adjacent foods name, or null when they name a third. */
function resolveCompound(
  modifier: FoodMatch,
  head: FoodMatch,
  context: ScanContext,
): FoodMatch | null {
  if (isVarietyOf(modifier.food, head.food)) return modifier;
  if (isFlavored(modifier, head, context)) return head;
  const { tags } = modifier.food;
  const isCovered = tags.length > 0 && subtractTags(tags, head.food.tags).length === 0;
  return isCovered ? head : null;
}

/**
 * Returns the food that `phrase` names. "Gouda cheese" names gouda and "venison chorizo" names
 * chorizo, but "salmon crackers", "kefir powder" and "breaded hake" name no food of the guide.
 */
export function resolvePhrase(phrase: Phrase, context: ScanContext): FoodMatch | null {
  const head = phrase.matches.at(-1);
  if (!head || !isPhraseRecognized(phrase, context) || hasFormAfter(head, phrase, context)) {
    return null;
  }
  // "Penut butter" is not butter.
  if (findMisspelledFoods(phrase, context).length > 0) return null;
  const resolvedMatch = phrase.matches
    .slice(0, -1)
    .reduceRight<FoodMatch | null>(
      (match, modifier) => match && resolveCompound(modifier, match, context),
      head,
    );
  const hasOtherTag = resolvedMatch?.tags.some((tag) => !resolvedMatch.food.tags.includes(tag));
  return hasOtherTag ? null : resolvedMatch;
}
