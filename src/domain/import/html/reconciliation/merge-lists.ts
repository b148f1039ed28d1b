import type { GroupText } from '../../build-recipe-body';
import { removeBullet } from '../../line/clean-line';
import { getSharedWordRatio, NUMBER } from '../compare-words';
import type { ListEntry } from '../page-recipe';
import { restoreQuantities } from './restore-quantities';

/** "peanut oil" shares half of its words with "olive oil", and is another ingredient. */
const MIN_REWORDING_RATIO = 0.6;

/** An entry of the visible list. `lineIndex` is the structured line that it shows, if any. */
export interface AlignedEntry extends ListEntry {
  lineIndex: number | null;
}

/**
 * Returns every line of `groups` in order, with the lines that only the page shows. The page's
 * headings, when it has any, take the place of those in `groups`.
 */
export function mergeLists(
  groups: readonly GroupText[],
  visibleEntries: readonly AlignedEntry[],
): ListEntry[] {
  const lines = groups.flatMap((group) => group.lines);
  const hasVisibleHeadings = visibleEntries.some((entry) => entry.isHeading);
  const groupNames = groups.flatMap((group) =>
    group.lines.map((_, index) => (index === 0 ? group.name : '')),
  );
  const { shownEntries, addedEntries } = assignEntries(lines, visibleEntries);

  const visibleTexts = lines.map((_, index) => removeBullet(shownEntries.get(index)?.text ?? ''));

  const entries = restoreQuantities(lines, visibleTexts).flatMap((text, lineIndex) => {
    const groupName = hasVisibleHeadings ? '' : groupNames[lineIndex];
    return [
      ...(addedEntries[lineIndex] ?? []),
      ...(groupName ? [{ text: groupName, isHeading: true }] : []),
      { text, isHeading: shownEntries.get(lineIndex)?.isHeading ?? false },
    ];
  });
  return [...entries, ...(addedEntries[lines.length] ?? [])];
}

interface Assignment {
  /** By line index, the visible entry that shows the line. */
  shownEntries: Map<number | null, ListEntry>;
  /** By line index, the visible entries that go before the line. The last go after every line. */
  addedEntries: ListEntry[][];
}

function assignEntries(
  lines: readonly string[],
  visibleEntries: readonly AlignedEntry[],
): Assignment {
  const shownEntries = new Map(visibleEntries.map((entry) => [entry.lineIndex, entry]));
  const unshownText = lines.filter((_, index) => !shownEntries.has(index)).join(' ');
  const addedEntries: ListEntry[][] = [];
  const pendingEntries: ListEntry[] = [];
  let nextIndex = 0;
  for (const entry of visibleEntries) {
    const unshownLine = shownEntries.has(nextIndex) ? undefined : lines[nextIndex];
    const isNextLine = unshownLine && !entry.isHeading && isRewording(entry.text, unshownLine);
    const lineIndex = entry.lineIndex ?? (isNextLine ? nextIndex : null);
    if (lineIndex === null) {
      // A row without its own quantity may be a part of the line above or below it.
      const neighbours = NUMBER.test(entry.text.charAt(0))
        ? []
        : [lines[nextIndex - 1], lines[nextIndex]];
      const nearbyText = [...neighbours, unshownText].join(' ');
      if (entry.isHeading || getSharedWordRatio(entry.text, nearbyText) < 1)
        pendingEntries.push(entry);
      continue;
    }
    shownEntries.set(lineIndex, entry);
    addedEntries[nextIndex === 0 ? 0 : lineIndex] = pendingEntries.splice(0);
    nextIndex = lineIndex + 1;
  }
  addedEntries[lines.length] = pendingEntries.every((entry) => entry.isHeading)
    ? []
    : pendingEntries;
  return { shownEntries, addedEntries };
}

/** Either text may have a long remark that the other lacks. */
function isRewording(text: string, otherText: string): boolean {
  return (
    Math.max(getSharedWordRatio(text, otherText), getSharedWordRatio(otherText, text)) >=
    MIN_REWORDING_RATIO
  );
}
