import { NUMBER_PATTERN } from '@domain/measurement/parse-number';
import { readUnit } from '@domain/measurement/units';

import { type AmountSplit, splitLeadingAmount } from './split-leading-amount';
import { findUnclearQuantity, type UnclearQuantity } from './unclear-quantity';
import { APPROXIMATOR, buildAlternation, hasUnclosedBracket } from './word-patterns';

interface CheckedSplit extends AmountSplit {
  /** When set, `qty` is null. */
  unclearQuantity: UnclearQuantity | null;
}

const LABEL_SEPARATOR = String.raw` ?[:=|…] ?| [-–—]{1,2} ?|[–—]|- | ?\.{2,80} ?| [x×] ?`;
const SEPARATOR = new RegExp(
  `(?:(${LABEL_SEPARATOR})|, | ?\\(| )(?=(?:${APPROXIMATOR} |~ ?)?${NUMBER_PATTERN})`,
  'i',
);
/** After these, an amount belongs to something else: "salt and 1 tsp pepper", "type 405". */
const LINKING_WORD = buildAlternation(
  'and, or, plus, with, in, into, to, of, for, from, per, by, at, than, every, type, no[.]?, size',
);
const SENTENCE_BREAK = /[a-z]{3}\. /;
const OPEN_ENDED_NAME = new RegExp(`(?:\\b${LINKING_WORD}|[&+\\d])$`, 'i');

/** "Heinz 57" ends in a number that counts nothing. */
const MAX_BARE_TRAILING_COUNT = 12;

function splitCheckedAmount(text: string): CheckedSplit {
  const unclearQuantity = findUnclearQuantity(text);
  if (!unclearQuantity) return { ...splitLeadingAmount(text), unclearQuantity };
  // The unit and the name are read as they would be after any quantity.
  const split = splitLeadingAmount(`1${text.slice(unclearQuantity.text.length)}`);
  return { ...split, qty: null, qtyMax: null, unclearQuantity };
}

export function hasQuantity(split: CheckedSplit): boolean {
  return split.qty !== null || split.unclearQuantity !== null;
}

/** Reads the count unit of "Garlic: 3 cloves", which has no name after it. */
function readFinalUnit(split: CheckedSplit): CheckedSplit {
  const match = split.unit === null ? readUnit(split.description, 0) : null;
  return match
    ? { ...split, unit: match.unit.id, description: split.description.slice(match.end).trim() }
    : split;
}

function isCompleteName(text: string): boolean {
  return (
    text !== '' &&
    !SENTENCE_BREAK.test(text) &&
    !OPEN_ENDED_NAME.test(text) &&
    !hasUnclosedBracket(text)
  );
}

/** Splits a line whose name comes first: "Flour: 200 g", "Eggs x2", "Milk (1 cup)". */
function splitTrailingAmount(text: string): CheckedSplit | null {
  const match = SEPARATOR.exec(text);
  if (!match) return null;
  const [separator, labelSeparator] = match;
  const name = text.slice(0, match.index);
  if (!isCompleteName(name)) return null;

  const split = readFinalUnit(splitCheckedAmount(text.slice(match.index + separator.length)));
  const rest = separator.endsWith('(')
    ? split.description.replace(/\)/, '').trim()
    : split.description;
  const isAmountAlone = /^(?:$|[,;(.])/.test(rest);
  if (!hasQuantity(split) || (!isAmountAlone && labelSeparator === undefined)) return null;
  if (separator === ' ' && split.unit === null && (split.qty ?? Infinity) > MAX_BARE_TRAILING_COUNT)
    return null;
  return { ...split, description: isAmountAlone ? `${name} ${rest}` : `${name}; ${rest}` };
}

/** Splits a line's amount, wherever it stands, from its description. */
export function splitAmount(text: string): CheckedSplit {
  const split = splitCheckedAmount(text);
  return hasQuantity(split) || split.unit !== null ? split : (splitTrailingAmount(text) ?? split);
}
