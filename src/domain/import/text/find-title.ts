import { buildAlternation } from '../line/word-patterns';
import { type ClassifiedLine, hasAmount, isNameOrAmount, isSentence } from './classify-line';
import { canBeIngredient, isUnlistedIngredient, listMatches } from './compare-heading';
import { scanText } from './food-names';
import { isPartHeading, removeColon } from './heading-patterns';
import { countWords, hasSentenceEnd, hasSentenceGrammar } from './sentence-patterns';
import { isStapleFood, isStapleOrVariety } from './staple-foods';

const TITLE_LABEL = /^(?:title|recipe(?: name)?|name) ?: ?/i;
const COUNTED_NOUN = buildAlternation(
  'ingredient, minute, min, hour, day, step, layer, bean, cheese, clove, pot, pan, bowl',
);
/** "3 Bean Chili" and "One-Pot Pasta" start with a number that is no quantity. */
const NUMBERED_TITLE = new RegExp(`^(?!1 )\\w+[ -]${COUNTED_NOUN} (?!of |garlic$)`, 'i');
/** "Lemon Cake 2". */
const VERSIONED_TITLE = /^(?:[^\d:, -]+ ){2,8}\(?\d\)?$/;
const MAX_TITLE_WORD_COUNT = 16;
const MAX_PUNCTUATED_WORD_COUNT = 6;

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

/** True when `nextLine` follows at once as an item without a marker. */
function isDirectlyAboveItem(nextLine: ClassifiedLine | undefined): boolean {
  return nextLine?.marker === null && !nextLine.isBlockStart && isNameOrAmount(nextLine);
}

function isTitleWithNumber(
  { text, kind, marker }: ClassifiedLine,
  otherLines: readonly ClassifiedLine[],
): boolean {
  if (NUMBERED_TITLE.test(text) || VERSIONED_TITLE.test(text)) return true;
  const isAboveHeading =
    !hasAmount(otherLines[0]) && otherLines.some((line) => line.kind === 'ingredients-heading');
  return (
    (isAboveHeading || (marker === 'heading' && kind === 'counted')) && !/^\d\S* \S+$/.test(text)
  );
}

/** "Stuffing" is the dish, unless it is the first of several parts. */
function isTitleHeading(
  { text, marker }: ClassifiedLine,
  otherLines: readonly ClassifiedLine[],
): boolean {
  if (!isPartHeading(removeColon(text))) return true;
  if (/^for |:$/i.test(text)) return false;
  const isOnList =
    hasAmount(otherLines[0]) && (marker === null || otherLines[0]?.isBlockStart === false);
  return !isOnList || !otherLines.some(({ kind }) => kind === 'subheading');
}

function isFirstLineTitle(line: ClassifiedLine, otherLines: readonly ClassifiedLine[]): boolean {
  const { text, kind, marker } = line;
  if (marker === 'bullet' || marker === 'number' || countWords(text) > MAX_TITLE_WORD_COUNT)
    return false;
  if (hasAmount(line)) return isTitleWithNumber(line, otherLines);
  if (kind === 'steps-heading') return /^how to \w+ (?!it\b)/i.test(text);
  if (kind === 'subheading') return isTitleHeading(line, otherLines);
  if (kind === 'phrase') return !(isStapleFood(text) && isDirectlyAboveItem(otherLines[0]));
  // A title may read like a sentence: "Make Ahead Gravy", "The Best Chili You Will Ever Eat".
  if (!isSentence(line) || /:$|^pre-?heat/i.test(text)) return false;
  return (
    !hasSentenceEnd(text) ||
    (countWords(text) <= MAX_PUNCTUATED_WORD_COUNT &&
      !hasSentenceGrammar(text) &&
      otherLines[0]?.kind !== 'phrase')
  );
}

function isTitleBelowStory(
  { text, kind }: ClassifiedLine,
  nextLine: ClassifiedLine | undefined,
): boolean {
  if (kind === 'subheading') return !text.endsWith(':') && !isPartHeading(text);
  return kind === 'phrase' && !isDirectlyAboveItem(nextLine);
}

/** Returns the index of the title, which stands before any list, or -1. */
function findTitleIndex(lines: readonly ClassifiedLine[]): number {
  const [firstLine, ...otherLines] = lines;
  if (!firstLine || otherLines.length === 0) return -1;
  if (isFirstLineTitle(firstLine, otherLines)) return 0;
  if (firstLine.kind === 'phrase' || firstLine.kind === 'subheading') return -1;
  const preamble = lines.slice(0, Math.max(0, lines.findIndex(isListStart)));
  return preamble.findIndex((line, index) => isTitleBelowStory(line, lines[index + 1]));
}

function canBeFirstItem(line: ClassifiedLine, linesBelow: readonly ClassifiedLine[]): boolean {
  if (line.text.endsWith(':') || isPartHeading(line.text) || !isNameOrAmount(linesBelow[0]))
    return false;
  const items = linesBelow.filter(isNameOrAmount);
  if (isDirectlyAboveItem(linesBelow[0])) return canBeIngredient(line.text, items);
  const { mainMatch } = scanText(line.text);
  if (line.marker === 'heading' || !mainMatch) return false;
  // Apart from its list, "Teriyaki sauce" is the title even of a recipe without soy.
  const isSetApart = linesBelow[0]?.isBlockStart === true && linesBelow[1]?.isBlockStart === false;
  if (isSetApart && !isStapleOrVariety(line.text, mainMatch.food)) return false;
  return isUnlistedIngredient(mainMatch, listMatches(items));
}

function cleanTitle(text: string): string {
  return text
    .replace(TITLE_LABEL, '')
    .replace(/[:.]$/, '')
    .replace(/^"(.*)"$/, '$1');
}

/**
 * Takes the title out of `lines`. A title is not checked for allergens, so one that may be an
 * ingredient stays, as a subheading that `restoreFoodHeadings` turns into a line.
 */
export function splitTitle(lines: readonly ClassifiedLine[]): {
  title: string;
  bodyLines: readonly ClassifiedLine[];
} {
  const titleIndex = findTitleIndex(lines);
  const titleLine = lines[titleIndex];
  if (!titleLine) return { title: '', bodyLines: lines };
  const linesAbove = lines.slice(0, titleIndex);
  const linesBelow = lines.slice(titleIndex + 1);
  if (canBeFirstItem(titleLine, linesBelow)) {
    return {
      title: '',
      bodyLines: [...linesAbove, { ...titleLine, kind: 'subheading' }, ...linesBelow],
    };
  }
  return { title: cleanTitle(titleLine.text), bodyLines: [...linesAbove, ...linesBelow] };
}
