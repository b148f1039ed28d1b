import { buildAlternation } from '../line/word-patterns';
import { type ClassifiedLine, hasAmount } from './classify-line';
import { isPartHeading } from './heading-patterns';
import { countWords } from './sentence-patterns';

const TITLE_LABEL = /^(?:title|recipe(?: name)?|name) ?: ?/i;
const COUNTED_NOUN = buildAlternation(
  'ingredient minute min hour day step layer bean cheese clove pot pan bowl',
);
/** "3 Bean Chili" and "One-Pot Pasta" start with a number that is no quantity. */
const NUMBERED_TITLE = new RegExp(`^(?!1 )\\w+[ -]${COUNTED_NOUN} (?!of |garlic$)`, 'i');
const MAX_TITLE_WORD_COUNT = 16;

function isAmountInTitle(line: ClassifiedLine, hasIngredientsHeading: boolean): boolean {
  if (line.marker === 'bullet' || line.marker === 'number' || countWords(line.text) < 2)
    return false;
  const isSetApart =
    hasIngredientsHeading || (line.marker === 'heading' && line.kind === 'counted');
  return NUMBERED_TITLE.test(line.text) || (isSetApart && !/^\d\S* \S+$/.test(line.text));
}

function canBeTitle({ text, kind, marker }: ClassifiedLine, isFirstLine: boolean): boolean {
  if (countWords(text) > MAX_TITLE_WORD_COUNT) return false;
  if (kind === 'subheading')
    return (marker === 'heading' && isFirstLine) || !isPartHeading(text.replace(/:$/, ''));
  return kind === 'phrase';
}

function isListStart(line: ClassifiedLine): boolean {
  const isListItem =
    (line.marker === 'bullet' || line.marker === 'number') && line.kind !== 'metadata';
  return (
    isListItem ||
    hasAmount(line) ||
    line.kind === 'ingredients-heading' ||
    line.kind === 'steps-heading'
  );
}

/** A title may read like a sentence: "Make Ahead Gravy", "The Best Chili You Will Ever Eat". */
function isUnpunctuatedSentence({ text, kind }: ClassifiedLine): boolean {
  return (
    (kind === 'prose' || kind === 'instruction') &&
    !/[.:]$|[.!?] /.test(text) &&
    countWords(text) <= MAX_TITLE_WORD_COUNT
  );
}

/** Returns the index of the title, which stands before any list, or -1. */
export function findTitleIndex(lines: readonly ClassifiedLine[]): number {
  const [firstLine, secondLine] = lines;
  if (!firstLine) return -1;
  const hasIngredientsHeading =
    !hasAmount(secondLine) && lines.some(({ kind }) => kind === 'ingredients-heading');
  if (hasAmount(firstLine))
    return secondLine && isAmountInTitle(firstLine, hasIngredientsHeading) ? 0 : -1;

  const preamble = lines.slice(
    0,
    Math.max(0, lines.some(isListStart) ? lines.findIndex(isListStart) : 1),
  );
  if (preamble.length > 0 && isUnpunctuatedSentence(firstLine) && !/[!?]$/.test(firstLine.text))
    return 0;
  const index = preamble.findIndex(
    (line, lineIndex) =>
      canBeTitle(line, lineIndex === 0) &&
      (lineIndex === 0 || !isAmongItems(line, lines[lineIndex + 1])),
  );
  return index === -1 && preamble.length > 0 && isUnpunctuatedSentence(firstLine) ? 0 : index;
}

/** True for a phrase that sits directly on a list without markers, as its first item would. */
function isAmongItems(line: ClassifiedLine, nextLine: ClassifiedLine | undefined): boolean {
  return (
    line.kind === 'phrase' &&
    hasAmount(nextLine) &&
    nextLine?.marker === null &&
    !nextLine.isBlockStart
  );
}

export function cleanTitle(text: string): string {
  return text
    .replace(TITLE_LABEL, '')
    .replace(/:$/, '')
    .replace(/^"(.*)"$/, '$1');
}
