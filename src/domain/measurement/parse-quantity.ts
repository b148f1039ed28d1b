import { NUMBER_PATTERN, parseNumber } from './parse-number';

export interface Quantity {
  qty: number;
  qtyMax: number | null;
}

export interface QuantityMatch {
  quantity: Quantity;
  /** The index after the quantity. */
  end: number;
}

const RANGE_SEPARATOR = '(?:-? to[ -]|-to[ -]|-? or | ?(?:--|[-–—−‑~]) ?)';
const DOZEN = '((?: an?)?[ -]dozen\\b)?';
const QUANTITY = new RegExp(
  `(${NUMBER_PATTERN}|a(?= dozen))(?:${RANGE_SEPARATOR}(${NUMBER_PATTERN}))?${DOZEN}`,
  'iy',
);

/** Reads the number or range that starts exactly at `start`. A descending range gives null. */
export function readQuantity(text: string, start: number): QuantityMatch | null {
  QUANTITY.lastIndex = start;
  const match = QUANTITY.exec(text);
  if (!match) return null;
  const [matchedText, lowText = '', highText, dozenText] = match;
  const low = lowText.toLowerCase() === 'a' ? 1 : parseNumber(lowText);
  const high = highText === undefined ? low : parseNumber(highText);
  if (low === null || high === null || high < low) return null;
  const factor = dozenText === undefined ? 1 : 12;
  return {
    quantity: { qty: low * factor, qtyMax: high > low ? high * factor : null },
    end: start + matchedText.length,
  };
}

/** Parses a text that is wholly a positive quantity: "1½", "2-3", "1,5", "two". */
export function parseQuantity(text: string): Quantity | null {
  const trimmedText = text.trim().replace(/\s+/g, ' ');
  const match = readQuantity(trimmedText, 0);
  return match?.end === trimmedText.length ? match.quantity : null;
}
