import type { PageFetcher } from '@application/services/import-services';
import { MAX_PAGE_BYTES } from '@domain/import/html/extract-recipe-from-html';
import { fetchText } from '@infrastructure/http/fetch-text';

export const PAGE_TIMEOUT_MS = 15_000;

export const pageFetcher: PageFetcher = {
  fetchPage: (url, signal) =>
    fetchText(url, {
      accept: 'text/html,application/xhtml+xml',
      maxBytes: MAX_PAGE_BYTES,
      timeoutMs: PAGE_TIMEOUT_MS,
      signal,
    }),
};
