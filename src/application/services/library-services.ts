import type { Result } from '@domain/result';

export type ShareFileFailure = 'file-too-large' | 'share-failed';
export type PickFileFailure = 'cancelled' | 'file-too-large' | 'unreadable-file';

export interface BackupFiles {
  /** Opens the system share sheet. The system does not say whether the user kept the file. */
  shareFile: (
    file: { name: string; text: string },
    maxBytes: number,
  ) => Promise<Result<null, ShareFileFailure>>;
  /** Opens the system file picker. A file over `maxBytes` is refused without being read. */
  pickFileText: (maxBytes: number) => Promise<Result<string, PickFileFailure>>;
}

export interface LibraryServices {
  backupFiles: BackupFiles;
  /** Resolves whether the user shares or cancels, and rejects when the sheet cannot open. */
  textSharer: { shareText: (content: { title: string; text: string }) => Promise<void> };
  /** Rejects when the device has no browser. */
  browser: { openPage: (url: string) => Promise<void> };
  /** Keeps the screen on until the returned function is called. */
  wakeLock: { acquireLock: () => () => void };
}
