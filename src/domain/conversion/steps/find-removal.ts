import type { Sentence } from '../analysis/recipe-analysis';
import type { TextEdit, TextRange } from './apply-edits';

const CONNECTOR = '(?:,? (?:and then|and|or|but|then|&) |, )';
const CONNECTOR_BEFORE = new RegExp(`${CONNECTOR}$`, 'i');
const CONNECTOR_AFTER = new RegExp(`^${CONNECTOR}`, 'i');
const SENTENCE_TAIL = /^[\s.!;()]*$/;
const TRAILING_PUNCTUATION = /[\s.!;(]*$/;
const SEMICOLON_BEFORE = /;\s*$/;

function findSentenceRange({ stepText, start, end }: Sentence): TextRange | null {
  const text = stepText.slice(start, end).replace(/\($/, '');
  const isInParentheses = stepText.charAt(start - 1) === '(';
  const openCount = text.split('(').length + Number(isInParentheses);
  if (openCount !== text.split(')').length) return null;
  const semicolon = SEMICOLON_BEFORE.exec(stepText.slice(0, start));
  // After a semicolon, the closing punctuation stays for the text before it.
  return semicolon
    ? { start: semicolon.index, end: start + text.search(TRAILING_PUNCTUATION) }
    : { start: start - Number(isInParentheses), end: start + text.length };
}

function findClauseRange({ start, end }: TextRange, sentence: Sentence): TextRange | null {
  const textAfter = sentence.stepText.slice(end, sentence.end);
  const before = CONNECTOR_BEFORE.exec(sentence.stepText.slice(sentence.start, start))?.[0];
  const after = CONNECTOR_AFTER.exec(textAfter)?.[0];
  if (!after && !SENTENCE_TAIL.test(textAfter)) return null;
  if (before) return { start: start - before.length, end };
  if (start > sentence.start) return null;
  return after ? { start, end: end + after.length } : findSentenceRange(sentence);
}

/**
 * Returns the edit that deletes the clause at `range` or its whole sentence, or null where the rest
 * would not read as a sentence.
 */
export function findRemoval(
  extent: 'clause' | 'sentence',
  range: TextRange,
  sentence: Sentence,
): TextEdit | null {
  const removedRange =
    extent === 'clause' ? findClauseRange(range, sentence) : findSentenceRange(sentence);
  return removedRange && { ...removedRange, text: '' };
}
