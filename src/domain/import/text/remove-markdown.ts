// Every repetition is bounded, so that unclosed marks cannot make matching quadratic.
const LINK_TARGET = String.raw`\(((?:[^()]|\([^()]{0,80}\)){0,500})\)`;
const IMAGE = new RegExp(String.raw`!\[[^[\]]{0,300}\]${LINK_TARGET}`, 'g');
const LINK = new RegExp(String.raw`\[([^[\]]{0,300})\]${LINK_TARGET}`, 'g');
const HTML_TAG = /<\/?(?:a|b|br|div|em|hr|i|img|p|span|strong|sub|sup|u)\b[^<>]{0,500}>/gi;
const STRONG_MARK = /\*\*|(?<![\w/])__|__(?![\w/])|`/g;
const EMPHASIS = /(?<![\w*/])([*_])(?=[^\s*_])([^*_]{0,300}[^\s*_])\1(?![\w*/])/g;
const ESCAPE = /\\([\\*_#.()[\]~+-]|$)/g;
const MARKDOWN_CHARACTER = /[[<*_`\\]/;

const TABLE_ROW = /^\|.*\|$/;
const COLUMN_NAME = /^(?:ingredients?|items?|amounts?|quantity|qty|units?|weight|volume|notes?)$/i;

export function removeInlineMarkdown(text: string): string {
  if (!MARKDOWN_CHARACTER.test(text)) return text;
  return text
    .replace(IMAGE, '')
    .replace(LINK, '$1')
    .replace(HTML_TAG, ' ')
    .replace(STRONG_MARK, '')
    .replace(EMPHASIS, '$2')
    .replace(ESCAPE, '$1');
}

/** Rewrites a table row as a line: "| Flour | 200 g |" gives "Flour: 200 g". */
export function flattenTableRow(text: string): string {
  if (!TABLE_ROW.test(text)) return text;
  const cells = text
    .split('|')
    .map((cell) => cell.trim())
    .filter(Boolean);
  const [firstCell = '', ...otherCells] = cells;
  if (otherCells.length === 0) return firstCell;
  if (cells.every((cell) => COLUMN_NAME.test(cell))) return 'Ingredients';
  return `${firstCell}${/^[\d¼-¾⅐-⅞]/.test(firstCell) ? '' : ':'} ${otherCells.join(' ')}`;
}
