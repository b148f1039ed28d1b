import { createDoubtfulMatch, type FoodMatch } from '@domain/guide/find-foods';
import { isSpecialTerm, type ScanContext } from '@domain/guide/scan-context';
import { getPhraseKey } from '@domain/guide/tokenize';

import type { Phrase } from './split-phrases';

/** A shorter term is a part of too many other words: the "egg" of "veggie". */
const MIN_EMBEDDED_TERM_LENGTH = 6;

/** True when one letter after the first is added, missing, replaced or swapped with the next. */
function isOneEditApart(wordKey: string, termKey: string): boolean {
  let prefixLength = 0;
  while (prefixLength < wordKey.length && wordKey[prefixLength] === termKey[prefixLength]) {
    prefixLength += 1;
  }
  if (prefixLength === 0) return false;
  const wordRest = wordKey.slice(prefixLength);
  const termRest = termKey.slice(prefixLength);
  return (
    wordRest.slice(1) === termRest ||
    wordRest === termRest.slice(1) ||
    wordRest.slice(1) === termRest.slice(1) ||
    wordRest.charAt(1) + wordRest.charAt(0) + wordRest.slice(2) === termRest
  );
}

function canBeMisspelling(wordKey: string, termKey: string): boolean {
  const isEmbedded = termKey.length >= MIN_EMBEDDED_TERM_LENGTH && wordKey.includes(termKey);
  return isEmbedded || isOneEditApart(wordKey, termKey);
}

/** Returns the keys of the `fuzzy` terms that the word at `tokenIndex` may stand for. */
function listIntendedKeys(tokenIndex: number, context: ScanContext): string[] {
  const [token, nextToken] = context.tokens.slice(tokenIndex, tokenIndex + 2);
  if (!token) return [];
  // A line break in a PDF leaves "al-mond".
  const joinedKey = getPhraseKey(token.word + (nextToken?.word ?? ''));
  if (isSpecialTerm(context, 'fuzzy', joinedKey)) return [joinedKey];
  const termKeys = [...(context.lexicon.termKeysByKind.get('fuzzy') ?? [])];
  // A misspelled plural may keep its ending in `token.key`: "peantus".
  const wordKey = token.key.replace(/s$/, '');
  return termKeys.filter((termKey) => canBeMisspelling(wordKey, termKey));
}

/** Returns the foods that the unknown words of `phrase` may be: "penut", "roastedpeanuts". */
export function findMisspelledFoods(phrase: Phrase, context: ScanContext): FoodMatch[] {
  return phrase.unknownIndexes.flatMap((startIndex) =>
    listIntendedKeys(startIndex, context).flatMap((key) => {
      const food = context.lexicon.foodTrie.get(key);
      return food
        ? createDoubtfulMatch(food, { startIndex, endIndex: startIndex + 1 }, context)
        : [];
    }),
  );
}
