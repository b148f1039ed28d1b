import { isNumberToken } from '@domain/guide/tokenize';

import type { Mention, Sentence } from '../analysis/recipe-analysis';
import type { Swap } from '../lines/line-decision';
import { MENTION_MASK, type PhraseRule } from '../rules/compile-patterns';
import { isFunctionWord } from '../rules/function-words';
import { hasCommonPhrase } from '../rules/phrase-list';
import { listSubjects, type ActiveGroup, type Subject } from './active-groups';
import { matchCapitalization } from './edit-words';
import type { TextEdit, TextRange } from './apply-edits';
import { findRemoval } from './find-removal';
import type { Resolution } from './resolution';
import { listUnlistedCautionTags } from './resolve-unlisted';
import type { RewriteContext } from './rewrite-context';
import {
  addEdit,
  addRemoval,
  fillTemplate,
  formatFlag,
  isEdited,
  listReplacementValues,
  type StepChanges,
} from './step-changes';

const MASKED_MENTION = new RegExp(`${MENTION_MASK}+`, 'g');
const ORIGINAL_WORDING_FLAG =
  'This describes the original ingredient. Cook the {replacement} until done.';
const RAW_FOOD_FLAG =
  'This describes the original ingredient. Cook the {replacement} until done, and keep the checks for any meat or fish.';

/** One sentence as the rules of one group see it for one swap. */
interface RuleTarget {
  activeGroup: ActiveGroup;
  sentence: Sentence;
  resolutions: readonly Resolution[];
  subject: Subject;
  maskedText: string;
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

function needsReplacement({ rewrite, remove, note, flag }: PhraseRule): boolean {
  return rewrite !== null || remove !== null || `${note} ${flag}`.includes('{replacement}');
}

function isRuleApplicable(rule: PhraseRule, { subject, maskedText }: RuleTarget): boolean {
  return (
    (rule.roles?.includes(subject.decision?.role?.id ?? '') ?? true) &&
    (rule.replacement?.test(subject.swap.name) ?? true) &&
    !rule.unless?.test(maskedText) &&
    !(subject.isUnreplaced && needsReplacement(rule))
  );
}

/** False where the phrase goes on after `offset`, so that a rewrite would leave its end dangling. */
function isPhraseBoundary({ tokens }: Sentence, offset: number): boolean {
  const token = tokens.find(({ start }) => start >= offset);
  return token?.punctuation !== '' || isFunctionWord(token.key) || isNumberToken(token);
}

function expandRewrite(template: string, match: RegExpMatchArray, { name }: Swap): string {
  const values = new Map([
    ...listReplacementValues(name),
    ...match.map((group, groupNumber) => [String(groupNumber), group ?? ''] as const),
  ]);
  return fillTemplate(template, values).replace(MASKED_MENTION, () => name);
}

/** True for a food that the rule is written to take out: its keyword, such as "drippings". */
function isDeletedKeyword(mention: Mention, edit: TextEdit, rule: PhraseRule): boolean {
  const key = mention.sentence.tokens[mention.endIndex - 1]?.key ?? '';
  const isCovered = edit.start <= mention.start && mention.end <= edit.end;
  return isCovered && rule.keywords.has(key) && !edit.text.toLowerCase().includes(key);
}

/** An edit that took in another food would keep that food from being replaced or flagged. */
function hidesOtherFood(edit: TextEdit, rule: PhraseRule, target: RuleTarget): boolean {
  if (rule.remove === 'tip' || rule.remove === 'footnote') return false;
  return target.resolutions.some((item) => {
    const { mention } = item;
    const isInRange = mention.start < edit.end && edit.start < mention.end;
    if (!isInRange || target.subject.mentions.includes(mention)) return false;
    const isRequired = rule.remove === 'sentence' || item.kind !== 'leave' || item.flag !== null;
    return isRequired && !isDeletedKeyword(mention, edit, rule);
  });
}

function createEdit(
  rule: PhraseRule,
  match: RegExpExecArray,
  range: TextRange,
  { sentence, subject }: RuleTarget,
): TextEdit | null {
  if (rule.remove) return findRemoval(rule.remove, range, sentence);
  if (rule.rewrite === null) return null;
  const text = expandRewrite(rule.rewrite, match, subject.swap);
  return { ...range, text: matchCapitalization(text, sentence, range.start) };
}

/** Returns the flag that takes the place of a rule's edit. */
function findBlockingFlag(rule: PhraseRule, range: TextRange, target: RuleTarget): string | null {
  const { group, hasRawFood } = target.activeGroup;
  if (hasRawFood) return RAW_FOOD_FLAG;
  const isCutShort =
    group.isDoneness && rule.rewrite && !isPhraseBoundary(target.sentence, range.end);
  return isCutShort ? ORIGINAL_WORDING_FLAG : null;
}

function applyMatch(
  { rule, match }: { rule: PhraseRule; match: RegExpExecArray },
  target: RuleTarget,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { sentence, subject, activeGroup } = target;
  const { name } = subject.swap;
  const start = sentence.start + match.index;
  const range = { start, end: start + match[0].length };
  if (isEdited(changes, range)) return;
  const edit = createEdit(rule, match, range, target);
  if (edit ? hidesOtherFood(edit, rule, target) : rule.remove) return;
  const blockingFlag = findBlockingFlag(rule, range, target);
  const flag = blockingFlag ?? rule.flag;
  if (flag) changes.flags.push(formatFlag(flag, name));
  if (blockingFlag) return;

  if (edit && rule.remove) addRemoval(changes, edit);
  else if (edit) addEdit(changes, edit);
  if (!subject.decision && edit?.text.includes(name))
    changes.possibleTags.push(...listUnlistedCautionTags(subject.swap, context));
  const note = rule.note && formatFlag(rule.note, name);
  if (note && !activeGroup.addedNotes.has(note)) {
    activeGroup.addedNotes.add(note);
    changes.notes.push(note);
  }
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
      const matches = [...target.maskedText.matchAll(rule.pattern)];
      for (const match of matches) applyMatch({ rule, match }, target, changes, context);
      // One flag or note for a sentence is enough.
      if (matches.length > 0 && (rule.flag ?? rule.note)) break;
    }
  }
}
