import pluralize from 'pluralize';

import { foldText } from '@domain/text/fold-text';

import type { GuideIndex } from './guide-index';
import type { GuideIngredient } from './guide-schema';

const APOSTROPHES = /['\u2018\u2019]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/g;
const NAME_SEPARATOR = ' | ';
const WORST_RANK = 4;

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

/** `pluralize` alone gives "cooky" for "cookies". */
function listSingulars(text: string): string[] {
  const isPlural = text.length > 3 && text.endsWith('s');
  return isPlural ? [...new Set([text.slice(0, -1), pluralize.singular(text)])] : [];
}

/**
 * Lower is better: the whole name, a whole alias, the start of the name, a later word of the name,
 * then any other match.
 */
function getRank(searchText: string, query: string): number {
  const matchIndex = searchText.indexOf(` ${query}`);
  if (matchIndex === -1) return WORST_RANK;
  const nameEnd = searchText.indexOf('|', 1);
  const wholeNameIndex = searchText.indexOf(`| ${query} |`);
  if (wholeNameIndex === 0 || searchText.startsWith(`| ${query}s |`)) return 0;
  if (wholeNameIndex !== -1) return 1;
  if (matchIndex === 1) return 2;
  return matchIndex < nameEnd ? 3 : WORST_RANK;
}

/** A word matches as a prefix, and its singular only as a whole word: "peas" is not "peanut". */
function filterByWord(ingredients: GuideIngredient[], word: string): GuideIngredient[] {
  const prefix = ` ${word}`;
  const singulars = listSingulars(word).map((singular) => ` ${singular} `);
  return ingredients.filter(
    ({ searchText }) =>
      searchText.includes(prefix) || singulars.some((singular) => searchText.includes(singular)),
  );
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
  const singularQueries = listSingulars(normalizedQuery);
  const resultsByRank = Array.from({ length: WORST_RANK + 1 }, (): GuideIngredient[] => []);
  for (const ingredient of normalizedQuery.split(' ').reduce(filterByWord, ingredients)) {
    let rank = getRank(ingredient.searchText, normalizedQuery);
    for (const singularQuery of singularQueries) {
      rank = Math.min(rank, getRank(ingredient.searchText, singularQuery));
    }
    resultsByRank[rank]?.push(ingredient);
  }
  return resultsByRank.flat();
}
