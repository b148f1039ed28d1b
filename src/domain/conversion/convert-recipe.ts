import type { Preferences } from '@domain/diet/preferences';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { Overrides } from '@domain/recipe/overrides';
import type { RecipeBody } from '@domain/recipe/recipe-body';

import { analyzeRecipe } from './analysis/analyze-recipe';
import { regroupLines } from './annotate-body';
import { createConversionContext } from './conversion-context';
import { decideLine } from './lines/decide-line';
import { rewriteSteps } from './steps/rewrite-steps';

export type ConversionInput = RecipeBody & { title: string };

/** Adapts `input` to `preferences`. It is pure, and ignores overrides that no longer apply. */
export function convertRecipe(
  input: ConversionInput,
  preferences: Preferences,
  index: GuideIndex,
  overrides: Overrides,
): RecipeBody {
  const context = createConversionContext(preferences, index);
  const analysis = analyzeRecipe(input, input.title, index);
  const decisions = analysis.lines.map((source) =>
    decideLine(source, overrides.lines[source.line.id], analysis, context),
  );
  const lines = decisions.map((decision) => decision.line);
  return {
    groups: regroupLines(input.groups, lines),
    steps: rewriteSteps(analysis, decisions, overrides.steps, context),
  };
}
