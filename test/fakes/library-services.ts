import type { BackupFiles, LibraryServices } from '@application/services/library-services';
import { createFailure, createSuccess } from '@domain/result';

/** The picker returns `pickedText`, or else the last shared file, or else is cancelled. */
export function createFakeBackupFiles(pickedText?: string) {
  const sharedFiles: { name: string; text: string }[] = [];
  const backupFiles: BackupFiles = {
    async shareFile(file) {
      sharedFiles.push(file);
      return createSuccess(null);
    },
    async pickFileText() {
      const text = pickedText ?? sharedFiles.at(-1)?.text;
      return text === undefined ? createFailure('cancelled') : createSuccess(text);
    },
  };
  return { ...backupFiles, sharedFiles };
}

export function createFakeLibraryServices(): LibraryServices {
  return {
    backupFiles: createFakeBackupFiles(),
    textSharer: { shareText: async () => undefined },
    browser: { openPage: async () => undefined },
    wakeLock: { acquireLock: () => () => undefined },
  };
}
