import { EXCLUDED_TAGS_BY_STYLE, type Preferences } from '@domain/diet/preferences';
import { AVOIDABLE_TAGS } from '@domain/diet/tags';

function countExcludedTags({ eatingStyle }: Preferences): number {
  return EXCLUDED_TAGS_BY_STYLE[eatingStyle].length;
}

/** Adds the restrictions of `current` to `saved`, so that no earlier restriction is dropped. */
export function combinePreferences(saved: Preferences, current: Preferences): Preferences {
  // Each eating style excludes all that the looser ones do.
  const stricter = countExcludedTags(current) > countExcludedTags(saved) ? current : saved;
  return {
    eatingStyle: stricter.eatingStyle,
    avoid: AVOIDABLE_TAGS.filter((tag) => saved.avoid.includes(tag) || current.avoid.includes(tag)),
    units: saved.units,
  };
}
