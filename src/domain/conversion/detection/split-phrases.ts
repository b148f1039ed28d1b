import type { FoodMatch } from '@domain/guide/find-foods';
import type { Keyword } from '@domain/guide/lexicon';
import type { TokenRange } from '@domain/guide/phrase-trie';
import { indexByToken, isDescriptor, type ScanContext } from '@domain/guide/scan-context';
import { isNumberToken } from '@domain/guide/tokenize';
import { findUnit } from '@domain/measurement/units';

/** A run of words between punctuation and linking words such as "or", "with" and "for". */
export interface Phrase extends TokenRange {
  /** The kind of the word that introduces the phrase. A slash counts as "or". */
  link: Keyword['kind'] | null;
  /** The punctuation before the phrase and its linking word. */
  punctuation: string;
  isParenthesized: boolean;
  matches: FoodMatch[];
  /** The token indexes of the words that the guide does not know. */
  unknownIndexes: number[];
  hasNumber: boolean;
}

const LINK_KINDS: ReadonlySet<Keyword['kind']> = new Set([
  'alternative',
  'addition',
  'medium',
  'example',
  'possessive',
  'remark',
]);
const OPENING_BRACKET = /[([][^)\]]*$/;
const CLOSING_BRACKET = /[)\]]/;

function createPhrase(startIndex: number, punctuation: string, previous?: Phrase): Phrase {
  const isStillParenthesized = previous?.isParenthesized && !CLOSING_BRACKET.test(punctuation);
  return {
    startIndex,
    endIndex: startIndex,
    link: punctuation === '/' ? 'alternative' : null,
    punctuation,
    isParenthesized: isStillParenthesized || OPENING_BRACKET.test(punctuation),
    matches: [],
    unknownIndexes: [],
    hasNumber: false,
  };
}

export function splitPhrases(matches: readonly FoodMatch[], context: ScanContext): Phrase[] {
  const matchesByToken = indexByToken(matches);
  let phrase = createPhrase(0, '');
  const phrases = [phrase];
  context.tokens.forEach((token, tokenIndex) => {
    if (tokenIndex < phrase.endIndex) return;
    const match = matchesByToken[tokenIndex];
    const keyword = match ? undefined : context.keywords[tokenIndex];
    const link = keyword && LINK_KINDS.has(keyword.value.kind) ? keyword : null;
    if (link?.startIndex === tokenIndex || token.punctuation !== '') {
      phrase = createPhrase(tokenIndex, token.punctuation, phrase);
      phrases.push(phrase);
    }
    phrase.endIndex = match?.endIndex ?? tokenIndex + 1;
    if (match) {
      phrase.matches.push(match);
    } else if (link) {
      phrase.link = link.value.kind;
      phrase.startIndex = phrase.endIndex;
    } else if (isNumberToken(token)) {
      phrase.hasNumber = true;
    } else if (!keyword && !findUnit(token.key) && !isDescriptor(context, tokenIndex)) {
      phrase.unknownIndexes.push(tokenIndex);
    }
  });
  return phrases;
}

export function hasFood(phrase: Phrase | undefined): boolean {
  return phrase !== undefined && phrase.matches.length > 0;
}

/** True when `phrase` has a food, or an unknown word that may be one. */
export function hasContent(phrase: Phrase): boolean {
  return hasFood(phrase) || phrase.unknownIndexes.length > 0;
}

export function hasUnknownWordAfter(match: FoodMatch, phrase: Phrase): boolean {
  return (phrase.unknownIndexes.at(-1) ?? -1) > match.startIndex;
}

/** Returns the phrases before the first one for which `isIncluded` is false. */
export function takePhrasesWhile(
  phrases: readonly Phrase[],
  isIncluded: (phrase: Phrase) => boolean,
): readonly Phrase[] {
  const endIndex = phrases.findIndex((phrase) => !isIncluded(phrase));
  return endIndex === -1 ? phrases : phrases.slice(0, endIndex);
}
