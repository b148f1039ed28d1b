import { startTransition, useEffect, useState } from 'react';

const FIRST_BATCH_SIZE = 8;
const BATCH_SIZE = 6;
const BATCH_INTERVAL_MS = 16;

/**
 * Returns how many of `rowCount` rows to mount: one screenful at first, then more in batches, so
 * that a long recipe opens as fast as a short one. Draggable rows cannot be virtualized.
 */
export function useMountedRowCount(rowCount: number): number {
  const [mountedCount, setMountedCount] = useState(FIRST_BATCH_SIZE);

  useEffect(() => {
    if (mountedCount === Infinity) return undefined;
    const nextCount = mountedCount + BATCH_SIZE >= rowCount ? Infinity : mountedCount + BATCH_SIZE;
    const timer = setTimeout(
      () => startTransition(() => setMountedCount(nextCount)),
      BATCH_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [mountedCount, rowCount]);

  return mountedCount;
}
