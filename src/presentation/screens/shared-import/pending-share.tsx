import { useEffect, useEffectEvent, type ReactElement } from 'react';

import type { ImportSource } from '@application/import/import-job';
import { markShareImported, setPendingShare } from '@application/import/share-flows';
import { Button } from '@presentation/components/button';
import { Notice } from '@presentation/components/notice';
import { BottomBar, ScreenContent } from '@presentation/components/screen';
import { OtherSources } from '@presentation/screens/import/job/other-sources';
import { ProgressView } from '@presentation/screens/import/job/progress-view';
import { useImportJob } from '@presentation/screens/import/job/use-import-job';
import { LeadCard } from '@presentation/screens/import/lead-card';
import { PagesView } from '@presentation/screens/import/pages/pages-view';

import { ShareCard } from './share-card';
import { useEditSharedText } from './use-edit-shared-text';
import { useShareContext } from './use-share-context';

interface PendingShareProps {
  share: ImportSource;
  arrivalId: string | undefined;
}

export function PendingShare({ share, arrivalId }: PendingShareProps): ReactElement {
  const shareContext = useShareContext();
  const editSharedText = useEditSharedText();
  const job = useImportJob('share', {
    onImported: () => markShareImported(share, shareContext),
    onFailure: (failure) => {
      if (share.kind !== 'text') return;
      void editSharedText(share.text, failure === 'text-too-long' ? failure : 'no-recipe');
    },
  });

  const importArrivedShare = useEffectEvent(() => job.startImport(share));
  useEffect(() => {
    if (arrivalId !== undefined) importArrivedShare();
  }, [arrivalId]);

  function changePages(imageUris: string[]): void {
    job.resetImport();
    setPendingShare(imageUris.length > 0 ? { kind: 'images', imageUris } : null, shareContext);
  }

  if (job.runningImport)
    return <ProgressView runningImport={job.runningImport} onCancel={job.resetImport} />;
  if (share.kind === 'images') {
    return (
      <PagesView
        imageUris={share.imageUris}
        failureMessage={job.failureMessage}
        onChange={changePages}
        onRead={() => job.startImport(share)}
      />
    );
  }
  return (
    <>
      <ScreenContent>
        {job.failureMessage === null ? (
          <LeadCard
            title="A share is waiting"
            message="It stays here until you read it or close the app."
            emoji="📬"
          />
        ) : (
          <Notice tone="danger" message={job.failureMessage} />
        )}
        <ShareCard share={share} />
        {job.failure === 'unreadable-site' && <OtherSources />}
      </ScreenContent>
      <BottomBar>
        <Button
          label={job.failureMessage === null ? 'Read recipe' : 'Try again'}
          onPress={() => job.startImport(share)}
        />
      </BottomBar>
    </>
  );
}
