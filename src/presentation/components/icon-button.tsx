import type { ReactElement } from 'react';

import { RADIUS } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'round' | 'plain';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isRound = variant === 'round';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isRound && styles.round]}
    >
      <Icon name={icon} color={isRound ? 'text' : 'muted'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  round: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
