import type { ContentSource } from '@application/services/guide-services';
import type { FetchFailure } from '@application/services/http';
import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import type { Guide } from '@domain/guide/guide-schema';
import { createFailure, createSuccess, type Result } from '@domain/result';
import { deviceChecksums } from '@infrastructure/guide/device-checksums';

import { hasScenario } from './scenarios';

const RESPONSE_DELAY_MS = 1000;
const TIMEOUT_MS = 4000;

type FetchResult = Result<string, FetchFailure>;

function delayResponse(
  result: FetchResult,
  delayMs: number,
  signal: AbortSignal,
): Promise<FetchResult> {
  if (signal.aborted) return Promise.resolve(createFailure('cancelled'));
  return new Promise((resolve) => {
    setTimeout(() => resolve(result), delayMs);
    signal.addEventListener('abort', () => resolve(createFailure('cancelled')));
  });
}

function createNextGuide(): Guide {
  const { guide } = getBundledGuideIndex();
  return { ...guide, meta: { ...guide.meta, version: guide.meta.version + 1 } };
}

/** Publishes the bundled guide under the next version number. It makes no request. */
export const devContentSource: ContentSource = {
  manifestUrl: hasScenario('update-unconfigured') ? null : 'https://guide.example/manifest.json',

  async fetchManifest(_url, signal) {
    if (hasScenario('update-timeout'))
      return delayResponse(createFailure('timeout'), TIMEOUT_MS, signal);
    const guide = createNextGuide();
    const manifest = {
      version: guide.meta.version,
      schemaVersion: guide.schemaVersion + (hasScenario('schema-mismatch') ? 1 : 0),
      checksum: await deviceChecksums.computeSha256(
        hasScenario('bad-checksum') ? '' : JSON.stringify(guide),
      ),
      url: 'guide.json',
    };
    return delayResponse(createSuccess(JSON.stringify(manifest)), RESPONSE_DELAY_MS, signal);
  },

  fetchGuide(_url, signal) {
    return delayResponse(
      createSuccess(JSON.stringify(createNextGuide())),
      RESPONSE_DELAY_MS,
      signal,
    );
  },
};
