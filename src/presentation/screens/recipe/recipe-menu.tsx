import { useState, type ReactElement } from 'react';

import { getDisplayTitle, type Recipe } from '@domain/recipe/recipe';
import { IconButton } from '@presentation/components/icon-button';
import { ActionSheet } from '@presentation/components/sheet/action-sheet';
import { MoveRecipeSheet } from '@presentation/screens/folder-picker/move-recipe-sheet';

import { useRecipeActions } from './use-recipe-actions';

export function RecipeMenu({ recipe }: { recipe: Recipe }): ReactElement {
  const { editRecipe, shareRecipe, deleteRecipe } = useRecipeActions(recipe);
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton icon="share-outline" label="Share text" onPress={shareRecipe} />
      <IconButton
        icon="ellipsis-horizontal"
        label="Recipe options"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={getDisplayTitle(recipe.title)}
        onClose={closeSheet}
        actions={[
          {
            label: 'Edit',
            description: recipe.reviewed
              ? 'Change the text, diet or swaps'
              : 'Change the text, or adapt it',
            icon: 'create-outline',
            onSelect: editRecipe,
          },
          {
            label: 'Move',
            description: 'Choose another folder',
            icon: 'folder-outline',
            onSelect: () => setOpenSheet('move'),
          },
          { label: 'Delete', icon: 'trash-outline', isDestructive: true, onSelect: deleteRecipe },
        ]}
      />
      <MoveRecipeSheet recipe={recipe} isVisible={openSheet === 'move'} onClose={closeSheet} />
    </>
  );
}
