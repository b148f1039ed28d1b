import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@domain/text/format-text';
import { useGuideStore } from '@presentation/app/app-context';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { IconTile } from '@presentation/components/tile';
import { SPACE } from '@presentation/theme/metrics';

export function GuideContentCard(): ReactElement {
  const { version, counts } = useGuideStore((state) => state.index.guide.meta);
  return (
    <Card>
      <View accessible style={styles.row}>
        <IconTile icon="library-outline" />
        <View style={styles.text}>
          <AppText weight="bold">Version {version}</AppText>
          <AppText variant="caption" color="muted">
            {formatCount(counts.ingredients, 'ingredient')} · {formatCount(counts.options, 'swap')}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
