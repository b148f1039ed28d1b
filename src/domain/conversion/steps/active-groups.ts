import type { Food } from '@domain/guide/guide-schema';

import type { Mention, Sentence } from '../analysis/recipe-analysis';
import { groupByKeys } from '../collections';
import { filterRestrictedTags } from '../conversion-context';
import type { LineDecision, Swap } from '../lines/line-decision';
import type { PhraseGroup } from '../rules/compile-patterns';
import type { Resolution } from './resolution';
import { findUnlistedSwap } from './resolve-unlisted';
import { isFoodSelected, listLinesWithFood, type RewriteContext } from './rewrite-context';

/** A phrase group with what it applies to in one recipe. */
export interface ActiveGroup {
  group: PhraseGroup;
  /** The replaced lines that the group is about. */
  decisions: LineDecision[];
  /** The group's food when it is restricted, for a step that implies it without a line. */
  unlistedFood: Food | null;
  /** True when a line of the group's kind is still cooked from raw, so its checks must stay. */
  hasRawFood: boolean;
  /** The notes that earlier steps got, shared by all groups. */
  addedNotes: Set<string>;
}

/** The swap that a group's rules are about in one sentence. */
export interface Subject {
  swap: Swap;
  decision: LineDecision | null;
  mentions: Mention[];
  /** True for an unlisted food that nothing replaces. `swap` then names the food itself. */
  isUnreplaced?: boolean;
}

export function listActiveGroups(context: RewriteContext): ActiveGroup[] {
  const allDecisions = [...context.decisionsByLine.values()];
  const swappedDecisions = allDecisions.filter(({ swap }) => swap);
  const keptIngredientIds = new Set(
    allDecisions
      .filter(({ line }) => line.state === 'unchanged' && line.remainingTags.length > 0)
      .map(({ source }) => source.ingredient?.id),
  );
  const addedNotes = new Set<string>();
  return context.rules.phraseGroups.flatMap((group) => {
    const { food } = group;
    const decisions = swappedDecisions.filter(({ source: { scan, ingredient } }) =>
      food
        ? ingredient?.id === food.ingredientId
        : scan.mainMatch && isFoodSelected(scan.mainMatch.food, group, context.index),
    );
    const isRestricted = filterRestrictedTags(food?.tags ?? [], context).length > 0;
    const isKept = keptIngredientIds.has(food?.ingredientId);
    const unlistedFood = isRestricted && !isKept && group.scope === 'recipe' ? food : null;
    const hasRawFood =
      !!group.isDoneness && decisions.length > 0 && listLinesWithFood(group, context).length > 0;
    return decisions.length > 0 || unlistedFood
      ? { group, decisions, unlistedFood, hasRawFood, addedNotes }
      : [];
  });
}

function isAtOrBefore(first: Sentence, second: Sentence): boolean {
  return (first.stepIndex - second.stepIndex || first.start - second.start) <= 0;
}

function isInScope(
  { source }: LineDecision,
  sentence: Sentence,
  scope: PhraseGroup['scope'],
): boolean {
  if (scope === 'recipe') return true;
  if (scope === 'step')
    return source.mentions.some((mention) => mention.sentence.stepIndex === sentence.stepIndex);
  const firstSentence = source.mentions[0]?.sentence;
  return !firstSentence || isAtOrBefore(firstSentence, sentence);
}

/** Puts first the line that the last step up to `sentence` names, which it is most likely about. */
function sortByLatestMention(decisions: LineDecision[], sentence: Sentence): LineDecision[] {
  const getStepIndex = ({ source }: LineDecision): number =>
    source.mentions.filter((mention) => isAtOrBefore(mention.sentence, sentence)).at(-1)?.sentence
      .stepIndex ?? -1;
  return decisions.sort((first, second) => getStepIndex(second) - getStepIndex(first));
}

/** Returns one subject for each replacement that the sentence names, or else for each in scope. */
export function listSubjects(
  { group, decisions, unlistedFood, hasRawFood }: ActiveGroup,
  sentence: Sentence,
  resolutions: readonly Resolution[],
  context: RewriteContext,
): Subject[] {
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
  const scopedDecisions = decisions.filter((item) => isInScope(item, sentence, group.scope));
  if (scopedDecisions.length > 0) {
    return sortByLatestMention(scopedDecisions, sentence).flatMap((decision) =>
      decision.swap ? { swap: decision.swap, decision, mentions: [] } : [],
    );
  }
  if (!unlistedFood) return [];
  const swap = findUnlistedSwap(unlistedFood, sentence, context);
  const ownName = { name: unlistedFood.id, option: null, unsuitableReason: null };
  return [{ swap: swap ?? ownName, decision: null, mentions: [], isUnreplaced: !swap }];
}
