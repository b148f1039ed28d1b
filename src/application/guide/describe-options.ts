import type { OptionChoice } from '@domain/conversion/list-options';
import {
  EXCLUDED_TAGS_BY_STYLE,
  hasRestrictions,
  type EatingStyle,
  type Preferences,
} from '@domain/diet/preferences';
import type { GuideIngredient, SubstitutionOption } from '@domain/guide/guide-schema';
import { formatCount, formatList } from '@domain/text/format-text';

const STYLES_STRICTEST_FIRST = ['vegan', 'vegetarian', 'pescatarian'] as const;

export type DietFit = 'unrestricted' | 'fits' | 'caution' | 'conflict';

/** An option fits only when a diet is set and no brand of its components is known to break it. */
export function getDietFit(choice: OptionChoice, preferences: Preferences): DietFit {
  if (choice.conflictTags.length > 0) return 'conflict';
  if (choice.cautionTags.length > 0) return 'caution';
  return hasRestrictions(preferences) ? 'fits' : 'unrestricted';
}

/** Returns the strictest eating style that `option` suits, counting brand-dependent tags. */
export function findStrictestStyle(
  option: Pick<SubstitutionOption, 'unsafeFor' | 'possibleTags'>,
): EatingStyle | null {
  const tags = [...option.unsafeFor, ...option.possibleTags];
  const isSuited = (style: EatingStyle): boolean =>
    !tags.some((tag) => EXCLUDED_TAGS_BY_STYLE[style].includes(tag));
  return STYLES_STRICTEST_FIRST.find(isSuited) ?? null;
}

/** "Contains dairy · 4 swaps, 2 fit your diet". */
export function describeIngredient(
  ingredient: GuideIngredient,
  choices: readonly OptionChoice[],
  preferences: Preferences,
): string {
  const fitCount = choices.filter((choice) => getDietFit(choice, preferences) === 'fits').length;
  const tagText = ingredient.tags.length > 0 ? `Contains ${formatList(ingredient.tags)} · ` : '';
  const fitText = fitCount > 0 ? `, ${fitCount} ${fitCount === 1 ? 'fits' : 'fit'} your diet` : '';
  return `${tagText}${formatCount(choices.length, 'swap')}${fitText}`;
}
