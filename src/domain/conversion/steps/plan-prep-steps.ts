import type { UnitSystem } from '@domain/diet/preferences';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import { createStep, type Step } from '@domain/recipe/recipe-body';

import type { AnalyzedStep } from '../analysis/recipe-analysis';
import type { LineDecision } from '../lines/line-decision';
import { listStepNumbers } from './insert-prep-steps';
import { getUseIndex, isUsedTogether, listBatches, type Batch } from './list-batches';
import { fillTemplate } from './step-changes';

/** A step that takes this long comes first, so that the cook does not meet it halfway through. */
const LONG_WAIT = /\b(?:hours?|overnight)\b/;
/** Words that may take in a line before any step names it: "the remaining pastry ingredients". */
const UNNAMED_USE = /\b(?:all|remaining|rest|other|wet)\b(?: [a-z]+){0,3}? (?<!dry )ingredients/i;

function formatPreparation({ template, option, components, line }: Batch): string {
  const entries = option.components.map(({ term }, componentIndex) => {
    const component = components[componentIndex];
    const [name] = component?.name.split(',') ?? [];
    return [term, component ? `${formatMeasurement(component)} ${name}` : term] as const;
  });
  const text = fillTemplate(template, new Map(entries));
  return line.basisLabel ? `${text} These amounts are ${line.basisLabel}.` : text;
}

function formatUse(
  batch: Batch,
  previous: Batch | undefined,
  stepNumber: number | undefined,
): string {
  if (!batch.firstUse) return '';
  if (previous && isUsedTogether(previous, batch))
    return ` Stir it into the first batch for step ${stepNumber}.`;
  if (previous?.firstUse === batch.firstUse)
    return ' It is for the other part of the ingredient list.';
  const order = previous && getUseIndex(previous) === getUseIndex(batch) ? 'later ' : '';
  return ` Use this batch ${order}in step ${stepNumber}.`;
}

/** Tells `batch` from the others with its name by the number of the step that uses it. */
function formatBatch(
  batch: Batch,
  batches: readonly Batch[],
  stepNumbers: readonly number[],
): string {
  const text = formatPreparation(batch);
  const twins = batches.filter(({ name }) => name === batch.name);
  if (twins.length === 1) return text;
  const previous = twins[twins.indexOf(batch) - 1];
  const opening = previous ? 'Make a separate batch. ' : '';
  return opening + text + formatUse(batch, previous, stepNumbers[getUseIndex(batch)]);
}

function createPrepStep({ line, option, otherLineIds }: Batch, text: string): Step {
  return createStep({
    id: `prep:${line.id}:${option.id}`,
    n: 0,
    text,
    highlights: [{ start: 0, end: text.length }],
    isInserted: true,
    lineIds: [line.id, ...otherLineIds],
  });
}

function findInsertionIndex(batch: Batch, steps: readonly AnalyzedStep[]): number {
  if (LONG_WAIT.test(batch.template)) return 0;
  const useIndex = getUseIndex(batch);
  const unnamedUseIndex = steps
    .slice(0, useIndex)
    .findIndex(({ step }) => UNNAMED_USE.test(step.text));
  return unnamedUseIndex < 0 ? useIndex : unnamedUseIndex;
}

/** Returns the steps to insert, by the index of the step that they go before. */
export function planPrepSteps(
  decisions: readonly LineDecision[],
  steps: readonly AnalyzedStep[],
  system: UnitSystem,
): ReadonlyMap<number, Step[]> {
  const batches = listBatches(decisions, system);
  const batchesByIndex = new Map<number, Batch[]>();
  for (const batch of batches) {
    const stepIndex = findInsertionIndex(batch, steps);
    batchesByIndex.set(stepIndex, [...(batchesByIndex.get(stepIndex) ?? []), batch]);
  }
  const stepNumbers = listStepNumbers(steps.length, batchesByIndex);
  const createBatchStep = (batch: Batch): Step =>
    createPrepStep(batch, formatBatch(batch, batches, stepNumbers));
  return new Map(
    [...batchesByIndex].map(([stepIndex, items]) => [stepIndex, items.map(createBatchStep)]),
  );
}
