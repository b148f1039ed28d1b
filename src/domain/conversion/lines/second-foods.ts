import type { FoodMatch } from '@domain/guide/find-foods';
import type { Amount } from '@domain/measurement/amount';
import { convertAmount } from '@domain/measurement/convert-amount';
import { findAmounts } from '@domain/measurement/find-amounts';

import type { AnalyzedLine } from '../analysis/recipe-analysis';
import { isVarietyOf } from '../detection/resolve-phrase';
import { listLineAmounts } from './portion';
import { resolvePieceSize } from './resolve-piece-size';

const ADDITION = /(?:\bplus|\+|\band(?= \d)) [^,()]*$/i;
/** "2 tbsp each sugar and honey" gives its amount to both foods. */
const EACH_FOOD = /^each\b/i;
/** Amounts that split the line's quantity: "4 eggs (2 whole eggs and 2 yolks)". */
const BREAKDOWN = /\([\d¼-¾][^()]*$|\bdivided into\b/i;
const WORKED_IN =
  /\b(?:beaten|whisked|mixed|tossed|soaked|plumped|browned|fried|dissolved|brushed) (?:in|with) [^,;]*$/i;
const AMOUNT_GAP = /^ (?:of )?(?:[a-z]+ )?$/i;

/** Returns the amount that stands before one of a line's foods: "beaten with 1 tbsp water". */
export function findOwnAmount({ start }: FoodMatch, { line }: AnalyzedLine): Amount | null {
  const ownMatch = findAmounts(line.raw).find(({ end }) =>
    AMOUNT_GAP.test(line.raw.slice(end, start)),
  );
  const sharedAmount = EACH_FOOD.test(line.name) ? listLineAmounts(line)[0] : null;
  return ownMatch?.amount ?? sharedAmount ?? null;
}

/** True for a food that the cook works into the line's own: "bread, soaked in milk". */
export function isWorkedIn(match: FoodMatch, { line, scan }: AnalyzedLine): boolean {
  return WORKED_IN.test(line.raw.slice(scan.mainMatch?.end, match.start));
}

/** True for a food that a parenthesis names without an amount. */
export function isRemark(match: FoodMatch, source: AnalyzedLine): boolean {
  const textBefore = source.line.raw.slice(0, match.start);
  return textBefore.lastIndexOf('(') > textBefore.lastIndexOf(')') && !findOwnAmount(match, source);
}

/** Returns the weight of a food that is more of the line's own: "2 eggs plus 1 yolk". */
export function getExtraGrams(match: FoodMatch, source: AnalyzedLine): number | null {
  const mainFood = source.scan.mainMatch?.food;
  const isSameKind =
    mainFood && (isVarietyOf(match.food, mainFood) || isVarietyOf(mainFood, match.food));
  const amount = isSameKind ? findOwnAmount(match, source) : null;
  return (amount && convertAmount(amount, 'g', match.food)?.qty) ?? null;
}

function listAddedMatches({ scan, line }: AnalyzedLine): FoodMatch[] {
  return scan.matches.filter((match) => {
    const textBetween = line.raw.slice(scan.mainMatch?.end, match.start);
    if (match === scan.mainMatch || BREAKDOWN.test(textBetween)) return false;
    return scan.secondMatches.includes(match) || ADDITION.test(textBetween);
  });
}

/** Finds the second "butter" of "6 tbsp cold butter, plus 2 tbsp butter, melted". */
export function findExtraMatch(source: AnalyzedLine): FoodMatch | undefined {
  return listAddedMatches(source).find((match) => getExtraGrams(match, source) !== null);
}

/** Like `listLineAmounts`, with the extra amounts of the same food added. */
export function listTotalAmounts(source: AnalyzedLine): Amount[] {
  const { scan, line } = source;
  const grams = listAddedMatches(source).reduce(
    (sum, match) => sum + (getExtraGrams(match, source) ?? 0),
    0,
  );
  return listLineAmounts(resolvePieceSize(line, scan.mainMatch?.food)).map(
    ({ qty, qtyMax, unit }) => {
      const extra = convertAmount(
        { qty: grams, qtyMax: null, unit: 'g' },
        unit,
        scan.mainMatch?.food,
      );
      const extraQty = extra?.qty ?? 0;
      return { qty: qty + extraQty, qtyMax: qtyMax && qtyMax + extraQty, unit };
    },
  );
}
