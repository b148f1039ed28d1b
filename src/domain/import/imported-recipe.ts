import type { RecipeBody } from '@domain/recipe/recipe-body';

/** What every source (text, page, image) is read into. */
export interface ImportedRecipe {
  /** Empty when the source has no title. */
  title: string;
  /** As the source words it: "Serves 4", "12 muffins". */
  yieldText: string | null;
  sourceUrl: string | null;
  body: RecipeBody;
}
