import { ImageManipulator } from 'expo-image-manipulator';

import { imageTiler } from '../image-tiler';
import { temporaryImages } from '../temporary-images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('../temporary-images', () => ({ temporaryImages: { deleteImages: jest.fn() } }));

const SCROLLING_SCREENSHOT_SIZE = { width: 1000, height: 5000 };

/** Returns the native objects that have not been released. */
function mockManipulator(sourceSize: { width: number; height: number }, maxFileCount = Infinity) {
  const retainedObjects = new Set<object>();
  let fileCount = 0;

  function retainObject(fields: object) {
    retainedObjects.add(fields);
    return { ...fields, release: () => retainedObjects.delete(fields) };
  }

  async function saveImage(size: object) {
    if (fileCount === maxFileCount) throw new Error('ERR_IMAGE_WRITE_FAILED');
    fileCount += 1;
    return { uri: `file:///tile-${fileCount}.jpg`, ...size };
  }

  (ImageManipulator.manipulate as jest.Mock).mockImplementation(() => {
    let size = sourceSize;
    const context = retainObject({
      crop: () => context,
      resize(outputSize: typeof sourceSize) {
        size = outputSize;
        return context;
      },
      renderAsync: async () => retainObject({ ...size, saveAsync: () => saveImage(size) }),
    });
    return context;
  });
  return retainedObjects;
}

it('downscales a photo to 2,048 pixels', async () => {
  mockManipulator({ width: 3024, height: 4032 });

  expect(await imageTiler.createTiles('file:///photo.jpg')).toEqual({
    isOk: true,
    value: [{ uri: 'file:///tile-1.jpg', width: 1536, height: 2048 }],
  });
});

it('cuts a scrolling screenshot into tiles at its full width', async () => {
  mockManipulator(SCROLLING_SCREENSHOT_SIZE);

  expect(await imageTiler.createTiles('file:///page.png')).toMatchObject({
    value: [{ width: 1000 }, { width: 1000 }, { width: 1000 }],
  });
});

it('releases every native image', async () => {
  const retainedObjects = mockManipulator(SCROLLING_SCREENSHOT_SIZE);

  await imageTiler.createTiles('file:///page.png');

  expect(retainedObjects.size).toBe(0);
});

it('deletes the tiles already written when a later one fails', async () => {
  mockManipulator(SCROLLING_SCREENSHOT_SIZE, 1);

  expect(await imageTiler.createTiles('file:///page.png')).toEqual({
    isOk: false,
    reason: 'unreadable-image',
  });
  expect(temporaryImages.deleteImages).toHaveBeenCalledWith(['file:///tile-1.jpg']);
});
