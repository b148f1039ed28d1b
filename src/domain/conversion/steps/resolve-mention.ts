import { formatList } from '@domain/text/format-text';

import { isDescriptive, isMixtureName } from '../analysis/mention-syntax';
import { inferSentenceRole } from '../analysis/infer-role';
import type { Mention } from '../analysis/recipe-analysis';
import type { LineDecision } from '../lines/line-decision';
import { isPluralName } from '../rules/inflect-noun';
import { getMentionText, leaveMention, type Resolution } from './resolution';
import { getFinalName, resolveLine } from './resolve-line';
import { findUnlistedSwap, resolveUnlisted } from './resolve-unlisted';
import type { RewriteContext } from './rewrite-context';

function hasOneOutcome(decisions: readonly LineDecision[]): boolean {
  const outcomes = decisions.map(({ swap, line }) => swap?.name ?? line.state);
  return outcomes.every((outcome) => outcome === outcomes[0]);
}

/** Of lines with different swaps, keeps those whose role is the one that the sentence shows. */
function filterByRole(
  decisions: readonly LineDecision[],
  { sentence }: Mention,
  { analysis }: RewriteContext,
): readonly LineDecision[] {
  const roleSet = decisions.find(({ role }) => role)?.source.ingredient?.roleSet;
  const sentenceRole = inferSentenceRole(roleSet, sentence, analysis);
  // A line without a role may be meant whatever the sentence shows.
  const hasRoles = decisions.every(({ role }) => role !== null);
  const matchingDecisions = decisions.filter(({ role }) => hasRoles && role === sentenceRole);
  const mainDecisions = decisions.filter(({ role }) => !role?.isAuxiliary);
  return [matchingDecisions, mainDecisions].find((list) => list.length > 0) ?? decisions;
}

/** Returns words that cover all of `decisions`, or null when the mention means only one of them. */
function findCommonName(
  mention: Mention,
  decisions: readonly LineDecision[],
  context: RewriteContext,
): string | null {
  if (mention.extent === 'all' || isPluralName(getMentionText(mention))) {
    return formatList([...new Set(decisions.map(getFinalName))]);
  }
  const isAllReplaced = decisions.every(({ swap }) => swap);
  if (!mention.match || !isAllReplaced || !isDescriptive(mention, context.rules)) return null;
  // "The egg mixture" is a bowl that any of its foods can name.
  const mixtureSwap = isMixtureName(mention) ? decisions[0]?.swap : null;
  return (
    (findUnlistedSwap(mention.match.food, mention.sentence, context) ?? mixtureSwap)?.name ?? null
  );
}

function resolveAmbiguous(
  mention: Mention,
  decisions: readonly LineDecision[],
  context: RewriteContext,
): Resolution {
  // "The oil" and "the spices" stay true whichever lines they mean.
  if (mention.match?.tags.length === 0) return leaveMention(mention);
  const usedDecisions = decisions.filter(({ swap, line }) => swap || line.state !== 'replaced');
  const name = findCommonName(mention, usedDecisions, context);
  if (name) {
    return {
      mention,
      kind: 'swap',
      swap: { name, option: null, unsuitableReason: null },
      decision: null,
    };
  }
  const choices = formatList([...new Set(usedDecisions.map(getFinalName))], 'or');
  const flag = `“${getMentionText(mention)}” fits more than one ingredient. Use the ${choices}, whichever belongs here.`;
  return {
    mention,
    kind: 'leave',
    tags: mention.lines.flatMap(({ scan }) => scan.mainMatch?.tags ?? []),
    flag,
  };
}

export function resolveMention(mention: Mention, context: RewriteContext): Resolution {
  const candidates = mention.lines.flatMap((line) => context.decisionsByLine.get(line) ?? []);
  const isSettled = mention.extent === 'all' || hasOneOutcome(candidates);
  const decisions = isSettled ? candidates : filterByRole(candidates, mention, context);
  const [firstDecision] = decisions;
  if (!firstDecision) return resolveUnlisted(mention, context);
  const decision = hasOneOutcome(decisions)
    ? firstDecision
    : decisions.find(({ line }) => line.state === 'review');
  return decision
    ? resolveLine(mention, decision, context)
    : resolveAmbiguous(mention, decisions, context);
}
