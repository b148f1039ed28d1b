import { useEffect } from 'react';

import type { WriteFailure } from '@application/storage/stored-record';
import { showToast } from '@presentation/components/toast';

import { useDraftStore, usePreferencesStore } from './app-context';

type StorageFailure = WriteFailure | 'unreadable';

const FAILURE_PHRASES: Record<StorageFailure, string> = {
  unreadable: "couldn't be opened and will need entering again.",
  'storage-full': "couldn't be saved because this phone is out of space.",
  'record-too-large': "couldn't be saved because it's too long.",
  'write-failed': "couldn't be saved. Changes last until you close the app.",
};

function useFailureToast(subject: string, failure: StorageFailure | null): void {
  useEffect(() => {
    if (failure) showToast('error', `${subject} ${FAILURE_PHRASES[failure]}`);
  }, [subject, failure]);
}

/** Reports failures of the records that are saved in the background. */
export function StorageFailureReporter(): null {
  const draftFailure = useDraftStore((state) => state.storageFailure);
  const preferencesFailure = usePreferencesStore((state) => state.storageFailure);
  useFailureToast('Your draft', draftFailure);
  useFailureToast('Your diet preferences', preferencesFailure);
  return null;
}
