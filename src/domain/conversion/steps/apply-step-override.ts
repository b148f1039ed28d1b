import type { Tag } from '@domain/diet/tags';
import type { StepOverride } from '@domain/recipe/overrides';
import type { Line, Step } from '@domain/recipe/recipe-body';

import { analyzeStep } from '../analysis/analyze-recipe';
import { listImpliedFoods } from '../analysis/list-implied-foods';
import type { Mention, Sentence } from '../analysis/recipe-analysis';
import { filterRestrictedTags } from '../conversion-context';
import { flagLeftoverNames, indexChangedLines } from './flag-leftover-names';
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

interface NamedFood {
  name: string;
  /** Only the restricted ones. */
  tags: Tag[];
}

function listNamedFoods(sentence: Sentence, context: RewriteContext): NamedFood[] {
  return [
    ...sentence.mentions.map((mention) => ({
      name: getMentionText(mention),
      tags: listMentionTags(mention, context),
    })),
    ...listImpliedFoods(sentence, context.rules).map(({ id, tags }) => ({
      name: id,
      tags: filterRestrictedTags(tags, context),
    })),
  ];
}

function getSentenceText({ stepText, start, end }: Sentence): string {
  return stepText.slice(start, end).trim();
}

/**
 * Returns the sentences of the converted `step` that need no second scan. Their wording may name a
 * restricted food without calling for it: "It needs more heat than egg."
 */
function listClearedSentences(step: Step, { analysis }: RewriteContext): string[] {
  if (step.remainingTags.length > 0) return [];
  return analyzeStep(step, 0, analysis.scope).sentences.map(getSentenceText);
}

/** Puts the user's `text` into the converted step. It is scanned and never rewritten. */
function scanEditedStep(
  convertedStep: Step,
  text: string,
  hasChangedSwap: boolean,
  context: RewriteContext,
): Step {
  const step = { ...convertedStep, text };
  const source = analyzeStep(step, 0, context.analysis.scope);
  const changes = createStepChanges(source);
  const clearedSentences = listClearedSentences(convertedStep, context);
  const mentions = source.sentences.flatMap((sentence) => sentence.mentions);
  const sentences = source.sentences.filter(
    (sentence) => !clearedSentences.includes(getSentenceText(sentence)),
  );
  const namedFoods = sentences.flatMap((sentence) => listNamedFoods(sentence, context));
  for (const { name, tags } of namedFoods.filter((food) => food.tags.length > 0)) {
    changes.remainingTags.push(...tags);
    changes.flags.push(formatRemainingFlag(name, tags));
  }
  const decisionsByNameKey = indexChangedLines([...context.decisionsByLine.values()], context);
  for (const sentence of sentences)
    flagLeftoverNames(sentence, decisionsByNameKey, changes, context);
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
          step,
          override.text,
          override.swapSignature !== getSwapSignature(step, linesById),
          context,
        )
      : step;
  return result.flag === override.acceptedFlag ? { ...result, flag: null } : result;
}
