import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { PermissionKind, Permissions } from '@application/services/import-services';

// expo-camera uses the same system permission, but documents only a React hook for it.
const PERMISSION_CALLS = {
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  photos: { get: getMediaLibraryPermissionsAsync, request: requestMediaLibraryPermissionsAsync },
};

async function isGranted(kind: PermissionKind, method: 'get' | 'request'): Promise<boolean> {
  // Android's photo picker grants access per image, so the app declares no storage permission.
  if (kind === 'photos' && Platform.OS === 'android') return true;
  const response = await PERMISSION_CALLS[kind][method]().catch(() => null);
  return response?.granted ?? false;
}

export const devicePermissions: Permissions = {
  requestPermission: (kind) => isGranted(kind, 'request'),
  hasPermission: (kind) => isGranted(kind, 'get'),
  openSettings,
};
