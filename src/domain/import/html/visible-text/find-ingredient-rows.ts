import { getAmountKind, getRowTag, getSectionKind } from '../markup/row-features';
import type { TextBlock } from '../markup/text-blocks';

interface AmountRow {
  rowIndex: number;
  tag: string;
  isMeasured: boolean;
}

/** Rows with amounts that stand close together. */
interface Cluster {
  amountRows: AmountRow[];
  /** True under an "Ingredients" heading or in an element whose class says so. */
  isLabelled: boolean;
}

const MAX_GAP_ROW_COUNT = 6;
const PARAGRAPH_LENGTH = 200;
const LABEL_WEIGHT = 6;
/** A conversion chart has more amounts than any recipe, so length counts only up to a point. */
const MAX_AMOUNT_SCORE = 24;
/** Headlines such as "12 soups for winter" are counted; only a recipe is also measured. */
const MIN_UNLABELLED_MEASURED_COUNT = 3;

/** Returns the indexes of the rows with amounts in the page's most likely ingredient list. */
export function findIngredientRows(rows: readonly TextBlock[]): number[] {
  const clusters = findClusters(rows).filter(isIngredientList);
  const [cluster] = clusters.sort((left, right) => getScore(right) - getScore(left));
  return cluster ? removeStrayRows(cluster.amountRows).map(({ rowIndex }) => rowIndex) : [];
}

function findClusters(rows: readonly TextBlock[]): Cluster[] {
  const clusters: Cluster[] = [];
  let gapRowCount = Infinity;
  for (const [rowIndex, row] of rows.entries()) {
    const sectionKind = getSectionKind(row);
    const amountKind = sectionKind || row.element.isControl ? null : getAmountKind(row);
    const isListTitle = sectionKind === 'ingredients-heading';
    if (!amountKind && !isListTitle) {
      gapRowCount += sectionKind ? Infinity : Math.ceil(row.text.length / PARAGRAPH_LENGTH);
      continue;
    }
    if (gapRowCount > MAX_GAP_ROW_COUNT || (isListTitle && !clusters.at(-1)?.isLabelled)) {
      const isLabelled = isListTitle || row.element.hasIngredientClass;
      clusters.push({ amountRows: [], isLabelled });
    }
    if (amountKind) {
      clusters
        .at(-1)
        ?.amountRows.push({ rowIndex, tag: getRowTag(row), isMeasured: amountKind === 'measured' });
    }
    gapRowCount = 0;
  }
  return clusters;
}

function countMeasuredRows({ amountRows }: Cluster): number {
  return amountRows.filter((row) => row.isMeasured).length;
}

function isIngredientList(cluster: Cluster): boolean {
  const measuredCount = countMeasuredRows(cluster);
  if (!cluster.isLabelled) return measuredCount >= MIN_UNLABELLED_MEASURED_COUNT;
  return measuredCount > 0 || cluster.amountRows.length > 1;
}

function getScore(cluster: Cluster): number {
  return (
    Math.min(cluster.amountRows.length + countMeasuredRows(cluster), MAX_AMOUNT_SCORE) *
    (cluster.isLabelled ? LABEL_WEIGHT : 1)
  );
}

/** Removes counts such as "12 ratings", which are written unlike any measured row. */
function removeStrayRows(amountRows: readonly AmountRow[]): AmountRow[] {
  const measuredTags = new Set(amountRows.filter((row) => row.isMeasured).map((row) => row.tag));
  return amountRows.filter(({ tag }) => measuredTags.size === 0 || measuredTags.has(tag));
}
