import { listMatches } from '@domain/text/list-matches';

import type { Mention, Sentence } from '../analysis/recipe-analysis';
import { getOrCreate } from '../collections';
import { MENTION_MASK, type PhraseGroup, type PhraseRule } from '../rules/compile-patterns';
import { listKeywordRules } from '../rules/list-keyword-rules';
import {
  findActiveGroup,
  listSubjects,
  type PhraseState,
  type ResolvedSentence,
} from './active-groups';
import { applyRuleMatch, type RuleTarget } from './apply-rule-match';
import type { RewriteContext } from './rewrite-context';
import type { StepChanges } from './step-changes';

function maskMentions(sentence: Sentence, mentions: readonly Mention[]): string {
  let text = '';
  let offset = sentence.start;
  for (const { start, end } of mentions) {
    text += sentence.stepText.slice(offset, start) + MENTION_MASK.repeat(end - start);
    offset = end;
  }
  return text + sentence.stepText.slice(offset, sentence.end);
}

function needsReplacement({ rewrite, remove, note, flag }: PhraseRule): boolean {
  return rewrite !== null || remove !== null || `${note} ${flag}`.includes('{replacement}');
}

function isRuleApplicable(rule: PhraseRule, { subject }: RuleTarget): boolean {
  return (
    (rule.roles?.includes(subject.decision?.role?.id ?? '') ?? true) &&
    (rule.replacement?.test(subject.swap.name) ?? true) &&
    !(subject.isUnreplaced && needsReplacement(rule))
  );
}

function isExcluded(
  { unless, unlessNearby }: PhraseRule,
  { maskedText, sentence }: RuleTarget,
  { analysis }: RewriteContext,
): boolean {
  if (unless?.test(maskedText)) return true;
  const previousText = analysis.steps[sentence.stepIndex - 1]?.step.text ?? '';
  return unlessNearby?.test(`${previousText} ${sentence.stepText}`) ?? false;
}

function listTargets(
  group: PhraseGroup,
  resolvedSentence: ResolvedSentence,
  state: PhraseState,
  context: RewriteContext,
): RuleTarget[] {
  const activeGroup = findActiveGroup(group, state, context);
  if (!activeGroup) return [];
  const { sentence, resolutions } = resolvedSentence;
  return listSubjects(activeGroup, resolvedSentence, state, context).map((subject) => {
    const maskedText = maskMentions(sentence, subject.mentions);
    return { sentence, resolutions, activeGroup, state, subject, maskedText };
  });
}

function applyRule(
  rule: PhraseRule,
  targets: readonly RuleTarget[],
  changes: StepChanges,
  context: RewriteContext,
): void {
  for (const target of targets) {
    if (!isRuleApplicable(rule, target)) continue;
    const matches = listMatches(target.maskedText, rule.pattern);
    if (matches.length === 0 || isExcluded(rule, target, context)) continue;
    for (const match of matches) applyRuleMatch({ rule, match }, target, changes, context);
    // One flag or note for a sentence is enough.
    if (rule.flag ?? rule.note) return;
  }
}

/**
 * Rewrites or flags the wording that belongs to a replaced food: "butter the pan", "no longer
 * pink".
 */
export function applyPhraseRules(
  resolvedSentence: ResolvedSentence,
  state: PhraseState,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { mentions, phrases, stepIndex } = resolvedSentence.sentence;
  for (const { lines } of mentions)
    lines.forEach((line) => state.latestStepIndexes.set(line, stepIndex));
  const targetsByGroup = new Map<PhraseGroup, RuleTarget[]>();
  for (const { rule, group } of listKeywordRules(phrases, context.index)) {
    const targets = getOrCreate(targetsByGroup, group, () =>
      listTargets(group, resolvedSentence, state, context),
    );
    applyRule(rule, targets, changes, context);
  }
}
