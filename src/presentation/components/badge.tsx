import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONE_COLORS, type Tone } from '@presentation/theme/colors';
import { SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName | undefined;
  style?: StyleProp<ViewStyle>;
}

/** A status pill. Place it in a row, so that it takes the width of its label. */
export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13 * fontScale} color={foreground} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 9,
    paddingVertical: SPACE.xs,
    borderRadius: 12,
  },
  label: { flexShrink: 1 },
});
