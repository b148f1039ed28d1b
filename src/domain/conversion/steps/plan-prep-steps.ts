import type { UnitSystem } from '@domain/diet/preferences';
import type { SubstitutionOption } from '@domain/guide/guide-schema';
import { convertAmount } from '@domain/measurement/convert-amount';
import { formatMeasurement } from '@domain/measurement/format-measurement';
import { roundAmount } from '@domain/measurement/round-amount';
import { createStep, type Line, type LineComponent, type Step } from '@domain/recipe/recipe-body';

import { isMixtureName } from '../analysis/mention-syntax';
import type { Mention } from '../analysis/recipe-analysis';
import type { LineDecision } from '../lines/line-decision';
import { listStepNumbers } from './insert-prep-steps';
import { fillTemplate } from './step-changes';

/** One mixture to prepare, for `line` and for the lines of `otherLineIds` that go in with it. */
interface Batch {
  /** What the steps call it. */
  name: string;
  template: string;
  option: SubstitutionOption;
  line: Line;
  otherLineIds: string[];
  components: LineComponent[];
  firstUse: Mention | undefined;
}

/** A step that takes this long comes first, so that the cook does not meet it halfway through. */
const LONG_WAIT = /\b(?:hours?|overnight)\b/;

function getUseIndex({ firstUse }: Batch): number {
  return firstUse?.sentence.stepIndex ?? 0;
}

function compareUses(first: Batch, second: Batch): number {
  return (
    getUseIndex(first) - getUseIndex(second) ||
    (first.firstUse?.start ?? 0) - (second.firstUse?.start ?? 0)
  );
}

/** Two lines that the steps call by the same words are taken to be used in their listed order. */
function findFirstUse(
  mentions: readonly Mention[],
  batches: readonly Batch[],
): Mention | undefined {
  const [first] = mentions;
  if (!first || first.extent === 'all' || batches.every(({ firstUse }) => firstUse !== first))
    return first;
  const isLaterUse = (mention: Mention): boolean =>
    mention.sentence.stepIndex > first.sentence.stepIndex && !isMixtureName(mention);
  return mentions.find(isLaterUse) ?? first;
}

/** Returns the components of `batch` and `line` together, or null when their units do not add up. */
function addComponents(batch: Batch, line: Line, system: UnitSystem): LineComponent[] | null {
  if (batch.line.basisLabel || line.basisLabel) return null;
  const sums = batch.components.flatMap((component, componentIndex) => {
    const other = line.components[componentIndex];
    const added = other?.qty && convertAmount({ ...other, qty: other.qty }, component.unit, other);
    if (!added || !component.qty) return [];
    const sum = { qty: component.qty + added.qty, qtyMax: null, unit: component.unit };
    return { ...component, ...roundAmount(sum, system) };
  });
  return sums.length === batch.components.length ? sums : null;
}

/** Lines with the same preparation share a batch when one sentence uses them. */
function listBatches(decisions: readonly LineDecision[], system: UnitSystem): Batch[] {
  const batches: Batch[] = [];
  for (const { line, swap, source } of decisions) {
    const template = swap?.option?.stepRules.find((rule) => rule.addPrepStep)?.addPrepStep;
    if (!swap?.option || !template) continue;
    const firstUse = findFirstUse(source.mentions, batches);
    const batch =
      firstUse &&
      batches.find(
        (item) => item.template === template && item.firstUse?.sentence === firstUse.sentence,
      );
    const components = batch && addComponents(batch, line, system);
    if (batch && components) {
      batch.components = components;
      batch.otherLineIds.push(line.id);
    } else {
      const { name, option } = swap;
      batches.push({
        name,
        template,
        option,
        line,
        otherLineIds: [],
        components: line.components,
        firstUse,
      });
    }
  }
  return batches;
}

function formatPreparation({ template, option, components, line }: Batch): string {
  const entries = option.components.map(({ term }, componentIndex) => {
    const component = components[componentIndex];
    const [name] = component?.name.split(',') ?? [];
    return [term, component ? `${formatMeasurement(component)} ${name}` : term] as const;
  });
  const text = fillTemplate(template, new Map(entries));
  return line.basisLabel ? `${text} These amounts are ${line.basisLabel}.` : text;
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
  const order = previous && getUseIndex(previous) === getUseIndex(batch) ? 'later ' : '';
  const closing = batch.firstUse
    ? ` Use this batch ${order}in step ${stepNumbers[getUseIndex(batch)]}.`
    : '';
  return opening + text + closing;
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
  stepCount: number,
  system: UnitSystem,
): ReadonlyMap<number, Step[]> {
  const batches = listBatches(decisions, system).sort(compareUses);
  const batchesByIndex = new Map<number, Batch[]>();
  for (const batch of batches) {
    const stepIndex = LONG_WAIT.test(batch.template) ? 0 : getUseIndex(batch);
    batchesByIndex.set(stepIndex, [...(batchesByIndex.get(stepIndex) ?? []), batch]);
  }
  const stepNumbers = listStepNumbers(stepCount, batchesByIndex);
  const createBatchStep = (batch: Batch): Step =>
    createPrepStep(batch, formatBatch(batch, batches, stepNumbers));
  return new Map(
    [...batchesByIndex].map(([stepIndex, items]) => [stepIndex, items.map(createBatchStep)]),
  );
}
