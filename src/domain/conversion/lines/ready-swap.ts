import type { FoodMatch } from '@domain/guide/find-foods';
import type { SubstitutionOption } from '@domain/guide/guide-schema';

import { filterRestrictedTags, type ConversionContext } from '../conversion-context';
import { selectOption } from './select-option';

/** True for an option that is one food and needs no preparing. */
export function isReadyToUse({ components, convertible, stepRules }: SubstitutionOption): boolean {
  return components.length === 1 && convertible && stepRules.every((rule) => !rule.addPrepStep);
}

/** Selects an option for a food that is not its line's main one, so that its role is unknown. */
export function selectReadyOption(
  { food }: FoodMatch,
  context: ConversionContext,
): SubstitutionOption | null {
  const ingredient = context.index.ingredientsById.get(food.ingredientId ?? '');
  if (!ingredient || filterRestrictedTags(food.tags, context).length === 0) return null;
  const roles = context.index.guide.conversion.roleSets[ingredient.roleSet ?? '']?.roles ?? [];
  if (roles.some((role) => role.noSubstituteReason)) return null;
  const requirements = {
    ingredient: { ...ingredient, options: ingredient.options.filter(isReadyToUse) },
    portion: { amounts: [], food, name: food.id },
    role: null,
    techniques: [],
  };
  return selectOption(requirements, context)?.option ?? null;
}
