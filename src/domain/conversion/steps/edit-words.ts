import { capitalizeText } from '@domain/text/format-text';

import type { Sentence } from '../analysis/recipe-analysis';
import type { StepChanges } from './step-changes';

/** Gives `text` the capital of the text at `start` when that starts the sentence. */
export function matchCapitalization(text: string, sentence: Sentence, start: number): string {
  const isCapital = start === sentence.start && /[^a-z]/.test(sentence.stepText.charAt(start));
  return isCapital ? capitalizeText(text) : text;
}

/** Returns the token at `tokenIndex` in lower case with a straight apostrophe, or "". */
export function getWord({ tokens }: Sentence, tokenIndex: number): string {
  return tokens[tokenIndex]?.word.toLowerCase().replace('’', "'") ?? '';
}

export function replaceWord(
  sentence: Sentence,
  tokenIndex: number,
  word: string,
  changes: StepChanges,
): void {
  const token = sentence.tokens[tokenIndex];
  if (!token || word === getWord(sentence, tokenIndex)) return;
  const text = matchCapitalization(word, sentence, token.start);
  changes.agreementEdits.push({ start: token.start, end: token.end, text, isMinor: true });
}
