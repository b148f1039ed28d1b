import type { Tag } from '@domain/diet/tags';
import type { FoodMatch } from '@domain/guide/find-foods';
import type { Food } from '@domain/guide/guide-schema';
import { getPhraseKey } from '@domain/guide/tokenize';
import { formatList } from '@domain/text/format-text';

import { findDeterminerIndex, isAttributive, isSubject } from '../analysis/find-usage';
import { inferSentenceRole } from '../analysis/infer-role';
import type { Mention, Sentence } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import { filterRestrictedTags } from '../conversion-context';
import { createOptionSwap, type LineDecision, type Swap } from '../lines/line-decision';
import { selectOption } from '../lines/select-option';
import { isFunctionWord } from '../rules/function-words';
import { isPluralName } from '../rules/inflect-noun';
import type { RewriteContext } from './rewrite-context';

/** What the directions must do about one mention. */
export type Resolution = { mention: Mention } & (
  | { kind: 'swap'; swap: Swap; decision: LineDecision | null }
  | { kind: 'omit'; tags: Tag[]; flag: string }
  | { kind: 'leave'; tags: Tag[]; flag: string | null }
);

const MAX_NAME_LENGTH = 30;

export type SwapResolution = Resolution & { kind: 'swap' };

export function getMentionText({ sentence, start, end }: Mention): string {
  return sentence.stepText.slice(start, end).toLowerCase();
}

export function formatRemainingFlag(name: string, tags: readonly Tag[]): string {
  const isSelfEvident = tags.every((tag) =>
    getPhraseKey(name).split(' ').includes(getPhraseKey(tag)),
  );
  const verb = isPluralName(name) ? 'contain' : 'contains';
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
  const roles = context.index.guide.conversion.roleSets[ingredient.roleSet ?? '']?.roles ?? [];
  const sentenceRole = inferSentenceRole(ingredient.roleSet, sentence, context.analysis);
  // Without a role, "top with an egg" may mean a use that has no substitute.
  const canLackSubstitute = roles.some((item) => item.noSubstituteReason);
  if (canLackSubstitute && (!sentenceRole || sentenceRole.noSubstituteReason)) return null;
  const role = (!canLackSubstitute && roles.find((item) => item.isAuxiliary)) || sentenceRole;
  const options = ingredient.options.filter(
    ({ components, convertible, stepRules }) =>
      components.length === 1 && convertible && stepRules.every((rule) => !rule.addPrepStep),
  );
  const portion = { amounts: [], food, name: food.id };
  const requirements = { ingredient: { ...ingredient, options }, portion, role, techniques: [] };
  const selected = selectOption(requirements, context);
  return selected?.unsuitableReason === null ? createOptionSwap(selected.option, null) : null;
}

function resolveUnlisted(mention: Mention, match: FoodMatch, context: RewriteContext): Resolution {
  const tags = filterRestrictedTags(match.tags, context);
  if (tags.length === 0) return { mention, kind: 'leave', tags, flag: null };
  // A word in an unfamiliar position may not be the food at all, so the cook decides.
  const nextKey = getAdjoiningKey(mention.sentence, mention.endIndex);
  const isPhraseEnd =
    nextKey === '' ||
    isFunctionWord(nextKey) ||
    context.rules.verbs.has(nextKey) ||
    isAttributive(mention, context.rules);
  const swap = isPhraseEnd && findUnlistedSwap(match.food, mention.sentence, context);
  return swap
    ? { mention, kind: 'swap', swap, decision: null }
    : { mention, kind: 'leave', tags, flag: formatRemainingFlag(getMentionText(mention), tags) };
}

function isAuthorAlternative({ source, swap }: LineDecision): boolean {
  return !swap?.option && source.scan.alternatives.some(({ name }) => name === swap?.name);
}

/** True for "the oil" of "butter or oil", for "the ramen broth", and for a step that already says "vegan butter". */
function isOtherFood(
  { match, sentence, startIndex }: Mention,
  decision: LineDecision,
  context: RewriteContext,
): boolean {
  const { scan } = decision.source;
  if (!match || filterRestrictedTags(match.tags, context).length > 0) return false;
  return (
    filterRestrictedTags(match.food.tags, context).length > 0 ||
    (context.analysis.scope.headingKeys.has(getKeyBefore(sentence, startIndex)) &&
      !isFunctionWord(getKeyBefore(sentence, startIndex))) ||
    scan.matches.some(
      (other) => other.food === match.food && other.food !== scan.mainMatch?.food,
    ) ||
    isAuthorAlternative(decision)
  );
}

