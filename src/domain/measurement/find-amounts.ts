import { listMatches } from '@domain/text/list-matches';

import type { Amount } from './amount';
import { NUMBER_PATTERN } from './parse-number';
import { type QuantityMatch, readQuantity } from './parse-quantity';
import { readUnit } from './units';

export interface AmountMatch {
  start: number;
  /** The index after the unit, or after the quantity when there is no unit. */
  end: number;
  amount: Amount;
}

const CANDIDATE = new RegExp(`(?<![\\w.,/$£€#¼-¾⅐-⅞])(?:${NUMBER_PATTERN}|(an?)(?= ))`, 'gi');

const TIME = 'sec(?:ond)?|min(?:ute)?|h(?:ou)?r|h|day|night|week|month|time';
const TEMPERATURE = 'deg(?:ree)?|f|fahrenheit|celsius|fan|percent';
const LENGTH = 'inch(?:e)?|in|cm|mm|(?:centi|milli)met(?:er|re)|x|by';
const OTHER_DIMENSION = new RegExp(
  `^[ -]?(?:more |additional |extra )?(?:[°º˚℉℃%"”″×]|(?:${TIME}|${TEMPERATURE}|${LENGTH})s?(?![a-z]))`,
  'i',
);
const LABEL_BEFORE = /(?:\b(?:steps?|notes?|mark|gas|speed|level|serves|page)|\d ?[x×]) ?$/i;
const SHARE_AFTER = /^ (?:of|the|your)\b/i;
const UNIT_GAP = /^(?: of an? | an? |[ -])?/i;
/** No recipe has this many cups or plain items: "bake at 350" and "180 C" are temperatures. */
const MIN_TEMPERATURE = 50;
const CONTEXT_LENGTH = 28;

function readUnitAmount(
  text: string,
  start: number,
  { quantity, end }: QuantityMatch,
): AmountMatch | null {
  const gap = UNIT_GAP.exec(text.slice(end, end + CONTEXT_LENGTH))?.[0] ?? '';
  const match = readUnit(text, end + gap.length);
  if (!match) return null;
  const isSentenceEnd = /^\.(?! [a-z(])/.test(text.slice(match.end - 1, match.end + 2));
  return {
    start,
    end: match.end - Number(isSentenceEnd),
    amount: { ...quantity, unit: match.unit.id },
  };
}

function readPlainCount(
  text: string,
  start: number,
  { quantity, end }: QuantityMatch,
): AmountMatch | null {
  const textAfter = text.slice(end, end + CONTEXT_LENGTH);
  // "Half the butter" and "cut in half" are shares, which do not scale.
  const isShare =
    quantity.qty < 1 && (SHARE_AFTER.test(textAfter) || /[a-z]/i.test(text.charAt(start)));
  return isShare || /^[-a-z]/i.test(textAfter)
    ? null
    : { start, end, amount: { ...quantity, unit: null } };
}

function isOtherDimension(text: string, start: number, end: number): boolean {
  return (
    OTHER_DIMENSION.test(text.slice(end, end + CONTEXT_LENGTH)) ||
    LABEL_BEFORE.test(text.slice(Math.max(0, start - CONTEXT_LENGTH), start))
  );
}

function isTemperature({ qty, unit }: Amount): boolean {
  return (unit === null || unit === 'cup') && qty >= MIN_TEMPERATURE;
}

/** Finds the amounts of food in running text. Times, temperatures, lengths and shares are skipped. */
export function findAmounts(text: string): AmountMatch[] {
  const matches: AmountMatch[] = [];
  let scannedEnd = 0;
  for (const { index: start, 1: article } of listMatches(text, CANDIDATE)) {
    if (start < scannedEnd) continue;
    const number = readQuantity(text, start);
    const quantityMatch =
      number ??
      (article ? { quantity: { qty: 1, qtyMax: null }, end: start + article.length } : null);
    if (!quantityMatch) continue;
    scannedEnd = quantityMatch.end;
    if (isOtherDimension(text, start, quantityMatch.end)) continue;
    const match =
      readUnitAmount(text, start, quantityMatch) ?? (number && readPlainCount(text, start, number));
    if (!match || isTemperature(match.amount)) continue;
    matches.push(match);
    scannedEnd = match.end;
  }
  return matches;
}
