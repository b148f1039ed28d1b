import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { MAX_IMAGE_COUNT } from '@application/import/import-images';

import type { CheckResult } from './check-result';

const APP_TARGET = 'Spoonswap';
const EXTENSION_TARGET = 'AddtoSpoonswap';
const APP_GROUP_KEY = 'com.apple.security.application-groups';

export function checkIosProject(projectDirectory: string): CheckResult[] {
  const readText = (...segments: string[]): string =>
    readFileSync(path.join(projectDirectory, ...segments), 'utf8');
  const info = plist.parse(readText(APP_TARGET, 'Info.plist'));
  const entitlements = plist.parse(readText(APP_TARGET, `${APP_TARGET}.entitlements`));
  const privacyManifest = plist.parse(readText(APP_TARGET, 'PrivacyInfo.xcprivacy'));
  const extensionInfo = plist.parse(readText(EXTENSION_TARGET, 'ShareExtension-Info.plist'));
  const usageKeys = Object.keys(info)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

  return [
    {
      name: 'iOS asks only for the camera and photos',
      actual: usageKeys,
      expected: ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'],
    },
    {
      name: 'iOS permission texts state their purpose',
      actual: usageKeys.filter((key) => !info[key].includes('recipe')),
      expected: [],
    },
    {
      name: 'iOS has no entitlement but the app group',
      actual: Object.keys(entitlements),
      expected: [APP_GROUP_KEY],
    },
    {
      name: 'iOS declares no tracking and no collected data',
      actual: [privacyManifest.NSPrivacyTracking, privacyManifest.NSPrivacyCollectedDataTypes],
      expected: [false, []],
    },
    {
      name: 'iOS excludes stored data from backups',
      actual: info.RCTAsyncStorageExcludeFromBackup,
      expected: true,
    },
    {
      name: 'iOS requires HTTPS',
      actual: info.NSAppTransportSecurity.NSAllowsArbitraryLoads,
      expected: false,
    },
    {
      name: 'iOS follows the system colour scheme',
      actual: info.UIUserInterfaceStyle,
      expected: 'Automatic',
    },
    {
      name: 'iOS accepts shared links, pages, text and images',
      actual: { ...extensionInfo.NSExtension.NSExtensionAttributes.NSExtensionActivationRule },
      expected: {
        NSExtensionActivationSupportsWebURLWithMaxCount: 1,
        NSExtensionActivationSupportsWebPageWithMaxCount: 1,
        NSExtensionActivationSupportsText: true,
        NSExtensionActivationSupportsImageWithMaxCount: MAX_IMAGE_COUNT,
      },
    },
    {
      name: "iOS passes Safari's page data along",
      actual: readText(EXTENSION_TARGET, 'ShareExtensionPreprocessor.js').includes(
        'metas.spoonswapPageHtml',
      ),
      expected: true,
    },
    {
      name: 'iOS keeps a shared link that a title or an image follows',
      actual: readText(EXTENSION_TARGET, 'ShareViewController.swift').includes(
        'let content = await mergeLinkAttachments(',
      ),
      expected: true,
    },
    {
      name: 'iOS does not link ML Kit',
      actual: /^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'$/m.test(readText('Podfile')),
      expected: true,
    },
  ];
}
