import type { Amount, Measurement } from '@domain/measurement/amount';
import { findAmounts } from '@domain/measurement/find-amounts';
import { CONTAINER_UNIT_IDS } from '@domain/measurement/unit-table';
import { getUnitKind, isMetricUnit } from '@domain/measurement/units';

import { LineScanner } from './line-scanner';
import { takeMeasure } from './take-measure';
import { APPROXIMATOR } from './word-patterns';

/** A part of a note that states an amount of the line's food: "240 ml", "about 6 oz each". */
interface NoteAmount {
  part: string;
  amount: Amount;
  /** The words of `part` before and after the amount. */
  prefix: string;
  suffix: string;
}

export const NOTE_SEPARATOR = ', ';

const PREFIX = new RegExp(
  `(?:each )?(?:weighing |(?:a )?total (?:of )?)?(?:${APPROXIMATOR}|~)?`,
  'iy',
);
const SUFFIX = /^(?:|each|ea\.?|apiece|(?:in )?total(?: weight)?|in all|and .+ thick)$/i;
const PER_ITEM_WORD = /\b(?:each|ea|apiece)\b/i;
const TOTAL_WORD = /\b(?:total|all)\b/i;
/** Not "plus", which joins the weights of "1 cup (200 g) plus 2 tbsp (25 g)" into one amount. */
const PORTION_SEPARATOR = /[+&]|\band\b/i;

export function splitNote(note: string | null): string[] {
  return (note ?? '').split(NOTE_SEPARATOR).filter(Boolean);
}

/** "100 g + 50 g" says how a line is divided, whereas "1 cup + 2 tbsp" is one amount. */
function isPortionList(part: string): boolean {
  const units = PORTION_SEPARATOR.test(part)
    ? findAmounts(part).map(({ amount }) => amount.unit)
    : [];
  return new Set(units).size < units.length;
}

export function parseNoteAmount(part: string): NoteAmount | null {
  const scanner = new LineScanner(part);
  const prefix = scanner.takeText(PREFIX) ?? '';
  const amount = takeMeasure(scanner);
  const suffix = scanner.getRest();
  if (!amount || !SUFFIX.test(suffix) || isPortionList(part)) return null;
  return { part, amount, prefix, suffix };
}

/** Appends "each" to a bare measure, so that it is read as the size of one item. */
export function markPerItem(part: string): string {
  return parseNoteAmount(part)?.suffix === '' ? `${part} each` : part;
}

/** False for an amount with words of its own, such as "about 2 lb". */
export function isBare({ prefix, suffix }: NoteAmount): boolean {
  return prefix === '' && /^(?:each)?$/i.test(suffix);
}

export function isPerItem({ part }: NoteAmount, unit: string | null): boolean {
  return PER_ITEM_WORD.test(part) || (CONTAINER_UNIT_IDS.has(unit ?? '') && !TOTAL_WORD.test(part));
}

/** Picks the package size and the alternate amount, preferably in the other system, from a note. */
export function findNoteAmounts(
  parts: readonly string[],
  measurement: Measurement,
): { packageSize: NoteAmount | null; alternate: NoteAmount | null } {
  const amounts = parts.flatMap((part) => parseNoteAmount(part) ?? []);
  const isCounted = getUnitKind(measurement.unit) === 'count';
  const sizes = isCounted ? amounts.filter((amount) => isPerItem(amount, measurement.unit)) : [];
  const totals = amounts.filter((amount) => !isPerItem(amount, measurement.unit));
  const otherSystemTotal = totals.find(
    ({ amount }) => isMetricUnit(amount.unit) !== isMetricUnit(measurement.unit),
  );
  return { packageSize: sizes[0] ?? null, alternate: otherSystemTotal ?? totals[0] ?? null };
}
