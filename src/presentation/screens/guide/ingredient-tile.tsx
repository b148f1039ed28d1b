import type { ReactElement } from 'react';

import type { GuideIngredient } from '@domain/guide/guide-schema';
import { useGuideStore } from '@presentation/app/app-context';
import { EmojiTile } from '@presentation/components/tile';

interface IngredientTileProps {
  ingredient: GuideIngredient;
  size?: number;
}

/** The ingredient's emoji on its category's colour. */
export function IngredientTile({ ingredient, ...tileProps }: IngredientTileProps): ReactElement {
  const categories = useGuideStore((state) => state.index.guide.categories);
  const category = categories.find(({ id }) => id === ingredient.category);
  return (
    <EmojiTile {...tileProps} emoji={ingredient.emoji} color={category?.tileColor ?? 'green'} />
  );
}
