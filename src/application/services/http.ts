export type FetchFailure = 'cancelled' | 'http-error' | 'network-error' | 'timeout' | 'too-large';

export interface FetchOptions {
  /** The value of the Accept header. */
  accept: string;
  maxBytes: number;
  /** Covers the whole request, including redirects and the body. */
  timeoutMs: number;
  signal?: AbortSignal | undefined;
}
