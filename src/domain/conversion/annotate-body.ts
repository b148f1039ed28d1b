import type { GuideIndex } from '@domain/guide/guide-index';
import { createLine, type Group, type Line, type RecipeBody } from '@domain/recipe/recipe-body';

import { analyzeRecipe, listLineIds } from './analysis/analyze-recipe';
import type { AnalyzedLine } from './analysis/recipe-analysis';
import { getLineDensity } from './lines/portion';

/** Returns the unchanged line with the facts that the guide has about its food. */
export function annotateLine({ line, scan, ingredient }: AnalyzedLine): Line {
  return {
    ...createLine(line.id, line),
    gramsPerCup: getLineDensity(line, scan.mainMatch?.food),
    matchedIngredientId: ingredient?.id ?? null,
  };
}

/** Deals `lines`, which are in the order of `groups`, back into those groups. */
export function regroupLines(groups: readonly Group[], lines: readonly Line[]): Group[] {
  let endIndex = 0;
  return groups.map((group) => {
    endIndex += group.lines.length;
    return { ...group, lines: lines.slice(endIndex - group.lines.length, endIndex) };
  });
}

/**
 * Fills `gramsPerCup`, `matchedIngredientId` and `lineIds`, so that `body` renders without a guide.
 */
export function annotateBody(body: RecipeBody, index: GuideIndex): RecipeBody {
  const analysis = analyzeRecipe(body, '', index);
  return {
    groups: regroupLines(body.groups, analysis.lines.map(annotateLine)),
    steps: analysis.steps.map((source) => ({ ...source.step, lineIds: listLineIds(source) })),
  };
}
