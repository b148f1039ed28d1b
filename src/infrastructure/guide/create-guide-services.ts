import type { GuideServices } from '@application/services/guide-services';

export function createGuideServices(): GuideServices {
  return {};
}
