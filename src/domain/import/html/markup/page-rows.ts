import { isLoneAmount } from '../../classify-text';
import { findPageSectionKind } from '../section-headings';
import { readTextBlocks, type TextBlock } from './text-blocks';

/** A list item with more blocks than this is a container, not one ingredient or step. */
const MAX_BLOCKS_PER_ITEM = 5;

/** Reads `markup` as rows: blocks, with an amount or the cells of a list item or table row joined. */
export function readRows(markup: string): TextBlock[] {
  const runs: TextBlock[][] = [];
  for (const block of readTextBlocks(markup)) {
    const run = runs.at(-1);
    const previousBlock = run?.at(-1);
    if (run && previousBlock && isSameRow(previousBlock, block)) run.push(block);
    else runs.push([block]);
  }
  return runs.flatMap(joinCells);
}

function isSameRow(previous: TextBlock, { text, element }: TextBlock): boolean {
  if (previous.element.headingLevel > 0 || element.headingLevel > 0) return false;
  if (element.item !== previous.element.item) return false;
  return element.item !== null || (isLoneAmount(previous.text) && !findPageSectionKind(text));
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
