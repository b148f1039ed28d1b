import { getRestrictedTags, type Preferences } from '@domain/diet/preferences';
import { TAGS, type Tag } from '@domain/diet/tags';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { Recipe } from '@domain/recipe/recipe';
import { getLines } from '@domain/recipe/recipe-body';
import { getVersionBody, type RecipeVersion } from '@domain/recipe/recipe-version';
import { formatList } from '@domain/text/format-text';

import { listRecipeFoods, type RecipeFood } from './list-recipe-foods';
import { summarizeNames } from './summarize-names';

/** Returns "sesame (tahini)" for each of `tags` that one of `foods` has in `field`. */
function describeTags(
  tags: readonly Tag[],
  foods: readonly RecipeFood[],
  field: 'tags' | 'possibleTags',
): string {
  const descriptions = tags.flatMap((tag) => {
    const names = new Set(
      foods.filter((food) => food[field].includes(tag)).map(({ name }) => name),
    );
    if (names.size === 0) return [];
    const nameText = summarizeNames([...names]);
    return tag.startsWith(nameText) ? tag : `${tag} (${nameText})`;
  });
  return formatList(descriptions);
}

/**
 * Checks one version of a saved recipe against today's `preferences` and guide, and says what the
 * stored recipe does not already say. Returns null when there is nothing to add.
 */
export function describeCurrentConflicts(
  recipe: Recipe,
  version: RecipeVersion,
  preferences: Preferences,
  index: GuideIndex,
): { hasConflict: boolean; message: string } | null {
  const restrictedTags = getRestrictedTags(preferences);
  if (restrictedTags.size === 0) return null;
  const body = getVersionBody(recipe, version);
  const checkedTags = body === recipe.reviewed ? getRestrictedTags(recipe.prefsUsed) : new Set();
  const disclosedTags = new Set(
    [...getLines(body), ...body.steps].flatMap((item) => item.remainingTags),
  );
  const tags = TAGS.filter((tag) => restrictedTags.has(tag) && !disclosedTags.has(tag));
  const { foods, unrecognizedNames } = listRecipeFoods(body, recipe.title, index);

  const conflictText = describeTags(tags, foods, 'tags');
  const cautionText = describeTags(
    tags.filter((tag) => !checkedTags.has(tag)),
    foods,
    'possibleTags',
  );
  // A body that was checked against any restriction already has a caution on each unknown line.
  const unrecognizedText = checkedTags.size === 0 ? summarizeNames(unrecognizedNames) : '';
  const message = [
    conflictText && `Contains ${conflictText}.`,
    cautionText && `May contain ${cautionText}.`,
    unrecognizedText && `Not recognized: ${unrecognizedText}.`,
  ]
    .filter(Boolean)
    .join(' ');
  return message === '' ? null : { hasConflict: conflictText !== '', message };
}
