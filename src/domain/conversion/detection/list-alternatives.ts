import { findCompletedFood } from '@domain/guide/complete-elisions';
import type { FoodMatch } from '@domain/guide/find-foods';
import {
  getKeywordKind,
  getRangeKey,
  isOneWord,
  type ScanContext,
} from '@domain/guide/scan-context';
import type { ParsedLine } from '@domain/recipe/recipe-body';

import { isSameKind, isVarietyOf, resolvePhrase } from './resolve-phrase';
import { hasContent, takePhrasesWhile, type Phrase } from './split-phrases';

export interface LineAlternative {
  /** The food's name in full: "beef stock" for the "beef" of "beef or vegetable stock". */
  name: string;
  match: FoodMatch;
}

function createAlternative(match: FoodMatch, raw: string, context: ScanContext): LineAlternative {
  const { terms, termKeys, id } = match.food;
  const key = getRangeKey(context, match);
  if (termKeys.some((termKey) => key.includes(termKey))) {
    return { name: raw.slice(match.start, match.end), match };
  }
  return { name: terms[termKeys.findIndex((termKey) => termKey.startsWith(key))] ?? id, match };
}

/** Reads the "oat" of "milk (or oat)" as oat milk. */
function completeWithMainNoun(match: FoodMatch, main: FoodMatch, context: ScanContext): FoodMatch {
  const phrase = { startIndex: main.startIndex - 1, endIndex: main.endIndex };
  const food = findCompletedFood(match, phrase, context);
  return food ? { ...match, food, tags: food.tags, possibleTags: food.possibleTags } : match;
}

function hasSameNoun({ food }: FoodMatch, main: FoodMatch, context: ScanContext): boolean {
  const nounKey = context.tokens[main.endIndex - 1]?.key;
  return food.termKeys.some((termKey) => termKey.endsWith(` ${nounKey}`));
}

/**
 * True for words that repeat or replace only a part of `main`: the "stock" of "beef broth or
 * stock", and the "guava" of "peach yogurt (or guava)".
 */
function isFragment(match: FoodMatch, main: FoodMatch, context: ScanContext): boolean {
  if (getKeywordKind(context, match.endIndex - 1) === 'qualifier') return true;
  if (!isOneWord(match)) return false;
  if (match.food !== main.food && isVarietyOf(main.food, match.food)) return true;
  const modifierFood = context.lexicon.foodTrie.get(context.tokens[main.startIndex]?.key ?? '');
  if (!modifierFood || isSameKind(match.food, main.food)) return false;
  return isSameKind(match.food, modifierFood);
}

/** False for "or 2 tsp oil" and "or soy milk with vinegar", which are not like-for-like swaps. */
function isPlainChoice(phrase: Phrase, nextPhrase: Phrase | undefined): boolean {
  const isMixture =
    nextPhrase?.link === 'addition' && (hasContent(nextPhrase) || nextPhrase.hasNumber);
  return !phrase.hasNumber && !isMixture;
}

/** Returns the phrases after A in "A, B or C" and in "A, such as B". */
export function selectChoicePhrases(laterPhrases: readonly Phrase[]): readonly Phrase[] {
  const isChoice = ({ link }: Phrase): boolean => link === 'alternative' || link === 'example';
  const listPhrases = takePhrasesWhile(
    laterPhrases,
    (phrase) => phrase.link === null || isChoice(phrase) || !hasContent(phrase),
  );
  return listPhrases.slice(0, listPhrases.map(isChoice).lastIndexOf(true) + 1);
}

/** Returns the foods that the author offers for the line's amount, or nothing without a choice. */
export function listAlternatives(
  line: ParsedLine,
  main: FoodMatch,
  laterPhrases: readonly Phrase[],
  context: ScanContext,
): LineAlternative[] {
  const choicePhrases = selectChoicePhrases(laterPhrases);
  const firstChoice = choicePhrases.find((phrase) => phrase.matches.length > 0);
  if (!firstChoice) return [];
  // "Oil (peanut or corn)" and "oil, such as peanut" list varieties, so "oil" is not a choice.
  const isVarietyList =
    firstChoice.link === 'example' || (firstChoice.link === null && firstChoice.isParenthesized);
  // The count of "1 egg or milk" does not apply to the milk.
  const isCounted = line.qty !== null && line.unit === null;
  const matches = choicePhrases
    .filter((phrase, phraseIndex) => isPlainChoice(phrase, laterPhrases[phraseIndex + 1]))
    .flatMap((phrase) => {
      const literalMatch = resolvePhrase(phrase, context);
      const match = literalMatch && completeWithMainNoun(literalMatch, main, context);
      if (!match || (match === literalMatch && isFragment(match, main, context))) return [];
      const isNested = phrase.isParenthesized && !firstChoice.isParenthesized;
      const isKindRequired = isVarietyList || isCounted || isNested || phrase.link === 'example';
      const isRelated = isSameKind(match.food, main.food) || hasSameNoun(match, main, context);
      return isKindRequired && !isRelated ? [] : [match];
    });
  return (isVarietyList ? matches : [main, ...matches]).map((match) =>
    createAlternative(match, line.raw, context),
  );
}
