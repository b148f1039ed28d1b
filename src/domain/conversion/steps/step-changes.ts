import type { Tag } from '@domain/diet/tags';
import type { Step } from '@domain/recipe/recipe-body';
import { capitalizeText, formatList } from '@domain/text/format-text';

import type { UnknownFood } from '../analysis/find-unknown-foods';
import type { AnalyzedStep } from '../analysis/recipe-analysis';
import { filterRestrictedTags, findCaution, type ConversionContext } from '../conversion-context';

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

interface TextEdit extends TextRange {
  text: string;
  /** True for grammar that merely follows a change, which is not highlighted. */
  isMinor?: boolean;
}

/** Collects what conversion does to one step, so that its text is changed in one pass. */
export interface StepChanges {
  edits: TextEdit[];
  flags: string[];
  remainingTags: Tag[];
  possibleTags: Tag[];
  unknownFoods: UnknownFood[];
  originalTimeText: string | null;
}

const PLACEHOLDER = /\{([^{}]+)\}|\$(\d)/g;

/** Starts with the cautions that the step's own words earn, whatever becomes of the lines. */
export function createStepChanges({ sentences }: AnalyzedStep): StepChanges {
  const unknownFoods = sentences.flatMap((sentence) => sentence.unknownFoods);
  const possibleTags = unknownFoods.flatMap((food) => food.possibleTags);
  return {
    edits: [],
    flags: [],
    remainingTags: [],
    possibleTags,
    unknownFoods,
    originalTimeText: null,
  };
}

export function isEdited({ edits }: StepChanges, { start, end }: TextRange): boolean {
  return edits.some((edit) => edit.start < end && start < edit.end);
}

/** Of two edits that overlap, the first one stays. */
export function addEdit(changes: StepChanges, edit: TextEdit): void {
  if (!isEdited(changes, edit)) changes.edits.push(edit);
}

/** Replaces `{name}` and `$1` in one pass, so that the values stay text whatever they hold. */
export function fillTemplate(template: string, values: ReadonlyMap<string, string>): string {
  return template.replace(
    PLACEHOLDER,
    (_, name: string | undefined, groupNumber: string) => values.get(name ?? groupNumber) ?? '',
  );
}

export function formatFlag(template: string, replacementName: string): string {
  return capitalizeText(fillTemplate(template, new Map([['replacement', replacementName]])));
}

function applyEdits(
  sourceText: string,
  edits: readonly TextEdit[],
): Pick<Step, 'text' | 'highlights'> {
  const highlights: TextRange[] = [];
  let text = '';
  let offset = 0;
  for (const edit of [...edits].sort(
    (first, second) => first.start - second.start || first.end - second.end,
  )) {
    text += sourceText.slice(offset, edit.start);
    if (!edit.isMinor && edit.text !== '') {
      highlights.push({ start: text.length, end: text.length + edit.text.length });
    }
    text += edit.text;
    offset = edit.end;
  }
  return { text: text + sourceText.slice(offset), highlights };
}

function formatStepCaution(
  { possibleTags, unknownFoods }: StepChanges,
  context: ConversionContext,
): string | null {
  const tagCaution = findCaution(possibleTags, context);
  if (unknownFoods.length === 0 || context.restrictedTags.size === 0) return tagCaution;
  const names = formatList([...new Set(unknownFoods.map(({ name }) => `“${name}”`))]);
  return tagCaution
    ? `Not recognized: ${names}. ${tagCaution}`
    : `Not recognized: ${names} — check the label`;
}

export function applyStepChanges(
  step: Step,
  changes: StepChanges,
  context: ConversionContext,
): Step {
  return {
    ...step,
    ...applyEdits(step.text, changes.edits),
    flag: [...new Set(changes.flags)].join(' ') || null,
    caution: formatStepCaution(changes, context),
    remainingTags: filterRestrictedTags(changes.remainingTags, context),
    originalTimeText: changes.originalTimeText,
  };
}
