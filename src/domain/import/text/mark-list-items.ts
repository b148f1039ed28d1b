import { type ClassifiedLine, hasAmount, isHeading } from './classify-line';
import { countWords, hasSentenceEnd } from './sentence-patterns';

export interface ContextLine extends ClassifiedLine {
  /** True when the line's neighbours make it part of a list of foods. */
  isListItem: boolean;
  /** True when the list also states an amount. */
  isInAmountList: boolean;
}

const MAX_HEADING_WORD_COUNT = 6;

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase();
}

/** Finds a heading by its contrast with the list below: no bullet, or capitals. */
function isBareHeading(line: ClassifiedLine, nextLine: ClassifiedLine | undefined): boolean {
  if (!nextLine || line.kind !== 'phrase' || line.marker !== null) return false;
  if (countWords(line.text) > MAX_HEADING_WORD_COUNT) return false;
  const hasMarkedItems =
    nextLine.marker === 'bullet' ||
    (nextLine.marker === 'number' && line.isBlockStart && !nextLine.isBlockStart);
  return hasMarkedItems && (line.isBlockStart || hasAmount(nextLine))
    ? true
    : line.isBlockStart &&
        hasAmount(nextLine) &&
        isUpperCase(line.text) &&
        !isUpperCase(nextLine.text);
}

function canBeItem(line: ClassifiedLine): boolean {
  if (isHeading(line) || line.kind === 'metadata') return false;
  if (hasAmount(line) || line.kind === 'phrase' || line.marker === 'bullet') return true;
  return line.kind === 'prose' && !hasSentenceEnd(line.text) && !line.text.endsWith(':');
}

/** Groups neighbouring lines that could be items of one list. Every other line is alone. */
function groupNeighbours(lines: readonly ClassifiedLine[]): ClassifiedLine[][] {
  const groups: ClassifiedLine[][] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    const previousLine = group?.at(-1);
    const isSameList =
      previousLine?.marker === line.marker &&
      !line.isBlockStart &&
      canBeItem(previousLine) &&
      canBeItem(line);
    if (group && isSameList) group.push(line);
    else groups.push([line]);
  }
  return groups;
}

function markGroup(group: readonly ClassifiedLine[]): ContextLine[] {
  const amountCount = group.filter(hasAmount).length;
  const phraseCount = group.filter(
    ({ kind, marker }) => kind === 'phrase' && marker !== 'number',
  ).length;
  const instructionCount = group.filter(({ kind }) => kind === 'instruction').length;
  const isList = amountCount > 0 || phraseCount > Math.max(1, instructionCount);
  const lastItemIndex = group.map(({ kind }) => kind === 'instruction').lastIndexOf(false);
  return group.map((line, index) => {
    const isListItem =
      isList && index <= lastItemIndex && (line.kind !== 'instruction' || instructionCount === 1);
    return { ...line, isListItem, isInAmountList: isListItem && amountCount > 0 };
  });
}

/** Adds what each line's neighbours say of it: whether it heads a list or belongs to one. */
export function markListItems(lines: readonly ClassifiedLine[]): ContextLine[] {
  const withHeadings = lines.map((line, index): ClassifiedLine =>
    isBareHeading(line, lines[index + 1]) ? { ...line, kind: 'subheading' } : line,
  );
  return groupNeighbours(withHeadings).flatMap(markGroup);
}
