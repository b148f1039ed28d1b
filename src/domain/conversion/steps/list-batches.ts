import type { UnitSystem } from '@domain/diet/preferences';
import type { SubstitutionOption } from '@domain/guide/guide-schema';
import { convertAmount } from '@domain/measurement/convert-amount';
import { roundAmount } from '@domain/measurement/round-amount';
import type { Line, LineComponent } from '@domain/recipe/recipe-body';

import { isMixtureName } from '../analysis/mention-syntax';
import type { AnalyzedGroup, AnalyzedLine, Mention } from '../analysis/recipe-analysis';
import { getKeyBefore } from '../analysis/split-sentences';
import type { LineDecision } from '../lines/line-decision';

/** One mixture to prepare, for `line` and for the lines of `otherLineIds` that go in with it. */
export interface Batch {
  /** What the steps call it. */
  name: string;
  template: string;
  option: SubstitutionOption;
  line: Line;
  otherLineIds: string[];
  components: LineComponent[];
  group: AnalyzedGroup;
  firstUse: Mention | undefined;
}

export function getUseIndex({ firstUse }: Batch): number {
  return firstUse?.sentence.stepIndex ?? 0;
}

function compareUses(first: Batch, second: Batch): number {
  return (
    getUseIndex(first) - getUseIndex(second) ||
    (first.firstUse?.start ?? 0) - (second.firstUse?.start ?? 0)
  );
}

/** True for "a little more milk", which continues an earlier use. */
function isFurtherAddition({ sentence, descriptorIndex, lines }: Mention): boolean {
  return lines.length > 1 && getKeyBefore(sentence, descriptorIndex) === 'more';
}

/** Two lines that the steps call by the same words are taken to be used in their listed order. */
function findFirstUse(
  { mentions, group }: AnalyzedLine,
  batches: readonly Batch[],
): Mention | undefined {
  const first = mentions.find((mention) => !isFurtherAddition(mention)) ?? mentions[0];
  const rival = first && batches.find(({ firstUse }) => firstUse === first);
  if (!first || !rival || (first.extent === 'all' && rival.group === group)) return first;
  const isLaterUse = (mention: Mention): boolean =>
    mention.sentence.stepIndex > first.sentence.stepIndex &&
    mention.match?.food === first.match?.food &&
    !isMixtureName(mention);
  return mentions.find(isLaterUse) ?? first;
}

/** False where one mention may mean either of two groups, such as two flavors of one recipe. */
export function isUsedTogether(batch: Batch, other: Pick<Batch, 'firstUse' | 'group'>): boolean {
  if (!batch.firstUse || batch.firstUse.sentence !== other.firstUse?.sentence) return false;
  return batch.firstUse !== other.firstUse || batch.group === other.group;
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

/** Lists the batches in the order of use. Lines with one preparation and one sentence share one. */
export function listBatches(decisions: readonly LineDecision[], system: UnitSystem): Batch[] {
  const batches: Batch[] = [];
  for (const { line, swap, source } of decisions) {
    const template = swap?.option?.stepRules.find((rule) => rule.addPrepStep)?.addPrepStep;
    if (!swap?.option || !template) continue;
    const use = { firstUse: findFirstUse(source, batches), group: source.group };
    const batch = batches.find((item) => item.template === template && isUsedTogether(item, use));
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
        ...use,
      });
    }
  }
  return batches.sort(compareUses);
}
