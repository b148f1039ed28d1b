import type { FoodMatch } from '@domain/guide/find-foods';
import { getLexicon } from '@domain/guide/lexicon';
import { getNounKey, getRangeKey } from '@domain/guide/scan-context';

import { isVarietyOf } from '../detection/resolve-phrase';
import { CONJUNCTIONS, PREPOSITIONS } from '../rules/function-words';
import { hasCommonPhrase } from '../rules/phrase-list';
import {
  hasNoun,
  isBought,
  isIndefinite,
  isPluralAt,
  isServed,
  listKeysBefore,
} from './classify-match';
import type { MentionScope, Sentence } from './recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from './split-sentences';

function isSuggestedSide(match: FoodMatch, sentence: Sentence, { rules }: MentionScope): boolean {
  return (
    hasCommonPhrase(sentence.phrases, rules.vocabulary.servingCues) &&
    isIndefinite(sentence, match.startIndex)
  );
}

/** False for a food whose tags no line has, so that the recipe cannot make it. */
function hasSourceLine({ tags }: FoodMatch, { lookup }: MentionScope): boolean {
  return tags.length === 0 || tags.some((tag) => lookup.tags.has(tag));
}

function isNamedByHeading(match: FoodMatch, sentence: Sentence, scope: MentionScope): boolean {
  const { intermediates, accompaniments, dishes, boughtSides, packageCues } =
    scope.rules.vocabulary;
  const key = getRangeKey(sentence, match);
  if (!key.split(' ').every((word) => scope.headingKeys.has(word) || CONJUNCTIONS.has(word)))
    return false;
  const isBoughtSide = hasNoun(boughtSides, key) || !hasSourceLine(match, scope);
  if (isBoughtSide && !hasNoun(scope.productKeys, key)) return false;
  // "Chicken pitas" has a line for its pita breads, and "Dip for bread" makes no bread.
  if (hasNoun(dishes, key))
    return (
      !scope.lookup.byIngredientId.has(match.food.ingredientId ?? '') &&
      !isSuggestedSide(match, sentence, scope) &&
      !sentence.tokens.some((token) => packageCues.has(token.key))
    );
  const isPreparedDish = !match.food.ingredientId && !match.food.genericTerms?.length;
  return isPreparedDish || hasNoun(intermediates, key) || hasNoun(accompaniments, key);
}

/** True for the "egg" of "egg rolls" in a recipe of that name. */
function isInFixedName(match: FoodMatch, sentence: Sentence, scope: MentionScope): boolean {
  const firstKey = sentence.tokens[match.startIndex]?.key ?? '';
  if (!scope.headingKeys.has(firstKey) || match.endIndex > match.startIndex + 2) return false;
  const key = `${firstKey} ${getAdjoiningKey(sentence, match.startIndex + 1)}`;
  return scope.rules.vocabulary.fixedNames.has(key) && !scope.lookup.bySuffix.has(key);
}

/** True for "the lasagna" in a recipe of that name, although a line has lasagna noodles. */
export function isTitleDish(match: FoodMatch, sentence: Sentence, scope: MentionScope): boolean {
  const key = getRangeKey(sentence, match);
  const { intermediates, accompaniments } = scope.rules.vocabulary;
  const isDishNoun =
    scope.headingKeys.has(key) &&
    (scope.productKeys.has(key) || hasSourceLine(match, scope)) &&
    !scope.lookup.bySuffix.has(key) &&
    (intermediates.has(key) || accompaniments.has(key));
  return isDishNoun || isInFixedName(match, sentence, scope);
}

/** True for the pasta of a recipe that kneads a dough, and the ice cream of an "ice cream maker". */
function isMadeByMethod(match: FoodMatch, sentence: Sentence, scope: MentionScope): boolean {
  const { rules, lookup, directionsText } = scope;
  const { doughProducts, doughCues, dishes, appliances } = rules.vocabulary;
  const key = getRangeKey(sentence, match);
  if (!doughProducts.has(key) && !dishes.has(key)) return false;
  const isListed = lookup.byIngredientId.has(match.food.ingredientId ?? '');
  if (isListed || isServed(match, sentence, rules)) return false;
  const nounKey = getNounKey(sentence, match);
  const cues = [
    ...(doughProducts.has(key) ? doughCues : []),
    ...[...appliances].map((appliance) => `${nounKey} ${appliance}`),
  ];
  return cues.some((cue) => directionsText.includes(cue));
}

