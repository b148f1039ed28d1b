import { splitAmount } from '../line/split-amount';
import { hasNoun, isRemark } from '../line/split-description';
import { BRACKETED } from '../line/word-patterns';
import { isFoodName } from './food-names';

const INLINE_HEADING =
  /((?:^|(?<=[ *_]))(?:ingredients|directions|instructions|method|steps):)[*_]{0,2}(?=\s*[^\s*_])/i;
const INGREDIENTS_LABEL = /^ingredients:$/i;
const INLINE_BULLET = /(?<=\S\s)(?=[•▢]\s)/;
const INLINE_STEP_NUMBER = /(?<=[a-z)][.!])\s(?=\d{1,2}[.)]\s[A-Z])/;
const LEADING_STEP_NUMBER = /^\d{1,2}[.):](?!\d)/;
const ITEM_SEPARATOR = new RegExp(`${BRACKETED}|[,;]\\s`, 'g');
const REMARK_PREVIEW_LENGTH = 60;
const MIN_UNLABELLED_ITEM_COUNT = 3;

/** Splits "2 eggs, 1 onion, chopped, salt" before each ingredient, but not before a remark. */
function splitIngredientRun(text: string): string[] {
  const items: string[] = [];
  let itemStart = 0;
  for (const { 0: separator, index } of text.matchAll(ITEM_SEPARATOR)) {
    const nextStart = index + separator.length;
    if (
      !/^[,;]/.test(separator) ||
      isRemark(text.slice(nextStart, nextStart + REMARK_PREVIEW_LENGTH))
    )
      continue;
    items.push(text.slice(itemStart, index));
    itemStart = nextStart;
  }
  return [...items, text.slice(itemStart).replace(/\.\s?$/, '')].map((item) => item.trim());
}

export function isWholeIngredient(text: string): boolean {
  const { qty, description } = splitAmount(text);
  return qty !== null && hasNoun(description) && !isRemark(description);
}

/** Without a heading, a line is a list only when its first three items each have an amount. */
function splitUnlabelledRun(line: string): string[] {
  const items =
    /^\d.*, \d/.test(line) && !LEADING_STEP_NUMBER.test(line) ? splitIngredientRun(line) : [];
  const isList =
    items.length >= MIN_UNLABELLED_ITEM_COUNT &&
    items.slice(0, MIN_UNLABELLED_ITEM_COUNT).every(isWholeIngredient);
  return isList ? items : [line];
}

/** Splits "eggs / milk / flour". Inside a recipe such a line is one ingredient or a choice. */
export function splitFoodList(line: string): string[] {
  const items = line.split(/[,;/]/).map((item) => item.trim());
  return items.length >= MIN_UNLABELLED_ITEM_COUNT && items.every(isFoodName) ? items : [line];
}

function splitAtHeadings(line: string): string[] {
  const parts = line.split(INLINE_HEADING);
  const [textBefore = '', firstHeading = '', firstSection = ''] = parts;
  // In "Slow cooker method: …" the word belongs to a sentence, and does not start a section.
  const hasAmounts = INGREDIENTS_LABEL.test(firstHeading) && /\d/.test(firstSection);
  if (/[a-z]/i.test(textBefore) && !hasAmounts) return [line];
  return parts.flatMap((part, index) =>
    INGREDIENTS_LABEL.test(parts[index - 1] ?? '') ? splitIngredientRun(part) : part,
  );
}

/** Restores the line breaks of a recipe that was typed in one line, as in a message or a caption. */
export function splitInlineSections(line: string): string[] {
  return splitAtHeadings(line)
    .flatMap(splitUnlabelledRun)
    .flatMap((part) => part.split(INLINE_BULLET))
    .flatMap((part) => part.split(INLINE_STEP_NUMBER));
}
