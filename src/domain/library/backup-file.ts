import { z } from 'zod';

import type { Recipe } from '@domain/recipe/recipe';
import { createFailure, createSuccess, type Result } from '@domain/result';
import { parseJson } from '@domain/text/parse-json';

import { folderSchema, type Folder } from './folder';

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const FORMAT_NAME = 'spoonswap-backup';
/** Raising this needs a tested migration from every released version; see docs/storage.md. */
const FORMAT_VERSION = 1;
/** `format` is the first key, so a truncated backup still names it within this many characters. */
const HEADER_LENGTH = 100;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME) });
const newerHeaderSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });
const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: z.iso.datetime(),
  folders: z.array(folderSchema),
  recipes: z.array(z.unknown()),
});

export interface Backup {
  createdAt: string;
  folders: readonly Folder[];
  recipes: readonly Recipe[];
}

export type BackupFileFailure = 'not-a-backup' | 'damaged-backup' | 'newer-backup';

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...backup });
}

/** Names a backup after the local date: "spoonswap-backup-2027-01-09.json". */
export function formatBackupFileName(date: Date): string {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `${FORMAT_NAME}-${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.json`;
}

/** Validates all but the recipes, which the caller validates in batches. */
export function parseBackupEnvelope(
  text: string,
): Result<z.infer<typeof envelopeSchema>, BackupFileFailure> {
  // Trimming removes the byte order mark that some editors add.
  const json = parseJson(text.trimStart());
  if (json === undefined) {
    const hasHeader = text.slice(0, HEADER_LENGTH).includes(FORMAT_NAME);
    return createFailure(hasHeader ? 'damaged-backup' : 'not-a-backup');
  }
  if (!headerSchema.safeParse(json).success) return createFailure('not-a-backup');
  if (newerHeaderSchema.safeParse(json).success) return createFailure('newer-backup');
  const envelope = envelopeSchema.safeParse(json);
  return envelope.success ? createSuccess(envelope.data) : createFailure('damaged-backup');
}
