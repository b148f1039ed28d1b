import type { FoodMatch } from '@domain/guide/find-foods';
import { addTags } from '@domain/guide/food-span';
import { getRangeKey, type ScanContext } from '@domain/guide/scan-context';

/** Reads the first food of "2 cans salmon" as canned salmon, where the food table has that term. */
export function applyUnit(
  matches: FoodMatch[],
  unit: string | null,
  context: ScanContext,
): FoodMatch[] {
  const [firstMatch, ...laterMatches] = matches;
  const modifierKey = context.lexicon.modifiersByUnit[unit ?? ''];
  if (!firstMatch || modifierKey === undefined) return matches;
  const food = context.lexicon.foodTrie.get(`${modifierKey} ${getRangeKey(context, firstMatch)}`);
  if (!food) return matches;
  return [addTags({ ...firstMatch, food }, food.tags, food.possibleTags), ...laterMatches];
}
