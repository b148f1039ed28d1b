import type { TermKind } from './detection-rules-schema';
import type { GuideIndex } from './guide-index';
import { joinAsides } from './join-asides';
import { getLexicon, type Keyword, type Lexicon } from './lexicon';
import { findPhrases, type PhraseMatch, type TokenRange } from './phrase-trie';
import { isNumberToken, joinTokenKeys, type Token } from './tokenize';

/** What every stage of a scan reads. */
export interface ScanContext {
  lexicon: Lexicon;
  tokens: readonly Token[];
  /** The keyword that covers each token index. */
  keywords: readonly (PhraseMatch<Keyword> | undefined)[];
}

/** Participles and adverbs, but not "seed", "seaweed", "jelly" or "lily". */
const MODIFIER_ENDING = /(?:.[^e]ed|(?:[deghkmnprst]|[au]l)ly)$/;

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
  const keywords = indexByToken(findPhrases(tokens, lexicon.keywordTrie));
  return { lexicon, keywords, tokens: joinAsides(tokens, lexicon) };
}

/** True when a token exists at `tokenIndex` and no punctuation precedes it. */
export function isJoined({ tokens }: ScanContext, tokenIndex: number): boolean {
  return tokens[tokenIndex]?.punctuation === '';
}

export function getRangeKey({ tokens }: Pick<ScanContext, 'tokens'>, range: TokenRange): string {
  if (isOneWord(range)) return tokens[range.startIndex]?.key ?? '';
  return joinTokenKeys(tokens.slice(range.startIndex, range.endIndex));
}

/** Returns the key of the last word of `range`. */
export function getNounKey({ tokens }: Pick<ScanContext, 'tokens'>, range: TokenRange): string {
  return tokens[range.endIndex - 1]?.key ?? '';
}

export function isSpecialTerm({ lexicon }: ScanContext, kind: TermKind, key: string): boolean {
  return lexicon.termKeysByKind.get(kind)?.has(key) ?? false;
}

export function getKeywordKind(context: ScanContext, tokenIndex: number): Keyword['kind'] | null {
  return context.keywords[tokenIndex]?.value.kind ?? null;
}

/** True for a participle or an adverb that is not a keyword: "diced", "finely". */
export function isPreparationWord(context: ScanContext, tokenIndex: number): boolean {
  const key = context.tokens[tokenIndex]?.key ?? '';
  return getKeywordKind(context, tokenIndex) === null && MODIFIER_ENDING.test(key);
}

/** True for a word that does not change what the food beside it is: "2", "large", "diced". */
export function isDescriptor(context: ScanContext, tokenIndex: number): boolean {
  const kind = getKeywordKind(context, tokenIndex);
  if (kind !== null) return kind === 'descriptor' || kind === 'plainVariety';
  const token = context.tokens[tokenIndex];
  return token !== undefined && (isPreparationWord(context, tokenIndex) || isNumberToken(token));
}

export function isOneWord(range: TokenRange): boolean {
  return range.endIndex - range.startIndex === 1;
}

/** Returns the keyword that directly precedes `range`, without punctuation between them. */
export function getKeywordBefore(context: ScanContext, range: TokenRange): Keyword | null {
  const keyword = context.keywords[range.startIndex - 1];
  const isAdjacent = keyword?.endIndex === range.startIndex && isJoined(context, range.startIndex);
  return isAdjacent ? keyword.value : null;
}
