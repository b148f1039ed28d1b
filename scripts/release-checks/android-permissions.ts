import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

function listPackageDirectories(parentDirectory: string): string[] {
  return readdirSync(parentDirectory).flatMap((name) => {
    const directory = path.join(parentDirectory, name);
    return name.startsWith('@') ? listPackageDirectories(directory) : [directory];
  });
}

export function readLibraryManifests(): Promise<AndroidManifest[]> {
  const manifestPaths = listPackageDirectories('node_modules')
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

/** Merges permissions as Gradle does: all that are declared, less those that the app removes. */
export function listMergedPermissions(
  appManifest: AndroidManifest,
  libraryManifests: AndroidManifest[],
): string[] {
  const names = new Set(
    [appManifest, ...libraryManifests]
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .map(({ $ }) => $['android:name']),
  );
  for (const { $ } of appManifest.manifest['uses-permission'] ?? []) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}
