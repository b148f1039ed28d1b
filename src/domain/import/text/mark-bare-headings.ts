import { buildAlternation, DISH_PART } from '../line/word-patterns';
import {
  type ClassifiedLine,
  hasAmount,
  isHeading,
  isNameOrAmount,
  isSentence,
} from './classify-line';
import { isPartHeading } from './heading-patterns';
import { canBeHeading, hasSentenceEnd } from './sentence-patterns';
import { isStapleFood } from './staple-foods';

const MAX_GROUP_LINE_COUNT = 12;

const CATEGORY = buildAlternation(`
  and, ball, bar, dipping, dish, drizzle, dry, extra, loaf, main, mix, mixture, other, seasoning,
  side, spice, the, vegetable, veggie, wet
`);
const GENERAL_WORD = new RegExp(`^(?:${DISH_PART}|${CATEGORY})s?$`);

function listWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[ ,()/&]+/)
    .filter(Boolean);
}

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase();
}

function hasContrastingLayout(line: ClassifiedLine, nextLine: ClassifiedLine): boolean {
  if (!line.isBlockStart) return false;
  if (nextLine.marker === 'bullet' || (nextLine.marker === 'number' && !nextLine.isBlockStart))
    return true;
  return hasAmount(nextLine) && isUpperCase(line.text) && !isUpperCase(nextLine.text);
}

/**
 * "Peanut sauce" above "2 tbsp peanut butter" is a heading. "Fish sauce" above "1 lime" is not,
 * and neither is a plain food: "Yogurt" above "1 cup coconut yogurt".
 */
function isMadeFromLinesBelow(text: string, linesBelow: readonly ClassifiedLine[]): boolean {
  const words = listWords(text);
  if (!GENERAL_WORD.test(words.at(-1) ?? '')) return false;
  const groupEnd = linesBelow.findIndex((line) => !isNameOrAmount(line));
  const group = linesBelow.slice(0, groupEnd === -1 ? undefined : groupEnd);
  const groupWords = new Set(group.flatMap((line) => listWords(line.text)));
  return (
    group.some(hasAmount) && words.every((word) => GENERAL_WORD.test(word) || groupWords.has(word))
  );
}

/** True for a phrase between blank lines, above a list that has none. */
function isSetApart(
  line: ClassifiedLine,
  index: number,
  lines: readonly ClassifiedLine[],
): boolean {
  const [firstItem, secondItem] = lines.slice(index + 1, index + 3);
  const isAlone =
    line.kind === 'phrase' &&
    line.marker === null &&
    line.isBlockStart &&
    firstItem?.isBlockStart === true;
  return (
    isAlone &&
    secondItem?.isBlockStart === false &&
    isNameOrAmount(firstItem) &&
    !isStapleFood(line.text)
  );
}

function isFullInstruction(line: ClassifiedLine | undefined): boolean {
  return line?.kind === 'instruction' && hasSentenceEnd(line.text);
}

function isBetweenSteps(
  previousLine: ClassifiedLine | undefined,
  line: ClassifiedLine,
  nextLine: ClassifiedLine,
): boolean {
  if (line.marker !== null || (line.kind !== 'phrase' && line.kind !== 'instruction')) return false;
  if (nextLine.marker === 'number' && isSentence(nextLine)) {
    return (
      previousLine?.kind === 'steps-heading' ||
      (previousLine?.marker === 'number' && isSentence(previousLine))
    );
  }
  const isAfterList = previousLine?.kind === 'steps-heading' || previousLine?.marker === 'bullet';
  const isAfterStep = isAfterList || isFullInstruction(previousLine);
  return line.kind === 'phrase' && line.isBlockStart && isAfterStep && isFullInstruction(nextLine);
}

function isBareHeading(
  line: ClassifiedLine,
  index: number,
  lines: readonly ClassifiedLine[],
): boolean {
  const previousLine = lines[index - 1];
  const nextLine = lines[index + 1];
  if (!nextLine || !canBeHeading(line.text)) return false;
  if (isBetweenSteps(previousLine, line, nextLine)) return true;
  if (line.kind !== 'phrase') return false;
  if (line.marker !== null)
    return isPartHeading(line.text) && (nextLine.indent > line.indent || /^for /i.test(line.text));
  if (hasContrastingLayout(line, nextLine)) return true;
  const isListStart =
    line.isBlockStart || nextLine.marker === 'bullet' || !previousLine || isHeading(previousLine);
  return (
    isListStart &&
    !isStapleFood(line.text) &&
    isMadeFromLinesBelow(line.text, lines.slice(index + 1, index + MAX_GROUP_LINE_COUNT))
  );
}

/**
 * Finds the headings that have no colon or mark. A heading is not checked for allergens, so a
 * doubtful line stays an ingredient.
 */
export function markBareHeadings(lines: readonly ClassifiedLine[]): ClassifiedLine[] {
  const headingCount = lines.filter(
    (line, index) => line.kind === 'subheading' || isSetApart(line, index, lines),
  ).length;
  return lines.map((line, index) => {
    const isSubheading =
      isBareHeading(line, index, lines) || (headingCount > 1 && isSetApart(line, index, lines));
    return isSubheading ? { ...line, kind: 'subheading' } : line;
  });
}
