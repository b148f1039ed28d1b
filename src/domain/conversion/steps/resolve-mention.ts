import { getRangeKey } from '@domain/guide/scan-context';

import { isDefinite } from '../analysis/classify-match';
import { isMixtureName, isPhraseEnd } from '../analysis/mention-syntax';
import type { Mention } from '../analysis/recipe-analysis';
import { getKeyBefore } from '../analysis/split-sentences';
import { filterRestrictedTags } from '../conversion-context';
import type { LineDecision } from '../lines/line-decision';
import { narrowDecisions } from './narrow-decisions';
import { leaveMention, type Resolution } from './resolution';
import { resolveAmbiguous } from './resolve-ambiguous';
import { resolveLine } from './resolve-line';
import { resolveUnlisted } from './resolve-unlisted';
import type { RewriteContext } from './rewrite-context';

function hasOneOutcome(decisions: readonly LineDecision[]): boolean {
  const outcomes = decisions.map(({ swap, line }) => swap?.name ?? line.state);
  return outcomes.every((outcome) => outcome === outcomes[0]);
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
    const { lookup, productKeys, headingKeys } = analysis.scope;
    const hasSourceLines = !!mention.match?.tags.every((tag) => lookup.tags.has(tag));
    const isKnown = headingKeys.has(key) || isDefinite(sentence, flavor.startIndex);
    return productKeys.has(key) || (hasSourceLines && isKnown);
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
  const [firstCandidate] = candidates;
  if (!firstCandidate)
    return resolveSecondChoice(mention, context) ?? resolveUnlisted(mention, context);
  if (hasOneOutcome(candidates)) return resolveLine(mention, firstCandidate, context);
  // A guess could give the swap of one line to a step that uses a line in review.
  const reviewDecision = candidates.find(({ line }) => line.state === 'review');
  if (reviewDecision) return resolveLine(mention, reviewDecision, context);
  const decisions =
    mention.extent === 'all' ? candidates : narrowDecisions(candidates, mention, context);
  return decisions[0] && hasOneOutcome(decisions)
    ? resolveLine(mention, decisions[0], context)
    : resolveAmbiguous(mention, decisions, context);
}
