import { IngredientDetailScreen } from '@presentation/screens/ingredient-detail/ingredient-detail-screen';

export const GUIDE_ROUTES = { IngredientDetail: IngredientDetailScreen };
