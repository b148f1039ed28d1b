import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findFolder, UNFILED_NAME } from '@domain/library/folder';
import { describeAdaptation, listWarnings } from '@domain/recipe/adaptation-status';
import { getDisplayTitle, type Recipe } from '@domain/recipe/recipe';
import type { RecipeVersion } from '@domain/recipe/recipe-version';
import { countLinesInState } from '@domain/recipe/review-status';
import { getSourceLink } from '@domain/recipe/source-link';
import { formatCount } from '@domain/text/format-text';
import { useLibraryStore, useServices } from '@presentation/app/app-context';
import { AppText } from '@presentation/components/app-text';
import { Badge } from '@presentation/components/badge';
import { Icon } from '@presentation/components/icon';
import { showToast } from '@presentation/components/toast';
import { Touchable } from '@presentation/components/touchable';
import { MIN_TOUCH_SIZE, SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

const MAX_DISPLAY_TITLE_LENGTH = 40;

function SourceLink({ url, host }: { url: string; host: string }): ReactElement {
  const { browser } = useServices();

  function openSource(): void {
    browser.openPage(url).catch(() => showToast('error', "This link couldn't be opened."));
  }

  return (
    <Touchable
      role="link"
      aria-label={host}
      accessibilityHint="Opens the source page"
      onPress={openSource}
      style={styles.link}
    >
      <AppText
        variant="caption"
        weight="bold"
        color="primary"
        numberOfLines={1}
        style={styles.shrinking}
      >
        {host}
      </AppText>
      <Icon name="open-outline" size={14} color="primary" />
    </Touchable>
  );
}

/** The title, folder and source of a recipe, and the status of the version on screen. */
export function RecipeSummary({
  recipe,
  version,
}: {
  recipe: Recipe;
  version: RecipeVersion;
}): ReactElement {
  const { isLargeText } = useTheme();
  const folder = useLibraryStore((state) => findFolder(state.folders, recipe.folderId));
  const title = getDisplayTitle(recipe.title);
  const sourceLink = getSourceLink(recipe.sourceUrl);
  const adaptation = version === 'original' ? { ...recipe, reviewed: null } : recipe;
  const warnings = listWarnings(adaptation);
  const swapCount = adaptation.reviewed ? countLinesInState(adaptation.reviewed, 'replaced') : 0;
  const isLongTitle = isLargeText || title.length > MAX_DISPLAY_TITLE_LENGTH;
  return (
    <View style={styles.summary}>
      <AppText role="heading" variant={isLongTitle ? 'title' : 'display'}>
        {title}
      </AppText>
      <View style={styles.origin}>
        <AppText variant="caption" color="muted">
          {folder?.name ?? UNFILED_NAME}
          {sourceLink && ' · '}
        </AppText>
        {sourceLink && <SourceLink {...sourceLink} />}
      </View>
      <View style={styles.status}>
        {warnings.length === 0 && swapCount > 0 && (
          <Badge label={formatCount(swapCount, 'swap')} tone="primary" icon="swap-horizontal" />
        )}
        {warnings.map((warning) => (
          <Badge key={warning} label={warning} tone="warning" icon="alert-circle" />
        ))}
        <AppText variant="caption" weight="semibold" color="muted" style={styles.shrinking}>
          {describeAdaptation(adaptation)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs },
  origin: {
    minHeight: MIN_TOUCH_SIZE,
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    marginVertical: -10,
  },
  link: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  status: {
    minHeight: SPACE.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  shrinking: { flexShrink: 1 },
});
