import { isLoneAmount } from '../../classify-text';
import { findPageSectionKind } from '../section-headings';
import { readTextBlocks, type TextBlock } from './text-blocks';

/** A list item with more blocks than this is a container, not one ingredient or step. */
const MAX_BLOCKS_PER_ITEM = 5;

/** Reads `markup` as rows: blocks, with an amount or the cells of a list item or table row joined. */
export function readRows(markup: string): TextBlock[] {
  const blocks = readTextBlocks(markup);
  const runs: TextBlock[][] = [];
  for (const [index, block] of blocks.entries()) {
    const cells = runs.at(-1) ?? [];
    if (isSameRow(cells, block, blocks[index + 1])) cells.push(block);
    else runs.push([block]);
  }
  return runs.flatMap(joinCells);
}

function isSameRow(cells: TextBlock[], block: TextBlock, next: TextBlock | undefined): boolean {
  const previous = joinCells(cells).at(-1);
  if (!previous || previous.element.headingLevel > 0 || block.element.headingLevel > 0)
    return false;
  if (previous.element.item || block.element.item)
    return previous.element.item === block.element.item;
  // An amount belongs to the neighbour that is nearer in the tree, or else to the one after it.
  if (isLoneAmount(previous.text))
    return block.sharedDepth >= previous.sharedDepth && !findPageSectionKind(block.text);
  return isLoneAmount(block.text) && block.sharedDepth > (next?.sharedDepth ?? 0);
}

function joinCells(cells: TextBlock[]): TextBlock[] {
  const [firstCell] = cells;
  if (!firstCell || cells.length === 1 || cells.length > MAX_BLOCKS_PER_ITEM) return cells;
  const declaredCell = cells.find((cell) => cell.element.declaredPart);
  return [
    {
      text: cells.map((cell) => cell.text).join(' '),
      element: declaredCell?.element ?? firstCell.element.item ?? firstCell.element,
      sharedDepth: firstCell.sharedDepth,
      isEmphasized: cells.every((cell) => cell.isEmphasized),
    },
  ];
}
