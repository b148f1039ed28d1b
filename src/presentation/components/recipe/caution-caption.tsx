import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@presentation/theme/metrics';
import { useTheme } from '@presentation/theme/theme';

import { AppText } from '../app-text';
import { Icon } from '../icon';

export function CautionCaption({ caution }: { caution: string }): ReactElement {
  const { fontScale } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="information-circle-outline" size={16 * fontScale} color="muted" />
      </View>
      <AppText variant="caption" color="muted" style={styles.text}>
        {caution}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  icon: { paddingTop: 1 },
  text: { flex: 1 },
});
