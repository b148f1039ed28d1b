import { multiplyAmount } from '@domain/measurement/convert-amount';
import { findAmounts, type AmountMatch } from '@domain/measurement/find-amounts';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import type { ParsedLine } from '@domain/recipe/recipe-body';

import { isPerItem, NOTE_SEPARATOR, parseNoteAmount, splitNote } from './note-amounts';
import { APPROXIMATOR } from './word-patterns';

const AMOUNT_LEAD_IN = new RegExp(`^(?:(?:or|and|plus|from|\\+) )?(?:${APPROXIMATOR} |~ ?)?$`, 'i');
const AMOUNT_CONNECTOR = /(?:[+&]|\b(?:and|or|plus|minus|less|with)) ?$/i;
const RATE_WORD = /\b(?:each|per|count)\b/i;

/** Returns null when one amount may not grow with the line: scaling the rest would change a ratio. */
function scaleMatches(
  part: string,
  matches: readonly AmountMatch[],
  factor: number,
): string | null {
  let scaledText = '';
  let offset = 0;
  for (const [index, { start, end, amount }] of matches.entries()) {
    const textBefore = part.slice(offset, start);
    // The "15 oz" of "or 1 15 oz can" is the size of one item.
    if (textBefore === ' ' && matches[index - 1]?.amount.unit === null) continue;
    if (!(index === 0 ? AMOUNT_LEAD_IN : AMOUNT_CONNECTOR).test(textBefore)) return null;
    scaledText += textBefore + formatMeasurement(multiplyAmount(amount, factor));
    offset = end;
  }
  return scaledText + part.slice(offset);
}

function scalePart(part: string, unit: string | null, factor: number): string {
  const restatement = parseNoteAmount(part);
  if (restatement) {
    const amountText = formatMeasurement(multiplyAmount(restatement.amount, factor));
    return isPerItem(restatement, unit)
      ? part
      : `${restatement.prefix} ${amountText} ${restatement.suffix}`.trim();
  }
  const matches = findAmounts(part);
  const [firstMatch] = matches;
  if (!firstMatch || RATE_WORD.test(part)) return part;
  // A bare number may be a grade, as in "shrimp (21-25)".
  if (firstMatch.end - firstMatch.start === part.length && firstMatch.amount.unit === null)
    return part;
  return scaleMatches(part, matches, factor) ?? part;
}

/** Scales the amounts in a note that grow with the line: "about 2 lb", "or 1 tsp dried". */
export function scaleNote({ note, unit }: ParsedLine, factor: number): string | null {
  if (factor === 1 || note === null) return note;
  return splitNote(note)
    .map((part) => scalePart(part, unit, factor))
    .join(NOTE_SEPARATOR);
}
