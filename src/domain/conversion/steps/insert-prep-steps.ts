import type { SubstitutionOption } from '@domain/guide/guide-schema';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import { createStep, type Line, type Step } from '@domain/recipe/recipe-body';

import type { LineDecision } from '../lines/line-decision';
import { addEdit, fillTemplate, type StepChanges } from './step-changes';

const STEP_REFERENCE =
  /\bsteps? #?\d+(?: ?(?:-|–|to|through|and|&) ?\d+(?! ?[a-z]*(?:min|time|cup|more)))*/gi;

/** A step that takes this long comes first, so that the cook does not meet it halfway through. */
const LONG_WAIT = /\b(?:hours?|overnight)\b/;

function formatPrepText(template: string, option: SubstitutionOption, line: Line): string {
  const entries = option.components.map(({ term }, componentIndex) => {
    const component = line.components[componentIndex];
    const [name] = component?.name.split(',') ?? [];
    return [term, component ? `${formatMeasurement(component)} ${name}` : term] as const;
  });
  const text = fillTemplate(template, new Map(entries));
  return line.basisLabel ? `${text} These amounts are ${line.basisLabel}.` : text;
}

function createPrepStep({ line, swap }: LineDecision): Step | null {
  const template = swap?.option?.stepRules.find((rule) => rule.addPrepStep)?.addPrepStep;
  if (!swap?.option || !template) return null;
  const text = formatPrepText(template, swap.option, line);
  return createStep({
    id: `prep:${line.id}:${swap.option.id}`,
    n: 0,
    text,
    highlights: [{ start: 0, end: text.length }],
    isInserted: true,
    lineIds: [line.id],
  });
}

/** Returns the steps to insert, by the index of the step that they go before. */
export function planPrepSteps(decisions: readonly LineDecision[]): ReadonlyMap<number, Step[]> {
  const stepsByIndex = new Map<number, Step[]>();
  for (const decision of decisions) {
    const step = createPrepStep(decision);
    if (!step) continue;
    const firstUseIndex = decision.source.mentions[0]?.sentence.stepIndex ?? 0;
    const stepIndex = LONG_WAIT.test(step.text) ? 0 : firstUseIndex;
    stepsByIndex.set(stepIndex, [...(stepsByIndex.get(stepIndex) ?? []), step]);
  }
  return stepsByIndex;
}

/** Returns each source step's number once the prep steps are in. */
export function listStepNumbers(
  stepCount: number,
  prepSteps: ReadonlyMap<number, Step[]>,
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
  for (const reference of text.matchAll(STEP_REFERENCE)) {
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
