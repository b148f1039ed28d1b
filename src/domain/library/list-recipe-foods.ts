import { analyzeRecipe } from '@domain/conversion/analysis/analyze-recipe';
import { listImpliedFoods } from '@domain/conversion/analysis/list-implied-foods';
import type { Mention, Sentence } from '@domain/conversion/analysis/recipe-analysis';
import type { Tag } from '@domain/diet/tags';
import type { FoodMatch } from '@domain/guide/find-foods';
import type { GuideIndex } from '@domain/guide/guide-index';
import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';
import { createLine, getLines, type Line, type RecipeBody } from '@domain/recipe/recipe-body';

/** A food that the cook will use, in the recipe's own words. */
export interface RecipeFood {
  name: string;
  tags: readonly Tag[];
  possibleTags: readonly Tag[];
}

function createRecipeFood(text: string, match: FoodMatch): RecipeFood {
  const { start, end, tags, possibleTags } = match;
  return { name: text.slice(start, end).toLowerCase(), tags, possibleTags };
}

function listUsedLines(line: Line): Line[] {
  if (line.state !== 'replaced') return [line];
  return line.components.map(({ name }) => createLine(line.id, parseIngredientLine(name)));
}

/** True where conversion itself named a replaced food: "homemade pesto", "per 1 cup of pesto". */
function isSwapLabel({ match, sentence, start, end }: Mention, body: RecipeBody): boolean {
  const highlights = body.steps[sentence.stepIndex]?.highlights ?? [];
  return (
    highlights.some((range) => range.start <= start && end <= range.end) &&
    getLines(body).some(
      (line) => line.optionId !== null && line.matchedIngredientId === match?.food.ingredientId,
    )
  );
}

/** A mention that means a line is skipped: "the milk" may be the coconut milk. */
function listUnlistedFoods({ mentions, stepText }: Sentence, body: RecipeBody): RecipeFood[] {
  return mentions
    .filter((mention) => mention.lines.length === 0 && !isSwapLabel(mention, body))
    .flatMap(({ match }) => (match ? createRecipeFood(stepText, match) : []));
}

/** Scans what `body` tells the cook to use: replacements, the other lines and the directions. */
export function listRecipeFoods(
  body: RecipeBody,
  title: string,
  index: GuideIndex,
): { foods: RecipeFood[]; unrecognizedNames: string[] } {
  const groups = body.groups.map((group) => ({
    ...group,
    lines: group.lines.flatMap(listUsedLines),
  }));
  const analysis = analyzeRecipe({ groups, steps: body.steps }, title, index);
  const lineFoods = analysis.lines.flatMap(({ line, scan }) =>
    scan.matches.map((match) => createRecipeFood(line.raw, match)),
  );
  const stepFoods = analysis.steps
    .flatMap((step) => step.sentences)
    .flatMap((sentence) => [
      ...listUnlistedFoods(sentence, body),
      ...listImpliedFoods(sentence, analysis.scope.rules).map((food) => ({
        ...food,
        name: food.id,
      })),
    ]);
  return {
    foods: [...lineFoods, ...stepFoods],
    unrecognizedNames: analysis.lines
      .filter(({ scan }) => !scan.isRecognized)
      .map(({ line }) => line.name || line.raw),
  };
}
