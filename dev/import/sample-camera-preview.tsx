import { useEffect, useState, type ReactElement } from 'react';
import { Image, Pressable, StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '@application/services/import-services';
import { createSuccess } from '@domain/result';

import { hasScenario } from '../scenarios';
import { createSampleImage } from './sample-images';

/** Shows a drawn recipe card in place of the camera. Pressing it turns the card over. */
export function SampleCameraPreview({
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const [side, setSide] = useState(() => ({ index: 0, uri: createSampleImage(0) }));

  useEffect(() => {
    onReady({ takePhoto: () => Promise.resolve(createSuccess(side.uri)) });
  }, [onReady, side]);

  useEffect(() => {
    if (hasScenario('camera-unavailable')) onError();
  }, [onError]);

  if (hasScenario('render-error')) throw new Error('SampleCameraPreview: render-error scenario');
  return (
    <Pressable
      role="button"
      aria-label="Turn the sample card over"
      onPress={() => setSide({ index: side.index + 1, uri: createSampleImage(side.index + 1) })}
      style={StyleSheet.absoluteFill}
    >
      <Image source={{ uri: side.uri }} style={{ flex: 1, opacity: isTorchOn ? 1 : 0.85 }} />
    </Pressable>
  );
}
