import { createHash } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

import { storeSharedImage, temporaryImages } from '../temporary-images';

const APP_GROUP_URI = 'file:///var/mobile/AppGroup/';

jest
  .spyOn(Paths, 'appleSharedContainers', 'get')
  .mockReturnValue({ 'group.app.spoonswap': new Directory(APP_GROUP_URI) });

// The library's mock hashes the URI, whereas the native module hashes the content.
jest.spyOn(File.prototype, 'md5', 'get').mockImplementation(function (this: File) {
  return createHash('md5').update(this.textSync()).digest('hex');
});

function createFile(directory: Directory | string, name: string, content = 'pixels') {
  const file = new File(directory, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

beforeEach(() => temporaryImages.deleteImages(temporaryImages.listImages()));

it("deletes the picker's copy of an image", () => {
  const copy = createFile(Paths.cache, 'ImagePicker/copy.png');

  temporaryImages.deleteImages([copy.uri]);

  expect(copy.exists).toBe(false);
});

it("neither moves nor deletes an image outside the app's directories", () => {
  const original = createFile('file:///storage/Pictures/', 'original.jpg');

  temporaryImages.deleteImages([storeSharedImage(original.uri)]);

  expect(original.exists).toBe(true);
});

it('goes on after an image that is already gone', () => {
  const photo = createFile(Paths.cache, 'Camera/photo.jpg');

  temporaryImages.deleteImages([new File(Paths.cache, 'gone.jpg').uri, photo.uri]);

  expect(photo.exists).toBe(false);
});

it('lists images and no other cached file', () => {
  const photo = createFile(Paths.cache, 'Camera/photo.jpg');
  createFile(Paths.cache, 'font.ttf');

  expect(temporaryImages.listImages()).toEqual([photo.uri]);
});

it('gives different shared images of one name different URIs', () => {
  const firstUri = storeSharedImage(createFile(Paths.cache, 'image.png', 'soup').uri);
  const secondUri = storeSharedImage(createFile(Paths.cache, 'image.png', 'salad').uri);

  expect([firstUri, secondUri].map((uri) => new File(uri).textSync())).toEqual(['soup', 'salad']);
});

it('gives an image that is shared twice the same URI', () => {
  const firstUri = storeSharedImage(createFile(APP_GROUP_URI, 'first.png').uri);

  expect(storeSharedImage(createFile(APP_GROUP_URI, 'second.png').uri)).toBe(firstUri);
});
