import type {
  ImagePicker,
  ImportServices,
  IngredientReader,
  OcrReader,
  Permissions,
} from '@application/services/import-services';
import { createFailure, createSuccess } from '@domain/result';

import { createSampleImage, getSampleLines, SAMPLE_IMAGE_SIZE } from './import/sample-images';
import { samplePageFetcher } from './import/sample-pages';
import { sampleShares } from './import/sample-shares';
import { simulateLatency } from './import/simulate-latency';
import { hasScenario } from './scenarios';

const SLOW_RECOGNITION_MS = 10_000;

/** Open Settings acts as a user who grants access and returns to the app. */
function createSamplePermissions(): Permissions {
  let isGranted = !hasScenario('permission-denied');
  return {
    requestPermission: async () => isGranted,
    hasPermission: async () => isGranted,
    async openSettings() {
      isGranted = true;
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}

const sampleImagePicker: ImagePicker = {
  async pickImages(maxCount) {
    if (hasScenario('cloud-photo')) return createFailure('pick-failed');
    return createSuccess([0, 1].slice(0, maxCount).map(createSampleImage));
  },
};

const sampleOcrReader: OcrReader = {
  async recognizeLines(uri) {
    await simulateLatency(hasScenario('slow-recognition') ? SLOW_RECOGNITION_MS : undefined);
    return createSuccess(hasScenario('no-text') ? [] : getSampleLines(uri));
  },
};

/** Available only in the `slow-reader` scenario, where it never answers and so times out. */
const sampleIngredientReader: IngredientReader = {
  isAvailable: async () => hasScenario('slow-reader'),
  splitLine: () => new Promise(() => undefined),
};

export function createDevImportServices(): ImportServices {
  return {
    pageFetcher: samplePageFetcher,
    permissions: createSamplePermissions(),
    imagePicker: sampleImagePicker,
    imageTiler: { createTiles: async (uri) => createSuccess([{ uri, ...SAMPLE_IMAGE_SIZE }]) },
    temporaryImages: { listImages: () => [], deleteImages: () => undefined },
    ocrReader: sampleOcrReader,
    ingredientReader: sampleIngredientReader,
    incomingShares: sampleShares,
  };
}
