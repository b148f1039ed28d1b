import type { FoodMatch } from '@domain/guide/find-foods';
import { getKeywordKind, type ScanContext } from '@domain/guide/scan-context';

const EMOJI = /[\ud83c-\ud83e][\udc00-\udfff]/;

/**
 * True when an emoji takes the place of a food: "2 tbsp 🥜 butter", "lime and 🥜". One at the start
 * of the line or after its food is a decoration.
 */
export function hasEmojiNoun(
  raw: string,
  matches: readonly FoodMatch[],
  context: ScanContext,
): boolean {
  const offset = raw.search(EMOJI);
  const previousIndex = context.tokens.filter((token) => token.end <= offset).length - 1;
  if (previousIndex === -1) return false;
  const kind = getKeywordKind(context, previousIndex);
  return (
    kind === 'addition' || kind === 'alternative' || matches.every((match) => match.start > offset)
  );
}
