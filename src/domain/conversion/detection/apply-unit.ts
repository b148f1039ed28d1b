import type { FoodMatch } from '@domain/guide/find-foods';
import { addTags } from '@domain/guide/food-span';
import { getRangeKey, type ScanContext } from '@domain/guide/scan-context';

/** Returns the key of the term that `unit` makes of `match`, or null when it implies none. */
function getImpliedKey(match: FoodMatch, unit: string, context: ScanContext): string | null {
  const { modifiersByUnit, powderRule } = context.lexicon;
  const modifierKey = modifiersByUnit[unit];
  if (modifierKey !== undefined) return `${modifierKey} ${getRangeKey(context, match)}`;
  const isPowder =
    powderRule.units.includes(unit) && context.tokens[match.startIndex - 1]?.key === powderRule.cue;
  return isPowder ? `${getRangeKey(context, match)} ${powderRule.noun}` : null;
}

/**
 * Reads the first food of "2 cans salmon" as canned salmon, and that of "1 tsp instant beef stock"
 * as a powder, where the food table has that term.
 */
export function applyUnit(
  matches: FoodMatch[],
  unit: string | null,
  context: ScanContext,
): FoodMatch[] {
  const [firstMatch, ...laterMatches] = matches;
  if (!firstMatch || unit === null) return matches;
  // The "chicken" of "chicken or beef broth" already stands for a longer term.
  if (!firstMatch.food.termKeys.includes(getRangeKey(context, firstMatch))) return matches;
  const food = context.lexicon.foodTrie.get(getImpliedKey(firstMatch, unit, context) ?? '');
  if (!food) return matches;
  return [addTags({ ...firstMatch, food }, food.tags, food.possibleTags), ...laterMatches];
}
