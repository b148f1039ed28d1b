import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@presentation/theme/colors';
import { SPACE } from '@presentation/theme/metrics';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  icon,
  color = 'primary',
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="caption" weight="bold" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
