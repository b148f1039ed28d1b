import { getSharedWordRatio } from '../compare-words';
import type { ListEntry } from '../page-recipe';

const MIN_LIST_LENGTH = 3;
const MAX_LIST_LENGTH = 60;
const MIN_SHARED_WORD_RATIO = 0.5;

/**
 * Keeps the first copy of a list that a page holds once for each number of servings or system of
 * units. Every entry must repeat, headings word for word, so two similar groups are both kept.
 */
export function removeRepetitions(entries: readonly ListEntry[]): readonly ListEntry[] {
  for (
    let length = MIN_LIST_LENGTH;
    length <= Math.min(entries.length / 2, MAX_LIST_LENGTH);
    length += 1
  ) {
    const isRepeated =
      entries.length % length === 0 &&
      entries.every((entry, index) => isCopy(entry, entries[index % length]?.text ?? ''));
    if (isRepeated) return entries.slice(0, length);
  }
  return entries;
}

function isCopy({ text, isHeading }: ListEntry, firstText: string): boolean {
  if (isHeading) return text === firstText;
  return getSharedWordRatio(removePlurals(text), removePlurals(firstText)) > MIN_SHARED_WORD_RATIO;
}

function removePlurals(text: string): string {
  return text.replace(/s\b/g, '');
}
