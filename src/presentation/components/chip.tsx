import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

import { AppText } from './app-text';
import { Emoji } from './emoji';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  emoji?: string;
  accessibilityLabel?: string;
}

/** One choice of a single-select row. */
export function Chip({
  label,
  isSelected,
  onPress,
  emoji,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {emoji !== undefined && <Emoji emoji={emoji} size={14} />}
        <AppText variant="compact" weight="semibold" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
