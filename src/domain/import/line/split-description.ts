import { NUMBER_PATTERN } from '@domain/measurement/parse-number';

import {
  ADJECTIVE,
  ADVERB,
  PREPARATION,
  PRODUCT_PREPARATION,
  REMARK_OPENER,
} from './description-words';
import { isMatchAt } from './line-scanner';
import { markPerItem } from './note-amounts';
import { splitRemarks, trimPunctuation } from './take-asides';
import { BRACKETED, SIZE_WORD } from './word-patterns';

interface Description {
  name: string;
  notes: string[];
}

const ONLY_ADJECTIVES = new RegExp(`^(?:(?:${ADJECTIVE}|${ADVERB})(?: |$)){0,4}$`, 'i');
const FINAL_MEASURE = String.raw`\d{1,4} ?(?:g|ml)$`;
const BOUNDARY = new RegExp(
  `${BRACKETED}|,(?!\\d)|[;:]| [-–—]{1,2} |—| (?=${REMARK_OPENER}(?![a-z])|${FINAL_MEASURE})`,
  'gi',
);
const STARTS_WITH_BOUNDARY = new RegExp(`$| ?[(\\[*.]|${BOUNDARY.source}`, 'iy');
const REMARK = new RegExp(`^(?!optional [a-z])(?:${REMARK_OPENER}|into|or)(?![a-z:])`, 'i');

const NOT_A_FOOD = `(?!(?:[a-z]*[^e ]ed|${ADVERB}|${REMARK_OPENER}|cut|torn|more|less|to|as|at|with|any|either|fresh|whole)\\b)`;
const LIST_ITEM = `${NOT_A_FOOD}[^ ,;()]+(?: [^ ,;()]+)?`;
/** The rest of "chicken, beef or vegetable stock", which names stock and not chicken. */
const ALTERNATIVES = new RegExp(`(?:, ${LIST_ITEM}){1,5},? or ${NOT_A_FOOD}[a-z]`, 'iy');

const PREPARATION_STEP = `(?:${ADVERB}[ -]){0,2}${PREPARATION}`;
const LEADING_PREPARATION = new RegExp(
  `^(${PREPARATION_STEP}(?:(?:,? (?:and|or|&)|,)? ${PREPARATION_STEP}){0,4}),? (?!and |or |[(&])`,
  'i',
);
const PRODUCT_WORDS = new RegExp(`^(?:${ADVERB} )?${PRODUCT_PREPARATION}$`, 'i');
/** The "or 3 small" of "2 large or 3 small eggs". */
const OTHER_SIZE = new RegExp(
  `^(${SIZE_WORD}),? (or ${NUMBER_PATTERN} (?:${SIZE_WORD}|smaller|larger)) `,
  'i',
);
/** The amount in "2 large (100 g) eggs" and "1 ripe 8-ounce tomato". */
const INNER_AMOUNT = new RegExp(
  `^((?:${ADJECTIVE},? ){1,3})(?:(\\(\\d[^()]*\\))|(\\d(?:[\\d./½ -]|to){0,16}[ -](?:ounce|pound|oz|lb))) `,
  'i',
);

/** False for words that only describe, such as "large ripe", and for an empty text. */
export function hasNoun(text: string): boolean {
  return !ONLY_ADJECTIVES.test(text);
}

function findNameEnd(text: string): number {
  let segmentStart = 0;
  let alternativesEnd = 0;
  let isNamed = false;
  // `matchAll` would copy this large pattern on every call.
  BOUNDARY.lastIndex = 0;
  for (let match = BOUNDARY.exec(text); match; match = BOUNDARY.exec(text)) {
    const { 0: boundary, index } = match;
    isNamed ||= hasNoun(text.slice(segmentStart, index).trim());
    segmentStart = index + boundary.length;
    if (!isNamed || index < alternativesEnd) continue;
    // Brackets inside a name belong to it: "almond (or oat) milk".
    if (/^[([]/.test(boundary) && !isMatchAt(STARTS_WITH_BOUNDARY, text, segmentStart)) continue;
    if (!isMatchAt(ALTERNATIVES, text, index)) return index;
    alternativesEnd = ALTERNATIVES.lastIndex;
  }
  return text.length;
}

function splitLeadingRemark(name: string): Description {
  const [sizeText, size, otherSize] = OTHER_SIZE.exec(name) ?? [];
  if (sizeText && otherSize)
    return { name: `${size} ${name.slice(sizeText.length)}`, notes: [otherSize] };
  const [amountText, adjectives, bracketed, itemSize] = INNER_AMOUNT.exec(name) ?? [];
  if (amountText) {
    const notes = itemSize ? [markPerItem(itemSize)] : splitRemarks(bracketed ?? '');
    return { name: `${adjectives}${name.slice(amountText.length)}`, notes };
  }
  const [preparationText, preparation] = LEADING_PREPARATION.exec(name) ?? [];
  if (!preparationText || !preparation || PRODUCT_WORDS.test(preparation))
    return { name, notes: [] };
  return { name: name.slice(preparationText.length), notes: [preparation] };
}

/** Splits the text beside an amount into the food's name and the remarks about it. */
export function splitDescription(description: string): Description {
  const text = trimPunctuation(description);
  const nameEnd = findNameEnd(text);
  const { name, notes } = splitLeadingRemark(text.slice(0, nameEnd).trim());
  return { name, notes: [...notes, ...splitRemarks(text.slice(nameEnd))] };
}

/** True when `text` starts with a remark on a food, such as "finely chopped", and not with a food. */
export function isRemark(text: string): boolean {
  return REMARK.test(text);
}
