import { type ClassifiedLine, hasAmount, isHeading, isNameOrAmount } from './classify-line';
import { countFirstClauseWords, hasSentenceEnd, hasSentenceGrammar } from './sentence-patterns';

export interface ContextLine extends ClassifiedLine {
  /** True when the adjacent lines make this one part of a list of foods. */
  isListItem: boolean;
  /** True when that list also states an amount. */
  isInAmountList: boolean;
}

const MAX_SHORT_NAME_WORD_COUNT = 4;
const SUBTITLE_START = /^(?:\(.*\)$|(?:by|from|an?|the|my|our) (?!little|few|bit))/i;

function isShortName({ text }: ClassifiedLine): boolean {
  return (
    countFirstClauseWords(text) <= MAX_SHORT_NAME_WORD_COUNT &&
    !SUBTITLE_START.test(text) &&
    !hasSentenceGrammar(text)
  );
}

function canBeItem(line: ClassifiedLine, nextLine: ClassifiedLine | undefined): boolean {
  const { kind, text } = line;
  if (isHeading(line) || kind === 'metadata') return false;
  if (hasAmount(line) || line.marker === 'bullet') return true;
  if (kind === 'phrase') return !/^(?:\([^()]*\)$|by )/i.test(text);
  if (kind !== 'prose' || /[:!?]$/.test(text)) return false;
  const isAboveItem = nextLine?.isBlockStart === false && isNameOrAmount(nextLine);
  return !hasSentenceEnd(text) || isShortName(line) || (isAboveItem && !hasSentenceGrammar(text));
}

/** A blank line ends a list, unless every item has one or only a name stands above it. */
function isSameList(
  previousLine: ClassifiedLine,
  line: ClassifiedLine,
  nextLine: ClassifiedLine | undefined,
): boolean {
  if (previousLine.marker !== line.marker) return false;
  if (!canBeItem(previousLine, line) || !canBeItem(line, nextLine)) return false;
  if (!line.isBlockStart) return true;
  if (!previousLine.isBlockStart || !isNameOrAmount(previousLine) || !isNameOrAmount(line))
    return false;
  return (nextLine?.isBlockStart ?? true) || isShortName(previousLine);
}

/** Groups adjacent lines that could be items of one list. Every other line is alone. */
function groupAdjacentLines(lines: readonly ClassifiedLine[]): ClassifiedLine[][] {
  const groups: ClassifiedLine[][] = [];
  for (const [index, line] of lines.entries()) {
    const previousLine = lines[index - 1];
    if (previousLine && isSameList(previousLine, line, lines[index + 1])) groups.at(-1)?.push(line);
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
  const isList =
    (amountCount > 0 || phraseCount > 1) && amountCount + phraseCount >= instructionCount;
  const lastItemIndex = group.map(isNameOrAmount).lastIndexOf(true);
  return group.map((line, index) => {
    const isListItem =
      isList && (index <= lastItemIndex || (line.kind === 'prose' && isShortName(line)));
    return { ...line, isListItem, isInAmountList: isListItem && amountCount > 0 };
  });
}

/** Sets `isListItem` and `isInAmountList` from each line's adjacent lines. */
export function markListItems(lines: readonly ClassifiedLine[]): ContextLine[] {
  return groupAdjacentLines(lines).flatMap(markGroup);
}
