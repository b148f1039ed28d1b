import type { Tag } from '@domain/diet/tags';
import type { Step } from '@domain/recipe/recipe-body';
import { capitalizeText, formatList } from '@domain/text/format-text';

import type { UnknownFood } from '../analysis/find-unknown-foods';
import type { AnalyzedStep } from '../analysis/recipe-analysis';
import { filterRestrictedTags, findCaution, type ConversionContext } from '../conversion-context';
import { isPluralName } from '../rules/inflect-noun';
import { applyEdits, type TextEdit, type TextRange } from './apply-edits';

/** Collects what conversion does to one step, so that its text is changed in one pass. */
export interface StepChanges {
  edits: TextEdit[];
  /** Changes of single words for agreement, which give way to every entry of `edits`. */
  agreementEdits: TextEdit[];
  /** Sentences to append. */
  notes: string[];
  flags: string[];
  remainingTags: Tag[];
  possibleTags: Tag[];
  unknownFoods: UnknownFood[];
  originalTimeText: string | null;
}

const PLACEHOLDER = /\{([^{}]+)\}|\$(\d)/g;
const SENTENCE_GAP = /(?<=\.) (?=[A-Z])/;
/** Each placeholder's name, and its words for a singular and a plural replacement. */
const AGREEING_WORDS = [
  ['is', 'is', 'are'],
  ['has', 'has', 'have'],
  ['does', 'does', 'do'],
  ['s', 's', ''],
  ['they', 'it', 'they'],
  ['them', 'it', 'them'],
  ['their', 'its', 'their'],
] as const;

/** Starts with the cautions that the step's own words earn, whatever becomes of the lines. */
export function createStepChanges({ sentences }: AnalyzedStep): StepChanges {
  const unknownFoods = sentences.flatMap((sentence) => sentence.unknownFoods);
  const possibleTags = unknownFoods.flatMap((food) => food.possibleTags);
  return {
    edits: [],
    agreementEdits: [],
    notes: [],
    flags: [],
    remainingTags: [],
    possibleTags,
    unknownFoods,
    originalTimeText: null,
  };
}

function isOverlapping(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function isEdited({ edits }: StepChanges, range: TextRange): boolean {
  return edits.some((edit) => isOverlapping(edit, range));
}

/** True when one edit takes the place of all of the range. */
export function isCovered({ edits }: StepChanges, { start, end }: TextRange): boolean {
  return edits.some((edit) => edit.start <= start && end <= edit.end);
}

export function isDeleted({ edits }: StepChanges, { start, end }: TextRange): boolean {
  return edits.some((edit) => edit.text === '' && edit.start <= start && end <= edit.end);
}

/** Of two edits that overlap, the first one stays. */
export function addEdit(changes: StepChanges, edit: TextEdit): void {
  if (!isEdited(changes, edit)) changes.edits.push(edit);
}

/** Deletes `range`, together with all that the edits which overlap it cover. */
export function addRemoval(changes: StepChanges, range: TextRange): void {
  const ranges = [range, ...changes.edits.filter((edit) => isOverlapping(edit, range))];
  changes.edits = changes.edits.filter((edit) => !ranges.includes(edit));
  changes.edits.push({
    start: Math.min(...ranges.map(({ start }) => start)),
    end: Math.max(...ranges.map(({ end }) => end)),
    text: '',
  });
}

/** Replaces `{name}` and `$1` in one pass, so that the values stay text whatever they hold. */
export function fillTemplate(template: string, values: ReadonlyMap<string, string>): string {
  return template.replace(
    PLACEHOLDER,
    (_, name: string | undefined, groupNumber: string) => values.get(name ?? groupNumber) ?? '',
  );
}

/** Returns the values of `{replacement}` and of the placeholders that agree with it. */
export function listReplacementValues(name: string): [string, string][] {
  const isPlural = isPluralName(name);
  const words = AGREEING_WORDS.map(([key, singular, plural]): [string, string] => [
    key,
    isPlural ? plural : singular,
  ]);
  return [['replacement', name], ...words];
}

export function formatFlag(template: string, replacementName: string): string {
  return capitalizeText(fillTemplate(template, new Map(listReplacementValues(replacementName))));
}

/** Joins `flags`, and leaves out each sentence that an earlier flag already has. */
function joinFlags(flags: readonly string[]): string | null {
  const sentences = flags.flatMap((flag) => flag.split(SENTENCE_GAP));
  return [...new Set(sentences)].join(' ') || null;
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
  for (const edit of changes.agreementEdits) addEdit(changes, edit);
  return {
    ...step,
    ...applyEdits(step.text, changes.edits, changes.notes),
    flag: joinFlags(changes.flags),
    caution: formatStepCaution(changes, context),
    remainingTags: filterRestrictedTags(changes.remainingTags, context),
    originalTimeText: changes.originalTimeText,
  };
}
