import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { TONE_COLORS } from '@presentation/theme/colors';
import { RADIUS, SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

import { AppText } from './app-text';
import { Icon } from './icon';

const TONE_ICONS = {
  primary: 'checkmark-circle',
  info: 'information-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
} as const;

interface NoticeProps extends PropsWithChildren {
  /** A `danger` notice is also announced to screen readers when it appears. */
  tone: keyof typeof TONE_ICONS;
  message: string;
}

/** A tinted message. `children` are its actions. */
export function Notice({ tone, message, children }: NoticeProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];

  useEffect(() => {
    if (tone === 'danger') AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={TONE_ICONS[tone]} size={18 * fontScale} color={foreground} />
      <View style={styles.content}>
        <AppText variant="caption" weight="semibold" color={foreground}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + 1,
    borderRadius: RADIUS.field,
  },
  content: { flex: 1 },
});
