import type { Step } from '@domain/recipe/recipe-body';
import { listMatches } from '@domain/text/list-matches';

import { addEdit, type StepChanges } from './step-changes';

const STEP_REFERENCE =
  /\bsteps? #?\d+(?: ?(?:-|–|to|through|and|&) ?\d+(?! ?[a-z]*(?:min|time|cup|more)))*/gi;

/** Returns each source step's number once the prep steps are in. */
export function listStepNumbers(
  stepCount: number,
  prepSteps: ReadonlyMap<number, readonly unknown[]>,
): number[] {
  let stepNumber = 0;
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    stepNumber += 1 + (prepSteps.get(stepIndex)?.length ?? 0);
    return stepNumber;
  });
}

/** Updates references such as "see step 2" and "repeat steps 3–5". */
export function renumberReferences(
  text: string,
  stepNumbers: readonly number[],
  changes: StepChanges,
): void {
  for (const reference of listMatches(text, STEP_REFERENCE)) {
    for (const { 0: digits, index } of reference[0].matchAll(/\d+/g)) {
      const stepNumber = stepNumbers[Number(digits) - 1];
      if (stepNumber === undefined || stepNumber === Number(digits)) continue;
      const start = reference.index + index;
      addEdit(changes, { start, end: start + digits.length, text: String(stepNumber) });
    }
  }
}

/** Puts `prepSteps` before `step`. The first of them takes over its section title. */
export function insertPrepSteps(step: Step, prepSteps: readonly Step[]): Step[] {
  return [...prepSteps, step].map((item, itemIndex) => ({
    ...item,
    sectionTitle: itemIndex === 0 ? step.sectionTitle : null,
  }));
}
