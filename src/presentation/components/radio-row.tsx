import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BUTTON_HEIGHT, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface RadioRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({
  label,
  description,
  icon,
  isSelected,
  onSelect,
}: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {icon && <Icon name={icon} size={22} color="primary" />}
      <View style={styles.text}>
        <AppText weight="bold">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'muted'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  selectedRow: { backgroundColor: colors.primarySoft },
  text: { flex: 1 },
}));
