import type { Tag } from '@domain/diet/tags';
import type { Role } from '@domain/guide/conversion-rules-schema';
import type { GuideIngredient, SubstitutionOption } from '@domain/guide/guide-schema';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import { roundAmount } from '@domain/measurement/round-amount';

import { acceptsTechnique } from '../analysis/find-usage';
import { filterRestrictedTags, type ConversionContext } from '../conversion-context';
import { narrowCandidates } from '../collections';
import type { Technique } from '../rules/compile-verbs';
import { isPluralName } from '../rules/inflect-noun';
import { convertToBasis, type Portion } from './portion';

/** What a recipe asks of a replacement. */
export interface Requirements {
  ingredient: GuideIngredient;
  portion: Portion;
  role: Role | null;
  techniques: readonly Technique[];
}

export interface OptionAssessment {
  option: SubstitutionOption;
  /** The restricted tags that the option always has. */
  conflictTags: Tag[];
  /** The restricted tags that some brands of it have. */
  cautionTags: Tag[];
  unsuitableReason: string | null;
}

function findUnsuitableReason(
  option: SubstitutionOption,
  { ingredient, portion, role }: Requirements,
  { preferences: { units } }: ConversionContext,
): string | null {
  if (role && option.roles.length > 0 && !option.roles.includes(role.id)) {
    return `${option.name} ${isPluralName(option.name) ? 'are' : 'is'} not a good swap for ${role.label}.`;
  }
  const { maxQty, basis } = option;
  if (maxQty === null || (convertToBasis(portion, option, units)?.qty ?? 0) <= maxQty) return null;
  const limit = formatMeasurement(roundAmount({ ...basis, qty: maxQty, qtyMax: null }, units));
  const limitText = `${limit} ${basis.unit === null ? '' : 'of '}${ingredient.name.toLowerCase()}`;
  return `${option.name} only ${isPluralName(option.name) ? 'work' : 'works'} for up to ${limitText}.`;
}

export function assessOptions(
  requirements: Requirements,
  context: ConversionContext,
): OptionAssessment[] {
  return requirements.ingredient.options.map((option) => ({
    option,
    conflictTags: filterRestrictedTags(option.unsafeFor, context),
    cautionTags: filterRestrictedTags(option.possibleTags, context),
    unsuitableReason: findUnsuitableReason(option, requirements, context),
  }));
}

/** Returns the first permitted option that fits best, or null when every option conflicts. */
export function selectOption(
  requirements: Requirements,
  context: ConversionContext,
): OptionAssessment | null {
  const { role, techniques } = requirements;
  const permitted = assessOptions(requirements, context).filter(
    ({ conflictTags }) => conflictTags.length === 0,
  );
  // With no evidence of a role, an option displaces the first only if it suits all the same roles.
  const roleIds = role ? [role.id] : (permitted[0]?.option.roles ?? []);
  const isRoleSuited = ({ roles }: SubstitutionOption): boolean =>
    roles.length === 0 || (roleIds.length > 0 && roleIds.every((id) => roles.includes(id)));
  const criteria: ((assessment: OptionAssessment) => boolean)[] = [
    ({ option }) => isRoleSuited(option),
    ({ unsuitableReason }) => unsuitableReason === null,
    ({ option }) => option.convertible,
    ({ option }) => techniques.every((technique) => acceptsTechnique(option, technique)),
    ({ cautionTags }) => cautionTags.length === 0,
  ];
  return narrowCandidates(permitted, criteria)[0] ?? null;
}
