import type { IncomingShares } from '@application/services/import-services';
import type { IncomingShare } from '@domain/import/share/route-share';
import { createSuccess } from '@domain/result';

import { hasScenario } from '../scenarios';
import { createSampleImage } from './sample-images';
import { SAMPLE_RECIPE_HTML, SAMPLE_RECIPE_URL, SAMPLE_REFUSED_URL } from './sample-pages';

const SHARED_RECIPE_TEXT = `Honey mustard dressing
3 tbsp olive oil
1 tbsp honey
2 tsp mustard
Whisk everything together until smooth.`;

const SAMPLE_SHARES: Record<string, Partial<IncomingShare>> = {
  'share-link': { text: `Lemon yogurt loaf ${SAMPLE_RECIPE_URL}` },
  'share-refused-link': { text: SAMPLE_REFUSED_URL },
  'share-safari-page': { text: SAMPLE_REFUSED_URL, pageHtml: SAMPLE_RECIPE_HTML },
  'share-text': { text: SHARED_RECIPE_TEXT },
  'share-message': { text: 'See you on Sunday!' },
  'share-images': { imageUris: [createSampleImage(0), createSampleImage(1)] },
};

/** Sends a sample at start for its scenario, or later on `dispatchEvent(new Event(NAME))`. */
export const sampleShares: IncomingShares = {
  addListener(listener) {
    const controller = new AbortController();
    for (const [name, share] of Object.entries(SAMPLE_SHARES)) {
      const sendShare = (): void =>
        listener(createSuccess({ text: null, imageUris: [], pageHtml: null, ...share }));
      if (hasScenario(name)) sendShare();
      window.addEventListener(name, sendShare, { signal: controller.signal });
    }
    return () => controller.abort();
  },
};
