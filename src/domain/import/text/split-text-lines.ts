import { normalizeSpaces, removeBullet } from '../line/clean-line';
import { STEP_VERB } from './sentence-patterns';
import { flattenTableRow, removeInlineMarkdown } from './remove-markdown';
import { splitFoodList, splitInlineSections } from './split-inline-sections';

/** One non-empty line of the text, without its formatting. */
export interface TextLine {
  text: string;
  /** `heading` is a Markdown heading or a line that is wholly bold. */
  marker: 'bullet' | 'number' | 'heading' | null;
  /** True for the first line of a block, that is after a blank line or a rule. */
  isBlockStart: boolean;
  indent: number;
  /** The line's first web address, whether visible or a Markdown link's target. */
  url: string | null;
}

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const WEB_ADDRESS = /https?:\/\/[^\s<>"()[\]]*[^\s<>"()[\].,;:!?'*_]/i;
const UNDERLINE = /^\s*(?:={3,}|-{3,})\s*$/;
const HASHES = /^#{1,6} |^#{2,6}|^#(?=[A-Z][^#]*$)/;
const WHOLLY_BOLD = /^(\*\*|__)[^*_]+\1:?$/;
const QUOTE_MARKS = /^(?:> ?)+/;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const PICTOGRAPHS =
  '[\\u2190-\\u21ff\\u2300-\\u23ff\\u2600-\\u27bf\\u2b00-\\u2bff\\ud83c-\\ud83e\\udc00-\\udfff\\ufe0f\\u200d]{1,24}';
const LEADING_EMOJI = new RegExp(`^${PICTOGRAPHS} ?`);
const NUMBER_MARKERS = [
  String.raw`step ?#?\d{1,2}\b(?: ?[.):–—-])?`,
  String.raw`\(?\d{1,2}(?:\.?\)(?! ?\d+[ -]?(?:oz|ounce))|[.:](?!\d))`,
  String.raw`\d{1,2}(?: ?[-–—])?(?= ${STEP_VERB} )`,
  String.raw`\d\ufe0f?\u20e3|[①-⑳❶-❿]`,
];
const NUMBER_MARKER = new RegExp(`^(?:${NUMBER_MARKERS.join('|')}) ?`, 'i');

function splitMarker(sourceText: string, isUnderlined: boolean): Pick<TextLine, 'text' | 'marker'> {
  const isHeading = isUnderlined || HASHES.test(sourceText) || WHOLLY_BOLD.test(sourceText);
  const unformattedText = removeInlineMarkdown(
    sourceText.replace(HASHES, '').replace(/ #{1,6}$/, ''),
  );
  const plainText = normalizeSpaces(flattenTableRow(unformattedText));
  const withoutBullet = removeBullet(plainText);
  const withoutNumber = withoutBullet.replace(NUMBER_MARKER, '');
  const text = withoutNumber.replace(LEADING_EMOJI, '');
  if (withoutNumber !== withoutBullet && !(isHeading && text)) return { text, marker: 'number' };
  if (withoutBullet !== plainText) return { text, marker: 'bullet' };
  return { text, marker: isHeading ? 'heading' : null };
}

function splitSourceLines(text: string): string[] {
  const lines = LINE_BREAK.test(text.trim()) ? text.split(LINE_BREAK) : splitFoodList(text.trim());
  return lines.flatMap(splitInlineSections);
}

/** Splits `text` into lines and separates each line's words from its layout. */
export function splitTextLines(text: string): TextLine[] {
  const sourceLines = splitSourceLines(text);
  const lines: TextLine[] = [];
  let isBlockStart = true;
  let isAfterLoneNumber = false;
  for (const [index, sourceLine] of sourceLines.entries()) {
    const sourceText = normalizeSpaces(sourceLine).replace(QUOTE_MARKS, '');
    const isUnderlined = isBlockStart && UNDERLINE.test(sourceLines[index + 1] ?? '');
    const line = splitMarker(sourceText, isUnderlined && !NUMBER_MARKER.test(sourceText));
    if (!WORD_CHARACTER.test(line.text)) {
      isBlockStart = true;
      isAfterLoneNumber ||= line.marker === 'number';
      continue;
    }
    lines.push({
      text: line.text,
      marker: isAfterLoneNumber ? 'number' : line.marker,
      isBlockStart,
      indent: sourceLine.length - sourceLine.trimStart().length,
      url: WEB_ADDRESS.exec(sourceText)?.[0] ?? null,
    });
    isBlockStart = false;
    isAfterLoneNumber = false;
  }
  return lines;
}
