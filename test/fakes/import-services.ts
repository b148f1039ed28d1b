import type {
  ImportServices,
  OcrReader,
  PageFetcher,
  ShareListener,
} from '@application/services/import-services';
import type { IncomingShare } from '@domain/import/share/route-share';
import { createFailure, createSuccess } from '@domain/result';

export const RECIPE_URL = 'https://recipe.example/leek-soup';
export const NEWS_URL = 'https://news.example/harvest';
export const SLOW_URL = 'https://slow.example/stew';
export const REFUSED_URL = 'https://refused.example/pie';

export const RECIPE_HTML = `<script type="application/ld+json">${JSON.stringify({
  '@type': 'Recipe',
  name: 'Leek soup',
  recipeIngredient: ['3 leeks', '2 tbsp butter', '1 cup milk'],
  recipeInstructions: ['Cook the leeks in the butter.', 'Add the milk and simmer.'],
})}</script>`;

const PAGES: Record<string, string> = {
  [RECIPE_URL]: RECIPE_HTML,
  [NEWS_URL]: '<h1>A record harvest</h1><p>Growers expect prices to fall this autumn.</p>',
};

/** The text in each image that the fake recognizer knows. Any other image has no text. */
const IMAGE_TEXTS: Record<string, string[]> = {
  'front.jpg': ['Oat biscuits', 'Ingredients', '2 cups oats', '4 tbsp butter'],
  'back.jpg': ['Directions', '1. Rub the butter into the oats.', '2. Bake for 12 minutes.'],
};

/** `SLOW_URL` answers only when it is cancelled, and an unknown address is refused. */
const fakePageFetcher: PageFetcher = {
  async fetchPage(url, signal) {
    if (url === SLOW_URL) {
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      return createFailure('cancelled');
    }
    const html = PAGES[url];
    return html === undefined ? createFailure('http-error') : createSuccess(html);
  },
};

const fakeOcrReader: OcrReader = {
  async recognizeLines(tileUri) {
    const texts = IMAGE_TEXTS[tileUri.replace('tile-', '')] ?? [];
    return createSuccess(
      texts.map((text, index) => ({
        text,
        x: 80,
        y: 200 + index * 60,
        width: text.length * 16,
        height: 32,
      })),
    );
  },
};

export function createFakePermissions(isInitiallyGranted: boolean) {
  const permissions = {
    isGranted: isInitiallyGranted,
    requestPermission: async (): Promise<boolean> => permissions.isGranted,
    hasPermission: async (): Promise<boolean> => permissions.isGranted,
    openSettings: async () => undefined,
  };
  return permissions;
}

export function createFakeImagePicker(...imageUris: string[]) {
  return { pickImages: async (maxCount: number) => createSuccess(imageUris.slice(0, maxCount)) };
}

export function createFakeTemporaryImages(...leftoverUris: string[]) {
  const deletedUris: string[] = [];
  return {
    deletedUris,
    listImages: () => leftoverUris,
    deleteImages: (uris: readonly string[]) => void deletedUris.push(...uris),
  };
}

export function createIncomingShare(fields: Partial<IncomingShare>): IncomingShare {
  return { text: null, imageUris: [], pageHtml: null, ...fields };
}

export function createFakeIncomingShares(launchShare?: Partial<IncomingShare>) {
  const listeners = new Set<ShareListener>();
  function sendShare(fields: Partial<IncomingShare>) {
    listeners.forEach((listener) => listener(createSuccess(createIncomingShare(fields))));
  }
  return {
    sendShare,
    addListener(listener: ShareListener) {
      listeners.add(listener);
      if (launchShare) sendShare(launchShare);
      return () => void listeners.delete(listener);
    },
  };
}

export function createFakeImportServices(): ImportServices {
  return {
    pageFetcher: fakePageFetcher,
    permissions: createFakePermissions(true),
    imagePicker: createFakeImagePicker('front.jpg', 'back.jpg'),
    imageTiler: {
      createTiles: async (uri) =>
        createSuccess([{ uri: `tile-${uri}`, width: 1200, height: 1600 }]),
    },
    temporaryImages: createFakeTemporaryImages(),
    ocrReader: fakeOcrReader,
    ingredientReader: {
      isAvailable: async () => false,
      splitLine: () => Promise.reject(new Error('splitLine: no language model')),
    },
    incomingShares: createFakeIncomingShares(),
  };
}
