import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TONE_COLORS, type Tone } from '@presentation/theme/colors';
import { RADIUS, SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

import { AppText } from './app-text';
import { Emoji } from './emoji';
import { Icon, type IconName } from './icon';

interface StateViewProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  emoji?: string;
  tone?: Tone;
}

/** The layout of every empty, error and permission state. `children` are its buttons. */
export function StateView({
  title,
  message,
  icon,
  emoji,
  tone = 'primary',
  children,
}: StateViewProps): ReactElement {
  const { colors, isCompact } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  // The picture would push the title and the buttons behind an open keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const tint = { backgroundColor: colors[background] };
  return (
    <ScrollView
      contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      keyboardShouldPersistTaps="handled"
    >
      <View style={[styles.picture, isKeyboardVisible && styles.hidden]}>
        <View style={[StyleSheet.absoluteFill, styles.halo, tint]} />
        <View style={[styles.disc, isCompact && styles.compactDisc, tint]}>
          {icon && <Icon name={icon} size={isCompact ? 32 : 46} color={foreground} />}
          {emoji !== undefined && <Emoji emoji={emoji} size={isCompact ? 36 : 52} />}
        </View>
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="muted" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.xl,
  },
  compactContent: { gap: SPACE.sm, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.md },
  picture: { padding: 14, marginBottom: SPACE.sm },
  hidden: { display: 'none' },
  halo: { borderRadius: RADIUS.pill, opacity: 0.45 },
  disc: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  compactDisc: { width: 72, height: 72 },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACE.sm + 2, marginTop: SPACE.sm },
});
