import { isNumberToken } from '@domain/guide/tokenize';

import type { Mention, Sentence } from '../analysis/recipe-analysis';
import type { Swap } from '../lines/line-decision';
import { MENTION_MASK, type PhraseRule } from '../rules/compile-patterns';
import { isFunctionWord } from '../rules/function-words';
import { isPluralName } from '../rules/inflect-noun';
import { hasCommonPhrase } from '../rules/phrase-list';
import { findSubject, type ActiveGroup, type Subject } from './active-groups';
import { matchCapitalization } from './agree-grammar';
import type { Resolution } from './resolution';
import { listUnlistedCautionTags } from './resolve-unlisted';
import type { RewriteContext } from './rewrite-context';
import {
  addEdit,
  fillTemplate,
  formatFlag,
  isEdited,
  type StepChanges,
  type TextRange,
} from './step-changes';

const MASKED_MENTION = new RegExp(`${MENTION_MASK}+`, 'g');
const ORIGINAL_WORDING_FLAG =
  'This describes the original ingredient. Cook the {replacement} until done.';
const RAW_FOOD_FLAG =
  'This describes the original ingredient. Cook the {replacement} until done, and keep the checks for any meat or fish.';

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

/** False where the phrase goes on after `offset`, so that a rewrite would leave its end dangling. */
function isPhraseBoundary({ tokens }: Sentence, offset: number): boolean {
  const token = tokens.find(({ start }) => start >= offset);
  return token?.punctuation !== '' || isFunctionWord(token.key) || isNumberToken(token);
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
  const { group, hasRawFood } = activeGroup;
  if (!hasCommonPhrase(group.keywords, sentence.phrases)) return;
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
  for (const rule of group.rules) {
    if (!isRuleApplicable(rule, sentence, subject)) continue;
    for (const match of maskedText.matchAll(rule.pattern)) {
      const start = sentence.start + match.index;
      const range = { start, end: start + match[0].length };
      if (isEdited(changes, range) || (rule.rewrite !== null && hidesOtherFood(range))) continue;
      const isCutShort =
        !!group.isDoneness && !!rule.rewrite && !isPhraseBoundary(sentence, range.end);
      const blockingFlag = hasRawFood ? RAW_FOOD_FLAG : isCutShort && ORIGINAL_WORDING_FLAG;
      const flag = blockingFlag || rule.flag;
      if (flag) changes.flags.push(formatFlag(flag, subject.swap.name));
      if (rule.rewrite === null || blockingFlag) continue;
      const text = expandRewrite(rule.rewrite, match, subject.swap);
      addEdit(changes, { ...range, text: matchCapitalization(text, sentence, start) });
      if (!subject.decision && text.includes(subject.swap.name)) {
        changes.possibleTags.push(...listUnlistedCautionTags(subject.swap, context));
      }
    }
  }
}
