import type { Amount, Measurement } from '@domain/measurement/amount';
import {
  formatMeasurement,
  formatQuantityRange,
  formatUnit,
} from '@domain/measurement/format-measurement';
import { parseQuantity } from '@domain/measurement/parse-quantity';
import { findUnit } from '@domain/measurement/units';
import type { ParsedLine } from '@domain/recipe/recipe-body';

import { assembleLine } from './assemble-line';
import { normalizeSpaces } from './clean-line';
import { formatSecondaryAmounts } from './format-line';
import { NOTE_SEPARATOR, parseNoteAmount, splitNote } from './note-amounts';
import { describeUnreadableQuantity, findUnclearQuantity } from './unclear-quantity';

/** The text of a line's four inputs in Import review. */
export interface LineFields {
  quantity: string;
  unit: string;
  name: string;
  /** Also holds the package size ("14 oz each") and the alternate amount ("240 ml"). */
  note: string;
}

type QuantityFields = Pick<ParsedLine, 'qty' | 'qtyMax' | 'unparsedQuantity' | 'parseWarning'>;

/** Without a quantity to agree with, a unit keeps the number that it was written in. */
function formatUnitField(line: ParsedLine): string {
  const plural = findUnit(line.unit)?.plural;
  return line.qty === null && plural && line.raw.toLowerCase().includes(plural)
    ? plural
    : formatUnit(line);
}

export function getLineFields(line: ParsedLine): LineFields {
  const { packageText, alternateText } = formatSecondaryAmounts(line);
  const noteParts = [packageText && `${packageText} each`, alternateText, line.note];
  return {
    quantity: line.unparsedQuantity ?? formatQuantityRange(line),
    unit: formatUnitField(line),
    name: line.name,
    note: noteParts.filter(Boolean).join(NOTE_SEPARATOR),
  };
}

function parseQuantityField(
  quantityText: string,
  unitText: string,
  isRetyped: boolean,
): QuantityFields {
  const noQuantity = { qty: null, qtyMax: null, unparsedQuantity: null, parseWarning: null };
  if (quantityText === '') return noQuantity;
  // An imported "12 cup" may have lost its slash. A 12 that the user typed has not.
  const isCertain = isRetyped && /^\d+$/.test(quantityText);
  const unclearQuantity = isCertain ? null : findUnclearQuantity(`${quantityText} ${unitText}`);
  const quantity = unclearQuantity ? null : parseQuantity(quantityText);
  if (quantity) return { ...noQuantity, ...quantity };
  const parseWarning = unclearQuantity?.warning ?? describeUnreadableQuantity(quantityText);
  return { ...noQuantity, unparsedQuantity: quantityText, parseWarning };
}

/** An alternate is stale from the moment that the amount changes until the user changes it too. */
function isAlternateStale(
  alternate: Amount,
  measurement: Measurement,
  previousLine: ParsedLine,
): boolean {
  const isUnedited = splitNote(getLineFields(previousLine).note)
    .flatMap((part) => parseNoteAmount(part) ?? [])
    .some(({ amount }) => formatMeasurement(amount) === formatMeasurement(alternate));
  const hasAmountChanged =
    previousLine.qty !== null && formatMeasurement(previousLine) !== formatMeasurement(measurement);
  return isUnedited && (hasAmountChanged || previousLine.alternateAmount === null);
}

/**
 * Builds a line, with a new `raw`, from edited fields. Pass the line before the edit as
 * `previousLine`: only then can a stale weight beside a changed volume be detected.
 */
export function parseLineFields(fields: LineFields, previousLine?: ParsedLine): ParsedLine {
  const quantityText = normalizeSpaces(fields.quantity);
  const unitText = normalizeSpaces(fields.unit);
  const name = normalizeSpaces(fields.name);
  const note = normalizeSpaces(fields.note);
  const line = {
    ...parseQuantityField(quantityText, unitText, quantityText !== previousLine?.unparsedQuantity),
    raw: [quantityText, unitText, name, note && `(${note})`].filter(Boolean).join(' '),
    unit: findUnit(unitText)?.id ?? (unitText || null),
    name,
    note,
  };
  return assembleLine(
    line,
    (alternate) => previousLine !== undefined && isAlternateStale(alternate, line, previousLine),
  );
}
