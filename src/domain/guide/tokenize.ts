import pluralize from 'pluralize';

import { foldText } from '@domain/text/fold-text';

export interface Token {
  word: string;
  /** The word without case, accents, apostrophes or plural ending. It is never displayed. */
  key: string;
  start: number;
  /** Exclusive. */
  end: number;
  /** The punctuation before the token. Empty when only spaces or a joining hyphen precede it. */
  punctuation: string;
}

const LATIN_LETTERS = 'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\ufb00-\\ufb06';
const MARKS_AND_OTHER_SCRIPTS = '\\u0300-\\u1fff\\u3040-\\ud7ff\\uff21-\\uff3a\\uff41-\\uff5a';
/** The bold and italic letters of social media captions. */
const MATHEMATICAL_LETTER = '\\ud835[\\udc00-\\udea3]';
const LETTER = `(?:[${LATIN_LETTERS}${MARKS_AND_OTHER_SCRIPTS}]|${MATHEMATICAL_LETTER})`;
/** Apostrophes, the soft hyphen and zero-width characters. */
const WORD_JOINER = "['`\\u00b4\\u02bc\\u2018\\u2019\\u00ad\\u200c\\u200d\\u2060]";
const ABBREVIATION = '(?:St|Dr|Mrs?|[eE]\\.g|i\\.e)\\.';
const WORD = `${ABBREVIATION}|${LETTER}+(?:${WORD_JOINER}${LETTER}+)*`;
const NUMBER = '[0-9\\u00bc-\\u00be\\u2150-\\u215e]+(?:[.,:/\\u2044][0-9]+)*';
/** The capture group makes `split` return separators and tokens in turn. */
const TOKEN = new RegExp(`(${WORD}|${NUMBER}|[&+])`);
const NUMBER_TOKEN = new RegExp(`^${NUMBER}`);
const IGNORED_IN_KEY = new RegExp(`${WORD_JOINER}|\\.`, 'g');
const IGNORED_IN_SEPARATOR = /[\s'"%®™\u2018\u2019\u201c\u201d\u200b]/g;
const JOINING_HYPHEN = /^[-\u2010-\u2013]$/;
/** Endings that `pluralize.singular` leaves different: "cookie" and "cooky", "quiche" and "quich". */
const Y_ENDING = /(..)ie?$/;
const SILENT_E_ENDING = /(ch|ss|o)e$/;

const MAX_CACHED_KEY_COUNT = 20_000;
const keysByWord = new Map<string, string>();

function computeKey(word: string): string {
  if (word === '&') return 'and';
  if (NUMBER_TOKEN.test(word)) return word;
  const foldedWord = foldText(word.replace(IGNORED_IN_KEY, '').normalize('NFKC'));
  const isPlural = foldedWord.length > 2 && foldedWord.endsWith('s');
  const singularWord = isPlural ? pluralize.singular(foldedWord) : foldedWord;
  return singularWord.replace(Y_ENDING, '$1y').replace(SILENT_E_ENDING, '$1');
}

function getKey(word: string): string {
  let key = keysByWord.get(word);
  if (key === undefined) {
    if (keysByWord.size >= MAX_CACHED_KEY_COUNT) keysByWord.clear();
    key = computeKey(word);
    keysByWord.set(word, key);
  }
  return key;
}

function getPunctuation(separator: string): string {
  if (separator === ', ' || separator === '. ') return separator.charAt(0);
  if (separator === ' ' || separator === '' || JOINING_HYPHEN.test(separator)) return '';
  // After a space, a hyphen is a dash. Before one, it is suspended: "egg- and nut-free".
  const marks = separator.replace(' -', '–').replace(IGNORED_IN_SEPARATOR, '');
  return marks || (separator.includes('\n') ? '\n' : '');
}

/** Splits `text` into words, numbers, "&" (whose key is "and") and "+". */
export function tokenizeText(text: string): Token[] {
  const parts = text.split(TOKEN);
  const tokens: Token[] = [];
  let end = 0;
  for (let partIndex = 1; partIndex < parts.length; partIndex += 2) {
    const separator = parts[partIndex - 1] ?? '';
    const word = parts[partIndex] ?? '';
    const start = end + separator.length;
    end = start + word.length;
    tokens.push({ word, key: getKey(word), start, end, punctuation: getPunctuation(separator) });
  }
  return tokens;
}

export function isNumberToken(token: Token): boolean {
  return NUMBER_TOKEN.test(token.key);
}

export function joinTokenKeys(tokens: readonly Token[]): string {
  return tokens.map((token) => token.key).join(' ');
}

/** Two phrases match the same text exactly when their keys are equal. */
export function getPhraseKey(phrase: string): string {
  return joinTokenKeys(tokenizeText(phrase));
}
