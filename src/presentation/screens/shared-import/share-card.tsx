import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportSource } from '@application/import/import-job';
import { AppText } from '@presentation/components/app-text';
import { Card, Divider } from '@presentation/components/card';
import { IconTile } from '@presentation/components/tile';
import { describeSource, SOURCE_ICONS } from '@presentation/screens/import/job/describe-source';
import { SPACE } from '@presentation/theme/metrics';

export function ShareCard({
  share,
}: {
  share: Exclude<ImportSource, { kind: 'images' }>;
}): ReactElement {
  const isLink = share.kind === 'link';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={SOURCE_ICONS[share.kind]} />
        <AppText weight="bold" style={styles.title}>
          {describeSource(share)}
        </AppText>
      </View>
      <Divider />
      <AppText variant="compact" color="muted" numberOfLines={isLink ? 3 : 14}>
        {isLink ? share.url : share.text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
});