/** True for "if using bison" when the line offers beef or bison and neither is used. */
function isUnusedAlternative(mention: Mention, decision: LineDecision): boolean {
  const { scan, mentions } = decision.source;
  const food = mention.match?.food;
  const isGeneric = scan.mainMatch?.food.genericTerms?.includes(food?.id ?? '');
  if (isGeneric || !scan.alternatives.some(({ match }) => match.food === food)) return false;
  const isConditional = getKeyBefore(mention.sentence, findDeterminerIndex(mention)) === 'using';
  if (food === scan.mainMatch?.food) return isConditional && isAuthorAlternative(decision);
  return isConditional || mentions.some((other) => other.match?.food !== food);
}

function resolveLine(
  mention: Mention,
  decision: LineDecision,
  context: RewriteContext,
): Resolution {
  const { line, swap, source } = decision;
  if (isOtherFood(mention, decision, context))
    return { mention, kind: 'leave', tags: [], flag: null };
  if (swap && isUnusedAlternative(mention, decision)) {
    const flag = `Skip the part about ${getMentionText(mention)}: you are using ${swap.name}.`;
    return { mention, kind: 'omit', tags: [], flag };
  }
  if (swap && mention.extent === 'part') {
    const flag = `This step uses only the ${getMentionText(mention)}, and the ${swap.name} cannot be split that way. Decide how much of it belongs here.`;
    return { mention, kind: 'leave', tags: mention.match?.tags ?? [], flag };
  }
  if (swap) return { mention, kind: 'swap', swap, decision };
  if (line.state === 'replaced') {
    const flag = `You left out the ${getMentionText(mention)}. Edit this step to match.`;
    return { mention, kind: 'omit', tags: source.scan.matches.flatMap(({ tags }) => tags), flag };
  }
  const flag =
    line.state === 'review'
      ? formatRemainingFlag(getFinalName(decision), line.remainingTags)
      : null;
  return { mention, kind: 'leave', tags: line.remainingTags, flag };
}

function getFinalName({ swap, line, source: { scan } }: LineDecision): string {
  const match =
    scan.matches.find(({ tags }) => tags.some((tag) => line.remainingTags.includes(tag))) ??
    scan.mainMatch;
  const ownName =
    match && (scan.mainMatch || line.name.length > MAX_NAME_LENGTH)
      ? line.raw.slice(match.start, match.end)
      : line.name;
  return swap?.name ?? ownName.toLowerCase();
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
  const isClear = hasOneOutcome(allDecisions) || mention.extent === 'all';
  const decisions = isClear ? allDecisions : filterByRole(allDecisions, mention, context);
  const decision = decisions.find(({ line }) => line.remainingTags.length > 0) ?? decisions[0];
  // "The oil" and "the spices" stay true whichever of several lines they mean.
  const isNeutral =
    !hasOneOutcome(decisions) &&
    mention.match?.tags.length === 0 &&
    decision?.line.state !== 'review';
  if (!decision || isNeutral) {
    return mention.match
      ? resolveUnlisted(mention, mention.match, context)
      : { mention, kind: 'leave', tags: [], flag: null };
  }
  if (hasOneOutcome(decisions) || decision.line.state === 'review') {
    return resolveLine(mention, decision, context);
  }
  const usedDecisions = decisions.filter(({ swap, line }) => swap || line.state !== 'replaced');
  const names = [...new Set(usedDecisions.map(getFinalName))];
  if (mention.extent === 'all' || isPluralName(getMentionText(mention))) {
    const swap = { name: formatList(names), option: null, unsuitableReason: null };
    return { mention, kind: 'swap', swap, decision: null };
  }
  // "Until the cheese melts" only describes what earlier steps added.
  const isDescriptive = isSubject(mention) || isAttributive(mention, context.rules);
  const swap =
    isDescriptive && mention.match && decisions.every((item) => item.swap)
      ? findUnlistedSwap(mention.match.food, mention.sentence, context)
      : null;
  if (swap) return { mention, kind: 'swap', swap: { ...swap, option: null }, decision: null };
  const flag = `“${getMentionText(mention)}” fits more than one ingredient. Use the ${formatList(names, 'or')}, whichever belongs here.`;
  return { mention, kind: 'leave', tags: decision.line.remainingTags, flag };
}
