import type { FoodMatch } from '@domain/guide/find-foods';
import { addTags } from '@domain/guide/food-span';
import { getKeywordBefore, indexByToken, type ScanContext } from '@domain/guide/scan-context';

/**
 * Gives the line's first food the tags that are added by a qualifier which adjoins no food:
 * "toast, buttered on both sides". Such a qualifier cancels nothing.
 */
export function applyDetachedQualifiers(matches: FoodMatch[], context: ScanContext): FoodMatch[] {
  const [firstMatch, ...laterMatches] = matches;
  if (!firstMatch) return matches;
  const matchesByToken = indexByToken(matches);
  let qualifiedMatch = firstMatch;
  context.keywords.forEach((keyword, tokenIndex) => {
    if (keyword?.value.kind !== 'qualifier' || matchesByToken[tokenIndex]) return;
    if (getKeywordBefore(context, keyword)?.kind === 'negationBefore') return;
    const { addsTags, addsPossibleTags } = keyword.value.qualifier;
    qualifiedMatch = addTags(qualifiedMatch, addsTags, addsPossibleTags);
  });
  return [qualifiedMatch, ...laterMatches];
}
