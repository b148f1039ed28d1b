import type { FoodMatch } from '@domain/guide/find-foods';
import type { Amount } from '@domain/measurement/amount';
import { convertAmount } from '@domain/measurement/convert-amount';
import { findAmounts } from '@domain/measurement/find-amounts';

import type { AnalyzedLine } from '../analysis/recipe-analysis';
import { getOrCreate } from '../collections';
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
/** Bounds the text that is scanned for each food, so that a line costs linear time. */
const MAX_CONTEXT_LENGTH = 300;

const ownAmountsByLine = new WeakMap<AnalyzedLine, ReadonlyMap<number, Amount>>();

/** Returns the text between the line's main food and `match`, up to `MAX_CONTEXT_LENGTH`. */
export function getTextBetween({ start }: FoodMatch, { line, scan }: AnalyzedLine): string {
  return line.raw.slice(Math.max(scan.mainMatch?.end ?? 0, start - MAX_CONTEXT_LENGTH), start);
}

/** Returns the text after `match`, up to `MAX_CONTEXT_LENGTH`. */
export function getTextAfter({ end }: FoodMatch, { line }: AnalyzedLine): string {
  return line.raw.slice(end, end + MAX_CONTEXT_LENGTH);
}

/** Maps the offset of each word that an amount measures to that amount. */
function indexOwnAmounts({ line, tokens }: AnalyzedLine): ReadonlyMap<number, Amount> {
  const amountsByOffset = new Map<number, Amount>();
  const amountMatches = findAmounts(line.raw);
  let nextIndex = 0;
  for (const { start } of tokens) {
    while ((amountMatches[nextIndex]?.end ?? Infinity) <= start) nextIndex += 1;
    const previous = amountMatches[nextIndex - 1];
    if (previous && AMOUNT_GAP.test(line.raw.slice(previous.end, start)))
      amountsByOffset.set(start, previous.amount);
  }
  return amountsByOffset;
}

/** Returns the amount that stands before one of a line's foods: "beaten with 1 tbsp water". */
export function findOwnAmount({ start }: FoodMatch, source: AnalyzedLine): Amount | null {
  const ownAmount = getOrCreate(ownAmountsByLine, source, indexOwnAmounts).get(start);
  const sharedAmount = EACH_FOOD.test(source.line.name) ? listLineAmounts(source.line)[0] : null;
  return ownAmount ?? sharedAmount ?? null;
}

/** True for a food that the cook works into the line's own: "bread, soaked in milk". */
export function isWorkedIn(match: FoodMatch, source: AnalyzedLine): boolean {
  return WORKED_IN.test(getTextBetween(match, source));
}

/** True for a food that a parenthesis names without an amount. */
export function isRemark(match: FoodMatch, source: AnalyzedLine): boolean {
  const textBefore = source.line.raw.slice(
    Math.max(0, match.start - MAX_CONTEXT_LENGTH),
    match.start,
  );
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

function listAddedMatches(source: AnalyzedLine): FoodMatch[] {
  const { scan } = source;
  const secondMatches = new Set(scan.secondMatches);
  return scan.matches.filter((match) => {
    const textBetween = getTextBetween(match, source);
    if (match === scan.mainMatch || BREAKDOWN.test(textBetween)) return false;
    return secondMatches.has(match) || ADDITION.test(textBetween);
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
