import { formatMeasurement } from '@domain/measurement/format-measurement';

import { findDeterminerIndex, isDescriptive } from '../analysis/mention-syntax';
import type { Mention } from '../analysis/recipe-analysis';
import { getKeyBefore } from '../analysis/split-sentences';
import { groupByKeys } from '../collections';
import type { LineDecision } from '../lines/line-decision';
import { createPhraseSet } from '../rules/phrase-list';
import type { RewriteContext } from './rewrite-context';
import { addEdit, type StepChanges } from './step-changes';

const SHARE_WORDS = createPhraseSet(
  'of, half, some, each, more, enough, remaining, little, third, fourth, quarter',
);

/** Returns the mention that uses all of the line, or undefined where steps share it out. */
function findOnlyUse({ source }: LineDecision, { rules }: RewriteContext): Mention | undefined {
  const [use, secondUse] = source.mentions.filter((mention) => !isDescriptive(mention, rules));
  if (!use || secondUse || use.amount || use.lines.length > 1) return undefined;
  const { sentence, descriptorIndex, end } = use;
  const isShare = [descriptorIndex, findDeterminerIndex(use)].some((index) =>
    SHARE_WORDS.has(getKeyBefore(sentence, index)),
  );
  return isShare || sentence.stepText.startsWith(' (', end) ? undefined : use;
}

function listProductNames({ swap, line }: LineDecision): string[] {
  const [component, secondComponent] = line.components;
  return swap && component && !secondComponent ? component.name.split(',', 1) : [];
}

/**
 * Tells two foods apart that have one replacement and are used in different sentences: "add the
 * mascarpone" becomes "add the vegan cream cheese (8 oz)".
 */
export function addListedAmounts(
  decisions: readonly LineDecision[],
  changesByStep: readonly StepChanges[],
  context: RewriteContext,
): void {
  for (const group of groupByKeys(decisions, listProductNames).values()) {
    if (new Set(group.map(({ source }) => source.scan.mainMatch?.food)).size < 2) continue;
    const lines = new Set(group.map(({ source }) => source));
    for (const decision of group) {
      const [component] = decision.line.components;
      const use = component?.unit && !decision.line.basisLabel && findOnlyUse(decision, context);
      const changes = use && changesByStep[use.sentence.stepIndex];
      if (!component || !use || !changes) continue;
      const isAlone = use.sentence.mentions.every(
        (other) => other === use || !other.lines.some((line) => lines.has(line)),
      );
      const isRenamed = changes.edits.some(
        ({ start, end }) => start === use.start && end === use.end,
      );
      if (isAlone && isRenamed)
        addEdit(changes, {
          start: use.end,
          end: use.end,
          text: ` (${formatMeasurement(component)})`,
        });
    }
  }
}
