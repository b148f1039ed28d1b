import { useEffect } from 'react';

import { deleteUnsharedImages } from '@application/import/share-flows';
import { useServices, useStores } from '@presentation/app/app-context';

/** Long enough for the share that launched the app to have claimed its images. */
const CLEANUP_DELAY_MS = 5000;

/** Deletes the temporary images that an earlier run left when it was ended during an import. */
export function useLeftoverImageCleanup(): void {
  const stores = useStores();
  const { temporaryImages } = useServices();

  useEffect(() => {
    const leftoverUris = temporaryImages.listImages();
    const timer = setTimeout(
      () => deleteUnsharedImages(leftoverUris, { stores, temporaryImages }),
      CLEANUP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [stores, temporaryImages]);
}
