import type { Food } from '@domain/guide/guide-schema';

import type { AnalyzedLine, Mention, Sentence } from '../analysis/recipe-analysis';
import { groupByKeys } from '../collections';
import { filterRestrictedTags } from '../conversion-context';
import type { LineDecision, Swap } from '../lines/line-decision';
import type { PhraseGroup } from '../rules/compile-patterns';
import {
  hasOriginalTags,
  isFoodSelected,
  listLinesWithFood,
  isRawFoodMentioned,
} from './remaining-foods';
import type { Resolution } from './resolution';
import { findUnlistedSwap } from './resolve-unlisted';
import type { RewriteContext } from './rewrite-context';

/** A phrase group with what it applies to in one recipe. */
export interface ActiveGroup {
  group: PhraseGroup;
  /** The replaced lines that the group is about. */
  decisions: LineDecision[];
  /** The group's food when it is restricted, for a step that implies it without a line. */
  unlistedFood: Food | null;
  /** True when a line of the group's kind is still cooked from raw, so its checks must stay. */
  hasRawFood: boolean;
}

/** What the phrase rules keep from one sentence of a recipe to the next. */
export interface PhraseState {
  /** Filled on demand. Null for a group that concerns nothing in the recipe. */
  activeGroups: Map<PhraseGroup, ActiveGroup | null>;
  /** The index of the last step so far that names each line. */
  latestStepIndexes: Map<AnalyzedLine, number>;
  addedNotes: Set<string>;
}

export interface ResolvedSentence {
  sentence: Sentence;
  resolutions: readonly Resolution[];
}

/** The swap that a group's rules are about in one sentence. */
export interface Subject {
  swap: Swap;
  decision: LineDecision | null;
  mentions: Mention[];
  /** True for an unlisted food that nothing replaces. `swap` then names the food itself. */
  isUnreplaced?: boolean;
}

export function createPhraseState(): PhraseState {
  return { activeGroups: new Map(), latestStepIndexes: new Map(), addedNotes: new Set() };
}

function findUnlistedFood({ food, scope }: PhraseGroup, context: RewriteContext): Food | null {
  if (!food || scope !== 'recipe' || filterRestrictedTags(food.tags, context).length === 0)
    return null;
  const isKept = [...context.decisionsByLine.values()].some(
    ({ line, source }) =>
      line.state === 'unchanged' &&
      line.remainingTags.length > 0 &&
      source.ingredient?.id === food.ingredientId,
  );
  return isKept ? null : food;
}

function activateGroup(group: PhraseGroup, context: RewriteContext): ActiveGroup | null {
  const { food } = group;
  const isSelected = ({ scan, ingredient }: AnalyzedLine): boolean =>
    food
      ? ingredient?.id === food.ingredientId
      : !!scan.mainMatch && isFoodSelected(scan.mainMatch.food, group, context.index);
  // A replacement of the original's kind is handled like it, but may be done at another point.
  const decisions = [...context.decisionsByLine.values()]
    .filter(({ swap, source }) => swap && isSelected(source))
    .filter((decision) => !!group.isDoneness || !hasOriginalTags(decision, context.index));
  const unlistedFood = findUnlistedFood(group, context);
  if (decisions.length === 0 && !unlistedFood) return null;
  const hasRawFood =
    !!group.isDoneness &&
    decisions.length > 0 &&
    listLinesWithFood(group.guardedFoods ?? group, context).length > 0;
  return { group, decisions, unlistedFood, hasRawFood };
}

export function findActiveGroup(
  group: PhraseGroup,
  { activeGroups }: PhraseState,
  context: RewriteContext,
): ActiveGroup | null {
  if (!activeGroups.has(group)) activeGroups.set(group, activateGroup(group, context));
  return activeGroups.get(group) ?? null;
}

function isInScope(
  line: AnalyzedLine,
  sentence: Sentence,
  scope: PhraseGroup['scope'],
  state: PhraseState,
): boolean {
  if (scope === 'step')
    return line.mentions.some((mention) => mention.sentence.stepIndex === sentence.stepIndex);
  return scope === 'recipe' || line.mentions.length === 0 || state.latestStepIndexes.has(line);
}

/**
 * Lists one line in scope for each replacement and role. The line of the latest step comes first,
 * because the sentence is most likely about it.
 */
function listScopedSubjects(
  { group, decisions }: ActiveGroup,
  sentence: Sentence,
  state: PhraseState,
): Subject[] {
  const getStepIndex = ({ source }: LineDecision): number =>
    state.latestStepIndexes.get(source) ?? -1;
  const scopedDecisions = decisions
    .filter(({ source }) => isInScope(source, sentence, group.scope, state))
    .sort((first, second) => getStepIndex(second) - getStepIndex(first));
  const decisionsByUse = groupByKeys(scopedDecisions, ({ swap, role }) => [
    `${swap?.name}:${role?.id}`,
  ]);
  return [...decisionsByUse.values()].flatMap(([decision]) =>
    decision?.swap ? { swap: decision.swap, decision, mentions: [] } : [],
  );
}

/** Returns one subject for each replacement that the sentence names, or else for each in scope. */
export function listSubjects(
  activeGroup: ActiveGroup,
  { sentence, resolutions }: ResolvedSentence,
  state: PhraseState,
  context: RewriteContext,
): Subject[] {
  const { group, decisions, unlistedFood, hasRawFood } = activeGroup;
  const swaps = resolutions
    .filter((resolution) => resolution.kind === 'swap')
    .filter(({ decision, swap }) =>
      decision
        ? decisions.includes(decision)
        : unlistedFood !== null && swap.option?.ingredientId === unlistedFood.ingredientId,
    );
  if (swaps.length > 0) {
    return [...groupByKeys(swaps, ({ swap }) => [swap.name]).values()].flatMap((items) =>
      items[0] ? { ...items[0], mentions: items.map(({ mention }) => mention) } : [],
    );
  }
  if (group.scope === 'sentence' || hasRawFood) return [];
  if (group.sharedCheck && isRawFoodMentioned(sentence, context)) return [];
  const scopedSubjects = listScopedSubjects(activeGroup, sentence, state);
  if (scopedSubjects.length > 0 || !unlistedFood) return scopedSubjects;
  const swap = findUnlistedSwap(unlistedFood, sentence, context);
  const ownName = { name: unlistedFood.id, option: null, unsuitableReason: null };
  return [{ swap: swap ?? ownName, decision: null, mentions: [], isUnreplaced: !swap }];
}
