import type { GroupText, StepText } from '../build-recipe-body';
import { removeBullet } from '../line/clean-line';
import { removeColon } from '../text/heading-patterns';

/** What one reader (JSON-LD, microdata or visible text) found. Any part may be empty. */
export interface PageRecipe {
  title: string;
  yieldText: string | null;
  groups: GroupText[];
  steps: StepText[];
}

/** An entry of an ingredient list or of a list of steps, or a heading within it. */
export interface ListEntry {
  text: string;
  isHeading: boolean;
}

const LIST_TITLE = /^(?:ingredients|instructions|directions|method|preparation|steps|recipe):?$/i;
/** "Step 2", "2." or "2)" before a step's text, but not the start of "2.5 cups" or "2 hours". */
const STEP_NUMBER = /^(?:step ?\d{1,2}\b ?[.:)–-]?|\d{1,2}[.)](?!\d)|\d{1,2}$) ?/i;

/** A heading with no line under it may be an ingredient set in bold, so it stays as a line. */
export function buildGroups(rawEntries: readonly ListEntry[]): GroupText[] {
  const entries = cleanEntries(rawEntries, removeBullet);
  const groups: GroupText[] = [{ name: '', lines: [] }];
  for (const [index, { text, isHeading }] of entries.entries()) {
    const hasLines = entries[index + 1]?.isHeading === false;
    if (isHeading && hasLines) groups.push({ name: removeColon(text), lines: [] });
    else groups.at(-1)?.lines.push(text);
  }
  return groups.filter((group) => group.lines.length > 0);
}

/** Consecutive headings make one title, and a final heading stays as a step: no text is lost. */
export function buildSteps(rawEntries: readonly ListEntry[]): StepText[] {
  const entries = cleanEntries(rawEntries, (text) => removeBullet(text).replace(STEP_NUMBER, ''));
  const steps: StepText[] = [];
  const headings: string[] = [];
  for (const [index, { text, isHeading }] of entries.entries()) {
    if (isHeading && index < entries.length - 1) headings.push(removeColon(text));
    else steps.push({ text, sectionTitle: headings.splice(0).join(': ') || null });
  }
  return removeBareNumbers(steps);
}

/** A number without punctuation is a step's number only when every step has its own. */
function removeBareNumbers(steps: StepText[]): StepText[] {
  const isNumbered =
    steps.length > 1 && steps.every(({ text }, index) => text.startsWith(`${index + 1} `));
  return isNumbered
    ? steps.map((step) => ({ ...step, text: step.text.replace(/^\d+ /, '') }))
    : steps;
}

function cleanEntries(
  entries: readonly ListEntry[],
  cleanText: (text: string) => string,
): ListEntry[] {
  return entries
    .map(({ text, isHeading }) => ({ text: cleanText(text), isHeading }))
    .filter(({ text }) => /\p{L}/u.test(text) && !LIST_TITLE.test(text));
}
