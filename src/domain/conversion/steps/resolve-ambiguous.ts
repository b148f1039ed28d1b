import { tokenizeText } from '@domain/guide/tokenize';
import { formatList } from '@domain/text/format-text';

import { isAttributive } from '../analysis/mention-syntax';
import type { Mention } from '../analysis/recipe-analysis';
import { isRestricted } from '../conversion-context';
import type { LineDecision } from '../lines/line-decision';
import { isPluralName } from '../rules/inflect-noun';
import { getMentionText, leaveMention, type Resolution } from './resolution';
import { getFinalName } from './resolve-line';
import { findUnlistedSwap } from './resolve-unlisted';
import type { RewriteContext } from './rewrite-context';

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

/** Resolves a mention that may mean any of `decisions`, whose outcomes differ. */
export function resolveAmbiguous(
  mention: Mention,
  decisions: readonly LineDecision[],
  context: RewriteContext,
): Resolution {
  // "The oil", and a vegetarian's "the cheese", stay true whichever lines they mean.
  if (mention.match && !isRestricted(mention.match, context)) {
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
