import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@presentation/components/app-text';
import { Icon } from '@presentation/components/icon';
import { SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

const MARKER_SIZE = 26;

export type StageStatus = 'done' | 'in progress' | 'waiting';

export function StageRow({ label, status }: { label: string; status: StageStatus }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible aria-label={`${label}, ${status}`} style={styles.row}>
      <View style={styles.marker}>
        {status === 'done' && <Icon name="checkmark-circle" size={MARKER_SIZE} color="primary" />}
        {status === 'in progress' && <ActivityIndicator color={colors.primary} />}
        {status === 'waiting' && <Icon name="ellipse-outline" size={MARKER_SIZE} color="border" />}
      </View>
      <AppText
        weight={status === 'in progress' ? 'bold' : 'regular'}
        color={status === 'waiting' ? 'muted' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  marker: { width: MARKER_SIZE, height: 30, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
});
