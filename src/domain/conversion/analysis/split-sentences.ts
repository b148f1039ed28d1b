import { tokenizeText, type Token } from '@domain/guide/tokenize';

import { collectPhrases, type PhraseCollector } from '../rules/phrase-list';
import type { Sentence } from './recipe-analysis';

const SENTENCE_END = /[.!?;:\n]/;
const UNMISTAKABLE_ABBREVIATION = /^(?:tsp|tbsp|tbl?|oz|lb|pkg|approx)$/;
/** "1 c. milk" and "350°F. for" go on, but "180 C. Bake" does not. */
const ANY_ABBREVIATION = new RegExp(`^[tcf]$|${UNMISTAKABLE_ABBREVIATION.source}`);

function isSentenceStart(token: Token, previousToken: Token, text: string): boolean {
  if (token.punctuation === '' || !SENTENCE_END.test(token.punctuation)) return false;
  if (token.punctuation === '.,') return false;
  const isLowercase = /[a-z]/.test(text.charAt(token.start));
  const abbreviation = isLowercase ? ANY_ABBREVIATION : UNMISTAKABLE_ABBREVIATION;
  return token.punctuation !== '.' || !abbreviation.test(previousToken.key);
}

/** The sentences cover all of `stepText`. Their `mentions` and `unknownFoods` are still empty. */
export function splitSentences(
  stepText: string,
  stepIndex: number,
  collector: PhraseCollector,
): Sentence[] {
  const stepTokens = tokenizeText(stepText);
  const startIndexes = [0];
  stepTokens.forEach((token, tokenIndex) => {
    const previousToken = stepTokens[tokenIndex - 1];
    if (previousToken && isSentenceStart(token, previousToken, stepText)) {
      startIndexes.push(tokenIndex);
    }
  });
  return startIndexes.map((startIndex, sentenceIndex) => {
    const endIndex = startIndexes[sentenceIndex + 1] ?? stepTokens.length;
    const tokens = stepTokens.slice(startIndex, endIndex);
    return {
      start: tokens[0]?.start ?? 0,
      end: stepTokens[endIndex]?.start ?? stepText.length,
      stepIndex,
      stepText,
      tokens,
      phrases: collectPhrases(tokens, collector),
      mentions: [],
      unknownFoods: [],
    };
  });
}

/** Returns the key of the token before `tokenIndex`, or "" when punctuation separates them. */
export function getKeyBefore({ tokens }: Sentence, tokenIndex: number): string {
  return tokens[tokenIndex]?.punctuation === '' ? (tokens[tokenIndex - 1]?.key ?? '') : '';
}

/** Returns the key of the token at `tokenIndex`, or "" when punctuation precedes it. */
export function getAdjoiningKey({ tokens }: Sentence, tokenIndex: number): string {
  const token = tokens[tokenIndex];
  return token?.punctuation === '' ? token.key : '';
}

/** True when a hyphen joins the token at `tokenIndex` to the one before it. */
export function isHyphenatedAt({ tokens, stepText }: Sentence, tokenIndex: number): boolean {
  const token = tokens[tokenIndex];
  return token?.punctuation === '' && stepText.charAt(token.start - 1) === '-';
}
