import type { KeyValueStorage } from '@application/services/core-services';

export const ANDROID_DISK_FULL_ERROR = new Error('database or disk is full (code 13 SQLITE_FULL)');

/** Applies the first `writeCount` writes and rejects every later one, as if the app were killed. */
export function limitWrites(storage: KeyValueStorage, writeCount: number): KeyValueStorage {
  let remainingCount = writeCount;

  function runWrite(write: () => Promise<void>) {
    remainingCount -= 1;
    return remainingCount < 0 ? Promise.reject(new Error('write limit reached')) : write();
  }

  return {
    ...storage,
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    removeItem: (key) => runWrite(() => storage.removeItem(key)),
  };
}
