import type { StoreApi } from 'zustand/vanilla';

import { createDraftStore, type DraftState } from './draft/draft-store';
import { createGuideStore, type GuideState } from './guide/guide-store';
import { createImportStore, type ImportState } from './import/import-store';
import { createLibraryStore, type LibraryState } from './library/library-store';
import { createPreferencesStore, type PreferencesState } from './preferences/preferences-store';
import type { AppServices } from './services/app-services';

export interface AppStores {
  draft: StoreApi<DraftState>;
  guide: StoreApi<GuideState>;
  import: StoreApi<ImportState>;
  library: StoreApi<LibraryState>;
  preferences: StoreApi<PreferencesState>;
}

export function createAppStores(services: AppServices): AppStores {
  return {
    draft: createDraftStore(services),
    guide: createGuideStore(services),
    import: createImportStore(),
    library: createLibraryStore(services),
    preferences: createPreferencesStore(services),
  };
}

/** Loads what the first screen needs. The library, which can be large, loads after it shows. */
export async function loadStartupStores(stores: AppStores): Promise<void> {
  await Promise.all([
    stores.preferences.getState().loadPreferences(),
    stores.draft.getState().loadDraft(),
    stores.guide.getState().loadGuide(),
  ]);
}
