import type { Tag } from '@domain/diet/tags';
import type { FoodMatch } from '@domain/guide/find-foods';
import type { Food } from '@domain/guide/guide-schema';
import { formatList } from '@domain/text/format-text';

import { inferSentenceRole } from '../analysis/infer-role';
import type { Mention, Sentence } from '../analysis/recipe-analysis';
import { filterRestrictedTags } from '../conversion-context';
import { createOptionSwap, type LineDecision, type Swap } from '../lines/line-decision';
import { selectOption } from '../lines/select-option';
import type { RewriteContext } from './rewrite-context';

/** What the directions must do about one mention. */
export type Resolution = { mention: Mention } & (
  | { kind: 'swap'; swap: Swap; decision: LineDecision | null }
  | { kind: 'omit'; tags: Tag[] }
  | { kind: 'leave'; tags: Tag[]; flag: string | null }
);

export function getMentionText({ sentence, start, end }: Mention): string {
  return sentence.stepText.slice(start, end).toLowerCase();
}

export function formatRemainingFlag(mention: Mention, tags: readonly Tag[]): string {
  const name = getMentionText(mention);
  const isSelfEvident = tags.length === 0 || (tags.length === 1 && tags[0]?.startsWith(name));
  const verb = /[^su]s$/.test(name) ? 'contain' : 'contains';
  return `Still uses ${name}${isSelfEvident ? '' : `, which ${verb} ${formatList(tags)}`}.`;
}

/** Finds a swap for a food that no line lists. It has to be one food that is ready to use. */
export function findUnlistedSwap(
  food: Food,
  sentence: Sentence,
  context: RewriteContext,
): Swap | null {
  const ingredient = context.index.ingredientsById.get(food.ingredientId ?? '');
  if (!ingredient) return null;
  const role = inferSentenceRole(ingredient.roleSet, sentence, context.analysis);
  const roleSet = context.index.guide.conversion.roleSets[ingredient.roleSet ?? ''];
  // Without a role, "top with an egg" may mean a use that has no substitute.
  if ((role ? [role] : roleSet?.roles)?.some((item) => item.noSubstituteReason)) return null;
  const options = ingredient.options.filter(
    ({ components, convertible, stepRules }) =>
      components.length === 1 && convertible && stepRules.every((rule) => !rule.addPrepStep),
  );
  const portion = { amounts: [], food };
  const requirements = { ingredient: { ...ingredient, options }, portion, role, techniques: [] };
  const selected = selectOption(requirements, context);
  return selected?.unsuitableReason === null ? createOptionSwap(selected.option, null) : null;
}

function resolveUnlisted(mention: Mention, match: FoodMatch, context: RewriteContext): Resolution {
  const tags = filterRestrictedTags(match.tags, context);
  if (tags.length === 0) return { mention, kind: 'leave', tags, flag: null };
  const swap = findUnlistedSwap(match.food, mention.sentence, context);
  return swap
    ? { mention, kind: 'swap', swap, decision: null }
    : { mention, kind: 'leave', tags, flag: formatRemainingFlag(mention, tags) };
}

/** True for "the oil" of "butter or oil", and for a step that already says "vegan butter". */
function isOtherFood({ match }: Mention, decision: LineDecision, context: RewriteContext): boolean {
  const { scan } = decision.source;
  if (!match || filterRestrictedTags(match.tags, context).length > 0) return false;
  return (
    filterRestrictedTags(match.food.tags, context).length > 0 ||
    scan.matches.some(
      (other) => other.food === match.food && other.food !== scan.mainMatch?.food,
    ) ||
    scan.alternatives.some(({ name }) => name === decision.swap?.name)
  );
}

function resolveLine(
  mention: Mention,
  decision: LineDecision,
  context: RewriteContext,
): Resolution {
  const { line, swap, source } = decision;
  if (isOtherFood(mention, decision, context))
    return { mention, kind: 'leave', tags: [], flag: null };
  if (swap) return { mention, kind: 'swap', swap, decision };
  if (line.state === 'replaced') {
    return { mention, kind: 'omit', tags: source.scan.matches.flatMap((match) => match.tags) };
  }
  const flag = line.state === 'review' ? formatRemainingFlag(mention, line.remainingTags) : null;
  return { mention, kind: 'leave', tags: line.remainingTags, flag };
}

function getFinalName({ swap, line, source: { scan } }: LineDecision): string {
  const ownName = scan.mainMatch
    ? line.raw.slice(scan.mainMatch.start, scan.mainMatch.end)
    : line.name;
  return swap?.name ?? ownName;
}

/** Of lines with different swaps, keeps those whose role is the one that the sentence shows. */
function filterByRole(
  decisions: readonly LineDecision[],
  { sentence }: Mention,
  { analysis }: RewriteContext,
): readonly LineDecision[] {
  const matchingDecisions = decisions.filter(
    ({ role, source }) =>
      role !== null && role === inferSentenceRole(source.ingredient?.roleSet, sentence, analysis),
  );
  const mainDecisions = decisions.filter(({ role }) => !role?.isAuxiliary);
  return [matchingDecisions, mainDecisions].find((list) => list.length > 0) ?? decisions;
}

function hasOneOutcome(decisions: readonly LineDecision[]): boolean {
  return new Set(decisions.map(({ swap, line }) => swap?.name ?? line.state)).size === 1;
}

export function resolveMention(mention: Mention, context: RewriteContext): Resolution {
  const allDecisions = mention.lines.flatMap((line) => context.decisionsByLine.get(line) ?? []);
  const isClear = hasOneOutcome(allDecisions) || mention.isCollective;
  const decisions = isClear ? allDecisions : filterByRole(allDecisions, mention, context);
  const decision = decisions.find(({ line }) => line.remainingTags.length > 0) ?? decisions[0];
  if (!decision) {
    return mention.match
      ? resolveUnlisted(mention, mention.match, context)
      : { mention, kind: 'leave', tags: [], flag: null };
  }
  if (hasOneOutcome(decisions) || decision.line.state === 'review') {
    return resolveLine(mention, decision, context);
  }
  const usedDecisions = decisions.filter(({ swap, line }) => swap || line.state !== 'replaced');
  const names = [...new Set(usedDecisions.map(getFinalName))];
  if (mention.isCollective) {
    const swap = { name: formatList(names), option: null, unsuitableReason: null };
    return { mention, kind: 'swap', swap, decision: null };
  }
  const flag = `“${getMentionText(mention)}” fits more than one ingredient. Use the ${formatList(names, 'or')}, whichever belongs here.`;
  return { mention, kind: 'leave', tags: decision.line.remainingTags, flag };
}
