import { createLine, createStep, type RecipeBody } from '@domain/recipe/recipe-body';

import { parseIngredientLine } from './line/parse-ingredient-line';

export interface GroupText {
  /** Empty for a group without a heading. */
  name: string;
  lines: string[];
}

export interface StepText {
  text: string;
  sectionTitle: string | null;
}

/** Parses the ingredient lines, numbers the steps, and gives every part an id from its position. */
export function buildRecipeBody(
  groups: readonly GroupText[],
  steps: readonly StepText[],
): RecipeBody {
  return {
    groups: groups.map(({ name, lines }, groupIndex) => ({
      id: `group-${groupIndex + 1}`,
      name,
      lines: lines.map((text, lineIndex) =>
        createLine(`line-${groupIndex + 1}-${lineIndex + 1}`, parseIngredientLine(text)),
      ),
    })),
    steps: steps.map(({ text, sectionTitle }, index) =>
      createStep({ id: `step-${index + 1}`, n: index + 1, text, sectionTitle }),
    ),
  };
}
