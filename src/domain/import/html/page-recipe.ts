import {
  INGREDIENTS_HEADING,
  removeListMarker,
  STEP_NUMBER,
  STEPS_HEADING,
} from './section-wording';

export interface PageGroup {
  name: string;
  lines: string[];
}

export interface PageStep {
  text: string;
  sectionTitle: string | null;
}

/** What one reader (JSON-LD, microdata or visible text) found. Any part may be empty. */
export interface PageRecipe {
  title: string;
  yieldText: string | null;
  groups: PageGroup[];
  steps: PageStep[];
}

/** An entry of an ingredient list or of a list of steps, or a heading within it. */
export interface ListEntry {
  text: string;
  isHeading: boolean;
}

/** A heading with no line under it may be an ingredient set in bold, so it stays as a line. */
export function buildGroups(entries: readonly ListEntry[]): PageGroup[] {
  const groups: PageGroup[] = [{ name: '', lines: [] }];
  const cleanEntries = entries
    .map((entry) => ({ ...entry, text: removeListMarker(entry.text) }))
    .filter(({ text }) => text && !INGREDIENTS_HEADING.test(text));
  for (const [index, { text, isHeading }] of cleanEntries.entries()) {
    const hasLines = cleanEntries[index + 1]?.isHeading === false;
    if (isHeading && hasLines) groups.push({ name: cleanHeading(text), lines: [] });
    else groups.at(-1)?.lines.push(text);
  }
  return groups.filter((group) => group.lines.length > 0);
}

export function buildSteps(entries: readonly ListEntry[]): PageStep[] {
  const cleanEntries = entries
    .map((entry) => ({ ...entry, text: removeListMarker(entry.text).replace(STEP_NUMBER, '') }))
    .filter(({ text }) => text && !STEPS_HEADING.test(text));
  return cleanEntries.flatMap(({ text, isHeading }, index) => {
    if (isHeading) return [];
    const previousEntry = cleanEntries[index - 1];
    return {
      text,
      sectionTitle: previousEntry?.isHeading ? cleanHeading(previousEntry.text) : null,
    };
  });
}

function cleanHeading(text: string): string {
  return text.replace(/ ?:$/, '');
}
