import type { UnitSystem } from '@domain/diet/preferences';
import type { SubstitutionOption } from '@domain/guide/guide-schema';
import { convertAmount } from '@domain/measurement/convert-amount';
import { roundAmount } from '@domain/measurement/round-amount';
import type { Line, LineComponent } from '@domain/recipe/recipe-body';

import { isMixtureName } from '../analysis/mention-syntax';
import type {
  AnalyzedGroup,
  AnalyzedLine,
  Mention,
  RecipeAnalysis,
} from '../analysis/recipe-analysis';
import { getKeyBefore } from '../analysis/split-sentences';
import type { LineDecision } from '../lines/line-decision';
import { findCollectiveUseIndex, indexPositionalUses } from './find-unnamed-uses';

/** Where the steps first use a line. */
interface LineUse {
  group: AnalyzedGroup;
  /** Undefined when no step names the line, or when an earlier one includes it by position. */
  firstUse: Mention | undefined;
  /** The index of the first step that may use the line, by name or not. */
  earliestStepIndex: number;
}

/** One mixture to prepare, for `line` and for the lines of `otherLineIds` that go in with it. */
export interface Batch extends LineUse {
  /** What the steps call it. */
  name: string;
  template: string;
  option: SubstitutionOption;
  line: Line;
  otherLineIds: string[];
  components: LineComponent[];
}

export function getUseIndex({ firstUse, earliestStepIndex }: LineUse): number {
  return firstUse?.sentence.stepIndex ?? earliestStepIndex;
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

/**
 * True for an ambiguous `mention` that follows another line's own mention in its step, while the
 * line of `lineMentions` has its own mention elsewhere: "beat 6 whites until the whites are stiff".
 */
function isOtherLineReference(mention: Mention, lineMentions: readonly Mention[]): boolean {
  const isEarlierOwnMention = ({ lines, sentence, start }: Mention): boolean =>
    lines.length === 1 &&
    sentence.stepIndex === mention.sentence.stepIndex &&
    start < mention.start;
  return (
    mention.lines.length > 1 &&
    lineMentions.some(({ lines }) => lines.length === 1) &&
    mention.lines.some(({ mentions }) => mentions.some(isEarlierOwnMention))
  );
}

/** Two lines that the steps call by the same words are taken to be used in their listed order. */
function findFirstUse(
  { mentions, group }: AnalyzedLine,
  batches: readonly Batch[],
): Mention | undefined {
  const first =
    mentions.find(
      (mention) => !isFurtherAddition(mention) && !isOtherLineReference(mention, mentions),
    ) ?? mentions[0];
  const rival = first && batches.find(({ firstUse }) => firstUse === first);
  if (!first || !rival || (first.extent === 'all' && rival.group === group)) return first;
  const isLaterUse = (mention: Mention): boolean =>
    mention.sentence.stepIndex > first.sentence.stepIndex &&
    mention.match?.food === first.match?.food &&
    !isMixtureName(mention);
  return mentions.find(isLaterUse) ?? first;
}

/**
 * False where one mention may mean either of two groups, such as two flavors of one recipe, or
 * where an earlier step may have used one of its lines.
 */
export function isUsedTogether(use: LineUse, other: LineUse): boolean {
  if (!use.firstUse || use.firstUse.sentence !== other.firstUse?.sentence) return false;
  if (use.firstUse !== other.firstUse) return true;
  return use.group === other.group && use.earliestStepIndex === getUseIndex(use);
}

function findLineUse(
  source: AnalyzedLine,
  batches: readonly Batch[],
  positionalUseIndex: number,
  collectiveUseIndex: number,
): LineUse {
  const mention = findFirstUse(source, batches);
  const mentionIndex = mention?.sentence.stepIndex ?? 0;
  return {
    group: source.group,
    firstUse: positionalUseIndex < mentionIndex ? undefined : mention,
    earliestStepIndex: Math.min(mentionIndex, positionalUseIndex, collectiveUseIndex),
  };
}

function findPrepTemplate({ swap }: LineDecision): string | undefined {
  return swap?.option?.stepRules.find((rule) => rule.addPrepStep)?.addPrepStep ?? undefined;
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
export function listBatches(
  decisions: readonly LineDecision[],
  analysis: RecipeAnalysis,
  system: UnitSystem,
): Batch[] {
  if (!decisions.some(findPrepTemplate)) return [];
  const positionalUses = indexPositionalUses(analysis);
  const collectiveUseIndex = findCollectiveUseIndex(analysis.steps);
  const batches: Batch[] = [];
  for (const decision of decisions) {
    const { line, swap, source } = decision;
    const template = findPrepTemplate(decision);
    if (!swap?.option || !template) continue;
    const positionalUseIndex = positionalUses.get(source) ?? Infinity;
    const use = findLineUse(source, batches, positionalUseIndex, collectiveUseIndex);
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
