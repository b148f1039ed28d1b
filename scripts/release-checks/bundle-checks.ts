import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { CheckResult } from './check-result';

const MAX_BUNDLE_BYTES = 8_000_000;

/** Source maps give paths from the project root, with a leading slash. */
const DEVELOPMENT_SOURCE = /^\/(?:dev|e2e|test|src\/.*__tests__)\//;
const ENTRY_SOURCE = '/index.ts';

const platformSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformSchema, android: platformSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): CheckResult[] {
  const { size } = statSync(bundlePath);
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  const description = `${path.extname(bundlePath)}, ${(size / 1e6).toFixed(2)} MB`;
  return [
    {
      name: `${platform} bundle (${description}) is under 8 MB`,
      actual: size < MAX_BUNDLE_BYTES,
      expected: true,
    },
    {
      name: `${platform} bundle has the production entry`,
      actual: sources.includes(ENTRY_SOURCE),
      expected: true,
    },
    {
      name: `${platform} bundle has no development or test code`,
      actual: sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      expected: [],
    },
  ];
}

/** Throws when `exportDirectory` lacks a platform's bundle or its source map. */
export function checkBundles(exportDirectory: string): CheckResult[] {
  const { fileMetadata } = metadataSchema.parse(
    readJson(path.join(exportDirectory, 'metadata.json')),
  );
  return Object.entries(fileMetadata).flatMap(([platform, { bundle }]) =>
    checkBundle(platform, path.join(exportDirectory, bundle)),
  );
}
