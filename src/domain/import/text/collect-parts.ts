import type { GroupText, StepText } from '../build-recipe-body';
import type { SectionLine } from './assign-sections';
import { isHeading } from './classify-line';
import { removeColon } from './heading-patterns';
import { hasSentenceGrammar } from './sentence-patterns';

/** An ingredient or a step with the subheadings directly above it. */
interface Entry {
  line: SectionLine;
  headings: string[];
}

/** Above the ingredients "Bake: 30 minutes" is a summary. Among the steps it may be the only time. */
const TIMED_STEP = /^(?:bake|cook|chill|rest):/i;

function isContent({ kind, section, text }: SectionLine): boolean {
  if (kind === 'metadata') return section === 'steps' && TIMED_STEP.test(text);
  return kind !== 'note' || section === 'steps';
}

/** A sentence that stands apart among the ingredients is kept as a step. */
function isAside(line: SectionLine): boolean {
  const isApart =
    line.section === 'ingredients' && line.marker === null && line.isBlockStart && !line.isListItem;
  return (
    isApart &&
    (line.kind === 'instruction' || (line.kind === 'prose' && hasSentenceGrammar(line.text)))
  );
}

/** A subheading with nothing under it is kept as an entry, because it may name a food. */
function listEntries(lines: readonly SectionLine[]): Entry[] {
  const entries: Entry[] = [];
  const pendingHeadings: SectionLine[] = [];
  const flushHeadings = (): void => {
    for (const line of pendingHeadings.splice(0)) entries.push({ line, headings: [] });
  };
  for (const line of lines) {
    if (line.kind === 'subheading') {
      pendingHeadings.push(line);
    } else if (isHeading(line)) {
      // "Sauce" between one part's steps and the next "Ingredients" names that next list.
      const isNextPart =
        line.kind === 'ingredients-heading' && pendingHeadings[0]?.section === 'steps';
      if (!isNextPart) flushHeadings();
    } else if (isContent(line)) {
      const headings = pendingHeadings.splice(0).map(({ text }) => removeColon(text));
      entries.push({ line, headings });
    }
  }
  flushHeadings();
  return entries;
}

function collectGroups(entries: readonly Entry[]): GroupText[] {
  const groups: GroupText[] = [];
  for (const { line, headings } of entries) {
    const group = groups.at(-1);
    if (group && headings.length === 0) group.lines.push(line.text);
    else groups.push({ name: headings.join(': '), lines: [line.text] });
  }
  return groups;
}

/** A note between two steps is kept as a step. The notes after the last step are not imported. */
function collectSteps(entries: readonly Entry[]): StepText[] {
  const lastStepIndex = entries
    .map(({ line }) => line.kind === 'instruction' || line.marker === 'number')
    .lastIndexOf(true);
  const noteIndex = entries.findIndex(
    ({ line }, index) => line.kind === 'note' && index > lastStepIndex,
  );
  return entries
    .slice(0, noteIndex === -1 ? undefined : noteIndex)
    .map(({ line, headings }) => ({ text: line.text, sectionTitle: headings.join(': ') || null }));
}

export function collectParts(lines: readonly SectionLine[]): {
  groups: GroupText[];
  steps: StepText[];
} {
  const entries = listEntries(lines);
  return {
    groups: collectGroups(
      entries.filter(({ line }) => line.section === 'ingredients' && !isAside(line)),
    ),
    steps: collectSteps(entries.filter(({ line }) => line.section === 'steps' || isAside(line))),
  };
}
