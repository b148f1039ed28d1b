import type { AnalyzedLine, RecipeAnalysis } from '../analysis/recipe-analysis';
import { hasCommonPhrase, type PhraseSet } from '../rules/phrase-list';
import { convertAmounts } from './portion';
import { listTotalAmounts } from './second-foods';

/** Returns null for a line without a quantity, or without a weight to convert it by. */
export function getLineGrams(source: AnalyzedLine): number | null {
  const food = source.scan.mainMatch?.food;
  return convertAmounts(listTotalAmounts(source), 'g', food, 'metric')?.qty ?? null;
}

/** Divides the line's weight by that of the other lines of its group that hold `siblingPhrases`. */
export function getWeightRatio(
  source: AnalyzedLine,
  siblingPhrases: PhraseSet,
  { lines }: RecipeAnalysis,
): number | null {
  const grams = getLineGrams(source);
  if (grams === null) return null;
  const siblings = lines.filter(
    (line) =>
      line !== source &&
      line.group === source.group &&
      hasCommonPhrase(line.phrases, siblingPhrases),
  );
  if (siblings.length === 0) return Infinity;
  const siblingGrams = siblings.reduce((sum, sibling) => sum + (getLineGrams(sibling) ?? 0), 0);
  return siblingGrams > 0 ? grams / siblingGrams : null;
}
