import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@application/services/app-services';

export interface LibraryState {
  loadLibrary: () => Promise<void>;
}

export function createLibraryStore(_services: AppServices): StoreApi<LibraryState> {
  return createStore<LibraryState>(() => ({ loadLibrary: () => Promise.resolve() }));
}
