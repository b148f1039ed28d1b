import { createSuccess } from '@domain/result';

import { publishFolders, publishRecipes, type LibraryContext } from './library-context';
import { processInBatches } from './process-in-batches';
import type { RecordTable } from './record-table';

/** Each batch is its own task, so that a save made during the load waits for one batch at most. */
async function loadTable<Item>(
  context: LibraryContext,
  allKeys: readonly string[],
  table: RecordTable<Item>,
  publishItems: (context: LibraryContext, items: Item[]) => void,
): Promise<string[]> {
  const allUnreadableIds: string[] = [];
  await processInBatches(table.filterIds(allKeys), (ids) =>
    context.enqueueTask(async () => {
      const { items, unreadableIds } = await table.readItems(ids);
      publishItems(context, items);
      allUnreadableIds.push(...unreadableIds);
      return createSuccess(null);
    }),
  );
  return allUnreadableIds;
}

/** Reads every folder and recipe. It writes nothing. */
export async function loadLibrary(context: LibraryContext): Promise<void> {
  context.setData({ status: 'loading' });
  const allKeys = await context.services.storage.getAllKeys().catch(() => null);
  if (allKeys === null) {
    context.setData({ status: 'failed' });
    return;
  }
  const unreadableIds = [
    ...(await loadTable(context, allKeys, context.folderTable, publishFolders)),
    ...(await loadTable(context, allKeys, context.recipeTable, publishRecipes)),
  ];
  context.setData({ status: 'ready', unreadableIds });
}
