import { listRestrictions } from '@domain/diet/describe-diet';
import { formatList } from '@domain/text/format-text';

import type { Recipe } from './recipe';
import { countReviewItems, getKeptTags, isBodyUnchecked } from './review-status';

type Adaptation = Pick<Recipe, 'reviewed' | 'prefsUsed'>;

/** Returns the labels of a recipe's amber badges: "2 to review", "Contains peanuts". */
export function listWarnings({ reviewed }: Adaptation): string[] {
  if (!reviewed) return [];
  const reviewItemCount = countReviewItems(reviewed);
  const keptTags = getKeptTags(reviewed);
  return [
    ...(keptTags.length > 0 ? [`Contains ${formatList(keptTags)}`] : []),
    ...(isBodyUnchecked(reviewed) ? ['Not checked'] : []),
    ...(reviewItemCount > 0 ? [`${reviewItemCount} to review`] : []),
  ];
}

/** Says what was done to a recipe. It never claims that the dish is safe or free of a food. */
export function describeAdaptation(recipe: Adaptation): string {
  if (!recipe.reviewed) return 'Not adapted';
  const restrictionText = listRestrictions(recipe.prefsUsed).join(', ');
  if (restrictionText === '') return 'Saved with no diet chosen';
  if (isBodyUnchecked(recipe.reviewed)) return "Most ingredients weren't recognized";
  const isPartial = listWarnings(recipe).length > 0;
  return `${isPartial ? 'Partly adapted' : 'Adapted'} for ${restrictionText}`;
}

/** Returns the description and the warnings as one line of text. */
export function formatStatus(recipe: Adaptation): string {
  return [describeAdaptation(recipe), ...listWarnings(recipe)].join(' · ');
}
