import { formatQuantityRange } from '@domain/measurement/format-measurement';
import { NUMBER_PATTERN } from '@domain/measurement/parse-number';
import { parseQuantity, readQuantity } from '@domain/measurement/parse-quantity';
import { readUnit } from '@domain/measurement/units';

export interface UnclearQuantity {
  /** The quantity as written. */
  text: string;
  warning: string;
}

/** "11/2" is 1½ that lost its space. */
const JOINED_MIXED_NUMBER = /(?<![\d/])([1-9])(1[/⁄][2348]|2[/⁄]3|3[/⁄][48])(?!\d)/;
/** "12 cup" is ½ that lost its slash; twelve would be "cups". */
const FRACTION_WITHOUT_SLASH = /^(1[2348]|23|34) (?:cup|teaspoon|tsp)\b/i;
/** The separator marks thousands in one country and decimals in another. */
const AMBIGUOUS_SEPARATOR =
  /^[1-9]\d?(?:,(?!000 ?(?:g|ml))\d{3}(?!\d)|\.\d{3}(?= ?(?:g|grams?|ml)\b))/i;
const NUMBERS = new RegExp(`^${NUMBER_PATTERN}(?: ?[-–] ?${NUMBER_PATTERN})?`, 'i');
const SYMBOLS = String.raw`[\d/.,%?\ufffd|!'"^&#Â¼-¾]{1,4}`;
/** What text recognition and wrong encodings make of digits and fraction glyphs. */
const GARBLED_NUMBER = new RegExp(
  `^(?:\\d+ )?(?:${SYMBOLS}[A-Za-z]{0,2}\\d{0,2}|[A-Za-z][/%\\d]{1,3}|[lI][Oo]*|[VY][az])(?= )`,
);
const LETTER_FOR_ONE = /^[lI|](?:\/\d)?(?= )/;

export function describeUnreadableQuantity(text: string): string {
  return `Couldn’t read “${text}” as an amount.`;
}

function suggestQuantity(text: string, likelyText: string): UnclearQuantity {
  const quantity = parseQuantity(likelyText);
  if (!quantity) return { text, warning: describeUnreadableQuantity(text) };
  return {
    text,
    warning: `Did the recipe say ${formatQuantityRange({ ...quantity, unit: null })}?`,
  };
}

function findAmbiguousNumber(line: string): UnclearQuantity | null {
  const text = line.slice(0, readQuantity(line, 0)?.end ?? 0);
  if (JOINED_MIXED_NUMBER.test(text))
    return suggestQuantity(text, text.replace(JOINED_MIXED_NUMBER, '$1 $2'));
  if (FRACTION_WITHOUT_SLASH.test(line)) return suggestQuantity(text, [...text].join('/'));
  const number = AMBIGUOUS_SEPARATOR.exec(line)?.[0];
  if (!number || !text) return null;
  return {
    text,
    warning: `Did the recipe mean ${number.replace(/[.,]/, '')} or ${Number(number.replace(',', '.'))}?`,
  };
}

/** Finds 0, a zero denominator or a descending range. "00 flour" is a name. */
function findImpossibleNumber(line: string): UnclearQuantity | null {
  const text = NUMBERS.exec(line)?.[0];
  if (!text || text === '00' || readQuantity(line, 0)) return null;
  return suggestQuantity(text, text.replace(JOINED_MIXED_NUMBER, '$1 $2'));
}

function isReadable(text: string): boolean {
  const quantityEnd = readQuantity(text, 0)?.end;
  if (quantityEnd === undefined) return false;
  const rest = text.slice(quantityEnd).trim();
  return (
    /^x?$/i.test(rest) ||
    readUnit(rest, 0)?.end === rest.length ||
    isReadable(rest.replace(/^x/i, ''))
  );
}

function findGarbledNumber(line: string): UnclearQuantity | null {
  const text = GARBLED_NUMBER.exec(line)?.[0];
  if (!text || isReadable(text)) return null;
  if (!LETTER_FOR_ONE.test(line) && !readUnit(line, text.length + 1)) return null;
  return suggestQuantity(text, text.replace(/[lI|]/g, '1').replace(/O/gi, '0').replace('Â', ''));
}

/** Finds a quantity at the start of `line` that has no reading or more than one. */
export function findUnclearQuantity(line: string): UnclearQuantity | null {
  return findAmbiguousNumber(line) ?? findImpossibleNumber(line) ?? findGarbledNumber(line);
}
