import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { summarizeOptions } from '@application/guide/summarize-options';
import { usePreferencesStore } from '@presentation/app/app-context';
import { ListRow } from '@presentation/components/list-row';
import { RADIUS } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

import type { IngredientRowData } from './guide-rows';
import { IngredientTile } from './ingredient-tile';

export function IngredientRow({
  ingredient,
  isFirst,
  isLast,
}: Omit<IngredientRowData, 'kind' | 'key'>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const preferences = usePreferencesStore((state) => state.preferences);

  function openDetail(): void {
    Keyboard.dismiss();
    navigation.navigate('IngredientDetail', { ingredientId: ingredient.id });
  }

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <ListRow
        title={ingredient.name}
        subtitle={summarizeOptions(ingredient.options, preferences)}
        leading={<IngredientTile ingredient={ingredient} />}
        onPress={openDetail}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingTop: 1,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The border replaces the padding: the list ignores a 1-point change in a recycled row's height.
  firstRow: {
    paddingTop: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
