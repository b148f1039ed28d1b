import type { Role } from '@domain/guide/conversion-rules-schema';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { GuideIngredient, SubstitutionOption } from '@domain/guide/guide-schema';

const MAX_BEST_ROLE_COUNT = 3;

/** Lists the roles that an option names. A role with a `flag` has no option to recommend. */
export function listOptionRoles(ingredient: GuideIngredient, index: GuideIndex): Role[] {
  const roles = index.guide.conversion.roleSets[ingredient.roleSet ?? '']?.roles ?? [];
  return roles.filter(
    ({ id, flag }) => !flag && ingredient.options.some((option) => option.roles.includes(id)),
  );
}

/** Lists the first few roles that `option` is recommended for. */
export function listBestRoleIds(
  option: SubstitutionOption,
  ingredient: GuideIngredient,
  index: GuideIndex,
): string[] {
  const roles = listOptionRoles(ingredient, index);
  return option.roles
    .filter((roleId) => roles.some(({ id }) => id === roleId))
    .slice(0, MAX_BEST_ROLE_COUNT);
}

/** A null `roleId` accepts every option. */
export function isSuitedToRole({ roles }: SubstitutionOption, roleId: string | null): boolean {
  return roleId === null || roles.length === 0 || roles.includes(roleId);
}
