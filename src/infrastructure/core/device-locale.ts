import { getLocales } from 'expo-localization';

import type { UnitSystem } from '@domain/diet/preferences';

/** The "uk" measurement system maps to metric, because UK recipes use grams and millilitres. */
export function getUnitSystem(): UnitSystem {
  const [{ measurementSystem, regionCode }] = getLocales();
  const isUsSystem = measurementSystem === null ? regionCode === 'US' : measurementSystem === 'us';
  return isUsSystem ? 'us' : 'metric';
}
