import type { StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@application/services/app-services';
import type { PickFileFailure, ShareFileFailure } from '@application/services/library-services';
import {
  formatBackupFileName,
  MAX_BACKUP_BYTES,
  parseBackupEnvelope,
  serializeBackup,
  type Backup,
  type BackupFileFailure,
} from '@domain/library/backup-file';
import type { RestorePlan } from '@domain/library/plan-restore';
import { recipeSchema, type Recipe } from '@domain/recipe/recipe';
import { createFailure, createSuccess, type Result } from '@domain/result';

import type { LibraryState } from './library-store';
import { processInBatches } from './process-in-batches';
import { planLibraryRestore } from './restore-backup';

export type ShareBackupFailure = ShareFileFailure | 'library-unavailable' | 'empty-library';
export type PickBackupFailure = PickFileFailure | BackupFileFailure | 'library-unavailable';

/** A valid backup, and what restoring it would add. */
export interface RestorePreview {
  backup: Backup;
  plan: RestorePlan;
}

const recipeListSchema = recipeSchema.array();

/** Offers the whole library as one file. A file too large to restore is never offered. */
export async function shareBackup(
  library: StoreApi<LibraryState>,
  { backupFiles, clock }: Pick<AppServices, 'backupFiles' | 'clock'>,
): Promise<Result<null, ShareBackupFailure>> {
  await library.getState().loadLibrary();
  const { status, entriesById, folders } = library.getState();
  if (status !== 'ready') return createFailure('library-unavailable');
  if (entriesById.size + folders.length === 0) return createFailure('empty-library');
  const date = clock.getCurrentDate();
  const recipes = Array.from(entriesById.values(), ({ recipe }) => recipe);
  const text = serializeBackup({ createdAt: date.toISOString(), folders, recipes });
  return backupFiles.shareFile({ name: formatBackupFileName(date), text }, MAX_BACKUP_BYTES);
}

async function parseBackup(text: string): Promise<Result<Backup, BackupFileFailure>> {
  const envelope = parseBackupEnvelope(text);
  if (!envelope.isOk) return envelope;
  const recipes: Recipe[] = [];
  const result = await processInBatches(envelope.value.recipes, (batch) => {
    const parsedBatch = recipeListSchema.safeParse(batch);
    if (!parsedBatch.success) return createFailure('damaged-backup');
    recipes.push(...parsedBatch.data);
    return createSuccess(null);
  });
  return result.isOk ? createSuccess({ ...envelope.value, recipes }) : result;
}

/** Asks for a file and validates all of it. It writes nothing. */
export async function pickBackup(
  library: StoreApi<LibraryState>,
  { backupFiles }: Pick<AppServices, 'backupFiles'>,
): Promise<Result<RestorePreview, PickBackupFailure>> {
  const text = await backupFiles.pickFileText(MAX_BACKUP_BYTES);
  if (!text.isOk) return text;
  const backup = await parseBackup(text.value);
  if (!backup.isOk) return backup;
  await library.getState().loadLibrary();
  const data = library.getState();
  if (data.status !== 'ready') return createFailure('library-unavailable');
  return createSuccess({ backup: backup.value, plan: planLibraryRestore(backup.value, data) });
}
