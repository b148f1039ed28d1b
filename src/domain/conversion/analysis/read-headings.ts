import { findFoodsInContext } from '@domain/guide/find-foods';
import type { GuideIndex } from '@domain/guide/guide-index';
import { createScanContext } from '@domain/guide/scan-context';
import { tokenizeText, type Token } from '@domain/guide/tokenize';
import type { RecipeBody } from '@domain/recipe/recipe-body';

import { getCompiledRules } from '../rules/compile-rules';
import { isHeading } from './classify-line';
import type { AnalyzedLine, MentionScope } from './recipe-analysis';

/** "For the sauce:" and "Make the pesto." say what a step makes. */
const LEAD_IN = /^(?:meanwhile,? )?(?:for the|(?:to )?make(?: the)?) ([^.,:;\d]{1,30})[.,:]/i;

const SIDE_OPENERS = new Set(['with', 'on', 'over', 'in', 'for']);

/** Returns the words of the title's own dish: the "pasta" of "Pesto pasta with croutons". */
function listDishTokens(titleTokens: readonly Token[], index: GuideIndex): readonly Token[] {
  const sideIndex = titleTokens.findIndex(({ key }) => SIDE_OPENERS.has(key));
  const tokens = sideIndex > 0 ? titleTokens.slice(0, sideIndex) : titleTokens;
  // An "ice cream topping" is no ice cream.
  if (getCompiledRules(index).vocabulary.headNouns.has(tokens.at(-1)?.key ?? ''))
    return tokens.slice(-1);
  const dish = findFoodsInContext(createScanContext(tokens, index)).at(-1);
  return tokens.slice(dish?.startIndex);
}

export function readHeadings(
  titleTokens: readonly Token[],
  { groups, steps }: RecipeBody,
  lines: readonly AnalyzedLine[],
  index: GuideIndex,
): Pick<MentionScope, 'headingKeys' | 'productKeys'> {
  const rules = getCompiledRules(index);
  const headings = [
    ...groups.map(({ name }) => name),
    ...lines.flatMap(({ line, tokens, headingScan }) =>
      headingScan || isHeading(line, tokens, rules) ? line.raw : [],
    ),
    ...steps.flatMap(({ sectionTitle }) => sectionTitle ?? []),
    ...steps.flatMap(({ text }) => LEAD_IN.exec(text)?.[1] ?? []),
  ];
  const headingTokens = tokenizeText(headings.join(' '));
  const collectKeys = (tokens: readonly Token[]): Set<string> =>
    new Set([...tokens, ...headingTokens].map(({ key }) => key));
  return {
    headingKeys: collectKeys(titleTokens),
    productKeys: collectKeys(listDishTokens(titleTokens, index)),
  };
}
