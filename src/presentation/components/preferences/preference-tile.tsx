import type { ReactElement } from 'react';

import { capitalizeText } from '@domain/text/format-text';
import { RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';

import { AppText } from '../app-text';
import { CheckboxMark } from '../checkbox-mark';
import { Emoji } from '../emoji';
import { Touchable } from '../touchable';

interface PreferenceTileProps<Value> {
  role: 'radio' | 'checkbox';
  value: Value;
  emoji: string;
  isChecked: boolean;
  onPress: (value: Value) => void;
}

export function PreferenceTile<Value extends string>({
  role,
  value,
  emoji,
  isChecked,
  onPress,
}: PreferenceTileProps<Value>): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const label = capitalizeText(value);
  const isFilled = role === 'radio' && isChecked;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress(value)}
      style={[styles.tile, isLargeText && styles.fullWidth, isFilled && styles.filled]}
    >
      <Emoji emoji={emoji} size={19} />
      <AppText weight="semibold" color={isFilled ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </AppText>
      {role === 'checkbox' && <CheckboxMark isChecked={isChecked} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.sm + 1,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexGrow: 1 },
}));
