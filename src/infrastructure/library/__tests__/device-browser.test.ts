import { openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';

import { deviceBrowser } from '../device-browser';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(),
}));

it('resolves when the user closes the browser', async () => {
  jest.mocked(openBrowserAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });
  await expect(deviceBrowser.openPage('https://example.com')).resolves.toBeUndefined();
});

it('rejects when the device has no browser', async () => {
  jest.mocked(openBrowserAsync).mockRejectedValue(new Error('No matching browser activity found'));
  await expect(deviceBrowser.openPage('https://example.com')).rejects.toThrow(
    'No matching browser',
  );
});
