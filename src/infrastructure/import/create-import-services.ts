import type { ImportServices } from '@application/services/import-services';

export function createImportServices(): ImportServices {
  return {};
}
