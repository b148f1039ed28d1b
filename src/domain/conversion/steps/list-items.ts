import { formatMeasurement } from '@domain/measurement/format-measurement';
import type { Line, LineComponent } from '@domain/recipe/recipe-body';

import { isMixtureName } from '../analysis/mention-syntax';
import { isWholeLineAmount } from '../analysis/narrow-mentions';
import type { Mention } from '../analysis/recipe-analysis';
import { isMeasure } from '../lines/portion';
import { qualifyMention } from './qualify-mention';
import { getMentionText, type Resolution } from './resolution';
import type { RewriteContext } from './rewrite-context';
import { addEdit, type StepChanges } from './step-changes';

const ARTICLE_BEFORE = /\bthe $/i;

/** A resolution with the words that the rewritten sentence has for it. */
export type ListItem = Resolution & { name: string };

function createListItem(resolution: Resolution, context: RewriteContext): ListItem {
  const { mention } = resolution;
  const name =
    resolution.kind === 'swap'
      ? (qualifyMention(resolution, context) ?? resolution.swap.name.toLowerCase())
      : getMentionText(mention);
  return { ...resolution, name };
}

/** Returns no items for a sentence in which no change can repeat a name or shorten a list. */
export function createListItems(
  resolutions: readonly Resolution[],
  context: RewriteContext,
): ListItem[] {
  if (resolutions.length < 2 || resolutions.every(({ kind }) => kind === 'leave')) return [];
  return resolutions.map((resolution) => createListItem(resolution, context));
}

export function getItemStart({ amount, sentence, descriptorIndex, start }: Mention): number {
  return amount?.start ?? sentence.tokens[descriptorIndex]?.start ?? start;
}

function getItemText({ sentence, descriptorIndex, end }: Mention): string {
  return sentence.stepText.slice(sentence.tokens[descriptorIndex]?.start, end).toLowerCase();
}

function isPartialAmount({ amount, lines }: Mention): boolean {
  return !!amount && !lines.some((line) => isWholeLineAmount(amount.amount, line));
}

function isBeforeChoice({ sentence, endIndex }: Mention): boolean {
  return sentence.tokens[endIndex]?.key === 'or';
}

/** Returns the earlier item that already names what `item` names. */
function findRepeatedItem(item: ListItem, earlierItems: readonly ListItem[]): ListItem | undefined {
  const [line, secondLine] = item.mention.lines;
  // The "oil" of "olive oil or oil" shortens the name before it.
  const isShortened = (other: ListItem): boolean => {
    const isSameLine = !!line && !secondLine && other.mention.lines[0] === line;
    return (isSameLine || isBeforeChoice(other.mention)) && other.name.endsWith(` ${item.name}`);
  };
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
    !isBeforeChoice(repeatedItem.mention) &&
    item.mention.lines.some((line) => !lines.includes(line))
  );
}

/** False for an item that is left out, or whose replacement another item already names. */
export function isRequired(item: ListItem, itemIndex: number, list: readonly ListItem[]): boolean {
  if (item.kind === 'omit') return false;
  const repeatedItem = findRepeatedItem(item, list.slice(0, itemIndex));
  return (
    !repeatedItem ||
    isMixtureName(item.mention) ||
    isPartialAmount(item.mention) ||
    isAddedToMeasure(item, repeatedItem)
  );
}

function findListedAmount(item: ListItem): Line | LineComponent | undefined {
  if (item.kind !== 'swap') return item.mention.lines[0]?.line;
  return item.decision?.line.basisLabel ? undefined : item.decision?.line.components[0];
}

/** Gives a repeated item that stays its line's amount: "1 cup flour, another 2 cups flour". */
export function measureRepeatedItems(list: readonly ListItem[], changes: StepChanges): void {
  list.forEach((item, itemIndex) => {
    const repeatedItem = findRepeatedItem(item, list.slice(0, itemIndex));
    if (item.kind === 'omit' || !repeatedItem || !isAddedToMeasure(item, repeatedItem)) return;
    const { mention } = item;
    const end = getItemStart(mention);
    const article = ARTICLE_BEFORE.exec(mention.sentence.stepText.slice(0, end))?.[0] ?? '';
    const listedAmount = findListedAmount(item);
    const amountText = listedAmount?.qty ? `another ${formatMeasurement(listedAmount)} ` : 'more ';
    const text = mention.amount ? 'another ' : amountText;
    addEdit(changes, { start: end - article.length, end, text, isMinor: true });
  });
}
