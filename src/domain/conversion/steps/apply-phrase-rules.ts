import type { Mention, Sentence } from '../analysis/recipe-analysis';
import { MENTION_MASK, type PhraseRule } from '../rules/compile-patterns';
import { listMatches } from '../rules/list-matches';
import { hasCommonPhrase } from '../rules/phrase-list';
import { listSubjects, type ActiveGroup } from './active-groups';
import { applyRuleMatch, type RuleTarget } from './apply-rule-match';
import type { Resolution } from './resolution';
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
  const { group } = activeGroup;
  if (!hasCommonPhrase(group.keywords, sentence.phrases)) return;
  const targets = listSubjects(activeGroup, sentence, resolutions, context).map((subject) => {
    const maskedText = maskMentions(sentence, subject.mentions);
    return { activeGroup, sentence, resolutions, subject, maskedText };
  });
  if (targets.length === 0) return;
  for (const rule of group.rules) {
    if (!hasCommonPhrase(rule.keywords, sentence.phrases)) continue;
    for (const target of targets.filter((item) => isRuleApplicable(rule, item))) {
      const matches = listMatches(target.maskedText, rule.pattern);
      if (matches.length === 0 || rule.unless?.test(target.maskedText)) continue;
      for (const match of matches) applyRuleMatch({ rule, match }, target, changes, context);
      // One flag or note for a sentence is enough.
      if (rule.flag ?? rule.note) break;
    }
  }
}
