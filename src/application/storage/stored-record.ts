import { z } from 'zod';

import type { KeyValueStorage } from '@application/services/core-services';
import { createFailure, createSuccess, type Result } from '@domain/result';

/** Raising this needs a tested migration from every released version; see docs/storage.md. */
const FORMAT_VERSION = 1;

/**
 * Android writes a row of over about 2 MB but cannot read it back. One UTF-16 code unit takes at
 * most 3 bytes of UTF-8, so a record of this length always fits.
 */
const MAX_RECORD_LENGTH = 660_000;

const STORAGE_FULL_MESSAGE = /disk is full|SQLITE_FULL|no space|out of space|enough space/i;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

export type WriteFailure = 'storage-full' | 'record-too-large' | 'write-failed';

export function parseRecord<Data>(
  text: string,
  schema: z.ZodType<Data>,
): Result<Data, 'unreadable'> {
  try {
    return createSuccess(schema.parse(envelopeSchema.parse(JSON.parse(text)).data));
  } catch {
    return createFailure('unreadable');
  }
}

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

export async function writeRecord(
  storage: KeyValueStorage,
  key: string,
  data: unknown,
): Promise<Result<null, WriteFailure>> {
  const text = serializeRecord(data);
  if (text.length > MAX_RECORD_LENGTH) return createFailure('record-too-large');
  return attemptWrite(() => storage.setItem(key, text));
}

export function removeRecord(
  storage: KeyValueStorage,
  key: string,
): Promise<Result<null, WriteFailure>> {
  return attemptWrite(() => storage.removeItem(key));
}

/** Runs `write` and maps its rejection to a reason code. */
export async function attemptWrite(
  write: () => Promise<void>,
): Promise<Result<null, WriteFailure>> {
  try {
    await write();
    return createSuccess(null);
  } catch (error) {
    return createFailure(
      STORAGE_FULL_MESSAGE.test(String(error)) ? 'storage-full' : 'write-failed',
    );
  }
}
