import type { Line } from '@domain/recipe/recipe-body';

import { parseLineFields, type LineFields } from '../line/line-fields';

/** A word, a whole number such as "1.5" or "11/2", or a sign that is not a separator. */
const TOKEN = /\p{L}+|\d+(?:[.,/⁄]\d+)*|[^\s.,;:()]/gu;

/** A single letter keeps its case, because "T" and "t" are different spoons. */
function listSortedTokens(text: string): string[] {
  const tokens = text.match(TOKEN) ?? [];
  return tokens.map((token) => (token.length > 1 ? token.toLowerCase() : token)).sort();
}

function hasSameTokens(text: string, { quantity, unit, name, note }: LineFields): boolean {
  const fieldText = [quantity, unit, name, note].join(' ');
  return listSortedTokens(text).join(' ') === listSortedTokens(fieldText).join(' ');
}

/**
 * Returns `line` split into a language model's `fields`, or unchanged when the fields add or drop
 * a word or number, or guess an unreadable quantity. The warning stays for the user to check.
 */
export function applyLineReading(line: Line, fields: LineFields): Line {
  if (!hasSameTokens(line.raw, fields) || !line.raw.includes(fields.quantity.trim())) return line;
  const reading = parseLineFields(fields);
  if (reading.name === '' || reading.unparsedQuantity !== line.unparsedQuantity) return line;
  return { ...line, ...reading, raw: line.raw, parseWarning: line.parseWarning };
}
