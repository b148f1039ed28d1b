import type { LibraryServices } from '@application/services/library-services';

import { deleteSharedBackups, deviceBackupFiles } from './device-backup-files';
import { deviceBrowser } from './device-browser';
import { deviceTextSharer } from './device-text-sharer';
import { deviceWakeLock } from './device-wake-lock';

/** Also deletes the temporary backup file that the previous run may have left. */
export function createLibraryServices(): LibraryServices {
  deleteSharedBackups();
  return {
    backupFiles: deviceBackupFiles,
    textSharer: deviceTextSharer,
    browser: deviceBrowser,
    wakeLock: deviceWakeLock,
  };
}
