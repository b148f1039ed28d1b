import { readQuantity } from '@domain/measurement/parse-quantity';
import { findUnit } from '@domain/measurement/units';

import { removeBullet } from './line/clean-line';
import { classifyLine, type ClassifiedLine } from './text/classify-line';

const MAX_AMOUNT_LENGTH = 20;

/** Classifies one line of a page or an image by its words alone. */
export function classifyText(text: string): ClassifiedLine {
  return classifyLine({
    text: removeBullet(text),
    marker: null,
    isBlockStart: false,
    indent: 0,
    url: null,
  });
}

/** True when `text` starts with "2. ", "2) " or "Step 2". */
export function isNumberedStep(text: string): boolean {
  return /^(?:\d{1,2}[.)] |step \d)/i.test(text);
}

/** True for "2" or "1½ cups": the first cell of a layout that sets amounts apart from names. */
export function isLoneAmount(text: string): boolean {
  const quantityEnd = text.length <= MAX_AMOUNT_LENGTH ? readQuantity(text, 0)?.end : undefined;
  if (quantityEnd === undefined) return false;
  const unitText = text.slice(quantityEnd).trim();
  return unitText === '' || findUnit(unitText) !== null;
}
