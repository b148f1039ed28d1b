import type { Preferences } from '@domain/diet/preferences';
import { findFoods } from '@domain/guide/find-foods';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { Food, GuideIngredient } from '@domain/guide/guide-schema';
import type { Amount } from '@domain/measurement/amount';

import { analyzeRecipe } from './analysis/analyze-recipe';
import { createConversionContext, type ConversionContext } from './conversion-context';
import type { ConversionInput } from './convert-recipe';
import { getLineRequirements } from './lines/line-requirements';
import { scaleComponents, type ScaledComponents } from './lines/scale-components';
import { assessOptions, type OptionAssessment, type Requirements } from './lines/select-option';

export type OptionChoice = OptionAssessment & ScaledComponents;

interface LineOptions {
  roleDescription: string | null;
  choices: OptionChoice[];
}

function listChoices(requirements: Requirements, context: ConversionContext): OptionChoice[] {
  const { preferences, index } = context;
  return assessOptions(requirements, context).map((assessment) => ({
    ...assessment,
    ...scaleComponents(assessment.option, requirements.portion, preferences.units, index),
  }));
}

function getRank({ conflictTags, unsuitableReason }: OptionChoice): number {
  return conflictTags.length > 0 ? 2 : Number(unsuitableReason !== null);
}

/** Lists every option of a line with this recipe's amounts: suitable first, conflicting last. */
export function listLineOptions(
  input: ConversionInput,
  lineId: string,
  preferences: Preferences,
  index: GuideIndex,
): LineOptions {
  const analysis = analyzeRecipe(input, input.title, index);
  const source = analysis.lines.find(({ line }) => line.id === lineId);
  const requirements = source && getLineRequirements(source, analysis);
  if (!requirements) return { roleDescription: null, choices: [] };
  const choices = listChoices(requirements, createConversionContext(preferences, index));
  return {
    roleDescription: requirements.role?.description ?? null,
    choices: choices.sort((first, second) => getRank(first) - getRank(second)),
  };
}

/** Returns the food whose weights stand for `ingredient`. */
export function findPrimaryFood(ingredient: GuideIngredient, index: GuideIndex): Food | undefined {
  const namedFoods = findFoods(`${ingredient.name}, ${ingredient.aliases[0] ?? ''}`, index).map(
    (match) => match.food,
  );
  const isOwnFood = (food: Food): boolean => food.ingredientId === ingredient.id;
  return namedFoods.find(isOwnFood) ?? index.guide.foods.find(isOwnFood);
}

/** Lists the options for `amount`, or for each option's basis when it is null; conflicting last. */
export function listIngredientOptions(
  ingredient: GuideIngredient,
  amount: Amount | null,
  preferences: Preferences,
  index: GuideIndex,
): OptionChoice[] {
  const food = findPrimaryFood(ingredient, index);
  if (!food) return [];
  const portion = { amounts: amount && amount.qty > 0 ? [amount] : [], food, name: food.id };
  const requirements = { ingredient, portion, role: null, techniques: [] };
  return listChoices(requirements, createConversionContext(preferences, index)).sort(
    (first, second) =>
      Number(first.conflictTags.length > 0) - Number(second.conflictTags.length > 0),
  );
}

/** Returns the chip text for one of an option's roles: "Best for baking". */
export function getRoleLabel(
  ingredient: GuideIngredient,
  roleId: string,
  index: GuideIndex,
): string {
  const roles = index.guide.conversion.roleSets[ingredient.roleSet ?? '']?.roles;
  return `Best for ${roles?.find((role) => role.id === roleId)?.label ?? roleId}`;
}
