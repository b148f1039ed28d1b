import { multiplyAmount } from '@domain/measurement/convert-amount';
import { formatQuantityRange } from '@domain/measurement/format-measurement';
import { readQuantity } from '@domain/measurement/parse-quantity';

import { inflectNoun } from './inflect-noun';

const PLAIN_PREFIX = /^(?:(?:serves|servings|makes|yields?|feeds|for|about|approx)[ .:–—-]+)*$/i;
/** Words alone after the quantity: " muffins", but not "-inch cake" or " bars, 2 each". */
const PLAIN_SUFFIX = /^(?: (?!inch|(?:cm|in|x|by|or|and)\b)[a-z]+)*$/i;

/** Formats a scale factor as on its control: "½×", "2×". */
export function formatFactor(factor: number): string {
  return `${formatQuantityRange({ qty: factor, qtyMax: null, unit: null })}×`;
}

/** Scales "Serves 4–6" or "1 loaf". Any other wording is kept, with the factor beside it. */
export function scaleYield(yieldText: string, factor: number): string {
  if (factor === 1) return yieldText;
  const labelledText = `${yieldText} (${formatFactor(factor)})`;
  const start = yieldText.search(/\d/);
  const match = start === -1 ? null : readQuantity(yieldText, start);
  if (!match) return labelledText;
  const prefix = yieldText.slice(0, start);
  const suffix = yieldText.slice(match.end);
  if (!PLAIN_PREFIX.test(prefix) || !PLAIN_SUFFIX.test(suffix)) return labelledText;

  const scaled = multiplyAmount({ ...match.quantity, unit: null }, factor);
  const noun = inflectNoun(suffix, match.quantity, scaled);
  return noun === null ? labelledText : prefix + formatQuantityRange(scaled) + noun;
}
