import type { ReactElement } from 'react';

import { useImportStore } from '@presentation/app/app-context';
import { StackHeader } from '@presentation/components/header';
import { Screen } from '@presentation/components/screen';
import { ProgressView } from '@presentation/screens/import/job/progress-view';
import { useImportJob } from '@presentation/screens/import/job/use-import-job';

import { LinkForm } from './link-form';

export function LinkImportScreen(): ReactElement {
  const setTypedLink = useImportStore((state) => state.setTypedLink);
  const job = useImportJob('link', { onImported: () => setTypedLink('') });
  return (
    <Screen shouldAvoidKeyboard>
      <StackHeader title="Link" />
      {job.runningImport ? (
        <ProgressView runningImport={job.runningImport} onCancel={job.resetImport} />
      ) : (
        <LinkForm
          failureMessage={job.failureMessage}
          isSiteUnreadable={job.failure === 'unreadable-site'}
          onEdit={job.resetImport}
          onSubmit={(url) => job.startImport({ kind: 'link', url, pageHtml: null })}
        />
      )}
    </Screen>
  );
}
