import type { ContentSource } from '@application/services/guide-services';
import type { FetchOptions } from '@application/services/http';
import { fetchText } from '@infrastructure/http/fetch-text';

const accept = 'application/json';
const MANIFEST_OPTIONS: FetchOptions = { accept, maxBytes: 64_000, timeoutMs: 15_000 };
const GUIDE_OPTIONS: FetchOptions = { accept, maxBytes: 10_000_000, timeoutMs: 60_000 };

/** A missing or blank `manifestUrl` turns updates off. */
export function createHttpContentSource(manifestUrl: string | undefined): ContentSource {
  return {
    manifestUrl: manifestUrl?.trim() || null,
    fetchManifest: (url, signal) => fetchText(url, { ...MANIFEST_OPTIONS, signal }),
    fetchGuide: (url, signal) => fetchText(url, { ...GUIDE_OPTIONS, signal }),
  };
}
