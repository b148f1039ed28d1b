import { randomUUID } from 'node:crypto';

import type { AppServices } from '@application/services/app-services';

import { createFakeGuideServices } from './guide-services';
import { createFakeImportServices } from './import-services';
import { createFakeLibraryServices } from './library-services';
import { createFakeStorage } from './storage';

export const OFFLINE_CONNECTIVITY = { isOnline: async () => false };

export function createFakeServices(overrides: Partial<AppServices> = {}) {
  return {
    storage: createFakeStorage(),
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    connectivity: { isOnline: async () => true },
    clipboard: { readText: async () => '' },
    clock: { getCurrentDate: () => new Date('2027-01-09T12:00:00Z') },
    ids: { createId: (): string => randomUUID() },
    locale: { getUnitSystem: () => 'us' as const },
    ...createFakeGuideServices(),
    ...createFakeImportServices(),
    ...createFakeLibraryServices(),
    ...overrides,
  } satisfies AppServices;
}
