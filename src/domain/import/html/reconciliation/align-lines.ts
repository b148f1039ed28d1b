interface Match {
  lineIndex: number;
  rowIndex: number;
  /** The total of the best chain of matches that ends here. */
  score: number;
  previous: Match | null;
}

interface Alignment {
  /** The index of the line that each matched row shows, by ascending row index. */
  lineIndexByRow: Map<number, number>;
  /** From 0 to 1; 1 when consecutive rows show every line word for word. */
  quality: number;
}

const MIN_SIMILARITY = 0.4;
/** The cost of skipping a row, which makes one compact list beat matches spread over the page. */
const GAP_PENALTY = 0.02;
const MAX_ROW_LENGTH = 500;
const WORDS = /[a-z\u00c0-\u1fff\u3040-\ud7ff]+|\d+/g;

/** Pairs `lines` with the rows of text that show them, keeping the order of both. */
export function alignLines(lines: readonly string[], rowTexts: readonly string[]): Alignment {
  const lineWords = lines.map(getWords);
  const bestMatches: (Match | null)[] = lines.map(() => null);
  let bestChain: Match | null = null;

  for (const [rowIndex, rowText] of rowTexts.entries()) {
    if (rowText.length > MAX_ROW_LENGTH) continue;
    const rowWords = new Set(getWords(rowText));
    let previous: Match | null = null;
    let previousScore = 0;
    for (let lineIndex = 0; lineIndex < lines.length; lineIndex += 1) {
      const earlierMatch = bestMatches[lineIndex] ?? null;
      const earlierScore = earlierMatch
        ? earlierMatch.score - GAP_PENALTY * (rowIndex - earlierMatch.rowIndex - 1)
        : 0;
      const similarity = computeSimilarity(lineWords[lineIndex] ?? [], rowWords);
      const score = previousScore + similarity;
      if (similarity >= MIN_SIMILARITY && score > earlierScore) {
        const match: Match = { lineIndex, rowIndex, score, previous };
        bestMatches[lineIndex] = match;
        if (!bestChain || score > bestChain.score) bestChain = match;
      }
      if (earlierScore > previousScore) [previous, previousScore] = [earlierMatch, earlierScore];
    }
  }

  const pairs: [number, number][] = [];
  for (let match = bestChain; match; match = match.previous)
    pairs.unshift([match.rowIndex, match.lineIndex]);
  return { lineIndexByRow: new Map(pairs), quality: (bestChain?.score ?? 0) / lines.length };
}

/** Returns the distinct lowercase words and numbers of `text`. */
export function getWords(text: string): string[] {
  return [...new Set(text.toLowerCase().match(WORDS))];
}

/** The Dice coefficient of two sets of words. */
function computeSimilarity(words: readonly string[], otherWords: ReadonlySet<string>): number {
  let sharedCount = 0;
  for (const word of words) if (otherWords.has(word)) sharedCount += 1;
  return sharedCount === 0 ? 0 : (2 * sharedCount) / (words.length + otherWords.size);
}
