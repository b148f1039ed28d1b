import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONE_COLORS } from '@presentation/theme/colors';
import { BUTTON_HEIGHT, RADIUS, SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: TONE_COLORS.primary,
  danger: TONE_COLORS.danger,
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName | undefined;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText weight="bold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const { isCompact } = useTheme();
  const itemStyle = [styles.rowItem, !isCompact && styles.halfWidth];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={itemStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.45 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  rowItem: { flexGrow: 1, maxWidth: '100%' },
  halfWidth: { minWidth: '48%' },
});
