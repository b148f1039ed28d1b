import { CameraView } from 'expo-camera';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '@application/services/import-services';
import { createFailure, createSuccess } from '@domain/result';

const PHOTO_QUALITY = 0.9;

export function DeviceCameraPreview({
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  const camera: Camera = {
    async takePhoto() {
      const photo = await viewRef.current
        ?.takePictureAsync({ quality: PHOTO_QUALITY })
        .catch(() => null);
      return photo ? createSuccess(photo.uri) : createFailure('capture-failed');
    },
  };

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReady(camera)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
