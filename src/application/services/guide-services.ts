import type { Result } from '@domain/result';

import type { FetchFailure } from './http';

export interface ContentSource {
  /** Null in a build that has no update address. */
  manifestUrl: string | null;
  fetchManifest: (url: string, signal: AbortSignal) => Promise<Result<string, FetchFailure>>;
  /** Fails with 'too-large' for a guide over 10 MB. */
  fetchGuide: (url: string, signal: AbortSignal) => Promise<Result<string, FetchFailure>>;
}

/** The directory of downloaded guides. Every method may reject, and a write is not atomic. */
export interface GuideFiles {
  listFileNames: () => Promise<string[]>;
  readFile: (name: string) => Promise<string>;
  writeFile: (name: string, text: string) => Promise<void>;
  deleteFile: (name: string) => Promise<void>;
}

export interface Checksums {
  /** Returns the digest of the UTF-8 bytes of `text`, in lowercase hexadecimal. */
  computeSha256: (text: string) => Promise<string>;
}

export interface GuideServices {
  contentSource: ContentSource;
  guideFiles: GuideFiles;
  checksums: Checksums;
}
