import { findAmounts } from '@domain/measurement/find-amounts';
import type { ParsedLine } from '@domain/recipe/recipe-body';

import { assembleLine } from './assemble-line';
import { normalizeSpaces, removeBullet } from './clean-line';
import { NOTE_SEPARATOR } from './note-amounts';
import { splitAmount } from './split-amount';
import { splitDescription } from './split-description';
import { splitPostfixUnit } from './split-postfix-unit';

/** "T" is a tablespoon only where the line has lower case to contrast with. */
const UNCLEAR_SPOON = /^[^a-zA-Z]+(?:T\.? [^a-z]+$|(?:TS|Ts)\b)/;
const ALTERNATIVE_WORD = /\b(?:or|with|in|of|to)\b/i;

function hasSecondAmount(name: string): boolean {
  if (!/[\d¼-¾]/.test(name)) return false;
  const match = findAmounts(name).find(({ amount }) => amount.unit !== null);
  const textBefore = name.slice(0, match?.start);
  return match !== undefined && !textBefore.includes('(') && !ALTERNATIVE_WORD.test(textBefore);
}

function findWordingWarning(raw: string, name: string): string | null {
  if (UNCLEAR_SPOON.test(raw)) return 'Is that teaspoons or tablespoons?';
  return hasSecondAmount(name) ? 'This line has two amounts. Is it two ingredients?' : null;
}

/** Parses one ingredient line. Only the connectors "of", "a" and "x" are not kept in a field. */
export function parseIngredientLine(text: string): ParsedLine {
  const raw = removeBullet(normalizeSpaces(text));
  const { qty, qtyMax, unit, notes, description, unclearQuantity } = splitAmount(raw);
  const { name, notes: remarks } = splitDescription(description);
  const postfix = qty !== null && unit === null ? splitPostfixUnit(name) : null;
  return assembleLine({
    raw,
    qty,
    qtyMax,
    unit: postfix?.unit ?? unit,
    name: postfix?.name ?? name,
    note: [...notes, ...remarks].join(NOTE_SEPARATOR),
    unparsedQuantity: unclearQuantity?.text ?? null,
    parseWarning: unclearQuantity?.warning ?? findWordingWarning(raw, name),
  });
}
