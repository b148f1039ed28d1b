import { type ClassifiedLine, hasAmount, isHeading, isSentence } from './classify-line';
import { isPartHeading, isPossiblePartHeading } from './heading-patterns';
import { canBeHeading, hasSentenceEnd } from './sentence-patterns';

const MAX_GROUP_LINE_COUNT = 12;

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase();
}

function hasContrastingLayout(line: ClassifiedLine, nextLine: ClassifiedLine): boolean {
  if (!line.isBlockStart) return false;
  if (nextLine.marker === 'bullet' || (nextLine.marker === 'number' && !nextLine.isBlockStart))
    return true;
  return hasAmount(nextLine) && isUpperCase(line.text) && !isUpperCase(nextLine.text);
}

/** "Peanut sauce" above "2 tbsp peanut butter" is a heading. "Fish sauce" above "1 lime" is not. */
function isMadeFromLinesBelow(text: string, linesBelow: readonly ClassifiedLine[]): boolean {
  const groupEnd = linesBelow.findIndex((line) => !hasAmount(line) && line.kind !== 'phrase');
  const groupText = linesBelow
    .slice(0, groupEnd === -1 ? undefined : groupEnd)
    .map((line) => line.text)
    .join(' ')
    .toLowerCase();
  return text
    .toLowerCase()
    .split(' ')
    .every((word) => isPartHeading(word) || groupText.includes(` ${word}`));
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
  const isAfterStep = previousLine?.kind === 'steps-heading' || isFullInstruction(previousLine);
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
    isPossiblePartHeading(line.text) &&
    isMadeFromLinesBelow(line.text, lines.slice(index + 1, index + MAX_GROUP_LINE_COUNT))
  );
}

/**
 * Finds the headings that have no colon or mark. A heading is not checked for allergens, so a
 * doubtful line stays an ingredient.
 */
export function markBareHeadings(lines: readonly ClassifiedLine[]): ClassifiedLine[] {
  return lines.map((line, index) =>
    isBareHeading(line, index, lines) ? { ...line, kind: 'subheading' } : line,
  );
}
