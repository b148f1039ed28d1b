import { getRangeKey } from '@domain/guide/scan-context';
import { tokenizeText } from '@domain/guide/tokenize';
import { formatList } from '@domain/text/format-text';

import { isDefinite } from '../analysis/classify-match';
import { isAttributive, isMixtureName, isPhraseEnd } from '../analysis/mention-syntax';
import type { Mention } from '../analysis/recipe-analysis';
import { getKeyBefore } from '../analysis/split-sentences';
import { filterRestrictedTags } from '../conversion-context';
import type { LineDecision } from '../lines/line-decision';
import { isPluralName } from '../rules/inflect-noun';
import { narrowDecisions } from './narrow-decisions';
import { getMentionText, leaveMention, type Resolution } from './resolution';
import { getFinalName, resolveLine } from './resolve-line';
import { findUnlistedSwap, resolveUnlisted } from './resolve-unlisted';
import type { RewriteContext } from './rewrite-context';

function hasOneOutcome(decisions: readonly LineDecision[]): boolean {
  const outcomes = decisions.map(({ swap, line }) => swap?.name ?? line.state);
  return outcomes.every((outcome) => outcome === outcomes[0]);
}

/** Returns a name that is as general as the mention: "vegan cheese" for "cheese". */
function findGenericName(mention: Mention, context: RewriteContext): string | null {
  const { match, sentence, endIndex } = mention;
  const name = match && findUnlistedSwap(match.food, sentence, context)?.name;
  const nounKey = sentence.tokens[endIndex - 1]?.key;
  return name && tokenizeText(name).some(({ key }) => key === nounKey) ? name : null;
}

/** True when earlier words have added every one of the lines, or when no step names any of them. */
function isCollective(mention: Mention, decisions: readonly LineDecision[]): boolean {
  const lines = decisions.map(({ source }) => source);
  return (
    lines.every(({ mentions }) => mentions[0] !== mention) ||
    lines.every(({ mentions }) => mentions.every((other) => other.lines.length > 1))
  );
}

/** Returns words that cover all of `decisions`, or null when the mention means only one of them. */
function findCommonName(
  mention: Mention,
  decisions: readonly LineDecision[],
  context: RewriteContext,
): string | null {
  const listedNames = formatList([...new Set(decisions.map(getFinalName))]);
  const hasSeveralFoods =
    new Set(decisions.map(({ source }) => source.scan.mainMatch?.food)).size > 1;
  const isPlural = hasSeveralFoods && isPluralName(getMentionText(mention));
  if (mention.extent === 'all' || isPlural || decisions.length === 1) return listedNames;
  const genericName = decisions.every(({ swap }) => swap) && findGenericName(mention, context);
  if (genericName) return genericName;
  // "The egg mixture" and "the meat sauce" can go by the name of any of their foods.
  if (isAttributive(mention, context.rules)) {
    return decisions.find(({ swap }) => swap)?.swap?.name ?? null;
  }
  return hasSeveralFoods && isCollective(mention, decisions) ? listedNames : null;
}

function resolveAmbiguous(
  mention: Mention,
  decisions: readonly LineDecision[],
  context: RewriteContext,
): Resolution {
  // "The oil", and a vegetarian's "the cheese", stay true whichever lines they mean.
  if (mention.match && filterRestrictedTags(mention.match.tags, context).length === 0) {
    return leaveMention(mention);
  }
  const usedDecisions = decisions.filter(({ swap, line }) => swap || line.state !== 'replaced');
  const name = findCommonName(mention, usedDecisions, context);
  if (name) {
    // One line stands for the others in phrase rules, but its ratio cannot scale their amount.
    const decision = mention.amount ? null : (usedDecisions.find(({ swap }) => swap) ?? null);
    return {
      mention,
      kind: 'swap',
      swap: { name, option: null, unsuitableReason: null },
      decision,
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

/** True for the "cream" of "almond cream", which an earlier step made and no swap describes. */
function isBlendNoun(mention: Mention, context: RewriteContext): boolean {
  const { sentence, startIndex, lines } = mention;
  const { rules, analysis, decisionsByLine } = context;
  const key = getRangeKey(sentence, mention);
  if (!rules.vocabulary.blends.has(key) || isMixtureName(mention)) return false;
  const flavor = sentence.mentions.find(({ endIndex }) => endIndex === startIndex);
  if (!flavor?.lines.length || sentence.stepText.slice(flavor.end, mention.start) !== ' ')
    return false;
  if (lines.length === 0) {
    return analysis.scope.headingKeys.has(key) || isDefinite(sentence, flavor.startIndex);
  }
  // Where a line is first named, two foods in a row are a list without its comma.
  if (lines.some(({ mentions }) => mentions[0] === mention)) return false;
  return (
    flavor.lines.some((line) => decisionsByLine.get(line)?.swap) && flavor.match?.tags.length !== 0
  );
}

/** Gives the unlisted pork of "chicken or pork" the chicken's swap, so that the list names it once. */
function resolveSecondChoice(mention: Mention, context: RewriteContext): Resolution | null {
  const { sentence, match, descriptorIndex } = mention;
  if (!match || getKeyBefore(sentence, descriptorIndex) !== 'or') return null;
  const firstChoice = sentence.mentions.find(({ endIndex }) => endIndex === descriptorIndex - 1);
  const tags = filterRestrictedTags([...match.tags, ...match.possibleTags], context);
  const hasSameConflict = firstChoice?.match?.tags.some((tag) => tags.includes(tag));
  if (!firstChoice?.lines.length || !hasSameConflict || !isPhraseEnd(mention, context.rules))
    return null;
  const resolution = resolveMention(firstChoice, context);
  return resolution.kind === 'swap' ? { ...resolution, mention } : null;
}

export function resolveMention(mention: Mention, context: RewriteContext): Resolution {
  if (isBlendNoun(mention, context)) return leaveMention(mention);
  const candidates = mention.lines.flatMap((line) => context.decisionsByLine.get(line) ?? []);
  // A guess could give the swap of one line to a step that uses a line in review.
  const isSettled =
    mention.extent === 'all' ||
    hasOneOutcome(candidates) ||
    candidates.some(({ line }) => line.state === 'review');
  const decisions = isSettled ? candidates : narrowDecisions(candidates, mention, context);
  const [firstDecision] = decisions;
  if (!firstDecision)
    return resolveSecondChoice(mention, context) ?? resolveUnlisted(mention, context);
  const decision = hasOneOutcome(decisions)
    ? firstDecision
    : decisions.find(({ line }) => line.state === 'review');
  return decision
    ? resolveLine(mention, decision, context)
    : resolveAmbiguous(mention, decisions, context);
}
