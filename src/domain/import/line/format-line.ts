import type { Amount } from '@domain/measurement/amount';
import {
  formatMeasurement,
  formatQuantityRange,
  formatUnit,
} from '@domain/measurement/format-measurement';
import type { ParsedLine } from '@domain/recipe/recipe-body';

import { PREPARATION } from './description-words';
import { isBare, NOTE_SEPARATOR, parseNoteAmount, splitNote } from './note-amounts';
import { APPROXIMATOR, LENGTH_UNIT, UNIT_MODIFIER } from './word-patterns';

interface LineParts {
  /** "2 (14 oz) cans", "1 heaped cup (140 g)". Empty for a line without a quantity. */
  amountText: string;
  /** "tomatoes, drained". */
  descriptionText: string;
}

const BEFORE_QUANTITY = new RegExp(`^(?:${APPROXIMATOR}|[~≈]|.* (?:of|from))$`, 'i');
const BEFORE_UNIT = new RegExp(`(?:^|[\\d -])(?:${UNIT_MODIFIER}|${LENGTH_UNIT}|or so)$`, 'i');
const BEFORE_NAME = new RegExp(`\\b${PREPARATION}$`, 'i');

/** Formats the package size and alternate amount. Each is empty when absent or already in the note. */
export function formatSecondaryAmounts(line: ParsedLine): {
  packageText: string;
  alternateText: string;
} {
  const notedTexts = splitNote(line.note)
    .flatMap((part) => parseNoteAmount(part) ?? [])
    .filter((noteAmount) => !isBare(noteAmount))
    .map(({ amount }) => formatMeasurement(amount));
  const formatUnlessNoted = (amount: Amount | null): string => {
    const text = amount ? formatMeasurement(amount) : '';
    return notedTexts.includes(text) ? '' : text;
  };
  return {
    packageText: formatUnlessNoted(line.packageSize),
    alternateText: formatUnlessNoted(line.alternateAmount),
  };
}

function addBrackets(text: string): string {
  return text && `(${text})`;
}

/** Formats a line from its fields, so that a scaled copy shows its own amounts. */
export function formatLineParts(line: ParsedLine): LineParts {
  if (line.qty === null) return { amountText: '', descriptionText: line.raw };
  const { packageText, alternateText } = formatSecondaryAmounts(line);
  const remarks = splitNote(line.note);
  // A remark returns to the front only if the author put it there: "1 can olives, large" stays.
  const textBeforeName = line.raw.slice(0, Math.max(0, line.raw.indexOf(line.name)));
  const takeLeadingRemark = (pattern: RegExp): string => {
    const index = remarks.findIndex((part) => textBeforeName.includes(part) && pattern.test(part));
    return index === -1 ? '' : remarks.splice(index, 1).join('');
  };
  const amountWords = [
    takeLeadingRemark(BEFORE_QUANTITY),
    formatQuantityRange(line),
    takeLeadingRemark(BEFORE_UNIT),
    addBrackets(packageText),
    formatUnit(line),
    addBrackets(alternateText),
  ];
  const name = `${takeLeadingRemark(BEFORE_NAME)} ${line.name}`.trim();
  return {
    amountText: amountWords.filter(Boolean).join(' '),
    descriptionText: [name, ...remarks].filter(Boolean).join(NOTE_SEPARATOR),
  };
}
