import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

interface CardProps extends ViewProps {
  /** False for a card of full-width rows. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, isPadded ? styles.padded : styles.clipped, style]} />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: 14, gap: SPACE.sm },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
}));
