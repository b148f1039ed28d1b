import { createStore, type StoreApi } from 'zustand/vanilla';

/** What the user has entered but not yet imported. It outlives the screen that shows it. */
export interface ImportState {
  pastedText: string;
  setPastedText: (pastedText: string) => void;
}

export function createImportStore(): StoreApi<ImportState> {
  return createStore<ImportState>((set) => ({
    pastedText: '',
    setPastedText: (pastedText) => set({ pastedText }),
  }));
}
