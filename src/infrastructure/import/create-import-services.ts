import type { ImportServices } from '@application/services/import-services';

import { devicePermissions } from './device-permissions';
import { imagePicker } from './image-picker';
import { imageTiler } from './image-tiler';
import { incomingShares } from './incoming-shares';
import { createIngredientReader } from './ingredient-reader';
import { createOcrReader } from './ocr-reader';
import { pageFetcher } from './page-fetcher';
import { temporaryImages } from './temporary-images';

export function createImportServices(): ImportServices {
  return {
    pageFetcher,
    permissions: devicePermissions,
    imagePicker,
    imageTiler,
    temporaryImages,
    incomingShares,
    // These two libraries throw on import where their native module is absent.
    ocrReader: createOcrReader(() => import('expo-mlkit-ocr')),
    ingredientReader: createIngredientReader(() => import('@react-native-ai/apple')),
  };
}
