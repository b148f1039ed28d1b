import { launchImageLibraryAsync } from 'expo-image-picker';

import { imagePicker } from '../image-picker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const launchPicker = jest.mocked(launchImageLibraryAsync);

it('returns the chosen images in order', async () => {
  const assets = ['file:///b.png', 'file:///a.png'].map((uri) => ({ uri, width: 0, height: 0 }));
  launchPicker.mockResolvedValue({ canceled: false, assets });

  expect(await imagePicker.pickImages(10)).toEqual({
    isOk: true,
    value: ['file:///b.png', 'file:///a.png'],
  });
});

it('returns no images when the user cancels', async () => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImages(10)).toEqual({ isOk: true, value: [] });
});

it('reports an image that cannot be loaded', async () => {
  launchPicker.mockRejectedValue({ code: 'ERR_FAILED_TO_READ_IMAGE' });

  expect(await imagePicker.pickImages(10)).toEqual({ isOk: false, reason: 'pick-failed' });
});
