import type { UpdateFailure, UpdateResult } from '@application/guide/download-guide-update';
import { showToast } from '@presentation/components/toast';
import { OFFLINE_MESSAGE } from '@presentation/screens/import/job/describe-failure';

const UNAVAILABLE_MESSAGE = "Updates aren't available right now. Try again later.";
const DAMAGED_MESSAGE = 'The update was damaged, so your guide is unchanged. Try again later.';

const FAILURE_MESSAGES: Record<UpdateFailure, string> = {
  cancelled: 'Update canceled. Your guide is unchanged.',
  'not-configured': "Guide updates aren't set up in this version of Spoonswap.",
  offline: OFFLINE_MESSAGE,
  timeout: 'That took too long. Check your connection and try again.',
  'network-error': "Couldn't check for updates. Check your connection and try again.",
  'http-error': UNAVAILABLE_MESSAGE,
  'invalid-manifest': UNAVAILABLE_MESSAGE,
  'insecure-url': "The update's address isn't secure, so your guide is unchanged.",
  'schema-mismatch': 'The new guide is for another version of Spoonswap. Update the app to get it.',
  'too-large': 'The update is too large, so your guide is unchanged.',
  'checksum-mismatch': DAMAGED_MESSAGE,
  'invalid-content': DAMAGED_MESSAGE,
  'version-mismatch': DAMAGED_MESSAGE,
  'storage-full': 'This phone is out of space. Free some up and try again.',
  'write-failed': "The update couldn't be saved, so your guide is unchanged. Try again.",
};

export function reportUpdateResult(result: UpdateResult): void {
  if (result.isOk) {
    const guide = result.value;
    showToast(
      'success',
      guide ? `Guide updated to version ${guide.meta.version}` : 'Your guide is up to date',
    );
    return;
  }
  const isError = result.reason !== 'cancelled' && result.reason !== 'not-configured';
  showToast(isError ? 'error' : 'info', FAILURE_MESSAGES[result.reason]);
}

export function reportUpdateError(): void {
  showToast('error', 'Something went wrong, so your guide is unchanged. Try again.');
}
