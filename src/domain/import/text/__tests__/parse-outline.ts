import { getLines } from '@domain/recipe/recipe-body';

import { parseRecipeText } from '../parse-recipe-text';

/** Parses `text` and returns the recipe with its groups, lines and steps as plain strings. */
export function parseOutline(text) {
  const result = parseRecipeText(text);
  if (!result.isOk) throw new Error(`parseRecipeText failed with reason "${result.reason}"`);
  const { body, ...details } = result.value;
  return {
    ...details,
    groups: body.groups.map((group) => [group.name, ...group.lines.map((line) => line.raw)]),
    ingredients: getLines(body).map((line) => line.raw),
    warnings: getLines(body).map((line) => line.parseWarning),
    steps: body.steps.map((step) => step.text),
    sectionTitles: body.steps.map((step) => step.sectionTitle),
  };
}
