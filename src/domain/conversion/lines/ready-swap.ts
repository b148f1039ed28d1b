import type { Role } from '@domain/guide/conversion-rules-schema';
import type { FoodMatch } from '@domain/guide/find-foods';
import type { Food, SubstitutionOption } from '@domain/guide/guide-schema';

import { filterRestrictedTags, type ConversionContext } from '../conversion-context';
import { selectOption } from './select-option';

/** True for an option that is one food and needs no preparing. */
export function isReadyToUse({ components, convertible, stepRules }: SubstitutionOption): boolean {
  return components.length === 1 && convertible && stepRules.every((rule) => !rule.addPrepStep);
}

export function listFoodRoles({ ingredientId = '' }: Food, { index }: ConversionContext): Role[] {
  const roleSet = index.ingredientsById.get(ingredientId)?.roleSet ?? '';
  return index.guide.conversion.roleSets[roleSet]?.roles ?? [];
}

/** Selects an option that is ready to use and suits `role`, for a food without an amount. */
export function selectReadyOptionForRole(
  food: Food,
  role: Role | null,
  context: ConversionContext,
): SubstitutionOption | null {
  const ingredient = context.index.ingredientsById.get(food.ingredientId ?? '');
  if (!ingredient) return null;
  const requirements = {
    ingredient: { ...ingredient, options: ingredient.options.filter(isReadyToUse) },
    portion: { amounts: [], food, name: food.id },
    role,
    techniques: [],
  };
  const selected = selectOption(requirements, context);
  return selected?.unsuitableReason === null ? selected.option : null;
}

/** Selects an option for a food that is not its line's main one, so that its role is unknown. */
export function selectReadyOption(
  { food }: FoodMatch,
  context: ConversionContext,
): SubstitutionOption | null {
  const canSwap =
    filterRestrictedTags(food.tags, context).length > 0 &&
    !listFoodRoles(food, context).some((role) => role.noSubstituteReason);
  return canSwap ? selectReadyOptionForRole(food, null, context) : null;
}
