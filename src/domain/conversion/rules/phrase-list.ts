import { createPhraseTrie, matchPhrase, type PhraseTrie } from '@domain/guide/phrase-trie';
import { getPhraseKey, type Token } from '@domain/guide/tokenize';

import { getOrCreate } from '../collections';

/** The keys of some phrases, from `getPhraseKey`. */
export type PhraseSet = ReadonlySet<string>;

/** Maps each phrase to itself and to the shorter phrases that it starts with. */
export type PhraseCollector = PhraseTrie<string[]>;

export function splitPhraseList(list: string | undefined): string[] {
  return list?.trim().split(/\s*,\s*/) ?? [];
}

/** The build expands each `$name` in place, so most of the guide's phrases recur in many lists. */
const keysByPhrase = new Map<string, string>();

function getCachedKey(phrase: string): string {
  return getOrCreate(keysByPhrase, phrase, getPhraseKey);
}

export function createPhraseSet(list: string | undefined): PhraseSet {
  return new Set(splitPhraseList(list).map(getCachedKey));
}

export function createPhraseCollector(phraseSets: readonly PhraseSet[]): PhraseCollector {
  const keys = mergePhraseSets(phraseSets);
  const entries = [...keys].map((key) => {
    const prefixes = key.split(' ').map((_, end, words) => words.slice(0, end + 1).join(' '));
    return [key, prefixes.filter((prefix) => keys.has(prefix))] as const;
  });
  return createPhraseTrie(entries);
}

/** Returns every phrase of `collector` that `tokens` hold, overlapping ones included. */
export function collectPhrases(tokens: readonly Token[], collector: PhraseCollector): PhraseSet {
  const phrases = new Set<string>();
  for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex += 1) {
    if (!collector.has(tokens[tokenIndex]?.key ?? '')) continue;
    for (const key of matchPhrase(tokens, tokenIndex, collector)?.value ?? []) phrases.add(key);
  }
  return phrases;
}

export function mergePhraseSets(phraseSets: readonly PhraseSet[]): PhraseSet {
  const phrases = new Set<string>();
  phraseSets.forEach((phraseSet) => phraseSet.forEach((key) => phrases.add(key)));
  return phrases;
}

export function hasCommonPhrase(first: PhraseSet, second: PhraseSet): boolean {
  if (first.size > second.size) return hasCommonPhrase(second, first);
  for (const key of first) if (second.has(key)) return true;
  return false;
}
