import { formatList } from '@domain/text/format-text';

import { EXCLUDED_TAGS_BY_STYLE, type Preferences } from './preferences';
import type { Tag } from './tags';

/** Returns one lowercase phrase per restriction: ["vegan", "no nuts"]. */
export function listRestrictions({ eatingStyle, avoid }: Preferences): string[] {
  const avoidPhrases = avoid.map((tag) => `no ${tag}`);
  return eatingStyle === 'none' ? avoidPhrases : [eatingStyle, ...avoidPhrases];
}

/** Says why `conflictTags` break `preferences`: "Not vegan: dairy" or "Contains nuts". */
export function describeConflict(conflictTags: readonly Tag[], preferences: Preferences): string {
  const styleTags = EXCLUDED_TAGS_BY_STYLE[preferences.eatingStyle];
  return conflictTags.every((tag) => styleTags.includes(tag))
    ? `Not ${preferences.eatingStyle}: ${formatList(conflictTags)}`
    : `Contains ${formatList(conflictTags)}`;
}
