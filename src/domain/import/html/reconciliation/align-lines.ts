import { getWords } from '../compare-words';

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
const MAX_AMOUNT_WORD_COUNT = 6;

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

/** The Dice coefficient of two sets of words, raised so that "flour" matches "1 1/2 cups rye flour". */
function computeSimilarity(words: readonly string[], otherWords: ReadonlySet<string>): number {
  let sharedCount = 0;
  for (const word of words) if (otherWords.has(word)) sharedCount += 1;
  if (sharedCount === 0) return 0;
  const coefficient = (2 * sharedCount) / (words.length + otherWords.size);
  const isShownWithAmount =
    sharedCount === words.length && otherWords.size - sharedCount <= MAX_AMOUNT_WORD_COUNT;
  return isShownWithAmount ? Math.max(coefficient, MIN_SIMILARITY) : coefficient;
}
