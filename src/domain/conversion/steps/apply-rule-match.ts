import { getNounKey } from '@domain/guide/scan-context';
import { isNumberToken } from '@domain/guide/tokenize';

import type { Mention, Sentence } from '../analysis/recipe-analysis';
import type { Swap } from '../lines/line-decision';
import { MENTION_MASK, type PhraseRule } from '../rules/compile-patterns';
import { isFunctionWord } from '../rules/function-words';
import type { ActiveGroup, PhraseState, ResolvedSentence, Subject } from './active-groups';
import type { TextEdit, TextRange } from './apply-edits';
import { chooseArticle } from './choose-article';
import { getWord, matchCapitalization, replaceWord } from './edit-words';
import { findRemoval } from './find-removal';
import { isRawFoodCooked } from './remaining-foods';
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
export interface RuleTarget extends ResolvedSentence {
  activeGroup: ActiveGroup;
  state: PhraseState;
  subject: Subject;
  maskedText: string;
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
  const key = getNounKey(mention.sentence, mention);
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

/** Makes an "a" or "an" before `edit` agree with the edit's first word. */
function agreeArticle(edit: TextEdit, sentence: Sentence, changes: StepChanges): void {
  const articleIndex = sentence.tokens.findIndex(({ end }) => end === edit.start - 1);
  const word = getWord(sentence, articleIndex);
  if ((word === 'a' || word === 'an') && /^[a-z]/.test(edit.text))
    replaceWord(sentence, articleIndex, chooseArticle(edit.text), changes);
}

/** Returns the flag that takes the place of a rule's edit. */
function findBlockingFlag(rule: PhraseRule, range: TextRange, target: RuleTarget): string | null {
  const { group, hasRawFood } = target.activeGroup;
  if (hasRawFood) return RAW_FOOD_FLAG;
  const isCutShort =
    group.isDoneness && rule.rewrite && !isPhraseBoundary(target.sentence, range.end);
  return isCutShort ? ORIGINAL_WORDING_FLAG : null;
}

/**
 * True when an earlier edit has dealt with the match. A flag or a note still applies around an edit:
 * "bake until [no longer pink], about 2 hours".
 */
function isSuperseded(rule: PhraseRule, range: TextRange, changes: StepChanges): boolean {
  if (rule.rewrite !== null || rule.remove) return isEdited(changes, range);
  const { start, end } = range;
  return isEdited(changes, { start, end: start + 1 }) || isEdited(changes, { start: end - 1, end });
}

export function applyRuleMatch(
  { rule, match }: { rule: PhraseRule; match: RegExpExecArray },
  target: RuleTarget,
  changes: StepChanges,
  context: RewriteContext,
): void {
  const { sentence, subject, state, activeGroup } = target;
  const { name } = subject.swap;
  const start = sentence.start + match.index;
  const range = { start, end: start + match[0].length };
  if (isSuperseded(rule, range, changes)) return;
  if (activeGroup.group.sharedCheck?.test(match[0]) && isRawFoodCooked(sentence, context)) return;
  const edit = createEdit(rule, match, range, target);
  if (edit ? hidesOtherFood(edit, rule, target) : rule.remove) return;
  const blockingFlag = findBlockingFlag(rule, range, target);
  const flag = blockingFlag ?? rule.flag;
  if (flag) changes.flags.push(formatFlag(flag, name));
  if (blockingFlag) return;

  // The flags so far are about the footnote's first sentence.
  if (rule.remove === 'footnote') Object.assign(changes, { flags: [], remainingTags: [] });
  if (edit && rule.remove) addRemoval(changes, edit);
  else if (edit) addEdit(changes, edit);
  if (edit) agreeArticle(edit, sentence, changes);
  if (!subject.decision && edit?.text.includes(name))
    changes.possibleTags.push(...listUnlistedCautionTags(subject.swap, context));
  const note = rule.note && formatFlag(rule.note, name);
  if (note && !state.addedNotes.has(note)) {
    state.addedNotes.add(note);
    changes.notes.push(note);
  }
}
