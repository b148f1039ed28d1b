import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { DeviceCameraPreview } from '../device-camera-preview';

const takePicture = jest.spyOn(CameraView.prototype, 'takePictureAsync') as jest.SpyInstance;

function startCamera() {
  const onReady = jest.fn();
  render(<DeviceCameraPreview isTorchOn={false} onReady={onReady} onError={jest.fn()} />);
  screen.UNSAFE_getByType(CameraView).props.onCameraReady();
  return onReady.mock.calls[0][0];
}

it("returns the photo's URI", async () => {
  takePicture.mockResolvedValue({ uri: 'file:///photo.jpg', width: 3024, height: 4032 });

  expect(await startCamera().takePhoto()).toEqual({ isOk: true, value: 'file:///photo.jpg' });
});

it('reports a capture that is rejected', async () => {
  takePicture.mockRejectedValue({ code: 'ERR_CAMERA_IMAGE_CAPTURE' });

  expect(await startCamera().takePhoto()).toEqual({ isOk: false, reason: 'capture-failed' });
});

it('reports a capture after the preview has closed', async () => {
  const camera = startCamera();
  screen.unmount();

  expect(await camera.takePhoto()).toEqual({ isOk: false, reason: 'capture-failed' });
});
