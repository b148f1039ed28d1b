import { splitAmount } from '../line/split-amount';
import { isRemark } from '../line/split-description';
import { buildAlternation } from '../line/word-patterns';
import {
  type ClassifiedLine,
  classifyLine,
  hasAmount,
  isHeading,
  isSentence,
} from './classify-line';
import { isLoneYieldLabel } from './metadata';
import { hasSentenceEnd } from './sentence-patterns';

/** The physical lines of one logical line. */
interface Run {
  first: ClassifiedLine;
  last: ClassifiedLine;
  texts: string[];
}

const OPEN_END = new RegExp(
  ` ${buildAlternation('a an the and or of with into in on to for at about plus until & [a-z]+(?:ne|se|gh|in|sh)ly')}$`,
  'i',
);
const LOWER_CASE_START = /^\(?[a-zà-ÿ]/;
const STEP_NUMBER = /^\d{1,2}$/;
const WRAPPED_WORD = /([a-z])-\n(?=[a-z])/g;

function isBracketClosedBy(previousText: string, text: string): boolean {
  return previousText.lastIndexOf('(') > previousText.lastIndexOf(')') && /^[^(]*\)/.test(text);
}

function isSentenceContinued({ first, last }: Run, line: ClassifiedLine): boolean {
  if (first.marker === 'number' && !hasAmount(line) && line.kind !== 'metadata') return true;
  if (hasSentenceEnd(last.text) || /^\w+:/.test(line.text)) return false;
  // In a text without capitals, a lower-case start is no sign of wrapping.
  const hasCapitals = !LOWER_CASE_START.test(first.text);
  return (
    last.text.endsWith(',') ||
    (hasCapitals &&
      (LOWER_CASE_START.test(line.text) || (/^\d/.test(line.text) && hasSentenceEnd(line.text))))
  );
}

function isIngredientContinued({ last }: Run, line: ClassifiedLine): boolean {
  if (hasAmount(last) && splitAmount(last.text).description === '')
    return !/^[\d¼-¾⅐-⅞]/.test(line.text);
  return (
    (LOWER_CASE_START.test(line.text) && isRemark(line.text)) ||
    (hasAmount(last) && /^\([^()]*\)$/.test(line.text))
  );
}

function isContinuation(run: Run, line: ClassifiedLine): boolean {
  const { first, last } = run;
  if (line.marker !== null) return false;
  if (isLoneYieldLabel(last.text)) return /^\d/.test(line.text);
  if (line.isBlockStart || isHeading(first) || first.kind === 'metadata' || line.kind === 'note')
    return false;
  if (
    isHeading(line) &&
    (line.kind !== 'subheading' || !LOWER_CASE_START.test(line.text) || line.text.endsWith(':')) &&
    !hasSentenceEnd(line.text)
  )
    return false;
  if (OPEN_END.test(last.text) || isBracketClosedBy(last.text, line.text)) return true;
  if (first.marker !== null && line.indent > first.indent && !hasAmount(line)) return true;
  return isSentence(first) ? isSentenceContinued(run, line) : isIngredientContinued(run, line);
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
