import type { Tag } from '@domain/diet/tags';
import type { StepOverride } from '@domain/recipe/overrides';
import type { Line, Step } from '@domain/recipe/recipe-body';

import { analyzeStep } from '../analysis/analyze-recipe';
import { listImpliedFoods } from '../analysis/list-implied-foods';
import type { Mention } from '../analysis/recipe-analysis';
import { filterRestrictedTags } from '../conversion-context';
import { formatRemainingFlag, getMentionText } from './resolution';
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
  const source = analyzeStep(step, 0, context.analysis.scope);
  const changes = createStepChanges(source);
  const { sentences } = source;
  const mentions = sentences.flatMap((sentence) => sentence.mentions);
  const impliedFoods = sentences.flatMap((sentence) => listImpliedFoods(sentence, context.rules));
  const namedFoods = [
    ...mentions.map((mention) => ({
      name: getMentionText(mention),
      tags: listMentionTags(mention, context),
    })),
    ...impliedFoods.map(({ id, tags }) => ({
      name: id,
      tags: filterRestrictedTags(tags, context),
    })),
  ];
  for (const { name, tags } of namedFoods.filter((food) => food.tags.length > 0)) {
    changes.remainingTags.push(...tags);
    changes.flags.push(formatRemainingFlag(name, tags));
  }
  for (const { lines, match } of mentions) {
    if (lines.length === 0) changes.possibleTags.push(...(match?.possibleTags ?? []));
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

/**
 * Applies the user's edit and check. A check lapses when the flag is no longer the one they saw.
 */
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
