import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppStores } from '@application/app-stores';
import type { DraftState } from '@application/draft/draft-store';
import type { GuideState } from '@application/guide/guide-store';
import type { ImportState } from '@application/import/import-store';
import type { LibraryState } from '@application/library/library-store';
import type { PreferencesState } from '@application/preferences/preferences-store';
import type { AppServices } from '@application/services/app-services';

export interface AppDependencies {
  services: AppServices;
  stores: AppStores;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error('AppContext is missing; render inside createApp(services)');
  return dependencies;
}

export function useServices(): AppServices {
  return useDependencies().services;
}

/** For reading the latest state in an event handler. To render state, use a selector hook. */
export function useStores(): AppStores {
  return useDependencies().stores;
}

export function useDraftStore<Slice>(selector: (state: DraftState) => Slice): Slice {
  return useStore(useStores().draft, selector);
}

export function useGuideStore<Slice>(selector: (state: GuideState) => Slice): Slice {
  return useStore(useStores().guide, selector);
}

export function useImportStore<Slice>(selector: (state: ImportState) => Slice): Slice {
  return useStore(useStores().import, selector);
}

export function useLibraryStore<Slice>(selector: (state: LibraryState) => Slice): Slice {
  return useStore(useStores().library, selector);
}

export function usePreferencesStore<Slice>(selector: (state: PreferencesState) => Slice): Slice {
  return useStore(useStores().preferences, selector);
}
