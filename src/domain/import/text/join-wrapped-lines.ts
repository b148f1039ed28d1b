import { splitAmount } from '../line/split-amount';
import { hasNoun, isRemark } from '../line/split-description';
import { buildAlternation, hasUnclosedBracket } from '../line/word-patterns';
import {
  type ClassifiedLine,
  classifyLine,
  hasAmount,
  isHeading,
  isSentence,
} from './classify-line';
import { isWholeIngredient } from './split-inline-sections';
import { isLoneYieldLabel } from './metadata';
import { canBeHeading, hasSentenceEnd } from './sentence-patterns';

/** The physical lines of one logical line. */
interface Run {
  first: ClassifiedLine;
  last: ClassifiedLine;
  texts: string[];
}

const LINKING_WORD = buildAlternation(`
  an, the, and, or, of, with, into, (?<!bone.|skin.)(?:in|on), to, for, at, about, plus, until, &
`);
const OPEN_END = new RegExp(` (?:${LINKING_WORD}|(?<!grade )a)$`, 'i');
const LOWER_CASE_START = /^\(?[a-zà-ÿ]/;
/** A shorter line ended because its author ended it. */
const MIN_WRAPPED_LENGTH = 45;
const STEP_NUMBER = /^\d{1,2}$/;
const WRAPPED_WORD = /([a-z])-\n(?=[a-z])/g;

function isFullWidth({ text }: ClassifiedLine): boolean {
  return text.length >= MIN_WRAPPED_LENGTH && !text.endsWith(')');
}

function isBracketClosedBy(previousText: string, text: string): boolean {
  return hasUnclosedBracket(previousText) && /^[^(]*\)/.test(text);
}

function isSentenceContinued({ first, last, texts }: Run, line: ClassifiedLine): boolean {
  if (first.marker === 'number' && !hasAmount(line) && line.kind !== 'metadata') {
    return !hasSentenceEnd(last.text) || !canBeHeading(line.text);
  }
  if (hasSentenceEnd(last.text) || /^\w+:/.test(line.text)) return false;
  // A wordy ingredient looks like prose, but the short item under it does not.
  const isCertainProse = first.kind === 'instruction' || texts.length > 1;
  if (!isCertainProse && !hasSentenceEnd(line.text) && !isFullWidth(line)) return false;
  if (last.text.endsWith(',')) return true;
  if (/^\d/.test(line.text)) return line.kind === 'metadata' || hasSentenceEnd(line.text);
  // In a text without capitals, a lower-case start is no sign of wrapping.
  return LOWER_CASE_START.test(line.text) && !LOWER_CASE_START.test(first.text);
}

function isIngredientContinued({ first, last, texts }: Run, line: ClassifiedLine): boolean {
  if (/^[\d¼-¾⅐-⅞]/.test(line.text) || isWholeIngredient(line.text)) return false;
  const isNameMissing =
    hasAmount(first) && texts.length <= 2 && !hasNoun(splitAmount(texts.join(' ')).description);
  if (isNameMissing) return !isSentence(line);
  if (hasAmount(last) && /^\([^A-Z()][^()]*\)$/.test(line.text)) return true;
  const isUnderBullet = first.marker === 'bullet' && line.kind !== 'instruction';
  if (isUnderBullet && isFullWidth(last)) return true;
  return LOWER_CASE_START.test(line.text) && (isUnderBullet || isRemark(line.text));
}

/** In lower case, "sauce" and "instructions" may be the last word of a wrapped line. */
function isCertainHeading(line: ClassifiedLine, previousLine: ClassifiedLine): boolean {
  if (!isHeading(line) || hasSentenceEnd(line.text)) return false;
  if (line.text.endsWith(':') || !LOWER_CASE_START.test(line.text)) return true;
  return line.kind !== 'subheading' && !isFullWidth(previousLine);
}

function isContinuation(run: Run, line: ClassifiedLine): boolean {
  const { first, last } = run;
  if (line.marker !== null) return false;
  if (isLoneYieldLabel(last.text)) return /^\d/.test(line.text);
  if (line.isBlockStart || isHeading(first) || first.kind === 'metadata') return false;
  if (isBracketClosedBy(last.text, line.text)) return true;
  if (line.kind === 'note' || isCertainHeading(line, last)) return false;
  if (OPEN_END.test(last.text)) return true;
  if (first.marker !== null && line.indent > first.indent && !hasAmount(line)) return true;
  const isProse = isSentence(first) || (!hasAmount(first) && isFullWidth(first));
  return isProse ? isSentenceContinued(run, line) : isIngredientContinued(run, line);
}

function mergeRun({ first, texts }: Run): ClassifiedLine {
  if (texts.length === 1) return first;
  return classifyLine({
    ...first,
    text: texts.join('\n').replace(WRAPPED_WORD, '$1-').replaceAll('\n', ' '),
  });
}

/** Joins the lines that a narrow column, an email or a page's layout broke apart. */
export function joinWrappedLines(lines: readonly ClassifiedLine[]): ClassifiedLine[] {
  const runs: Run[] = [];
  for (const line of lines) {
    const run = runs.at(-1);
    if (run?.texts.length === 1 && STEP_NUMBER.test(run.first.text) && isSentence(line)) {
      runs[runs.length - 1] = {
        first: { ...line, marker: 'number' },
        last: line,
        texts: [line.text],
      };
    } else if (run && isContinuation(run, line)) {
      run.last = line;
      run.texts.push(line.text);
    } else {
      runs.push({ first: line, last: line, texts: [line.text] });
    }
  }
  return runs.map(mergeRun);
}
