import type { GuideIndex } from './guide-index';
import { getLexicon, type Keyword, type Lexicon } from './lexicon';
import { findPhrases, type PhraseMatch, type TokenRange } from './phrase-trie';
import { joinTokenKeys, type Token } from './tokenize';

/** What every stage of a scan reads. */
export interface ScanContext {
  lexicon: Lexicon;
  tokens: readonly Token[];
  /** The keyword that covers each token index. */
  keywords: readonly (PhraseMatch<Keyword> | undefined)[];
}

/** Returns a sparse array that gives the range that covers each token index. */
export function indexByToken<Range extends TokenRange>(
  ranges: readonly Range[],
): (Range | undefined)[] {
  const rangesByToken = new Array<Range | undefined>(ranges.at(-1)?.endIndex ?? 0);
  ranges.forEach((range) => rangesByToken.fill(range, range.startIndex, range.endIndex));
  return rangesByToken;
}

export function createScanContext(tokens: readonly Token[], index: GuideIndex): ScanContext {
  const lexicon = getLexicon(index);
  return { lexicon, tokens, keywords: indexByToken(findPhrases(tokens, lexicon.keywordTrie)) };
}

/** True when a token exists at `tokenIndex` and no punctuation precedes it. */
export function isJoined({ tokens }: ScanContext, tokenIndex: number): boolean {
  return tokens[tokenIndex]?.punctuation === '';
}

export function getRangeKey({ tokens }: ScanContext, range: TokenRange): string {
  return joinTokenKeys(tokens.slice(range.startIndex, range.endIndex));
}

/** Returns the keyword that directly precedes `range`, without punctuation between them. */
export function getKeywordBefore(context: ScanContext, range: TokenRange): Keyword | null {
  const keyword = context.keywords[range.startIndex - 1];
  const isAdjacent = keyword?.endIndex === range.startIndex && isJoined(context, range.startIndex);
  return isAdjacent ? keyword.value : null;
}
