import type { Overrides } from '@domain/recipe/overrides';
import type { Step } from '@domain/recipe/recipe-body';

import { listLineIds } from '../analysis/analyze-recipe';
import type { RecipeAnalysis, Sentence } from '../analysis/recipe-analysis';
import type { ConversionContext } from '../conversion-context';
import type { LineDecision } from '../lines/line-decision';
import { createPhraseState, type PhraseState } from './active-groups';
import { addListedAmounts } from './add-listed-amounts';
import { adjustTime } from './adjust-time';
import { applyPhraseRules } from './apply-phrase-rules';
import { applyStepOverride } from './apply-step-override';
import { flagRawReplacement } from './flag-raw-replacement';
import { flagLeftoverNames, indexChangedLines } from './flag-leftover-names';
import { flagRepeatedNames } from './flag-repeated-names';
import { flagAdjoiningSwaps, flagFirstUse } from './flag-swaps';
import { flagUnusedBatch } from './flag-unused-batch';
import { insertPrepSteps, listStepNumbers, renumberReferences } from './insert-prep-steps';
import { createListItems } from './list-items';
import { createUsageFilter, type UsageFilter } from './omit-rewritten-usage';
import { planPrepSteps } from './plan-prep-steps';
import { pruneLists } from './prune-lists';
import type { Resolution } from './resolution';
import { resolveMention } from './resolve-mention';
import { createRewriteContext, type RewriteContext } from './rewrite-context';
import { rewriteMention } from './rewrite-mention';
import {
  applyStepChanges,
  createStepChanges,
  isCovered,
  isDeleted,
  isEdited,
  type StepChanges,
} from './step-changes';

function applyResolution(
  resolution: Resolution,
  usageFilter: UsageFilter,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { mention } = resolution;
  if (resolution.kind === 'swap') {
    rewriteMention(resolution, usageFilter, changes, context);
  } else if (resolution.kind === 'leave') {
    if (resolution.flag && isCovered(changes, mention)) return;
    changes.remainingTags.push(...resolution.tags);
    if (resolution.flag) changes.flags.push(resolution.flag);
    // An unchanged line carries the caution for its own food.
    if (mention.lines.every((line) => context.decisionsByLine.get(line)?.swap?.option))
      changes.possibleTags.push(...(mention.match?.possibleTags ?? []));
  } else if (!isEdited(changes, mention)) {
    changes.remainingTags.push(...resolution.tags);
    changes.flags.push(resolution.flag);
  }
}

function rewriteSentence(
  sentence: Sentence,
  phraseState: PhraseState,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const resolutions = sentence.mentions.map((mention) => resolveMention(mention, context));
  const items = createListItems(resolutions, context);
  pruneLists(items, changes, context);
  applyPhraseRules({ sentence, resolutions }, phraseState, changes, context);
  const wordRange = { start: sentence.start, end: sentence.tokens.at(-1)?.end ?? sentence.end };
  if (isDeleted(changes, wordRange)) return;
  const usageFilter = createUsageFilter(sentence, changes, context.rules);
  for (const resolution of resolutions) applyResolution(resolution, usageFilter, changes, context);
  flagAdjoiningSwaps(resolutions, changes);
  flagRepeatedNames(items, changes);
}

/** Makes the directions follow the line decisions, and flags whatever they cannot follow. */
export function rewriteSteps(
  analysis: RecipeAnalysis,
  decisions: readonly LineDecision[],
  overrides: Overrides['steps'],
  conversionContext: ConversionContext,
): Step[] {
  const context = createRewriteContext(analysis, decisions, conversionContext);
  const phraseState = createPhraseState();
  const decisionsByNameKey = indexChangedLines(decisions, context);
  const prepSteps = planPrepSteps(decisions, analysis, context.preferences.units);
  const stepNumbers = listStepNumbers(analysis.steps.length, prepSteps);
  const changesByStep = analysis.steps.map((source) => {
    const { step, sentences } = source;
    const changes = createStepChanges(source);
    for (const sentence of sentences) {
      rewriteSentence(sentence, phraseState, changes, context);
      flagLeftoverNames(sentence, decisionsByNameKey, changes, context);
    }
    if (prepSteps.size > 0) renumberReferences(step.text, stepNumbers, changes);
    return changes;
  });
  for (const decision of decisions) {
    flagFirstUse(decision, changesByStep, context);
    flagRawReplacement(decision, changesByStep, context);
    adjustTime(decision, changesByStep, context);
  }
  addListedAmounts(decisions, changesByStep, context);

  const steps = analysis.steps.flatMap((source, stepIndex) => {
    const step = { ...source.step, lineIds: listLineIds(source) };
    const changes = changesByStep[stepIndex] ?? createStepChanges(source);
    return insertPrepSteps(
      applyStepChanges(step, changes, context),
      prepSteps.get(stepIndex) ?? [],
    );
  });
  const linesById = new Map(decisions.map(({ line }) => [line.id, line]));
  const sourceStepsById = new Map(analysis.steps.map(({ step }) => [step.id, step]));
  return (steps.length > 0 ? steps : (prepSteps.get(0) ?? [])).map((step, stepIndex) => {
    const target = {
      step: flagUnusedBatch(step, steps, decisions),
      sourceStep: sourceStepsById.get(step.id),
      linesById,
    };
    return { ...applyStepOverride(target, overrides[step.id], context), n: stepIndex + 1 };
  });
}
