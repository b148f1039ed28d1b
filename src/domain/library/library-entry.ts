import type { Recipe } from '@domain/recipe/recipe';
import { getLines } from '@domain/recipe/recipe-body';
import { getCurrentBody } from '@domain/recipe/recipe-version';
import { foldText } from '@domain/text/fold-text';

/** A saved recipe with its searchable text, which is computed once so that typing stays fast. */
export interface LibraryEntry {
  recipe: Recipe;
  titleSearchText: string;
  /** The title, and the names of the original, edited and replacement ingredients. */
  fullSearchText: string;
}

/** Folds case and accents, drops apostrophes, and reads hyphens and commas as spaces. */
export function normalizeSearchText(text: string): string {
  return foldText(text)
    .replace(/['‘’]/g, '')
    .replace(/[-‑–,]/g, ' ');
}

export function createLibraryEntry(recipe: Recipe): LibraryEntry {
  const lines = [...getLines(recipe.original), ...getLines(getCurrentBody(recipe))];
  const names = new Set(
    lines.flatMap((line) => [line, ...line.components]).map(({ name }) => name),
  );
  return {
    recipe,
    titleSearchText: normalizeSearchText(recipe.title),
    fullSearchText: normalizeSearchText([recipe.title, ...names].join('\n')),
  };
}

/** Lists the entries with the most recently saved first. */
export function sortEntries(entriesById: ReadonlyMap<string, LibraryEntry>): LibraryEntry[] {
  return [...entriesById.values()].sort(({ recipe: first }, { recipe: second }) => {
    if (first.updatedAt === second.updatedAt) return 0;
    return first.updatedAt > second.updatedAt ? -1 : 1;
  });
}
