import { decodeHTML } from 'entities/decode';

import { normalizeSpaces } from '../../line/clean-line';

const LINE_BREAK_TAG = /<\/?(?:br|p|li|div|ul|ol|tr|h[1-6])(?:[\s/][^<>]*)?>/gi;
const OTHER_TAG = /<\/?[a-z][a-z\d:-]*(?:[\s/][^<>]*)?>|<!--[^<>]*-->/gi;
/** "1<sup>1</sup>/<sub>2</sub>" is 1 1/2, not 11/2. */
const SUPERSCRIPT_AFTER_DIGIT = /(\d)<sup>(?=\d)/gi;
/** UTF-8 that a site stored as Latin-1 has "Â½" for "½". */
const STRAY_LEAD_BYTE = /Â(?=[\u00a0-\u00bf])/g;

/**
 * Converts a JSON-LD string to lines of plain text. It decodes twice, because sites escape text
 * that is already escaped. Comparisons such as "<45°C" are not tags and stay.
 */
export function convertMarkupToLines(markup: string): string[] {
  const decodedText = markup.includes('&') ? decodeHTML(decodeHTML(markup)) : markup;
  const plainText = decodedText.includes('<') ? removeTags(decodedText) : decodedText;
  return plainText
    .replace(STRAY_LEAD_BYTE, '')
    .split(/[\n\r]/)
    .map(normalizeSpaces)
    .filter(Boolean);
}

function removeTags(markup: string): string {
  return markup
    .replace(SUPERSCRIPT_AFTER_DIGIT, '$1 ')
    .replace(LINE_BREAK_TAG, '\n')
    .replace(OTHER_TAG, '');
}
