import { DURATION_MS } from '@presentation/theme/metrics';

/** iOS ignores a presentation that starts in the frame in which another modal is dismissed. */
export const NATIVE_DISMISS_DELAY_MS = 80;

const closeHandlers = new Set<() => void>();

/** Records a sheet as open until the returned function is called. */
export function registerOpenSheet(closeSheet: () => void): () => void {
  closeHandlers.add(closeSheet);
  return () => void closeHandlers.delete(closeSheet);
}

/** Closes every open sheet, and resolves when another modal can be presented. */
export async function closeAllSheets(): Promise<void> {
  if (closeHandlers.size === 0) return;
  closeHandlers.forEach((closeSheet) => closeSheet());
  await new Promise((resolve) =>
    setTimeout(resolve, DURATION_MS.exit + 2 * NATIVE_DISMISS_DELAY_MS),
  );
}
