import { StackActions, useNavigation } from '@react-navigation/native';

import { createImportDraft } from '@domain/draft/draft';
import type { ImportedRecipe } from '@domain/import/imported-recipe';
import type { SourceKind } from '@domain/recipe/recipe';
import { useStartDraft } from '@presentation/hooks/use-start-draft';

const DRAFT_ROUTE_NAMES: readonly string[] = ['ImportReview', 'ConversionReview'];

/**
 * Returns a function that makes a recipe the draft and replaces this screen with Import review.
 * It resolves with false when the user keeps the current draft.
 */
export function useOpenRecipe(
  sourceKind: SourceKind,
): (recipe: ImportedRecipe) => Promise<boolean> {
  const navigation = useNavigation();
  const startDraft = useStartDraft();

  return async (recipe) => {
    if (!(await startDraft(createImportDraft(recipe, sourceKind)))) return false;
    // A share can arrive above the screens of the draft that it replaces.
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => !DRAFT_ROUTE_NAMES.includes(route.name));
      return { type: 'RESET', payload: { ...state, routes, index: routes.length - 1 } };
    });
    navigation.dispatch(StackActions.replace('ImportReview'));
    return true;
  };
}
