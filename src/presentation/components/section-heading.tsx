import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { SPACE } from '@presentation/theme/metrics';
import { createThemedStyles } from '@presentation/theme/theme';

import { AppText } from './app-text';

/** Small capitals and a rule. `children` are controls at the end of the rule. */
export function SectionHeading({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="muted" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.rule} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm + 2, paddingTop: SPACE.xs },
  title: { flexShrink: 1, letterSpacing: 0.6, textTransform: 'uppercase' },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
