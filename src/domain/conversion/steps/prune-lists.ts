import type { Mention } from '../analysis/recipe-analysis';
import { getAdjoiningKey } from '../analysis/split-sentences';
import { isFunctionWord } from '../rules/function-words';
import { getMentionText, type Resolution } from './resolve-mention';
import { addEdit, isEdited, type StepChanges } from './step-changes';
import { isWholeLineAmount } from '../analysis/narrow-mentions';

const LIST_SEPARATOR = /^(?:, ?|\/|,? (and|or|&|\+|plus) )(?:the )?$/i;
const ASIDE_OPENING = ' (or ';

function getItemStart({ amount, sentence, descriptorIndex, start }: Mention): number {
  return amount?.start ?? sentence.tokens[descriptorIndex]?.start ?? start;
}

function getSeparator(previous: Mention, next: Mention): string {
  return next.sentence.stepText.slice(previous.end, getItemStart(next));
}

/** Groups neighbouring mentions: "the flour, sugar and 2 eggs". */
function splitLists(resolutions: readonly Resolution[]): Resolution[][] {
  const lists: Resolution[][] = [];
  for (const resolution of resolutions) {
    const list = lists.at(-1);
    const previous = list?.at(-1);
    const isJoined =
      previous && LIST_SEPARATOR.test(getSeparator(previous.mention, resolution.mention));
    if (list && isJoined) list.push(resolution);
    else lists.push([resolution]);
  }
  return lists.filter((list) => list.length > 1);
}

function isPartialAmount({ amount, lines }: Mention): boolean {
  return !!amount && !lines.some((line) => isWholeLineAmount(amount.amount, line));
}

/** True for an item that is left out, or whose replacement another item already names. */
function isRedundant(item: Resolution, itemIndex: number, list: readonly Resolution[]): boolean {
  if (item.kind !== 'swap') return item.kind === 'omit';
  const isSameSwap = (other: Resolution): boolean =>
    other.kind === 'swap' && other.swap.name === item.swap.name && !isPartialAmount(other.mention);
  const isSameFood = (other: Resolution): boolean =>
    other.kind === 'leave' && getMentionText(other.mention) === item.swap.name.toLowerCase();
  const isRepeated = list.slice(0, itemIndex).some(isSameSwap) || list.some(isSameFood);
  return isRepeated && !isPartialAmount(item.mention);
}

/** False where the words after the list hang on its last item: "and the nuts are golden". */
function hasCleanEnd({ sentence, endIndex }: Mention): boolean {
  const nextKey = getAdjoiningKey(sentence, endIndex);
  return nextKey === '' || nextKey === 'together' || isFunctionWord(nextKey);
}

function pruneList(list: readonly Resolution[], changes: StepChanges): void {
  const items = list.map(({ mention }) => mention);
  const keptItems = list.filter((...item) => !isRedundant(...item)).map(({ mention }) => mention);
  const [first, firstKept] = [items[0], keptItems[0]];
  const [secondLast, last, lastKept] = [items.at(-2), items.at(-1), keptItems.at(-1)];
  if (!first || !secondLast || !last || !firstKept || !lastKept) return;
  const isLastOmitted = list.at(-1)?.kind === 'omit';
  if (keptItems.length === items.length || (isLastOmitted && !hasCleanEnd(last))) return;
  if (isEdited(changes, { start: getItemStart(first), end: last.end })) return;

  const lastSeparator = getSeparator(secondLast, last);
  const conjunction = LIST_SEPARATOR.exec(lastSeparator)?.[1];
  const comma = keptItems.length > 2 && lastSeparator.startsWith(',') ? ',' : '';
  addEdit(changes, { start: getItemStart(first), end: getItemStart(firstKept), text: '' });
  addEdit(changes, { start: lastKept.end, end: last.end, text: '' });
  keptItems.forEach((item, itemIndex) => {
    const previous = keptItems[itemIndex - 1];
    if (!previous) return;
    const text = item === lastKept && conjunction ? `${comma} ${conjunction} ` : ', ';
    addEdit(changes, { start: previous.end, end: getItemStart(item), text, isMinor: true });
  });
}

/** Drops the "(or honey)" of "maple syrup (or honey)". */
function pruneAsides(resolutions: readonly Resolution[], changes: StepChanges): void {
  resolutions.forEach((item, itemIndex) => {
    const previous = resolutions[itemIndex - 1];
    const { sentence, end } = item.mention;
    if (!previous || sentence.stepText.charAt(end) !== ')') return;
    const isAside = getSeparator(previous.mention, item.mention) === ASIDE_OPENING;
    if (isAside && [previous, item].some(isRedundant) && previous.kind !== 'omit') {
      addEdit(changes, { start: previous.mention.end, end: end + 1, text: '' });
    }
  });
}

/** Drops omitted and repeated foods from the lists of one sentence. */
export function pruneLists(resolutions: readonly Resolution[], changes: StepChanges): void {
  pruneAsides(resolutions, changes);
  splitLists(resolutions).forEach((list) => pruneList(list, changes));
}
