import { useState } from 'react';

import type { Recipe } from '@domain/recipe/recipe';
import { useLibraryStore } from '@presentation/app/app-context';

/** Returns the saved recipe, and still returns it while its screen closes after a deletion. */
export function useDisplayedRecipe(recipeId: string): Recipe {
  const storedRecipe = useLibraryStore((state) => state.entriesById.get(recipeId)?.recipe);
  const [lastRecipe, setLastRecipe] = useState(storedRecipe);
  if (storedRecipe && storedRecipe !== lastRecipe) setLastRecipe(storedRecipe);
  const recipe = storedRecipe ?? lastRecipe;
  if (!recipe) throw new Error(`recipeId "${recipeId}" is not in the library`);
  return recipe;
}
