import type { Food } from '@domain/guide/guide-schema';
import { parseNoteAmount, splitNote } from '@domain/import/line/note-amounts';
import { convertAmount } from '@domain/measurement/convert-amount';
import { findAmounts } from '@domain/measurement/find-amounts';
import { CONTAINER_UNIT_IDS } from '@domain/measurement/unit-table';
import { findUnit } from '@domain/measurement/units';
import type { Line } from '@domain/recipe/recipe-body';

import { isPluralWord } from '../rules/inflect-noun';
import { isMeasure } from './portion';

const OTHER_DIMENSION = String.raw`%|percent|inch|in\b|cm|["”]|count|proof|(?<=\d-)[a-z]`;
/** A number that is no percentage, size or flour grade. */
const STRAY_NUMBER = new RegExp(
  String.raw`(?:^|[ (])[1-9](?!(?:[\d./ x-]|to|by)*(?:${OTHER_DIMENSION}))`,
  'i',
);
/** Units that state no size, so that the guide's ratio is all that can be shown. */
const UNSIZED_UNITS = new Set(['recipe', 'batch', 'serving']);
const NAME_END = / (?:or|with|and) | \(?(?:from|about) /;
/** The share by which two measures of one quantity may differ. */
const AMOUNT_TOLERANCE = 0.25;
/** Grating or packing changes a food's density, but not by more than this factor. */
const MAX_DENSITY_ERROR_FACTOR = 4;

/** True for "2 tbps butter", which has a quantity and still shows only the guide's ratio. */
function hasUnreadQuantity({ qty, unit, basisLabel, parseWarning }: Line): boolean {
  return (
    basisLabel !== null && (qty === null ? parseWarning !== null : !UNSIZED_UNITS.has(unit ?? ''))
  );
}

/** True for "2 oz" of "cans tuna". */
function hasSecondUnit({ name, unit }: Line): boolean {
  const [firstWord = ''] = name.split(' ');
  return (
    isMeasure(unit) &&
    isPluralWord(firstWord) &&
    CONTAINER_UNIT_IDS.has(findUnit(firstWord)?.id ?? '')
  );
}

/** False for the "110 g" of "1 stick butter 110 g", which repeats the line's quantity. */
function hasStrayNumber({ name, qty, unit }: Line, food: Food | undefined): boolean {
  const [firstChoice = ''] = name.split(NAME_END);
  if (!STRAY_NUMBER.test(firstChoice)) return false;
  return !findAmounts(firstChoice).some(({ amount }) => {
    const converted = convertAmount(amount, unit, food);
    return qty && converted && Math.abs(converted.qty / qty - 1) <= AMOUNT_TOLERANCE;
  });
}

/** True for "5 tsp honey (about 200 g)", whose two measures cannot both be right. */
function hasContradictoryMeasure(
  { qty, unit, note, alternateAmount }: Line,
  food: Food | undefined,
): boolean {
  const [firstNotePart = ''] = splitNote(note);
  const otherAmount = alternateAmount ?? parseNoteAmount(firstNotePart)?.amount;
  if (!qty || !isMeasure(unit) || !otherAmount || !isMeasure(otherAmount.unit)) return false;
  const ratio = (convertAmount(otherAmount, unit, food)?.qty ?? qty) / qty;
  return Math.max(ratio, 1 / ratio) > MAX_DENSITY_ERROR_FACTOR;
}

/** True when the fields of a replaced `line` show that its text was not read as the author meant. */
export function isLineMisread(line: Line, food: Food | undefined): boolean {
  return (
    hasUnreadQuantity(line) ||
    hasSecondUnit(line) ||
    hasStrayNumber(line, food) ||
    hasContradictoryMeasure(line, food)
  );
}
