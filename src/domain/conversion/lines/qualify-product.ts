import { findFoods, type FoodMatch } from '@domain/guide/find-foods';
import { ADVERB, PREPARATION } from '@domain/import/line/description-words';
import { parseNoteAmount, splitNote } from '@domain/import/line/note-amounts';
import { SIZE_WORD } from '@domain/import/line/word-patterns';
import { CONTAINER_UNIT_IDS } from '@domain/measurement/unit-table';

import type { AnalyzedLine } from '../analysis/recipe-analysis';
import { hasRestrictedFood, type ConversionContext } from '../conversion-context';
import { listCarriedNotes, removeAddedFoods } from './carry-notes';
import { listUncancelledTags } from './product-tags';

const BRACKETED = / ?\([^()]*\)/g;
const CONTAINER = `(?:${[...CONTAINER_UNIT_IDS].join('|')})(?: of)?`;
/** A brand, a container or another choice before the product. */
const TEXT_BEFORE_PRODUCT = new RegExp(
  `^.*(?:[®™:,]|\\b(?:or(?: \\d+)?|the|from|${CONTAINER}) )`,
  'i',
);
const TEXT_AFTER_PRODUCT = /(?:[,*/(]|\b(?:or|from|of|(?:\w+ed )?with|and)\b).*/i;
const PRODUCT_STATE =
  'ground|dry|dried|fresh|frozen|stale|day-old|(?:un|pre-?)?baked|prepared|purchased|store-bought';
/** Words that stand before the qualifier: "finely crushed gluten-free pretzels". */
const LEADING_STATE = new RegExp(
  `^(?:(?:${SIZE_WORD}|${ADVERB}|${PREPARATION}|${PRODUCT_STATE}) )+`,
  'i',
);
const CAPITALIZED_WORD = /\b[A-Z][^ ]*/g;
const SIZE_NUMBER = '[\\d¼-¾][\\d¼-¾/. ]*';
/** A length or a range of lengths: "9-inch", "6- to 8-inch-diameter". */
const DIMENSION = new RegExp(
  `${SIZE_NUMBER}(?:(?:-? ?(?:to|by|x)-? ?|-)${SIZE_NUMBER})*-? ?(?:inch(?:es)?|cm)(?:[- ](?:diameter|thick|long|wide))? `,
  'i',
);
/** A number or a range connector, which `removeExcludedWords` may reduce to a fragment. */
const NUMERIC_DESCRIPTOR = /[\d¼-¾](?: ?-)? | (?:to|by|x) /;
/** What the parser keeps of an amount that it has already read: "about", "plus 2 tbsp". */
const AMOUNT_REMARK = /^about$|(?:plus|minus|\+) [\d¼-¾][\d/ ]* ?[a-z.]+$/i;
/** Remarks that call for no other food: "for a double-crust pie", "crusts removed". */
const OWN_REMARK = /^for (?:an? |one |two |single|double|\d)|^\w+ (?:removed|trimmed|discarded)$/i;
/** The start of a remark about brands, other choices or other recipes. */
const REFERENCE =
  /^(?:or (?!more|less|as|to)|like|from|e\.?g\b)|[®™*]|\b(?:such as|preferably|recommended|see|recipes?|available|can|could|may|use|used|using|substitute|i|we)\b/i;

/** The qualifier goes between `prefix` and `words`. */
interface Wording {
  prefix: string;
  words: string;
  /** A size taken out of the name, which becomes the first note. */
  dimension?: string | undefined;
}

function removeExcludedWords(words: string, qualifier: string, context: ConversionContext): string {
  return context.rules.qualifierExclusions
    .filter(
      ({ qualifier: pattern, tag }) =>
        pattern.test(qualifier) || (tag && context.restrictedTags.has(tag)),
    )
    .reduce((text, { pattern }) => text.replace(pattern, ''), words.replace(/[®™]/g, ''))
    .split(' ')
    .filter((word) => word !== '' && !/^-|-$/.test(word))
    .join(' ');
}

/** Puts `qualifier` before `words`. Returns null when the result is no permitted food. */
export function qualifyName(
  words: string,
  qualifier: string,
  context: ConversionContext,
): string | null {
  const product = removeExcludedWords(words, qualifier, context);
  const name = `${qualifier} ${product}`;
  const isFood = findFoods(product, context.index).length > 0;
  return isFood && !hasRestrictedFood(name, context) ? name : null;
}

/** Returns the "lemon cake mix" of "Acme® lemon cake mix or pound cake", then shorter wordings. */
function listProductWordings(
  { line }: AnalyzedLine,
  match: FoodMatch,
  { index }: ConversionContext,
): Wording[] {
  const term = line.raw.slice(match.start, match.end);
  // The "Italian" of "Italian or French bread" is no term by itself.
  if (findFoods(term, index)[0]?.food !== match.food) return [{ prefix: '', words: match.food.id }];
  const [textBefore = '', textAfter] = line.name.replace(BRACKETED, '').split(term);
  if (textAfter === undefined) return [{ prefix: '', words: term }];
  const isCommonWord = (word: string): boolean =>
    LEADING_STATE.test(`${word} `) || findFoods(word, index).length > 0;
  const dimension = DIMENSION.exec(textBefore)?.[0].trim();
  const descriptors = textBefore
    .replace(DIMENSION, '')
    .replace(TEXT_BEFORE_PRODUCT, '')
    .replace(CAPITALIZED_WORD, (word) => (isCommonWord(word) ? word.toLowerCase() : ''))
    .trimStart();
  const product =
    (match.start === 0 ? term.toLowerCase() : term) + textAfter.replace(TEXT_AFTER_PRODUCT, '');
  const state = LEADING_STATE.exec(descriptors)?.[0] ?? '';
  const plainWording = { prefix: state, words: product, dimension };
  if (NUMERIC_DESCRIPTOR.test(descriptors)) return [plainWording];
  return [
    { prefix: '', words: descriptors + product, dimension },
    { prefix: descriptors, words: product, dimension },
    plainWording,
  ];
}

function listProductNotes(
  source: AnalyzedLine,
  name: string,
  context: ConversionContext,
): string[] {
  let isInReference = false;
  return splitNote(removeAddedFoods(source.line.note ?? '', source, context)).flatMap((part) => {
    if (parseNoteAmount(part) || AMOUNT_REMARK.test(part) || name.includes(part)) return [];
    isInReference ||= REFERENCE.test(part);
    const isPermitted = OWN_REMARK.test(part) || !hasRestrictedFood(part, context);
    return isInReference || !isPermitted ? listCarriedNotes(part, name, context) : part;
  });
}

/** Describes the author's own product with `qualifier`: "gluten-free pie shell, 9 inch, baked". */
export function describeQualifiedProduct(
  source: AnalyzedLine,
  qualifier: string,
  context: ConversionContext,
): string | null {
  const { mainMatch } = source.scan;
  if (!mainMatch || listUncancelledTags(mainMatch.tags, qualifier, context).length > 0) return null;
  for (const { prefix, words, dimension } of listProductWordings(source, mainMatch, context)) {
    const state = LEADING_STATE.exec(words)?.[0] ?? '';
    const product = qualifyName(words.slice(state.length), qualifier, context);
    if (!product) continue;
    const name = `${removeExcludedWords(prefix + state, qualifier, context)} ${product}`.trim();
    if (hasRestrictedFood(name, context)) continue;
    const notes = listProductNotes(source, name, context);
    if (dimension && !notes.includes(dimension)) notes.unshift(dimension);
    return [name, ...notes].join(', ');
  }
  return null;
}
