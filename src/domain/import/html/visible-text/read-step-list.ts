import { isMetadata } from '../../text/metadata';
import { hasSentenceEnd, isInstruction, STEP_VERB } from '../../text/sentence-patterns';
import { getRowTag, getSectionKind, isHeadingRow } from '../markup/row-features';
import type { TextBlock } from '../markup/text-blocks';
import type { ListEntry } from '../page-recipe';

const MAX_ROW_COUNT = 200;
const MAX_START_DISTANCE = 8;
const LOOKAHEAD_ROW_COUNT = 3;
const MIN_STEP_LENGTH = 15;
const OPENING_LENGTH = 120;
const COMMAND = new RegExp(`(?:^|[.,:)] )${STEP_VERB} `, 'i');

/** Reads the steps that belong to the ingredient list that ends before `listEndIndex`. */
export function readStepList(rows: readonly TextBlock[], listEndIndex: number): ListEntry[] {
  const startIndex = findStepsStart(rows, listEndIndex);
  if (startIndex === null) return [];
  const headingLevel = rows[startIndex - 1]?.element.headingLevel ?? 0;
  const sectionRows = takeSection(rows.slice(startIndex, startIndex + MAX_ROW_COUNT), headingLevel);
  const entryRows = trimTrailingRows(
    sectionRows.filter((row) => isStepRow(row) || isSubheading(row)),
  );
  return entryRows.map((row) => ({ text: row.text, isHeading: isSubheading(row) }));
}

/** Tries a heading below the list, then one above it, then an instruction just below it. */
function findStepsStart(rows: readonly TextBlock[], listEndIndex: number): number | null {
  const isStepsHeading = (row: TextBlock, index: number): boolean =>
    getSectionKind(row) === 'steps-heading' &&
    rows.slice(index + 1, index + MAX_START_DISTANCE).some(isStepRow);
  const laterIndex = rows.findIndex(
    (row, index) => index >= listEndIndex && isStepsHeading(row, index),
  );
  if (laterIndex >= 0) return laterIndex + 1;

  // Above the list, "How to make it" heads the article's account of the recipe.
  const earlierIndex = rows.findIndex(
    (row, index) =>
      !/^how to/i.test(row.text) && isStepsHeading(row, index) && hasInstruction(rows, index),
  );
  if (earlierIndex >= 0) return earlierIndex + 1;

  const nextRows = rows.slice(listEndIndex, listEndIndex + MAX_START_DISTANCE);
  const offset = nextRows.findIndex(isInstructionRow);
  // An instruction may start with "When" or "After", but so may a sentence of a news story.
  const hasCommand = nextRows.some((row) => isInstructionRow(row) && COMMAND.test(row.text));
  return hasCommand ? listEndIndex + offset : null;
}

function hasInstruction(rows: readonly TextBlock[], startIndex: number): boolean {
  return rows.slice(startIndex, startIndex + LOOKAHEAD_ROW_COUNT).some(isInstructionRow);
}

function isInstructionRow({ text, element }: TextBlock): boolean {
  return (
    !element.isControl &&
    isInstruction(text.slice(0, OPENING_LENGTH).replace(/^(?:step)?[^a-z]+/i, ''))
  );
}

function isSubheading(row: TextBlock): boolean {
  return !row.element.isControl && isHeadingRow(row) && !hasSentenceEnd(row.text);
}

function isStepRow(row: TextBlock): boolean {
  if (row.element.isControl || isSubheading(row)) return false;
  return (
    isInstructionRow(row) ||
    (row.text.length >= MIN_STEP_LENGTH && !isMetadata(row.text.slice(0, OPENING_LENGTH)))
  );
}

/** The section ends at the next section's heading, or where the element that holds the steps does. */
function takeSection(rows: readonly TextBlock[], headingLevel: number): TextBlock[] {
  const sectionRows: TextBlock[] = [];
  let sectionDepth = Infinity;
  let stepCount = 0;
  for (const [index, row] of rows.entries()) {
    const sectionKind = getSectionKind(row);
    const level = row.element.headingLevel;
    const isOutside =
      row.sharedDepth < sectionDepth || (level > 0 && level <= (headingLevel || level));
    const isContinued = sectionKind === 'steps-heading' || hasInstruction(rows, index);
    if (stepCount > 0 && (sectionKind === 'notes-heading' || (isOutside && !isContinued))) break;
    sectionDepth = Math.min(sectionDepth, row.sharedDepth);
    if (isStepRow(row)) stepCount += 1;
    sectionRows.push(row);
  }
  return sectionRows;
}

/** When the steps are list items, the paragraphs after the last item are the author's sign-off. */
function trimTrailingRows(rows: readonly TextBlock[]): TextBlock[] {
  const firstStep = rows.find(isInstructionRow) ?? rows.find(isStepRow);
  const isList = firstStep !== undefined && getRowTag(firstStep) === 'li';
  const canEnd = rows.map(
    (row) => isStepRow(row) && (!isList || getRowTag(row) === 'li' || isInstructionRow(row)),
  );
  return rows.slice(0, canEnd.lastIndexOf(true) + 1);
}
