import pluralize from 'pluralize';

import { foldText } from '@domain/text/fold-text';

import type { GuideIndex } from './guide-index';
import type { GuideIngredient } from './guide-schema';

const APOSTROPHES = /['\u2018\u2019]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/g;
const NAME_SEPARATOR = ' | ';

function normalizeName(name: string): string {
  const words = foldText(name).replace(APOSTROPHES, '').replaceAll('&', ' and ');
  return words.replace(SEPARATORS, ' ').trim();
}

/**
 * Returns "| name | alias | alias |", in which one `indexOf` finds the start of a word or of a
 * name. The build stores it, so that the first search has no index to create.
 */
export function createSearchText(names: readonly string[]): string {
  return ['', ...names.map(normalizeName), ''].join(NAME_SEPARATOR).trim();
}

/** Returns `text` as typed, and in the singular when it looks plural. */
function listSpellings(text: string): string[] {
  return text.length > 3 && text.endsWith('s')
    ? [text, text.slice(0, -1), pluralize.singular(text)]
    : [text];
}

/**
 * Lower is better: the whole name, a whole alias, the start of the name, a later word of the name,
 * then any other match.
 */
function getRank(searchText: string, querySpellings: readonly string[]): number {
  const name = searchText.slice(0, searchText.indexOf('|', 1) + 1);
  const isWholeName = (text: string): boolean =>
    querySpellings.some((query) => text.includes(`| ${query} |`) || text.includes(`| ${query}s |`));
  if (isWholeName(searchText)) return isWholeName(name) ? 0 : 1;
  if (querySpellings.some((query) => name.startsWith(`| ${query}`))) return 2;
  return querySpellings.some((query) => name.includes(` ${query}`)) ? 3 : 4;
}

/**
 * Returns the ingredients for which each word of `query` starts a word of the name or an alias,
 * best match first and then in alphabetical order.
 */
export function searchGuide(
  index: GuideIndex,
  query: string,
  categoryId: string | null,
): GuideIngredient[] {
  const ingredients = index.guide.ingredients.filter(
    (ingredient) => categoryId === null || ingredient.category === categoryId,
  );
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === '') return ingredients;
  const prefixLists = normalizedQuery
    .split(' ')
    .map((word) => listSpellings(word).map((text) => (text === word ? ` ${text}` : ` ${text} `)));
  const querySpellings = listSpellings(normalizedQuery);
  return ingredients
    .filter(({ searchText }) =>
      prefixLists.every((prefixes) => prefixes.some((prefix) => searchText.includes(prefix))),
    )
    .map((ingredient) => ({ ingredient, rank: getRank(ingredient.searchText, querySpellings) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ ingredient }) => ingredient);
}
