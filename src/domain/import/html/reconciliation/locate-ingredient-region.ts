const MAX_START_COUNT = 40;
/** The markup of one ingredient row, with its links and controls, is shorter than this. */
const MAX_ROW_LENGTH = 3000;

/**
 * Returns the slice of `markup` most likely to list `lines`: the one that has the most of their
 * longest words in order. It uses string search only, so that just this slice has to be parsed.
 */
export function locateIngredientRegion(markup: string, lines: readonly string[]): string {
  const [firstWord, ...otherWords] = lines.map(findLongestWord).filter(Boolean);
  if (!firstWord) return '';
  let best = { startIndex: 0, endIndex: 0, wordCount: 0 };
  let startIndex = markup.indexOf(firstWord);
  for (let startCount = 0; startIndex >= 0 && startCount < MAX_START_COUNT; startCount += 1) {
    const { endIndex, wordCount } = followWords(markup, startIndex, otherWords);
    const isTighter = wordCount === best.wordCount && endIndex === best.endIndex;
    if (wordCount > best.wordCount || isTighter) best = { startIndex, endIndex, wordCount };
    startIndex = markup.indexOf(firstWord, startIndex + firstWord.length);
  }
  const sliceStart = markup.indexOf('<', best.startIndex - MAX_ROW_LENGTH);
  return markup.slice(Math.max(0, sliceStart), best.endIndex + MAX_ROW_LENGTH);
}

function findLongestWord(line: string): string {
  const words: string[] = line.match(/[A-Za-z]{3,}/g) ?? [];
  return words.reduce((longest, word) => (word.length > longest.length ? word : longest), '');
}

function followWords(
  markup: string,
  startIndex: number,
  words: readonly string[],
): { endIndex: number; wordCount: number } {
  let endIndex = startIndex;
  let wordCount = 1;
  for (const word of words) {
    const offset = markup.slice(endIndex, endIndex + MAX_ROW_LENGTH).indexOf(word);
    if (offset < 0) continue;
    endIndex += offset + word.length;
    wordCount += 1;
  }
  return { endIndex, wordCount };
}
