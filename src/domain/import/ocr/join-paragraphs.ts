import { classifyText, isNumberedStep } from '../classify-text';
import { removeBullet } from '../line/clean-line';
import { buildAlternation } from '../line/word-patterns';
import { hasAmount, isHeading, isSentence } from '../text/classify-line';
import { hasSentenceEnd } from '../text/sentence-patterns';
import { getCenterY, getCharacterWidth, getQuantile, getRight } from './line-geometry';
import type { OcrLine } from './ocr-page';

/** One ingredient, step or heading, with its wrapped lines joined. */
export interface Paragraph {
  text: string;
  firstLine: OcrLine;
  lastLine: OcrLine;
}

interface ColumnMetrics {
  right: number;
  /** The distance between the lines of one paragraph. */
  linePitch: number;
}

const MAX_PITCH_RATIO = 1.3;
const MAX_PITCH_IN_CHARACTERS = 4.3;
const MAX_SIZE_RATIO = 1.4;
const LOWER_CASE_START = /^\(?\p{Ll}/u;
const SEASONING = /^(?:(?:sea |kosher )?salt|(?:black )?pepper|freshly ground|(?:juice|zest) of)\b/;
const PREPARED_FOOD = /^(?:chopped|crushed|grated|sliced|toasted|whipped) (?!\w+ly$)\w+$/;
const FOOD_WITH_PURPOSE =
  /^(?!plus )\w+(?: \w+)?,? (?:to (?:serve|taste)|for (?:the|garnish|\w+ing))\b/;
/** Compounds keep their hyphen. Any other word is made whole, so that "pea-" "nuts" is detected. */
const COMPOUND = new RegExp(
  `\\b${buildAlternation('all, self, extra, full, half, low, non, semi, sun, medium, \\d+')}-\\n|-\\n${buildAlternation('free, sized?, based, style, leaf')}\\b`,
  'i',
);

/** Joins the wrapped lines of one column, whose `lines` are sorted from top to bottom. */
export function joinParagraphs(lines: readonly OcrLine[]): Paragraph[] {
  const pitches = lines
    .slice(1)
    .map((line, index) => getCenterY(line) - getCenterY(lines[index] ?? line));
  const metrics = {
    right: Math.max(...lines.map(getRight)),
    linePitch: getQuantile(pitches, 0.25),
  };
  const paragraphs: Paragraph[] = [];
  for (const line of lines) {
    const paragraph = paragraphs.at(-1);
    if (
      paragraph &&
      isSetAsOne(paragraph.lastLine, line, metrics) &&
      isContinued(paragraph, line, metrics)
    ) {
      paragraph.text = joinText(paragraph.text, line.text);
      paragraph.lastLine = line;
    } else {
      paragraphs.push({ text: line.text, firstLine: line, lastLine: line });
    }
  }
  return paragraphs;
}

/** True when the lines have one type size and no extra space between them. */
function isSetAsOne(upperLine: OcrLine, line: OcrLine, { linePitch }: ColumnMetrics): boolean {
  const pitch = getCenterY(line) - getCenterY(upperLine);
  const characterWidth = getCharacterWidth(upperLine);
  return (
    pitch < Math.max(linePitch, upperLine.height * MAX_PITCH_RATIO) * MAX_PITCH_RATIO &&
    pitch < characterWidth * MAX_PITCH_IN_CHARACTERS &&
    characterWidth < getCharacterWidth(line) * MAX_SIZE_RATIO
  );
}

function isContinued(
  { firstLine, lastLine }: Paragraph,
  line: OcrLine,
  metrics: ColumnMetrics,
): boolean {
  if (isParagraphStart(line.text)) return false;
  if (isNumberedStep(firstLine.text)) return true;

  const first = classifyText(firstLine.text);
  const characterWidth = getCharacterWidth(lastLine);
  const firstWordWidth = (line.text.search(/ |$/) + 2) * characterWidth;
  const isLastLineFull = getRight(lastLine) + firstWordWidth > metrics.right;
  const isLowerCase = LOWER_CASE_START.test(line.text);
  if (isSentence(first) && !hasSentenceEnd(lastLine.text)) return isLastLineFull || isLowerCase;

  const isNewAmount = hasAmount(classifyText(line.text)) && !line.text.startsWith('(');
  if (!isLastLineFull || isNewAmount) return false;
  // In prose an indent starts a paragraph; in a list it continues an item.
  if (isSentence(first)) return line.x - lastLine.x < characterWidth;
  if (!hasAmount(first)) return isLowerCase && !LOWER_CASE_START.test(first.text);
  return (
    line.x - firstLine.x > getBulletWidth(firstLine) + characterWidth ||
    (isLowerCase && !isUnmeasuredFood(line.text))
  );
}

function isParagraphStart(text: string): boolean {
  if (isNumberedStep(text) || removeBullet(text) !== text) return true;
  return isHeading(classifyText(text)) && !LOWER_CASE_START.test(text);
}

/** A recognizer misses some bullets, so a line that aligns with the text after one is not indented. */
function getBulletWidth(line: OcrLine): number {
  return (line.text.length - removeBullet(line.text).length) * getCharacterWidth(line);
}

function isUnmeasuredFood(text: string): boolean {
  return [SEASONING, PREPARED_FOOD, FOOD_WITH_PURPOSE].some((pattern) => pattern.test(text));
}

function joinText(text: string, nextText: string): string {
  if (!/\S-$/.test(text.slice(-2))) return `${text} ${nextText}`;
  const lastWord = text.slice(text.lastIndexOf(' ') + 1);
  const isCompound = !LOWER_CASE_START.test(nextText) || COMPOUND.test(`${lastWord}\n${nextText}`);
  return (isCompound ? text : text.slice(0, -1)) + nextText;
}
