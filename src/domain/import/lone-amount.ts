import { readQuantity } from '@domain/measurement/parse-quantity';
import { findUnit } from '@domain/measurement/units';

const MAX_AMOUNT_LENGTH = 20;

/** True for "2" or "1½ cups": the first cell of a layout that sets amounts apart from names. */
export function isLoneAmount(text: string): boolean {
  const quantityEnd = text.length <= MAX_AMOUNT_LENGTH ? readQuantity(text, 0)?.end : undefined;
  if (quantityEnd === undefined) return false;
  const unitText = text.slice(quantityEnd).trim();
  return unitText === '' || findUnit(unitText) !== null;
}
