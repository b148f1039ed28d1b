import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { SAFETY_MESSAGE } from '@domain/recipe/review-status';
import { TONE_COLORS } from '@presentation/theme/colors';
import { SPACE } from '@presentation/theme/metrics';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';

import { AppText } from '../app-text';
import { MAX_BAR_FONT_SCALE } from '../header';
import { Icon } from '../icon';

/** Where the message needs two lines, this width breaks it between words, not at its hyphen. */
const TWO_LINE_WIDTH = 220;

/** A strip that is low enough to stay on screen above a `BottomBar`. */
export function SafetyBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  const { isCompact, fontScale } = useTheme();
  const maxWidth = TWO_LINE_WIDTH * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  return (
    <View style={[styles.banner, style]}>
      <Icon name="information-circle" size={16} color="text" />
      <AppText
        variant="label"
        weight="semibold"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.message, isCompact && { maxWidth }]}
      >
        {SAFETY_MESSAGE}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    backgroundColor: colors[TONE_COLORS.info.background],
  },
  message: { flexShrink: 1 },
}));
