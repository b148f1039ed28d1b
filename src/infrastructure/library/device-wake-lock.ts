import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { LibraryServices } from '@application/services/library-services';

let lockCount = 0;

/** Android rejects both calls once the activity is gone, when no screen is left to keep on. */
function ignoreFailure(): void {}

export const deviceWakeLock: LibraryServices['wakeLock'] = {
  acquireLock() {
    lockCount += 1;
    // A tag per lock keeps a closing screen from releasing the lock of the next one.
    const tag = `cooking-${lockCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(ignoreFailure);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreFailure);
  },
};
