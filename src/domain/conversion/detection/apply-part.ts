import type { FoodMatch } from '@domain/guide/find-foods';
import type { ScanContext } from '@domain/guide/scan-context';

/** Reads the first food of "4 eggs, whites only" as that part, where the food table has its term. */
export function applyPart(matches: FoodMatch[], { tokens, lexicon }: ScanContext): FoodMatch[] {
  const firstMatch = matches[0];
  if (!firstMatch?.tags.length || tokens[firstMatch.endIndex + 1]?.key !== 'only') return matches;
  const { endIndex } = firstMatch;
  const food = lexicon.foodTrie.get(`${tokens[endIndex - 1]?.key} ${tokens[endIndex]?.key}`);
  return food
    ? [{ ...firstMatch, food }, ...matches.filter((match) => match.startIndex > endIndex)]
    : matches;
}
