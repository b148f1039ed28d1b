import type { AnalyzedLine } from '../analysis/recipe-analysis';
import type { EdibleShare } from '../rules/compile-line-rules';

/** Returns the share of the line's weight that is left without bones or shell. */
export function getEdibleShare(
  { line, scan }: AnalyzedLine,
  rules: readonly EdibleShare[],
): number {
  const terms = scan.mainMatch?.food.terms ?? [];
  const rule = rules.find(
    ({ foods, isCounted, pattern, unless }) =>
      (foods?.some((term) => terms.includes(term)) ?? true) &&
      (!isCounted || line.unit === null) &&
      pattern.test(line.raw) &&
      !unless.test(line.raw),
  );
  return rule?.share ?? 1;
}
