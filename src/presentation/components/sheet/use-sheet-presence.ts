import { useEffect, useEffectEvent, useState } from 'react';

import { DURATION_MS } from '@presentation/theme/metrics';

import { NATIVE_DISMISS_DELAY_MS, registerOpenSheet } from './open-sheets';

/** Returns true from when a sheet opens until its exit animation ends, then calls `onDismissed`. */
export function useSheetPresence(
  isVisible: boolean,
  onClose: () => void,
  onDismissed: (() => void) | undefined,
): boolean {
  const [isPresent, setIsPresent] = useState(isVisible);
  if (isVisible && !isPresent) setIsPresent(true);

  const requestClose = useEffectEvent(onClose);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  const isExiting = isPresent && !isVisible;

  useEffect(() => (isPresent ? registerOpenSheet(() => requestClose()) : undefined), [isPresent]);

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
