import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@presentation/components/app-text';
import { MAX_BAR_FONT_SCALE } from '@presentation/components/header';
import { DARK_COLORS } from '@presentation/theme/colors';
import { PAGE_MARGIN, RADIUS, SPACE } from '@presentation/theme/metrics';

/** Frames the live preview or a photo, under a hint. It is dark in both colour schemes. */
export function PhotoFrame({ hint, children }: PropsWithChildren<{ hint: string }>): ReactElement {
  return (
    <View style={styles.frame}>
      <AppText
        variant="caption"
        weight="semibold"
        color="onLead"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.hint}
      >
        {hint}
      </AppText>
      <View style={styles.picture}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: PAGE_MARGIN,
    marginBottom: SPACE.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: DARK_COLORS.surface,
  },
  hint: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm + 2, textAlign: 'center' },
  picture: { flex: 1 },
});
