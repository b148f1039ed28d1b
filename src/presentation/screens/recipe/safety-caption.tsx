import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SAFETY_MESSAGE } from '@domain/recipe/review-status';
import { AppText } from '@presentation/components/app-text';
import { MAX_BAR_FONT_SCALE } from '@presentation/components/header';
import { SPACE } from '@presentation/theme/metrics';

/** On a narrower screen the message takes two lines, which side padding makes even. */
const MIN_SINGLE_LINE_WIDTH = 360;

/** The safety message, small enough to stay on screen while the user cooks from the page. */
export function SafetyCaption(): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_LINE_WIDTH;
  return (
    <AppText
      variant="label"
      weight="semibold"
      color="muted"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.caption, isNarrow && styles.narrowCaption]}
    >
      {SAFETY_MESSAGE}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: -SPACE.xs, textAlign: 'center' },
  narrowCaption: { paddingHorizontal: SPACE.xxl + SPACE.md },
});
