import type { z } from 'zod';

import type { CoreServices } from '@application/services/core-services';
import { createFailure, createSuccess, type Result } from '@domain/result';

import {
  attemptWrite,
  parseRecord,
  removeRecord,
  writeRecord,
  type WriteFailure,
} from './stored-record';

interface SingleRecord<Data> {
  read: () => Promise<Result<Data | null, 'unreadable'>>;
  /** Null removes the record. Calls made during a write are merged into one write of the latest. */
  write: (data: Data | null) => Promise<Result<null, WriteFailure>>;
}

/** A value that is stored under one fixed `key` and rewritten often. */
export function createSingleRecord<Data>(
  { storage, ids }: Pick<CoreServices, 'storage' | 'ids'>,
  key: string,
  schema: z.ZodType<Data>,
): SingleRecord<Data> {
  let isUnreadable = false;
  let latestData: Data | null = null;
  let hasQueuedWrite = false;
  let lastWrite: Promise<Result<null, WriteFailure>> = Promise.resolve(createSuccess(null));

  async function readStoredData(): Promise<Result<Data | null, 'unreadable'>> {
    const result = await storage.getItem(key).then(
      (text) => (text === null ? createSuccess(null) : parseRecord(text, schema)),
      () => createFailure('unreadable'),
    );
    isUnreadable = !result.isOk;
    return result;
  }

  /** Copies an unreadable record to a key of its own, so that the next write does not destroy it. */
  async function preserveUnreadableRecord(): Promise<void> {
    const text = await storage.getItem(key);
    if (text !== null) await storage.setItem(`unreadable:${key}:${ids.createId()}`, text);
    isUnreadable = false;
  }

  async function writeLatestData(): Promise<Result<null, WriteFailure>> {
    hasQueuedWrite = false;
    if (isUnreadable) {
      const result = await attemptWrite(preserveUnreadableRecord);
      if (!result.isOk) return result;
    }
    return latestData === null ? removeRecord(storage, key) : writeRecord(storage, key, latestData);
  }

  function queueWrite(data: Data | null): Promise<Result<null, WriteFailure>> {
    latestData = data;
    if (!hasQueuedWrite) lastWrite = lastWrite.then(writeLatestData);
    hasQueuedWrite = true;
    return lastWrite;
  }

  return { read: readStoredData, write: queueWrite };
}
