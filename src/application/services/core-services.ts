import type { UnitSystem } from '@domain/diet/preferences';

/** The part of AsyncStorage that the app uses. Every method may reject. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Haptics {
  playSelection: () => void;
  playSuccess: () => void;
}

export interface Connectivity {
  isOnline: () => Promise<boolean>;
}

export interface CoreServices {
  storage: KeyValueStorage;
  haptics: Haptics;
  connectivity: Connectivity;
  clipboard: { readText: () => Promise<string> };
  clock: { getCurrentDate: () => Date };
  ids: { createId: () => string };
  locale: { getUnitSystem: () => UnitSystem };
}
