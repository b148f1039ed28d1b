import { multiplyAmount } from '@domain/measurement/convert-amount';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import type { ParsedLine } from '@domain/recipe/recipe-body';

import { isPerItem, NOTE_SEPARATOR, parseNoteAmount, splitNote } from './note-amounts';

/** Scales the parts of a line's note that restate its whole amount: "2 sticks", "about 2 lb". */
export function scaleNote({ note, unit }: ParsedLine, factor: number): string | null {
  const parts = splitNote(note).map((part) => {
    const noteAmount = parseNoteAmount(part);
    if (factor === 1 || !noteAmount || isPerItem(noteAmount, unit)) return part;
    const amountText = formatMeasurement(multiplyAmount(noteAmount.amount, factor));
    return `${noteAmount.prefix} ${amountText} ${noteAmount.suffix}`.trim();
  });
  return parts.join(NOTE_SEPARATOR) || null;
}
