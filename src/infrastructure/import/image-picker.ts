import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePicker } from '@application/services/import-services';
import { createFailure, createSuccess } from '@domain/result';

export const imagePicker: ImagePicker = {
  pickImages: (maxCount) =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      // At full quality the picker copies each file without decoding it.
      quality: 1,
    }).then(
      ({ assets }) => createSuccess(assets?.map((asset) => asset.uri) ?? []),
      () => createFailure('pick-failed'),
    ),
};
