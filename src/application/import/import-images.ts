import type { ImportServices } from '@application/services/import-services';
import type { OcrPage } from '@domain/import/ocr/ocr-page';
import { parseOcrPages } from '@domain/import/ocr/parse-ocr-pages';
import { createFailure, createSuccess } from '@domain/result';

import { enterStage, type ImportJob, type ImportResult } from './import-job';

export const MAX_IMAGE_COUNT = 10;

type ImageServices = Pick<ImportServices, 'imageTiler' | 'ocrReader' | 'temporaryImages'>;

/** Returns one `OcrPage` per tile. The tiles are deleted on every outcome. */
async function recognizeImage(
  uri: string,
  { imageTiler, ocrReader, temporaryImages }: ImageServices,
  signal: AbortSignal,
): Promise<ImportResult<OcrPage[]>> {
  const tiles = await imageTiler.createTiles(uri);
  if (!tiles.isOk) return tiles;
  try {
    const pages: OcrPage[] = [];
    for (const tile of tiles.value) {
      const lines = await ocrReader.recognizeLines(tile.uri);
      if (signal.aborted) return createFailure('cancelled');
      if (!lines.isOk) return lines;
      pages.push({ width: tile.width, height: tile.height, lines: lines.value });
    }
    return createSuccess(pages);
  } finally {
    temporaryImages.deleteImages(tiles.value.map((tile) => tile.uri));
  }
}

/** Reads `imageUris`, in order, as one recipe. The caller owns and deletes them. */
export async function importImages(
  imageUris: readonly string[],
  services: ImageServices,
  job: ImportJob,
): Promise<ImportResult> {
  if (imageUris.length > MAX_IMAGE_COUNT) return createFailure('too-many-images');
  const allPages: OcrPage[] = [];
  for (const [imageIndex, uri] of imageUris.entries()) {
    job.onProgress({ stage: 'reading-images', imageIndex });
    const pages = await recognizeImage(uri, services, job.signal);
    if (!pages.isOk) return pages;
    // Skipping a blurred page would drop its ingredients without the user knowing.
    if (pages.value.every((page) => page.lines.length === 0)) return createFailure('no-text');
    allPages.push(...pages.value);
  }
  await enterStage(job, 'finding-recipe');
  return parseOcrPages(allPages);
}
