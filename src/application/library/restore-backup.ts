import type { WriteFailure } from '@application/storage/stored-record';
import type { Backup } from '@domain/library/backup-file';
import { planRestore, type RestorePlan } from '@domain/library/plan-restore';
import { createFailure, type Result } from '@domain/result';

import { writeFolder } from './folder-operations';
import type { LibraryContext, LibraryData } from './library-context';
import { processInBatches } from './process-in-batches';
import { writeRecipes } from './recipe-operations';

export type RestoreResult = Result<null, WriteFailure | 'library-unavailable' | 'cancelled'>;

export function planLibraryRestore(
  backup: Backup,
  { entriesById, folders, unreadableIds }: LibraryData,
): RestorePlan {
  return planRestore(backup, { recipeIds: entriesById.keys(), folders, unreadableIds });
}

/** Adds what the library lacks, folders first. Repeating an interrupted restore completes it. */
export async function restoreBackup(
  context: LibraryContext,
  backup: Backup,
  signal?: AbortSignal,
): Promise<RestoreResult> {
  // A plan made from a partly loaded library would overwrite the recipes that it has not seen.
  if (context.getData().status !== 'ready') return createFailure('library-unavailable');
  const plan = planLibraryRestore(backup, context.getData());
  for (const folder of plan.folders) {
    const result = await writeFolder(context, folder);
    if (!result.isOk) return result;
  }
  return processInBatches(plan.recipes, async (batch): Promise<RestoreResult> =>
    signal?.aborted ? createFailure('cancelled') : writeRecipes(context, batch),
  );
}
