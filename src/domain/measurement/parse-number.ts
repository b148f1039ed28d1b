import { numericQuantity } from 'numeric-quantity';

const SMALL_NUMBER_WORDS = `one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen twenty`.split(/\s+/);

const WHOLE_VALUES = new Map<string, number>([
  ...SMALL_NUMBER_WORDS.map((word, index) => [word, index + 1] as const),
  ['thirty', 30],
  ['forty', 40],
  ['fifty', 50],
]);

const DENOMINATORS = new Map([
  ['half', 2],
  ['third', 3],
  ['quarter', 4],
  ['fourth', 4],
  ['eighth', 8],
]);

const WHOLE = String.raw`\d{1,6}(?!\d)`;
const SLASH = '[/⁄∕]';
const GLYPH_FRACTION = `(?:[¼-¾⅐-⅞]|[¹²³⁴-⁹]${SLASH}[₀-₉]{1,2})`;
const FRACTION = `(?:${WHOLE} ?${SLASH} ?${WHOLE}(?:(?:rd|th)s?\\b)?|${GLYPH_FRACTION})`;
const MIXED_NUMBER = `${WHOLE}(?:(?: and | ?[-–&+] ?| )${FRACTION}|${GLYPH_FRACTION})`;
const GROUPED_THOUSANDS = String.raw`[1-9]\d{0,2},\d{3}(?!\d)`;
const DECIMAL = `(?:${WHOLE}[.,]|\\.)${WHOLE}`;

const SINGLE_WORD = `(?:${[...WHOLE_VALUES.keys()].join('|')})\\b`;
const WHOLE_WORD = `(?:(?:twenty|thirty|forty|fifty)-)?${SINGLE_WORD}`;
const DENOMINATOR_WORD = `(?:${[...DENOMINATORS.keys()].join('|')})`;
const NOT_HALF_AND_HALF = `(?![ -]?(?:and|&|'?n'?)[ -]?half)`;
const FRACTION_WORDS = `(?:(?:an?|one|two|three)[ -])?${DENOMINATOR_WORD}s?\\b${NOT_HALF_AND_HALF}`;
const MIXED_WORDS = `(?:${WHOLE_WORD}|${WHOLE})[ -]and[ -]${FRACTION_WORDS}`;

const SPELLINGS = [MIXED_WORDS, MIXED_NUMBER, FRACTION, DECIMAL, WHOLE, FRACTION_WORDS, WHOLE_WORD];

/** A regular expression source for one number in any spelling. It needs the `i` flag. */
export const NUMBER_PATTERN = `(?:${SPELLINGS.join('|')})`;

const THOUSANDS_TEXT = new RegExp(`^${GROUPED_THOUSANDS}$`);
const FRACTION_WORDS_TEXT = new RegExp(`^(?:(\\w+)[ -])?(${DENOMINATOR_WORD})s?$`);

function parseDigits(text: string): number {
  const withoutComma = text.replace(',', THOUSANDS_TEXT.test(text) ? '' : '.');
  const plainText = withoutComma.replace(/ ?[-–&+] ?/, ' ').replace(/ ?[/⁄∕] ?/, '/');
  return numericQuantity(plainText.replace(/[a-z]+$/, ''), { round: false });
}

function parseTerm(text: string): number {
  if (!/^[a-z]/.test(text)) return parseDigits(text);
  const [, numeratorWord = '', denominatorWord = ''] = FRACTION_WORDS_TEXT.exec(text) ?? [];
  const denominator = DENOMINATORS.get(denominatorWord);
  if (denominator) return (WHOLE_VALUES.get(numeratorWord) ?? 1) / denominator;
  return text.split('-').reduce((sum, word) => sum + (WHOLE_VALUES.get(word) ?? NaN), 0);
}

/** Returns the value of a match of NUMBER_PATTERN, or null for 0 and for a zero denominator. */
export function parseNumber(text: string): number | null {
  const terms = text.toLowerCase().split(/[ -]and[ -]/);
  const value = Number(text) || terms.reduce((sum, term) => sum + parseTerm(term), 0);
  return Number.isFinite(value) && value > 0 ? value : null;
}
