import type { FoodMatch } from '@domain/guide/find-foods';
import { getPhraseKey } from '@domain/guide/tokenize';
import { getNounKey, getRangeKey, isOneWord } from '@domain/guide/scan-context';

import { isFunctionWord } from '../rules/function-words';
import { isIndefinite } from './classify-match';
import { isCoatingVerb } from './detect-coating-verb';
import type { LineLookup } from './line-lookup';
import { isMixtureName } from './mention-syntax';
import type { AnalyzedLine, MentionScope, Sentence } from './recipe-analysis';
import { getAdjoiningKey } from './split-sentences';

/** Returns the lines of both lists once each. The result may be one of the lists. */
export function mergeLines(
  first: AnalyzedLine[] = [],
  second: AnalyzedLine[] = [],
): AnalyzedLine[] {
  if (first.length === 0) return second;
  const isPrefix = second.every((line, lineIndex) => line === first[lineIndex]);
  return isPrefix ? first : [...new Set([...first, ...second])];
}

function hasTagsOfFood({ scan }: AnalyzedLine, match: FoodMatch): boolean {
  return match.tags.every((tag) => scan.matches.some(({ food }) => food.tags.includes(tag)));
}

/** Returns the lines whose name `match` shortens: "the milk" for coconut milk, "the cheese". */
export function findShortenedLines(
  match: FoodMatch,
  sentence: Sentence,
  { lookup, rules }: MentionScope,
): AnalyzedLine[] {
  const key = getRangeKey(sentence, match);
  const lines = mergeLines(lookup.byShortTerm.get(key), lookup.bySuffix.get(key));
  if (match.tags.length === 0 || !isOneWord(match)) return lines;
  const taggedLines = lines.filter((line) => hasTagsOfFood(line, match));
  if (taggedLines.length === lines.length) return lines;
  // Neither "with butter" nor "butter the pan" means the peanut butter.
  const isOwnFood =
    isIndefinite(sentence, match.startIndex) || isCoatingVerb(match, sentence, rules);
  if (isOwnFood) return taggedLines;
  return lines.filter(
    ({ scan }) => !rules.vocabulary.unshortenedFoods.has(scan.mainMatch?.food.id ?? ''),
  );
}

/** Returns the lines with another name that ends in `match`: Jell-O is "flavored gelatin". */
function findSynonymLines(
  match: FoodMatch,
  sentence: Sentence,
  lookup: LineLookup,
): AnalyzedLine[] {
  if (match.tags.length === 0 || isIndefinite(sentence, match.startIndex)) return [];
  const ending = ` ${getRangeKey(sentence, match)}`;
  return lookup.lines.filter(({ scan }) =>
    scan.mainMatch?.food.termKeys.some((term) => term.endsWith(ending)),
  );
}

/** Returns the chicken stock for the "chicken" of "chicken and beef stocks". */
export function findElidedLines(
  match: FoodMatch,
  sentence: Sentence,
  { lookup }: MentionScope,
): AnalyzedLine[] {
  if (getAdjoiningKey(sentence, match.endIndex) !== 'and') return [];
  const key = getRangeKey(sentence, match);
  const nounIndex = match.endIndex + 2;
  const isListed =
    lookup.byFoodId.has(match.food.id) || lookup.byShortTerm.has(key) || lookup.bySuffix.has(key);
  const secondKey = getAdjoiningKey(sentence, match.endIndex + 1);
  if (isListed || secondKey === key || isFunctionWord(secondKey)) return [];
  return lookup.bySuffix.get(`${key} ${getAdjoiningKey(sentence, nounIndex)}`) ?? [];
}

/** Returns the lines that `match` names loosely: "the pasta", "the almond mixture". */
export function findRelatedLines(
  match: FoodMatch,
  sentence: Sentence,
  { lookup, rules, index }: MentionScope,
): AnalyzedLine[] {
  const ingredient = index.ingredientsById.get(match.food.ingredientId ?? '');
  // "The tenders" and "the steaks" are what an earlier step cut a line into.
  const isCut = rules.vocabulary.shortTerms.has(getNounKey(sentence, match));
  const synonyms = [match.food.id, ...(isCut ? (match.food.genericTerms?.slice(0, 1) ?? []) : [])];
  const synonymLines = synonyms.flatMap(
    (term) =>
      lookup.byShortTerm.get(getPhraseKey(term)) ??
      lookup.byWord.get(term)?.filter((line) => isCut && !line.ingredient) ??
      [],
  );
  const lines = [
    ...(lookup.byIngredientId.get(ingredient?.id ?? '') ?? []),
    ...(lookup.byExampleId.get(match.food.id) ?? []),
    ...synonymLines.filter((line) => hasTagsOfFood(line, match)),
  ];
  if (lines.length > 0) return [...new Set(lines)];
  const isMixture = isMixtureName({ sentence, endIndex: match.endIndex });
  const isModifier = rules.vocabulary.headNouns.has(getAdjoiningKey(sentence, match.endIndex));
  const key = getRangeKey(sentence, match);
  return (lookup.byWord.get(key) ?? findSynonymLines(match, sentence, lookup)).filter((line) => {
    const isSameKind = !line.ingredient || line.ingredient.category === ingredient?.category;
    return isMixture || (hasTagsOfFood(line, match) && (isSameKind || isModifier));
  });
}

/** Returns the lines of which `match` is a part or a state: "the yolks", "the ground turkey". */
export function findWholeLines(match: FoodMatch, { lookup, rules }: MentionScope): AnalyzedLine[] {
  const isStateOf = (term: string): boolean =>
    rules.vocabulary.states.has(match.food.id.replace(` ${term}`, ''));
  const wholeFoodIds = (match.food.genericTerms ?? []).filter(
    (term) => match.food.id.startsWith(`${term} `) || isStateOf(term),
  );
  return wholeFoodIds.flatMap(
    (foodId) => lookup.byFoodId.get(foodId) ?? lookup.bySuffix.get(foodId) ?? [],
  );
}
