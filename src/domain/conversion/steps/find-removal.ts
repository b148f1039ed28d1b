import type { Sentence } from '../analysis/recipe-analysis';
import type { RemovalExtent } from '../rules/compile-patterns';
import type { TextEdit, TextRange } from './apply-edits';

const CONNECTOR = '(?:,? (?:and then|and|or|but|then|&) |, )';
const CONNECTOR_BEFORE = new RegExp(`${CONNECTOR}$`, 'i');
const CONNECTOR_AFTER = new RegExp(`^${CONNECTOR}`, 'i');
const SENTENCE_TAIL = /^[\s.!;()]*$/;
const TRAILING_PUNCTUATION = /[\s.!;(]*$/;
const SEMICOLON_BEFORE = /;\s*$/;
const LABEL_BEFORE = /(?<=^|[.!?] )[^.!?]{1,30}:\s*$/;
/** An opening that cannot stand without the clause after it: "Using tongs, ". */
const DEPENDENT_OPENING = /^(?:while|when|once|if|after|with|using)\b[^,]*, $/i;
const FOOTNOTE_OPENING = /^[^.!?;]+;\s*$/;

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

function findClauseRange(sentence: Sentence, { start, end }: TextRange): TextRange | null {
  const textAfter = sentence.stepText.slice(end, sentence.end);
  const textBefore = sentence.stepText.slice(sentence.start, start);
  const before = CONNECTOR_BEFORE.exec(textBefore)?.[0];
  const after = CONNECTOR_AFTER.exec(textAfter)?.[0];
  if (!after && !SENTENCE_TAIL.test(textAfter)) return null;
  if (DEPENDENT_OPENING.test(textBefore)) return after ? { start, end: end + after.length } : null;
  if (before) return { start: start - before.length, end };
  if (start > sentence.start) return null;
  return after ? { start, end: end + after.length } : findSentenceRange(sentence);
}

function findLabeledSentenceRange(sentence: Sentence): TextRange | null {
  const range = findSentenceRange(sentence);
  const label = LABEL_BEFORE.exec(sentence.stepText.slice(0, sentence.start));
  // A label stays for the sentences after this one.
  return range?.end === sentence.stepText.length && label
    ? { ...range, start: label.index }
    : range;
}

function findFootnoteRange({ stepText, start, end }: Sentence): TextRange | null {
  const isFootnote = end === stepText.length && FOOTNOTE_OPENING.test(stepText.slice(0, start));
  return isFootnote ? { start: 0, end } : null;
}

const RANGE_FINDERS = {
  clause: findClauseRange,
  sentence: findLabeledSentenceRange,
  tip: findLabeledSentenceRange,
  footnote: findFootnoteRange,
};

/**
 * Returns the edit that deletes the `extent` around `matchRange`, or null where the rest would not
 * read as a sentence.
 */
export function findRemoval(
  extent: RemovalExtent,
  matchRange: TextRange,
  sentence: Sentence,
): TextEdit | null {
  const range = RANGE_FINDERS[extent](sentence, matchRange);
  return range && { ...range, text: '' };
}
