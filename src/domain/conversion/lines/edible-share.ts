import type { ConversionRules } from '@domain/guide/conversion-rules-schema';

import type { AnalyzedLine } from '../analysis/recipe-analysis';

type EdibleShareSource = ConversionRules['edibleShares'][number];

export interface EdibleShare extends Omit<EdibleShareSource, 'pattern' | 'unless'> {
  pattern: RegExp;
  unless: RegExp;
}

export function compileEdibleShare(source: EdibleShareSource): EdibleShare {
  const { pattern = '', unless } = source;
  return { ...source, pattern: new RegExp(pattern, 'i'), unless: new RegExp(unless, 'i') };
}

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
