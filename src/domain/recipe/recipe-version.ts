import type { Recipe } from './recipe';
import type { RecipeBody } from './recipe-body';

export type RecipeVersion = 'current' | 'original';

type RecipeBodies = Pick<Recipe, 'original' | 'editedBody' | 'reviewed'>;

/** Returns the body that the user last saved: the adapted one, the edited one or the original. */
export function getCurrentBody({ reviewed, editedBody, original }: RecipeBodies): RecipeBody {
  return reviewed ?? editedBody ?? original;
}

export function getVersionBody(recipe: RecipeBodies, version: RecipeVersion): RecipeBody {
  return version === 'original' ? recipe.original : getCurrentBody(recipe);
}
