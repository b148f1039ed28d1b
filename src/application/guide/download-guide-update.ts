import type { CoreServices } from '@application/services/core-services';
import type { ContentSource, GuideServices } from '@application/services/guide-services';
import type { FetchFailure } from '@application/services/http';
import { GUIDE_SCHEMA_VERSION, type Guide } from '@domain/guide/guide-schema';
import { validateGuide } from '@domain/guide/validate-guide';
import { createFailure, createSuccess, type Result } from '@domain/result';
import { parseJson } from '@domain/text/parse-json';

import { parseManifest, resolveHttpsUrl, type GuideManifest } from './guide-manifest';
import { storeGuide, type StoreGuideFailure } from './stored-guides';

export type UpdateServices = GuideServices & Pick<CoreServices, 'connectivity'>;

export type UpdateStage = 'checking' | 'downloading' | 'installing';

export interface UpdateJob {
  /** Cancels the two requests. The 'installing' stage always runs to its end. */
  signal: AbortSignal;
  onStage: (stage: UpdateStage) => void;
}

export type UpdateFailure =
  | FetchFailure
  | StoreGuideFailure
  | 'not-configured'
  | 'insecure-url'
  | 'offline'
  | 'invalid-manifest'
  | 'schema-mismatch'
  | 'checksum-mismatch'
  | 'invalid-content'
  | 'version-mismatch';

/** The value is null when the current guide is up to date. */
export type UpdateResult = Result<Guide | null, UpdateFailure>;

/** Runs `request`, and reports 'offline' when the device has no connection before or after it. */
async function requestOnline(
  request: () => ReturnType<ContentSource['fetchGuide']>,
  { connectivity }: UpdateServices,
): Promise<Result<string, UpdateFailure>> {
  if (!(await connectivity.isOnline())) return createFailure('offline');
  const response = await request();
  if (response.isOk || response.reason === 'cancelled') return response;
  return (await connectivity.isOnline()) ? response : createFailure('offline');
}

async function downloadManifest(
  services: UpdateServices,
  signal: AbortSignal,
): Promise<Result<GuideManifest, UpdateFailure>> {
  const { contentSource } = services;
  if (contentSource.manifestUrl === null) return createFailure('not-configured');
  const url = resolveHttpsUrl(contentSource.manifestUrl);
  if (url === null) return createFailure('insecure-url');
  const text = await requestOnline(() => contentSource.fetchManifest(url, signal), services);
  return text.isOk ? parseManifest(text.value, url) : text;
}

async function installGuide(
  text: string,
  manifest: GuideManifest,
  services: UpdateServices,
): Promise<UpdateResult> {
  const checksum = await services.checksums.computeSha256(text);
  if (checksum !== manifest.checksum) return createFailure('checksum-mismatch');
  const guide = validateGuide(parseJson(text));
  if (!guide.isOk) return guide;
  if (guide.value.meta.version !== manifest.version) return createFailure('version-mismatch');
  const write = await storeGuide(manifest, text, services);
  return write.isOk ? guide : write;
}

/** Downloads, verifies and stores the published guide when it is newer than `currentVersion`. */
export async function downloadGuideUpdate(
  currentVersion: number,
  services: UpdateServices,
  { signal, onStage }: UpdateJob,
): Promise<UpdateResult> {
  onStage('checking');
  const manifest = await downloadManifest(services, signal);
  if (!manifest.isOk) return manifest;
  const { version, schemaVersion, url } = manifest.value;
  if (version <= currentVersion) return createSuccess(null);
  if (schemaVersion !== GUIDE_SCHEMA_VERSION) return createFailure('schema-mismatch');

  onStage('downloading');
  const text = await requestOnline(() => services.contentSource.fetchGuide(url, signal), services);
  if (!text.isOk) return text;

  onStage('installing');
  return installGuide(text.value, manifest.value, services);
}
