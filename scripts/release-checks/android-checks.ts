import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import packageJson from '../../package.json';
import { listMergedPermissions, readLibraryManifests } from './android-permissions';
import type { CheckResult } from './check-result';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

function listMimeTypes(manifest: AndroidManifest, actionName: string): (string | undefined)[] {
  return (getMainActivityOrThrow(manifest)['intent-filter'] ?? [])
    .filter(
      ({ action }) => action?.[0]?.$['android:name'] === `android.intent.action.${actionName}`,
    )
    .flatMap(({ data }) => data ?? [])
    .map(({ $ }) => $['android:mimeType']);
}

function listRemovedClassNames(manifest: AndroidManifest): string[] {
  const { service = [], receiver = [] } = getMainApplicationOrThrow(manifest);
  return [...service, ...receiver]
    .filter(({ $ }) => 'tools:node' in $ && $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name'].replace('com.google.android.datatransport.runtime.', ''));
}

async function checkManifest(manifest: AndroidManifest): Promise<CheckResult[]> {
  const attributes = getMainApplicationOrThrow(manifest).$;
  return [
    {
      name: 'Android asks only for the network, the camera and vibration',
      actual: listMergedPermissions(manifest, await readLibraryManifests()),
      expected: ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'CAMERA', 'INTERNET', 'VIBRATE'],
    },
    {
      name: 'Android backs up no data',
      actual: attributes['android:allowBackup'],
      expected: 'false',
    },
    {
      name: 'Android has predictive back off',
      actual: attributes['android:enableOnBackInvokedCallback'],
      expected: 'false',
    },
    {
      name: 'Android accepts shared links, text and images',
      actual: [listMimeTypes(manifest, 'SEND'), listMimeTypes(manifest, 'SEND_MULTIPLE')],
      expected: [['text/plain', 'image/*'], ['image/*']],
    },
    {
      name: "Android removes ML Kit's metrics upload",
      actual: listRemovedClassNames(manifest),
      expected: [
        'backends.TransportBackendDiscovery',
        'scheduling.jobscheduling.JobInfoSchedulerService',
        'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
      ],
    },
  ];
}

export async function checkAndroidProject(projectDirectory: string): Promise<CheckResult[]> {
  const readText = (filePath: string): string =>
    readFileSync(path.join(projectDirectory, filePath), 'utf8');
  const manifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'app/src/main/AndroidManifest.xml'),
  );
  const properties = new Map(
    AndroidConfig.Properties.parsePropertiesFile(readText('gradle.properties'))
      .filter((item) => item.type === 'property')
      .map(({ key, value }) => [key, value]),
  );

  return [
    ...(await checkManifest(manifest)),
    {
      name: 'Android raises the storage limit',
      actual: properties.get('AsyncStorage_db_size_in_MB'),
      expected: '512',
    },
    {
      name: 'Android omits the barcode scanner',
      actual: properties.get('expo.camera.barcode-scanner-enabled'),
      expected: 'false',
    },
    {
      name: 'Android builds expo-camera from source, since the prebuilt one has the scanner',
      actual: packageJson.expo.autolinking.android.buildFromSource.includes('expo-camera'),
      expected: true,
    },
    {
      name: 'Android ignores a repeated launch intent',
      actual: /LAUNCHED_FROM_HISTORY.*super\.onCreate/s.test(
        readText('app/src/main/java/app/spoonswap/MainActivity.kt'),
      ),
      expected: true,
    },
    {
      name: 'Android has a monochrome icon',
      actual: readText('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml').includes(
        '<monochrome',
      ),
      expected: true,
    },
  ];
}
