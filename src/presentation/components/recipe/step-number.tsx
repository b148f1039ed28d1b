import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@presentation/theme/metrics';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';

import { AppText } from '../app-text';

export function StepNumber({ number }: { number: number }): ReactElement {
  const styles = useStyles();
  const size = useTheme().isLargeText ? 44 : 28;
  return (
    <View style={[styles.circle, { minWidth: size, minHeight: size }]}>
      <AppText aria-label={`Step ${number}`} variant="caption" weight="bold" color="primary">
        {number}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySoft,
  },
}));
