import type { Amount, Measurement } from '@domain/measurement/amount';
import { convertAmount } from '@domain/measurement/convert-amount';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import { findUnit } from '@domain/measurement/units';
import type { ParsedLine } from '@domain/recipe/recipe-body';

import { findNoteAmounts, isBare, NOTE_SEPARATOR, splitNote } from './note-amounts';

/** A line whose note still holds its package size and alternate amount. */
type LineParts = Omit<ParsedLine, 'packageSize' | 'alternateAmount'>;

/** Authors round their conversions ("10 g / ½ oz"), and a UK pint is a fifth larger than a US one. */
const MAX_RESTATEMENT_RATIO = 1.35;
const MAX_RESTATEMENT_BASE_QTY = 10;

function isRestatement(alternate: Amount, { qty, unit }: Measurement): boolean {
  const converted = convertAmount(alternate, unit);
  if (qty === null || converted === null) return true;
  const baseDifference = Math.abs(converted.qty - qty) * (findUnit(unit)?.baseQty ?? 1);
  const ratio = Math.max(converted.qty / qty, qty / converted.qty);
  return (
    ratio <= MAX_RESTATEMENT_RATIO || (ratio < 2 && baseDifference <= MAX_RESTATEMENT_BASE_QTY)
  );
}

function describeMismatch(alternate: Amount, measurement: Measurement): string {
  const mismatch = `${formatMeasurement(alternate)} doesn’t match ${formatMeasurement(measurement)}`;
  return `${mismatch}. Correct it in the note, or remove it.`;
}

/**
 * Fills the package size and alternate amount from the note, and removes them from it when bare.
 * An alternate that contradicts the quantity, or that `isStale` rejects, gives a warning instead.
 */
export function assembleLine(
  line: LineParts,
  isStale: (alternate: Amount) => boolean = () => false,
): ParsedLine {
  const parts = splitNote(line.note);
  const hasQuantity = line.qty !== null || line.unparsedQuantity !== null;
  const { packageSize, alternate: candidate } = findNoteAmounts(hasQuantity ? parts : [], line);
  const isRejected =
    candidate !== null && (isStale(candidate.amount) || !isRestatement(candidate.amount, line));
  const alternate = isRejected ? null : candidate;
  for (const noteAmount of [packageSize, alternate]) {
    if (noteAmount && isBare(noteAmount)) parts.splice(parts.indexOf(noteAmount.part), 1);
  }
  const mismatchWarning = isRejected ? describeMismatch(candidate.amount, line) : null;
  const nameWarning = line.name === '' && line.raw !== '' ? 'Which ingredient is this?' : null;
  return {
    ...line,
    note: parts.join(NOTE_SEPARATOR) || null,
    packageSize: packageSize?.amount ?? null,
    alternateAmount: alternate?.amount ?? null,
    parseWarning: line.parseWarning ?? mismatchWarning ?? nameWarning,
  };
}
