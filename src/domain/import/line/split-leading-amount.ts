import type { Amount, Measurement } from '@domain/measurement/amount';
import type { Quantity } from '@domain/measurement/parse-quantity';
import { CONTAINER_UNIT_IDS } from '@domain/measurement/unit-table';
import type { Unit } from '@domain/measurement/units';

import { ADVERB, PREPARATION } from './description-words';
import { LineScanner } from './line-scanner';
import { markPerItem } from './note-amounts';
import { splitRemarks, takeAsides, takeLength } from './take-asides';
import { extendMeasure, takeMeasureText, takeSum } from './take-measure';
import {
  APPROXIMATOR,
  buildAlternation,
  DISH_PART,
  LENGTH_UNIT,
  UNIT_MODIFIER,
} from './word-patterns';

export interface AmountSplit extends Measurement {
  /** The other words of the amount: "about", "heaped", "14 oz each", "240 ml". */
  notes: string[];
  /** The text that is not part of the amount. */
  description: string;
}

const NO_QUANTITY = { qty: null, qtyMax: null };

const FRUIT_PART = `(?:(?:${ADVERB}|${PREPARATION}|squeezed|fresh|the) ){0,4}(?:juice|zest|rind|peel|seeds)`;
const FRUIT_PARTS = `${FRUIT_PART}(?: (?:and|&) ${FRUIT_PART})?(?: from| of|(?= [\\d¼-¾]))`;
const LABEL = `(?:${DISH_PART}s?|(?:for|to) [a-z ]{2,30})(?=:)|optional(?:ly)?|\\(optional\\)`;
const FULLNESS = '(?:an? )?(?:scant|generous|heap(?:ed|ing))';
const PREFIX = new RegExp(
  `(?:${APPROXIMATOR}|${FULLNESS}|${LABEL}|${FRUIT_PARTS})(?![a-z])|[~≈]`,
  'iy',
);
const UNIT_FULLNESS = new RegExp(FULLNESS, 'iy');
const PREFIX_END = /of\b|[:,]/iy;
const ARTICLE = /an?(?= (?!few|little|couple|bit|lot))/iy;
/** After an article, "squeeze of" is a vague measure and not a thing to count. */
const VAGUE_MEASURE = /(?:[a-z-]+ ){1,2}of /iy;
const VAGUE_COUNT = /(?:an? )?(?:few|couple(?: of)?|several)\b/iy;
/** After these, a number is no quantity: "2% milk", "five-spice powder", "20 minutes". */
const NAME_CONTINUATION =
  /[%°º]|-?(?:percent|spice|grain|up|(?:second|minute|min|hour|degree)s?)\b/iy;
const OPEN_ENDED = /or (?:more|so)\b|\+(?! ?\d)/iy;
const CONNECTOR = /[x×*](?![a-z])|(?:of )?an? |[-–‑]/iy;
const MODIFIERS = new RegExp(`(?:${UNIT_MODIFIER}[.,]? ){1,3}`, 'iy');
/** Without a name after it, a count unit is the name: "4 cloves", "2 ribs, trimmed". */
const NAME_END =
  /$|[,;-]|(?:or|and|eye|(?<!slices? )roast|steak|mix|gourd|sticker)s?\b|\([^)]*\)(?:$|,)/iy;
/** Names whose first word only looks like a unit. */
const UNIT_LOOKALIKE =
  /t[- ]bone|glass noodle|stem ginger|cake flour|ball park|(?:square|round) (?:[a-z/]+ )?(?:(?:wrapper|cracker|roll)s|loaf)|rib (?:[a-z]+ )?chop|(?:cup|pound) cakes?$/iy;
const PLUS = /plus\b|\+/iy;
const OF = /of\b(?! (?:your )?choice)/iy;
const CONTAINER = buildAlternation([...CONTAINER_UNIT_IDS, 'pkg'].join(', '));
/** "2-14 oz cans" is a count and a size; a range of sizes would be narrow. */
const COUNT_BEFORE_SIZE = new RegExp(
  `[1-4](?= ?[-–] ?(?:[6-9]|\\d{2,3})(?:\\.\\d+)?[ -]?[a-z]+\\.? ${CONTAINER})`,
  'iy',
);

/** "4 3/4-inch-thick chops" is a count and a thickness, whereas "2 1/2-inch piece" is a length. */
const COUNT_BEFORE_THICKNESS = new RegExp(
  `(?:[2-9]|\\d\\d)(?= [1-7]/\\d\\d?[ -]?${LENGTH_UNIT}[ -](?:thick|slices))|1(?= [1-7]/\\d[ -]?${LENGTH_UNIT}[ -]thick slice\\b)`,
  'iy',
);

