import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { ImageFile, ImageTiler } from '@application/services/import-services';
import { planImageTiles, type ImageTile } from '@domain/import/ocr/plan-image-tiles';
import { createFailure, createSuccess } from '@domain/result';

import { temporaryImages } from './temporary-images';

/** Releases the native bitmap after `processImage`, because a decoded photo takes about 50 MB. */
async function renderImage<Value>(
  context: ImageManipulatorContext,
  processImage: (image: ImageRef) => Promise<Value>,
): Promise<Value> {
  const image = await context.renderAsync().finally(() => context.release());
  return processImage(image).finally(() => image.release());
}

function saveTile(source: ImageRef, { crop, outputSize }: ImageTile): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(source).crop(crop).resize(outputSize);
  return renderImage(context, (tile) =>
    tile.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 }),
  );
}

export const imageTiler: ImageTiler = {
  async createTiles(uri) {
    const files: ImageFile[] = [];
    try {
      // The size comes from the decoded image, to which the EXIF rotation has been applied.
      await renderImage(ImageManipulator.manipulate(uri), async (source) => {
        for (const tile of planImageTiles(source)) files.push(await saveTile(source, tile));
      });
      return createSuccess(files);
    } catch {
      temporaryImages.deleteImages(files.map((file) => file.uri));
      return createFailure('unreadable-image');
    }
  },
};
