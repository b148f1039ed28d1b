import { createFailure } from '@domain/result';
import { createFakeImportServices, createFakeTemporaryImages } from '@test/fakes/import-services';

import { importImages } from '../import-images';

const FAILING_READER = { recognizeLines: async () => createFailure('recognition-failed') };

function runImport(imageUris: string[], overrides = {}, signal = new AbortController().signal) {
  return importImages(
    imageUris,
    { ...createFakeImportServices(), ...overrides },
    { signal, onProgress: () => undefined },
  );
}

it('deletes the tiles and keeps the pages', async () => {
  const temporaryImages = createFakeTemporaryImages();

  await runImport(['front.jpg', 'back.jpg'], { temporaryImages });

  expect(temporaryImages.deletedUris).toEqual(['tile-front.jpg', 'tile-back.jpg']);
});

it('deletes the tiles when recognition fails', async () => {
  const temporaryImages = createFakeTemporaryImages();

  await runImport(['front.jpg'], { temporaryImages, ocrReader: FAILING_READER });

  expect(temporaryImages.deletedUris).toEqual(['tile-front.jpg']);
});

it('starts no further page after it is cancelled', async () => {
  const temporaryImages = createFakeTemporaryImages();

  await runImport(['front.jpg', 'back.jpg'], { temporaryImages }, AbortSignal.abort());

  expect(temporaryImages.deletedUris).toEqual(['tile-front.jpg']);
});

it('fails when one of several pages has no text', async () => {
  expect(await runImport(['front.jpg', 'blurred.jpg'])).toEqual({ isOk: false, reason: 'no-text' });
});

it('refuses more than ten images', async () => {
  expect(await runImport(Array(11).fill('front.jpg'))).toEqual({
    isOk: false,
    reason: 'too-many-images',
  });
});
