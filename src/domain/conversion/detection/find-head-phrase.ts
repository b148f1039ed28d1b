import type { FoodMatch } from '@domain/guide/find-foods';
import { canHaveCuts } from '@domain/guide/match-terms';
import { isOneWord, type ScanContext } from '@domain/guide/scan-context';

import { canModifyNext } from './compare-choices';
import { isPhraseRecognized, isSameKind } from './resolve-phrase';
import { hasContent, hasFood, takePhrasesWhile, type Phrase } from './split-phrases';

/** The most words of a list item. A longer phrase is a note. */
const MAX_ITEM_LENGTH = 2;

/** Returns the phrases from the line's name on, without its amount or a label such as "Glaze:". */
export function skipToName(phrases: readonly Phrase[]): readonly Phrase[] {
  const isName = (phrase: Phrase): boolean => hasContent(phrase) && !phrase.isParenthesized;
  const nameIndexes = phrases.flatMap((phrase, phraseIndex) => (isName(phrase) ? phraseIndex : []));
  const [firstIndex = phrases.findIndex(hasContent), secondIndex = -1] = nameIndexes;
  if (firstIndex === -1) return [];
  const secondPhrase = phrases[secondIndex];
  const isSecondName = secondPhrase?.link === null || secondPhrase?.link === 'possessive';
  const isLabel =
    phrases[firstIndex + 1]?.punctuation === ':' && isSecondName && hasFood(secondPhrase);
  return phrases.slice(isLabel ? secondIndex : firstIndex);
}

/** True for the "veal" of "veal or duck demi-glace", which is a kind of meat as the duck is. */
function isFirstOfTwoModifiers(
  match: FoodMatch,
  nextPhrase: Phrase,
  context: ScanContext,
): boolean {
  const nextMatch = nextPhrase.matches.at(-1);
  const secondFood = context.lexicon.foodTrie.get(context.tokens[nextPhrase.startIndex]?.key ?? '');
  if (!nextMatch || !secondFood || !isOneWord(match) || !canHaveCuts(match, context)) return false;
  return (
    secondFood !== match.food &&
    isSameKind(match.food, secondFood) &&
    !isSameKind(match.food, nextMatch.food)
  );
}

/**
 * True when `phrase` may only modify the noun of `nextPhrase`: the "Acme" of "Acme or other
 * butter" and the "mango" of "mango or lemon yogurt". The next phrase is a food under both readings.
 */
function isPossibleModifier(
  phrase: Phrase,
  nextPhrase: Phrase | undefined,
  unit: string | null,
  context: ScanContext,
): boolean {
  const nextMatch = nextPhrase?.matches.at(-1);
  if (!nextPhrase || !nextMatch || nextPhrase.link !== 'alternative') return false;
  if (nextPhrase.hasNumber || nextPhrase.isParenthesized) return false;
  const match = phrase.matches.at(-1);
  if (!match) return true;
  if (isFirstOfTwoModifiers(match, nextPhrase, context)) return true;
  const hasOwnSwap = match.tags.length > 0 && match.food.ingredientId !== undefined;
  // Only the bread of "4 slices buttermilk or white bread" comes in slices.
  const hasUnit = ({ food }: FoodMatch): boolean => food.unitGrams?.[unit ?? ''] !== undefined;
  const isUnitOfNext = hasUnit(nextMatch) && !hasUnit(match);
  return (!hasOwnSwap || isUnitOfNext) && canModifyNext(match, nextMatch, context);
}

/** True for the "4 oz garlic" of "4 oz garlic and herb feta". */
function isFirstFlavor(phrase: Phrase, nextPhrase: Phrase | undefined): boolean {
  if (nextPhrase?.link !== 'addition' || nextPhrase.punctuation !== '') return false;
  if (!phrase.hasNumber || nextPhrase.hasNumber) return false;
  const [secondFlavor, head] = nextPhrase.matches;
  return (
    phrase.matches.every(({ tags }) => tags.length === 0) &&
    secondFlavor?.tags.length === 0 &&
    !!head?.tags.length
  );
}

/** Returns `namePhrases` from the one that names the line's food on. */
export function skipToHead(
  namePhrases: readonly Phrase[],
  unit: string | null,
  context: ScanContext,
): readonly Phrase[] {
  const [firstPhrase, secondPhrase] = namePhrases;
  const isSkipped =
    firstPhrase &&
    (isFirstFlavor(firstPhrase, secondPhrase) ||
      isPossibleModifier(firstPhrase, secondPhrase, unit, context));
  return isSkipped ? namePhrases.slice(1) : namePhrases;
}

/** Returns the items of a line that is a list of foods: "rice, raita, skordalia and lime". */
function listItems(laterPhrases: readonly Phrase[]): readonly Phrase[] {
  const items = takePhrasesWhile(
    laterPhrases,
    (phrase) =>
      !phrase.isParenthesized &&
      hasContent(phrase) &&
      (phrase.link === null || phrase.link === 'addition' || phrase.link === 'alternative') &&
      (hasFood(phrase) || phrase.endIndex - phrase.startIndex <= MAX_ITEM_LENGTH),
  );
  return items.some(hasFood) ? items : [];
}

/** True when the guide knows the first food and each one that is joined to it or listed with it. */
export function isNameRecognized(namePhrases: readonly Phrase[], context: ScanContext): boolean {
  const [firstPhrase, ...laterPhrases] = namePhrases;
  if (!firstPhrase) return false;
  const joinedPhrases = takePhrasesWhile(
    laterPhrases,
    ({ link, punctuation }) =>
      punctuation === '' && (link === 'addition' || link === 'alternative'),
  );
  return [firstPhrase, ...joinedPhrases, ...listItems(laterPhrases)].every((phrase) =>
    isPhraseRecognized(phrase, context),
  );
}
