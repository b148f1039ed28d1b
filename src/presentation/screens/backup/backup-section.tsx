import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { pickBackup, shareBackup, type RestorePreview } from '@application/library/backup-flows';
import { countMissingRecords } from '@application/library/count-missing-records';
import { formatCount } from '@domain/text/format-text';
import { useLibraryStore, useServices, useStores } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { Card, Divider } from '@presentation/components/card';
import { ListRow } from '@presentation/components/list-row';
import { Sheet } from '@presentation/components/sheet/sheet';
import { useSheetState } from '@presentation/components/sheet/use-sheet-state';
import { IconTile } from '@presentation/components/tile';
import { useExclusiveTask } from '@presentation/hooks/use-exclusive-task';
import { useTheme } from '@presentation/theme/theme';

import { PICK_FAILURE_MESSAGES, SHARE_FAILURE_MESSAGES } from './backup-messages';
import { RestoreSheet } from './restore-sheet';

function describeBackup(unreadableCount: number): string {
  if (unreadableCount === 0) return 'Save all recipes to one file';
  return `Leaves out ${formatCount(unreadableCount, 'item')} that couldn't be opened`;
}

export function BackupSection(): ReactElement {
  const services = useServices();
  const { library } = useStores();
  const { colors } = useTheme();
  const unreadableCount = useLibraryStore(countMissingRecords);
  const { isRunning, runTask } = useExclusiveTask();
  const [lastTask, setLastTask] = useState<'backup' | 'restore' | null>(null);
  const restoreSheet = useSheetState<RestorePreview>();
  const failureSheet = useSheetState<{ title: string; subtitle: string }>();

  async function backUpLibrary(): Promise<void> {
    setLastTask('backup');
    const result = await shareBackup(library, services);
    if (result.isOk) return;
    failureSheet.open({
      title: 'No backup was made',
      subtitle: SHARE_FAILURE_MESSAGES[result.reason],
    });
  }

  async function previewRestore(): Promise<void> {
    setLastTask('restore');
    const result = await pickBackup(library, services);
    if (result.isOk) {
      restoreSheet.open(result.value);
    } else if (result.reason !== 'cancelled') {
      failureSheet.open({
        title: 'Nothing was restored',
        subtitle: PICK_FAILURE_MESSAGES[result.reason],
      });
    }
  }

  const runningTask = isRunning ? lastTask : null;
  const spinner = <ActivityIndicator color={colors.primary} />;
  return (
    <Card isPadded={false}>
      <ListRow
        title="Back up"
        subtitle={
          runningTask === 'backup' ? 'Gathering your recipes…' : describeBackup(unreadableCount)
        }
        leading={<IconTile icon="download-outline" />}
        trailing={runningTask === 'backup' ? spinner : undefined}
        onPress={() => runTask(backUpLibrary)}
      />
      <Divider />
      <ListRow
        title="Restore"
        subtitle={runningTask === 'restore' ? 'Reading the backup…' : 'Add recipes from a backup'}
        leading={<IconTile icon="refresh-outline" />}
        trailing={runningTask === 'restore' ? spinner : undefined}
        onPress={() => runTask(previewRestore)}
      />
      {restoreSheet.subject && (
        <RestoreSheet
          key={restoreSheet.openCount}
          preview={restoreSheet.subject}
          isVisible={restoreSheet.isVisible}
          onClose={restoreSheet.close}
        />
      )}
      {failureSheet.subject && (
        <Sheet
          {...failureSheet.subject}
          isVisible={failureSheet.isVisible}
          onClose={failureSheet.close}
          footer={<Button label="OK" variant="secondary" onPress={failureSheet.close} />}
        />
      )}
    </Card>
  );
}
