import { useNavigation } from '@react-navigation/native';

import type { Preferences } from '@domain/diet/preferences';
import { createEditDraft } from '@domain/draft/draft';
import { combinePreferences } from '@domain/library/combine-preferences';
import { formatRecipeText } from '@domain/recipe/format-recipe-text';
import { getDisplayTitle, type Recipe } from '@domain/recipe/recipe';
import { useServices, useStores } from '@presentation/app/app-context';
import { useConfirmation } from '@presentation/components/sheet/confirm-sheet';
import { showToast } from '@presentation/components/toast';
import { useStartDraft } from '@presentation/hooks/use-start-draft';

interface RecipeActions {
  /** `addedPreferences` are combined with those of the copy, so no restriction is dropped. */
  editRecipe: (addedPreferences?: Preferences) => Promise<void>;
  shareRecipe: () => Promise<void>;
  deleteRecipe: () => Promise<void>;
}

export function useRecipeActions(recipe: Recipe): RecipeActions {
  const navigation = useNavigation();
  const stores = useStores();
  const { textSharer } = useServices();
  const startDraft = useStartDraft();
  const requestConfirmation = useConfirmation();
  const title = getDisplayTitle(recipe.title);

  async function editRecipe(addedPreferences?: Preferences): Promise<void> {
    const { draft, updateDraft } = stores.draft.getState();
    const canResume = draft?.editingRecipeId === recipe.id && draft.hasUnsavedChanges;
    if (!canResume && !(await startDraft(createEditDraft(recipe)))) return;
    if (addedPreferences) {
      const ownPreferences = stores.draft.getState().draft?.preferences ?? recipe.prefsUsed;
      void updateDraft({ preferences: combinePreferences(ownPreferences, addedPreferences) });
    }
    navigation.navigate('ImportReview');
  }

  function shareRecipe(): Promise<void> {
    return textSharer
      .shareText({ title, text: formatRecipeText(recipe) })
      .catch(() => showToast('error', "Sharing couldn't be opened. Try again."));
  }

  async function deleteRecipe(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this recipe?',
      message: `“${title}” will be removed from this phone. This can't be undone.`,
      confirmLabel: 'Delete recipe',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await stores.library.getState().deleteRecipe(recipe.id);
    if (!result.isOk) {
      showToast('error', "This recipe couldn't be deleted. Try again.");
      return;
    }
    if (navigation.isFocused()) navigation.goBack();
    showToast('success', 'Recipe deleted');
  }

  return { editRecipe, shareRecipe, deleteRecipe };
}
