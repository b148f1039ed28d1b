import { formatMeasurement } from '@domain/measurement/format-measurement';

import { isMixtureName } from '../analysis/mention-syntax';
import { isWholeLineAmount } from '../analysis/narrow-mentions';
import type { Mention } from '../analysis/recipe-analysis';
import { getAdjoiningKey } from '../analysis/split-sentences';
import { isMeasure } from '../lines/portion';
import { isFunctionWord } from '../rules/function-words';
import { qualifyMention } from './qualify-mention';
import { getMentionText, type Resolution } from './resolution';
import type { RewriteContext } from './rewrite-context';
import { addEdit, isEdited, type StepChanges } from './step-changes';

const LIST_SEPARATOR = /^(?:, ?|\/|,? (?:and|or|&|\+|plus) )(?:the )?$/i;
const CHOICE_SEPARATOR = /\bor\b|\//i;
const SERIAL_COMMA = /^,(?= (?:and|or) )/i;
const ASIDE_OPENING = /^ \((?:or )?$/;
const ARTICLE_BEFORE = /\bthe $/i;

/** A resolution with the words that the rewritten sentence has for it. */
type ListItem = Resolution & { name: string };

function createListItem(resolution: Resolution, context: RewriteContext): ListItem {
  const { mention } = resolution;
  const name =
    resolution.kind === 'swap'
      ? (qualifyMention(resolution, context) ?? resolution.swap.name.toLowerCase())
      : getMentionText(mention);
  return { ...resolution, name };
}

function getItemStart({ amount, sentence, descriptorIndex, start }: Mention): number {
  return amount?.start ?? sentence.tokens[descriptorIndex]?.start ?? start;
}

function getItemText({ sentence, descriptorIndex, end }: Mention): string {
  return sentence.stepText.slice(sentence.tokens[descriptorIndex]?.start, end).toLowerCase();
}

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

function isPartialAmount({ amount, lines }: Mention): boolean {
  return !!amount && !lines.some((line) => isWholeLineAmount(amount.amount, line));
}

/** Returns the earlier item that already names what `item` names. */
function findRepeatedItem(item: ListItem, earlierItems: readonly ListItem[]): ListItem | undefined {
  const [line, secondLine] = item.mention.lines;
  // The "oil" of "olive oil or oil" shortens the name before it.
  const isShortened = (other: ListItem): boolean =>
    !!line &&
    !secondLine &&
    other.mention.lines[0] === line &&
    other.name.endsWith(` ${item.name}`);
  return earlierItems.find(
    (other) =>
      (other.kind === 'swap' || (other.kind === 'leave' && item.kind === 'swap')) &&
      (other.name === item.name || isShortened(other)) &&
      // The author repeats a food on purpose: "cake, jam, cake".
      getItemText(other.mention) !== getItemText(item.mention),
  );
}

/** True when `item` adds to a measure that would be wrong without it: "1 cup flour, rye flour". */
function isAddedToMeasure(item: ListItem, repeatedItem: ListItem): boolean {
  const { amount, lines } = repeatedItem.mention;
  return (
    isMeasure(amount?.amount.unit ?? null) &&
    item.mention.lines.some((line) => !lines.includes(line))
  );
}

/** False for an item that is left out, or whose replacement another item already names. */
function isRequired(item: ListItem, itemIndex: number, list: readonly ListItem[]): boolean {
  if (item.kind === 'omit') return false;
  const repeatedItem = findRepeatedItem(item, list.slice(0, itemIndex));
  return (
    !repeatedItem ||
    isMixtureName(item.mention) ||
    isPartialAmount(item.mention) ||
    isAddedToMeasure(item, repeatedItem)
  );
}

/** Gives a repeated item that stays its line's amount: "1 cup flour, another 2 cups flour". */
function measureRepeatedItems(list: readonly ListItem[], changes: StepChanges): void {
  list.forEach((item, itemIndex) => {
    const repeatedItem = findRepeatedItem(item, list.slice(0, itemIndex));
    if (item.kind !== 'swap' || !repeatedItem || !isAddedToMeasure(item, repeatedItem)) return;
    const { mention, decision } = item;
    const end = getItemStart(mention);
    const article = ARTICLE_BEFORE.exec(mention.sentence.stepText.slice(0, end))?.[0] ?? '';
    const component = !mention.amount && decision?.line.components[0];
    const text = component ? `another ${formatMeasurement(component)} ` : 'another ';
    addEdit(changes, { start: end - article.length, end, text, isMinor: true });
  });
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

function pruneList(list: readonly ListItem[], changes: StepChanges): void {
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
  resolutions: readonly Resolution[],
  changes: StepChanges,
  context: RewriteContext,
): void {
  if (resolutions.length < 2 || resolutions.every(({ kind }) => kind === 'leave')) return;
  const items = resolutions.map((resolution) => createListItem(resolution, context));
  pruneAsides(items, changes);
  for (const list of splitLists(items)) {
    pruneList(list, changes);
    measureRepeatedItems(list, changes);
  }
}
