import { useState, type ReactElement } from 'react';

import type { RestorePreview } from '@application/library/backup-flows';
import type { RestorePlan } from '@domain/library/plan-restore';
import { formatCount, formatList } from '@domain/text/format-text';
import { useLibraryStore, useServices } from '@presentation/app/app-context';
import { Button } from '@presentation/components/button';
import { Notice } from '@presentation/components/notice';
import { Sheet } from '@presentation/components/sheet/sheet';
import { showToast } from '@presentation/components/toast';
import { useExclusiveTask } from '@presentation/hooks/use-exclusive-task';

import { RESTORE_FAILURE_MESSAGES } from './backup-messages';
import { RestorePlanCard } from './restore-plan-card';

interface RestoreSheetProps {
  preview: RestorePreview;
  isVisible: boolean;
  onClose: () => void;
}

/** Returns "3 recipes and 1 folder", or an empty text when `plan` adds nothing. */
function describeAdditions({ recipes, folders }: RestorePlan): string {
  return formatList([
    ...(recipes.length > 0 ? [formatCount(recipes.length, 'recipe')] : []),
    ...(folders.length > 0 ? [formatCount(folders.length, 'folder')] : []),
  ]);
}

export function RestoreSheet({ preview, isVisible, onClose }: RestoreSheetProps): ReactElement {
  const { haptics } = useServices();
  const restoreBackup = useLibraryStore((state) => state.restoreBackup);
  const { isRunning, runTask } = useExclusiveTask();
  const [abortController] = useState(() => new AbortController());
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const additionText = describeAdditions(preview.plan);
  const hasAdditions = additionText !== '';
  const dateText = new Date(preview.backup.createdAt).toLocaleDateString('en-US', {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });

  async function restoreRecipes(): Promise<void> {
    setFailureMessage(null);
    const result = await restoreBackup(preview.backup, abortController.signal);
    if (result.isOk) {
      haptics.playSuccess();
      onClose();
      showToast('success', `Added ${additionText}`);
    } else if (result.reason === 'cancelled' || abortController.signal.aborted) {
      showToast('info', 'Stopped. Restore the same file to add the rest.');
    } else {
      setFailureMessage(`${RESTORE_FAILURE_MESSAGES[result.reason]} Anything already added stays.`);
    }
  }

  function cancelRestore(): void {
    abortController.abort();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={hasAdditions ? `Add ${additionText}?` : 'Nothing new to add'}
      subtitle={
        hasAdditions
          ? `From the backup of ${dateText}. Nothing in your Library is changed or replaced.`
          : `Everything in the backup of ${dateText} is already in your Library.`
      }
      onClose={cancelRestore}
      footer={
        <>
          {failureMessage !== null && <Notice tone="danger" message={failureMessage} />}
          {hasAdditions && (
            <Button
              label={isRunning ? 'Adding recipes…' : 'Add to Library'}
              isBusy={isRunning}
              onPress={() => runTask(restoreRecipes)}
            />
          )}
          <Button
            label={hasAdditions ? 'Cancel' : 'OK'}
            variant="secondary"
            onPress={cancelRestore}
          />
        </>
      }
    >
      {hasAdditions && <RestorePlanCard plan={preview.plan} />}
    </Sheet>
  );
}
