import { getPhraseKey, joinTokenKeys, tokenizeText } from '@domain/guide/tokenize';

import type { CompiledRules } from '../rules/compile-rules';
import type { AnalyzedLine } from './recipe-analysis';

type LineIndex = ReadonlyMap<string, AnalyzedLine[]>;

/** The ways in which a step may refer to the lines of one recipe. */
export interface LineLookup {
  byFoodId: LineIndex;
  /** By the words that may stand alone for the line: "cheese", "thigh". */
  byShortTerm: LineIndex;
  /** By the last words of the line's food: the "milk" of "coconut milk". */
  bySuffix: LineIndex;
  byIngredientId: LineIndex;
  /** By each word of the line's food: the "almond" of "almond flour". */
  byWord: LineIndex;
}

function indexLines(
  lines: readonly AnalyzedLine[],
  listKeys: (line: AnalyzedLine) => string[],
): LineIndex {
  const linesByKey = new Map<string, AnalyzedLine[]>();
  for (const line of lines) {
    for (const key of listKeys(line)) {
      const keyLines = linesByKey.get(key);
      if (!keyLines) linesByKey.set(key, [line]);
      else if (keyLines.at(-1) !== line) keyLines.push(line);
    }
  }
  return linesByKey;
}

function listSuffixes({ scan, tokens, line }: AnalyzedLine): string[] {
  const foodTokens = scan.mainMatch
    ? tokens.slice(scan.mainMatch.startIndex, scan.mainMatch.endIndex)
    : tokenizeText(line.name).slice(-2);
  return foodTokens.map((_, tokenIndex) => joinTokenKeys(foodTokens.slice(tokenIndex)));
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

export function createLineLookup(lines: readonly AnalyzedLine[], rules: CompiledRules): LineLookup {
  return {
    byFoodId: indexLines(lines, (line) => line.scan.matches.map((match) => match.food.id)),
    byShortTerm: indexLines(lines, (line) => listShortTerms(line, rules)),
    bySuffix: indexLines(lines, listSuffixes),
    byIngredientId: indexLines(lines, (line) => (line.ingredient ? [line.ingredient.id] : [])),
    byWord: indexLines(lines, listFoodWords),
  };
}
