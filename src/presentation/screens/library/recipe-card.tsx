import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { listRestrictions } from '@domain/diet/describe-diet';
import { listWarnings } from '@domain/recipe/adaptation-status';
import { getDisplayTitle, type Recipe, type SourceKind } from '@domain/recipe/recipe';
import { countLinesInState } from '@domain/recipe/review-status';
import { getSourceLink } from '@domain/recipe/source-link';
import { formatCount } from '@domain/text/format-text';
import { AppText } from '@presentation/components/app-text';
import { Badge } from '@presentation/components/badge';
import { Card } from '@presentation/components/card';
import { EmojiTile } from '@presentation/components/tile';
import { Touchable } from '@presentation/components/touchable';
import { SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

import { getRecipeCover } from './recipe-cover';

const NO_BREAK_SPACE = '\u00a0';

const SOURCE_LABELS: Record<SourceKind, string> = {
  photo: 'From a photo',
  screenshot: 'From a screenshot',
  text: 'Pasted',
  link: 'From a link',
  share: 'Shared in',
};

function describeRecipe({ sourceUrl, sourceKind, reviewed }: Recipe): string {
  const sourceText = getSourceLink(sourceUrl)?.host ?? SOURCE_LABELS[sourceKind];
  if (!reviewed) return `${sourceText} · Original only`;
  const swapCount = countLinesInState(reviewed, 'replaced');
  return `${sourceText} · ${swapCount === 0 ? 'No swaps' : formatCount(swapCount, 'swap')}`;
}

/** A recipe with a warning never gets the green badge. */
function getAdaptedLabel(recipe: Recipe, warnings: readonly string[]): string | null {
  // A line break inside "no dairy" would start a line with "dairy".
  const restrictions = listRestrictions(recipe.prefsUsed).map((restriction) =>
    restriction.replace(' ', NO_BREAK_SPACE),
  );
  const isAdapted = recipe.reviewed !== null && warnings.length === 0 && restrictions.length > 0;
  return isAdapted ? `Adapted: ${restrictions.join(', ')}` : null;
}

export function RecipeCard({ recipe }: { recipe: Recipe }): ReactElement {
  const navigation = useNavigation();
  const { isCompact, isLargeText } = useTheme();
  const title = getDisplayTitle(recipe.title);
  const description = describeRecipe(recipe);
  const warnings = listWarnings(recipe);
  const adaptedLabel = getAdaptedLabel(recipe, warnings);

  function openRecipe(): void {
    Keyboard.dismiss();
    navigation.navigate('Recipe', { recipeId: recipe.id });
  }

  return (
    <Touchable
      aria-label={[title, ...warnings].join(', ')}
      accessibilityHint={[adaptedLabel, description].filter(Boolean).join('. ')}
      onPress={openRecipe}
      style={styles.target}
    >
      <Card style={styles.card}>
        <EmojiTile {...getRecipeCover(recipe.title)} size={isCompact ? 60 : 80} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={isLargeText ? 3 : 2}>
            {title}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {description}
          </AppText>
          <View style={styles.badges}>
            {warnings.map((warning, index) => (
              <Badge key={index} label={warning} tone="warning" icon="alert-circle" />
            ))}
            {adaptedLabel !== null && <Badge label={adaptedLabel} tone="primary" />}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: SPACE.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: 10 },
  text: { flex: 1, gap: 3 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
