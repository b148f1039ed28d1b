import { useEffect, useRef, useState } from 'react';

import { useServices } from '@presentation/app/app-context';

/** Holds a screen's temporary images, and deletes each when it is removed or the screen closes. */
export function usePageImages(): [imageUris: string[], changeImageUris: (uris: string[]) => void] {
  const { temporaryImages } = useServices();
  const [imageUris, setImageUris] = useState<string[]>([]);
  /** Null once the screen has closed, which can precede the result of a picker or a capture. */
  const heldUrisRef = useRef<string[]>(null);

  useEffect(() => {
    heldUrisRef.current = [];
    return () => {
      temporaryImages.deleteImages(heldUrisRef.current ?? []);
      heldUrisRef.current = null;
    };
  }, [temporaryImages]);

  function changeImageUris(nextUris: string[]): void {
    if (heldUrisRef.current === null) {
      temporaryImages.deleteImages(nextUris);
      return;
    }
    temporaryImages.deleteImages(heldUrisRef.current.filter((uri) => !nextUris.includes(uri)));
    heldUrisRef.current = nextUris;
    setImageUris(nextUris);
  }

  return [imageUris, changeImageUris];
}
