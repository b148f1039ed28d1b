import type { StepRule, SubstitutionOption } from '@domain/guide/guide-schema';

import { isDoubtfulNoun } from '../analysis/detect-doubtful-noun';
import { acceptsTechnique, findUsage, type Usage } from '../analysis/find-usage';
import type { Mention } from '../analysis/recipe-analysis';
import type { LineDecision } from '../lines/line-decision';
import { findSecondRoleFlag } from './flag-swaps';
import type { UsageFilter } from './omit-rewritten-usage';
import { qualifyMention } from './qualify-mention';
import { replaceNounPhrase } from './replace-noun-phrase';
import { getMentionText, type SwapResolution } from './resolution';
import { listUnlistedCautionTags } from './resolve-unlisted';
import type { RewriteContext } from './rewrite-context';
import { scaleMention } from './scale-mention';
import { formatFlag, isEdited, type StepChanges } from './step-changes';

function findStepRule(
  option: SubstitutionOption,
  { verb, techniques }: Usage,
): StepRule | undefined {
  return (
    option.stepRules.find((rule) => techniques.some(({ id }) => rule.verbSets.includes(id))) ??
    option.stepRules.find((rule) => rule.matchVerb.includes(verb ?? '')) ??
    option.stepRules.find((rule) => rule.verbSets.includes('ordinary'))
  );
}

/**
 * The first use of an option with a method of its own has a longer flag, which gives that method.
 */
function findOwnMethodFlag(
  mention: Mention,
  decision: LineDecision | null,
  name: string,
): string | null {
  const isFirstUse =
    decision?.source.mentions[0]?.sentence.stepIndex === mention.sentence.stepIndex;
  return isFirstUse
    ? null
    : `This step is written for the original ingredient. Adapt it for ${name}.`;
}

function findVerbFlag(option: SubstitutionOption, usage: Usage, name: string): string | null {
  const isNamedVerb = option.stepRules.some((rule) => rule.matchVerb.includes(usage.verb ?? ''));
  const technique = usage.techniques.find((item) => !acceptsTechnique(option, item));
  if (technique && !isNamedVerb) return formatFlag(technique.flag, name);
  const unmatchedVerb = usage.unknownVerb ?? (findStepRule(option, usage) ? null : usage.verb);
  return (
    unmatchedVerb &&
    `The guide has no rule for “${unmatchedVerb}” with ${name}. Check that this step still works.`
  );
}

/** Puts a swap in its mention's place, and flags a method that the swap cannot follow. */
export function rewriteMention(
  resolution: SwapResolution,
  omitRewrittenUsage: UsageFilter,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { mention, swap, decision } = resolution;
  const { option } = swap;
  const ingredient = context.index.ingredientsById.get(option?.ingredientId ?? '');
  const usage = ingredient && findUsage(mention, ingredient, context.rules);
  const name = (option && usage && findStepRule(option, usage)?.rewrite) ?? swap.name;
  const methodFlag =
    option &&
    usage &&
    (option.convertible
      ? findVerbFlag(option, omitRewrittenUsage(usage), name)
      : findOwnMethodFlag(mention, decision, name));
  const roleFlag = decision && findSecondRoleFlag(mention, decision, context);
  const flag = methodFlag ?? roleFlag;
  if (flag) changes.flags.push(flag);
  if (!decision) changes.possibleTags.push(...listUnlistedCautionTags(swap, context));
  if (isEdited(changes, mention)) return;
  if (isDoubtfulNoun(mention, context.rules)) {
    changes.remainingTags.push(...(mention.match?.tags ?? []));
    changes.flags.push(
      `This step says “${getMentionText(mention)}”. If it means the food, use ${name}.`,
    );
    return;
  }
  scaleMention(resolution, changes, context);
  const productName = qualifyMention(resolution, context);
  replaceNounPhrase(mention, { ...swap, name: productName ?? name }, changes, context);
}
