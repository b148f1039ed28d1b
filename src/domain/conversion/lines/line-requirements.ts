import type { Amount } from '@domain/measurement/amount';
import { multiplyAmount } from '@domain/measurement/convert-amount';
import { roundAmount } from '@domain/measurement/round-amount';
import { findUnit } from '@domain/measurement/units';

import { findUsage } from '../analysis/find-usage';
import { inferRole } from '../analysis/infer-role';
import type { AnalyzedLine, RecipeAnalysis } from '../analysis/recipe-analysis';
import { hasCommonPhrase } from '../rules/phrase-list';
import { getEdibleShare } from './edible-share';
import { listTotalAmounts } from './second-foods';
import type { Requirements } from './select-option';

/** Takes bones and shells off a weight, because the replacement has none. */
function listEdibleAmounts(source: AnalyzedLine, { scope }: RecipeAnalysis): Amount[] {
  return listTotalAmounts(source).map((amount) => {
    const unit = findUnit(amount.unit);
    const share = unit?.kind === 'weight' ? getEdibleShare(source, scope.rules.edibleShares) : 1;
    return unit?.system && share < 1
      ? roundAmount(multiplyAmount(amount, share), unit.system)
      : amount;
  });
}

/** Reads the unit that ends a counted name: "9 phyllo sheets", "1 brioche loaf". */
function listNamedUnitAmounts({ line: { qty, qtyMax, unit, name } }: AnalyzedLine): Amount[] {
  const namedUnit = unit === null ? findUnit(name.slice(name.lastIndexOf(' ') + 1)) : null;
  return qty && namedUnit?.kind === 'count' ? [{ qty, qtyMax, unit: namedUnit.id }] : [];
}

/** Reads the unit inside a counted name, whose count is not of whole items: "6 1-inch slices bread". */
function listInnerUnitAmounts({ line, scan, tokens }: AnalyzedLine): Amount[] {
  const { qty, qtyMax, unit } = line;
  const innerUnit = findUnit(tokens[(scan.mainMatch?.startIndex ?? 0) - 1]?.key ?? null);
  return qty && unit === null && innerUnit && scan.mainMatch?.food.unitGrams?.[innerUnit.id]
    ? [{ qty, qtyMax, unit: innerUnit.id }]
    : [];
}

/** Returns null for a line whose food has no options. */
export function getLineRequirements(
  source: AnalyzedLine,
  analysis: RecipeAnalysis,
): Requirements | null {
  const { ingredient, scan, mentions } = source;
  if (!ingredient || !scan.mainMatch) return null;
  const { food, start, end } = scan.mainMatch;
  return {
    ingredient,
    portion: {
      amounts: [
        ...listInnerUnitAmounts(source),
        ...listEdibleAmounts(source, analysis),
        ...listNamedUnitAmounts(source),
      ],
      food,
      isDensityChanged: hasCommonPhrase(source.tokenKeys, analysis.scope.rules.densityCues),
      name: source.line.raw.slice(start, end).toLowerCase(),
    },
    role: inferRole(source, analysis),
    techniques: mentions.flatMap(
      (mention) => findUsage(mention, ingredient, analysis.scope.rules).techniques,
    ),
  };
}
