import axios, { isAxiosError } from 'axios';

import type { FetchFailure, FetchOptions } from '@application/services/http';
import { createFailure, createSuccess, type Result } from '@domain/result';

/**
 * Sends a GET without cookies and returns the body. Both limits abort the request themselves:
 * on iOS axios's `timeout` is an idle timer, and its XHR adapter ignores `maxContentLength`.
 */
export async function fetchText(
  url: string,
  { accept, maxBytes, timeoutMs, signal }: FetchOptions,
): Promise<Result<string, FetchFailure>> {
  if (signal?.aborted) return createFailure('cancelled');
  const controller = new AbortController();
  let abortReason: FetchFailure | null = null;

  function abortRequest(reason: FetchFailure): void {
    abortReason ??= reason;
    controller.abort();
  }

  const cancelRequest = (): void => abortRequest('cancelled');
  const timer = setTimeout(() => abortRequest('timeout'), timeoutMs);
  signal?.addEventListener('abort', cancelRequest);
  try {
    const { data } = await axios.get<string>(url, {
      headers: { Accept: accept, 'Cache-Control': 'no-cache, no-store' },
      responseType: 'text',
      withCredentials: false,
      signal: controller.signal,
      onDownloadProgress: ({ loaded, total = 0 }) => {
        if (Math.max(loaded, total) > maxBytes) abortRequest('too-large');
      },
    });
    // Progress events are throttled, and on Android they count compressed bytes.
    return data.length > maxBytes ? createFailure('too-large') : createSuccess(data);
  } catch (error) {
    const isRefused = isAxiosError(error) && (error.response?.status ?? 0) >= 300;
    return createFailure(abortReason ?? (isRefused ? 'http-error' : 'network-error'));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancelRequest);
  }
}
