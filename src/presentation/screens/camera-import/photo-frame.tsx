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
      {children}
      <View style={styles.hint}>
        <AppText
          variant="caption"
          weight="semibold"
          color="onLead"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.hintText}
        >
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    marginHorizontal: PAGE_MARGIN,
    marginBottom: SPACE.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: DARK_COLORS.surface,
  },
  hint: {
    margin: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs + 2,
    borderRadius: RADIUS.card,
    backgroundColor: DARK_COLORS.scrim,
  },
  hintText: { textAlign: 'center' },
});
