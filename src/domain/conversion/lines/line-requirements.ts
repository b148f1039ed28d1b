import { findUsage } from '../analysis/find-usage';
import { inferRole } from '../analysis/infer-role';
import type { AnalyzedLine, RecipeAnalysis } from '../analysis/recipe-analysis';
import { listTotalAmounts } from './second-foods';
import type { Requirements } from './select-option';

/** Returns null for a line whose food has no options. */
export function getLineRequirements(
  source: AnalyzedLine,
  analysis: RecipeAnalysis,
): Requirements | null {
  const { ingredient, scan, mentions } = source;
  if (!ingredient || !scan.mainMatch) return null;
  const { food, start, end } = scan.mainMatch;
  return {
    ingredient,
    portion: {
      amounts: listTotalAmounts(source),
      food,
      name: source.line.raw.slice(start, end).toLowerCase(),
    },
    role: inferRole(source, analysis),
    techniques: mentions.flatMap(
      (mention) => findUsage(mention, ingredient, analysis.scope.rules).techniques,
    ),
  };
}
