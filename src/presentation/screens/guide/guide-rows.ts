import type { GuideIngredient } from '@domain/guide/guide-schema';
import { foldText } from '@domain/text/fold-text';
import { formatCount } from '@domain/text/format-text';

export interface IngredientRowData {
  kind: 'ingredient';
  key: string;
  ingredient: GuideIngredient;
  /** The first and last rows of a section draw the rounded ends of its card. */
  isFirst: boolean;
  isLast: boolean;
}

export type GuideRow = IngredientRowData | { kind: 'heading'; key: string; title: string };

function createSectionRows(title: string, ingredients: readonly GuideIngredient[]): GuideRow[] {
  const ingredientRows = ingredients.map((ingredient, index): GuideRow => ({
    kind: 'ingredient',
    key: ingredient.id,
    ingredient,
    isFirst: index === 0,
    isLast: index === ingredients.length - 1,
  }));
  return [{ kind: 'heading', key: `heading:${title}`, title }, ...ingredientRows];
}

function getInitial(name: string): string {
  const initial = foldText(name.charAt(0)).toUpperCase();
  return initial >= 'A' && initial <= 'Z' ? initial : '#';
}

/** One section for each initial letter. */
export function createAlphabeticalRows(ingredients: readonly GuideIngredient[]): GuideRow[] {
  const sectionsByInitial = new Map<string, GuideIngredient[]>();
  for (const ingredient of ingredients) {
    const initial = getInitial(ingredient.name);
    const section = sectionsByInitial.get(initial) ?? [];
    section.push(ingredient);
    sectionsByInitial.set(initial, section);
  }
  return [...sectionsByInitial].flatMap(([initial, section]) =>
    createSectionRows(initial, section),
  );
}

/** One section that keeps the search's order. */
export function createResultRows(ingredients: readonly GuideIngredient[]): GuideRow[] {
  return createSectionRows(formatCount(ingredients.length, 'result'), ingredients);
}
