import type { Role } from '@domain/guide/conversion-rules-schema';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { GuideIngredient, SubstitutionOption } from '@domain/guide/guide-schema';

/** Lists the roles that at least one of the ingredient's options names. */
export function listOptionRoles(ingredient: GuideIngredient, index: GuideIndex): Role[] {
  const roles = index.guide.conversion.roleSets[ingredient.roleSet ?? '']?.roles ?? [];
  return roles.filter(({ id }) => ingredient.options.some((option) => option.roles.includes(id)));
}

/** A null `roleId` accepts every option. */
export function isSuitedToRole({ roles }: SubstitutionOption, roleId: string | null): boolean {
  return roleId === null || roles.length === 0 || roles.includes(roleId);
}
