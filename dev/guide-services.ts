import type { GuideServices } from '@application/services/guide-services';
import { deviceChecksums } from '@infrastructure/guide/device-checksums';

import { devContentSource } from './guide-content-source';
import { browserGuideFiles } from './guide-files';

export function createDevGuideServices(): GuideServices {
  return {
    contentSource: devContentSource,
    guideFiles: browserGuideFiles,
    checksums: deviceChecksums,
  };
}
