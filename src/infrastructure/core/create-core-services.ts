import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';

import type { CoreServices } from '@application/services/core-services';

import { deviceConnectivity } from './device-connectivity';
import { deviceHaptics } from './device-haptics';
import { getUnitSystem } from './device-locale';

export function createCoreServices(): CoreServices {
  return {
    storage: AsyncStorage,
    haptics: deviceHaptics,
    connectivity: deviceConnectivity,
    clipboard: { readText: () => getStringAsync() },
    clock: { getCurrentDate: () => new Date() },
    ids: { createId: randomUUID },
    locale: { getUnitSystem },
  };
}
