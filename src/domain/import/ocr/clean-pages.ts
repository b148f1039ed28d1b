import { classifyText } from '../classify-text';
import { normalizeSpaces } from '../line/clean-line';
import { hasAmount, isSentence } from '../text/classify-line';
import { isSameRow } from './line-geometry';
import type { OcrLine, OcrPage } from './ocr-page';

/** "%" counts, because it is how recognizers read a fraction such as "¾". */
const READABLE_CHARACTER = /[\p{L}\p{N}%]/u;
const MISREAD_BULLET = /^(?:[¢©®«»°](?= )|[eo.](?= \d))/;
const CLOCK = /(?:^| )[0-2]?\d:[0-5]\d(?!\d)/;
/** A status bar has at most one word, the carrier's name. */
const TWO_WORDS = /[a-z]{3}\b.*[a-z]{3}/;
const PAGE_NUMBER = /^\d{1,3}$/;
/** Relative to the image's width, which unlike its height is the same for a tile and a screen. */
const STATUS_BAR_HEIGHT_RATIO = 0.13;
const MARGIN_HEIGHT_RATIO = 0.12;

/** Removes what is not the recipe's text: specks, status bars, page numbers and toolbars. */
export function cleanPages(pages: readonly OcrPage[]): OcrPage[] {
  return pages.map(removeSpecks).map(removeStatusBar).map(removePageNumber).map(removeToolbars);
}

function removeSpecks(page: OcrPage): OcrPage {
  const lines = page.lines.map((line) => ({
    ...line,
    text: normalizeSpaces(line.text).replace(MISREAD_BULLET, '•'),
  }));
  return { ...page, lines: lines.filter(({ text }) => READABLE_CHARACTER.test(text)) };
}

function removeStatusBar(page: OcrPage): OcrPage {
  const clock = page.lines.find(
    ({ text, y, height }) =>
      y + height < page.width * STATUS_BAR_HEIGHT_RATIO &&
      CLOCK.test(text) &&
      !TWO_WORDS.test(text),
  );
  return clock ? { ...page, lines: page.lines.filter((line) => !isSameRow(line, clock)) } : page;
}

function isInMargin({ y }: OcrLine, page: OcrPage): boolean {
  return Math.min(y, page.height - y) < page.height * MARGIN_HEIGHT_RATIO;
}

/** A number with text beside it is a quantity or a step's number. */
function removePageNumber(page: OcrPage): OcrPage {
  const number = page.lines.find((line) => isInMargin(line, page) && PAGE_NUMBER.test(line.text));
  const otherLines = page.lines.filter((line) => line !== number);
  return number && !otherLines.some((line) => isSameRow(line, number))
    ? { ...page, lines: otherLines }
    : page;
}

/** A toolbar's labels are in the same position in consecutive screenshots. */
function removeToolbars(page: OcrPage, pageIndex: number, pages: readonly OcrPage[]): OcrPage {
  const otherPage = pages[pageIndex - 1] ?? pages[pageIndex + 1];
  const otherLinesByText = new Map(otherPage?.lines.map((line) => [line.text, line]));
  const isToolbarLabel = (line: OcrLine): boolean => {
    const otherLine = otherLinesByText.get(line.text);
    if (!otherLine || !isSameRow(line, otherLine) || !isInMargin(line, page)) return false;
    // An app's top bar may hold the only copy of the recipe's title.
    if (pageIndex === 0 && line.y < page.height / 2) return false;
    const classifiedLine = classifyText(line.text);
    return !hasAmount(classifiedLine) && !isSentence(classifiedLine);
  };
  return { ...page, lines: page.lines.filter((line) => !isToolbarLabel(line)) };
}
