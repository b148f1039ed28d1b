import { isRemark } from '../line/split-description';
import { BRACKETED } from '../line/word-patterns';

const INLINE_HEADING =
  /((?:^|(?<=[ *_]))(?:ingredients|directions|instructions|method|steps):)[*_]{0,2}(?=\s*[^\s*_])/i;
const INLINE_BULLET = /(?<=\S\s)(?=[•▢]\s)/;
const INLINE_STEP_NUMBER = /(?<=[a-z)][.!])\s(?=\d{1,2}[.)]\s[A-Z])/;
const ITEM_SEPARATOR = new RegExp(`${BRACKETED}|[,;]\\s`, 'g');
const REMARK_PREVIEW_LENGTH = 60;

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

function splitAtHeadings(line: string): string[] {
  const parts = line.split(INLINE_HEADING);
  const [textBefore = '', firstHeading = ''] = parts;
  // In "Slow cooker method: …" the word belongs to a label, and does not start the directions.
  if (/[a-z]/i.test(textBefore) && !/^ingredients/i.test(firstHeading)) return [line];
  return parts.flatMap((part, index) =>
    /^ingredients:$/i.test(parts[index - 1] ?? '') ? splitIngredientRun(part) : part,
  );
}

/** Restores the line breaks of a recipe that was typed in one line, as in a message or a caption. */
export function splitInlineSections(line: string): string[] {
  return splitAtHeadings(line)
    .flatMap((part) => part.split(INLINE_BULLET))
    .flatMap((part) => part.split(INLINE_STEP_NUMBER));
}
