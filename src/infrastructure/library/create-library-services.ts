import type { LibraryServices } from '@application/services/library-services';

export function createLibraryServices(): LibraryServices {
  return {};
}
