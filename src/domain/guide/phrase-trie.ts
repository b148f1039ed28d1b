import type { Token } from './tokenize';

/**
 * A trie over token keys, flattened into one map so that it is quick to build: the key of each
 * phrase maps to its value, and every other prefix of a phrase maps to null.
 */
export type PhraseTrie<Value> = ReadonlyMap<string, Value | null>;

export interface TokenRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export interface PhraseMatch<Value> extends TokenRange {
  value: Value;
}

/** `key` comes from `getPhraseKey`. It replaces an earlier phrase with the same key. */
export function addPhrase<Value>(trie: Map<string, Value | null>, key: string, value: Value): void {
  trie.set(key, value);
  for (let end = key.lastIndexOf(' '); end !== -1; end = key.lastIndexOf(' ', end - 1)) {
    const prefix = key.slice(0, end);
    if (trie.has(prefix)) return;
    trie.set(prefix, null);
  }
}

export function createPhraseTrie<Value>(
  entries: readonly (readonly [string, Value])[],
): PhraseTrie<Value> {
  const trie = new Map<string, Value | null>();
  entries.forEach((entry) => addPhrase(trie, entry[0], entry[1]));
  return trie;
}

/** Returns the longest phrase that starts at `startIndex`. A phrase never spans punctuation. */
export function matchPhrase<Value>(
  tokens: readonly Token[],
  startIndex: number,
  trie: PhraseTrie<Value>,
): PhraseMatch<Value> | null {
  let match: PhraseMatch<Value> | null = null;
  let key = tokens[startIndex]?.key ?? '';
  for (let endIndex = startIndex + 1; ; endIndex += 1) {
    const value = trie.get(key);
    if (value === undefined) return match;
    if (value !== null) match = { value, startIndex, endIndex };
    const nextToken = tokens[endIndex];
    if (nextToken === undefined || nextToken.punctuation !== '') return match;
    key = `${key} ${nextToken.key}`;
  }
}

/** Returns the phrases in `tokens` from left to right, longest first, without overlaps. */
export function findPhrases<Value>(
  tokens: readonly Token[],
  trie: PhraseTrie<Value>,
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  let tokenIndex = 0;
  while (tokenIndex < tokens.length) {
    const match = trie.has(tokens[tokenIndex]?.key ?? '')
      ? matchPhrase(tokens, tokenIndex, trie)
      : null;
    if (match) matches.push(match);
    tokenIndex = match?.endIndex ?? tokenIndex + 1;
  }
  return matches;
}
