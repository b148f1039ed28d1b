import type { GuideIndex } from './guide-index';
import type { GuideIngredient, StepRule, SubstitutionOption } from './guide-schema';

const BRACED_TEXT = /\{[^{}]*\}|[{}]/g;

function listRoleErrors(
  option: SubstitutionOption,
  { roleSet }: GuideIngredient,
  { guide }: GuideIndex,
): string[] {
  const roles = guide.conversion.roleSets[roleSet ?? '']?.roles ?? [];
  return option.roles.flatMap((roleId) => {
    const role = roles.find((candidate) => candidate.id === roleId);
    if (!role) return [`role "${roleId}" is not in roleSet ${JSON.stringify(roleSet)}`];
    return role.noSubstituteReason ? [`role "${roleId}" is marked as having no substitute`] : [];
  });
}

function listRuleErrors(
  rule: StepRule,
  option: SubstitutionOption,
  { guide }: GuideIndex,
): string[] {
  const placeholders = option.components.map((component) => `{${component.term}}`);
  return [
    ...rule.verbSets
      .filter((verbSet) => !Object.hasOwn(guide.conversion.verbSets, verbSet))
      .map((verbSet) => `verb set "${verbSet}" is not defined`),
    ...(rule.rewrite.match(BRACED_TEXT) ?? []).map(
      (text) => `rewrite has "${text}", but only addPrepStep takes placeholders`,
    ),
    ...(rule.addPrepStep?.match(BRACED_TEXT) ?? [])
      .filter((text) => !placeholders.includes(text))
      .map((text) => `addPrepStep has "${text}"; expected one of ${placeholders.join(', ')}`),
  ];
}

function listOptionErrors(
  option: SubstitutionOption,
  ingredient: GuideIngredient,
  index: GuideIndex,
): string[] {
  const componentErrors = option.components.flatMap(({ foodId }) => {
    const food = index.foodsById.get(foodId);
    if (!food) return [`component "${foodId}" has no entry in foods`];
    const missingTags = food.tags.filter((tag) => !option.unsafeFor.includes(tag));
    return missingTags.map((tag) => `unsafeFor lacks "${tag}" of component "${foodId}"`);
  });
  return [
    ...(index.optionsById.get(option.id) === option ? [] : ['duplicate id']),
    ...(option.ingredientId === ingredient.id ? [] : [`ingredientId is "${option.ingredientId}"`]),
    ...componentErrors,
    ...listRoleErrors(option, ingredient, index),
    ...option.stepRules.flatMap((rule) => listRuleErrors(rule, option, index)),
  ].map((message) => `option "${option.id}": ${message}`);
}

/** Returns a message for each id, role, verb set or placeholder in `ingredient` that is broken. */
export function listReferenceErrors(ingredient: GuideIngredient, index: GuideIndex): string[] {
  const { id, category, roleSet } = ingredient;
  const { categories, conversion } = index.guide;
  const messages: string[] = [];
  if (index.ingredientsById.get(id) !== ingredient) messages.push('duplicate id');
  if (!categories.some((candidate) => candidate.id === category)) {
    messages.push(`category "${category}" is not defined`);
  }
  if (roleSet !== null && !Object.hasOwn(conversion.roleSets, roleSet)) {
    messages.push(`roleSet "${roleSet}" is not defined`);
  }
  return [
    ...messages.map((message) => `ingredient "${id}": ${message}`),
    ...ingredient.options.flatMap((option) => listOptionErrors(option, ingredient, index)),
  ];
}
