import { getBaseId } from '@domain/library/plan-restore';

import type { LibraryData } from './library-context';

/** Counts the unreadable records that no restored copy stands in for. */
export function countMissingRecords({ unreadableIds, entriesById, folders }: LibraryData): number {
  if (unreadableIds.length === 0) return 0;
  const readableIds = new Set(
    [...entriesById.keys(), ...folders.map(({ id }) => id)].map(getBaseId),
  );
  return unreadableIds.filter((id) => !readableIds.has(getBaseId(id))).length;
}
