import type { Tag } from '@domain/diet/tags';
import type { StepOverride } from '@domain/recipe/overrides';
import type { Line, Step } from '@domain/recipe/recipe-body';

import { analyzeStep } from '../analysis/analyze-recipe';
import type { Mention } from '../analysis/recipe-analysis';
import { filterRestrictedTags } from '../conversion-context';
import { formatRemainingFlag, getMentionText } from './resolve-mention';
import type { RewriteContext } from './rewrite-context';
import { applyStepChanges, createStepChanges } from './step-changes';
import { getSourceText, getSwapSignature } from './step-identity';

const CHANGED_SWAP_FLAG =
  'A swap in this step changed after you edited it. Check that it still fits.';

/** A mention of unchanged lines takes their tags. Any other has the tags of its own words. */
function listMentionTags(mention: Mention, context: RewriteContext): Tag[] {
  const decisions = mention.lines.flatMap((line) => context.decisionsByLine.get(line) ?? []);
  const isAsListed =
    decisions.length > 0 && decisions.every(({ line }) => line.state !== 'replaced');
  const lineTags = mention.lines.flatMap(({ scan }) => scan.mainMatch?.tags ?? []);
  const tags = isAsListed
    ? decisions.flatMap(({ line }) => line.remainingTags)
    : (mention.match?.tags ?? lineTags);
  return filterRestrictedTags(tags, context);
}

/** Scans the user's own text, which is never rewritten. */
function scanEditedStep(step: Step, hasChangedSwap: boolean, context: RewriteContext): Step {
  const changes = createStepChanges();
  const { sentences } = analyzeStep(step, 0, context.analysis.scope);
  for (const mention of sentences.flatMap((sentence) => sentence.mentions)) {
    const tags = listMentionTags(mention, context);
    changes.remainingTags.push(...tags);
    if (tags.length > 0) changes.flags.push(formatRemainingFlag(getMentionText(mention), tags));
    if (mention.lines.length === 0)
      changes.possibleTags.push(...(mention.match?.possibleTags ?? []));
  }
  if (hasChangedSwap) changes.flags.push(CHANGED_SWAP_FLAG);
  return applyStepChanges(step, changes, context);
}

interface OverrideTarget {
  step: Step;
  /** Undefined for an inserted step. */
  sourceStep: Step | undefined;
  linesById: ReadonlyMap<string, Line>;
}

/** Applies the user's edit and check. A check lapses when the flag is no longer the one they saw. */
export function applyStepOverride(
  { step, sourceStep, linesById }: OverrideTarget,
  override: StepOverride | undefined,
  context: RewriteContext,
): Step {
  if (!override || override.sourceText !== getSourceText(step, sourceStep, linesById)) return step;
  const result =
    override.kind === 'edit'
      ? scanEditedStep(
          { ...step, text: override.text },
          override.swapSignature !== getSwapSignature(step, linesById),
          context,
        )
      : step;
  return result.flag === override.acceptedFlag ? { ...result, flag: null } : result;
}
