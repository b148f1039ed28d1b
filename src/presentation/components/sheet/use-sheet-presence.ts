import { useEffect, useEffectEvent, useState } from 'react';

import { DURATION_MS } from '@presentation/theme/metrics';

/** iOS ignores a presentation that starts in the frame in which another modal is dismissed. */
const NATIVE_DISMISS_DELAY_MS = 80;

/** Returns true from when a sheet opens until its exit animation ends, then calls `onDismissed`. */
export function useSheetPresence(
  isVisible: boolean,
  onDismissed: (() => void) | undefined,
): boolean {
  const [isPresent, setIsPresent] = useState(isVisible);
  if (isVisible && !isPresent) setIsPresent(true);

  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  const isExiting = isPresent && !isVisible;

  useEffect(() => {
    if (!isExiting) return undefined;
    const exitTimer = setTimeout(() => {
      setIsPresent(false);
      setTimeout(() => notifyDismissed(), NATIVE_DISMISS_DELAY_MS);
    }, DURATION_MS.exit);
    return () => clearTimeout(exitTimer);
  }, [isExiting]);

  return isPresent;
}
