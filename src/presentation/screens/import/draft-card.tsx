import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDisplayTitle } from '@domain/recipe/recipe';
import { useDraftStore, useServices } from '@presentation/app/app-context';
import { Card } from '@presentation/components/card';
import { IconButton } from '@presentation/components/icon-button';
import { ListRow } from '@presentation/components/list-row';
import { useConfirmation } from '@presentation/components/sheet/confirm-sheet';
import { EmojiTile } from '@presentation/components/tile';
import { SPACE } from '@presentation/theme/metrics';

import { formatAge } from './format-age';
import { useOnReturn } from './use-on-return';

export function DraftCard(): ReactElement | null {
  const navigation = useNavigation();
  const { clock } = useServices();
  const draft = useDraftStore((state) => state.draft);
  const discardDraft = useDraftStore((state) => state.discardDraft);
  const requestConfirmation = useConfirmation();
  const [currentDate, setCurrentDate] = useState(clock.getCurrentDate);
  useOnReturn(() => setCurrentDate(clock.getCurrentDate()));

  if (!draft?.hasUnsavedChanges) return null;
  const ageMs = currentDate.getTime() - Date.parse(draft.updatedAt);
  const title = getDisplayTitle(draft.title);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your draft?',
      message: `Your unsaved work on “${title}” will be lost. Saved recipes stay.`,
      confirmLabel: 'Discard draft',
      cancelLabel: 'Keep my draft',
      isDestructive: true,
    });
    if (isConfirmed) await discardDraft();
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.row}>
        <ListRow
          title="Continue your draft"
          subtitle={`${title} · edited ${formatAge(ageMs)}`}
          subtitleLineCount={3}
          leading={<EmojiTile emoji="📝" color="yellow" />}
          trailing={null}
          onPress={() => navigation.navigate('ImportReview')}
        />
      </View>
      <IconButton
        icon="trash-outline"
        label="Discard your draft"
        variant="plain"
        onPress={confirmDiscard}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  row: { flex: 1 },
});
