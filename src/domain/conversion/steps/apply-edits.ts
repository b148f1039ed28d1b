import type { Step } from '@domain/recipe/recipe-body';
import { capitalizeText } from '@domain/text/format-text';

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

export interface TextEdit extends TextRange {
  text: string;
  /** True for grammar that merely follows a change, which is not highlighted. */
  isMinor?: boolean;
}

type EditedText = Pick<Step, 'text' | 'highlights'>;

const EMPTY_STEP_TEXT = 'Skip this step: the swap does not need it.';
const SENTENCE_BOUNDARY = /(?:^|[.!?:]\)?\s+)\(?$/;
const CAPITAL_START = /^[A-Z]/;
const WORD_CHARACTER = /[^\s.,;:!?()]/;
const OPEN_ENDING = /[\s,;]+$/;
const CLOSED_ENDING = /[.!?:]["”)]?$/;

function appendText(result: EditedText, text: string, isHighlighted: boolean): void {
  const start = result.text.length;
  if (isHighlighted && text !== '') result.highlights.push({ start, end: start + text.length });
  result.text += text;
}

function appendSentence(result: EditedText, sentence: string): void {
  const text = result.text.replace(OPEN_ENDING, '');
  result.text = text && `${text}${CLOSED_ENDING.test(text) ? '' : '.'} `;
  appendText(result, sentence, true);
}

/** Applies `edits`, which must not overlap, and appends the sentences of `notes`. */
export function applyEdits(
  sourceText: string,
  edits: readonly TextEdit[],
  notes: readonly string[],
): EditedText {
  const result: EditedText = { text: '', highlights: [] };
  // A deletion at the start of a sentence passes its capital to the next word.
  let isCapitalPending = false;
  const appendPart = (text: string, isHighlighted: boolean): void => {
    appendText(result, isCapitalPending ? capitalizeText(text) : text, isHighlighted);
    isCapitalPending &&= text === '';
  };
  let offset = 0;
  for (const { start, end, text, isMinor } of [...edits].sort(
    (first, second) => first.start - second.start || first.end - second.end,
  )) {
    appendPart(sourceText.slice(offset, start), false);
    isCapitalPending ||=
      CAPITAL_START.test(sourceText.slice(start, end)) && SENTENCE_BOUNDARY.test(result.text);
    appendPart(text, !isMinor);
    offset = end;
  }
  appendPart(sourceText.slice(offset), false);

  const isEmptied = edits.length > 0 && !WORD_CHARACTER.test(result.text);
  result.text = isEmptied ? '' : result.text.trimEnd();
  const sentences = isEmptied && notes.length === 0 ? [EMPTY_STEP_TEXT] : notes;
  for (const sentence of sentences) appendSentence(result, sentence);
  return result;
}
