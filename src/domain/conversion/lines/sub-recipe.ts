import type { Tag } from '@domain/diet/tags';
import { formatList } from '@domain/text/format-text';

import type { AnalyzedLine, RecipeAnalysis } from '../analysis/recipe-analysis';
import { detectConflicts } from '../detection/detect-conflicts';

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

/** A heading without a colon may be a bought food after all, so its caution names its conflicts. */
export function getHeadingCaution(
  { headingScan }: AnalyzedLine,
  restrictedTags: ReadonlySet<Tag>,
): string | null {
  if (!headingScan) return null;
  const { conflictTags } = detectConflicts(headingScan, restrictedTags);
  if (conflictTags.length === 0) return null;
  return `Made from the lines below — if you buy it instead, it contains ${formatList(conflictTags)}`;
}
