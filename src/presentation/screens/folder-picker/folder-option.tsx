import type { ReactElement } from 'react';

import { AppText } from '@presentation/components/app-text';
import { Icon, type IconName } from '@presentation/components/icon';
import { Touchable } from '@presentation/components/touchable';
import { BUTTON_HEIGHT, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

interface FolderOptionProps {
  name: string;
  icon: IconName;
  isSelected: boolean;
  onSelect: () => void;
}

export function FolderOption({
  name,
  icon,
  isSelected,
  onSelect,
}: FolderOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Icon name={icon} size={22} color="primary" />
      <AppText weight="bold" style={styles.name}>
        {name}
      </AppText>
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
    paddingVertical: SPACE.sm,
  },
  selectedRow: { backgroundColor: colors.primarySoft },
  name: { flex: 1 },
}));
