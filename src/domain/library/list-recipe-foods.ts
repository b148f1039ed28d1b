import { analyzeRecipe } from '@domain/conversion/analysis/analyze-recipe';
import type { RecipeAnalysis, Sentence } from '@domain/conversion/analysis/recipe-analysis';
import type { Tag } from '@domain/diet/tags';
import { findFoods, type FoodMatch } from '@domain/guide/find-foods';
import type { GuideIndex } from '@domain/guide/guide-index';
import { parseIngredientLine } from '@domain/import/line/parse-ingredient-line';
import { createLine, type Line, type RecipeBody } from '@domain/recipe/recipe-body';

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

/** Lists the foods that a verb implies and no line provides: the butter of "Butter the pan". */
function listImpliedFoods(sentence: Sentence, { scope, lines }: RecipeAnalysis): RecipeFood[] {
  const text = sentence.stepText.slice(sentence.start, sentence.end);
  return scope.rules.phraseGroups.flatMap(({ food, rules, scope: groupScope }) => {
    if (!food || groupScope === 'sentence' || lines.some((line) => line.tokenKeys.has(food)))
      return [];
    if (rules.every((rule) => text.search(rule.pattern) === -1)) return [];
    return findFoods(food, scope.index).map((match) => createRecipeFood(food, match));
  });
}

/** A mention that means a line is skipped: "the milk" may be the coconut milk. */
function listUnlistedFoods({ mentions, stepText }: Sentence): RecipeFood[] {
  return mentions.flatMap(({ match, lines }) =>
    match && lines.length === 0 ? createRecipeFood(stepText, match) : [],
  );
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
      ...listUnlistedFoods(sentence),
      ...listImpliedFoods(sentence, analysis),
    ]);
  return {
    foods: [...lineFoods, ...stepFoods],
    unrecognizedNames: analysis.lines
      .filter(({ scan }) => !scan.isRecognized)
      .map(({ line }) => line.name || line.raw),
  };
}
