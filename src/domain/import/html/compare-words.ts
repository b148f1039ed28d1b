import { findUnit } from '@domain/measurement/units';

export const NUMBER = /[\d¼-¾⅐-⅞]/;
const WORDS = /\p{L}+|\d+/gu;

/** Returns the distinct lowercase words and numbers of `text`. */
export function getWords(text: string): string[] {
  return [...new Set(text.toLowerCase().match(WORDS))];
}

/** Returns the share of the words of `text`, numbers and units aside, that `otherText` also has. */
export function getSharedWordRatio(text: string, otherText: string): number {
  const words = getWords(text).filter((word) => !NUMBER.test(word) && !findUnit(word));
  const otherWords = new Set(getWords(otherText));
  return words.length === 0
    ? 1
    : words.filter((word) => otherWords.has(word)).length / words.length;
}
