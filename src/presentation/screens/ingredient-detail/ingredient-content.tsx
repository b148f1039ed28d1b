import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createDefaultEntry,
  getBasisAmount,
  listConvertibleUnits,
  parseAmountEntry,
  type AmountEntry,
} from '@application/guide/amount-entry';
import { describeIngredient } from '@application/guide/describe-options';
import { listIngredientOptions } from '@domain/conversion/list-options';
import type { GuideIngredient } from '@domain/guide/guide-schema';
import { useGuideStore } from '@presentation/app/app-context';
import { AppText } from '@presentation/components/app-text';
import { ScreenContent } from '@presentation/components/screen';
import { IngredientTile } from '@presentation/screens/guide/ingredient-tile';
import { SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

import { AmountCard } from './amount-card';
import { OptionList } from './option-list';
import { useDisplayPreferences } from './use-display-preferences';

const TILE_SIZE = 64;
/** A longer name would wrap at the display size. */
const MAX_DISPLAY_NAME_LENGTH = 14;

export function IngredientContent({ ingredient }: { ingredient: GuideIngredient }): ReactElement {
  const insets = useSafeAreaInsets();
  const { isCompact, isLargeText } = useTheme();
  const index = useGuideStore((state) => state.index);
  const { preferences, setUnits } = useDisplayPreferences();
  const [editedEntry, setEditedEntry] = useState<AmountEntry | null>(null);
  const deferredEntry = useDeferredValue(editedEntry);
  // The default entry is rounded for display, so the exact basis is used until the first edit.
  const amount = deferredEntry ? parseAmountEntry(deferredEntry) : getBasisAmount(ingredient);
  const choices = listIngredientOptions(ingredient, amount, preferences, index);
  const isCompactName = isCompact || ingredient.name.length > MAX_DISPLAY_NAME_LENGTH;

  return (
    <ScreenContent
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.lg }}
    >
      <View style={[styles.summary, isLargeText && styles.stackedSummary]}>
        <IngredientTile ingredient={ingredient} size={TILE_SIZE} />
        <View style={styles.summaryText}>
          <AppText role="heading" variant={isCompactName ? 'title' : 'display'}>
            {ingredient.name}
          </AppText>
          <AppText variant="caption" color="muted">
            {describeIngredient(ingredient, choices, preferences)}
          </AppText>
        </View>
      </View>
      <AmountCard
        entry={editedEntry ?? createDefaultEntry(ingredient, preferences.units, index)}
        units={listConvertibleUnits(ingredient, index)}
        system={preferences.units}
        onChangeEntry={setEditedEntry}
        onChangeSystem={setUnits}
      />
      <OptionList ingredient={ingredient} choices={choices} preferences={preferences} />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  stackedSummary: { flexDirection: 'column', alignItems: 'stretch' },
  summaryText: { flexShrink: 1 },
});
