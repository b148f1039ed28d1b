import type { GuideServices } from '@application/services/guide-services';

export function createFakeGuideServices() {
  return {} satisfies GuideServices;
}
