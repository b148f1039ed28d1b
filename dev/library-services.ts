import type { KeyValueStorage } from '@application/services/core-services';
import type { LibraryServices } from '@application/services/library-services';

export function createDevLibraryServices(): LibraryServices {
  return {};
}

export function createDevStorage(storage: KeyValueStorage): KeyValueStorage {
  return storage;
}
