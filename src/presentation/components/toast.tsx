import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { PAGE_MARGIN, RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

const VISIBILITY_MS = { success: 2500, info: 4000, error: 6000 };

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard icon="checkmark-circle" message={text1} />,
  info: ({ text1 }) => <ToastCard icon="information-circle" message={text1} />,
  error: ({ text1 }) => <ToastCard icon="alert-circle" message={text1} />,
};

/** A toast is drawn behind an open sheet, so a sheet shows its own errors with a `Notice`. */
export function showToast(type: keyof typeof VISIBILITY_MS, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Keeps the toast above the tab bar, or a screen's main action and safety banner. */
const BOTTOM_BAR_CLEARANCE = 120;

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_BAR_CLEARANCE}
    />
  );
}

function ToastCard({
  icon,
  message,
}: {
  icon: IconName;
  message: string | undefined;
}): ReactElement | null {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={styles.card}>
      <Icon name={icon} color="background" />
      <AppText variant="compact" weight="semibold" color="background" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: PAGE_MARGIN,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px #00000033',
  },
  message: { flexShrink: 1 },
}));
