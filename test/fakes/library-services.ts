import type { LibraryServices } from '@application/services/library-services';

export function createFakeLibraryServices() {
  return {} satisfies LibraryServices;
}
