import type { GuideServices } from '@application/services/guide-services';

export function createDevGuideServices(): GuideServices {
  return {};
}
