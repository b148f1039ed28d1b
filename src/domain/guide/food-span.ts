import { TAGS, type Tag } from '@domain/diet/tags';

import type { Food } from './guide-schema';
import type { TokenRange } from './phrase-trie';

/** A food in a list of tokens. The tags are the food's, as the words around it change them. */
export interface FoodSpan extends TokenRange {
  food: Food;
  tags: Tag[];
  /** Tags that depend on the brand or on how the text is read. None is also in `tags`. */
  possibleTags: Tag[];
}

export function createFoodSpan(food: Food, startIndex: number, endIndex: number): FoodSpan {
  return { food, startIndex, endIndex, tags: food.tags, possibleTags: food.possibleTags };
}

/** Returns the distinct `tags` that are not in `excludedTags`, in the order of `TAGS`. */
export function subtractTags(tags: readonly Tag[], excludedTags: readonly Tag[]): Tag[] {
  if (tags.length === 0) return [];
  return TAGS.filter((tag) => tags.includes(tag) && !excludedTags.includes(tag));
}

export function addTags<Span extends Pick<FoodSpan, 'tags' | 'possibleTags'>>(
  span: Span,
  addedTags: readonly Tag[],
  addedPossibleTags: readonly Tag[],
): Span {
  const tags = subtractTags([...span.tags, ...addedTags], []);
  const possibleTags = subtractTags([...span.possibleTags, ...addedPossibleTags], tags);
  return { ...span, tags, possibleTags };
}

/** Moves those of `weakenedTags` that `span` has from `tags` to `possibleTags`. */
export function weakenTags<Span extends FoodSpan>(span: Span, weakenedTags: readonly Tag[]): Span {
  return addTags({ ...span, tags: subtractTags(span.tags, weakenedTags) }, [], span.tags);
}
