import { getRestrictedTags, type Preferences } from '@domain/diet/preferences';
import type { GuideIndex } from '@domain/guide/guide-index';
import type { LineOverride, Overrides, StepOverride } from '@domain/recipe/overrides';
import { getLines, type Line, type RecipeBody, type Step } from '@domain/recipe/recipe-body';

import { detectConflicts, scanLine } from './detection/detect-conflicts';
import { getSourceText, getSwapSignature } from './steps/step-identity';

export type LineChoice =
  | { kind: 'option'; optionId: string }
  | { kind: 'custom'; text: string }
  | { kind: 'omit' }
  | { kind: 'keep' };

export type StepChoice = { kind: 'edit'; text: string } | { kind: 'check' };

interface Bodies {
  /** The input of the conversion. */
  source: RecipeBody;
  /** Its result, which the user is looking at. */
  reviewed: RecipeBody;
}

function setEntry<Value>(
  record: Record<string, Value>,
  id: string,
  value: Value | null,
): Record<string, Value> {
  if (value !== null) return { ...record, [id]: value };
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== id));
}

function createLineOverride(
  line: Line,
  choice: LineChoice,
  preferences: Preferences,
  index: GuideIndex,
): LineOverride {
  if (choice.kind !== 'keep') return { ...choice, sourceText: line.raw };
  const { conflictTags } = detectConflicts(scanLine(line, index), getRestrictedTags(preferences));
  return { ...choice, sourceText: line.raw, acceptedTags: conflictTags };
}

/** Records the user's choice for a reviewed line. A `choice` of null clears it. */
export function setLineOverride(
  overrides: Overrides,
  line: Line,
  choice: LineChoice | null,
  preferences: Preferences,
  index: GuideIndex,
): Overrides {
  const override = choice && createLineOverride(line, choice, preferences, index);
  return { ...overrides, lines: setEntry(overrides.lines, line.id, override) };
}

function createStepOverride(
  step: Step,
  choice: StepChoice,
  previous: StepOverride | undefined,
  { source, reviewed }: Bodies,
): StepOverride {
  const linesById = new Map(getLines(reviewed).map((line) => [line.id, line]));
  const sourceStep = source.steps.find(({ id }) => id === step.id);
  const sourceText = getSourceText(step, sourceStep, linesById);
  if (choice.kind === 'edit') {
    const swapSignature = getSwapSignature(step, linesById);
    return { ...choice, sourceText, swapSignature, acceptedFlag: null };
  }
  const acceptedFlag = step.flag ?? previous?.acceptedFlag ?? '';
  const isEdited = previous?.kind === 'edit' && previous.sourceText === sourceText;
  return isEdited ? { ...previous, acceptedFlag } : { ...choice, sourceText, acceptedFlag };
}

/** Records the user's choice for a reviewed step. Checking keeps an edit, and null clears both. */
export function setStepOverride(
  overrides: Overrides,
  step: Step,
  choice: StepChoice | null,
  bodies: Bodies,
): Overrides {
  const override = choice && createStepOverride(step, choice, overrides.steps[step.id], bodies);
  return { ...overrides, steps: setEntry(overrides.steps, step.id, override) };
}
