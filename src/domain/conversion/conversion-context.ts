import { getRestrictedTags, type Preferences } from '@domain/diet/preferences';
import { TAGS, type Tag } from '@domain/diet/tags';
import { findFoods, type FoodMatch } from '@domain/guide/find-foods';
import type { GuideIndex } from '@domain/guide/guide-index';

import { formatCaution } from './detection/detect-conflicts';
import { getCompiledRules, type CompiledRules } from './rules/compile-rules';

/** What every stage of one conversion reads. */
export interface ConversionContext {
  index: GuideIndex;
  rules: CompiledRules;
  preferences: Preferences;
  restrictedTags: ReadonlySet<Tag>;
}

export function createConversionContext(
  preferences: Preferences,
  index: GuideIndex,
): ConversionContext {
  const restrictedTags = getRestrictedTags(preferences);
  return { index, rules: getCompiledRules(index), preferences, restrictedTags };
}

/** Returns the restricted ones of `tags`, each once and in the order of `TAGS`. */
export function filterRestrictedTags(tags: readonly Tag[], context: ConversionContext): Tag[] {
  if (!tags.some((tag) => context.restrictedTags.has(tag))) return [];
  return TAGS.filter((tag) => tags.includes(tag) && context.restrictedTags.has(tag));
}

export function isRestricted(match: FoodMatch, context: ConversionContext): boolean {
  return match.tags.some((tag) => context.restrictedTags.has(tag));
}

export function hasRestrictedFood(text: string, context: ConversionContext): boolean {
  return findFoods(text, context.index).some((match) => isRestricted(match, context));
}

/** Returns the check-the-label note for the restricted ones of `possibleTags`. */
export function findCaution(
  possibleTags: readonly Tag[],
  context: ConversionContext,
): string | null {
  const cautionTags = filterRestrictedTags(possibleTags, context);
  return cautionTags.length > 0 ? formatCaution(cautionTags) : null;
}
