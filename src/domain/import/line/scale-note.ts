import { multiplyAmount } from '@domain/measurement/convert-amount';
import { findAmounts } from '@domain/measurement/find-amounts';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import type { ParsedLine } from '@domain/recipe/recipe-body';

import { isPerItem, NOTE_SEPARATOR, parseNoteAmount, splitNote } from './note-amounts';
import { APPROXIMATOR } from './word-patterns';

const AMOUNT_LEAD_IN = new RegExp(`^(?:(?:or|and|plus|from|\\+) )?(?:${APPROXIMATOR} |~ ?)?$`, 'i');
const RATE_WORD = /\b(?:each|per|count)\b/i;

function scalePart(part: string, unit: string | null, factor: number): string {
  const restatement = parseNoteAmount(part);
  if (restatement) {
    const amountText = formatMeasurement(multiplyAmount(restatement.amount, factor));
    return isPerItem(restatement, unit)
      ? part
      : `${restatement.prefix} ${amountText} ${restatement.suffix}`.trim();
  }
  const [match] = findAmounts(part);
  const leadIn = part.slice(0, match?.start);
  if (!match || RATE_WORD.test(part) || !AMOUNT_LEAD_IN.test(leadIn)) return part;
  // A bare number may be a grade, as in "shrimp (21-25)".
  if (leadIn === '' && match.end === part.length && match.amount.unit === null) return part;
  return leadIn + formatMeasurement(multiplyAmount(match.amount, factor)) + part.slice(match.end);
}

/** Scales the amounts in a note that grow with the line: "about 2 lb", "or 1 tsp dried". */
export function scaleNote({ note, unit }: ParsedLine, factor: number): string | null {
  if (factor === 1 || note === null) return note;
  return splitNote(note)
    .map((part) => scalePart(part, unit, factor))
    .join(NOTE_SEPARATOR);
}
