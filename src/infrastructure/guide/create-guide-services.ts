import type { GuideServices } from '@application/services/guide-services';

import { deviceChecksums } from './device-checksums';
import { deviceGuideFiles } from './device-guide-files';
import { createHttpContentSource } from './http-content-source';

export function createGuideServices(): GuideServices {
  return {
    contentSource: createHttpContentSource(process.env.EXPO_PUBLIC_GUIDE_MANIFEST_URL),
    guideFiles: deviceGuideFiles,
    checksums: deviceChecksums,
  };
}
