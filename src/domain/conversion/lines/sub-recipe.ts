import type { Tag } from '@domain/diet/tags';

import type { AnalyzedLine, RecipeAnalysis } from '../analysis/recipe-analysis';

/** "Pesto, recipe follows", unless the line offers a bought one too. */
const SUB_RECIPE_REMARK = /^(?!.*\bor\b).*\brecipe (?:follows|below)/i;

export function announcesSubRecipe({ line }: AnalyzedLine): boolean {
  return SUB_RECIPE_REMARK.test(line.raw);
}

/** True when the line announces its own recipe, and later lines account for all of `tags`. */
export function isMadeByLaterLines(
  source: AnalyzedLine,
  tags: readonly Tag[],
  { lines }: RecipeAnalysis,
): boolean {
  if (!announcesSubRecipe(source)) return false;
  const laterTags = lines
    .slice(lines.indexOf(source) + 1)
    .flatMap(({ scan }) => scan.mainMatch?.tags ?? []);
  return tags.every((tag) => laterTags.includes(tag));
}
