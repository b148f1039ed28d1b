import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ImportSource } from './import-job';

/** What the user has entered but not yet imported. It outlives the screen that shows it. */
export interface ImportState {
  pastedText: string;
  typedLink: string;
  /** The latest share, until it is imported or discarded. Change it through `share-flows`. */
  pendingShare: ImportSource | null;
  /** Identifies the share that was imported last. */
  importedShareKey: string | null;
  setPastedText: (pastedText: string) => void;
  setTypedLink: (typedLink: string) => void;
}

export function createImportStore(): StoreApi<ImportState> {
  return createStore<ImportState>((set) => ({
    pastedText: '',
    typedLink: '',
    pendingShare: null,
    importedShareKey: null,
    setPastedText: (pastedText) => set({ pastedText }),
    setTypedLink: (typedLink) => set({ typedLink }),
  }));
}
