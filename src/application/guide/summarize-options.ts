import { getRestrictedTags, type Preferences } from '@domain/diet/preferences';
import type { SubstitutionOption } from '@domain/guide/guide-schema';

/** Two names longer than this leave no room for the count on one line. */
const MAX_NAME_PAIR_LENGTH = 24;

/** Previews the best options in one line. An option that breaks `preferences` is never named. */
export function summarizeOptions(
  options: readonly Pick<SubstitutionOption, 'name' | 'unsafeFor'>[],
  preferences: Preferences,
): string {
  const restrictedTags = getRestrictedTags(preferences);
  const names = options
    .filter(({ unsafeFor }) => !unsafeFor.some((tag) => restrictedTags.has(tag)))
    .map(({ name }) => name);
  if (names.length === 0) return 'No swap for your diet';
  const canShowPair = names.slice(0, 2).join('').length <= MAX_NAME_PAIR_LENGTH;
  const shownNames = names.slice(0, canShowPair ? 2 : 1);
  const hiddenCount = names.length - shownNames.length;
  return (hiddenCount > 0 ? [...shownNames, `${hiddenCount}\u00a0more`] : shownNames).join(' · ');
}
