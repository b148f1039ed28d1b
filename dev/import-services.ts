import type { ImportServices } from '@application/services/import-services';

export function createDevImportServices(): ImportServices {
  return {};
}
