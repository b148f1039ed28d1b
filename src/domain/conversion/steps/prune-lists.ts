import { isWholeLineAmount } from '../analysis/narrow-mentions';
import type { Mention } from '../analysis/recipe-analysis';
import { getAdjoiningKey } from '../analysis/split-sentences';
import { isFunctionWord } from '../rules/function-words';
import { getMentionText, type Resolution } from './resolution';
import { addEdit, isEdited, type StepChanges } from './step-changes';

const LIST_SEPARATOR = /^(?:, ?|\/|,? (?:and|or|&|\+|plus) )(?:the )?$/i;
const CHOICE_SEPARATOR = /\bor\b|\//i;
const SERIAL_COMMA = /^,(?= (?:and|or) )/i;
const ASIDE_OPENING = /^ \((?:or )?$/;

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

/** False for an item that is left out, or whose replacement another item already names. */
function isRequired(item: Resolution, itemIndex: number, list: readonly Resolution[]): boolean {
  if (item.kind === 'omit') return false;
  const getName = (other: Resolution): string =>
    other.kind === 'swap' ? other.swap.name.toLowerCase() : getMentionText(other.mention);
  const [line, secondLine] = item.mention.lines;
  // The "oil" of "olive oil or oil" shortens the name before it.
  const isShortened = (other: Resolution): boolean =>
    !!line &&
    !secondLine &&
    other.mention.lines[0] === line &&
    getName(other).endsWith(` ${getName(item)}`);
  const isRepeated = list
    .slice(0, itemIndex)
    .some(
      (other) =>
        (other.kind === 'swap' || (other.kind === 'leave' && item.kind === 'swap')) &&
        (getName(other) === getName(item) || isShortened(other)),
    );
  return !isRepeated || isPartialAmount(item.mention);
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

function pruneList(list: readonly Resolution[], changes: StepChanges): void {
  const items = list.map(({ mention }) => mention);
  const keptItems = list.filter(isRequired).map(({ mention }) => mention);
  const [first, firstKept, last, lastKept] = [
    items[0],
    keptItems[0],
    items.at(-1),
    keptItems.at(-1),
  ];
  if (!first || !last || !firstKept || !lastKept || keptItems.length === items.length) return;
  const isEndOmitted = list.slice(-2).some(({ kind }) => kind === 'omit');
  if (isEndOmitted && !hasCleanEnd(last)) return;
  if (isEdited(changes, { start: getItemStart(first), end: last.end })) return;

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
function pruneAsides(resolutions: readonly Resolution[], changes: StepChanges): void {
  resolutions.forEach((item, itemIndex) => {
    const previous = resolutions[itemIndex - 1];
    const { sentence, end } = item.mention;
    if (!previous || sentence.stepText.charAt(end) !== ')') return;
    const isAside = ASIDE_OPENING.test(getSeparator(previous.mention, item.mention));
    if (isAside && !isRequired(item, 1, [previous, item]) && previous.kind !== 'omit') {
      addEdit(changes, { start: previous.mention.end, end: end + 1, text: '' });
    }
  });
}

/** Drops omitted and repeated foods from the lists of one sentence. */
export function pruneLists(resolutions: readonly Resolution[], changes: StepChanges): void {
  pruneAsides(resolutions, changes);
  splitLists(resolutions).forEach((list) => pruneList(list, changes));
}
