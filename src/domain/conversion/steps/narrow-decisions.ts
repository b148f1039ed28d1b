import { inferExplicitRole, inferSentenceRole } from '../analysis/infer-role';
import { isDescriptive } from '../analysis/mention-syntax';
import { listCertainLines } from '../analysis/narrow-mentions';
import type { Mention } from '../analysis/recipe-analysis';
import { narrowCandidates } from '../collections';
import type { LineDecision } from '../lines/line-decision';
import type { RewriteContext } from './rewrite-context';

/** When as many steps add a food as there are lines of it, they take the lines in turn. */
function findByOrder(
  decisions: readonly LineDecision[],
  { sentence }: Mention,
  { rules }: RewriteContext,
): LineDecision | undefined {
  const additions = decisions
    .flatMap(({ source }) => source.mentions)
    .filter((mention) => !isDescriptive(mention, rules));
  const stepIndexes = [...new Set(additions.map((mention) => mention.sentence.stepIndex))];
  if (stepIndexes.length !== decisions.length) return undefined;
  return decisions[stepIndexes.filter((stepIndex) => stepIndex <= sentence.stepIndex).length - 1];
}

/** A list without headings still keeps together the lines that one step uses. */
function findByProximity(
  decisions: readonly LineDecision[],
  { sentence }: Mention,
  { analysis: { lines, steps } }: RewriteContext,
): LineDecision | undefined {
  const stepMentions = steps[sentence.stepIndex]?.sentences.flatMap(({ mentions }) => mentions);
  const neighbors = [sentence.mentions, stepMentions ?? []]
    .map(listCertainLines)
    .find((certainLines) => certainLines.length > 0);
  if (!neighbors) return undefined;
  const neighborIndexes = neighbors.map((line) => lines.indexOf(line));
  const distances = decisions.map(({ source }) => {
    const lineIndex = lines.indexOf(source);
    return neighborIndexes.reduce((sum, index) => sum + Math.abs(index - lineIndex), 0);
  });
  return decisions[distances.indexOf(Math.min(...distances))];
}

/** Of lines with different outcomes, keeps those that the mention's sentence and step point to. */
export function narrowDecisions(
  decisions: LineDecision[],
  mention: Mention,
  context: RewriteContext,
): LineDecision[] {
  const { analysis } = context;
  const { sentence } = mention;
  const roleSet = decisions.find(({ role }) => role)?.source.ingredient?.roleSet;
  const explicitRole = inferExplicitRole(roleSet, sentence, analysis);
  const sentenceRole = inferSentenceRole(roleSet, sentence, analysis);
  const defaultRole = inferSentenceRole(roleSet, { ...sentence, phrases: new Set() }, analysis);
  // A line without a role may be meant whatever the sentence shows.
  const hasRoles = decisions.every(({ role }) => role !== null);
  const isOneFood = new Set(decisions.map(({ source }) => source.ingredient)).size === 1;
  const orderedDecision = isOneFood && findByOrder(decisions, mention, context);
  const remaining = narrowCandidates(decisions, [
    ({ role }) => hasRoles && role === explicitRole,
    (decision) => decision === orderedDecision,
    ({ role }) => hasRoles && role === sentenceRole && role !== defaultRole,
    ({ role }) => !role?.isAuxiliary,
  ]);
  const nearestDecision = isOneFood && findByProximity(remaining, mention, context);
  return nearestDecision ? [nearestDecision] : remaining;
}
