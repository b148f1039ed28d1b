import { findCompletedFood } from '@domain/guide/complete-elisions';
import type { FoodMatch } from '@domain/guide/find-foods';
import { getRangeKey, type ScanContext } from '@domain/guide/scan-context';
import { parseQuantity } from '@domain/measurement/parse-quantity';
import { findUnit } from '@domain/measurement/units';
import type { ParsedLine } from '@domain/recipe/recipe-body';

import {
  canModifyNext,
  isFragment,
  isMoreConcentrated,
  hasSameKindOrNoun,
} from './compare-choices';
import { resolvePhrase } from './resolve-phrase';
import { hasContent, hasFood, takePhrasesWhile, type Phrase } from './split-phrases';

export type ScannedFields = Pick<ParsedLine, 'raw' | 'qty' | 'unit'>;

export interface LineAlternative {
  /** The food's name in full: "beef stock" for the "beef" of "beef or vegetable stock". */
  name: string;
  match: FoodMatch;
}

function createAlternative(match: FoodMatch, raw: string, context: ScanContext): LineAlternative {
  const { terms, termKeys, id } = match.food;
  const key = getRangeKey(context, match);
  if (termKeys.some((termKey) => key.includes(termKey))) {
    return { name: raw.slice(match.start, match.end).replace(/[()]/g, ''), match };
  }
  return { name: terms[termKeys.findIndex((termKey) => termKey.startsWith(key))] ?? id, match };
}

/** Reads the "oat" of "milk (or oat)" as oat milk. */
function completeWithMainNoun(match: FoodMatch, main: FoodMatch, context: ScanContext): FoodMatch {
  const phrase = { startIndex: main.startIndex - 1, endIndex: main.endIndex };
  const food = findCompletedFood(match, phrase, context);
  return food ? { ...match, food, tags: food.tags, possibleTags: food.possibleTags } : match;
}

function hasAmount(phrase: Phrase, context: ScanContext): boolean {
  const leadingTokens = context.tokens.slice(phrase.startIndex, phrase.matches[0]?.startIndex);
  return (
    phrase.hasNumber ||
    leadingTokens.some(({ word }) => findUnit(word) !== null || parseQuantity(word) !== null)
  );
}

/** Ends the choices at "or 2 tsp oil", and omits "or soy milk with vinegar". */
function selectLikeForLike(laterPhrases: readonly Phrase[], context: ScanContext): Phrase[] {
  return takePhrasesWhile(
    selectChoicePhrases(laterPhrases),
    (phrase) => !hasFood(phrase) || !hasAmount(phrase, context),
  ).filter((_, phraseIndex) => {
    const nextPhrase = laterPhrases[phraseIndex + 1];
    return !(nextPhrase?.link === 'addition' && (hasContent(nextPhrase) || nextPhrase.hasNumber));
  });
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

/** Of a brand and its food, as in "Crisco shortening", returns the food's own name. */
function resolveChoice(phrase: Phrase, context: ScanContext): FoodMatch | null {
  const match = resolvePhrase(phrase, context);
  const head = phrase.matches.at(-1);
  return head && head.food === match?.food ? head : match;
}

/** Skips the parenthesis of "ghee (clarified butter) or oil", which only explains the main food. */
function findFirstChoice(laterPhrases: readonly Phrase[]): Phrase | undefined {
  const [first, second] = selectChoicePhrases(laterPhrases).filter(hasFood);
  const isExplanation = first?.isParenthesized && first.link === null;
  return isExplanation && second?.link === 'alternative' && !second.isParenthesized
    ? second
    : first;
}

/** Returns the foods that the author offers for the line's amount, or nothing without a choice. */
export function listAlternatives(
  line: ScannedFields,
  main: FoodMatch,
  laterPhrases: readonly Phrase[],
  context: ScanContext,
): LineAlternative[] {
  const firstChoice = findFirstChoice(laterPhrases);
  const firstMatch = firstChoice?.matches.at(-1);
  if (!firstChoice || !firstMatch) return [];
  // "Oil (peanut or corn)" and "oil, such as peanut" list varieties, so "oil" is not a choice.
  const isVarietyList =
    firstChoice.link === 'example' || (firstChoice.link === null && firstChoice.isParenthesized);
  // The count of "1 egg or milk" does not apply to the milk.
  const isCounted = line.qty !== null && line.unit === null;
  const matches = selectLikeForLike(laterPhrases, context).flatMap((phrase) => {
    const literalMatch = resolveChoice(phrase, context);
    if (!literalMatch || isMoreConcentrated(literalMatch, main, context)) return [];
    const match = completeWithMainNoun(literalMatch, main, context);
    if (match === literalMatch && isFragment(match, main, context)) return [];
    const isNested = phrase.isParenthesized && !firstChoice.isParenthesized;
    const isSameKindRequired = isVarietyList || isCounted || isNested || phrase.link === 'example';
    return isSameKindRequired && !hasSameKindOrNoun(match, main, context) ? [] : [match];
  });
  const isMainDoubtful = firstChoice.punctuation === '' && canModifyNext(main, firstMatch, context);
  return (isVarietyList || isMainDoubtful ? matches : [main, ...matches]).map((match) =>
    createAlternative(match, line.raw, context),
  );
}
