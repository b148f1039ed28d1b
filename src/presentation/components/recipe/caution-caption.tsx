import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@presentation/theme/metrics';

import { AppText } from '../app-text';
import { Icon } from '../icon';

export function CautionCaption({ caution }: { caution: string }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="information-circle-outline" size={16} color="muted" />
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
