import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UpdateStage } from '@application/guide/download-guide-update';
import { formatCount } from '@domain/text/format-text';
import { useGuideStore } from '@presentation/app/app-context';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { Card } from '@presentation/components/card';
import { IconButton } from '@presentation/components/icon-button';
import { IconTile } from '@presentation/components/tile';
import { SPACE } from '@presentation/theme/metrics';

import { useGuideUpdate } from './use-guide-update';

const STAGE_LABELS: Record<UpdateStage, string> = {
  checking: 'Checking…',
  downloading: 'Downloading…',
  installing: 'Installing…',
};

export function GuideContentCard(): ReactElement {
  const { version, counts } = useGuideStore((state) => state.index.guide.meta);
  const { stage, startUpdate, cancelUpdate } = useGuideUpdate();
  const canCancel = stage === 'checking' || stage === 'downloading';
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <IconTile icon="library-outline" />
        <View style={styles.flexible}>
          <AppText weight="bold">Version {version}</AppText>
          <AppText variant="caption" color="muted">
            {formatCount(counts.ingredients, 'ingredient')} · {formatCount(counts.options, 'swap')}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          label={stage ? STAGE_LABELS[stage] : 'Check for updates'}
          variant="secondary"
          isBusy={stage !== null}
          onPress={startUpdate}
          style={styles.flexible}
        />
        {canCancel && <IconButton icon="close" label="Cancel update" onPress={cancelUpdate} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  flexible: { flex: 1 },
});
