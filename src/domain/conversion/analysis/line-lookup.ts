import type { Tag } from '@domain/diet/tags';
import type { FoodMatch } from '@domain/guide/find-foods';
import type { GuideIndex } from '@domain/guide/guide-index';
import { getPhraseKey, tokenizeText, type Token } from '@domain/guide/tokenize';

import { groupByKeys } from '../collections';
import { getCompiledRules, type CompiledRules } from '../rules/compile-rules';
import { mergePhraseSets, type PhraseSet } from '../rules/phrase-list';
import { hasNoun } from './classify-match';
import type { AnalyzedLine } from './recipe-analysis';

type LineIndex = ReadonlyMap<string, AnalyzedLine[]>;

/** The ways in which a step may refer to the lines of one recipe. */
export interface LineLookup {
  lines: readonly AnalyzedLine[];
  /** By the foods that the line calls for. */
  byFoodId: LineIndex;
  /** By every food of the line: the "penne" of "pasta, such as penne". */
  byExampleId: LineIndex;
  /** By the words that may stand alone for the line: "cheese", "thigh". */
  byShortTerm: LineIndex;
  /** By the words for one part of the line's food: "white". */
  byPartTerm: LineIndex;
  /** By the last words of the line's food: the "milk" of "coconut milk". */
  bySuffix: LineIndex;
  byIngredientId: LineIndex;
  /** By each word of the line's food: the "almond" of "almond flour". */
  byWord: LineIndex;
  /** Every word of every line. */
  tokenKeys: PhraseSet;
  /** The tags of the lines' foods, before any qualifier. */
  tags: ReadonlySet<Tag>;
}

function listFoodIds({ scan }: AnalyzedLine): string[] {
  const matches = scan.mainMatch
    ? [scan.mainMatch, ...scan.secondMatches, ...scan.alternatives.map(({ match }) => match)]
    : scan.matches;
  return matches.map((match) => match.food.id);
}

/** Returns the words of a food's name, completing the "turkey" of "turkey or chicken broth". */
function listNameKeys(
  { startIndex, endIndex, food }: FoodMatch,
  tokens: readonly Token[],
): string[] {
  const keys = tokens.slice(startIndex, endIndex).map(({ key }) => key);
  if (tokens[endIndex]?.key !== 'or' || food.termKeys.includes(keys.join(' '))) return keys;
  return food.termKeys.find((term) => term.startsWith(`${keys.join(' ')} `))?.split(' ') ?? keys;
}

function listSuffixes({ scan, tokens, line }: AnalyzedLine): string[] {
  const names = scan.mainMatch
    ? [scan.mainMatch, ...scan.alternatives.map(({ match }) => match)].map((match) =>
        listNameKeys(match, tokens),
      )
    : [
        tokenizeText(line.name)
          .slice(-2)
          .map(({ key }) => key),
      ];
  return names.flatMap((keys) => keys.map((_, keyIndex) => keys.slice(keyIndex).join(' ')));
}

function listFoodWords({ scan, tokens }: AnalyzedLine): string[] {
  const foodTokens = tokens.slice(scan.mainMatch?.startIndex, scan.mainMatch?.endIndex);
  return foodTokens.map((token) => token.key);
}

function listShortTerms({ scan, tokens }: AnalyzedLine, rules: CompiledRules): string[] {
  if (!scan.mainMatch) return [];
  const { food, endIndex } = scan.mainMatch;
  const lastKeys = tokens.slice(endIndex - 1, endIndex + 1).map((token) => token.key);
  return [
    ...(food.genericTerms ?? []).map(getPhraseKey),
    ...lastKeys.filter((key) => rules.vocabulary.shortTerms.has(key)),
  ];
}

function listPartTerms({ scan }: AnalyzedLine, index: GuideIndex): string[] {
  return Object.entries(index.guide.conversion.partTerms)
    .filter(([, foodId]) => foodId === scan.mainMatch?.food.id)
    .map(([term]) => getPhraseKey(term));
}

function canBeCut(
  { ingredient, scan }: AnalyzedLine,
  index: GuideIndex,
  rules: CompiledRules,
): boolean {
  const { categories = [] } = index.guide.conversion.rawFoods;
  const { cutAnimals, uncutIngredients } = rules.vocabulary;
  // The guide has no ingredient for a whole turkey, which has a breast all the same.
  if (!ingredient)
    return !!scan.mainMatch?.tags.length && hasNoun(cutAnimals, scan.mainMatch.food.id);
  if (!categories.includes(ingredient.category)) return false;
  const keys = tokenizeText(ingredient.name).map(({ key }) => key);
  return keys.some((key) => cutAnimals.has(key)) && !keys.some((key) => uncutIngredients.has(key));
}

/** A cut that no line names means any line of meat or fish: "the cutlets" for a pork loin. */
function indexShortTerms(
  lines: readonly AnalyzedLine[],
  index: GuideIndex,
  rules: CompiledRules,
): LineIndex {
  const linesByTerm = groupByKeys(lines, (line) => listShortTerms(line, rules));
  const cutLines = lines.filter((line) => canBeCut(line, index, rules));
  if (cutLines.length === 0) return linesByTerm;
  const cutEntries = [...rules.vocabulary.mainCuts].map((key) => [key, cutLines] as const);
  return new Map([...cutEntries, ...linesByTerm]);
}

/** Omits a dish that a remark only mentions: the "pancakes" of "flour, for the pancakes". */
function listExampleIds({ scan }: AnalyzedLine, rules: CompiledRules): string[] {
  const isNamed = ({ food, possibleTags }: FoodMatch): boolean =>
    !food.tags.some((tag) => possibleTags.includes(tag)) ||
    !rules.vocabulary.intermediates.has(food.termKeys[0] ?? '');
  return scan.matches.filter(isNamed).map(({ food }) => food.id);
}

export function createLineLookup(lines: readonly AnalyzedLine[], index: GuideIndex): LineLookup {
  const rules = getCompiledRules(index);
  return {
    lines,
    byFoodId: groupByKeys(lines, listFoodIds),
    byExampleId: groupByKeys(lines, (line) => listExampleIds(line, rules)),
    byShortTerm: indexShortTerms(lines, index, rules),
    byPartTerm: groupByKeys(lines, (line) => listPartTerms(line, index)),
    bySuffix: groupByKeys(lines, listSuffixes),
    byIngredientId: groupByKeys(lines, (line) => (line.ingredient ? [line.ingredient.id] : [])),
    byWord: groupByKeys(lines, listFoodWords),
    tokenKeys: mergePhraseSets(lines.map((line) => line.tokenKeys)),
    tags: new Set(lines.flatMap(({ scan }) => scan.matches.flatMap(({ food }) => food.tags))),
  };
}
