import { z } from 'zod';

import { AVOIDABLE_TAGS, type AvoidableTag, type Tag } from './tags';

export const EATING_STYLES = ['none', 'vegan', 'vegetarian', 'pescatarian'] as const;

export const preferencesSchema = z.object({
  eatingStyle: z.enum(EATING_STYLES),
  avoid: z.array(z.enum(AVOIDABLE_TAGS)),
  units: z.enum(['us', 'metric']),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type EatingStyle = Preferences['eatingStyle'];
export type UnitSystem = Preferences['units'];

export const EXCLUDED_TAGS_BY_STYLE: Record<EatingStyle, readonly Tag[]> = {
  none: [],
  vegan: ['meat', 'fish', 'shellfish', 'dairy', 'eggs', 'honey'],
  vegetarian: ['meat', 'fish', 'shellfish'],
  pescatarian: ['meat'],
};

export function getRestrictedTags(preferences: Preferences): ReadonlySet<Tag> {
  return new Set([...EXCLUDED_TAGS_BY_STYLE[preferences.eatingStyle], ...preferences.avoid]);
}

export function hasRestrictions(preferences: Preferences): boolean {
  return getRestrictedTags(preferences).size > 0;
}

/** Adds or removes `toggledTag`, keeping `avoid` in the order of `AVOIDABLE_TAGS`. */
export function toggleAvoidedTag(preferences: Preferences, toggledTag: AvoidableTag): Preferences {
  const avoidedTags = new Set(preferences.avoid);
  if (!avoidedTags.delete(toggledTag)) avoidedTags.add(toggledTag);
  return { ...preferences, avoid: AVOIDABLE_TAGS.filter((tag) => avoidedTags.has(tag)) };
}
