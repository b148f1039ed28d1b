import type { ImportServices } from '@application/services/import-services';

export function createFakeImportServices() {
  return {} satisfies ImportServices;
}
