import { createHash } from 'node:crypto';

import type { Guide } from '@domain/guide/guide-schema';

const GUIDE_FILE_NAME = 'guide.json';

/** Returns the text of the guide file and of its manifest, by file name. */
export function formatAssets(guide: Guide): Record<string, string> {
  const guideText = `${JSON.stringify(guide)}\n`;
  const manifest = {
    version: guide.meta.version,
    schemaVersion: guide.schemaVersion,
    checksum: createHash('sha256').update(guideText).digest('hex'),
    url: GUIDE_FILE_NAME,
  };
  return {
    [GUIDE_FILE_NAME]: guideText,
    'guide-manifest.json': `${JSON.stringify(manifest, null, 2)}\n`,
  };
}