function takeCount(scanner: LineScanner): Quantity | null {
  const countText = scanner.takeText(COUNT_BEFORE_SIZE) ?? scanner.takeText(COUNT_BEFORE_THICKNESS);
  if (countText) return { qty: Number(countText), qtyMax: null };
  if (takeLength(scanner) !== null) return null;
  const quantity = scanner.takeQuantity();
  if (quantity) return scanner.isAt(NAME_CONTINUATION) ? null : quantity;
  if (scanner.takeText(ARTICLE) === null) return null;
  const isVague =
    scanner.isAt(VAGUE_MEASURE) && !takeModifiedUnit(new LineScanner(scanner.getRest()), []);
  return isVague ? null : { qty: 1, qtyMax: null };
}

function takePrefixedCount(scanner: LineScanner, notes: string[]): Quantity | null {
  return scanner.tryRead(() => {
    const prefix = scanner.takeText(PREFIX);
    if (prefix) scanner.takeText(PREFIX_END);
    const quantity = takeCount(scanner);
    if (prefix && quantity) notes.push(...splitRemarks(prefix));
    return quantity;
  });
}

/** Takes the size of one item, which stands before its unit or name: "(14 oz)", "400g", "9-inch". */
function takeItemSize(scanner: LineScanner): string[] {
  const length = takeLength(scanner);
  return [...(length ? [length] : []), ...takeAsides(scanner).map(markPerItem)];
}

function takeModifiedUnit(scanner: LineScanner, notes: string[]): Unit | null {
  return scanner.tryRead(() => {
    const start = scanner.index;
    scanner.takeText(VAGUE_COUNT);
    scanner.takeText(MODIFIERS);
    const modifiers = scanner.getTextSince(start).replace(/,$/, '');
    const itemSize = modifiers ? takeItemSize(scanner) : [];
    const unit = scanner.isAt(UNIT_LOOKALIKE) ? null : scanner.takeUnit();
    if (!unit || (unit.kind === 'count' && scanner.isAt(NAME_END))) return null;
    notes.push(modifiers, ...itemSize);
    return unit;
  });
}

/** Takes the "plus 2 tbsp" of "1 can plus 2 tbsp milk", which cannot be summed. */
function takeUnsummedMeasure(scanner: LineScanner): string[] {
  const start = scanner.index;
  const measure = scanner.tryRead(() => scanner.takeText(PLUS) && takeMeasureText(scanner));
  return measure ? [scanner.getTextSince(start)] : [];
}

/** Takes what follows the unit, and returns the total amount. */
function takeAmountEnd(scanner: LineScanner, first: Amount, notes: string[]): Amount {
  const amount = extendMeasure(scanner, first);
  const asides = takeAsides(scanner);
  const sumStart = scanner.index;
  const sum = takeSum(scanner, amount);
  if (!sum) {
    notes.push(...asides, ...takeUnsummedMeasure(scanner));
    return amount;
  }
  // In "1 cup (200 g) plus 2 tbsp (25 g)", each bracket restates only its own term.
  const addendText = scanner.getTextSince(sumStart);
  const addendAside = takeAsides(scanner).join(' / ');
  const operator = sum.qty > amount.qty ? 'plus' : 'minus';
  notes.push(`${asides.join(' / ')} ${addendAside ? `${operator} ${addendAside}` : addendText}`);
  return sum;
}

/** Without a number, these units need no "of". Others may start a name: "cake flour", "round steak". */
const SELF_EVIDENT_UNIT =
  /^(?:tsp|tbsp|pinch|dash|splash|handful|bunch|sprig|knob|dollop|glug|piece)$/;

function takeUncountedUnit(scanner: LineScanner, notes: string[]): Unit | null {
  return scanner.tryRead(() => {
    const isQuantified = scanner.isAt(VAGUE_COUNT) || scanner.isAt(UNIT_FULLNESS);
    const unitNotes: string[] = [];
    const unit = takeModifiedUnit(scanner, unitNotes);
    if (!unit || scanner.isAt(NAME_END)) return null;
    if (!isQuantified && !SELF_EVIDENT_UNIT.test(unit.id) && !scanner.isAt(OF)) return null;
    notes.push(...unitNotes);
    return unit;
  });
}

function takeMeasurement(scanner: LineScanner, notes: string[]): Measurement {
  const quantity = takePrefixedCount(scanner, notes);
  if (!quantity) {
    notes.push(takeLength(scanner) ?? '');
    return { ...NO_QUANTITY, unit: takeUncountedUnit(scanner, notes)?.id ?? null };
  }
  notes.push(scanner.takeText(OPEN_ENDED) ?? '');
  scanner.takeText(CONNECTOR);
  notes.push(...takeItemSize(scanner));
  const unit = takeModifiedUnit(scanner, notes);
  return unit
    ? takeAmountEnd(scanner, { ...quantity, unit: unit.id }, notes)
    : { ...quantity, unit: null };
}

/** Splits the amount that `text` starts with, if any, from the rest. */
export function splitLeadingAmount(text: string): AmountSplit {
  const scanner = new LineScanner(text);
  const notes: string[] = [];
  const measurement = takeMeasurement(scanner, notes);
  if (scanner.index > 0) scanner.takeText(OF);
  return { ...measurement, notes: notes.filter(Boolean), description: scanner.getRest() };
}
