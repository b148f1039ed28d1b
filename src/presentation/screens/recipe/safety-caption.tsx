import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SAFETY_MESSAGE } from '@domain/recipe/review-status';
import { AppText } from '@presentation/components/app-text';
import { MAX_BAR_FONT_SCALE } from '@presentation/components/header';
import { SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

/** The safety message, small enough to stay on screen while the user cooks from the page. */
export function SafetyCaption(): ReactElement {
  const { isCompact } = useTheme();
  return (
    <AppText
      variant="label"
      weight="semibold"
      color="muted"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.caption, isCompact && styles.narrowCaption]}
    >
      {SAFETY_MESSAGE}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: -SPACE.xs, textAlign: 'center' },
  // The message takes two lines here, which side padding makes even.
  narrowCaption: { paddingHorizontal: SPACE.xxl + SPACE.md },
});
