import { addEventListener, getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

import type { IncomingShares, ShareListener } from '@application/services/import-services';
import type { IncomingShare } from '@domain/import/share/route-share';
import { createFailure, createSuccess, type Result } from '@domain/result';

import { storeSharedImage } from './temporary-images';

/** The URL with which the iOS share extension opens the app. Any other crashes the native module. */
const SHARE_URL = /:\/\/dataUrl=[^#]+#(?:file|media|text|weburl)$/;

/** `payload` is a JSON string on iOS and an object on Android. */
function readShare(payload: string): Result<IncomingShare, 'unreadable-share'> {
  try {
    const { text, files, meta } = parseShareIntent(payload, {});
    const images = (files ?? []).filter((file) => file.mimeType.startsWith('image/'));
    if (files?.length && images.length === 0) return createFailure('unreadable-share');
    return createSuccess({
      // plugins/safari-page-data.js writes both `meta` keys.
      text: meta?.spoonswapPageUrl ?? text ?? null,
      pageHtml: meta?.spoonswapPageHtml || null,
      imageUris: [...new Set(images.map((image) => storeSharedImage(image.path)))],
    });
  } catch {
    return createFailure('unreadable-share');
  }
}

/** Calls `requestShare` now and whenever the native module may hold a share that it has not sent. */
function watchPendingShares(requestShare: (url: string) => void): { remove: () => void } {
  if (Platform.OS === 'android') {
    requestShare('');
    return AppState.addEventListener('change', (appState) => {
      if (appState === 'active') requestShare('');
    });
  }
  function handleUrl(url: string | null): void {
    if (url !== null && SHARE_URL.test(url)) requestShare(url);
  }
  handleUrl(getLinkingURL());
  return addEventListener('url', ({ url }) => handleUrl(url));
}

/** Each share is copied at once. The library's own hook drops it when the app goes inactive. */
function addListener(listener: ShareListener): () => void {
  /** Android keeps a share that it failed to read, and would report it on every return. */
  const reportShare: ShareListener = (share) => {
    void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    listener(share);
  };
  const reportFailure = (): void => reportShare(createFailure('unreadable-share'));
  const subscriptions = [
    ShareIntentModule?.addListener('onChange', ({ value }) => reportShare(readShare(value))),
    ShareIntentModule?.addListener('onError', reportFailure),
    // `getShareIntent` is typed as returning a string, but is asynchronous on both platforms.
    watchPendingShares(
      (url) => void Promise.resolve(ShareIntentModule?.getShareIntent(url)).catch(reportFailure),
    ),
  ];
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}

export const incomingShares: IncomingShares = { addListener };
