import type { AnalyzedLine, RecipeAnalysis } from '../analysis/recipe-analysis';
import type { ConversionContext } from '../conversion-context';
import type { LineDecision } from '../lines/line-decision';

export interface RewriteContext extends ConversionContext {
  analysis: RecipeAnalysis;
  decisionsByLine: ReadonlyMap<AnalyzedLine, LineDecision>;
}

export function createRewriteContext(
  analysis: RecipeAnalysis,
  decisions: readonly LineDecision[],
  context: ConversionContext,
): RewriteContext {
  const decisionsByLine = new Map(decisions.map((decision) => [decision.source, decision]));
  return { ...context, analysis, decisionsByLine };
}
