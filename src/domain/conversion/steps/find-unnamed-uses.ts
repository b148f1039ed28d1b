import { readQuantity } from '@domain/measurement/parse-quantity';
import { listMatches } from '@domain/text/list-matches';

import { listCertainLines } from '../analysis/narrow-mentions';
import type { AnalyzedLine, AnalyzedStep, RecipeAnalysis } from '../analysis/recipe-analysis';

/** A reference to lines by position: "the first 4 ingredients", "oil and next two ingredients". */
const POSITIONAL_REFERENCE = /\b(first|next) (\w+) ingredients\b/gi;
/** A reference that may include any line: "the remaining pastry ingredients". */
const COLLECTIVE_REFERENCE =
  /\b(?:all|remaining|rest|other|wet)\b(?: [a-z]+){0,3}? (?<!dry )ingredients/i;

/** Returns the index of the first step with a collective reference, or Infinity. */
export function findCollectiveUseIndex(steps: readonly AnalyzedStep[]): number {
  const stepIndex = steps.findIndex(
    ({ step }) => step.text.includes('ingredients') && COLLECTIVE_REFERENCE.test(step.text),
  );
  return stepIndex < 0 ? Infinity : stepIndex;
}

/** Maps each line that a positional reference includes to the index of the first such step. */
export function indexPositionalUses({
  lines,
  steps,
}: RecipeAnalysis): ReadonlyMap<AnalyzedLine, number> {
  const stepIndexesByLine = new Map<AnalyzedLine, number>();
  let endIndex = 0;
  steps.forEach(({ step, sentences }, stepIndex) => {
    if (!step.text.includes(' ingredients')) return;
    const mentions = sentences.flatMap((sentence) => sentence.mentions);
    const group = listCertainLines(mentions)[0]?.group ?? lines[0]?.group;
    for (const match of listMatches(step.text, POSITIONAL_REFERENCE)) {
      const [, ordinal = '', countText = ''] = match;
      const previousLine = listCertainLines(mentions.filter(({ end }) => end < match.index)).at(-1);
      const startIndex =
        ordinal.toLowerCase() === 'first'
          ? lines.findIndex((line) => line.group === group)
          : Math.max(endIndex, previousLine ? lines.indexOf(previousLine) + 1 : 0);
      endIndex = startIndex + (readQuantity(countText, 0)?.quantity.qty ?? 0);
      for (const line of lines.slice(startIndex, endIndex))
        if (!stepIndexesByLine.has(line)) stepIndexesByLine.set(line, stepIndex);
    }
  });
  return stepIndexesByLine;
}
