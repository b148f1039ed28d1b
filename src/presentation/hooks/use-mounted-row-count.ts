import { startTransition, useEffect, useState } from 'react';

import type { Group } from '@domain/recipe/recipe-body';

/** The rows that fit on a phone below a recipe's title. */
const FIRST_BATCH_SIZE = 5;
const BATCH_INTERVAL_MS = 16;

/**
 * Returns how many of `rowCount` rows to mount: the visible ones at first, then `batchSize` more at
 * a time. A list that cannot be virtualized thus opens as fast when long as when short.
 */
export function useMountedRowCount(rowCount: number, batchSize: number): number {
  const [mountedCount, setMountedCount] = useState(FIRST_BATCH_SIZE);

  useEffect(() => {
    if (mountedCount === Infinity) return undefined;
    const nextCount = mountedCount + batchSize >= rowCount ? Infinity : mountedCount + batchSize;
    const timer = setTimeout(
      () => startTransition(() => setMountedCount(nextCount)),
      BATCH_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [mountedCount, rowCount, batchSize]);

  return mountedCount;
}

/** Returns the groups that the first `rowCount` lines reach, each with its share of those lines. */
export function listMountedGroups(
  groups: readonly Group[],
  rowCount: number,
): { group: Group; lineCount: number }[] {
  const mountedGroups = [];
  let remainingCount = rowCount;
  for (const group of groups) {
    if (remainingCount <= 0) break;
    mountedGroups.push({ group, lineCount: Math.min(group.lines.length, remainingCount) });
    remainingCount -= group.lines.length;
  }
  return mountedGroups;
}
