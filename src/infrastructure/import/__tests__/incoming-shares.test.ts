import { addEventListener, getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

import { incomingShares } from '../incoming-shares';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getLinkingURL: jest.fn(() => null),
}));
jest.mock('expo-share-intent', () => ({
  parseShareIntent: jest.requireActual('expo-share-intent').parseShareIntent,
  getShareExtensionKey: () => 'spoonswapShareKey',
  ShareIntentModule: {
    addListener: jest.fn(),
    clearShareIntent: jest.fn(),
    getShareIntent: jest.fn(),
  },
}));
jest.mock('../temporary-images', () => ({ storeSharedImage: (uri: string) => uri }));

const SHARE_URL = 'spoonswap://dataUrl=spoonswapShareKey?nonce=1#weburl';
const UNREADABLE_SHARE = { isOk: false, reason: 'unreadable-share' };
const nativeModule = jest.mocked(ShareIntentModule);

function emitNativeEvent(eventName: string, value: unknown) {
  const listener = jest.fn();
  incomingShares.addListener(listener);
  new Map(nativeModule.addListener.mock.calls).get(eventName)({ value });
  return listener.mock.calls[0][0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('keeps the whole text of an Android share that holds a link', () => {
  const text = '2 eggs\nFrom https://recipe.example/omelette';

  expect(emitNativeEvent('onChange', { type: 'text', text, meta: { title: null } }).value).toEqual({
    text,
    imageUris: [],
    pageHtml: null,
  });
});

it('reads one Android image, beside which the native module puts a stray pair', () => {
  const image = {
    contentUri: 'content://photos/1',
    filePath: '/cache/a.png',
    mimeType: 'image/png',
  };

  expect(emitNativeEvent('onChange', { files: [image, ['type', 'file']] }).value.imageUris).toEqual(
    ['file:///cache/a.png'],
  );
});

it("reads Safari's page data", () => {
  const meta = JSON.stringify({
    spoonswapPageUrl: 'https://recipe.example/pie',
    spoonswapPageHtml: '<p>Pie</p>',
  });
  const payload = JSON.stringify({ weburls: [{ url: 'https://recipe.example/', meta }] });

  expect(emitNativeEvent('onChange', payload).value).toEqual({
    text: 'https://recipe.example/pie',
    imageUris: [],
    pageHtml: '<p>Pie</p>',
  });
});

it('reports a file that is not an image', () => {
  const payload = JSON.stringify({
    files: [{ path: 'file:///a.pdf', mimeType: 'application/pdf' }],
  });

  expect(emitNativeEvent('onChange', payload)).toEqual(UNREADABLE_SHARE);
});

it('reports a native error', () => {
  expect(emitNativeEvent('onError', 'empty uri for file sharing')).toEqual(UNREADABLE_SHARE);
});

it("clears the native module's copy of a share", () => {
  emitNativeEvent('onChange', { text: '2 eggs' });

  expect(nativeModule.clearShareIntent).toHaveBeenCalledWith('spoonswapShareKey');
});

it('clears a share that the native module fails to read', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  nativeModule.getShareIntent.mockRejectedValueOnce(new Error('Permission Denial'));

  await new Promise((resolve) => incomingShares.addListener(resolve));

  expect(nativeModule.clearShareIntent).toHaveBeenCalledWith('spoonswapShareKey');
});

it('requests a share each time the app becomes active on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  incomingShares.addListener(jest.fn());
  const [[, changeAppState]] = jest.mocked(AppState.addEventListener).mock.calls;

  changeAppState('background');
  changeAppState('active');

  expect(nativeModule.getShareIntent).toHaveBeenCalledTimes(2);
});

it('requests the launch share on iOS', () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce(SHARE_URL);

  incomingShares.addListener(jest.fn());

  expect(nativeModule.getShareIntent.mock.calls).toEqual([[SHARE_URL]]);
});

it('requests the launch share on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  incomingShares.addListener(jest.fn());

  expect(nativeModule.getShareIntent.mock.calls).toEqual([['']]);
});

it("passes only the extension's URLs to the native module", () => {
  incomingShares.addListener(jest.fn());
  const [[, openUrl]] = jest.mocked(addEventListener).mock.calls;

  openUrl({ url: 'spoonswap://dataUrl=spoonswapShareKey' });
  openUrl({ url: SHARE_URL });

  expect(nativeModule.getShareIntent.mock.calls).toEqual([[SHARE_URL]]);
});
