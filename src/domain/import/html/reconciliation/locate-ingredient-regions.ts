interface Region {
  startIndex: number;
  endIndex: number;
  wordCount: number;
}

const MAX_REGION_COUNT = 3;
const MAX_START_COUNT = 400;
/** The markup of one ingredient row, with its links and controls, is shorter than this. */
const MAX_ROW_LENGTH = 3000;

/**
 * Returns the slices of `markup` most likely to list `lines`, best first: those that have the most
 * of the lines' longest words in order. It uses string search only, so that little has to be parsed.
 */
export function locateIngredientRegions(markup: string, lines: readonly string[]): string[] {
  const [firstWord, ...otherWords] = lines.map(findLongestWord).filter(Boolean);
  if (!firstWord) return [];
  // Of equally good regions that end together, the last one found is the tightest.
  const regionsByEnd = new Map<number, Region>();
  let startIndex = markup.indexOf(firstWord);
  for (let startCount = 0; startIndex >= 0 && startCount < MAX_START_COUNT; startCount += 1) {
    const region = followWords(markup, startIndex, otherWords);
    const earlierWordCount = regionsByEnd.get(region.endIndex)?.wordCount ?? 0;
    if (region.wordCount >= earlierWordCount) regionsByEnd.set(region.endIndex, region);
    startIndex = markup.indexOf(firstWord, startIndex + firstWord.length);
  }
  // A recipe card follows the article that discusses it, so the later of equal regions is first.
  return [...regionsByEnd.values()]
    .filter((region) => region.wordCount > otherWords.length / 2)
    .sort((left, right) => right.wordCount - left.wordCount || right.startIndex - left.startIndex)
    .slice(0, MAX_REGION_COUNT)
    .map((region) =>
      markup.slice(
        markup.indexOf('<', region.startIndex - MAX_ROW_LENGTH),
        region.endIndex + MAX_ROW_LENGTH,
      ),
    );
}

function findLongestWord(line: string): string {
  const words: string[] = line.match(/[A-Za-z]{3,}/g) ?? [];
  return words.reduce((longest, word) => (word.length > longest.length ? word : longest), '');
}

function followWords(markup: string, startIndex: number, words: readonly string[]): Region {
  let endIndex = startIndex;
  let wordCount = 1;
  for (const word of words) {
    const offset = markup.slice(endIndex, endIndex + MAX_ROW_LENGTH).indexOf(word);
    if (offset < 0) continue;
    endIndex += offset + word.length;
    wordCount += 1;
  }
  return { startIndex, endIndex, wordCount };
}
