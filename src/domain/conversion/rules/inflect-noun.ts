import pluralize from 'pluralize';

import { tokenizeText } from '@domain/guide/tokenize';

const PLURAL_ENDING = /(?<![su'’]|asse)s$/i;
/** `pluralize.singular` is not fit to display: it returns "cooky". */
const PLURAL_SUFFIX = /(?<=ch|sh|to)es$|(?<![su'’]|asse|amino)s$/i;
/** Matches "candies", "patties" and "berries", and not "cookies" or "brownies". */
const PLURAL_OF_Y = /(?<=and|tt|r|ov)ies$/i;

export function isPluralWord(word: string): boolean {
  return PLURAL_ENDING.test(word);
}

/** True for "lentils", "hearts of palm" and "tofu and rice". */
export function isPluralName(name: string): boolean {
  const [head = ''] = name.split(/ (?:of|with) /);
  return isPluralWord(head) || head.includes(' and ');
}

/** Inflects both foods of a pair: "pumpkin seed and sunflower seed". */
export function toSingular(name: string): string {
  return name
    .split(' and ')
    .map((part) => part.replace(PLURAL_OF_Y, 'y').replace(PLURAL_SUFFIX, ''))
    .join(' and ');
}

/** Gives a counted name the number that `count` needs: "1 tortilla", "2 tortillas". */
export function inflectNoun(name: string, count: number): string {
  return count > 1 ? pluralize.plural(name) : toSingular(name);
}

/** Returns the token key of the last word of `name`. */
export function getHeadKey(name: string): string | undefined {
  return tokenizeText(name.slice(name.lastIndexOf(' ') + 1)).at(-1)?.key;
}