/** True for "the bread" of a recipe for challah, whose lines have what it takes to make one. */
function isKindOfTitleDish(match: FoodMatch, sentence: Sentence, scope: MentionScope): boolean {
  const { rules, lookup, headingKeys, index } = scope;
  if (!rules.vocabulary.dishes.has(getRangeKey(sentence, match))) return false;
  if (!match.tags.every((tag) => lookup.tags.has(tag)) || isServed(match, sentence, rules))
    return false;
  const { foodTrie } = getLexicon(index);
  return [...headingKeys].some((key) => {
    const food = foodTrie.get(key);
    return !!food && food !== match.food && isVarietyOf(food, match.food);
  });
}

/** True for "shape into a roll", and false for "serve on a roll". */
function isShapeName(match: FoodMatch, sentence: Sentence, { rules }: MentionScope): boolean {
  const { startIndex } = match;
  if (!rules.vocabulary.shapes.has(getRangeKey(sentence, match))) return false;
  const keys = listKeysBefore(sentence, startIndex);
  const isBase = keys.includes('on') || keys.includes('onto') || keys[1] === 'in';
  return !isBase && !isPluralAt(sentence, startIndex) && !isServed(match, sentence, rules);
}

/** True for the "cookie dough scoops" of a recipe that makes no cookies. */
function isBoughtPortion(match: FoodMatch, sentence: Sentence, scope: MentionScope): boolean {
  const name = `${getNounKey(sentence, match)} ${getAdjoiningKey(sentence, match.endIndex)}`;
  if (!scope.rules.vocabulary.portionTools.has(name)) return false;
  const modifiers = sentence.tokens.slice(match.startIndex, match.endIndex - 1);
  return !hasSourceLine(match, scope) || modifiers.some(({ key }) => !scope.headingKeys.has(key));
}

/** True for what the recipe makes from its own lines: "the dough", "the pancakes". */
export function isRecipeProduct(
  match: FoodMatch,
  sentence: Sentence,
  scope: MentionScope,
): boolean {
  const isEvident =
    isNamedByHeading(match, sentence, scope) ||
    isMadeByMethod(match, sentence, scope) ||
    isKindOfTitleDish(match, sentence, scope) ||
    isShapeName(match, sentence, scope);
  if (isEvident) return true;
  if (isBoughtPortion(match, sentence, scope)) return false;
  const { rules, headingKeys, lookup } = scope;
  const { intermediates, accompaniments, headNouns } = rules.vocabulary;
  const key = getRangeKey(sentence, match);
  const words = key.split(' ');
  // Nothing in a recipe without fish explains the first word of "fish sauce".
  const isExplained = (word: string): boolean =>
    rules.verbs.get(word)?.form === 'participle' ||
    rules.vocabulary.modifiers.has(word) ||
    [intermediates, accompaniments, headNouns, headingKeys, lookup.byWord].some((set) =>
      set.has(word),
    );
  if (!accompaniments.has(key) && !words.every(isExplained)) return false;
  // "Cake layer" is a product, and "cake flour" is not.
  const hasProductNoun = [intermediates, accompaniments, headNouns].some((nouns) =>
    hasNoun(nouns, key),
  );
  if (hasProductNoun && words.some((word) => intermediates.has(word)))
    return !isSuggestedSide(match, sentence, scope);
  return (
    hasNoun(accompaniments, key) &&
    !PREPOSITIONS.has(getKeyBefore(sentence, match.startIndex)) &&
    !isIndefinite(sentence, match.startIndex) &&
    !isBought(match, sentence, rules)
  );
}

/** True for "strain the broth", which has no label to check, and false for "thin with broth". */
export function isOwnMixture(
  match: FoodMatch,
  sentence: Sentence,
  { rules }: MentionScope,
): boolean {
  return (
    match.tags.length === 0 &&
    rules.vocabulary.ownMixtures.has(getRangeKey(sentence, match)) &&
    !(match.food.ingredientId && isIndefinite(sentence, match.startIndex))
  );
}
