import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreServices } from '@application/services/core-services';
import { createSingleRecord } from '@application/storage/single-record';
import type { WriteFailure } from '@application/storage/stored-record';
import { preferencesSchema, type Preferences, type UnitSystem } from '@domain/diet/preferences';

const storedPreferencesSchema = z.object({
  preferences: preferencesSchema,
  /** True once the user has been through the Preferences sheet, even to choose nothing. */
  hasChosenDiet: z.boolean(),
});

type StoredPreferences = z.infer<typeof storedPreferencesSchema>;

export interface PreferencesState extends StoredPreferences {
  storageFailure: WriteFailure | 'unreadable' | null;
  loadPreferences: () => Promise<void>;
  setPreferences: (preferences: Preferences) => Promise<void>;
  setUnits: (units: UnitSystem) => Promise<void>;
}

/** Holds the default preferences. */
export function createPreferencesStore(services: CoreServices): StoreApi<PreferencesState> {
  const record = createSingleRecord(services, 'preferences', storedPreferencesSchema);

  return createStore<PreferencesState>((set, get) => {
    async function savePreferences(storedPreferences: StoredPreferences): Promise<void> {
      set(storedPreferences);
      const result = await record.write(storedPreferences);
      set({ storageFailure: result.isOk ? null : result.reason });
    }

    return {
      preferences: { eatingStyle: 'none', avoid: [], units: services.locale.getUnitSystem() },
      hasChosenDiet: false,
      storageFailure: null,
      async loadPreferences() {
        const result = await record.read();
        set(result.isOk ? { ...result.value } : { storageFailure: result.reason });
      },
      setPreferences: (preferences) => savePreferences({ preferences, hasChosenDiet: true }),
      setUnits(units) {
        const { preferences, hasChosenDiet } = get();
        return savePreferences({ preferences: { ...preferences, units }, hasChosenDiet });
      },
    };
  });
}
