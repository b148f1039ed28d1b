import { findDeterminerIndex, isSubject } from '../analysis/mention-syntax';
import type { Mention } from '../analysis/recipe-analysis';
import { getAdjoiningKey, getKeyBefore } from '../analysis/split-sentences';
import { isFunctionWord, PREPOSITIONS } from '../rules/function-words';
import { isPluralName } from '../rules/inflect-noun';
import { agreeVerbs, isInflectedAuxiliary } from './agree-verbs';
import { getWord, replaceWord } from './edit-words';
import { getItemStart, isRequired, measureRepeatedItems, type ListItem } from './list-items';
import type { RewriteContext } from './rewrite-context';
import { addEdit, isEdited, type StepChanges } from './step-changes';

const LIST_SEPARATOR = /^(?:, ?|\/|,? (?:and|or|&|\+|plus) )(?:the )?$/i;
const CHOICE_SEPARATOR = /\bor\b|\//i;
const SERIAL_COMMA = /^,(?= (?:and|or) )/i;
const ASIDE_OPENING = /^ \((?:or )?$/;
const TOGETHER_BEFORE = / together (?:the )?$/i;
const TOGETHER_AFTER = /^ together\b/i;
const COMBINE_BEFORE = /\bcombine (?:the )?$/i;
const CONTAINER_AFTER = /^(?: in an? [a-z -]*bowl)?[.;]/i;
const LIST_CONTINUATION = /^(?:,| and| with| together with)/i;

function getSeparator(previous: Mention, next: Mention): string {
  return next.sentence.stepText.slice(previous.end, getItemStart(next));
}

/** Groups neighbouring mentions: "the flour, sugar and 2 eggs". */
function splitLists(items: readonly ListItem[]): ListItem[][] {
  const lists: ListItem[][] = [];
  for (const item of items) {
    const list = lists.at(-1);
    const previous = list?.at(-1);
    const isJoined = previous && LIST_SEPARATOR.test(getSeparator(previous.mention, item.mention));
    if (list && isJoined) list.push(item);
    else lists.push([item]);
  }
  return lists.filter((list) => list.length > 1);
}

/** False where the words after the list hang on its last item: "and the nuts are golden". */
function hasCleanEnd({ sentence, endIndex }: Mention): boolean {
  const nextKey = getAdjoiningKey(sentence, endIndex);
  return nextKey === '' || nextKey === 'together' || isFunctionWord(nextKey);
}

/** Chooses among the separators that stood between two kept items. An "or" goes with its choice. */
function mergeSeparators(separators: readonly string[]): string {
  return (
    separators.filter((separator) => !CHOICE_SEPARATOR.test(separator)).at(-1) ??
    separators[0] ??
    ''
  );
}

/** One food is mixed "together" with nothing: "melt the oil and ghee together". */
function pruneTogether(first: Mention, last: Mention, changes: StepChanges): void {
  const { stepText, start: sentenceStart } = first.sentence;
  if (!hasCleanEnd(last) || LIST_CONTINUATION.test(stepText.slice(last.end))) return;
  const after = TOGETHER_AFTER.exec(stepText.slice(last.end));
  const before = TOGETHER_BEFORE.exec(stepText.slice(sentenceStart, getItemStart(first)));
  const start = after ? last.end : before && sentenceStart + before.index;
  if (start) addEdit(changes, { start, end: start + ' together'.length, text: '' });
}

/** One food is combined with nothing: "combine the beef and pork in a bowl". */
function replaceCombine(first: Mention, last: Mention, changes: StepChanges): void {
  const { sentence } = first;
  if (!CONTAINER_AFTER.test(sentence.stepText.slice(last.end))) return;
  const match = COMBINE_BEFORE.exec(sentence.stepText.slice(0, getItemStart(first)));
  if (!match) return;
  const verbIndex = sentence.tokens.findIndex(({ start }) => start === match.index);
  replaceWord(sentence, verbIndex, 'place', changes);
}

/** True for the list of "until the rice is soft and the beef and pork are hot". */
function isListSubject(first: Mention, last: Mention): boolean {
  if (isSubject(first)) return true;
  const previousKey = getKeyBefore(first.sentence, findDeterminerIndex(first));
  const isClauseStart = previousKey !== '' && !PREPOSITIONS.has(previousKey);
  return isClauseStart && isInflectedAuxiliary(getWord(last.sentence, last.endIndex));
}

/** Makes the words around a list agree with `name`, the only food left of it. */
function agreeWithSingleItem(
  name: string,
  [first, last]: [Mention, Mention],
  changes: StepChanges,
  context: RewriteContext,
): void {
  pruneTogether(first, last, changes);
  replaceCombine(first, last, changes);
  const agreement = { isPlural: isPluralName(name), changes, context };
  if (isListSubject(first, last)) agreeVerbs(last.sentence, last.endIndex, agreement);
}

function pruneList(list: readonly ListItem[], changes: StepChanges, context: RewriteContext): void {
  const items = list.map(({ mention }) => mention);
  const requiredItems = list.filter(isRequired);
  const keptItems = requiredItems.map(({ mention }) => mention);
  const [first, firstKept, last, lastKept] = [
    items[0],
    keptItems[0],
    items.at(-1),
    keptItems.at(-1),
  ];
  if (!first || !last || !firstKept || !lastKept || keptItems.length === items.length) return;
  const isEndOmitted = list.slice(-2).some(({ kind }) => kind === 'omit');
  if (isEndOmitted && !hasCleanEnd(last)) return;
  // The last item starts a clause: "until the sauce coats the beef and the meat is tender".
  if (getWord(last.sentence, last.endIndex) === 'is' && !isSubject(first)) return;
  if (isEdited(changes, { start: getItemStart(first), end: last.end })) return;

  const [onlyItem, secondItem] = requiredItems;
  if (onlyItem && !secondItem) agreeWithSingleItem(onlyItem.name, [first, last], changes, context);
  const separators = items.map((item, index) => getSeparator(items[index - 1] ?? item, item));
  addEdit(changes, { start: getItemStart(first), end: getItemStart(firstKept), text: '' });
  addEdit(changes, { start: lastKept.end, end: last.end, text: '' });
  keptItems.forEach((item, keptIndex) => {
    const previous = keptItems[keptIndex - 1];
    if (!previous) return;
    // The last kept item inherits the "and" of any items that are dropped after it.
    const endIndex = item === lastKept ? items.length : items.indexOf(item) + 1;
    const separator = mergeSeparators(separators.slice(items.indexOf(previous) + 1, endIndex));
    const text = keptItems.length === 2 ? separator.replace(SERIAL_COMMA, '') : separator;
    addEdit(changes, { start: previous.end, end: getItemStart(item), text, isMinor: true });
  });
}

/** Drops the "(or honey)" of "maple syrup (or honey)". */
function pruneAsides(items: readonly ListItem[], changes: StepChanges): void {
  items.forEach((item, itemIndex) => {
    const previous = items[itemIndex - 1];
    const { sentence, end } = item.mention;
    if (!previous || sentence.stepText.charAt(end) !== ')') return;
    const isAside = ASIDE_OPENING.test(getSeparator(previous.mention, item.mention));
    if (isAside && !isRequired(item, 1, [previous, item]) && previous.kind !== 'omit') {
      addEdit(changes, { start: previous.mention.end, end: end + 1, text: '' });
    }
  });
}

/** Drops omitted and repeated foods from the lists of one sentence. */
export function pruneLists(
  items: readonly ListItem[],
  changes: StepChanges,
  context: RewriteContext,
): void {
  pruneAsides(items, changes);
  for (const list of splitLists(items)) {
    pruneList(list, changes, context);
    measureRepeatedItems(list, changes);
  }
}
