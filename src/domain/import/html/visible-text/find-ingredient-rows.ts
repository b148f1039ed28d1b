import { getAmountKind, getSectionKind } from '../markup/row-features';
import type { TextBlock } from '../markup/text-blocks';

/** Rows with amounts that stand close together. */
interface Cluster {
  rowIndexes: number[];
  measuredCount: number;
  /** True under an "Ingredients" heading or in an element whose class says so. */
  isLabelled: boolean;
}

const MAX_GAP_ROW_COUNT = 6;
const PARAGRAPH_LENGTH = 200;
const LABEL_WEIGHT = 2;
/** Headlines such as "12 soups for winter" are counted; only a recipe is also measured. */
const MIN_UNLABELLED_MEASURED_COUNT = 3;

/** Returns the indexes of the rows with amounts in the page's most likely ingredient list. */
export function findIngredientRows(rows: readonly TextBlock[]): number[] {
  const clusters = findClusters(rows).filter(isIngredientList);
  return clusters.sort((left, right) => getScore(right) - getScore(left))[0]?.rowIndexes ?? [];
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
      const isLabelled = isListTitle || row.element.hintedPart === 'ingredients';
      clusters.push({ rowIndexes: [], measuredCount: 0, isLabelled });
    }
    const cluster = clusters.at(-1);
    if (cluster && amountKind) cluster.rowIndexes.push(rowIndex);
    if (cluster && amountKind === 'measured') cluster.measuredCount += 1;
    gapRowCount = 0;
  }
  return clusters;
}

function isIngredientList({ rowIndexes, measuredCount, isLabelled }: Cluster): boolean {
  return isLabelled
    ? rowIndexes.length > 1 || measuredCount > 0
    : measuredCount >= MIN_UNLABELLED_MEASURED_COUNT;
}

function getScore({ rowIndexes, measuredCount, isLabelled }: Cluster): number {
  return (rowIndexes.length + measuredCount) * (isLabelled ? LABEL_WEIGHT : 1);
}
