import { useEffect } from 'react';
import { View } from 'react-native';

import type { Camera, CameraPreviewProps } from '@application/services/import-services';
import { createFailure, createSuccess } from '@domain/result';

/** Each capture returns the next of `photoUris`, and fails when none is left. */
export function createFakeCameraPreview(...photoUris: string[]) {
  const camera: Camera = {
    async takePhoto() {
      const uri = photoUris.shift();
      return uri === undefined ? createFailure('capture-failed') : createSuccess(uri);
    },
  };
  return function FakeCameraPreview({ isTorchOn, onReady }: CameraPreviewProps) {
    useEffect(() => onReady(camera), [onReady]);
    return <View aria-label={`Camera preview, torch ${isTorchOn ? 'on' : 'off'}`} />;
  };
}
