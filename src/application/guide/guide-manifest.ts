import { z } from 'zod';

import { createFailure, createSuccess, type Result } from '@domain/result';
import { parseJson } from '@domain/text/parse-json';

const manifestSchema = z.object({
  version: z.int().positive(),
  schemaVersion: z.int().positive(),
  checksum: z.hash('sha256').toLowerCase(),
  url: z.string().min(1),
});

export type GuideManifest = z.infer<typeof manifestSchema>;

/** Returns `url` resolved against `baseUrl`, or null unless the result is a valid HTTPS URL. */
export function resolveHttpsUrl(url: string, baseUrl?: string): string | null {
  if (!URL.canParse(url, baseUrl)) return null;
  const { protocol, href } = new URL(url, baseUrl);
  return protocol === 'https:' ? href : null;
}

/** Returns the manifest with an absolute `url`. */
export function parseManifest(
  text: string,
  manifestUrl: string,
): Result<GuideManifest, 'invalid-manifest' | 'insecure-url'> {
  const { data: manifest } = manifestSchema.safeParse(parseJson(text));
  if (!manifest) return createFailure('invalid-manifest');
  const url = resolveHttpsUrl(manifest.url, manifestUrl);
  return url === null ? createFailure('insecure-url') : createSuccess({ ...manifest, url });
}
