import type { GroupText } from '../../build-recipe-body';
import { removeBullet } from '../../line/clean-line';
import type { ListEntry } from '../page-recipe';
import { getWords } from './align-lines';

/** An entry of the visible list. `lineIndex` is the structured line that it shows, if any. */
export interface AlignedEntry extends ListEntry {
  lineIndex: number | null;
}

const NUMBER = /[\d¼-¾⅐-⅞]/;

/** Returns every line of `groups` in order, with the headings and lines that only the page shows. */
export function mergeLists(
  groups: readonly GroupText[],
  visibleEntries: readonly AlignedEntry[],
): ListEntry[] {
  const lines = groups.flatMap((group) => group.lines);
  const headings = groups.flatMap((group) =>
    group.lines.map((_, index) => (index === 0 ? group.name : '')),
  );
  const hasStructuredHeadings = groups.length > 1;
  const shownIndexes = new Set(visibleEntries.map((entry) => entry.lineIndex));
  const unshownText = lines.filter((_, index) => !shownIndexes.has(index)).join(' ');
  const entries: ListEntry[] = [];
  let nextIndex = 0;

  function appendNextLine(visibleEntry?: ListEntry): void {
    const heading = headings[nextIndex];
    if (heading && !entries.at(-1)?.isHeading) entries.push({ text: heading, isHeading: true });
    const text = chooseLineText(lines[nextIndex] ?? '', removeBullet(visibleEntry?.text ?? ''));
    entries.push({ text, isHeading: visibleEntry?.isHeading ?? false });
    nextIndex += 1;
  }

  for (const entry of visibleEntries) {
    if (entry.lineIndex !== null) {
      // A line that the page does not show stays with the group above the heading.
      const heading = entries.at(-1)?.isHeading && nextIndex > 0 ? entries.splice(-1) : [];
      while (nextIndex < entry.lineIndex) appendNextLine();
      entries.push(...heading);
      appendNextLine(entry);
    } else if (entry.isHeading) {
      if (!hasStructuredHeadings || nextIndex === 0 || nextIndex === lines.length)
        entries.push(entry);
    } else if (
      !shownIndexes.has(nextIndex) &&
      getSharedWordRatio(entry.text, lines[nextIndex] ?? '') > 0
    ) {
      appendNextLine(entry);
    } else {
      const nearbyText = [lines[nextIndex - 1], lines[nextIndex], unshownText].join(' ');
      if (getSharedWordRatio(entry.text, nearbyText) < 1) entries.push(entry);
    }
  }
  while (nextIndex < lines.length) appendNextLine();
  return entries;
}

/** The structured text wins unless it lost its quantity ("flour") or the start of it ("5" for "1.5"). */
function chooseLineText(structuredText: string, visibleText: string): string {
  if (!NUMBER.test(visibleText.charAt(0))) return structuredText;
  const isQuantityLost = NUMBER.test(structuredText)
    ? visibleText.replace(/^\d+[.,]/, '') === structuredText
    : getSharedWordRatio(structuredText, visibleText) === 1;
  return isQuantityLost ? visibleText : structuredText;
}

/** Returns the share of the words of `text`, numbers aside, that `otherText` also has. */
function getSharedWordRatio(text: string, otherText: string): number {
  const words = getWords(text).filter((word) => !NUMBER.test(word));
  const otherWords = new Set(getWords(otherText));
  return words.length === 0
    ? 1
    : words.filter((word) => otherWords.has(word)).length / words.length;
}
