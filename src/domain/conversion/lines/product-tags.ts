import type { Tag } from '@domain/diet/tags';
import { findFoods } from '@domain/guide/find-foods';
import { subtractTags } from '@domain/guide/food-span';
import { getLexicon } from '@domain/guide/lexicon';
import { findPhrases } from '@domain/guide/phrase-trie';
import { tokenizeText } from '@domain/guide/tokenize';

import type { AnalyzedLine } from '../analysis/recipe-analysis';
import { filterRestrictedTags, type ConversionContext } from '../conversion-context';

/** Returns the restricted ones of `tags` that `qualifier` does not cancel. */
export function listUncancelledTags(
  tags: readonly Tag[],
  qualifier: string,
  context: ConversionContext,
): Tag[] {
  const keywords = findPhrases(tokenizeText(qualifier), getLexicon(context.index).keywordTrie);
  const cancelledTags = keywords.flatMap(({ value }) =>
    value.kind === 'qualifier' ? value.qualifier.cancelsTags : [],
  );
  return subtractTags(filterRestrictedTags(tags, context), cancelledTags);
}

/** Returns the brand-dependent tags of the line and of `productName` that `qualifier` leaves. */
export function listProductCautionTags(
  productName: string,
  qualifier: string,
  { scan }: AnalyzedLine,
  context: ConversionContext,
): Tag[] {
  const matches = [...scan.matches, ...findFoods(productName, context.index)];
  const possibleTags = matches.flatMap((match) => match.possibleTags);
  return listUncancelledTags(possibleTags, qualifier, context);
}
