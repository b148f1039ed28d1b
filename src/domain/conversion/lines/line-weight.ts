import type { AnalyzedGroup, AnalyzedLine, RecipeAnalysis } from '../analysis/recipe-analysis';
import { getOrCreate } from '../collections';
import { hasCommonPhrase, type PhraseSet } from '../rules/phrase-list';
import { convertAmounts } from './portion';
import { listTotalAmounts } from './second-foods';

interface WeighedLine {
  line: AnalyzedLine;
  grams: number;
}

/** Keeps the weighing of a group's lines from being repeated for each of them. */
const weighedLinesByGroup = new WeakMap<AnalyzedGroup, Map<PhraseSet, WeighedLine[]>>();

/** Returns null for a line without a quantity, or without a weight to convert it by. */
export function getLineGrams(source: AnalyzedLine): number | null {
  const food = source.scan.mainMatch?.food;
  return convertAmounts(listTotalAmounts(source), 'g', food, 'metric')?.qty ?? null;
}

function listWeighedLines(
  group: AnalyzedGroup,
  phrases: PhraseSet,
  { lines }: RecipeAnalysis,
): WeighedLine[] {
  const weighedLinesByPhrases = getOrCreate(weighedLinesByGroup, group, () => new Map());
  return getOrCreate(weighedLinesByPhrases, phrases, () =>
    lines
      .filter((line) => line.group === group && hasCommonPhrase(line.phrases, phrases))
      .map((line) => ({ line, grams: getLineGrams(line) ?? 0 })),
  );
}

/** Divides the line's weight by that of the other lines of its group that hold `siblingPhrases`. */
export function getWeightRatio(
  source: AnalyzedLine,
  siblingPhrases: PhraseSet,
  analysis: RecipeAnalysis,
): number | null {
  const grams = getLineGrams(source);
  if (grams === null) return null;
  const siblings = listWeighedLines(source.group, siblingPhrases, analysis).filter(
    ({ line }) => line !== source,
  );
  if (siblings.length === 0) return Infinity;
  const siblingGrams = siblings.reduce((sum, sibling) => sum + sibling.grams, 0);
  return siblingGrams > 0 ? grams / siblingGrams : null;
}
