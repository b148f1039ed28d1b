import type { GuideFiles, GuideServices } from '@application/services/guide-services';
import { attemptWrite } from '@application/storage/stored-record';
import { GUIDE_SCHEMA_VERSION, type Guide } from '@domain/guide/guide-schema';
import { createFailure, createSuccess, type Result } from '@domain/result';

type StorageServices = Pick<GuideServices, 'guideFiles' | 'checksums'>;

export type StoreGuideFailure = 'storage-full' | 'write-failed';

/**
 * A file's name holds these fields. There is thus no second record to keep in step with the file,
 * a new version never overwrites the previous one, and a partly written file fails its checksum.
 */
interface GuideDescriptor {
  schemaVersion: number;
  version: number;
  checksum: string;
}

const FILE_NAME = /^guide-(\d+)-(\d+)-([0-9a-f]{64})\.json$/;

function formatFileName({ schemaVersion, version, checksum }: GuideDescriptor): string {
  return `guide-${schemaVersion}-${version}-${checksum}.json`;
}

function parseFileName(name: string): GuideDescriptor | null {
  const [, schemaVersion, version, checksum] = FILE_NAME.exec(name) ?? [];
  if (checksum === undefined) return null;
  return { schemaVersion: Number(schemaVersion), version: Number(version), checksum };
}

/** Returns null when the file cannot be read or does not match its checksum. */
async function readVerifiedText(
  descriptor: GuideDescriptor,
  { guideFiles, checksums }: StorageServices,
): Promise<string | null> {
  try {
    const text = await guideFiles.readFile(formatFileName(descriptor));
    return (await checksums.computeSha256(text)) === descriptor.checksum ? text : null;
  } catch {
    return null;
  }
}

function listFileNames(guideFiles: GuideFiles): Promise<string[]> {
  return guideFiles.listFileNames().catch(() => []);
}

/** A file that cannot be deleted only takes up space, so failures are ignored. */
async function deleteOtherFiles(
  keptGuides: readonly GuideDescriptor[],
  guideFiles: GuideFiles,
): Promise<void> {
  const keptNames = keptGuides.map(formatFileName);
  const otherNames = (await listFileNames(guideFiles)).filter((name) => !keptNames.includes(name));
  await Promise.allSettled(otherNames.map((name) => guideFiles.deleteFile(name)));
}

/** Returns the newest intact download that is newer than `bundledVersion`. Never rejects. */
export async function loadStoredGuide(
  bundledVersion: number,
  services: StorageServices,
): Promise<Guide | null> {
  const candidates = (await listFileNames(services.guideFiles))
    .flatMap((name) => parseFileName(name) ?? [])
    .filter(
      ({ schemaVersion, version }) =>
        schemaVersion === GUIDE_SCHEMA_VERSION && version > bundledVersion,
    )
    .sort((first, second) => second.version - first.version);
  await deleteOtherFiles(candidates, services.guideFiles);
  for (const descriptor of candidates) {
    const text = await readVerifiedText(descriptor, services);
    // The checksum proves that this is the text that was validated before it was stored.
    if (text !== null) return JSON.parse(text) as Guide;
  }
  return null;
}

/** Stores a validated guide. Earlier downloads are deleted only once this one reads back intact. */
export async function storeGuide(
  descriptor: GuideDescriptor,
  text: string,
  services: StorageServices,
): Promise<Result<null, StoreGuideFailure>> {
  const { guideFiles } = services;
  const name = formatFileName(descriptor);
  const write = await attemptWrite(() => guideFiles.writeFile(name, text));
  if (write.isOk && (await readVerifiedText(descriptor, services)) !== null) {
    await deleteOtherFiles([descriptor], guideFiles);
    return createSuccess(null);
  }
  await guideFiles.deleteFile(name).catch(() => undefined);
  return createFailure(
    !write.isOk && write.reason === 'storage-full' ? 'storage-full' : 'write-failed',
  );
}
