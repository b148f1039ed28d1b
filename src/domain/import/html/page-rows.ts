import { readTextBlocks, type TextBlock } from './text-blocks';

/** A list item with more blocks than this is a container, not one ingredient or step. */
const MAX_BLOCKS_PER_ITEM = 5;
const MAX_HEADING_LENGTH = 90;
const HEADING_CLASS = /head(?:ing|er|line)|title|group[-_]*(?:name|label)|bold/;
const HEADING_WORDING = /:$|^for the /i;

/** Reads `markup` as rows: blocks, with the cells of each list item or table row joined. */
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

function isSameRow({ element: previous }: TextBlock, { element }: TextBlock): boolean {
  if (previous.headingLevel > 0 || element.headingLevel > 0) return false;
  return element.item !== null && element.item === previous.item;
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

/** True when the row's markup or wording is that of a heading. */
export function isHeadingRow({ text, element, isEmphasized }: TextBlock): boolean {
  if (text.length > MAX_HEADING_LENGTH || !/\p{L}/u.test(text)) return false;
  return (
    element.headingLevel > 0 ||
    isEmphasized ||
    HEADING_WORDING.test(text) ||
    HEADING_CLASS.test(`${element.className} ${element.block?.className}`)
  );
}

/** Rows that a page's template writes alike have the same key. */
export function getStyleKey({ element }: TextBlock): string {
  const container = element.headingLevel > 0 ? element.block : (element.item ?? element.block);
  const firstClass = container?.className.split(' ', 1).join('').replace(/\d+/g, '');
  return `${container?.parent?.name} ${container?.name}.${firstClass}`;
}
