import { CookingScreen } from '@presentation/screens/cooking/cooking-screen';
import { FolderScreen } from '@presentation/screens/folder/folder-screen';
import { RecipeScreen } from '@presentation/screens/recipe/recipe-screen';

export const LIBRARY_ROUTES = {
  Folder: FolderScreen,
  Recipe: RecipeScreen,
  Cooking: CookingScreen,
};
