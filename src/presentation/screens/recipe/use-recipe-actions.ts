import { useNavigation } from '@react-navigation/native';

import type { Preferences } from '@domain/diet/preferences';
import { createEditDraft } from '@domain/draft/draft';
import { formatRecipeText } from '@domain/recipe/format-recipe-text';
import { getDisplayTitle, type Recipe } from '@domain/recipe/recipe';
import { useServices, useStores } from '@presentation/app/app-context';
import { useConfirmation } from '@presentation/components/sheet/confirm-sheet';
import { showToast } from '@presentation/components/toast';
import { useStartDraft } from '@presentation/hooks/use-start-draft';

interface RecipeActions {
  /** `preferences` replace the recipe's own in the copy. */
  editRecipe: (preferences?: Preferences) => Promise<void>;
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

  async function editRecipe(preferences?: Preferences): Promise<void> {
    const { draft, updateDraft } = stores.draft.getState();
    const canResume = draft?.editingRecipeId === recipe.id && draft.hasUnsavedChanges;
    if (!canResume && !(await startDraft(createEditDraft(recipe)))) return;
    if (preferences) void updateDraft({ preferences });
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
