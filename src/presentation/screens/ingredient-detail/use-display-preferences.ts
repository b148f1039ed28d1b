import { useState } from 'react';

import type { Preferences, UnitSystem } from '@domain/diet/preferences';
import { usePreferencesStore } from '@presentation/app/app-context';

interface DisplayPreferences {
  preferences: Preferences;
  /** Applies to this screen alone, until the default units change. */
  setUnits: (units: UnitSystem) => void;
}

export function useDisplayPreferences(): DisplayPreferences {
  const defaults = usePreferencesStore((state) => state.preferences);
  const [units, setUnits] = useState(defaults.units);
  const [lastDefaultUnits, setLastDefaultUnits] = useState(defaults.units);
  if (defaults.units !== lastDefaultUnits) {
    setLastDefaultUnits(defaults.units);
    setUnits(defaults.units);
  }
  return { preferences: { ...defaults, units }, setUnits };
}
