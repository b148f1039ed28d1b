import pluralize from 'pluralize';

import type { Amount } from '@domain/measurement/amount';

type Quantity = Pick<Amount, 'qty' | 'qtyMax'>;

/** In "loaf of bread" or "lemon or lime", the last word is not the only one to change. */
const COMPLEX_PHRASE = /[^\p{L} -]|\b(?:of|or|and|as|for|with|in|to)\b|(?:ly|ed)$/iu;
/** Only endings with one reading are removed, because `pluralize.singular` returns "cooky". */
const REGULAR_PLURAL_ENDING = /(?<=ato|each|sh)es$|(?<=[^esu]|[^hiosvx]e|clove)s$/i;
const F_PLURAL_ENDING = /(?<=lea|loa|hal)ves$/i;

function isPlural({ qty, qtyMax }: Quantity): boolean {
  return (qtyMax ?? qty) > 1;
}

/** Makes `noun`, written for `source`, agree with `target`. Returns null when that is uncertain. */
export function inflectNoun(noun: string, source: Quantity, target: Quantity): string | null {
  if (noun === '' || isPlural(source) === isPlural(target)) return noun;
  if (COMPLEX_PHRASE.test(noun)) return null;
  if (isPlural(target)) return pluralize.plural(noun);
  if (F_PLURAL_ENDING.test(noun)) return noun.replace(F_PLURAL_ENDING, 'f');
  return REGULAR_PLURAL_ENDING.test(noun) ? noun.replace(REGULAR_PLURAL_ENDING, '') : null;
}
