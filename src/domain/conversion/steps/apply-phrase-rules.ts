import type { Food } from '@domain/guide/guide-schema';

import type { Mention, Sentence } from '../analysis/recipe-analysis';
import { filterRestrictedTags } from '../conversion-context';
import type { LineDecision, Swap } from '../lines/line-decision';
import { MENTION_MASK, type PhraseGroup, type PhraseRule } from '../rules/compile-patterns';
import { isPluralName } from '../rules/inflect-noun';
import { hasCommonPhrase } from '../rules/phrase-list';
import { matchCapitalization } from './agree-grammar';
import type { Resolution } from './resolution';
import { findUnlistedSwap } from './resolve-unlisted';
import { isFoodSelected, listLinesWithFood, type RewriteContext } from './rewrite-context';
import {
  addEdit,
  fillTemplate,
  formatFlag,
  isEdited,
  type StepChanges,
  type TextRange,
} from './step-changes';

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

interface Subject {
  swap: Swap;
  decision: LineDecision | null;
  mentions: Mention[];
}

const MASKED_MENTION = new RegExp(`${MENTION_MASK}+`, 'g');
const DONENESS_FLAG =
  'This describes the original ingredient. Cook the {replacement} until done, and keep the checks for any meat or fish.';

export function listActiveGroups(context: RewriteContext): ActiveGroup[] {
  const allDecisions = [...context.decisionsByLine.values()];
  const swappedDecisions = allDecisions.filter(({ swap }) => swap);
  const keptIngredientIds = new Set(
    allDecisions
      .filter(({ line }) => line.state === 'unchanged' && line.remainingTags.length > 0)
      .map(({ source }) => source.ingredient?.id),
  );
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
      ? { group, decisions, unlistedFood, hasRawFood }
      : [];
  });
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
  if (!firstSentence || firstSentence.stepIndex < sentence.stepIndex) return true;
  return firstSentence.stepIndex === sentence.stepIndex && firstSentence.start <= sentence.start;
}

function findSubject(
  { group, decisions, unlistedFood, hasRawFood }: ActiveGroup,
  sentence: Sentence,
  resolutions: readonly Resolution[],
  context: RewriteContext,
): Subject | null {
  const subjects = resolutions
    .filter((resolution) => resolution.kind === 'swap')
    .filter(({ decision, swap }) =>
      decision
        ? decisions.includes(decision)
        : unlistedFood !== null && swap.option?.ingredientId === unlistedFood.ingredientId,
    );
  const [subject] = subjects;
  if (subject) {
    const sameSubjects = subjects.filter(({ swap }) => swap.name === subject.swap.name);
    return { ...subject, mentions: sameSubjects.map(({ mention }) => mention) };
  }
  if (group.scope === 'sentence' || hasRawFood) return null;
  const decision = decisions.find((item) => isInScope(item, sentence, group.scope)) ?? null;
  const swap =
    decision?.swap ?? (unlistedFood && findUnlistedSwap(unlistedFood, sentence, context));
  return swap ? { swap, decision, mentions: [] } : null;
}

function maskMentions(sentence: Sentence, mentions: readonly Mention[]): string {
  let text = '';
  let offset = sentence.start;
  for (const { start, end } of mentions) {
    text += sentence.stepText.slice(offset, start) + MENTION_MASK.repeat(end - start);
    offset = end;
  }
  return text + sentence.stepText.slice(offset, sentence.end);
}

function isRuleApplicable(
  rule: PhraseRule,
  sentence: Sentence,
  { swap, decision }: Subject,
): boolean {
  return (
    hasCommonPhrase(rule.keywords, sentence.phrases) &&
    (rule.roles?.includes(decision?.role?.id ?? '') ?? true) &&
    (rule.replacement?.test(swap.name) ?? true)
  );
}

function expandRewrite(template: string, match: RegExpMatchArray, { name }: Swap): string {
  const values = new Map([
    ['replacement', name],
    ['is', isPluralName(name) ? 'are' : 'is'],
    ...match.map((group, groupNumber) => [String(groupNumber), group ?? ''] as const),
  ]);
  return fillTemplate(template, values).replace(MASKED_MENTION, () => name);
}

/**
 * Rewrites or flags the wording that belongs to a replaced food: "butter the pan", "no longer
 * pink".
 */
export function applyPhraseRules(
  activeGroup: ActiveGroup,
  { sentence, resolutions }: { sentence: Sentence; resolutions: readonly Resolution[] },
  changes: StepChanges,
  context: RewriteContext,
): void {
  if (!hasCommonPhrase(activeGroup.group.keywords, sentence.phrases)) return;
  const subject = findSubject(activeGroup, sentence, resolutions, context);
  if (!subject) return;
  const maskedText = maskMentions(sentence, subject.mentions);
  // A rewrite that took in another food would keep that food from being replaced or flagged.
  const hidesOtherFood = ({ start, end }: TextRange): boolean =>
    resolutions.some((item) => {
      const { mention } = item;
      const needsAction = item.kind !== 'leave' || item.flag !== null;
      return (
        needsAction &&
        mention.start < end &&
        start < mention.end &&
        !subject.mentions.includes(mention)
      );
    });
  for (const rule of activeGroup.group.rules) {
    if (!isRuleApplicable(rule, sentence, subject)) continue;
    for (const match of maskedText.matchAll(rule.pattern)) {
      const start = sentence.start + match.index;
      const range = { start, end: start + match[0].length };
      if (isEdited(changes, range) || (rule.rewrite !== null && hidesOtherFood(range))) continue;
      const flag = activeGroup.hasRawFood ? DONENESS_FLAG : rule.flag;
      if (flag) changes.flags.push(formatFlag(flag, subject.swap.name));
      if (rule.rewrite === null || activeGroup.hasRawFood) continue;
      const text = expandRewrite(rule.rewrite, match, subject.swap);
      addEdit(changes, { ...range, text: matchCapitalization(text, sentence, start) });
      if (!subject.decision && text.includes(subject.swap.name)) {
        changes.possibleTags.push(...(subject.swap.option?.possibleTags ?? []));
      }
    }
  }
}
