import type { FoodMatch } from '@domain/guide/find-foods';
import { getPhraseKey, joinTokenKeys } from '@domain/guide/tokenize';

import type { CompiledRules } from '../rules/compile-rules';
import {
  CONJUNCTIONS,
  DEFINITE_DETERMINERS,
  INDEFINITE_MARKERS,
  PREPOSITIONS,
} from '../rules/function-words';
import type { LineLookup } from './line-lookup';
import type { AnalyzedLine, Sentence } from './recipe-analysis';
import { getAdjoiningKey } from './split-sentences';

const DETERMINER_DISTANCE = 3;

function listKeysBefore({ tokens }: Sentence, startIndex: number): string[] {
  const firstIndex = Math.max(0, startIndex - DETERMINER_DISTANCE);
  return tokens.slice(firstIndex, startIndex).map((token) => token.key);
}

export function hasDefiniteDeterminer(sentence: Sentence, startIndex: number): boolean {
  const nearestKey = listKeysBefore(sentence, startIndex)
    .reverse()
    .find((key) => DEFINITE_DETERMINERS.has(key) || PREPOSITIONS.has(key) || CONJUNCTIONS.has(key));
  return DEFINITE_DETERMINERS.has(nearestKey ?? '');
}

/** True for "with butter" and "a splash of milk", which may bring in a food that no line has. */
function isIndefinite(sentence: Sentence, startIndex: number): boolean {
  return (
    listKeysBefore(sentence, startIndex).some((key) => INDEFINITE_MARKERS.has(key)) &&
    !hasDefiniteDeterminer(sentence, startIndex)
  );
}

function hasTagsOfFood(line: AnalyzedLine, match: FoodMatch): boolean {
  const lineTags = line.scan.matches.flatMap((lineMatch) => lineMatch.food.tags);
  return match.tags.every((tag) => lineTags.includes(tag));
}

function isFirstWordOfLine(line: AnalyzedLine, match: FoodMatch, category?: string): boolean {
  return hasTagsOfFood(line, match) && (!line.ingredient || line.ingredient.category === category);
}

interface CandidateQuery {
  match: FoodMatch;
  /** The guide category of the matched food. */
  category: string | undefined;
  sentence: Sentence;
}

/** Returns the lines that a shorter or more general name may mean: "the milk", "the pasta". */
export function findLooseCandidates(
  { match, category, sentence }: CandidateQuery,
  lookup: LineLookup,
  rules: CompiledRules,
): AnalyzedLine[] {
  const key = joinTokenKeys(sentence.tokens.slice(match.startIndex, match.endIndex));
  const isAlias = (line: AnalyzedLine): boolean =>
    hasTagsOfFood(line, match) || !isIndefinite(sentence, match.startIndex);
  const isModifier = rules.vocabulary.headNouns.has(getAdjoiningKey(sentence, match.endIndex));
  const findByTerm = (term: string): AnalyzedLine[] => [
    ...new Set([...(lookup.byShortTerm.get(term) ?? []), ...(lookup.bySuffix.get(term) ?? [])]),
  ];
  const strategies: (() => AnalyzedLine[] | undefined)[] = [
    () => findByTerm(key).filter(isAlias),
    () => findByTerm(getPhraseKey(match.food.id)).filter((line) => hasTagsOfFood(line, match)),
    () => lookup.byIngredientId.get(match.food.ingredientId ?? ''),
    () =>
      lookup.byWord
        .get(key)
        ?.filter((line) => isModifier || isFirstWordOfLine(line, match, category)),
  ];
  for (const strategy of strategies) {
    const lines = strategy();
    if (lines?.length) return lines;
  }
  return [];
}

/** Returns the lines that a more specific name may mean: "the yolks", "the shredded chicken". */
export function findParentCandidates(
  { match, category, sentence }: CandidateQuery,
  lookup: LineLookup,
): AnalyzedLine[] {
  const wordKeys = sentence.tokens.slice(match.startIndex, match.endIndex).map(({ key }) => key);
  const termKeys = getPhraseKey(match.food.id).split(' ');
  const parentKeys = (match.food.genericTerms ?? [])
    .map(getPhraseKey)
    .filter((key) => wordKeys.includes(key) || termKeys.includes(key));
  const lines = parentKeys.flatMap((key) => lookup.byWord.get(key) ?? []);
  return [...new Set(lines)].filter(
    (line) => hasTagsOfFood(line, match) && (!category || line.ingredient?.category === category),
  );
}
