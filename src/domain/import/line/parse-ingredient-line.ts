import type { Amount, Measurement } from '@domain/measurement/amount';
import type { ParsedLine } from '@domain/recipe/recipe-body';

import { assembleLine } from './assemble-line';
import { normalizeSpaces, removeBullet, separateUnit } from './clean-line';
import { LineScanner } from './line-scanner';
import { NOTE_SEPARATOR } from './note-amounts';
import { splitAmount } from './split-amount';
import { splitDescription } from './split-description';
import { splitPostfixUnit } from './split-postfix-unit';
import { takeSum } from './take-measure';
import { findWordingWarning } from './wording-warning';

/** Adds the remark of "1 cup sugar plus 2 tbsp". One with a purpose, "for dusting", is not added. */
function addTrailingSum(
  { qty, qtyMax, unit }: Measurement,
  remarks: readonly string[],
): Amount | null {
  const scanner = new LineScanner(remarks.join(NOTE_SEPARATOR));
  const sum = qty === null ? null : takeSum(scanner, { qty, qtyMax, unit });
  return scanner.getRest() === '' ? sum : null;
}

/** Parses one ingredient line. Every word but the connectors "of", "a" and "x" ends in a field. */
export function parseIngredientLine(text: string): ParsedLine {
  const raw = separateUnit(removeBullet(normalizeSpaces(text)));
  const split = splitAmount(raw);
  const { name, notes: remarks } = splitDescription(split.description);
  const sum = split.notes.length === 0 ? addTrailingSum(split, remarks) : null;
  const { qty, qtyMax, unit } = sum ?? split;
  const postfix = qty !== null && unit === null ? splitPostfixUnit(name) : null;
  return assembleLine({
    raw,
    qty,
    qtyMax,
    unit: postfix?.unit ?? unit,
    name: postfix?.name ?? name,
    note: sum ? null : [...split.notes, ...remarks].join(NOTE_SEPARATOR),
    unparsedQuantity: split.unclearQuantity?.text ?? null,
    parseWarning: split.unclearQuantity?.warning ?? findWordingWarning(raw, split),
  });
}
