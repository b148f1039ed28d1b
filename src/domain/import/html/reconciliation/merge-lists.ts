import type { GroupText } from '../../build-recipe-body';
import { removeBullet } from '../../line/clean-line';
import type { ListEntry } from '../page-recipe';
import { getSharedWordRatio, NUMBER } from '../compare-words';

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

  const getVisibleText = (lineIndex: number): string =>
    removeBullet(shownEntries.get(lineIndex)?.text ?? '');
  // A number before a single line may belong to a control beside the list, such as the servings.
  const areQuantitiesMissing =
    lines.filter((line, lineIndex) => isQuantityMissing(line, getVisibleText(lineIndex))).length >
    lines.length / 2;

  const entries = lines.flatMap((line, lineIndex) => {
    const groupName = hasVisibleHeadings ? '' : groupNames[lineIndex];
    const visibleText = getVisibleText(lineIndex);
    const isVisibleTextBetter = areQuantitiesMissing
      ? getSharedWordRatio(line, visibleText) === 1
      : isQuantityTruncated(line, visibleText);
    return [
      ...(addedEntries[lineIndex] ?? []),
      ...(groupName ? [{ text: groupName, isHeading: true }] : []),
      {
        text: (isVisibleTextBetter && visibleText) || line,
        isHeading: shownEntries.get(lineIndex)?.isHeading ?? false,
      },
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
    const isRewording =
      !entry.isHeading &&
      !shownEntries.has(nextIndex) &&
      getSharedWordRatio(entry.text, lines[nextIndex] ?? '') > 0;
    const lineIndex = entry.lineIndex ?? (isRewording ? nextIndex : null);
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

/** True when the page shows `line` with a quantity that the structured data lacks. */
function isQuantityMissing(line: string, visibleText: string): boolean {
  return (
    !NUMBER.test(line) &&
    NUMBER.test(visibleText.charAt(0)) &&
    getSharedWordRatio(line, visibleText) === 1
  );
}

/** True when the structured data took the "1." of "1.5 cups" for a list number. */
function isQuantityTruncated(line: string, visibleText: string): boolean {
  return visibleText.replace(/^\d+\.(?=\d)/, '') === line;
}
