import type { UnitSystem } from '@domain/diet/preferences';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import { createStep, type Step } from '@domain/recipe/recipe-body';

import type { RecipeAnalysis } from '../analysis/recipe-analysis';
import type { LineDecision } from '../lines/line-decision';
import { listStepNumbers } from './insert-prep-steps';
import { getUseIndex, isUsedTogether, listBatches, type Batch } from './list-batches';
import { fillTemplate } from './step-changes';

/** A step that takes this long comes first, so that the cook does not meet it halfway through. */
const LONG_WAIT = /\b(?:hours?|overnight)\b/;
const ORDINALS = ['first', 'second', 'third', 'fourth'];

function formatPreparation({ template, option, components, line }: Batch): string {
  const entries = option.components.map(({ term }, componentIndex) => {
    const component = components[componentIndex];
    const [name] = component?.name.split(',') ?? [];
    return [term, component ? `${formatMeasurement(component)} ${name}` : term] as const;
  });
  const text = fillTemplate(template, new Map(entries));
  return line.basisLabel ? `${text} These amounts are ${line.basisLabel}.` : text;
}

/** Quotes the line of `batch`, with an ordinal where another of `twins` has the same text. */
function formatLineReference(batch: Batch, twins: readonly Batch[]): string {
  const { raw } = batch.line;
  const duplicates = twins.filter(({ line }) => line.raw === raw);
  if (duplicates.length === 1) return `“${raw}”`;
  return `the ${ORDINALS[duplicates.indexOf(batch)] ?? 'next'} “${raw}”`;
}

/** True when the first mention of `batch` cannot mean the line of another of `twins`. */
function hasUnambiguousUse(batch: Batch, twins: readonly Batch[]): boolean {
  const lineIds = batch.firstUse?.lines.map(({ line }) => line.id);
  return !!lineIds && twins.every((twin) => twin === batch || !lineIds.includes(twin.line.id));
}

function formatUse(batch: Batch, twins: readonly Batch[], stepNumber: number | undefined): string {
  const previous = twins[twins.indexOf(batch) - 1];
  if (previous && isUsedTogether(previous, batch))
    return `Stir it into the ${previous === twins[0] ? 'first' : 'previous'} batch for step ${stepNumber}.`;
  if (!hasUnambiguousUse(batch, twins))
    return `This batch replaces ${formatLineReference(batch, twins)}.`;
  const order = previous?.firstUse && getUseIndex(previous) === getUseIndex(batch) ? 'later ' : '';
  return `Use this batch ${order}in step ${stepNumber}.`;
}

/** Tells `batch` from the others with its name by the step that uses it, or else by its line. */
function formatBatch(
  batch: Batch,
  batches: readonly Batch[],
  stepNumbers: readonly number[],
): string {
  const text = formatPreparation(batch);
  const twins = batches.filter(({ name }) => name === batch.name);
  if (twins.length === 1) return text;
  const opening = batch === twins[0] ? '' : 'Make a separate batch. ';
  return `${opening}${text} ${formatUse(batch, twins, stepNumbers[getUseIndex(batch)])}`;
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

/** Returns the steps to insert, by the index of the step that they go before. */
export function planPrepSteps(
  decisions: readonly LineDecision[],
  analysis: RecipeAnalysis,
  system: UnitSystem,
): ReadonlyMap<number, Step[]> {
  const batches = listBatches(decisions, analysis, system);
  const batchesByIndex = new Map<number, Batch[]>();
  for (const batch of batches) {
    const stepIndex = LONG_WAIT.test(batch.template) ? 0 : batch.earliestStepIndex;
    batchesByIndex.set(stepIndex, [...(batchesByIndex.get(stepIndex) ?? []), batch]);
  }
  const stepNumbers = listStepNumbers(analysis.steps.length, batchesByIndex);
  const createBatchStep = (batch: Batch): Step =>
    createPrepStep(batch, formatBatch(batch, batches, stepNumbers));
  return new Map(
    [...batchesByIndex].map(([stepIndex, items]) => [stepIndex, items.map(createBatchStep)]),
  );
}
