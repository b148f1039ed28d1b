import { NUMBER_PATTERN } from '@domain/measurement/parse-number';

import { LineScanner } from './line-scanner';
import { takeMeasureText } from './take-measure';
import { BRACKETED, LENGTH_UNIT } from './word-patterns';

const BRACKETS = new RegExp(BRACKETED, 'y');
/** The metric length in "cut into 1-inch (2.5-cm) cubes" does not end its remark. */
const RESTATED_LENGTH = `\\(\\d[^()]*[cm]m\\)(?= [a-z])`;
const BRACKETS_OR_TEXT = new RegExp(`(${BRACKETED})|.(?:[^([]|${RESTATED_LENGTH})*`, 'g');
const INNER_BRACKETS = /\d ?\([^()]*\) ?[a-z]/i;
const MEASURE_SEPARATOR = /[/|=;,–-]|or\b/iy;

const DIMENSION = `${NUMBER_PATTERN}(?:[ -]?${LENGTH_UNIT})?`;
const DIMENSION_SEPARATOR = '(?:[ -]{0,2}(?:to|or|by|[x×/–])[ -]?|-)';
// V8 unrolls a repetition whose maximum is 3 or less, which makes a large group slow to compile.
const LENGTH = new RegExp(
  `(?:${DIMENSION}${DIMENSION_SEPARATOR}){0,4}${NUMBER_PATTERN}[ -]?${LENGTH_UNIT}(?:[ -](?:thick|long|wide|diameter))?`,
  'iy',
);

/** Takes a length or several dimensions: "2-inch", "2.5cm/1in", "9x13 inch". */
export function takeLength(scanner: LineScanner): string | null {
  return scanner.takeText(LENGTH);
}

/** Takes measures that restate one another, "/ 8 oz / 225 g", each as written. */
function takeMeasureList(scanner: LineScanner): string[] {
  const takeNext = (): string | null => {
    scanner.takeText(MEASURE_SEPARATOR);
    return takeMeasureText(scanner);
  };
  const measures: string[] = [];
  for (let next = scanner.tryRead(takeNext); next; next = scanner.tryRead(takeNext))
    measures.push(next);
  return measures;
}

/** Splits "2 sticks/226 g" into its measures. Any other text stays in one piece. */
function splitMeasureList(text: string): string[] {
  const scanner = new LineScanner(text);
  const measures = scanner.isAt(MEASURE_SEPARATOR) ? [] : takeMeasureList(scanner);
  return scanner.getRest() === '' ? measures : [text];
}

export function trimPunctuation(text: string): string {
  return text
    .replace(/^(?:[ ,;:–—-]|\.(?!\d))+/, '')
    .trimEnd()
    .replace(/ ?[,;:]$/, '');
}

/** "or 1 (15 oz) can" stays whole, because its inner brackets are in the middle of a phrase. */
function splitBracketedRemark(text: string): string[] {
  return INNER_BRACKETS.test(text) ? [trimPunctuation(text)] : splitRemarks(text);
}

/** Turns "(cold), cut up (2 sticks/226 g)" into "cold", "cut up", "2 sticks" and "226 g". */
export function splitRemarks(text: string): string[] {
  return [...text.matchAll(BRACKETS_OR_TEXT)]
    .flatMap(([part, bracketed]) =>
      bracketed
        ? splitBracketedRemark(bracketed.slice(1, -1))
        : trimPunctuation(part).split(/ ?; /).flatMap(splitMeasureList),
    )
    .filter(Boolean);
}

/** Takes the bare and bracketed text between an amount and the name: "/7oz", "(240 ml)". */
export function takeAsides(scanner: LineScanner): string[] {
  const asides = takeMeasureList(scanner);
  for (let text = scanner.takeText(BRACKETS); text; text = scanner.takeText(BRACKETS)) {
    asides.push(...splitRemarks(text));
  }
  return asides;
}
