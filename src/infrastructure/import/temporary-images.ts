import { Directory, File, Paths } from 'expo-file-system';

import type { TemporaryImages } from '@application/services/import-services';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write, inside the cache. */
const LIBRARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];
const IMAGE_FILE_NAME = /\.(?:avif|bmp|gif|hei[cf]|jpe?g|png|tiff?|webp)$/i;

/** Shares are copied to the cache root on Android, and to the app group's container on iOS. */
function listImageDirectories(): Directory[] {
  return [
    Paths.cache,
    ...LIBRARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)),
    ...Object.values(Paths.appleSharedContainers),
  ];
}

/** On iOS /var is a link to /private/var, and libraries report either form. */
function getCanonicalPath(uri: string): string {
  return uri.replace(/^(?:file:\/\/)?(?:\/private)?/, '').replace(/\/$/, '');
}

function isTemporaryFile(uri: string): boolean {
  const parentPath = getCanonicalPath(uri.slice(0, uri.lastIndexOf('/')));
  return listImageDirectories().some((directory) => getCanonicalPath(directory.uri) === parentPath);
}

function listDirectoryImages(directory: Directory): string[] {
  try {
    return directory
      .list()
      .map((entry) => entry.uri)
      .filter((uri) => IMAGE_FILE_NAME.test(uri));
  } catch {
    // A library creates its directory on first use.
    return [];
  }
}

function deleteFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The file is already gone, or is left for the cleanup at the next start.
  }
}

export const temporaryImages: TemporaryImages = {
  listImages: () => listImageDirectories().flatMap(listDirectoryImages),
  deleteImages: (uris) => uris.filter(isTemporaryFile).forEach(deleteFile),
};

/**
 * Moves the copy of a shared image into the cache, named by its content, and returns its new URI.
 * Android names the copy as the sender did, so two different shares can have one name; iOS names
 * it at random and puts it in a container that iCloud backs up. Throws when the move fails.
 */
export function storeSharedImage(uri: string): string {
  if (!isTemporaryFile(uri)) return uri;
  const file = new File(uri);
  const destination = new File(Paths.cache, `shared-${file.md5}${file.extension}`);
  file.moveSync(destination, { overwrite: true });
  return destination.uri;
}
