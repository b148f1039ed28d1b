import { createHash } from 'node:crypto';

import type {
  ContentSource,
  GuideFiles,
  GuideServices,
} from '@application/services/guide-services';
import { getBundledGuideIndex } from '@domain/guide/bundled-guide';
import { GUIDE_SCHEMA_VERSION, type Guide } from '@domain/guide/guide-schema';
import { createFailure, createSuccess } from '@domain/result';

export const BUNDLED_VERSION = getBundledGuideIndex().guide.meta.version;
export const NEXT_VERSION = BUNDLED_VERSION + 1;

export function computeSha256(text: string) {
  return createHash('sha256').update(text).digest('hex');
}

/** Returns the text of the bundled guide under `version`, with `changes` applied. */
export function createGuideText(version = NEXT_VERSION, changes: Partial<Guide> = {}) {
  const { guide } = getBundledGuideIndex();
  return JSON.stringify({ ...guide, meta: { ...guide.meta, version }, ...changes });
}

/** Serves `guideText` with a manifest for the next version, whose fields `manifestFields` replace. */
export function createFakeContentSource(guideText = createGuideText(), manifestFields = {}) {
  const requestedUrls: string[] = [];
  const manifest = {
    version: NEXT_VERSION,
    schemaVersion: GUIDE_SCHEMA_VERSION,
    checksum: computeSha256(guideText),
    url: 'guide.json',
    ...manifestFields,
  };
  const createResponder = (text: string) => async (url: string) => {
    requestedUrls.push(url);
    return createSuccess(text);
  };
  const contentSource: ContentSource = {
    manifestUrl: 'https://guide.example/content/manifest.json',
    fetchManifest: createResponder(JSON.stringify(manifest)),
    fetchGuide: createResponder(guideText),
  };
  return { ...contentSource, requestedUrls };
}

export function createFakeGuideFiles() {
  const textsByName = new Map<string, string>();
  const guideFiles: GuideFiles = {
    listFileNames: async () => [...textsByName.keys()],
    async readFile(name) {
      const text = textsByName.get(name);
      if (text === undefined) throw new Error(`guide file "${name}" does not exist`);
      return text;
    },
    writeFile: async (name, text) => void textsByName.set(name, text),
    deleteFile: async (name) => void textsByName.delete(name),
  };
  return { ...guideFiles, textsByName };
}

/** The services of a build without an update address. The checksums are real. */
export function createFakeGuideServices(): GuideServices {
  return {
    contentSource: {
      manifestUrl: null,
      fetchManifest: async () => createFailure('network-error'),
      fetchGuide: async () => createFailure('network-error'),
    },
    guideFiles: createFakeGuideFiles(),
    checksums: { computeSha256: async (text) => computeSha256(text) },
  };
}
