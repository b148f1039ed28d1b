import type { GuideServices } from '@application/services/guide-services';
import { deviceChecksums } from '@infrastructure/guide/device-checksums';
import { createHttpContentSource } from '@infrastructure/guide/http-content-source';

import { devContentSource } from './guide-content-source';
import { browserGuideFiles } from './guide-files';

/** `?manifest=URL` tries the real HTTP source on a host that allows cross-origin requests. */
export function createDevGuideServices(): GuideServices {
  const manifestUrl = new URLSearchParams(window.location.search).get('manifest');
  return {
    contentSource: manifestUrl ? createHttpContentSource(manifestUrl) : devContentSource,
    guideFiles: browserGuideFiles,
    checksums: deviceChecksums,
  };
}
