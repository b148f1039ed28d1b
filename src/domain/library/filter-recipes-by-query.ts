import pluralize from 'pluralize';

import { normalizeSearchText, type LibraryEntry } from './library-entry';

/** A shorter word is more often the start of a longer one ("as", "pas") than a plural. */
const MIN_INFLECTED_LENGTH = 4;

/** Lists the spellings to search for, so that "eggs" finds "egg" and "berry" finds "berries". */
function listWordForms(word: string): string[] {
  if (word.length < MIN_INFLECTED_LENGTH) return [word];
  const forms = [...new Set([word, pluralize.singular(word), pluralize.plural(word)])];
  return forms.filter((form) => !forms.some((other) => other !== form && form.includes(other)));
}

/** Returns the entries that hold every word of `query`, with matches in the title first. */
export function filterRecipesByQuery(
  entries: readonly LibraryEntry[],
  query: string,
): readonly LibraryEntry[] {
  const words = new Set(normalizeSearchText(query).split(/\s+/).filter(Boolean));
  if (words.size === 0) return entries;
  const formsByWord = [...words].map(listWordForms);
  const hasEveryWord = (text: string): boolean =>
    formsByWord.every((forms) => forms.some((form) => text.includes(form)));

  const titleMatches: LibraryEntry[] = [];
  const ingredientMatches: LibraryEntry[] = [];
  for (const entry of entries) {
    if (!hasEveryWord(entry.fullSearchText)) continue;
    (hasEveryWord(entry.titleSearchText) ? titleMatches : ingredientMatches).push(entry);
  }
  return [...titleMatches, ...ingredientMatches];
}
