import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { devicePermissions } from '../device-permissions';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ status: 'undetermined', granted: false }),
  requestCameraPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  getMediaLibraryPermissionsAsync: async () => ({ granted: true, accessPrivileges: 'limited' }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false, accessPrivileges: 'none' }),
}));

it('checks without prompting', async () => {
  expect(await devicePermissions.hasPermission('camera')).toBe(false);
});

it("returns the user's answer to the prompt", async () => {
  expect(await devicePermissions.requestPermission('camera')).toBe(true);
});

it('treats a failed request as denied', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockRejectedValueOnce(new Error('no activity'));

  expect(await devicePermissions.requestPermission('camera')).toBe(false);
});

it('accepts limited photo access', async () => {
  expect(await devicePermissions.hasPermission('photos')).toBe(true);
});

it.each([
  { platform: 'android', isExpectedGranted: true },
  { platform: 'ios', isExpectedGranted: false },
] as const)(
  'answers $isExpectedGranted on $platform without the photo library permission',
  async ({ platform, isExpectedGranted }) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(await devicePermissions.requestPermission('photos')).toBe(isExpectedGranted);
  },
);
